import type { CityData } from '../city/city-data.ts';
import { cityFilePath } from '../city/city-file.ts';
import { shownAddress } from '../download.ts';
import { importCity, type ImportOptions } from '../import/import-city.ts';
import { refreshCity } from '../import/refresh-city.ts';
import { SAMPLE_CITY_ID } from '../sample/index.ts';
import { readSettings } from '../settings.ts';
import { printLine, progressLines } from './printing.ts';

function printSummary({ info, timetable }: CityData, dataDir: string): void {
  const { stops, lines, tripIds, firstDate, lastDate } = timetable;
  printLine(
    `Imported ${info.name.en} to ${cityFilePath(dataDir, info.id)}: ${stops.length} stops, ` +
      `${lines.length} lines, ${tripIds.length} trips, from ${firstDate} to ${lastDate}.`,
  );
  if (Date.parse(lastDate) < Date.now()) {
    printLine(`This timetable ends on ${lastDate}, so trips after that cannot be planned.`);
  }
}

export async function runImport(
  cityId: string,
  sources: Omit<ImportOptions, 'cityId' | 'dataDir'>,
): Promise<void> {
  const { dataDir } = readSettings(process.env);
  const city = await importCity({ ...sources, cityId, dataDir, progress: progressLines() });
  printSummary(city, dataDir);
  if (cityId === SAMPLE_CITY_ID) return;
  const polled = Object.values(city.info.realtime).filter((address) => address !== undefined);
  const feeds = polled.map(shownAddress).join(' and ') || 'none';
  printLine(
    sources.gtfs === undefined
      ? `Realtime feeds polled: ${feeds}.`
      : `With --gtfs, only the realtime addresses given by --trip-updates and --alerts are polled: ${feeds}.`,
  );
}

export async function runRefresh(cityId: string): Promise<void> {
  const { dataDir } = readSettings(process.env);
  printSummary(await refreshCity(cityId, dataDir, progressLines()), dataDir);
}
