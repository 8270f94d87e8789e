import type { Point } from '@transit/core/model';
import type { Gazetteer } from '../../streets/index.ts';
import type { StopRecord, TimetableData } from '../../timetable/index.ts';
import { NONE, type SearchData } from '../data.ts';
import { termsOf } from '../text/words.ts';
import { spellOutStopAcronyms } from './acronyms.ts';
import { readHouses } from './addresses.ts';
import { entriesOf } from './entries.ts';
import { areasOf } from './proximity.ts';
import { indexTerms } from './terms.ts';

/** The names on the map, from which a city's way with capitals is learnt. */
export const spellingsOf = ({ streets, places, neighbourhoods }: Gazetteer): string[] =>
  [...streets, ...places, ...neighbourhoods].map(({ name }) => name);

function packPoints(points: (Point | undefined)[]): Float64Array {
  const packed = new Float64Array(2 * points.length);
  points.forEach((point, index) => {
    packed[2 * index] = point?.lat ?? NaN;
    packed[2 * index + 1] = point?.lon ?? NaN;
  });
  return packed;
}

/** Weighted by calls, so that far villages don't pull it out of town. */
function centreOf(stops: StopRecord[]): Point {
  const weight = (stop: StopRecord) => 1 + stop.dailyCalls;
  const total = stops.reduce((sum, stop) => sum + weight(stop), 0);
  const mean = (axis: keyof Point) =>
    stops.reduce((sum, stop) => sum + (stop[axis] * weight(stop)) / total, 0);
  return { lat: mean('lat'), lon: mean('lon') };
}

/** The timetable's names must already be in display form. */
export function buildSearch(timetable: TimetableData, gazetteer: Gazetteer): SearchData {
  const entries = entriesOf(timetable, gazetteer);
  spellOutStopAcronyms(entries);
  const { houses, houseNumbers } = readHouses(gazetteer.addresses, entries, timetable.language);
  const cities = gazetteer.neighbourhoods.filter(({ kind }) => kind === 'city');

  return {
    entryNames: entries.map(({ name }) => name),
    entryKind: Uint8Array.from(entries, ({ kind }) => kind),
    entryCategory: Int8Array.from(entries, ({ category }) => category ?? NONE),
    entryImportance: Float32Array.from(entries, ({ importance }) => importance),
    entryPoints: packPoints(entries),
    entryEntrances: packPoints(entries.map(({ entrance }) => entrance)),
    entryAreas: areasOf(entries, entries),
    ...indexTerms(entries, houses),
    houseNumbers,
    addressNumber: Uint32Array.from(houses, ({ number }) => number.index),
    addressParent: Int32Array.from(houses, ({ parent }) => parent),
    addressPoints: packPoints(houses),
    addressEntrances: packPoints(houses.map(({ entrance }) => entrance)),
    addressAreas: areasOf(houses, entries),
    cityTerms: cities.flatMap(({ name }) => termsOf(name)),
    centre: centreOf(timetable.stops),
  };
}
