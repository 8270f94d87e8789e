import type { Language, UtcOffsets } from '@transit/core/model';
import { openPlanner, type Planner } from '../planner/index.ts';
import { openSearch, type Search } from '../search/index.ts';
import { openStreets, type Streets } from '../streets/index.ts';
import { openTimetable, type Timetable } from '../timetable/index.ts';
import type { CityInfo } from './city-data.ts';
import { readCityFile } from './city-file.ts';
import { utcOffsetsOf } from './utc-offsets.ts';

/** A city file in memory, ready to answer. */
export interface OpenCity {
  id: string;
  info: CityInfo;
  /** For requests that name none. */
  language: Language;
  utcOffsets: UtcOffsets;
  timetable: Timetable;
  streets: Streets;
  planner: Planner;
  search: Search;
}

export function openCity(file: string, nowMs = Date.now()): OpenCity {
  const data = readCityFile(file, ['info', 'timetable', 'streets', 'links', 'changes', 'search']);
  const { info, changes } = data;
  const timetable = openTimetable(data.timetable);
  const streets = openStreets(data.streets, data.links);
  const utcOffsets = utcOffsetsOf(data.timetable, nowMs);
  return {
    id: info.id,
    info,
    language: data.timetable.language === 'bg' ? 'bg' : 'en',
    utcOffsets,
    timetable,
    streets,
    planner: openPlanner({ timetable, streets, changes, bounds: info.bounds, utcOffsets }),
    search: openSearch(data.search, timetable),
  };
}
