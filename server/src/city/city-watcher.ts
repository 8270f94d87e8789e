import fs from 'node:fs';
import path from 'node:path';
import { causeOf } from '../faults.ts';
import type { Surroundings } from '../surroundings.ts';
import type { Cities } from './cities.ts';
import { CITY_ID } from './city-data.ts';
import { CITY_FILE_SUFFIX, cityFilePath } from './city-file.ts';
import { startLiveFeeds } from './live-feeds.ts';
import { openCity } from './open-city.ts';

// Polled, because change events don't cross the network file systems that copies may share.
const LOOK_EVERY_MS = 2000;

export const importedCityIds = (dataDir: string): string[] =>
  fs
    .globSync(`*${CITY_FILE_SUFFIX}`, { cwd: dataDir })
    .map((name) => path.basename(name, CITY_FILE_SUFFIX))
    .filter((id) => CITY_ID.test(id));

/** Keeps the served cities in step with the data folder. Returns the function that stops it. */
export function watchCities(dataDir: string, cities: Cities, surroundings: Surroundings) {
  const { now, log } = surroundings;
  const editions = new Map<string, string>();

  function openIfChanged(id: string) {
    const file = cityFilePath(dataDir, id);
    const { ino, mtimeMs, size } = fs.statSync(file);
    const edition = [ino, mtimeMs, size].join();
    if (editions.get(id) === edition) return;
    editions.set(id, edition);
    const city = openCity(file, now());
    if (city.id !== id) throw new Error(`${file} holds the city ${city.id}`);
    city.planner.warmUp(now());
    cities.put({ ...city, live: startLiveFeeds(city, surroundings) });
    log(`${id}: serving the timetable to ${city.timetable.data.lastDate}`);
  }

  // A city whose file is lost or unreadable goes on serving from memory.
  function look() {
    for (const id of importedCityIds(dataDir)) {
      try {
        openIfChanged(id);
      } catch (error) {
        log(`${id}: not opened: ${causeOf(error)}`);
      }
    }
  }

  look();
  const timer = setInterval(look, LOOK_EVERY_MS);
  return () => {
    clearInterval(timer);
    for (const { id } of cities.all()) cities.remove(id);
  };
}
