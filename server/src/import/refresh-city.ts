import { cityDate, toIso } from '@transit/core/time';
import type { CityData } from '../city/city-data.ts';
import { cityFilePath, editionOf, importedCityIds, readCityFile } from '../city/city-file.ts';
import { utcOffsetsOf } from '../city/utc-offsets.ts';
import { InputFault } from '../faults.ts';
import type { ReportProgress } from '../progress.ts';
import { atOnce } from '../slices.ts';
import type { TimetableData } from '../timetable/index.ts';
import { joinCity } from './join-city.ts';
import { fetchTimetable } from './sources.ts';
import { stageCity } from './staging.ts';

const LEAST_SHARE_OF_STOPS = 0.5;

/** Nobody watches a refresh, so a readable feed that would leave riders worse off is refused. */
function whyWorse(fresh: TimetableData, old: TimetableData): string | undefined {
  const today = cityDate(Date.now(), utcOffsetsOf(old, Date.now()));
  const runsToday = ({ firstDate, lastDate }: TimetableData) =>
    firstDate <= today && today <= lastDate;
  if (runsToday(old) && !runsToday(fresh)) {
    return `it runs from ${fresh.firstDate} to ${fresh.lastDate}, which leaves out today`;
  }
  if (fresh.stops.length < old.stops.length * LEAST_SHARE_OF_STOPS) {
    return `it serves ${fresh.stops.length} stops in place of ${old.stops.length}`;
  }
  return undefined;
}

/** Downloads a city's timetable again from where it came, and keeps its streets. */
export async function refreshCity(
  cityId: string,
  dataDir: string,
  progress: ReportProgress,
): Promise<CityData> {
  if (!importedCityIds(dataDir).includes(cityId)) {
    throw new InputFault(`${cityId}: there is no such city in ${dataDir}; import it first`);
  }
  const file = cityFilePath(dataDir, cityId);
  const edition = editionOf(file);
  const old = atOnce(readCityFile(file, ['info', 'timetable', 'streets', 'gazetteer']));
  const { source } = old.info;
  if (source.kind === 'file') {
    throw new InputFault(`${cityId}: it came from a local file, so there is nothing to download`);
  }
  return stageCity(dataDir, async (scratchDir) => {
    const address = source.kind === 'url' ? source.url : undefined;
    const timetable = await fetchTimetable(address, { cityId, scratchDir, progress });
    const fault = whyWorse(timetable, old.timetable);
    if (fault) throw new InputFault(`${cityId}: the new timetable was not taken: ${fault}`);
    const info = { ...old.info, importedAt: toIso(Date.now()) };
    const city = joinCity({ ...old, info, timetable }, progress);
    if (editionOf(file) !== edition) {
      throw new InputFault(`${cityId}: the new timetable was not taken: an import came first`);
    }
    return city;
  });
}
