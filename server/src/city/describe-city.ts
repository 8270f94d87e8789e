import { modeSchema, type City, type Language } from '@transit/core/model';
import { SAMPLE_CITY_ID } from '../sample/index.ts';
import type { OpenCity } from './open-city.ts';

export function describeCity({ id, info, timetable, ...city }: OpenCity, lang?: Language): City {
  const { lines, timeZone, lastDate } = timetable.data;
  const isSample = id === SAMPLE_CITY_ID;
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
    centre: city.centre,
    declination: info.declination,
    credits: info.credits,
    lastDate,
  };
}
