import { modeSchema, type City, type Language } from '@transit/core/model';
import { SAMPLE_CITY_ID } from '../sample/index.ts';
import type { OpenCity } from './open-city.ts';

export function describeCity({ id, info, timetable, ...city }: OpenCity, lang?: Language): City {
  const { stops, lines, timeZone, lastDate } = timetable.data;
  const isSample = id === SAMPLE_CITY_ID;
  // Weighted by calls, so that far villages don't pull it out of town.
  const calls = stops.reduce((sum, stop) => sum + stop.dailyCalls + 1, 0);
  const mean = (axis: 'lat' | 'lon') =>
    stops.reduce((sum, stop) => sum + stop[axis] * (stop.dailyCalls + 1), 0) / calls;
  return {
    id,
    name: info.name[lang ?? city.language],
    country: info.country,
    modes: modeSchema.options.filter((mode) => lines.some((line) => line.mode === mode)),
    feedId: `${id}@${info.importedAt}`,
    hasRealtime: isSample || info.realtime.tripUpdates !== undefined,
    isSample,
    language: city.language,
    timeZone,
    utcOffsets: city.utcOffsets,
    bounds: info.bounds,
    centre: { lat: mean('lat'), lon: mean('lon') },
    declination: info.declination,
    credits: info.credits,
    lastDate,
  };
}
