import { DAY_MS, SECOND_MS } from '@transit/core/time';
import type { Steps } from '../../slices.ts';
import {
  CALL_PASSED,
  CALL_SKIPPED,
  callCount,
  type LiveChanges,
  type LiveTrip,
  type ServiceDay,
  type TimetableData,
} from '../../timetable/index.ts';
import { HORIZON_SECONDS } from '../limits.ts';

/** Seconds from a layout's origin: its day, and the horizon on both sides. */
export const LAYOUT_SPAN = { from: -HORIZON_SECONDS, to: DAY_MS / SECOND_MS + HORIZON_SECONDS };

export interface Run {
  day: ServiceDay;
  trip: number;
  /** Where its times start in `RunTimes`. */
  row: number;
  /** From its service day's seconds to the network's. */
  shift: number;
  leavesAt: number;
  isLive: boolean;
  /** The positions that it goes by without stopping. */
  skipped: readonly number[];
}

/** The timetable's times, followed by those of each live trip. */
export interface RunTimes {
  arrivals: Int32Array;
  departures: Int32Array;
  liveRows: Map<LiveTrip, number>;
}

const NONE_SKIPPED: readonly number[] = [];

export function* runTimesOf(
  data: TimetableData,
  days: ServiceDay[],
  live: LiveChanges,
): Steps<RunTimes> {
  const running = days.flatMap((day) =>
    [...(live.days.get(day.date)?.values() ?? [])]
      .filter(({ state }) => state === 'running')
      .map((trip) => ({ day, trip })),
  );
  const liveRows = new Map<LiveTrip, number>();
  if (!running.length) return { arrivals: data.arrivals, departures: data.departures, liveRows };

  let row = data.arrivals.length;
  const length = running.reduce((sum, { trip }) => sum + trip.arrivals.length, row);
  const arrivals = new Int32Array(length);
  const departures = new Int32Array(length);
  arrivals.set(data.arrivals);
  yield;
  departures.set(data.departures);
  for (const { day, trip } of running) {
    yield;
    liveRows.set(trip, row);
    arrivals.set(trip.arrivals, row);
    // An early vehicle has left a stop before its time there, and must not seem catchable.
    const goneBy = Math.floor((trip.madeAtMs - day.originMs) / SECOND_MS) - 1;
    for (let position = 0; position < trip.departures.length; position++, row++) {
      const time = trip.departures[position];
      departures[row] = trip.callStates[position] === CALL_PASSED ? Math.min(time, goneBy) : time;
    }
  }
  return { arrivals, departures, liveRows };
}

function skippedBy(trip: LiveTrip): readonly number[] {
  if (!trip.callStates.includes(CALL_SKIPPED)) return NONE_SKIPPED;
  return [...trip.callStates.keys()].filter((at) => trip.callStates[at] === CALL_SKIPPED);
}

/** A pattern's scheduled runs that are under way within a layout's span, in order of departure. */
export function scheduledRuns(
  data: TimetableData,
  pattern: number,
  days: ServiceDay[],
  originMs: number,
): Run[] {
  const lastPosition = callCount(data, pattern) - 1;
  const runs: Run[] = [];
  for (const day of days) {
    const shift = Math.round((day.originMs - originMs) / SECOND_MS);
    for (let place = day.patternStart[pattern]; place < day.patternStart[pattern + 1]; place++) {
      const trip = day.trips[place];
      const row = data.tripTimeStart[trip];
      const leavesAt = data.departures[row] + shift;
      const endsAt = data.arrivals[row + lastPosition] + shift;
      if (leavesAt > LAYOUT_SPAN.to || endsAt < LAYOUT_SPAN.from) continue;
      runs.push({ day, trip, row, shift, leavesAt, isLive: false, skipped: NONE_SKIPPED });
    }
  }
  return runs.sort((a, b) => a.leavesAt - b.leavesAt);
}

/** The same runs as they now stand: on their live times, and without those that are cancelled. */
export function withLiveChanges(scheduled: Run[], live: LiveChanges, times: RunTimes): Run[] {
  if (!live.days.size) return scheduled;
  const runs: Run[] = [];
  for (const run of scheduled) {
    const { day, trip, shift } = run;
    const change = live.days.get(day.date)?.get(trip);
    const row = change && times.liveRows.get(change);
    if (!change) runs.push(run);
    else if (row !== undefined) {
      const leavesAt = times.departures[row] + shift;
      runs.push({ day, trip, row, shift, leavesAt, isLive: true, skipped: skippedBy(change) });
    }
  }
  // Few runs have moved, and none far, so an insertion sort has next to nothing to do.
  for (let next = 1; next < runs.length; next++) {
    for (let at = next; at > 0 && runs[at].leavesAt < runs[at - 1].leavesAt; at--) {
      [runs[at - 1], runs[at]] = [runs[at], runs[at - 1]];
    }
  }
  return runs;
}
