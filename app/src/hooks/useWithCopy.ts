import { useQuery } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS, toIso } from '@transit/core/time';
import { departuresInWeek } from '@transit/core/week';
import { useMemo } from 'react';
import { useLanguage } from '@/i18n';
import { backend, hasLeftFeed } from '@/services/backend';
import { arrivalsInCopy } from '@/services/departures';
import { readLineCopy, readStopCopy } from '@/services/offline';
import { stopQuery, timetableQuery } from './stop-queries';
import { useCities, useCity } from './useCities';
import { useFailure } from './useFailure';
import { useArrivals } from './useStopData';

// Requests that fall back on the offline copy of a saved stop or line.

const LAST_ANSWER_LIFE_MS = 5 * MINUTE_MS;

const useStopCopy = (stopId: string) =>
  useQuery({
    queryKey: ['copy', 'stop', stopId],
    queryFn: () => readStopCopy(stopId),
    staleTime: Infinity,
  }).data;

export function useStop(stopId: string, isWanted = true) {
  const copy = useStopCopy(stopId);
  const query = useQuery({ ...stopQuery(stopId, useLanguage()), enabled: isWanted });
  const isGone = hasLeftFeed(useFailure(query));
  return { query, isGone, stop: isGone ? undefined : (query.data ?? copy?.stop) };
}

/** A stop and its city, whose clocks its times are shown in. `request` is for whichever is missing. */
export function useStopInCity(stopId: string) {
  const { stop, query } = useStop(stopId);
  const cityQuery = useCities().query;
  return { stop, city: useCity(stopId), request: stop ? cityQuery : query };
}

export function useLine(lineId: string, isWanted = true) {
  const copy = useQuery({
    queryKey: ['copy', 'line', lineId],
    queryFn: () => readLineCopy(lineId),
    staleTime: Infinity,
  }).data;
  const query = useQuery({
    queryKey: ['line', lineId, useLanguage()],
    queryFn: ({ signal }) => backend.line(lineId, signal),
    enabled: isWanted,
    staleTime: HOUR_MS,
  });
  const isGone = hasLeftFeed(useFailure(query));
  return { query, isGone, line: isGone ? undefined : (query.data ?? copy?.line) };
}

/** A stop's coming arrivals: from now, or from a chosen instant. */
export function useComingArrivals(stopId: string, isWatched: boolean, fromMs?: number) {
  const copy = useStopCopy(stopId);
  const offsets = useCity(stopId)?.utcOffsets;
  const query = useArrivals(stopId, isWatched, fromMs === undefined ? undefined : toIso(fromMs));
  const failure = useFailure(query);
  const atMs = fromMs ?? query.errorUpdatedAt;
  const inCopy = useMemo(
    () => (failure && copy && offsets ? arrivalsInCopy(copy, atMs, offsets) : undefined),
    [failure, copy, offsets, atMs],
  );
  // The last answer knows of delays and cancellations, which the timetable does not.
  const isRecent = query.errorUpdatedAt - query.dataUpdatedAt < LAST_ANSWER_LIFE_MS;
  const isFromCopy = inCopy !== undefined && !isRecent;
  return { query, failure, isFromCopy, arrivals: isFromCopy ? inCopy : query.data };
}

export function useTimetable(stopId: string, lineId: string, date: string | undefined) {
  const copy = useStopCopy(stopId);
  const query = useQuery(timetableQuery(stopId, lineId, useLanguage(), date));
  const failure = useFailure(query);
  const needsCopy = !query.data && !hasLeftFeed(failure);
  const inCopy = useMemo(() => {
    const day =
      needsCopy && copy && date ? departuresInWeek(copy.week, copy.stop, date) : undefined;
    return day?.filter((departure) => departure.lineId === lineId);
  }, [needsCopy, copy, date, lineId]);
  return { query, isFromCopy: !!failure && !!inCopy, departures: query.data ?? inCopy };
}
