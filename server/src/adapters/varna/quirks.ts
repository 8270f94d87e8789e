import type { NamingQuirks, StopNameParts } from '../adapter.ts';
import { cyrillicLineName } from '../bulgaria.ts';

/** "КЪМ ЦЕНТЪРА", or with the vehicles named first: "Тролеи за Квартали". */
const DIRECTION = /^(?:(?:тролеи|автобуси) )?(за|към|от) (.+)$/iu;
const ARRIVALS = /(?:^|[\s(-]+)пристигащи\)?$/iu;
/** A slash between digits is part of a name. */
const PART_BREAK = /\s*(?:(?<!\d)\/|\/(?!\d))\s*/;

const isTransliteration = (part: string): boolean =>
  /[a-z]/i.test(part) && !/\p{Script=Cyrillic}/u.test(part);

/** A name reads "name / direction / transliteration". The last two can be missing. */
function readStopName(raw: string): StopNameParts {
  const parts = raw.split(PART_BREAK);
  const isArrivalOnly = parts.some((part) => ARRIVALS.test(part));
  const [name = raw, ...notes] = parts.map((part) => part.replace(ARRIVALS, '')).filter(Boolean);

  const nameParts = [name];
  let heading: StopNameParts['heading'];
  for (const note of notes) {
    const [, word, place] = DIRECTION.exec(note) ?? [];
    if (place) heading ??= { sense: word.toLowerCase() === 'от' ? 'from' : 'to', place };
    else if (!isTransliteration(note) && note !== name) nameParts.push(note);
  }
  return { name: nameParts.join(' - '), heading, isArrivalOnly };
}

export const varnaQuirks: NamingQuirks = {
  readStopName,
  // A headsign reads "origin - destination".
  readHeadsign: (raw) => readStopName(raw.split(/ [-–] /).at(-1) ?? raw).name,
  readLineName: cyrillicLineName,
};
