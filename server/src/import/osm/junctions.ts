import type { CrossingKind } from '@transit/core/model';
import { crossingWeight, type CrossingPlace } from '../../streets/crossing-weight.ts';
import {
  CROSSING_KINDS,
  CROSSING_MARK_SHIFT,
  IS_FORK,
  laneOf,
  LEFT,
  NONE,
  RIGHT,
  ROAD_RANK,
  type CornerData,
  type WayProfile,
} from '../../streets/data.ts';
import { crossingElbow } from '../../streets/lane-line.ts';
import { bearingOf, gap, lengthOf, partWay, towards, type Spot } from '../../streets/plane.ts';
import { isRoad, type StreetMap } from '../../streets/street-map.ts';
import { edgeOfArm, otherEnd, type CutWays } from './edges.ts';
import type { Extract } from './extract.ts';
import { isShut, mappedCrossing, marksOf } from './node-rules.ts';
import type { Tags } from './tags.ts';

export interface Crossing {
  from: number;
  to: number;
  weight: number;
}

interface Arm {
  arm: number;
  profile: WayProfile;
  /** Away from the junction. */
  bearing: number;
  /** In a straight line to the edge's other end. */
  reachM: number;
}

/** The space between a road and the next one clockwise, and the paths that come in there. */
interface Sector {
  road: Arm;
  paths: Arm[];
}

/** A vertex nearer than this says little about where an arm heads. */
const HEADING_BASE_M = 2;
/** A crossing mapped this near a junction is the one that serves its corners. */
const SERVES_CORNER_M = 15;
/** In half widths: the tip of a narrow fork is cut off here. */
const FARTHEST_CORNER = 2;
const NEARLY_STRAIGHT_DEGREES = 150;
const NARROWEST_HALF_M = 1.5;

const bestKnown = (kinds: (CrossingKind | undefined)[]) =>
  CROSSING_KINDS.find((kind) => kinds.includes(kind));

const crossingMark = (kind: CrossingKind | undefined) =>
  kind ? (CROSSING_KINDS.indexOf(kind) + 1) << CROSSING_MARK_SHIFT : 0;

/** Where the pavement right of `road` meets the one left of `next`. */
function cornerSpot(centre: Spot, { road, paths }: Sector, next: Arm): Spot {
  if (road === next) return centre;
  const [widthM, nextWidthM] = [road.profile.halfWidthM, next.profile.halfWidthM];
  const degrees = (next.bearing - road.bearing + 360) % 360;
  const radians = (Math.max(1, degrees) * Math.PI) / 180;
  const corner =
    degrees > NEARLY_STRAIGHT_DEGREES
      ? towards(centre, road.bearing + degrees / 2, (widthM + nextWidthM) / 2)
      : towards(
          towards(centre, road.bearing + 90, widthM),
          road.bearing,
          (nextWidthM + widthM * Math.cos(radians)) / Math.sin(radians),
        );
  // A path that ends sooner shows that the road is narrower than was supposed.
  const farthestM = Math.min(
    FARTHEST_CORNER * Math.max(widthM, nextWidthM),
    Math.max(widthM, nextWidthM, Math.min(road.reachM, next.reachM)),
    ...paths.map(({ reachM }) => Math.max(NARROWEST_HALF_M, reachM * 0.9)),
  );
  return partWay(centre, corner, Math.min(1, farthestM / gap(centre, corner)));
}

function sectorsOf(arms: Arm[]): Sector[] {
  const clockwise = arms.toSorted((a, b) => a.bearing - b.bearing);
  const first = clockwise.findIndex(({ profile }) => isRoad(profile));
  const sectors: Sector[] = [];
  for (let i = 0; first !== NONE && i < clockwise.length; i++) {
    const arm = clockwise[(first + i) % clockwise.length];
    if (isRoad(arm.profile)) sectors.push({ road: arm, paths: [] });
    else sectors[sectors.length - 1].paths.push(arm);
  }
  return sectors;
}

const isFootpath = ({ profile }: Arm) => profile.kind !== 'driveway' && profile.isPublic;

function placeOf(sectors: Sector[], left: Sector, right: Sector): CrossingPlace {
  if (left.paths.some(isFootpath) && right.paths.some(isFootpath)) return 'pathAcross';
  return sectors.length > 2 ? 'junction' : 'midBlock';
}

/** Gives every junction its corners, and the crossings between them. */
export function buildCorners(extract: Extract, cut: CutWays, map: StreetMap) {
  const { edgeStart } = cut.edges;
  const spots: Spot[] = [];
  const marks: number[] = [];
  const laneNodes = new Int32Array(cut.armNode.length * 2).fill(NONE);
  const crossings: (Crossing & { edge: number; kind: CrossingKind; bearing: number })[] = [];

  function addNode(spot: Spot, nodeMarks: number): number {
    marks.push(nodeMarks);
    return spots.push(spot) - 1;
  }

  /** `side` is as seen leaving the junction. */
  function attach({ arm, profile }: Arm, side: number, node: number): void {
    const end = arm & 1;
    laneNodes[laneOf(edgeOfArm(arm), isRoad(profile) ? side ^ end : LEFT) * 2 + end] = node;
  }

  function readArm(arm: number): Arm {
    const edge = edgeOfArm(arm);
    const [first, last] = [edgeStart[edge], edgeStart[edge + 1] - 1];
    const [near, far, step] = arm & 1 ? [last, first, -1] : [first, last, 1];
    const centre = map.vertex(near);
    let next = near + step;
    while (next !== far && gap(centre, map.vertex(next)) < HEADING_BASE_M) next += step;
    return {
      arm,
      profile: map.profile(edge),
      bearing: bearingOf(centre, map.vertex(next)),
      reachM: gap(centre, map.vertex(far)),
    };
  }

  /** Keeps a corner on its own side of the gap to a road that passes close by. */
  function clearOfOtherRoads(centre: Spot, corner: Spot, arms: Arm[], level: number): Spot {
    if (corner === centre) return corner;
    const isOther = (way: WayProfile, edge: number) =>
      isRoad(way) && way.level === level && !arms.some(({ arm }) => edgeOfArm(arm) === edge);
    // A road drawn right through the junction leaves no side to keep to.
    const met = map
      .segmentsMet(centre, partWay(centre, corner, 2), isOther)
      .find(({ share }) => share > 0.1);
    return met ? partWay(centre, corner, met.share) : corner;
  }

  /** A square's edge, or a second road, drawn along a road would join that road's two sides. */
  function isDrawnOnRoad({ arm, profile, bearing }: Arm, arms: Arm[]): boolean {
    const sharesLine = (road: Arm) =>
      isRoad(road.profile) &&
      road.bearing === bearing &&
      cut.armNode[otherEnd(road.arm)] === cut.armNode[otherEnd(arm)];
    const outranks = (road: Arm) =>
      !isRoad(profile) ||
      (road.profile.rank - profile.rank || edgeOfArm(arm) - edgeOfArm(road.arm)) > 0;
    return arms.some((road) => sharesLine(road) && outranks(road));
  }

  /** A crossing mapped a little way up an arm, short of the next junction. */
  function crossingBeyond({ arm, reachM }: Arm): CrossingKind | undefined {
    const beyond = cut.armNode[otherEnd(arm)];
    const kind =
      reachM <= SERVES_CORNER_M ? mappedCrossing(extract.nodeTags.get(beyond)) : undefined;
    const roads =
      kind && cut.junctions.get(beyond)?.filter((a) => isRoad(map.profile(edgeOfArm(a))));
    return roads && roads.length <= 2 ? kind : undefined;
  }

  function kindOfCrossing(tags: Tags | undefined, sectors: Sector[], road: Arm, paths: Arm[]) {
    const here = bestKnown([mappedCrossing(tags), ...paths.map(({ profile }) => profile.crossing)]);
    return here ?? (sectors.length > 2 ? crossingBeyond(road) : undefined);
  }

  function addCrossings(tags: Tags | undefined, sectors: Sector[], nodes: number[]): void {
    if (sectors.length < 2 || tags?.crossing === 'no') return;
    // Where a road merely carries on, both arms are one crossing: the named arm speaks for it.
    const spare = sectors.length > 2 ? NONE : sectors[0].road.profile.name ? 1 : 0;
    sectors.forEach((right, i) => {
      if (i === spare) return;
      const before = (i + sectors.length - 1) % sectors.length;
      const [left, { road }] = [sectors[before], right];
      const kind = kindOfCrossing(tags, sectors, road, [...left.paths, ...right.paths]);
      const place = kind ? 'pathAcross' : placeOf(sectors, left, right);
      const { rank, isPublic, level } = road.profile;
      const isOutOfBounds = rank === ROAD_RANK.motorway || (!isPublic && rank >= ROAD_RANK.trunk);
      if (isOutOfBounds && place !== 'pathAcross') return;
      const isRamp = level !== 0 && rank >= ROAD_RANK.secondary;
      if (isRamp && place === 'midBlock') return;
      const [from, to] = [nodes[before], nodes[i]];
      const bearing = Math.round(road.bearing + 90) % 360;
      const metres = lengthOf([
        spots[from],
        crossingElbow(spots[from], spots[to], bearing) ?? spots[to],
        spots[to],
      ]);
      crossings.push({
        from,
        to,
        weight: crossingWeight(rank, kind ?? 'unknown', place, metres),
        edge: edgeOfArm(road.arm),
        kind: kind ?? 'unknown',
        bearing,
      });
    });
  }

  function addJunction(centre: Spot, arms: Arm[], tags: Tags | undefined): void {
    const nodeMarks = (tags ? marksOf(tags) : 0) | (arms.length > 2 ? IS_FORK : 0);
    const sectors = sectorsOf(arms);
    const crossingHere = sectors.length < 2 ? mappedCrossing(tags) : undefined;
    if (sectors.length === 0) {
      const node = addNode(centre, nodeMarks | crossingMark(crossingHere));
      for (const arm of arms) attach(arm, LEFT, node);
    }
    const nodes = sectors.map((sector, i) => {
      const next = sectors[(i + 1) % sectors.length].road;
      const corner = cornerSpot(centre, sector, next);
      const { level } = next.profile;
      const driveways = sector.paths.filter(({ profile }) => profile.kind === 'driveway');
      const mark = crossingMark(crossingHere ?? bestKnown(driveways.map(crossingBeyond)));
      const node = addNode(clearOfOtherRoads(centre, corner, arms, level), nodeMarks | mark);
      attach(sector.road, RIGHT, node);
      attach(next, LEFT, node);
      for (const path of sector.paths) attach(path, LEFT, node);
      return node;
    });
    addCrossings(tags, sectors, nodes);
  }

  for (const [node, armNumbers] of cut.junctions) {
    const [centre, tags] = [extract.spot(node), extract.nodeTags.get(node)];
    const arms = armNumbers.map(readArm).filter((arm, _, all) => !isDrawnOnRoad(arm, all));
    // A shut gate drawn on the public way, where a private one leaves it, bars only the latter.
    const isBeside = arms.length > 2 && arms.some(({ profile }) => !profile.isPublic);
    if (!tags || !isShut(tags)) addJunction(centre, arms, tags);
    else if (isBeside) addJunction(centre, arms, undefined);
    else for (const arm of arms) addJunction(centre, [arm], undefined);
  }

  const corners: CornerData = {
    nodeX: new Float32Array(spots.map(({ x }) => x)),
    nodeY: new Float32Array(spots.map(({ y }) => y)),
    nodeMarks: new Uint8Array(marks),
    laneNodes,
    crossingEdge: new Int32Array(crossings.map(({ edge }) => edge)),
    crossingKind: new Uint8Array(crossings.map(({ kind }) => CROSSING_KINDS.indexOf(kind))),
    crossingBearing: new Uint16Array(crossings.map(({ bearing }) => bearing)),
  };
  return { corners, crossings: crossings as Crossing[] };
}
