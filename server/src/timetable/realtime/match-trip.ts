import { HOUR_MS, shiftDate } from '@transit/core/time';
import { patternsOf, type TimetableData } from '../data.ts';
import { instantOn, runningTrips } from '../service-days.ts';
import { MAX_DELAY_MS, type ServiceDay, type Timetable } from '../types.ts';
import type { FeedIndex } from './feed-index.ts';
import { matchCalls, type MatchedCall } from './match-calls.ts';
import { given, instantOf, type Gtfs } from './message.ts';

interface MatchContext {
  timetable: Timetable;
  data: TimetableData;
  index: FeedIndex;
  /** Yesterday, today and tomorrow. */
  days: ServiceDay[];
}

export interface MatchedTrip {
  day: ServiceDay;
  trip: number;
  calls: MatchedCall[];
}

/** News of a trip that is farther off than this is taken to be about today's. */
const UNDER_WAY_SLACK_MS = 3 * HOUR_MS;

export const daysAround = (timetable: Timetable, atMs: number): ServiceDay[] =>
  [-1, 0, 1].map((shift) => timetable.serviceDay(shiftDate(timetable.dateAt(atMs), shift)));

const startOf = (data: TimetableData, trip: number) => data.departures[data.tripTimeStart[trip]];
const endOf = (data: TimetableData, trip: number) =>
  data.arrivals[data.tripTimeStart[trip + 1] - 1];

function secondsOf(clock: string | null | undefined): number | undefined {
  const [, hours, minutes, seconds] = /^(\d+):(\d\d):(\d\d)$/.exec(clock ?? '') ?? [];
  return hours ? Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds) : undefined;
}

/** Where the message or the timetable gives no direction, both ways fit. */
export const goesInDirection = (data: TimetableData, trip: number, direction?: number): boolean =>
  direction === undefined || [direction, -1].includes(data.tripDirection[trip]);

/** The trips that a descriptor can mean: by id, or else by route, direction and start time. */
export function tripsMeant(
  { data, index }: Pick<MatchContext, 'data' | 'index'>,
  descriptor: Gtfs.ITripDescriptor,
): number[] {
  const start = secondsOf(descriptor.startTime);
  if (descriptor.tripId) {
    const runs = index.trips.get(descriptor.tripId) ?? [];
    if (runs.length < 2 || start === undefined) return runs;
    // A vehicle that keeps a headway need not start on the minute that the import gave it.
    const offBy = (trip: number) => Math.abs(startOf(data, trip) - start);
    return [runs.reduce((best, trip) => (offBy(trip) < offBy(best) ? trip : best))];
  }
  const place = index.routes.get(descriptor.routeId ?? '');
  if (!place || start === undefined) return [];
  const trips: number[] = [];
  for (const pattern of patternsOf(data, place.line)) {
    for (
      let trip = data.patternTripStart[pattern];
      trip < data.patternTripStart[pattern + 1];
      trip++
    ) {
      const isSameRoute = data.tripRoute[trip] === place.route;
      if (isSameRoute && startOf(data, trip) === start) trips.push(trip);
    }
  }
  return trips.filter((trip) => goesInDirection(data, trip, given(descriptor, 'directionId')));
}

/** How far the update's first clock time is from the schedule, if it gives one. */
function delayMsOf(data: TimetableData, { day, trip, calls }: MatchedTrip): number | undefined {
  for (const { position, update } of calls) {
    const atMs = instantOf(update.departure?.time) ?? instantOf(update.arrival?.time);
    const scheduled = data.departures[data.tripTimeStart[trip] + position];
    if (atMs !== undefined) return Math.abs(atMs - instantOn(day, scheduled));
  }
  return undefined;
}

function leastBy<Item>(items: Item[], cost: (item: Item) => number, limit: number) {
  return items.filter((item) => cost(item) <= limit).sort((a, b) => cost(a) - cost(b))[0] as
    Item | undefined;
}

/** Trip ids come round every day, so an update with no `start_date` goes to the day that fits. */
export function matchTrip(
  context: MatchContext,
  update: Gtfs.ITripUpdate,
  madeAtMs: number,
): MatchedTrip | undefined {
  const { data, timetable } = context;
  const { startDate } = update.trip;
  const date = startDate?.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const [, today] = context.days;
  let { days } = context;
  if (date) days = Number.isNaN(Date.parse(date)) ? [] : [timetable.serviceDay(date)];

  const fitsByPattern = new Map<number, MatchedCall[][]>();
  const candidates = tripsMeant(context, update.trip).flatMap((trip) => {
    const pattern = data.tripPattern[trip];
    const fits =
      fitsByPattern.get(pattern) ?? matchCalls(context, pattern, update.stopTimeUpdate ?? []);
    fitsByPattern.set(pattern, fits);
    return days
      .filter((day) => runningTrips(day, pattern).includes(trip))
      .flatMap((day) => fits.map((calls) => ({ day, trip, calls })));
  });
  if (candidates.some((candidate) => delayMsOf(data, candidate) !== undefined)) {
    return leastBy(candidates, (candidate) => delayMsOf(data, candidate) ?? Infinity, MAX_DELAY_MS);
  }

  const awayMs = ({ day, trip }: MatchedTrip) =>
    Math.max(
      instantOn(day, startOf(data, trip)) - madeAtMs,
      madeAtMs - instantOn(day, endOf(data, trip)),
    );
  const match =
    leastBy(candidates, awayMs, UNDER_WAY_SLACK_MS) ??
    candidates.find(({ day }) => date || day.date === today.date);
  // With no time to tell a day's runs apart, a guess could cancel the wrong vehicle.
  const isAmbiguous = candidates.some(({ day, trip }) => day === match?.day && trip !== match.trip);
  return isAmbiguous ? undefined : match;
}
