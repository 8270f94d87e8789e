import type { Language, Point, UtcOffsets } from '@transit/core/model';
import { openPlanner, type Planner } from '../planner/index.ts';
import { openSearch, type Search } from '../search/index.ts';
import { atOnce, type Steps } from '../slices.ts';
import { openStreets, type Streets } from '../streets/index.ts';
import { openTimetable, type Timetable } from '../timetable/index.ts';
import type { CityInfo } from './city-data.ts';
import { readCityFile } from './city-file.ts';
import { utcOffsetsOf } from './utc-offsets.ts';

const SERVED_SECTIONS = ['info', 'timetable', 'streets', 'links', 'changes', 'search'] as const;

/** A city file in memory, ready to answer. */
export interface OpenCity {
  id: string;
  info: CityInfo;
  /** For requests that name none. */
  language: Language;
  utcOffsets: UtcOffsets;
  centre: Point;
  timetable: Timetable;
  streets: Streets;
  planner: Planner;
  search: Search;
}

export function* openingCity(file: string, nowMs: number): Steps<OpenCity> {
  const data = yield* readCityFile(file, SERVED_SECTIONS);
  const { info, changes } = data;
  const timetable = openTimetable(data.timetable);
  yield;
  const streets = openStreets(data.streets, data.links);
  yield;
  const utcOffsets = utcOffsetsOf(data.timetable, nowMs);
  return {
    id: info.id,
    info,
    language: data.timetable.language === 'bg' ? 'bg' : 'en',
    utcOffsets,
    centre: data.search.centre,
    timetable,
    streets,
    planner: openPlanner({ timetable, streets, changes, bounds: info.bounds, utcOffsets }),
    search: openSearch(data.search, timetable),
  };
}

export const openCity = (file: string): OpenCity => atOnce(openingCity(file, Date.now()));
