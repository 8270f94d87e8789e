import {
  edgeOfLane,
  IS_GATE,
  IS_LIFT,
  NONE,
  RIGHT,
  ROAD_RANK,
  sideOfLane,
  type CornerData,
  type Pavement,
  type WayProfile,
} from '../../streets/data.ts';
import { laneLine } from '../../streets/lane-line.ts';
import { bearingOf, lengthOf, slantBetween, spotAlong, towards } from '../../streets/plane.ts';
import { isRoad, isTrack, type StreetMap } from '../../streets/street-map.ts';
import { weigh } from '../../streets/weight.ts';

/** By road rank. The busier a road, the less a missing tag can be trusted to mean a pavement. */
const EFFORT: Record<Pavement, number[]> = {
  yes: [1.05, 1.05, 1.05, 1.08, 1.1, 1.2, 1.3],
  unknown: [1.3, 1.15, 1.15, 1.2, 1.25, 2.2, 3],
  separate: [2, 2, 2.5, 3, 3, 4, 4],
  no: [4, 4, 5, 6, 7, 9, 9],
};
/** At each end of a stretch with no pavement, so that even a short one is worth a detour. */
const LEAVING_PAVEMENT_COST_M = 150;
/** The strip between two carriageways is for crossing, not for walking along. */
const MEDIAN_EFFORT = 5;
const WIDEST_MEDIAN_M = 35;
/** From where a pavement is supposed to be to a path that is mapped in its place. */
const FARTHEST_SIDEPATH_M = 9;
const SIDEPATH_EFFORT = 2;
/** Where a pavement would be, tracks may run instead. */
const RAIL_CLEARANCE_M = 1.5;
const ON_RAILS_EFFORT = 8;
const PARALLEL_DEGREES = 25;

const STEPS_SECONDS_PER_METRE = 0.8;
const FLIGHT_COST_M = 8;
/** Each for passing through, so half falls on the lane at either side. */
const GATE = { costM: 30, seconds: 6 };
const LIFT = { costM: 60, seconds: 40 };

/** What the neighbouring way says of a road's side whose pavement is not mapped. */
function effortFromNeighbour(map: StreetMap, lane: number): number {
  const edge = edgeOfLane(lane);
  const road = map.profile(edge);

  // Where traffic keeps right, a roundabout's island is on its left.
  if (road.isRoundabout && sideOfLane(lane) !== RIGHT) return MEDIAN_EFFORT;
  const line = map.line(edge);
  const halfwayM = lengthOf(line) / 2;
  const middle = spotAlong(line, halfwayM);
  const bearing = bearingOf(spotAlong(line, halfwayM - 1), spotAlong(line, halfwayM + 1));
  const sidepathM = road.halfWidthM + FARTHEST_SIDEPATH_M;
  const lookM = road.isOneWay ? WIDEST_MEDIAN_M : sidepathM;
  const far = towards(middle, bearing + (sideOfLane(lane) === RIGHT ? 90 : -90), lookM);
  const beside = map
    .segmentsMet(middle, far, ({ level }, other) => other !== edge && level === road.level)
    .filter(({ from, to }) => slantBetween(bearing, bearingOf(from, to)) < PARALLEL_DEGREES);
  const isOnRails = beside.some(
    ({ profile, share }) =>
      isTrack(profile) &&
      share * lookM > road.halfWidthM - RAIL_CLEARANCE_M &&
      share * lookM < road.halfWidthM + 2 * RAIL_CLEARANCE_M,
  );
  if (isOnRails) return ON_RAILS_EFFORT;
  const neighbour = beside.find(({ profile }) => !isTrack(profile));
  if (!neighbour) return 1;

  const { profile, share } = neighbour;
  if (isRoad(profile)) return road.isOneWay && isOtherHalf(road, profile) ? MEDIAN_EFFORT : 1;
  const isSidepath = profile.kind === 'path' && profile.isPublic && share * lookM <= sidepathM;
  return isSidepath ? SIDEPATH_EFFORT : 1;
}

const isOtherHalf = (road: WayProfile, other: WayProfile) =>
  other.isOneWay &&
  (Math.min(road.rank, other.rank) >= ROAD_RANK.tertiary ||
    (road.name !== undefined && road.name === other.name));

/** 0 for a lane that cannot be walked. */
export function weighLanes(map: StreetMap, corners: CornerData): Float64Array {
  const { laneNodes, nodeMarks } = corners;
  const weights = new Float64Array(laneNodes.length / 2);
  const pavementOf = (lane: number) => map.profile(edgeOfLane(lane)).pavements[sideOfLane(lane)];
  const lanes = [...weights.keys()].filter(
    (lane) =>
      laneNodes[lane * 2] !== NONE &&
      laneNodes[lane * 2 + 1] !== NONE &&
      map.profile(edgeOfLane(lane)).isPublic,
  );

  const unpavedLanesAt = new Uint8Array(nodeMarks.length);
  for (const lane of lanes.filter((one) => pavementOf(one) === 'no')) {
    unpavedLanesAt[laneNodes[lane * 2]]++;
    unpavedLanesAt[laneNodes[lane * 2 + 1]]++;
  }

  for (const lane of lanes) {
    const profile = map.profile(edgeOfLane(lane));
    const pavement = pavementOf(lane);
    const metres = Math.max(0.1, lengthOf(laneLine(map, corners, lane)));
    let costM = metres * profile.effort;
    let seconds = 0;
    if (isRoad(profile) || pavement === 'no') costM *= EFFORT[pavement][profile.rank];
    if (isRoad(profile) && pavement === 'unknown') costM *= effortFromNeighbour(map, lane);
    if (profile.kind === 'steps') {
      costM += FLIGHT_COST_M;
      seconds += metres * STEPS_SECONDS_PER_METRE;
    }
    for (let end = 0; end < 2; end++) {
      const node = laneNodes[lane * 2 + end];
      if (pavement === 'no' && unpavedLanesAt[node] === 1) costM += LEAVING_PAVEMENT_COST_M;
      const obstacle = nodeMarks[node] & IS_GATE ? GATE : nodeMarks[node] & IS_LIFT ? LIFT : null;
      costM += (obstacle?.costM ?? 0) / 2;
      seconds += (obstacle?.seconds ?? 0) / 2;
    }
    weights[lane] = weigh(costM, metres, seconds);
  }
  return weights;
}
