import { encodePath } from '@transit/core/geo';
import type { WalkLeg } from '@transit/core/model';
import type { StreetData } from './data.ts';
import { bendsBetween, gap, pointOf, type Spot } from './plane.ts';
import { isRoad, type StreetMap } from './street-map.ts';

const MARGIN_M = 50;
const LOOK_EVERY_M = 90;
const TOLERANCE_M = 4;
/** Bounds what the map adds to a plan's size, however long the walk. */
const MOST_POINTS = 120;

/** The streets around a walk, as a few simplified lines. */
export function outlinesAround(
  map: StreetMap,
  data: StreetData,
  walked: readonly Spot[],
): WalkLeg['outlines'] {
  const edges = new Set<number>();
  for (let from = 0, to = 0; to < walked.length; to++) {
    if (gap(walked[from], walked[to]) < LOOK_EVERY_M && to < walked.length - 1) continue;
    map.segmentsAround(walked[from], walked[to], MARGIN_M, (way, edge) => {
      if (isRoad(way) || (way.name && way.level === 0)) edges.add(edge);
      return false;
    });
    from = to;
  }

  // The edges of one way have consecutive numbers, so they join up again in order.
  const ways: { line: Spot[]; edge: number }[] = [];
  for (const edge of Int32Array.from(edges).sort()) {
    const line = map.line(edge);
    const last = ways.at(-1);
    const carriesOn =
      last &&
      data.edgeProfile[last.edge] === data.edgeProfile[edge] &&
      gap(last.line[last.line.length - 1], line[0]) === 0;
    if (carriesOn) last.line.push(...line.slice(1));
    else ways.push({ line, edge });
  }

  const outlines: WalkLeg['outlines'] = [];
  let pointCount = 0;
  const importance = ({ edge }: (typeof ways)[0]) => Math.min(2, map.profile(edge).rank);
  for (const { line, edge } of ways.sort((a, b) => importance(b) - importance(a))) {
    const kept = [0, ...bendsBetween(line, 0, line.length - 1, TOLERANCE_M), line.length - 1];
    if ((pointCount += kept.length) > MOST_POINTS) break;
    const polyline = encodePath(kept.map((vertex) => pointOf(data.origin, line[vertex])));
    outlines.push({ polyline, isRoad: isRoad(map.profile(edge)) });
  }
  return outlines;
}
