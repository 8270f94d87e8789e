import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { startServer } from '../../server.ts';
import { readSettings, type ServerSettings } from '../../settings.ts';
import { testCityFile, type TestCity } from './cities.ts';

/** 09:00 in Sofia, on a Wednesday. */
const WEEKDAY_MORNING = '2027-02-10T07:00:00Z';

export interface BackendOptions {
  city?: TestCity | TestCity[];
  time?: string;
  settings?: Partial<ServerSettings>;
}

export interface Backend {
  url: string;
  dataDir: string;
  log: string[];
  now(): number;
  setTime(nowMs: number): void;
  close(): Promise<void>;
}

/** A new data folder that holds these cities. */
export async function dataDirWith(cities: TestCity[]): Promise<string> {
  const dataDir = fs.mkdtempSync(path.join(os.tmpdir(), 'transit-data-'));
  for (const city of cities) {
    const file = await testCityFile(city);
    fs.copyFileSync(file, path.join(dataDir, path.basename(file)));
  }
  return dataDir;
}

/** The real server, in this process, with a clock that runs on from a set time. */
export async function startBackend(options: BackendOptions = {}): Promise<Backend> {
  const { city = 'sample', time = WEEKDAY_MORNING } = options;
  const dataDir = await dataDirWith([city].flat());
  const log: string[] = [];
  let shiftMs = Date.parse(time) - Date.now();
  const now = () => Date.now() + shiftMs;
  const settings = readSettings({ WEB_DIR: process.env.WEB_DIR, PORT: '0', DATA_DIR: dataDir });
  const server = await startServer(
    { ...settings, ...options.settings },
    { now, log: (line) => log.push(line) },
  );
  return {
    url: server.url,
    dataDir,
    log,
    now,
    setTime(nowMs) {
      shiftMs = nowMs - Date.now();
    },
    async close() {
      await server.close();
      fs.rmSync(dataDir, { recursive: true, force: true });
    },
  };
}
