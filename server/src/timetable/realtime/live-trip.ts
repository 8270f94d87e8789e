import { SECOND_MS } from '@transit/core/time';
import type { TimetableData } from '../data.ts';
import {
  CALL_ESTIMATED,
  CALL_PASSED,
  CALL_SKIPPED,
  MAX_DELAY_MS,
  type LiveTrip,
} from '../types.ts';
import type { MatchedTrip } from './match-trip.ts';
import { given, gtfs, instantOf, type Gtfs } from './message.ts';

const { SKIPPED, NO_DATA } = gtfs.TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** Timetables are to the minute, so a vehicle can leave a stop this long before it is due to. */
const PASSED_SLACK_SECONDS = 90;

export function asScheduled(
  data: TimetableData,
  trip: number,
  state: LiveTrip['state'],
  madeAtMs: number,
): LiveTrip {
  const [start, end] = [data.tripTimeStart[trip], data.tripTimeStart[trip + 1]];
  return {
    state,
    arrivals: data.arrivals.slice(start, end),
    departures: data.departures.slice(start, end),
    callStates: new Uint8Array(end - start),
    madeAtMs,
  };
}

const plausible = (delaySeconds: number | undefined): number | undefined =>
  Math.abs(delaySeconds ?? Infinity) * SECOND_MS <= MAX_DELAY_MS ? delaySeconds : undefined;

/** The agency's own estimates stand; the times around them give way, so that none falls. */
function keepInOrder({ arrivals, departures }: LiveTrip, stated: Set<number>): void {
  let latest = Infinity;
  for (let position = arrivals.length - 1; position >= 0; position--) {
    if (!stated.has(position)) departures[position] = Math.min(departures[position], latest);
    if (!stated.has(position))
      arrivals[position] = Math.min(arrivals[position], departures[position]);
    latest = arrivals[position];
  }
  let earliest = -Infinity;
  for (let position = 0; position < arrivals.length; position++) {
    arrivals[position] = Math.max(arrivals[position], earliest);
    earliest = departures[position] = Math.max(departures[position], arrivals[position]);
  }
}

/** A running trip's times, with each delay carried on to the calls that follow it. */
export function estimateTrip(
  data: TimetableData,
  { day, trip, calls }: MatchedTrip,
  tripUpdate: Gtfs.ITripUpdate,
  madeAtMs: number,
): LiveTrip {
  const live = asScheduled(data, trip, 'running', madeAtMs);
  const { arrivals, departures, callStates } = live;
  const secondsAt = (ms: number) => Math.round((ms - day.originMs) / SECOND_MS);
  const delayOf = (event: Gtfs.TripUpdate.IStopTimeEvent | null | undefined, due: number) => {
    const atMs = instantOf(event?.time);
    return plausible(atMs === undefined ? given(event, 'delay') : secondsAt(atMs) - due);
  };

  const updates = new Map(calls.map(({ position, update }) => [position, update]));
  const stated = new Set<number>();
  let delay = plausible(given(tripUpdate, 'delay'));
  let firstDelay: number | undefined;
  for (let position = 0; position < arrivals.length; position++) {
    const update = updates.get(position);
    let arrivalDelay = delay;
    if (update?.scheduleRelationship === NO_DATA) delay = arrivalDelay = undefined;
    else if (update && update.scheduleRelationship !== SKIPPED) {
      const arrival = delayOf(update.arrival, arrivals[position]);
      const departure = delayOf(update.departure, departures[position]);
      if ((arrival ?? departure) !== undefined) {
        stated.add(position);
        arrivalDelay = arrival ?? departure;
        delay = departure ?? arrival;
        firstDelay ??= arrivalDelay;
      }
    }
    if (delay !== undefined) {
      arrivals[position] += arrivalDelay ?? delay;
      departures[position] += delay;
      callStates[position] = CALL_ESTIMATED;
    }
    if (update?.scheduleRelationship === SKIPPED) callStates[position] = CALL_SKIPPED;
  }

  // Passed stops drop out of an update. Without this, an early vehicle would still be listed.
  for (let position = 0; firstDelay !== undefined && position < calls[0].position; position++) {
    const leftAt = data.departures[data.tripTimeStart[trip] + position] + firstDelay;
    if (leftAt <= secondsAt(madeAtMs) + PASSED_SLACK_SECONDS) callStates[position] = CALL_PASSED;
  }
  keepInOrder(live, stated);
  return live;
}
