import { skipToken, useQuery } from '@tanstack/react-query';
import { metresBetween } from '@transit/core/geo';
import type { StopWithDistance, Point } from '@transit/core/model';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@transit/core/time';
import { useLanguage } from '@/i18n';
import { backend } from '@/services/backend';
import { alertsQuery, arrivalsQuery, nearbyKey } from './stop-queries';
import { useCity } from './useCities';

const ARRIVALS_REFRESH_MS = 20 * SECOND_MS;
const SAME_AREA_M = 200;

export function useNearbyStops(point: Point | undefined, isWanted = true) {
  return useQuery<StopWithDistance[]>({
    queryKey: [...nearbyKey(useLanguage()), useCity()?.id, point],
    queryFn: point ? ({ signal }) => backend.nearbyStops(point, signal) : skipToken,
    enabled: isWanted,
    staleTime: HOUR_MS,
    // The list stays up while the rider walks on, but not when it is about somewhere else.
    placeholderData: (stops, before) => {
      const earlier = before?.queryKey.at(-1) as Point | undefined;
      return point && earlier && metresBetween(point, earlier) < SAME_AREA_M ? stops : undefined;
    },
  });
}

export function useArrivals(stopId: string, isWatched = true, from?: string) {
  return useQuery({
    ...arrivalsQuery(stopId, useLanguage(), from),
    enabled: isWatched,
    refetchInterval: ARRIVALS_REFRESH_MS,
  });
}

export function useStopAlerts(stopId: string, isWatched = true) {
  return useQuery({
    ...alertsQuery(stopId, useLanguage()),
    enabled: isWatched,
    refetchInterval: MINUTE_MS,
  });
}
