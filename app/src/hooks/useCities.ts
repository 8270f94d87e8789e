import { useQuery } from '@tanstack/react-query';
import type { City } from '@transit/core/model';
import { HOUR_MS } from '@transit/core/time';
import { backend } from '@/services/backend';
import { chooseCity, cityOfId, storedCities } from '@/stores/cities';
import { useSettings } from '@/stores/settings';

/** The request for the list. `cities` is the last list known, so it outlasts the connection. */
export function useCities() {
  const language = useSettings((settings) => settings.language);
  const query = useQuery({
    queryKey: ['cities', language],
    staleTime: HOUR_MS,
    async queryFn({ signal }) {
      const cities = await backend.cities(signal);
      await storedCities.update(() => ({ cities }));
      return cities;
    },
  });
  return { query, cities: storedCities.store((stored) => stored.cities) };
}

/** The rider's city, or the city of a stop or line. Undefined until the backend has answered once. */
export function useCity(stopOrLineId?: string): City | undefined {
  const { cities } = useCities();
  const cityId = useSettings((settings) => settings.cityId);
  return (stopOrLineId && cityOfId(cities, stopOrLineId)) || chooseCity(cities, cityId);
}
