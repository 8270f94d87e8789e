import { bearingBetween, turnBetween } from '../../geo/index.ts';
import type { Point } from '../../model/index.ts';
import type { RelativeDirection } from '../../wording/index.ts';
import { secondsSince } from '../draft.ts';
import type { GuidanceState } from '../state.ts';
import { slowSeconds } from './motion.ts';

const FRESH_SECONDS = 5;
/** Just after a ride, the course is still the vehicle's. */
const SETTLING_SECONDS = 10;

/** The last fix's course, unless it may be a vehicle's. */
export function walkingCourse(state: GuidanceState): number | null {
  const { motion, justLeft } = state.progress;
  const isOwnCourse =
    motion.fastSince === null &&
    (!justLeft ||
      Math.min(slowSeconds(motion), secondsSince(state, justLeft.at)) >= SETTLING_SECONDS);
  return isOwnCourse ? motion.course : null;
}

/** The way the rider faces: the course while walking, else the compass, else unknown. */
export function headingOf(state: GuidanceState): number | null {
  const { motion, compass } = state.progress;
  const course = walkingCourse(state);
  if (course !== null && secondsSince(state, motion.last!.time) <= FRESH_SECONDS) return course;
  return compass && secondsSince(state, compass.at) <= FRESH_SECONDS ? compass.degrees : null;
}

export function relativeDirection(heading: number, bearing: number): RelativeDirection {
  const turn = turnBetween(heading, bearing);
  if (Math.abs(turn) <= 45) return 'ahead';
  if (Math.abs(turn) > 135) return 'behind';
  return turn > 0 ? 'right' : 'left';
}

export function directionTo(
  state: GuidanceState,
  from: Point,
  to: Point,
): RelativeDirection | null {
  const heading = headingOf(state);
  return heading === null ? null : relativeDirection(heading, bearingBetween(from, to));
}
