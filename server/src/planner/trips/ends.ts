import { isInside, metresBetween } from '@transit/core/geo';
import type { Language, Point, TripEnd, WalkRequest } from '@transit/core/model';
import { RequestFault } from '../../faults.ts';
import type { ReachedStop, WalkEnd } from '../../streets/index.ts';
import type { REACHES } from '../limits.ts';
import type { PlannerParts } from '../types.ts';

const SAME_PLACE_M = 5;

type City = Pick<PlannerParts, 'timetable' | 'streets' | 'bounds'>;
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

export function spotAtStop(parts: City, index: number, lang: Language): Spot {
  const { id, name, lat, lon } = parts.timetable.stop(index, lang);
  return { name, point: { lat, lon }, place: parts.streets.atStop(index), stop: { index, id } };
}

function spotOf(parts: City, end: TripEnd, role: Role, lang: Language): Spot {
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

export function endsOf(parts: City, request: WalkRequest, lang: Language): Ends {
  const from = spotOf(parts, request.from, 'start', lang);
  const to = spotOf(parts, request.to, 'destination', lang);
  if (metresBetween(from.point, to.point) < SAME_PLACE_M) throw new RequestFault('samePlace');
  return { from, to };
}

/**
 * The stops to use at one end: those of the first reach with enough service, or else the widest.
 */
export function stopsNear(
  { streets, timetable }: City,
  spot: Spot,
  avoidSteps: boolean,
  reaches: typeof REACHES,
): ReachedStop[] {
  const itself = spot.stop ? [{ stop: spot.stop.index, metres: 0, extraSeconds: 0 }] : [];
  let near: ReachedStop[] = [];
  for (const { limitM, dailyCalls } of reaches) {
    near = [...itself, ...streets.reach(spot.place, { avoidSteps, limitM })];
    const calls = near.reduce((sum, { stop }) => sum + timetable.data.stops[stop].dailyCalls, 0);
    if (calls > dailyCalls) break;
  }
  return near;
}
