import { storedCities } from './cities';
import { storedSaved } from './saved';
import { storedSettings } from './settings';

/** Settles once settings, saved items and the list of cities are read. Never rejects. */
export const storesReady: Promise<unknown> = Promise.all([
  storedSettings.ready,
  storedSaved.ready,
  storedCities.ready,
]);
