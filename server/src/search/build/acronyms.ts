import { AREA, PLACE, STOP } from '../data.ts';
import type { Entry } from './entries.ts';
import { nearestAmong } from './proximity.ts';

const ACRONYM = /(?<!\p{L})\p{Lu}{2,6}(?!\p{L})/gu;
const NAMED_AFTER_M = 700;
const MOST_PLACES_AROUND = 100;
const LEAST_IMPORTANCE = 0.45;

/** The name up to its patron or its title in quotes. */
const mainPart = (name: string) => name.split(/ ["„“(-]| Св\./)[0];

const initialsOf = (name: string) =>
  (mainPart(name).match(/\p{L}{3,}/gu) ?? []).map((word) => word[0].toUpperCase()).join('');

/** "НДК" for "Национален дворец на културата". Two letters are too easily typed by chance. */
export function wellKnownInitials({
  name,
  kind,
  importance,
  kindWords,
}: Entry): string | undefined {
  if (kind === AREA || importance < LEAST_IMPORTANCE) return undefined;
  const initials = initialsOf(name);
  const isUniversity = /университет/i.test(name) || kindWords.includes('university');
  return initials.length >= (isUniversity ? 2 : 3) ? initials : undefined;
}

/** Lets the stop "СУ Св. Климент Охридски" be found by the full name of the place beside it. */
export function spellOutStopAcronyms(entries: Entry[]): void {
  const nearestPlaces = nearestAmong(
    entries,
    ({ kind, importance }) => (kind === PLACE || kind === STOP) && importance >= LEAST_IMPORTANCE,
  );
  for (const stop of entries) {
    if (stop.kind !== STOP) continue;
    for (const acronym of stop.name.match(ACRONYM) ?? []) {
      const inFull = nearestPlaces(stop, MOST_PLACES_AROUND, NAMED_AFTER_M)
        .map((index) => entries[index].name)
        .find((name) => initialsOf(name) === acronym);
      if (inFull) stop.otherNames.push(stop.name.replace(acronym, () => mainPart(inFull)));
    }
  }
}
