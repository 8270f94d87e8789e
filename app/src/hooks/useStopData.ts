import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import type { Point } from '@transit/core/model';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@transit/core/time';
import { backend } from '@/services/backend';
import { useSettings } from '@/stores/settings';
import { useCity } from './useCities';

const ARRIVALS_REFRESH_MS = 20 * SECOND_MS;

const useLanguage = () => useSettings((settings) => settings.language);

export function useNearbyStops(point: Point | undefined) {
  return useQuery({
    queryKey: ['nearby', point?.lat, point?.lon, useCity()?.id, useLanguage()],
    queryFn: point ? ({ signal }) => backend.nearbyStops(point, signal) : skipToken,
    placeholderData: keepPreviousData,
  });
}

export function useStop(stopId: string) {
  return useQuery({
    queryKey: ['stop', stopId, useLanguage()],
    queryFn: ({ signal }) => backend.stop(stopId, signal),
    staleTime: HOUR_MS,
  });
}

export function useLine(lineId: string) {
  return useQuery({
    queryKey: ['line', lineId, useLanguage()],
    queryFn: ({ signal }) => backend.line(lineId, signal),
    staleTime: HOUR_MS,
  });
}

export function useArrivals(stopId: string, isWatched = true) {
  return useQuery({
    queryKey: ['arrivals', stopId, useLanguage()],
    queryFn: ({ signal }) => backend.arrivals(stopId, undefined, signal),
    enabled: isWatched,
    refetchInterval: ARRIVALS_REFRESH_MS,
  });
}

export function useStopAlerts(stopId: string, isWatched = true) {
  return useQuery({
    queryKey: ['alerts', stopId, useLanguage()],
    queryFn: ({ signal }) => backend.alerts(stopId, signal),
    enabled: isWatched,
    refetchInterval: MINUTE_MS,
  });
}
