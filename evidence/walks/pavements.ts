import type { Chance } from '@transit/core/chance';
import FlatQueue from 'flatqueue';
import {
  bearingOf,
  gap,
  lengthOf,
  nearestOnSegment,
  slantBetween,
  spotAlong,
} from '../../server/src/streets/plane.ts';
import {
  isForbidden,
  isStreet,
  isWalkable,
  type RawMap,
  type RawNode,
  type RawWay,
} from './raw-map.ts';
import { nodeApart, placeOf, streetNodes, walkBetween, type Tally, type Walked } from './walked.ts';

const LONGEST_WAY_ROUND = 1.3;
const SAMPLE_EVERY_M = 3;
/** Less than this along a road is the turn into the next street. */
const SHORTEST_STRETCH_M = 9;

const hasNoPavement = ({ tags }: RawWay) =>
  !['pedestrian', 'footway', 'path', 'steps', 'cycleway'].includes(tags.highway ?? '') &&
  ['no', 'none'].includes(tags.sidewalk ?? tags['sidewalk:both'] ?? '');

/** The plain shortest path over the file's ways: its length, and how much has no pavement. */
function shortest(from: RawNode, to: RawNode, mayUse: (way: RawWay) => boolean) {
  const best = new Map([[from, { metres: 0, unpavedM: 0 }]]);
  const queue = new FlatQueue<RawNode>();
  queue.push(from, 0);
  for (let node = queue.pop(); node; node = queue.pop()) {
    const here = best.get(node);
    if (node === to || !here) return here;
    if (here.metres > 2500 || (node.tags.barrier && isForbidden(node.tags))) continue;
    for (const way of node.ways.filter((one) => isWalkable(one) && mayUse(one))) {
      for (const next of way.nodes.filter((_, i) =>
        [way.nodes[i - 1], way.nodes[i + 1]].includes(node),
      )) {
        const metres = here.metres + gap(node, next);
        if (metres >= (best.get(next)?.metres ?? Infinity)) continue;
        const unpavedM = here.unpavedM + (hasNoPavement(way) ? gap(node, next) : 0);
        best.set(next, { metres, unpavedM });
        queue.push(next, metres + gap(next, to));
      }
    }
  }
  return undefined;
}

/** The middles of the walk's stretches that run beside no way but a road with no pavement. */
function unpavedStretches(map: RawMap, { line }: Walked): number[] {
  const stretches: { fromM: number; toM: number }[] = [];
  for (let atM = 0, lengthM = lengthOf(line); atM < lengthM; atM += SAMPLE_EVERY_M) {
    const spot = spotAlong(line, atM);
    const bearing = bearingOf(spotAlong(line, atM - 2), spotAlong(line, atM + 2));
    const near = map.segmentsNear(spot, 8);
    const isCrossingStreet = near.some(
      ({ way, from, to }) =>
        isStreet(way) && !hasNoPavement(way) && gap(spot, nearestOnSegment(from, to, spot)) < 3,
    );
    const beside = near
      .filter(
        ({ way, from, to }) => isWalkable(way) && slantBetween(bearing, bearingOf(from, to)) < 25,
      )
      .map(({ way, from, to }) => ({ way, awayM: gap(spot, nearestOnSegment(from, to, spot)) }))
      .filter(({ way, awayM }) => awayM <= (isStreet(way) || hasNoPavement(way) ? 8 : 3));
    if (isCrossingStreet || beside.length === 0 || !beside.every(({ way }) => hasNoPavement(way)))
      continue;
    const last = stretches.at(-1);
    if (last && atM - last.toM <= SAMPLE_EVERY_M) last.toM = atM;
    else stretches.push({ fromM: atM, toM: atM });
  }
  return stretches
    .filter(({ fromM, toM }) => toM - fromM >= SHORTEST_STRETCH_M)
    .map(({ fromM, toM }) => (fromM + toM) / 2);
}

/** Walks whose shortest path has no pavement somewhere, with and without a short way round. */
export function walksNearUnpavedRoads(map: RawMap, count: number, chance: Chance) {
  const nodes = streetNodes(map);
  const unpaved = map.ways
    .filter((way) => hasNoPavement(way) && isWalkable(way))
    .flatMap((way) => way.nodes);
  const goneRound: Tally = { count: 0, misses: [] };
  const warned: Tally = { count: 0, misses: [] };
  while (goneRound.count < count) {
    const from = nodeApart(nodes, chance.pick(unpaved), chance);
    const to = from && nodeApart(nodes, from, chance);
    const direct = to && shortest(from, to, () => true);
    if (!direct || direct.unpavedM === 0) continue;
    const round = shortest(from, to, (way) => !hasNoPavement(way));
    const walk = walkBetween(map, from, to);
    const stretches = walk ? unpavedStretches(map, walk) : [];
    if (round && round.metres <= direct.metres * LONGEST_WAY_ROUND) {
      goneRound.count++;
      if (!walk || stretches.length > 0) goneRound.misses.push(placeOf(from, to));
    }
    for (const middleM of stretches) {
      warned.count++;
      const isWarned = walk?.steps.some(
        ({ kind, atM = 0, lengthM = 0 }) =>
          kind === 'noPavement' && atM - 5 <= middleM && middleM <= atM + lengthM + 5,
      );
      if (!isWarned) warned.misses.push(`${placeOf(from, to)} ${middleM} m`);
    }
  }
  return { goneRound, warned };
}
