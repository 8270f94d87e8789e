/**
 * Every change that a rider can make, worked out at import.
 *
 * A segment is the stretch between two stops that a vehicle calls at in turn. Changes lead from the
 * end of one segment to the start of another, not from stop to stop, so that those which turn back
 * can be left out here and cost the search nothing.
 */
export interface ChangeData {
  segmentFrom: Int32Array;
  segmentTo: Int32Array;
  /** The segment that starts at each of the timetable's calls, or -1 at a pattern's last. */
  callSegment: Int32Array;
  /** The same by position, for trips that have transfer rules of their own. */
  tripSegments: { trip: number; segments: number[] }[];

  /** The walks from each stop, itself included; then the step-free ones. See `walksSlot`. */
  walkStart: Int32Array;
  walkStop: Int32Array;
  walkMetres: Int32Array;
  walkExtraSeconds: Int32Array;

  changeFrom: Int32Array;
  changeTo: Int32Array;
  changeWalk: Int32Array;
  /** The feed's least time for the change. */
  changeLeastSeconds: Int32Array;
  /** The changes from this one on are those for a rider who avoids steps. */
  firstStepFreeChange: number;
}

/** Where in `walkStart` a stop's walks are. */
export const walksSlot = (stop: number, stopCount: number, avoidSteps: boolean): number =>
  avoidSteps ? stopCount + stop : stop;
