import type { Arrival, Language } from '@transit/core/model';
import { DAY_MS, HOUR_MS, toIso } from '@transit/core/time';
import { nameIn } from '@transit/core/wording';
import { callsAt, CAN_BOARD, type TimetableData } from './data.ts';
import { lineLabelOf } from './stops-and-lines.ts';
import { instantOn, runningTrips } from './service-days.ts';
import {
  CALL_ESTIMATED,
  CALL_PASSED,
  CALL_SKIPPED,
  MAX_DELAY_MS,
  type LiveChanges,
  type Schedule,
  type ServiceCalendar,
  type ServiceDay,
} from './types.ts';

const NEXT_FEW = 3;
/** Where nothing leaves within a day, such as on a Sunday, the list looks this far ahead. */
const LONGEST_WAIT_MS = 7 * DAY_MS;

interface Departure {
  call: number;
  trip: number;
  scheduledMs: number;
  /** The estimate, or else the schedule. */
  expectedMs: number;
  isEstimated: boolean;
  isCancelled: boolean;
  hasLeft: boolean;
  /** When the agency last spoke of it, if it has. */
  madeAtMs?: number;
}

export const lineOfCall = (data: TimetableData, call: number): number =>
  data.patternLine[data.callPattern[call]];

export const boardingCalls = (data: TimetableData, stop: number): number[] =>
  [...callsAt(data, stop)].filter((call) => data.callRules[call] & CAN_BOARD);

interface Span {
  days: ServiceDay[];
  fromMs: number;
  toMs: number;
}

/** What is expected to leave from those calls within the span, soonest first. */
export function findDepartures(
  data: TimetableData,
  live: LiveChanges,
  calls: number[],
  { days, fromMs, toMs }: Span,
): Departure[] {
  const found: Departure[] = [];
  for (const day of days) {
    const liveTrips = live.days.get(day.date);
    for (const call of calls) {
      const pattern = data.callPattern[call];
      const position = call - data.patternCallStart[pattern];
      for (const trip of runningTrips(day, pattern)) {
        const scheduledMs = instantOn(day, data.departures[data.tripTimeStart[trip] + position]);
        const change = liveTrips?.get(trip);
        if (change?.state === 'deleted') continue;
        const state = change?.callStates[position];
        const isEstimated = state === CALL_ESTIMATED;
        const expectedMs =
          change && isEstimated ? instantOn(day, change.departures[position]) : scheduledMs;
        if (expectedMs < fromMs || expectedMs > toMs) continue;
        const isCancelled = change?.state === 'cancelled' || state === CALL_SKIPPED;
        found.push({
          call,
          trip,
          scheduledMs,
          expectedMs,
          isEstimated,
          isCancelled,
          hasLeft: state === CALL_PASSED,
          madeAtMs: isEstimated || isCancelled ? change?.madeAtMs : undefined,
        });
      }
    }
  }
  return found.sort((a, b) => a.expectedMs - b.expectedMs || a.call - b.call);
}

/** Takes in the day before too, whose last vehicles may be running late. */
export const spanFrom = (calendar: ServiceCalendar, fromMs: number, lengthMs: number): Span => ({
  days: calendar.serviceDaysBetween(fromMs - MAX_DELAY_MS, fromMs + lengthMs),
  fromMs,
  toMs: fromMs + lengthMs,
});

/**
 * Each line's next few, whenever they are, and each of its other destinations' within the hour
 * after its first. So a metro station shows both ways, and tomorrow's depot runs stay out.
 */
function nextFew(data: TimetableData, departures: Departure[]): Departure[] {
  const lines = new Map<number, { firstMs: number; count: number; byHeadsign: number[] }>();
  return departures.filter(({ call, expectedMs, isCancelled, hasLeft }) => {
    if (hasLeft) return false;
    const line = lineOfCall(data, call);
    let listed = lines.get(line);
    if (!listed) lines.set(line, (listed = { firstMs: expectedMs, count: 0, byHeadsign: [] }));
    const headsign = data.callHeadsign[call];
    const headsignCount = listed.byHeadsign[headsign] ?? 0;
    const isSoon = expectedMs <= listed.firstMs + HOUR_MS;
    if (listed.count >= NEXT_FEW && !(isSoon && headsignCount < NEXT_FEW)) return false;
    // A cancelled trip is listed, but doesn't take the place of one that the rider can board.
    if (isCancelled) return isSoon;
    listed.count++;
    listed.byHeadsign[headsign] = headsignCount + 1;
    return true;
  });
}

export function nextDepartures(
  { data, calendar, live }: Schedule,
  stop: number,
  atMs: number,
): Departure[] {
  const calls = boardingCalls(data, stop);
  const within = (lengthMs: number) =>
    nextFew(data, findDepartures(data, live, calls, spanFrom(calendar, atMs, lengthMs)));
  const soon = within(DAY_MS);
  return soon.length > 0 || calls.length === 0 ? soon : within(LONGEST_WAIT_MS);
}

export function arrivalsOf(
  data: TimetableData,
  departures: Departure[],
  lang: Language,
): Arrival[] {
  const signs = new Map<number, Pick<Arrival, 'stopId' | 'lineId' | 'line' | 'headsign'>>();
  return departures.map(({ call, trip, scheduledMs, expectedMs, isEstimated, ...rest }) => {
    let sign = signs.get(call);
    if (!sign) {
      const line = lineLabelOf(data, lineOfCall(data, call), lang);
      const headsign = nameIn(data.headsigns[data.callHeadsign[call]], lang);
      sign = { stopId: data.stops[data.callStop[call]].id, lineId: line.id, line, headsign };
      signs.set(call, sign);
    }
    return {
      ...sign,
      tripId: data.tripIds[trip],
      scheduledAt: toIso(scheduledMs),
      estimatedAt: isEstimated ? toIso(expectedMs) : null,
      isRealtime: isEstimated,
      estimateMadeAt: rest.madeAtMs === undefined ? null : toIso(rest.madeAtMs),
      isCancelled: rest.isCancelled,
    };
  });
}
