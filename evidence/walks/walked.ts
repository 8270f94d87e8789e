import type { Chance } from '@transit/core/chance';
import { decodePath, metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import { RequestFault } from '../../server/src/faults.ts';
import type { Walk } from '../../server/src/streets/index.ts';
import { gap, spotOf, type Spot } from '../../server/src/streets/plane.ts';
import { isOnGround, isStreet, isWalkable, type RawMap, type RawNode } from './raw-map.ts';

export interface Walked extends Walk {
  from: Point;
  to: Point;
  line: Spot[];
}

export interface Tally {
  count: number;
  /** Each says where to look. */
  misses: string[];
}

/** Far from the plane's origin its metres are a little off, which adds up over a long walk. */
function onPlane(points: Point[], line: Spot[], atM: number): number {
  let [leftM, planeM] = [atM, 0];
  for (let i = 1; i < points.length; i++) {
    const metres = metresBetween(points[i - 1], points[i]);
    if (leftM < metres) return planeM + leftM;
    leftM -= metres;
    planeM += gap(line[i - 1], line[i]);
  }
  return planeM;
}

/** Undefined when the product says that there is no such walk. */
export function walkBetween(map: RawMap, from: Point, to: Point): Walked | undefined {
  const { streets, origin } = map;
  try {
    const ends = [streets.locate(from, 'start'), streets.locate(to, 'destination')] as const;
    const walk = streets.walk(...ends, { avoidSteps: false, pace: 'normal', lang: 'en' });
    const points = decodePath(walk.polyline);
    const line = points.map((point) => spotOf(origin, point));
    const steps = walk.steps.map((step) => ({
      ...step,
      atM: onPlane(points, line, step.atM ?? 0),
    }));
    return { ...walk, steps, from, to, line };
  } catch (error) {
    if (error instanceof RequestFault) return undefined;
    throw error;
  }
}

export const streetNodes = ({ ways }: RawMap): RawNode[] =>
  ways
    .filter((way) => isStreet(way) && isWalkable(way) && isOnGround(way))
    .flatMap((way) => way.nodes);

export function nodeApart(nodes: RawNode[], from: Point, chance: Chance): RawNode | undefined {
  for (let tries = 0; tries < 5000; tries++) {
    const node = chance.pick(nodes);
    const metres = metresBetween(from, node);
    if (metres > 200 && metres < 1000) return node;
  }
  return undefined;
}

export function randomWalks(map: RawMap, count: number, chance: Chance): Walked[] {
  const nodes = streetNodes(map);
  const walks: Walked[] = [];
  while (walks.length < count) {
    const from = chance.pick(nodes);
    const to = nodeApart(nodes, from, chance);
    const walk = to && walkBetween(map, from, to);
    if (walk) walks.push(walk);
  }
  return walks;
}

export const placeOf = (...points: Point[]): string =>
  points.map(({ lat, lon }) => `${lat.toFixed(7)},${lon.toFixed(7)}`).join(' ');
