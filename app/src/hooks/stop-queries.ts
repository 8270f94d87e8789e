import { queryOptions, skipToken } from '@tanstack/react-query';
import type { Language, Stop } from '@transit/core/model';
import { HOUR_MS, MINUTE_MS } from '@transit/core/time';
import { backend, queryClient } from '@/services/backend';

// Shared by the screens that show these answers and the presses that ask for them ahead.

export const nearbyKey = (language: Language) => ['nearby', language] as const;

/** A nearby list holds whole stops, so one opened from it has its name at once. */
const listedStop = (stopId: string, language: Language): Stop | undefined =>
  queryClient
    .getQueriesData<Stop[]>({ queryKey: nearbyKey(language) })
    .flatMap(([, stops]) => stops ?? [])
    .find(({ id }) => id === stopId);

export const stopQuery = (stopId: string, language: Language) =>
  queryOptions({
    queryKey: ['stop', stopId, language],
    queryFn: ({ signal }) => backend.stop(stopId, signal),
    initialData: () => listedStop(stopId, language),
    staleTime: HOUR_MS,
  });

export const alertsQuery = (stopId: string, language: Language) =>
  queryOptions({
    queryKey: ['alerts', stopId, language],
    queryFn: ({ signal }) => backend.alerts(stopId, signal),
  });

export const arrivalsQuery = (stopId: string, language: Language, from?: string) =>
  queryOptions({
    queryKey: ['arrivals', stopId, from, language],
    queryFn: ({ signal }) => backend.arrivals(stopId, from, signal),
  });

export const timetableQuery = (stopId: string, lineId: string, language: Language, date?: string) =>
  queryOptions({
    queryKey: ['timetable', stopId, lineId, date, language],
    queryFn: date ? ({ signal }) => backend.timetable(lineId, stopId, date, signal) : skipToken,
    staleTime: MINUTE_MS,
  });
