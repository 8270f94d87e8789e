import {
  boundsAround,
  decodePath,
  METRES_PER_DEGREE,
  metresPerDegreeEast,
} from '@transit/core/geo';
import type { Point, WalkLeg } from '@transit/core/model';

export interface MapProps {
  leg: WalkLeg;
  position: Point | null;
  /** Degrees from north that the rider faces. */
  heading: number | null;
  /** 1 shows the whole walk. Above that the map is that many times closer, around the rider. */
  zoom: number;
  isFull: boolean;
}

/** Any closer, and a walk across one street would show no street at all. */
const SMALLEST_SIDE_M = 60;

/** The walk's path and the box that holds it. */
export function frameOf(leg: WalkLeg) {
  const path = decodePath(leg.polyline);
  const { south, west, north, east } = boundsAround(path);
  const centre = { lat: (south + north) / 2, lon: (west + east) / 2 };
  return {
    path,
    centre,
    goal: path.at(-1) ?? centre,
    widthM: Math.max(SMALLEST_SIDE_M, (east - west) * metresPerDegreeEast(centre.lat)),
    heightM: Math.max(SMALLEST_SIDE_M, (north - south) * METRES_PER_DEGREE),
  };
}
