import fs from 'node:fs/promises';
import path from 'node:path';
import { HOUR_MS } from '@transit/core/time';
import type { CityData } from '../city/city-data.ts';
import { cityFilePath, writeCityFile } from '../city/city-file.ts';
import { causeOf, InputFault } from '../faults.ts';

const STAGING_PREFIX = '.import-';
const ABANDONED_AFTER_MS = 6 * HOUR_MS;

/** A killed import cannot tidy up after itself, so a later one does. */
async function sweepAbandoned(dataDir: string): Promise<void> {
  for (const name of await fs.readdir(dataDir)) {
    if (!name.startsWith(STAGING_PREFIX)) continue;
    const folder = path.join(dataDir, name);
    const stats = await fs.stat(folder).catch(() => undefined);
    if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) {
      await fs.rm(folder, { recursive: true, force: true });
    }
  }
}

const isStorageError = (error: unknown): boolean =>
  error instanceof Error && ('syscall' in error || error.name === 'SqliteError');

/**
 * Builds a city in a scratch folder beside its file, and swaps it in with one rename, so that a
 * failure or a kill at any moment leaves the old city whole.
 */
export async function stageCity(
  dataDir: string,
  build: (scratchDir: string) => Promise<CityData>,
): Promise<CityData> {
  let scratchDir: string | undefined;
  try {
    await fs.mkdir(dataDir, { recursive: true });
    await sweepAbandoned(dataDir);
    scratchDir = await fs.mkdtemp(path.join(dataDir, STAGING_PREFIX));
    const city = await build(scratchDir);
    const staged = cityFilePath(scratchDir, city.info.id);
    writeCityFile(staged, city);
    await fs.rename(staged, cityFilePath(dataDir, city.info.id));
    return city;
  } catch (error) {
    if (!isStorageError(error)) throw error;
    throw new InputFault(`${dataDir}: the city cannot be saved here: ${causeOf(error)}`);
  } finally {
    if (scratchDir) await fs.rm(scratchDir, { recursive: true, force: true });
  }
}
