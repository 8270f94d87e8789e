import type { Language, Pace, Point, StreetSide, WalkLeg } from '@transit/core/model';

/** Where a walk starts or ends, joined to the streets. */
export interface WalkEnd {
  point: Point;
}

/** The size of the preferred walk between two ends. It is the same in both directions. */
export interface WalkMeasure {
  /** Whole metres on the ground. */
  metres: number;
  /** Whole seconds on top of walking those metres: crossings, steps, a station's stairs. */
  extraSeconds: number;
}

export interface ReachedStop extends WalkMeasure {
  /** Index into the stops given to `linkStops`. */
  stop: number;
}

export interface SearchLimits {
  avoidSteps: boolean;
  /** Walks longer than this on the ground are left out. */
  limitM: number;
}

export interface WalkOptions {
  avoidSteps: boolean;
  pace: Pace;
  lang: Language;
}

/** A walk leg without its names, stop ids and times. */
export interface Walk extends Pick<
  WalkLeg,
  'polyline' | 'steps' | 'distanceM' | 'streetSide' | 'fromDoorway' | 'toDoorway' | 'outlines'
> {
  seconds: number;
}

export interface Streets {
  /**
   * Throws `noStreetNearby`. A start may be a noisy fix, so unlike a destination it counts as
   * indoors only when well inside a building.
   */
  locate(point: Point, role: 'start' | 'destination'): WalkEnd;
  /** Nothing can be walked to from a stop with no street near it. */
  atStop(stop: number): WalkEnd;
  /** The stops within a walk of `end`, in no order. A stop does not reach itself. */
  reach(end: WalkEnd, limits: SearchLimits): ReachedStop[];
  measure(from: WalkEnd, to: WalkEnd, limits: SearchLimits): WalkMeasure | undefined;
  /** Throws `noRoute`, `noStepFreeRoute` or `tooFarToWalk`. */
  walk(from: WalkEnd, to: WalkEnd, options: WalkOptions): Walk;
  streetAt(point: Point, lang: Language): string | null;
  /** The side of its street that a stop is on, for a rider who walks to it from `from`. */
  sideOfStreet(from: Point, stop: number): StreetSide;
}
