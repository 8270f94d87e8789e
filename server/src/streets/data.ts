import type { CrossingKind, Doorway, WalkFeature } from '@transit/core/model';
import type { Origin, Spot } from './plane.ts';

// An edge is a stretch of a mapped way between two junctions. A road's edge has a lane on each
// side, where its pavements run; any other edge has one, along its middle. Lanes meet at nodes,
// the corners of a junction, and getting from one corner to the next is a crossing. So a path
// through the graph says exactly which roads are crossed, whether or not crossings are mapped.

export const LEFT = 0;
export const RIGHT = 1;
export const laneOf = (edge: number, side: number): number => edge * 2 + side;
export const edgeOfLane = (lane: number): number => lane >> 1;
export const sideOfLane = (lane: number): number => lane & 1;

export const NONE = -1;

export const ROAD_RANK = {
  service: 0,
  minor: 1,
  tertiary: 2,
  secondary: 3,
  primary: 4,
  trunk: 5,
  motorway: 6,
} as const;

export type Pavement = 'yes' | 'no' | 'separate' | 'unknown';

/** What a way's tags mean on foot. */
export interface WayProfile {
  kind: 'road' | 'driveway' | 'path' | 'steps' | 'tram' | 'rail';
  name?: string;
  isPublic: boolean;
  /** Metres of good pavement that one metre of it is worth. */
  effort: number;
  /** Ways on different levels pass each other without meeting. */
  level: number;
  rank: number;
  isOneWay: boolean;
  isRoundabout?: boolean;
  /** From a road's middle to its pavements; 0 for every other kind. */
  halfWidthM: number;
  /** On the left and the right of the mapped direction. */
  pavements: [Pavement, Pavement];
  /** As met in the mapped direction. */
  feature?: WalkFeature;
  /** Set where the way itself is mapped as a crossing. */
  crossing?: CrossingKind;
}

/** Best known first. */
export const CROSSING_KINDS: readonly CrossingKind[] = [
  'audible',
  'signalled',
  'marked',
  'unmarked',
  'unknown',
];

/** Bits of `nodeMarks`. */
export const IS_FORK = 1;
export const IS_GATE = 2;
export const IS_LIFT = 4;
export const IS_STILE = 8;
/** Above the bits: 1 + the kind of a mapped crossing of something other than a road. */
export const CROSSING_MARK_SHIFT = 4;

export interface Door extends Spot, Doorway {
  isMain?: boolean;
  hasSteps?: boolean;
}

/** A building or grounds with a mapped way in. */
export interface Site {
  isBuilding: boolean;
  /** Where search puts its address or name. */
  label?: Spot;
  /** Outer and inner boundaries, each as x, y, x, y… */
  outline: number[][];
  doors: number[];
}

/** The shapes of every way, open to walkers or not. */
export interface EdgeData {
  origin: Origin;
  profiles: WayProfile[];
  edgeProfile: Int32Array;
  /** Edge e has the vertices from `edgeStart[e]` up to `edgeStart[e + 1]`. */
  edgeStart: Int32Array;
  vertexX: Float32Array;
  vertexY: Float32Array;
  /** The edge of the segment that starts at a vertex; NONE at an edge's last. */
  segmentEdge: Int32Array;
  /** A Flatbush of those segments, by vertex. */
  segmentIndex: Uint8Array;
}

export interface CornerData {
  nodeX: Float32Array;
  nodeY: Float32Array;
  nodeMarks: Uint8Array;
  /** At `lane * 2` the node where the lane starts, then the one where it ends. */
  laneNodes: Int32Array;
  crossingEdge: Int32Array;
  crossingKind: Uint8Array;
  /** Square across the road, from its first node to its second. */
  crossingBearing: Uint16Array;
}

export interface GraphData {
  /** 0 where the lane cannot be walked. */
  laneWeight: Float64Array;
  arcStart: Int32Array;
  arcTarget: Int32Array;
  arcWeight: Float64Array;
  arcHasSteps: Uint8Array;
  /** Twice a lane, or twice a crossing counted on from the lanes; plus 1 when walked backwards. */
  arcLink: Int32Array;
  /** Nodes that can be walked between share a number. */
  nodeIsland: Int32Array;
  nodeStepFreeIsland: Int32Array;
}

export interface DoorData {
  doors: Door[];
  sites: Site[];
  /** For an edge closed to the public, the door that is the gate to it, or NONE. */
  edgeGate: Int32Array;
}

export type StreetData = EdgeData & CornerData & GraphData & DoorData;
