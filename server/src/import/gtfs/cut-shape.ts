import {
  measuredPath,
  METRES_PER_DEGREE,
  metresPerDegreeEast,
  nearestPlace,
  placesInOrder,
  pointAlong,
  type MeasuredPath,
} from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import simplify from 'simplify-js';

const TOLERANCE_M = 2;
/** A stop farther than this from its shape is joined to its neighbours by straight lines. */
const MAX_OFFSET_M = 150;

function simplified(shape: Point[]): Point[] {
  const eastScale = metresPerDegreeEast(shape[0].lat);
  const flat = shape.map(({ lat, lon }) => ({ x: lon * eastScale, y: lat * METRES_PER_DEGREE }));
  return simplify(flat, TOLERANCE_M).map(({ x, y }) => ({
    lat: y / METRES_PER_DEGREE,
    lon: x / eastScale,
  }));
}

/** How far along the shape each stop is, by position. A stop that is off the shape has no entry. */
function placeStops([first, ...rest]: Point[], stops: Point[]) {
  const path = measuredPath(first, rest);
  // A misplaced stop is left out first, or it could drag its neighbours along with it.
  const near = [...stops.keys()].filter((at) => nearestPlace(path, stops[at]).offM < MAX_OFFSET_M);
  const places = placesInOrder(
    path,
    near.map((position) => stops[position]),
  );
  const alongM = new Map<number, number>();
  places.forEach((place, index) => {
    if (place.offM < MAX_OFFSET_M) alongM.set(near[index], place.alongM);
  });
  return { path, alongM };
}

const pointsBetween = ({ points, atM }: MeasuredPath, fromM: number, toM: number): Point[] =>
  points.filter((_, index) => atM[index] > fromM && atM[index] < toM);

/** The way from each stop to the next: along the shape, simplified, or straight without one. */
export function cutShape(shape: Point[], stops: Point[]): Point[][] {
  if (shape.length < 2) return stops.slice(1).map((to, hop) => [stops[hop], to]);
  const points = simplified(shape);
  let placed = placeStops(points, stops);
  if (placed.alongM.size < stops.length) {
    // Some feeds give both directions of a line the same shape.
    const reversed = placeStops(points.toReversed(), stops);
    if (reversed.alongM.size > placed.alongM.size) placed = reversed;
  }

  const { path, alongM } = placed;
  const ends = stops.map((stop, position) => {
    const atM = alongM.get(position);
    return atM === undefined ? stop : pointAlong(path, atM);
  });
  return ends.slice(1).map((to, hop) => {
    const [fromM, toM] = [alongM.get(hop), alongM.get(hop + 1)];
    const way = fromM === undefined || toM === undefined ? [] : pointsBetween(path, fromM, toM);
    return [ends[hop], ...way, to];
  });
}
