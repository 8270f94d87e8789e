import { causeOf } from '../faults.ts';
import { inSlices } from '../slices.ts';
import type { Surroundings } from '../surroundings.ts';
import type { Cities } from './cities.ts';
import { cityFilePath, editionOf, importedCityIds } from './city-file.ts';
import { startLiveFeeds } from './live-feeds.ts';
import { openingCity } from './open-city.ts';

// Polled, because change events don't cross the network file systems that copies may share.
const LOOK_EVERY_MS = 2000;

/** Keeps the served cities in step with the data folder. Returns the function that stops it. */
export async function watchCities(dataDir: string, cities: Cities, surroundings: Surroundings) {
  const { now, log } = surroundings;
  const editions = new Map<string, string>();
  let nextLook: NodeJS.Timeout | undefined;
  let isStopped = false;

  // The old edition answers requests between the slices of opening a new one.
  async function openIfChanged(id: string) {
    const file = cityFilePath(dataDir, id);
    const edition = editionOf(file);
    if (editions.get(id) === edition) return;
    editions.set(id, edition);
    const city = await inSlices(openingCity(file, now()));
    if (city.id !== id) throw new Error(`${file} holds the city ${city.id}`);
    await inSlices(city.planner.warmUp(now()));
    if (isStopped) return;
    cities.put({ ...city, live: startLiveFeeds(city, surroundings) });
    log(`${id}: serving the timetable to ${city.timetable.data.lastDate}`);
  }

  // A city whose file is lost or unreadable goes on serving from memory.
  async function look() {
    for (const id of importedCityIds(dataDir)) {
      try {
        await openIfChanged(id);
      } catch (error) {
        log(`${id}: not opened: ${causeOf(error)}`);
      }
    }
    if (!isStopped) nextLook = setTimeout(look, LOOK_EVERY_MS);
  }

  await look();
  return () => {
    isStopped = true;
    clearTimeout(nextLook);
    for (const { id } of cities.all()) cities.remove(id);
  };
}
