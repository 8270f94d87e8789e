import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { cityFilePath, readCityFile } from '../../city/city-file.ts';
import { openCity, type OpenCity } from '../../city/open-city.ts';
import { importCity } from '../../import/import-city.ts';
import { atOnce } from '../../slices.ts';
import type { Gazetteer } from '../../streets/index.ts';

export const PROJECT_DIR = path.join(import.meta.dirname, '../../../..');
const TEST_DATA_DIR = path.resolve(PROJECT_DIR, process.env.TEST_DATA_DIR ?? '../shared/data');
const CACHE_DIR = path.join(PROJECT_DIR, 'node_modules/.cache/test-cities');
const IMPORT_PATIENCE_MS = 90_000;
const CACHE_LIFE_MS = 20 * 60_000;

export const hasTestData = fs.existsSync(path.join(TEST_DATA_DIR, 'sofia'));
export const testDataPath = (name: string): string => path.join(TEST_DATA_DIR, name);

const realSources = (cityId: string, gtfs = 'gtfs.zip') => ({
  cityId,
  gtfs: testDataPath(`${cityId}/${gtfs}`),
  osm: testDataPath(`${cityId}/streets.osm.pbf`),
});

export const TEST_CITIES = {
  sample: { cityId: 'sample' },
  sofia: realSources('sofia'),
  'sofia-2027': realSources('sofia', 'gtfs-redated-2027.zip'),
  varna: realSources('varna', 'gtfs-invented-times.zip'),
  monaco: realSources('monaco'),
  helsinki: realSources('helsinki'),
  heidelberg: realSources('heidelberg'),
};
export type TestCity = keyof typeof TEST_CITIES;

/** Changes with any code that can change a city file. */
function importFingerprint(): string {
  const hash = createHash('sha1').update(TEST_DATA_DIR);
  const files = fs.globSync(['server/{src,assets}/**/*.*', 'core/src/**/*.ts'], {
    cwd: PROJECT_DIR,
  });
  for (const file of files.sort()) {
    if (/__tests__|[/\\](cli|http|guidance|cues)[/\\]/.test(file)) continue;
    hash.update(fs.readFileSync(path.join(PROJECT_DIR, file)));
  }
  return hash.digest('hex').slice(0, 12);
}
const FINGERPRINT = importFingerprint();

const ageMs = (file: string) =>
  Date.now() - (fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0);

/** The file of a city, imported once for all test processes. */
export async function testCityFile(name: TestCity): Promise<string> {
  const dataDir = path.join(CACHE_DIR, `${name}-${FINGERPRINT}`);
  const file = cityFilePath(dataDir, TEST_CITIES[name].cityId);
  // Whoever makes the folder imports; the others wait for the file.
  while (!fs.existsSync(file)) {
    if (!fs.mkdirSync(dataDir, { recursive: true }) && ageMs(dataDir) < IMPORT_PATIENCE_MS) {
      await sleep(200);
      continue;
    }
    for (const folder of fs.globSync(path.join(CACHE_DIR, '*'))) {
      if (folder.endsWith(FINGERPRINT) || ageMs(folder) < CACHE_LIFE_MS) continue;
      fs.rmSync(folder, { recursive: true, force: true });
    }
    await importCity({ ...TEST_CITIES[name], dataDir }).catch((error: unknown) => {
      fs.rmSync(dataDir, { recursive: true, force: true });
      throw error;
    });
  }
  return file;
}

const opened = new Map<TestCity, Promise<OpenCity>>();

export function realCity(name: TestCity): Promise<OpenCity> {
  const city = opened.get(name) ?? testCityFile(name).then((file) => openCity(file));
  opened.set(name, city);
  return city;
}

export const gazetteerOf = async (name: TestCity): Promise<Gazetteer> =>
  atOnce(readCityFile(await testCityFile(name), ['gazetteer'])).gazetteer;

export const sampleCity = (): Promise<OpenCity> => realCity('sample');
