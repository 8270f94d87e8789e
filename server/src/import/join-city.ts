import { nameTidier } from '@transit/core/wording';
import type { CityData } from '../city/city-data.ts';
import { buildChanges } from '../planner/index.ts';
import type { ReportProgress } from '../progress.ts';
import { buildSearch, spellingsOf } from '../search/index.ts';
import { linkStops, openStreets } from '../streets/index.ts';
import { mapTimetableNames } from './gtfs/index.ts';

/** Works out all that needs both the timetable and the streets. */
export function joinCity(
  parts: Pick<CityData, 'info' | 'timetable' | 'streets' | 'gazetteer'>,
  progress: ReportProgress,
): CityData {
  const { streets, gazetteer } = parts;
  progress('Naming stops');
  const tidy = nameTidier(spellingsOf(gazetteer), parts.timetable.feedLanguage);
  const timetable = mapTimetableNames(parts.timetable, tidy);
  progress('Finding the walks between stops');
  const links = linkStops(streets, timetable.stops);
  const changes = buildChanges(timetable, openStreets(streets, links));
  progress('Indexing names');
  const search = buildSearch(timetable, gazetteer);
  progress('Saving');
  return { ...parts, timetable, links, changes, search };
}
