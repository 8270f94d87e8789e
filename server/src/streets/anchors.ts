import type { Doorway } from '@transit/core/model';
import { crossingWeight } from './crossing-weight.ts';
import { laneOf, LEFT, RIGHT, ROAD_RANK, type Site, type StreetData } from './data.ts';
import type { WayIn } from './doors.ts';
import { laneLine } from './lane-line.ts';
import { isWithin } from './outline.ts';
import { gap, lengthOf, metresToNearest, partWay, spotAlong, type Spot } from './plane.ts';
import { isRoad, type NearEdge, type StreetMap } from './street-map.ts';
import { weigh } from './weight.ts';

/** One way to get from a lane to the end of a walk. */
export interface Anchor {
  lane: number;
  /** How far along the lane it is left, 0 to 1. */
  share: number;
  /** From the lane to the end. */
  weight: number;
  /** The pavement opposite, when the lane's own road has to be crossed first. */
  across?: Spot;
  /** Where the walk ends, when that is off the pavement. */
  end?: Spot;
  /** A door beyond the gate at `end`, to which no public way is mapped. */
  inner?: Spot;
  doorway?: Doorway;
  hasSteps?: boolean;
}

interface JoinOptions {
  /** The building that the spot is a door of: nobody comes to it through its walls. */
  building?: Site;
  /** The walk must end on the very spot, even if that seems to be in the roadway. */
  isExact?: boolean;
  /** The spot is only near the true end, so any pavement around it will do. */
  isRough?: boolean;
}

const SEARCH_RADII_M = [25, 80, 300];
/** Ways this much farther than the nearest are joined too, as the nearest may lead nowhere. */
const ALSO_JOINED_M = { plain: 4, roadway: 6, rough: 15 };
const MOST_WAYS = 4;
const WIDEST_HALF_M = 14;
/** Nearer the middle of a road than this, a spot is on neither side. */
export const MID_ROAD_M = 1.5;
const UNMAPPED_EFFORT = 2.5;
const PENALTY_M = { underground: 25, raised: 6, steps: 6, overRoad: 30, throughWall: 40 };

function awkwardnessM(map: StreetMap, way: NearEdge, spot: Spot, { building }: JoinOptions) {
  const { level, kind, halfWidthM } = way.profile;
  let metres = Math.abs(way.awayM - halfWidthM);
  if (level !== 0) metres += level < 0 ? PENALTY_M.underground : PENALTY_M.raised;
  if (kind === 'steps') metres += PENALTY_M.steps;
  if (way.awayM < MID_ROAD_M) return metres;
  const [outside, short] = [1, way.awayM - 0.1].map((m) =>
    partWay(spot, way.nearest, m / way.awayM),
  );
  const roads = map.segmentsMet(spot, short, (other) => isRoad(other) && other.level === level);
  if (roads.length > 0) metres += PENALTY_M.overRoad;
  if (building && isWithin(building.outline, outside)) metres += PENALTY_M.throughWall;
  return metres;
}

function waysToJoin(
  map: StreetMap,
  data: StreetData,
  spot: Spot,
  options: JoinOptions,
  marginM: number,
) {
  let chosen: NearEdge[] = [];
  for (const radiusM of SEARCH_RADII_M) {
    const ways = map.edgesNear(spot, radiusM, (_, edge) => data.laneWeight[laneOf(edge, LEFT)] > 0);
    const scored: { way: NearEdge; metres: number }[] = [];
    let bestM = Infinity;
    for (const way of ways) {
      if (way.awayM - way.profile.halfWidthM > bestM + marginM) continue;
      const metres = awkwardnessM(map, way, spot, options);
      scored.push({ way, metres });
      bestM = Math.min(bestM, metres);
    }
    chosen = scored
      .filter(({ metres }) => metres <= bestM + marginM)
      .sort((a, b) => a.metres - b.metres)
      .slice(0, MOST_WAYS)
      .map(({ way }) => way);
    if (bestM + marginM <= radiusM) break;
  }
  return chosen;
}

/** The anchors of a door, by way of the gate before it if it has one. */
export function joinDoor(
  map: StreetMap,
  data: StreetData,
  { door, gate, building }: WayIn,
): Anchor[] {
  const { x, y } = gate ?? door;
  const inner = gate && { x: door.x, y: door.y };
  const innerM = gap({ x, y }, door);
  return joinStreets(map, data, { x, y }, { building, isExact: true }).map((anchor) => ({
    ...anchor,
    inner,
    weight: anchor.weight + weigh(innerM, innerM),
    doorway: { kind: door.kind, name: door.name },
  }));
}

/** The anchors of a spot; none when no street is near. */
export function joinStreets(
  map: StreetMap,
  data: StreetData,
  spot: Spot,
  options: JoinOptions = {},
): Anchor[] {
  function footOn(way: NearEdge, side: number) {
    const lane = laneOf(way.edge, side);
    const line = laneLine(map, data, lane);
    const atM = metresToNearest(line, spot);
    return { lane, share: Math.min(1, atM / (lengthOf(line) || 1)), foot: spotAlong(line, atM) };
  }

  // Nobody is led into the roadway: a spot there is reached at the pavement beside it.
  const isInRoadway = map
    .edgesNear(spot, WIDEST_HALF_M, (way) => isRoad(way) && way.level >= 0)
    .some(({ awayM, profile }) => awayM < profile.halfWidthM);
  const endsOnLane = options.isRough || (isInRoadway && !options.isExact);
  const marginM = options.isRough
    ? ALSO_JOINED_M.rough
    : isInRoadway
      ? ALSO_JOINED_M.roadway
      : ALSO_JOINED_M.plain;
  const ways = waysToJoin(map, data, spot, options, marginM);
  const nearestRoad = ways.find(({ profile }) => isRoad(profile));
  return ways.flatMap((way): Anchor[] => {
    const { profile, awayM, rightM } = way;
    const anchorOn = (side: number) => {
      const { lane, share, foot } = footOn(way, side);
      const metres = gap(foot, spot);
      const weight = weigh(metres * UNMAPPED_EFFORT, endsOnLane ? 0 : metres);
      const hasSteps = profile.kind === 'steps' || undefined;
      return {
        anchor: { lane, share, weight, hasSteps, end: endsOnLane ? undefined : spot },
        foot,
      };
    };
    if (!isRoad(profile)) return [anchorOn(LEFT).anchor];

    const [nearSide, farSide] = rightM > 0 ? [RIGHT, LEFT] : [LEFT, RIGHT];
    const near = anchorOn(nearSide);
    if (options.isRough || awayM < MID_ROAD_M) return [near.anchor, anchorOn(farSide).anchor];
    if (way !== nearestRoad || profile.rank >= ROAD_RANK.trunk) return [near.anchor];
    const { lane, share, foot } = footOn(way, farSide);
    const crossing = crossingWeight(profile.rank, 'unknown', 'midBlock', gap(foot, near.foot));
    const weight = near.anchor.weight + crossing;
    return [near.anchor, { lane, share, weight, across: near.foot, end: near.anchor.end }];
  });
}
