import { randomUUID } from 'node:crypto';
import type { Place, SavedItem, Settings } from '@transit/core/model';
import { appModule } from './bundle.ts';

interface Rider {
  settings?: Partial<Settings & { isOnboarded: boolean }>;
  places?: Pick<Place, 'kind' | 'label' | 'lat' | 'lon'>[];
  savedItems?: Omit<SavedItem, 'id' | 'createdAt'>[];
}

const { DEFAULT_SETTINGS } = appModule<{ DEFAULT_SETTINGS: object }>('stores/default-settings.ts');
const SETTINGS = { ...DEFAULT_SETTINGS, cityId: 'sample', language: 'en', isOnboarded: true };

const stored = (state: object) => JSON.stringify({ version: 1, state });

/** The browser storage of a rider who has been through onboarding. */
export function riderStorage({ settings, places = [], savedItems = [] }: Rider = {}) {
  const createdAt = '2027-01-01T00:00:00Z';
  return {
    'transit.settings': stored({ ...SETTINGS, ...settings }),
    'transit.saved': stored({
      places: places.map((place) => ({
        id: randomUUID(),
        entranceLat: null,
        entranceLon: null,
        ...place,
      })),
      savedItems: savedItems.map((item) => ({ id: randomUUID(), createdAt, ...item })),
    }),
  };
}
