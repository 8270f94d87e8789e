import type { NamingQuirks } from '../adapter.ts';
import { cyrillicLineName } from '../bulgaria.ts';

/** A note that is set off by a dash, brackets or a space, at either end of a name. */
const note = (words: string): RegExp =>
  new RegExp(`^(?:${words})(?:[\\s-]+|$)|[\\s(-]+(?:${words})\\)?$`, 'iu');

const ON_REQUEST = note('по желание');
/** Depot talk for a turning loop. */
const TURNING_LOOP = note('ухо');
const TEMPORARY = note('временна(?: спирка)?');

/** A few stops have no name but the note. */
const without = (name: string, words: RegExp): string =>
  name.replace(words, '').replace(/^\((.*)\)$/, '$1') || name;

/** Bus, trolleybus and tram ids of one pole share its number. The metro's are another series. */
const SURFACE_ID = /^(?:A|TB|TM)(\d+)$/;
const METRO_LINE = /^[MМ](?=\d$)/;

const STOP_CODES =
  /спирк\p{L}*\s+с\s+код\p{L}*\s*№?\s*\d{1,4}(?:\s*(?:,|и)\s*\d{4})*(?!\d)|код\s*№?\s*\d{4}(?!\d)/giu;

export const sofiaQuirks: NamingQuirks = {
  readStopName: (raw) => ({
    name: without(without(raw, ON_REQUEST), TURNING_LOOP),
    isRequestStop: ON_REQUEST.test(raw),
  }),
  readHeadsign: (raw) => [ON_REQUEST, TEMPORARY, TURNING_LOOP].reduce(without, raw),
  // The metro's signs and the feed both have a Latin M.
  readLineName: (raw) =>
    METRO_LINE.test(raw) ? raw.replace(METRO_LINE, 'M') : cyrillicLineName(raw),
  poleKey({ id, code }) {
    const number = SURFACE_ID.exec(id)?.[1];
    return number ? (code || number).padStart(4, '0') : id;
  },
  stopCodesIn: (text) =>
    (text.match(STOP_CODES) ?? [])
      .flatMap((mention) => mention.match(/\d+/g) ?? [])
      .map((code) => code.padStart(4, '0')),
};
