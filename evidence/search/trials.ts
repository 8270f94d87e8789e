import { seededChance } from '@transit/core/chance';
import { metresBetween, movedBy } from '@transit/core/geo';
import type { Point, SearchResult } from '@transit/core/model';
import type { OpenCity } from '../../server/src/city/open-city.ts';
import type { Gazetteer } from '../../server/src/streets/index.ts';
import { typed } from './habits.ts';
import { targetDrawer, type Target } from './targets.ts';

const FIRST_ROWS = 3;
const RIDER_WITHIN_M = 3000;
/** A row this near is the same place, even under the name of its stop or its square. */
const SAME_SPOT_M = 150;

interface Trial {
  target: Target;
  habit: string;
  query: string;
  near?: Point;
  rows: SearchResult[];
  /** The place meant, or one of the very same name, which no query could tell from it. */
  isFound: boolean;
  /** The place meant itself. */
  isFoundExactly: boolean;
}

const lettersOf = (name: string) =>
  name
    .toLowerCase()
    .replace(/^(?:ул\.|улица|метростанция) /, '')
    .replace(/[^\p{L}\d]/gu, '');

function judged(target: Target, rows: SearchResult[]) {
  const first = rows.slice(0, FIRST_ROWS);
  if (target.stopId) {
    const isFound = first.some((row) => row.stopId === target.stopId);
    return { isFound, isFoundExactly: isFound };
  }
  const namesakes = first.filter((row) => lettersOf(row.name) === lettersOf(target.name));
  const isWithin = (some: SearchResult[], metres: number) =>
    some.some((row) => metresBetween(row, target) < metres);
  // The poles of one stop can stand a few hundred metres apart.
  const isFoundExactly = isWithin(first, SAME_SPOT_M) || isWithin(namesakes, 3 * SAME_SPOT_M);
  // Every estate has a block 1, so there the name alone is not enough.
  const hasNamesake = target.kind !== 'block' && namesakes.length > 0;
  return { isFound: isFoundExactly || hasNamesake, isFoundExactly };
}

/** Half of the riders share their position, somewhere within 3 km east or west and north or south. */
export function runTrials(
  { search, timetable }: Pick<OpenCity, 'search' | 'timetable'>,
  gazetteer: Gazetteer,
  { seed, count }: { seed: number; count: number },
): Trial[] {
  const chance = seededChance(seed);
  const drawTarget = targetDrawer(timetable.data.stops, gazetteer);
  const offsetM = () => chance.between(-RIDER_WITHIN_M, RIDER_WITHIN_M);
  return Array.from({ length: count }, () => {
    const target = drawTarget(chance);
    const { habit, query } = target.stopId
      ? { habit: 'as written', query: target.text }
      : typed(target.text, chance);
    const near = chance.next() < 0.5 ? movedBy(target, offsetM(), offsetM()) : undefined;
    const rows = search.find(query, { near, lang: 'bg' });
    return { target, habit, query, near, rows, ...judged(target, rows) };
  });
}

export const hasRowsAlike = ({ rows }: Trial): boolean =>
  new Set(rows.map((row) => [row.kind, row.name, row.headingLabel, row.detail].join())).size <
  rows.length;
