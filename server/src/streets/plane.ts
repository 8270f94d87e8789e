import { METRES_PER_DEGREE, metresPerDegreeEast } from '@transit/core/geo';
import type { Point } from '@transit/core/model';

// The streets are laid on a flat plane, in metres east and north of the city's middle.

export interface Spot {
  x: number;
  y: number;
}

export interface Origin extends Point {
  metresPerLon: number;
}

const DEGREES = 180 / Math.PI;

export const originAt = ({ lat, lon }: Point): Origin => ({
  lat,
  lon,
  metresPerLon: metresPerDegreeEast(lat),
});

export const spotOf = (origin: Origin, { lat, lon }: Point): Spot => ({
  x: (lon - origin.lon) * origin.metresPerLon,
  y: (lat - origin.lat) * METRES_PER_DEGREE,
});

export function pointOf(origin: Origin, { x, y }: Spot, decimals = 6): Point {
  const scale = 10 ** decimals;
  return {
    lat: Math.round((origin.lat + y / METRES_PER_DEGREE) * scale) / scale,
    lon: Math.round((origin.lon + x / origin.metresPerLon) * scale) / scale,
  };
}

export const gap = (a: Spot, b: Spot): number => Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

export const bearingOf = (from: Spot, to: Spot): number =>
  (Math.atan2(to.x - from.x, to.y - from.y) * DEGREES + 360) % 360;

export const towards = (from: Spot, bearing: number, metres: number): Spot => ({
  x: from.x + Math.sin(bearing / DEGREES) * metres,
  y: from.y + Math.cos(bearing / DEGREES) * metres,
});

export const partWay = (a: Spot, b: Spot, share: number): Spot => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

/** The angle between two lines, 0 to 90, whichever way each runs. */
export function slantBetween(bearing: number, other: number): number {
  const angle = Math.abs(bearing - other) % 180;
  return Math.min(angle, 180 - angle);
}

/** How far `spot` is to the right of the line from `a` through `b`; negative on its left. */
export const rightOf = (a: Spot, b: Spot, spot: Spot): number =>
  ((b.y - a.y) * (spot.x - a.x) - (b.x - a.x) * (spot.y - a.y)) / (gap(a, b) || 1);

export function nearestOnSegment(a: Spot, b: Spot, spot: Spot): Spot {
  const dx = b.x - a.x;
  const dy = b.y - a.y;
  const share = ((spot.x - a.x) * dx + (spot.y - a.y) * dy) / (dx * dx + dy * dy || 1);
  return partWay(a, b, Math.max(0, Math.min(1, share)));
}

/** The share of the way from `a` to `b` at which the segment from `c` to `d` meets it. */
export function meetingShare(a: Spot, b: Spot, c: Spot, d: Spot): number | undefined {
  const [fromA, fromB] = [rightOf(c, d, a), rightOf(c, d, b)];
  // A spot exactly on a line counts as left of it, so a shared vertex is met once.
  if (fromA > 0 === fromB > 0 || rightOf(a, b, c) > 0 === rightOf(a, b, d) > 0) return undefined;
  return fromA / (fromA - fromB);
}

/** Whether going from `a` to `b` takes one to the right of the line from `c` to `d`. */
export const headsRightOf = (c: Spot, d: Spot, a: Spot, b: Spot): boolean =>
  rightOf(c, d, b) > rightOf(c, d, a);

export function lengthOf(line: readonly Spot[]): number {
  let metres = 0;
  for (let i = 1; i < line.length; i++) metres += gap(line[i - 1], line[i]);
  return metres;
}

/** Metres along `line` to where it passes closest to `spot`. */
export function metresToNearest(line: readonly Spot[], spot: Spot): number {
  let [bestGap, bestM, metres] = [Infinity, 0, 0];
  for (let i = 1; i < line.length; i++) {
    const nearest = nearestOnSegment(line[i - 1], line[i], spot);
    const away = gap(nearest, spot);
    if (away < bestGap) [bestGap, bestM] = [away, metres + gap(line[i - 1], nearest)];
    metres += gap(line[i - 1], line[i]);
  }
  return bestM;
}

export function spotAlong(line: readonly Spot[], atM: number): Spot {
  let leftM = Math.max(0, atM);
  for (let i = 1; i < line.length; i++) {
    const metres = gap(line[i - 1], line[i]);
    if (leftM < metres) return partWay(line[i - 1], line[i], leftM / metres);
    leftM -= metres;
  }
  return line[line.length - 1];
}

/** The part of `line` between two distances along it, backwards if `toM` is the smaller. */
export function partOf(line: readonly Spot[], fromM: number, toM: number): Spot[] {
  if (toM < fromM) return partOf(line, toM, fromM).reverse();
  const part = [spotAlong(line, fromM)];
  for (let i = 1, metres = 0; i < line.length - 1; i++) {
    metres += gap(line[i - 1], line[i]);
    if (metres > fromM && metres < toM) part.push(line[i]);
  }
  part.push(spotAlong(line, toM));
  return part;
}

/** The vertices strictly between `first` and `last` that give `line` its shape (Douglas–Peucker). */
export function bendsBetween(
  line: readonly Spot[],
  first: number,
  last: number,
  toleranceM: number,
): number[] {
  let [farthest, farthestM] = [first, toleranceM];
  for (let i = first + 1; i < last; i++) {
    const away = gap(line[i], nearestOnSegment(line[first], line[last], line[i]));
    if (away > farthestM) [farthest, farthestM] = [i, away];
  }
  if (farthest === first) return [];
  return [
    ...bendsBetween(line, first, farthest, toleranceM),
    farthest,
    ...bendsBetween(line, farthest, last, toleranceM),
  ];
}
