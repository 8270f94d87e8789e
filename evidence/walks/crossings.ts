import {
  bearingOf,
  gap,
  headsRightOf,
  meetingShare,
  nearestOnSegment,
  partWay,
  slantBetween,
  type Spot,
} from '../../server/src/streets/plane.ts';
import {
  isOnGround,
  isStreet,
  type RawMap,
  type RawNode,
  type RawSegment,
  type RawWay,
} from './raw-map.ts';
import { placeOf, type Tally, type Walked } from './walked.ts';

interface Passage extends RawSegment {
  spot: Spot;
  atM: number;
  isRightwards: boolean;
}

/** A warning is at the near kerb, so up to a wide road before the line that is crossed. */
const WARNED_FROM_M = 20;
const WARNED_UNTIL_M = 5;
const ON_CROSSING_M = 4;
/** Starting in a road, or passing the tip of one that ends, is not crossing it. */
const PAST_TIP_M = 2;

const isTraffic = (way: RawWay) =>
  isStreet(way) ||
  way.tags.highway === 'service' ||
  ['tram', 'rail'].includes(way.tags.railway ?? '');

const isDeadEnd = (node: RawNode) => {
  const streets = node.ways.filter(isStreet);
  const [way, ...others] = streets.length > 0 ? streets : node.ways.filter(isTraffic);
  return others.length === 0 && [way.nodes[0], way.nodes.at(-1)].includes(node);
};

/** Where the walk goes from one side of a road or track to the other, and stays there. */
function passagesOf(map: RawMap, { line }: Walked): Passage[] {
  const passages: Passage[] = [];
  for (let i = 1, metres = 0; i < line.length; metres += gap(line[i - 1], line[i]), i++) {
    const [a, b] = [line[i - 1], line[i]];
    for (const segment of map.segmentsNear(partWay(a, b, 0.5), gap(a, b) / 2)) {
      const share = isTraffic(segment.way)
        ? meetingShare(a, b, segment.from, segment.to)
        : undefined;
      if (share === undefined) continue;
      if (slantBetween(bearingOf(a, b), bearingOf(segment.from, segment.to)) < 30) continue;
      const atM = metres + share * gap(a, b);
      const spot = partWay(a, b, share);
      const tips = [
        line[0],
        line[line.length - 1],
        ...[segment.from, segment.to].filter(isDeadEnd),
      ];
      if (tips.some((tip) => gap(tip, spot) < PAST_TIP_M)) continue;
      const back = passages.findIndex(
        (one) =>
          one.way === segment.way &&
          atM - one.atM < 8 &&
          one.isRightwards !== headsRightOf(one.from, one.to, a, b),
      );
      if (back >= 0) passages.splice(back, 1);
      else
        passages.push({
          ...segment,
          atM,
          spot,
          isRightwards: headsRightOf(segment.from, segment.to, a, b),
        });
    }
  }
  return passages;
}

/** A line on a plan cannot tell a bridge or a tunnel from the street that it passes. */
const mayBeOffGround = (map: RawMap, spot: Spot, crossing?: RawNode) =>
  map.segmentsNear(spot, 8).some(({ way, from, to }) => {
    const withinM = isStreet(way) ? 8 : 2;
    const isOff =
      way.tags.highway && (!isOnGround(way) || Number.parseInt(way.tags.level ?? '', 10));
    return (
      isOff &&
      !crossing?.ways.includes(way) &&
      gap(spot, nearestOnSegment(from, to, spot)) < withinM
    );
  });

function tally(map: RawMap, walks: Walked[], counts: (passage: Passage) => boolean): Tally {
  const result: Tally = { count: 0, misses: [] };
  for (const walk of walks) {
    for (const { atM, way } of passagesOf(map, walk).filter(counts)) {
      result.count++;
      const isWarned = walk.steps.some(
        (step) =>
          step.kind === 'crossing' &&
          step.atM !== undefined &&
          step.atM > atM - WARNED_FROM_M &&
          step.atM < atM + WARNED_UNTIL_M,
      );
      const name = way.tags.name ?? way.tags.highway ?? way.tags.railway;
      if (!isWarned)
        result.misses.push(`${placeOf(walk.from, walk.to)} ${Math.round(atM)} m: ${name}`);
    }
  }
  return result;
}

/** Places where a walk goes over a road or track at a node that is tagged as a crossing. */
export const mappedCrossings = (map: RawMap, walks: Walked[]): Tally =>
  tally(map, walks, ({ way, spot }) => {
    const node = way.nodes.find(
      (one) => one.tags.highway === 'crossing' && gap(one, spot) < ON_CROSSING_M,
    );
    return node !== undefined && !mayBeOffGround(map, spot, node);
  });

/** Places where a walk goes over any street or tram track on the ground, tagged or not. */
export const streetsCrossed = (map: RawMap, walks: Walked[]): Tally =>
  tally(
    map,
    walks,
    ({ way, spot }) =>
      (isStreet(way) || way.tags.railway === 'tram') &&
      isOnGround(way) &&
      !mayBeOffGround(map, spot),
  );
