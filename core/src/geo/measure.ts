import type { Bounds, Point } from '../model/index.ts';

export const METRES_PER_DEGREE = 111_195;
const RADIANS = Math.PI / 180;

export const metresPerDegreeEast = (lat: number): number =>
  METRES_PER_DEGREE * Math.cos(lat * RADIANS);

/** Flat-earth metres, which across a city are within a metre of the great circle. */
export function metresBetween(a: Point, b: Point): number {
  const east = (b.lon - a.lon) * metresPerDegreeEast((a.lat + b.lat) / 2);
  const north = (b.lat - a.lat) * METRES_PER_DEGREE;
  return Math.sqrt(east * east + north * north);
}

/** Degrees clockwise from north, 0 to 360. */
export function bearingBetween(from: Point, to: Point): number {
  const east = (to.lon - from.lon) * metresPerDegreeEast(from.lat);
  const north = (to.lat - from.lat) * METRES_PER_DEGREE;
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** The turn from one bearing to another, -180 to 180, positive to the right. */
export const turnBetween = (from: number, to: number): number =>
  ((((to - from) % 360) + 540) % 360) - 180;

export const movedBy = (from: Point, eastM: number, northM: number): Point => ({
  lat: from.lat + northM / METRES_PER_DEGREE,
  lon: from.lon + eastM / metresPerDegreeEast(from.lat),
});

export const isInside = (bounds: Bounds, { lat, lon }: Point): boolean =>
  lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east;

export function boundsAround(points: Iterable<Point>, marginM = 0): Bounds {
  const low = { lat: Infinity, lon: Infinity };
  const high = { lat: -Infinity, lon: -Infinity };
  for (const { lat, lon } of points) {
    low.lat = Math.min(low.lat, lat);
    low.lon = Math.min(low.lon, lon);
    high.lat = Math.max(high.lat, lat);
    high.lon = Math.max(high.lon, lon);
  }
  const { lat: south, lon: west } = movedBy(low, -marginM, -marginM);
  const { lat: north, lon: east } = movedBy(high, marginM, marginM);
  return { south, west, north, east };
}
