import type { Language, LineLabel } from '../../model/index.ts';
import { spokenLine } from '../lines.ts';
import { nameIn, spokenName } from '../names/index.ts';
import { spokenDistance } from '../quantities.ts';
import { bulgarian } from './bg.ts';
import { english } from './en.ts';
import type { Phrasebook } from './phrasebook.ts';

export type { RelativeDirection, RiderAction } from './phrasebook.ts';

/** A phrasebook, with names in the form for the voice or for the screen. */
export interface CueWords extends Phrasebook {
  lang: Language;
  name(name: string): string;
  /** As it stands inside a sentence: "tram 5". */
  line(line: LineLabel | undefined): string;
  distance(metres: number): string;
}

const withCapital = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);
export const withoutCapital = (text: string): string =>
  text.charAt(0).toLowerCase() + text.slice(1);

/** Joins sentences, leaving out empty ones. A name that ends in a full stop does not double it. */
export const sentences = (...parts: (string | false | null | undefined)[]): string =>
  parts
    .flatMap((part) => (part ? [withCapital(part)] : []))
    .join(' ')
    .replace(/\.\.(?= |$)/g, '.');

const bind = (book: Phrasebook, lang: Language, nameForm: typeof nameIn): CueWords => ({
  ...book,
  lang,
  name: (name) => nameForm(name, lang),
  line: (line) => (line ? withoutCapital(nameIn(spokenLine(line, lang), lang)) : book.unnamedLine),
  distance: (metres) => spokenDistance(metres, lang),
});

export const SPOKEN_WORDS: Record<Language, CueWords> = {
  en: bind(english, 'en', spokenName),
  bg: bind(bulgarian, 'bg', spokenName),
};

export const SHOWN_WORDS: Record<Language, CueWords> = {
  en: bind(english, 'en', nameIn),
  bg: bind(bulgarian, 'bg', nameIn),
};
