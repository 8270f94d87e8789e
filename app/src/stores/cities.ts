import { citySchema, type City } from '@transit/core/model';
import { z } from 'zod';
import { storedState } from '@/services/storage';
import { useSettings } from './settings';

/** The backend's last list, so that city times can be shown with no connection. */
export const storedCities = storedState(
  'transit.cities',
  z.object({ cities: z.array(citySchema) }),
  { cities: [] },
);

/** The chosen city; failing that, the first that the backend serves. */
export const chooseCity = (cities: City[], cityId: string | null): City | undefined =>
  cities.find(({ id }) => id === cityId) ?? cities[0];

/** Stop and line ids start with their city, which for a shared link may not be the chosen one. */
export const cityOfId = (cities: City[], id: string): City | undefined =>
  cities.find((city) => id.startsWith(`${city.id}:`));

export const currentCity = (): City | undefined =>
  chooseCity(storedCities.store.getState().cities, useSettings.getState().cityId);
