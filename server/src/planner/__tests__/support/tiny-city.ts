import { boundsAround, movedBy } from '@transit/core/geo';
import type { Itinerary, PlanRequest, Point, TripEnd } from '@transit/core/model';
import { cityInstant, cityTime, toIso } from '@transit/core/time';
import { utcOffsetsOf } from '../../../city/utc-offsets.ts';
import {
  TINY_ORIGIN,
  tinyTimetable,
  type FeedFiles,
} from '../../../timetable/__tests__/tiny-feed.ts';
import { openTimetable, type LiveTrip, type TimetableData } from '../../../timetable/index.ts';
import { buildChanges, openPlanner } from '../../index.ts';
import { openGround, type Terrain } from './open-ground.ts';

export const TINY_DATE = '2027-06-02';
const CITY_MARGIN_M = 6000;

export const at = (eastM: number, northM = 0): Point => movedBy(TINY_ORIGIN, eastM, northM);

export function cityOnOpenGround(data: TimetableData, terrain?: Terrain) {
  const timetable = openTimetable(data);
  const streets = openGround(data.stops, terrain);
  const bounds = boundsAround(data.stops, CITY_MARGIN_M);
  const utcOffsets = utcOffsetsOf(data, Date.parse(TINY_DATE));
  const changes = buildChanges(data, streets);
  const planner = openPlanner({ timetable, streets, changes, bounds, utcOffsets });

  /** Replaces the live changes with ones made from the timetable's own times. */
  function goLive(date: string, edits: Map<number, (live: LiveTrip) => void>) {
    const trips = new Map<number, LiveTrip>();
    for (const [trip, edit] of edits) {
      const pattern = data.tripPattern[trip];
      const callCount = data.patternCallStart[pattern + 1] - data.patternCallStart[pattern];
      const row = [data.tripTimeStart[trip], data.tripTimeStart[trip] + callCount];
      const live: LiveTrip = {
        state: 'running',
        arrivals: data.arrivals.slice(...row),
        departures: data.departures.slice(...row),
        callStates: new Uint8Array(callCount),
        madeAtMs: timetable.serviceDay(date).originMs,
      };
      edit(live);
      trips.set(trip, live);
    }
    const live = { days: new Map([[date, trips]]) };
    timetable.follow({ changes: () => live, alerts: () => [] });
  }

  return { timetable, streets, bounds, utcOffsets, planner, goLive };
}

export function delay(live: LiveTrip, seconds: number, fromPosition = 0) {
  for (let position = fromPosition; position < live.arrivals.length; position++) {
    live.arrivals[position] += seconds;
    live.departures[position] += seconds;
  }
}

type Wishes = Omit<PlanRequest, 'from' | 'to'> & { date?: string };

/** A city from `tinyFeed`'s text. An end is a stop's letter or a point; a time is `HH:MM`. */
export async function tinyCity(
  text: string,
  extras: { files?: FeedFiles; terrain?: Terrain } = {},
) {
  const data = await tinyTimetable(text, extras.files);
  const city = cityOnOpenGround(data, extras.terrain);
  const endOf = (end: string | TripEnd) =>
    typeof end === 'string' ? { stopId: `tiny:${end}` } : end;
  const clock = (instant: string) => cityTime(Date.parse(instant), city.utcOffsets);

  function plan(from: string | TripEnd, to: string | TripEnd, time: string, wishes: Wishes = {}) {
    const nowMs = cityInstant(wishes.date ?? TINY_DATE, time, city.utcOffsets);
    const request = { from: endOf(from), to: endOf(to), time: toIso(nowMs), ...wishes };
    return city.planner.plan(request, { nowMs, lang: wishes.lang ?? 'en' });
  }

  /** "walk 120 m, 5 A 08:00 C 08:10" */
  const told = ({ legs }: Itinerary) =>
    legs
      .map((leg) =>
        leg.type === 'walk'
          ? `walk ${leg.distanceM} m`
          : [
              leg.line?.shortName,
              leg.fromName,
              clock(leg.departAt),
              leg.toName,
              clock(leg.arriveAt),
            ].join(' '),
      )
      .join(', ');

  return {
    ...city,
    plan,
    clock,
    routes: (...asked: Parameters<typeof plan>) => plan(...asked).map(told),
    fastest: (...asked: Parameters<typeof plan>) => told(plan(...asked)[0]),
    changeTrip: (tripId: string, edit: (live: LiveTrip) => void) =>
      city.goLive(TINY_DATE, new Map([[data.tripIds.indexOf(tripId), edit]])),
  };
}
