import fs from 'node:fs/promises';
import path from 'node:path';
import { isInside } from '@transit/core/geo';
import type { Bounds } from '@transit/core/model';
import { MINUTE_MS } from '@transit/core/time';
import { findAdapter } from '../adapters/index.ts';
import { InputFault } from '../faults.ts';
import type { ReportProgress } from '../progress.ts';
import { SAMPLE_CITY_ID, townFeed } from '../sample/index.ts';
import type { TimetableData } from '../timetable/index.ts';
import { download, downloadJson, isWebAddress, shownAddress } from '../download.ts';
import { readTimetable } from './gtfs/index.ts';
import { readStreets } from './osm/index.ts';

const DOWNLOADS = {
  timetable: { maxMegabytes: 1024, deadlineMs: 15 * MINUTE_MS },
  streets: { maxMegabytes: 8192, deadlineMs: 120 * MINUTE_MS },
};

export interface ImportJob {
  cityId: string;
  scratchDir: string;
  progress: ReportProgress;
}

/** Reads a file or an address. Faults name the address, not its scratch copy. */
async function readSource<T>(
  source: string,
  kind: keyof typeof DOWNLOADS,
  { scratchDir, progress }: ImportJob,
  read: (file: string) => Promise<T>,
): Promise<T> {
  if (!isWebAddress(source)) return read(source);
  const file = path.join(scratchDir, `${kind}.download`);
  const stage = `Downloading the ${kind}`;
  progress(stage);
  await download(source, file, DOWNLOADS[kind], (fraction) => progress(stage, fraction));
  return read(file).catch((error: unknown) => {
    if (!(error instanceof InputFault)) throw error;
    throw new InputFault(error.message.replaceAll(file, () => shownAddress(source)));
  });
}

async function defaultTimetable({ cityId, scratchDir }: ImportJob): Promise<string> {
  const adapter = findAdapter(cityId);
  if (adapter) return adapter.findTimetable(downloadJson);
  if (cityId !== SAMPLE_CITY_ID) throw noAdapter(cityId);
  const file = path.join(scratchDir, 'sample.zip');
  await fs.writeFile(file, townFeed());
  return file;
}

export const noAdapter = (cityId: string): InputFault =>
  new InputFault(`${cityId}: this city has no adapter, so give both --gtfs and --osm`);

export async function fetchTimetable(
  given: string | undefined,
  job: ImportJob,
): Promise<TimetableData> {
  const { cityId, progress } = job;
  const adapter = findAdapter(cityId);
  const source = given ?? (await defaultTimetable(job));
  return readSource(source, 'timetable', job, async (file) => {
    const timetable = await readTimetable(file, { cityId, quirks: adapter?.quirks, progress });
    if (!adapter) return timetable;
    if (!timetable.stops.some((stop) => isInside(adapter.bounds, stop))) {
      throw new InputFault(`${file}: none of its stops is in ${adapter.name.en}`);
    }
    return { ...timetable, timeZone: adapter.timeZone };
  });
}

export const fetchStreets = (source: string, bounds: Bounds, job: ImportJob) =>
  readSource(source, 'streets', job, (file) =>
    readStreets(file, { bounds, progress: job.progress }),
  );
