import type { Point } from '../model/index.ts';
import {
  METRES_PER_DEGREE,
  bearingBetween,
  metresBetween,
  metresPerDegreeEast,
} from './measure.ts';

/** A line with the metres along it of each point. It has at least two points, which may be equal. */
export interface MeasuredPath {
  points: Point[];
  atM: number[];
  lengthM: number;
}

export interface PathPlace {
  alongM: number;
  offM: number;
}

export function measuredPath(first: Point, rest: readonly Point[]): MeasuredPath {
  const points = [first];
  const atM = [0];
  let lengthM = 0;
  let previous = first;
  for (const point of rest) {
    const stepM = metresBetween(previous, point);
    if (stepM === 0) continue;
    lengthM += stepM;
    points.push(point);
    atM.push(lengthM);
    previous = point;
  }
  return points.length > 1
    ? { points, atM, lengthM }
    : { points: [first, first], atM: [0, 0], lengthM };
}

/** The interval of an ascending list that holds a value, or the nearest one at either end. */
export function intervalAt(ascending: readonly number[], value: number): number {
  let low = 0;
  let high = ascending.length - 2;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (ascending[middle]! <= value) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Reads one ascending list against another of the same length, in a straight line between entries. */
export function interpolated(
  from: readonly number[],
  to: readonly number[],
  value: number,
): number {
  const index = intervalAt(from, value);
  return to[index]! + shareOf(from, index, value) * (to[index + 1]! - to[index]!);
}

function shareOf(ascending: readonly number[], index: number, value: number): number {
  const span = ascending[index + 1]! - ascending[index]!;
  return span > 0 ? Math.max(0, Math.min(1, (value - ascending[index]!) / span)) : 0;
}

export function pointAlong({ points, atM }: MeasuredPath, alongM: number): Point {
  const index = intervalAt(atM, alongM);
  const share = shareOf(atM, index, alongM);
  const from = points[index]!;
  const to = points[index + 1]!;
  return {
    lat: from.lat + share * (to.lat - from.lat),
    lon: from.lon + share * (to.lon - from.lon),
  };
}

export function bearingAlong({ points, atM }: MeasuredPath, alongM: number): number {
  const index = intervalAt(atM, alongM);
  return bearingBetween(points[index]!, points[index + 1]!);
}

/** Each place where the path comes closest to a point, within a distance. A loop has several. */
export function placesNear(
  { points, atM, lengthM }: MeasuredPath,
  point: Point,
  withinM: number,
): PathPlace[] {
  const eastScale = metresPerDegreeEast(point.lat);
  const last = points.length - 2;
  const places: PathPlace[] = [];
  let wasClosingIn = true;
  for (let index = 0; index <= last; index++) {
    const from = points[index]!;
    const to = points[index + 1]!;
    const east = (point.lon - from.lon) * eastScale;
    const north = (point.lat - from.lat) * METRES_PER_DEGREE;
    const runEast = (to.lon - from.lon) * eastScale;
    const runNorth = (to.lat - from.lat) * METRES_PER_DEGREE;
    const reach =
      (east * runEast + north * runNorth) / (runEast * runEast + runNorth * runNorth || 1);
    const share = Math.max(0, Math.min(1, reach));
    const offM = Math.hypot(east - share * runEast, north - share * runNorth);
    const isClosest = reach <= 0 ? wasClosingIn : reach < 1 || index === last;
    if (isClosest && offM <= withinM) {
      places.push({ alongM: atM[index]! + share * (atM[index + 1]! - atM[index]!), offM });
    }
    wasClosingIn = reach >= 1;

    // The path cannot close a distance faster than it runs, so far stretches are skipped whole.
    const resumeM = atM[index + 1]! + (offM - withinM) * 0.98;
    if (resumeM > lengthM) break;
    if (index < last && resumeM > atM[index + 2]!) {
      index = intervalAt(atM, resumeM) - 1;
      wasClosingIn = false;
    }
  }
  return places;
}

export function nearestPlace(path: MeasuredPath, point: Point): PathPlace {
  const start = { alongM: 0, offM: metresBetween(point, path.points[0]!) };
  return placesNear(path, point, start.offM).reduce(
    (best, place) => (place.offM < best.offM ? place : best),
    start,
  );
}

/**
 * Where the path passes each of some points that lie on it in order. Choosing them together
 * keeps a stop that a loop passes twice on the right pass.
 */
export function placesInOrder(path: MeasuredPath, points: readonly Point[]): PathPlace[] {
  interface Chain {
    places: PathPlace[];
    costM: number;
  }
  let chains: Chain[] = [{ places: [], costM: 0 }];
  for (const point of points) {
    const nearest = nearestPlace(path, point);
    const earlier = chains;
    chains = [nearest, ...placesNear(path, point, nearest.offM + 50)].map((place) => {
      const options = earlier.map(({ places, costM }) => {
        const alongM = Math.max(place.alongM, places[places.length - 1]?.alongM ?? 0);
        const offM = metresBetween(point, pointAlong(path, alongM));
        return { places, costM: costM + offM, place: { alongM, offM } };
      });
      const best = options.reduce((a, b) => (b.costM < a.costM ? b : a));
      return { places: [...best.places, best.place], costM: best.costM };
    });
  }
  return chains.reduce((a, b) => (b.costM < a.costM ? b : a)).places;
}
