import { METRES_PER_DEGREE, metresPerDegreeEast } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import simplify from 'simplify-js';

/** Metres east and north. */
interface Flat {
  x: number;
  y: number;
}

/** Where on the shape a stop is. */
interface Cut extends Flat {
  segment: number;
  isNear: boolean;
}

const TOLERANCE_M = 2;
/** A stop farther than this from its shape is joined to its neighbours by straight lines. */
const MAX_OFFSET_M = 150;
/** Breaks ties in favour of the shorter ride, where a shape passes a stop twice. */
const COST_PER_METRE_RIDDEN = 0.002;
/** Matching takes time and memory by stops times segments. */
const MAX_MATCH_CELLS = 20_000_000;

const apart = (a: Flat, b: Flat): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

const between = (a: Flat, b: Flat, share: number): Flat => ({
  x: a.x + (b.x - a.x) * share,
  y: a.y + (b.y - a.y) * share,
});

function nearestShare(a: Flat, b: Flat, to: Flat): number {
  const east = b.x - a.x;
  const north = b.y - a.y;
  const share = ((to.x - a.x) * east + (to.y - a.y) * north) / (east * east + north * north);
  return share > 0 ? Math.min(share, 1) : 0;
}

/**
 * Places all the stops at once, in order and as near the shape as can be. Taking each stop's
 * nearest point in turn would go wrong on a loop, or on a street that is ridden both ways.
 */
function placeStops(shape: Flat[], stops: Flat[]): Cut[] {
  const segments = shape.length - 1;
  const alongM = [0];
  for (let at = 0; at < segments; at++) alongM.push(alongM[at] + apart(shape[at], shape[at + 1]));

  // For each stop and segment: how far along it the stop is, and the stop before's best segment.
  const shares = new Float32Array(stops.length * segments);
  const cameFrom = new Uint32Array(stops.length * segments);
  const costs = new Float64Array(segments);

  stops.forEach((stop, index) => {
    const rideSign = index === 0 ? -1 : index === stops.length - 1 ? 1 : 0;
    const costAt = (segment: number, share: number) => {
      const offsetM = apart(stop, between(shape[segment], shape[segment + 1], share));
      const riddenM = alongM[segment] + (alongM[segment + 1] - alongM[segment]) * share;
      return Math.min(offsetM, MAX_OFFSET_M) + rideSign * riddenM * COST_PER_METRE_RIDDEN;
    };
    let bestEarlier = index === 0 ? 0 : Infinity;
    let bestEarlierAt = 0;
    for (let segment = 0; segment < segments; segment++) {
      const cell = index * segments + segment;
      const share = nearestShare(shape[segment], shape[segment + 1], stop);
      const fromEarlier = bestEarlier + costAt(segment, share);
      // Two stops on one segment must keep their order there too.
      const orderedShare = index === 0 ? share : Math.max(share, shares[cell - segments]);
      const costBefore = index === 0 ? Infinity : costs[segment];
      const fromSame = costBefore + costAt(segment, orderedShare);

      const isFromSame = fromSame < fromEarlier;
      costs[segment] = isFromSame ? fromSame : fromEarlier;
      shares[cell] = isFromSame ? orderedShare : share;
      cameFrom[cell] = isFromSame ? segment : bestEarlierAt;
      if (costBefore < bestEarlier) [bestEarlier, bestEarlierAt] = [costBefore, segment];
    }
  });

  const cuts: Cut[] = [];
  let segment = costs.reduce((best, cost, at) => (cost < costs[best] ? at : best), 0);
  for (let index = stops.length - 1; index >= 0; index--) {
    const cell = index * segments + segment;
    const point = between(shape[segment], shape[segment + 1], shares[cell]);
    cuts.push({ ...point, segment, isNear: apart(point, stops[index]) < MAX_OFFSET_M });
    segment = cameFrom[cell];
  }
  return cuts.reverse();
}

const nearCount = (cuts: Cut[]): number => cuts.filter(({ isNear }) => isNear).length;

function cutFlat(shape: Flat[], stops: Flat[]): Flat[][] {
  let cuts = placeStops(shape, stops);
  if (nearCount(cuts) < stops.length) {
    // Some feeds give both directions of a line the same shape.
    const reversed = shape.toReversed();
    const reversedCuts = placeStops(reversed, stops);
    if (nearCount(reversedCuts) > nearCount(cuts)) [shape, cuts] = [reversed, reversedCuts];
  }
  const ends = cuts.map((cut, index) => (cut.isNear ? cut : stops[index]));
  return cuts.slice(1).map((to, hop) => {
    const from = cuts[hop];
    const way = from.isNear && to.isNear ? shape.slice(from.segment + 1, to.segment + 1) : [];
    return [ends[hop], ...way, ends[hop + 1]];
  });
}

/** The way from each stop to the next: along the shape, simplified, or straight without one. */
export function cutShape(shape: Point[], stops: Point[]): Point[][] {
  const eastScale = metresPerDegreeEast(stops[0].lat);
  const flat = ({ lat, lon }: Point): Flat => ({ x: lon * eastScale, y: lat * METRES_PER_DEGREE });
  const simple = simplify(shape.map(flat), TOLERANCE_M);
  if (simple.length < 2 || simple.length * stops.length > MAX_MATCH_CELLS) {
    return stops.slice(1).map((to, hop) => [stops[hop], to]);
  }
  return cutFlat(simple, stops.map(flat)).map((way) =>
    way.map(({ x, y }) => ({ lat: y / METRES_PER_DEGREE, lon: x / eastScale })),
  );
}
