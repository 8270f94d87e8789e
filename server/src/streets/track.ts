import type { CrossingKind } from '@transit/core/model';
import type { Anchor } from './anchors.ts';
import {
  CROSSING_KINDS,
  edgeOfLane,
  IS_GATE,
  RIGHT,
  sideOfLane,
  type StreetData,
  type WayProfile,
} from './data.ts';
import { crossingElbow, laneLine, nodeSpot } from './lane-line.ts';
import type { Path } from './path-finder.ts';
import { bearingOf, gap, lengthOf, partOf, slantBetween, spotAlong, type Spot } from './plane.ts';
import type { StreetMap } from './street-map.ts';

type PieceKind =
  | { kind: 'lane'; lane: number; isBackwards: boolean }
  | { kind: 'crossing'; crossing: CrossingKind; bearing: number }
  /** Along a road's edge, to where it can be crossed square. */
  | { kind: 'kerb' }
  | { kind: 'unmapped' };

/** A part of a track, from one of its vertices to a later one. */
export type Piece = PieceKind & {
  /** The way walked, crossed, or left for the end of the walk. */
  profile: WayProfile;
  first: number;
  last: number;
  fromM: number;
  toM: number;
};

/** A path laid out on the ground. */
export interface Track {
  line: Spot[];
  /** Metres to each vertex. */
  metres: number[];
  lengthM: number;
  pieces: Piece[];
  nodes: { marks: number; atM: number }[];
}

const SAME_VERTEX_M = 0.05;

export const pieceAt = ({ pieces }: Track, atM: number): Piece | undefined =>
  pieces.find(({ toM }) => toM > atM);

/** The hand that a road is on for someone walking one of its lanes. */
export const roadSideOn = (lane: number, isBackwards: boolean): 'left' | 'right' =>
  (sideOfLane(lane) === RIGHT) !== isBackwards ? 'left' : 'right';

export function layTrack(map: StreetMap, data: StreetData, path: Path): Track {
  const footOf = ({ lane, share }: Anchor) => {
    const line = laneLine(map, data, lane);
    return spotAlong(line, share * lengthOf(line));
  };
  const startFoot = footOf(path.from);
  const line = [path.from.inner ?? path.from.end ?? path.from.across ?? startFoot];
  const track: Track = { line, metres: [0], lengthM: 0, pieces: [], nodes: [] };

  function add(kind: PieceKind, edge: number, spots: Spot[]): void {
    const [first, fromM] = [line.length - 1, track.lengthM];
    for (const spot of spots) {
      const metres = gap(line[line.length - 1], spot);
      if (metres < SAME_VERTEX_M) continue;
      line.push(spot);
      track.metres.push((track.lengthM += metres));
    }
    const last = line.length - 1;
    if (last === first && kind.kind !== 'crossing') return;
    const extent = { profile: map.profile(edge), first, last, fromM, toM: track.lengthM };
    track.pieces.push(Object.assign(extent, kind));
  }

  function addLane(lane: number, fromShare: number, toShare: number): void {
    const whole = laneLine(map, data, lane);
    const lengthM = lengthOf(whole);
    const part = partOf(whole, fromShare * lengthM, toShare * lengthM);
    add({ kind: 'lane', lane, isBackwards: toShare < fromShare }, edgeOfLane(lane), part);
  }

  function addCrossingTo(spot: Spot, { lane }: Anchor): void {
    const bearing = bearingOf(line[line.length - 1], spot);
    add({ kind: 'crossing', crossing: 'unknown', bearing }, edgeOfLane(lane), [spot]);
  }

  const addUnmapped = (spot: Spot, { lane }: Anchor) =>
    add({ kind: 'unmapped' }, edgeOfLane(lane), [spot]);
  const passNode = (node: number) =>
    track.nodes.push({ marks: data.nodeMarks[node], atM: track.lengthM });

  const passGate = () => track.nodes.push({ marks: IS_GATE, atM: track.lengthM });

  function addCrossing(crossing: number, far: Spot, backwards: number): void {
    const [near, edge] = [line[line.length - 1], data.crossingEdge[crossing]];
    const forwards = data.crossingBearing[crossing];
    const bearing = (forwards + 180 * backwards) % 360;
    const elbow =
      (backwards ? crossingElbow(far, near, forwards) : crossingElbow(near, far, forwards)) ?? far;
    const crossesFirst = elbow === far || slantBetween(bearingOf(near, elbow), bearing) < 45;
    if (!crossesFirst) add({ kind: 'kerb' }, edge, [elbow]);
    const kind = CROSSING_KINDS[data.crossingKind[crossing]];
    add({ kind: 'crossing', crossing: kind, bearing }, edge, [crossesFirst ? elbow : far]);
    add({ kind: 'kerb' }, edge, [far]);
  }

  function addArc(arc: number): void {
    const [link, backwards] = [data.arcLink[arc] >> 1, data.arcLink[arc] & 1];
    const crossing = link - data.laneWeight.length;
    if (crossing < 0) addLane(link, backwards, 1 - backwards);
    else addCrossing(crossing, nodeSpot(data, data.arcTarget[arc]), backwards);
    passNode(data.arcTarget[arc]);
  }

  const { from, to, laneEnds } = path;
  if (from.inner && from.end) {
    addUnmapped(from.end, from);
    passGate();
  }
  addUnmapped(from.across ?? startFoot, from);
  if (from.across) addCrossingTo(startFoot, from);
  if (laneEnds) {
    addLane(from.lane, from.share, laneEnds[0]);
    passNode(data.laneNodes[from.lane * 2 + laneEnds[0]]);
    path.arcs.forEach(addArc);
    addLane(to.lane, laneEnds[1], to.share);
  } else addLane(from.lane, from.share, to.share);
  if (to.across) addCrossingTo(to.across, to);
  if (to.end) addUnmapped(to.end, to);
  if (to.inner) {
    passGate();
    addUnmapped(to.inner, to);
  }
  return track;
}
