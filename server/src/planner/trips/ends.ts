import { isInside, metresBetween } from '@transit/core/geo';
import type { Language, Point, TripEnd, WalkRequest } from '@transit/core/model';
import { RequestFault } from '../../faults.ts';
import type { ReachedStop, WalkEnd } from '../../streets/index.ts';
import { REACHES_M } from '../limits.ts';
import type { PlannerParts } from '../types.ts';

const SAME_PLACE_M = 5;
/** About a bus every quarter of an hour each way, at two pairs of stops. */
const ENOUGH_DAILY_CALLS = 250;

type Role = 'start' | 'destination';

const UNNAMED: Record<Language, Record<Role, string>> = {
  bg: { start: 'Начална точка', destination: 'Крайна точка' },
  en: { start: 'Starting point', destination: 'Destination' },
};

/** Where a walk starts or ends: a stop, or a point that the rider gave. */
export interface Spot {
  name: string;
  point: Point;
  place: WalkEnd;
  stop?: { index: number; id: string };
}

export function spotAtStop(parts: PlannerParts, index: number, lang: Language): Spot {
  const { id, name, lat, lon } = parts.timetable.stop(index, lang);
  return { name, point: { lat, lon }, place: parts.streets.atStop(index), stop: { index, id } };
}

function spotOf(parts: PlannerParts, end: TripEnd, role: Role, lang: Language): Spot {
  const givenName = end.name?.trim();
  if ('stopId' in end) {
    const index = parts.timetable.stopIndex(end.stopId);
    if (index === undefined) throw new RequestFault('unknownStop');
    const spot = spotAtStop(parts, index, lang);
    return { ...spot, name: givenName || spot.name };
  }
  const point = { lat: end.lat, lon: end.lon };
  if (!isInside(parts.bounds, point)) throw new RequestFault('outsideCity');
  const place = parts.streets.locate(point, role);
  const name = givenName || (parts.streets.streetAt(point, lang) ?? UNNAMED[lang][role]);
  return { name, point, place };
}

export interface Ends {
  from: Spot;
  to: Spot;
}

export function endsOf(parts: PlannerParts, request: WalkRequest, lang: Language): Ends {
  const from = spotOf(parts, request.from, 'start', lang);
  const to = spotOf(parts, request.to, 'destination', lang);
  if (metresBetween(from.point, to.point) < SAME_PLACE_M) throw new RequestFault('samePlace');
  return { from, to };
}

/** The stops to use at one end: the first of `reachesM` with a fair service, or else the widest. */
export function stopsNear(
  { streets, timetable }: Pick<PlannerParts, 'streets' | 'timetable'>,
  spot: Pick<Spot, 'place' | 'stop'>,
  avoidSteps: boolean,
  reachesM = REACHES_M,
): ReachedStop[] {
  const itself = spot.stop ? [{ stop: spot.stop.index, metres: 0, extraSeconds: 0 }] : [];
  let near: ReachedStop[] = [];
  for (const limitM of reachesM) {
    near = [...itself, ...streets.reach(spot.place, { avoidSteps, limitM })];
    const calls = near.reduce((sum, { stop }) => sum + timetable.data.stops[stop].dailyCalls, 0);
    if (calls >= ENOUGH_DAILY_CALLS) break;
  }
  return near;
}
