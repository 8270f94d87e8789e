import { edgeOfLane, RIGHT, sideOfLane, type CornerData } from './data.ts';
import { gap, partWay, rightOf, towards, type Spot } from './plane.ts';
import type { StreetMap } from './street-map.ts';

/** A corner this far off the line of a pavement is eased back to it over `EASING_M`. */
const OFF_PAVEMENT_M = 2;
const EASING_M = 10;
/** Keeps the outside of a hairpin from reaching far from the road. */
const LONGEST_MITRE = 1.5;
/** Of the way from a road to the middle of a narrow fork. */
const WEDGE_SHARE = 0.7;

export const nodeSpot = (corners: CornerData, node: number): Spot => ({
  x: corners.nodeX[node],
  y: corners.nodeY[node],
});

/** `at`, moved to the right of the line from `before` through it to `after`. */
function movedRight(before: Spot, at: Spot, after: Spot, rightM: number): Spot {
  const [inM, outM] = [gap(before, at) || 1, gap(at, after) || 1];
  const dx = (at.x - before.x) / inM + (after.x - at.x) / outM;
  const dy = (at.y - before.y) / inM + (after.y - at.y) / outM;
  const size = Math.sqrt(dx * dx + dy * dy) || 1;
  const scale = (rightM / size) * Math.min(2 / size, LONGEST_MITRE);
  return { x: at.x + dy * scale, y: at.y - dx * scale };
}

/** How a lane leaves the corner at `end`, where its road sets off towards `next`. */
function departure(end: Spot, next: Spot, corner: Spot, rightM: number) {
  const asideM = Math.abs(rightOf(end, next, corner));
  const cornerM = gap(end, corner);
  const shortfallM = Math.abs(rightM) - asideM;
  // In a narrow fork the lanes of both roads share a wedge, and must not cross each other.
  const isWedge = shortfallM > 0.1 && cornerM > 1.5 * asideM && gap(corner, next) < gap(end, next);
  const metres = gap(end, next);
  const needsEasing =
    rightM !== 0 && !isWedge && Math.abs(shortfallM) > OFF_PAVEMENT_M && metres > 2.5 * EASING_M;
  return {
    easing: needsEasing
      ? [movedRight(end, partWay(end, next, EASING_M / metres), next, rightM)]
      : [],
    widestAt: (spot: Spot) =>
      isWedge ? (WEDGE_SHARE * asideM * gap(end, spot)) / cornerM : Infinity,
  };
}

/**
 * A road is crossed square, which at a narrow fork is not from corner to corner: it is crossed at
 * the corner further from the junction, and this is the spot opposite. `bearing` is from `first`.
 */
export function crossingElbow(first: Spot, second: Spot, bearing: number): Spot | undefined {
  const outwardsM = -rightOf(first, towards(first, bearing, 1), second);
  const isSkewed = Math.abs(outwardsM) > Math.max(OFF_PAVEMENT_M, gap(first, second) / 2);
  if (!isSkewed) return undefined;
  return towards(outwardsM > 0 ? first : second, bearing - 90, Math.abs(outwardsM));
}

/** Where a walker goes on a lane: from corner to corner, beside the road if it is one. */
export function laneLine(map: StreetMap, corners: CornerData, lane: number): Spot[] {
  const edge = edgeOfLane(lane);
  const middle = map.line(edge);
  const last = middle.length - 1;
  const rightM = map.profile(edge).halfWidthM * (sideOfLane(lane) === RIGHT ? 1 : -1);
  const start = nodeSpot(corners, corners.laneNodes[lane * 2]);
  const end = nodeSpot(corners, corners.laneNodes[lane * 2 + 1]);

  // Vertices nearer a junction than its corner are in the roadway.
  let [first, final] = [1, last - 1];
  while (first < last && gap(middle[0], middle[first]) < gap(middle[0], start)) first++;
  while (final >= first && gap(middle[last], middle[final]) < gap(middle[last], end)) final--;

  const leaving = departure(middle[0], middle[first], start, rightM);
  const arriving = departure(middle[last], middle[final], end, -rightM);
  const line = [start, ...leaving.easing];
  for (let i = first; i <= final; i++) {
    const at = middle[i];
    const asideM = Math.min(Math.abs(rightM), leaving.widestAt(at), arriving.widestAt(at));
    line.push(
      rightM ? movedRight(middle[i - 1], at, middle[i + 1], Math.sign(rightM) * asideM) : at,
    );
  }
  line.push(...arriving.easing, end);
  return line;
}
