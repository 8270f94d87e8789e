import type { Bounds, City, Language } from '@transit/core/model';
import type { RealtimeAddresses } from '../adapters/adapter.ts';
import type { ChangeData } from '../planner/index.ts';
import type { SearchData } from '../search/index.ts';
import type { Gazetteer, StopLinkData, StreetData } from '../streets/index.ts';
import type { TimetableData } from '../timetable/index.ts';

export const CITY_ID = /^[a-z][a-z0-9-]{0,39}$/;

/** Where a newer timetable can be had. A local file has no newer edition. */
export type TimetableSource = { kind: 'adapter' } | { kind: 'url'; url: string } | { kind: 'file' };

export interface CityInfo {
  id: string;
  name: Record<Language, string>;
  country: string;
  bounds: Bounds;
  declination: number;
  credits: City['credits'];
  importedAt: string;
  source: TimetableSource;
  realtime: RealtimeAddresses;
}

/** A city file's sections. Each is a plain object of typed arrays and JSON values. */
export interface CityData {
  info: CityInfo;
  timetable: TimetableData;
  streets: StreetData;
  links: StopLinkData;
  changes: ChangeData;
  search: SearchData;
  /** Not loaded to serve: it lets a new timetable be imported without the street file. */
  gazetteer: Gazetteer;
}
