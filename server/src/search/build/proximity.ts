import { METRES_PER_DEGREE, metresBetween, metresPerDegreeEast } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import Flatbush from 'flatbush';
import { AREAS_EACH, NONE } from '../data.ts';
import type { Entry } from './entries.ts';

const FARTHEST_AREA_M = 2500;
/** Past the nearest centre, how much farther another can be and still hold the point. */
const AREA_DOUBT_M = 1200;

type Nearest = (point: Point, count: number, withinM: number) => number[];

/** Finds the nearest of the entries that pass a test, and gives their indexes. */
export function nearestAmong<Item extends Point>(
  entries: Item[],
  isWanted: (entry: Item) => unknown = () => true,
): Nearest {
  const wanted = [...entries.keys()].filter((index) => isWanted(entries[index]));
  if (wanted.length === 0) return () => [];
  const eastScale = metresPerDegreeEast(entries[wanted[0]].lat);
  const tree = new Flatbush(wanted.length);
  for (const index of wanted) {
    tree.add(entries[index].lon * eastScale, entries[index].lat * METRES_PER_DEGREE);
  }
  tree.finish();
  return ({ lat, lon }, count, withinM) =>
    tree
      .neighbors(lon * eastScale, lat * METRES_PER_DEGREE, count, withinM)
      .map((it) => wanted[it]);
}

/** The neighbourhoods that each point may lie in. */
export function areasOf(points: Point[], entries: Entry[]): Int32Array {
  const nearestAreas = nearestAmong(entries, (entry) => entry.isLivedIn);
  const areas = new Int32Array(points.length * AREAS_EACH).fill(NONE);
  points.forEach((point, index) => {
    const nearest = nearestAreas(point, AREAS_EACH, FARTHEST_AREA_M);
    const metresTo = (area: number) => metresBetween(point, entries[area]);
    const likely = nearest.filter((area) => metresTo(area) < metresTo(nearest[0]) + AREA_DOUBT_M);
    areas.set(likely, index * AREAS_EACH);
  });
  return areas;
}
