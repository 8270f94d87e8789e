import type { Language } from '../../model/index.ts';
import {
  FIRST_NAME_ABBREVIATIONS,
  KIND_ABBREVIATIONS,
  KINDS_LIKE_INITIALS,
  NUMBERED_ACRONYMS,
  SAID_ACRONYMS,
  TITLE_ABBREVIATIONS,
} from './abbreviations.ts';
import { hasCyrillic, isCapitals, isSmall, romanValue } from './letters.ts';
import { bulgarianOrdinal, englishOrdinal } from './numbers.ts';
import { repairedBulgarian } from './repair.ts';
import { nameIn, transliterated } from './transliteration.ts';
import { isSpeltOut, MENS_NAMES_IN_A, RULERS } from './word-classes.ts';
import { isDotted, shortFormOf, wordsOf, type Word } from './words.ts';

// A name may arrive transliterated, so every table is looked up by its Latin spelling.
const latin = (text: string) => transliterated(text).toLowerCase();
const byLatin = (entries: Iterable<readonly [string, string]>) =>
  new Map([...entries].map(([short, full]) => [latin(short), full]));
const latinSet = (words: Iterable<string>) => new Set([...words].map(latin));

const KINDS = byLatin(KIND_ABBREVIATIONS);
const TITLES = byLatin(TITLE_ABBREVIATIONS);
const FIRST_NAMES = byLatin(FIRST_NAME_ABBREVIATIONS);
const ACRONYMS = byLatin(SAID_ACRONYMS);
const AFTER_NUMBER = byLatin(NUMBERED_ACRONYMS);
const LIKE_INITIALS = latinSet(KINDS_LIKE_INITIALS);
const MEN_IN_A = latinSet(MENS_NAMES_IN_A);
const RULER_TITLES = latinSet(RULERS);
/** "Ал." before these surnames is Алеко. */
const NOT_ALEKSANDAR = latinSet(['константинов', 'богориди']);

const LETTER_NAMES = new Map(
  'бе ве ге де же зе ка ел ем ен пе ре се те еф ха це че ша ща'
    .split(' ')
    .map((name) => [name.replace(/[еа]/, '').toUpperCase(), name]),
);

/** Signs of a name that never was Bulgarian: "Pl. de España" is no "ploshtad". */
const NOT_TRANSLITERATED = /[À-ɏ'’]| (?:de|del|des|du|la|le|di|von) /;

/** What to say for some words, and how many of them it stands for. */
interface Saying {
  text: string;
  wordCount?: number;
}

/** 0 for a man's name, 1 for a woman's, 2 for a feast such as Преображение. */
function genderOf(name: Word | undefined): number {
  if (!name || isDotted(name)) return 0;
  const spelling = latin(name.text);
  if (/(?:ie|stvo)$/.test(spelling)) return 2;
  return spelling.endsWith('a') && !MEN_IN_A.has(spelling) ? 1 : 0;
}

const latinShortForm = (word: Word) => latin(shortFormOf(word));

function sayKind(
  word: Word,
  previous: Word | undefined,
  next: Word | undefined,
): Saying | undefined {
  const short = latinShortForm(word);
  const paired = next && word.after === '.' && KINDS.get(short + latinShortForm(next));
  if (paired) return { text: paired, wordCount: 2 };
  const text = KINDS.get(short) ?? KINDS.get(latin(word.text));
  // With no name after it, a dotted form means something else: "вр." is then "временна".
  if (!text || (short.endsWith('.') && !next)) return undefined;
  const isInitial = LIKE_INITIALS.has(short) && !isSmall(word.text);
  const isMetres = short === 'm.' && word.before === ' ' && /^\d+$/.test(previous?.text ?? '');
  return isInitial || isMetres ? undefined : { text };
}

function sayTitle(word: Word, following: Word[]): Saying | undefined {
  const forms = (TITLES.get(latinShortForm(word)) ?? TITLES.get(latin(word.text)))?.split('/');
  const person = following.find((next) => !TITLES.has(latinShortForm(next)));
  // "Проф. гимназия" has no professor in it.
  if (!forms || !person || isSmall(person.text)) return undefined;
  return { text: forms[genderOf(person)] ?? forms[0] ?? word.text };
}

function sayFirstName(word: Word, surname: Word | undefined): Saying | undefined {
  const text = FIRST_NAMES.get(latinShortForm(word));
  if (!text || !surname || isSmall(word.text) || genderOf(surname) !== 0) return undefined;
  return NOT_ALEKSANDAR.has(latin(surname.text)) ? undefined : { text };
}

const acronymInFull = (word: Word, previous: Word | undefined): string | undefined =>
  isCapitals(word.text)
    ? ((previous && /^\d/.test(previous.text) ? AFTER_NUMBER.get(latin(word.text)) : undefined) ??
      ACRONYMS.get(latin(word.text)))
    : undefined;

function sayOrdinal(value: number, ending: string, lang: Language): Saying | undefined {
  const text = lang === 'en' ? englishOrdinal(value) : bulgarianOrdinal(value, ending);
  return text ? { text } : undefined;
}

function sayNumber(word: Word, next: Word | undefined, lang: Language): Saying | undefined {
  const [, digits, vowel] = /^(\d{1,4})(?:-[vrtm]([iao]))?$/.exec(latin(word.text)) ?? [];
  if (!digits) return undefined;
  if (vowel) return sayOrdinal(Number(digits), 'иао'.charAt('iao'.indexOf(vowel)), lang);
  // A school's or a clinic's number is an ordinal even when written bare: "140 СОУ".
  const noun = next && word.after === ' ' && acronymInFull(next, word);
  if (!noun) return undefined;
  const ending = /[ео]$/.test(noun) ? 'о' : /[ая]$/.test(noun) ? 'а' : 'и';
  return sayOrdinal(Number(digits), ending, lang);
}

function sayRoman(word: Word, earlier: Word[], lang: Language): Saying | undefined {
  const value = romanValue(word.text);
  const named = earlier.at(-1);
  if (!value || !named) return undefined;
  const isRuler = earlier.slice(0, -1).some(({ text }) => RULER_TITLES.has(latin(text)));
  const isFeminine = genderOf(named) === 1;
  if (!isRuler && (lang !== 'bg' || !hasCyrillic(named.text))) return undefined;
  const isOrdinal = isRuler || (!isFeminine && !isSmall(named.text));
  return { text: (isOrdinal && bulgarianOrdinal(value, isFeminine ? 'а' : 'и')) || `${value}` };
}

/** An English voice spells out capitals by itself. A Bulgarian one tries to pronounce them. */
function spellOut(word: Word, lang: Language): Saying | undefined {
  if (lang !== 'bg' || !/^[А-Я]{2,6}$/.test(word.text) || !isSpeltOut(word.small)) return undefined;
  return { text: [...word.text].map((it) => LETTER_NAMES.get(it) ?? it.toLowerCase()).join(' ') };
}

function say(words: Word[], at: number, word: Word, lang: Language): Saying | undefined {
  const [previous, next] = [words[at - 1], words[at + 1]];
  const acronym = acronymInFull(word, previous);
  return (
    sayKind(word, previous, next) ??
    sayTitle(word, words.slice(at + 1, at + 4)) ??
    sayFirstName(word, next) ??
    (acronym ? { text: acronym } : undefined) ??
    sayNumber(word, next, lang) ??
    sayRoman(word, words.slice(Math.max(0, at - 3), at), lang) ??
    spellOut(word, lang)
  );
}

/** A name for a voice, from its display form in either script. */
export function spokenName(name: string, lang: Language): string {
  const isBulgarian = hasCyrillic(name);
  if (!isBulgarian && NOT_TRANSLITERATED.test(name)) return name;
  const words = wordsOf(isBulgarian ? repairedBulgarian(name) : name);
  let spoken = words[0]?.before ?? name;
  for (let at = 0, word; (word = words[at]); at++) {
    const saying = say(words, at, word, lang);
    at += (saying?.wordCount ?? 1) - 1;
    const after = words[at]?.after ?? '';
    // An abbreviation's dot would be heard as the end of a sentence.
    const endsInShortForm = saying && !/\d/.test(word.text) && !isCapitals(word.text.slice(1));
    spoken += (saying?.text ?? word.text) + (endsInShortForm ? after.replace(/^\. ?/, ' ') : after);
  }
  return nameIn(
    spoken
      .replace(/["„“”]/g, '')
      .replace(/№ ?/g, 'номер ')
      .trim(),
    lang,
  );
}
