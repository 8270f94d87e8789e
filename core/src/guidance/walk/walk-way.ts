import {
  bearingBetween,
  metresBetween,
  nearestPlace,
  pointAlong,
  turnBetween,
} from '../../geo/index.ts';
import type { WalkLeg } from '../../model/index.ts';
import type { RelativeDirection } from '../../wording/index.ts';
import { directionTo, headingOf, relativeDirection, walkingCourse } from '../sensing/heading.ts';
import { lastStride } from '../sensing/motion.ts';
import { likeliestM } from '../sensing/track.ts';
import type { GuidanceState } from '../state.ts';
import type { Walking } from './walk-place.ts';
import { JUST_PASSED_M, walkRouteOf } from './walk-route.ts';

// A course at walking pace is often 45° out, and "to your left" can send a rider into the road.
// So it is checked against the ground that the rider has really covered.

export const AIM_M = 10;
const ASIDE_M = 15;
const STRIDE_M = 12;
const BESIDE_TURN_M = 20;
const DEGREES = { turned: 30, follows: 45, strays: 70 };

/** The nearest point of the path to a rider who has left it. */
export function wayBack(state: GuidanceState, leg: WalkLeg) {
  const { last } = state.progress.motion;
  if (!last) return null;
  const { path } = walkRouteOf(leg);
  const { alongM, offM } = nearestPlace(path, last);
  return { metres: offM, direction: directionTo(state, last, pointAlong(path, alongM)) };
}

/** Beside a turn the path and the course disagree for a moment, whatever the rider does. */
export const isClearOfTurns = ({ leg, phase }: Walking): boolean =>
  walkRouteOf(leg).steps.every(
    ({ step, atM }) =>
      step.kind !== 'turn' || Math.abs(atM - likeliestM(phase.track)) > BESIDE_TURN_M,
  );

/** The angle between the rider's last stretch and the path beside it, once it is longer than the error. */
function degreesOffPath({ progress: { motion } }: GuidanceState, walking: Walking): number | null {
  const { last, trail, slowSince } = motion;
  const from = last && lastStride(trail, last, Math.max(STRIDE_M, 2 * last.accuracy), slowSince);
  if (!from) return null;
  const { path } = walkRouteOf(walking.leg);
  const movedM = metresBetween(from, last);
  const startM = Math.max(0, likeliestM(walking.phase.track) - movedM);
  const beside = bearingBetween(pointAlong(path, startM), pointAlong(path, startM + movedM));
  return Math.abs(turnBetween(beside, bearingBetween(from, last)));
}

/** Which way the path goes on, for the way the rider faces. */
export function wayOn(state: GuidanceState, walking: Walking): RelativeDirection | null {
  const { leg, phase } = walking;
  const { last } = state.progress.motion;
  if (last && phase.offSince !== null) return wayBack(state, leg)?.direction ?? null;
  const { path } = walkRouteOf(leg);
  const alongM = likeliestM(phase.track);
  const aim = pointAlong(path, alongM + AIM_M);
  // A few metres to the side is as likely the fix's error as the rider's, so it must not steer.
  const isAside = last && (phase.track.offM ?? 0) > Math.max(ASIDE_M, 2 * last.accuracy);
  const from = isAside ? last : pointAlong(path, Math.min(alongM, path.lengthM - AIM_M));
  const heading = headingOf(state);
  if (heading === null || metresBetween(from, aim) === 0) return null;
  const bearing = bearingBetween(from, aim);
  const direction = relativeDirection(heading, bearing);
  const isWobble =
    direction !== 'ahead' &&
    heading === walkingCourse(state) &&
    Math.abs(turnBetween(heading, bearing)) <= DEGREES.strays &&
    (degreesOffPath(state, walking) ?? Infinity) <= DEGREES.follows &&
    isClearOfTurns(walking);
  return isWobble ? 'ahead' : direction;
}

/** The way on, for a rider who has not asked: a course has to be borne out by their steps. */
export function sureWayOn(state: GuidanceState, walking: Walking): RelativeDirection | null {
  const direction = wayOn(state, walking);
  if (headingOf(state) !== walkingCourse(state)) return direction;
  const degrees = degreesOffPath(state, walking);
  if (degrees === null) return null;
  const isBorneOut = direction === 'ahead' ? degrees <= DEGREES.follows : degrees >= DEGREES.strays;
  return isBorneOut ? direction : null;
}

/** For a rider who has asked. Left and right are the answers that a poor course gets wrong. */
export function askedWayOn(state: GuidanceState, walking: Walking): RelativeDirection | null {
  const direction = wayOn(state, walking);
  const isToSide = direction === 'left' || direction === 'right';
  if (!isToSide || headingOf(state) !== walkingCourse(state)) return direction;
  return isClearOfTurns(walking) ? sureWayOn(state, walking) : null;
}

/** The place of a nearby turn that the rider's heading shows to be made. */
export function turnJustMadeM(state: GuidanceState, { leg, phase }: Walking): number | undefined {
  const heading = headingOf(state);
  if (heading === null) return undefined;
  const { path, steps } = walkRouteOf(leg);
  const degreesFrom = (fromM: number) =>
    Math.abs(
      turnBetween(
        heading,
        bearingBetween(pointAlong(path, fromM), pointAlong(path, fromM + AIM_M / 2)),
      ),
    );
  const alongM = likeliestM(phase.track);
  const turn = steps.find(({ step, atM }) => step.turn && Math.abs(atM - alongM) <= JUST_PASSED_M);
  const isMade =
    turn &&
    degreesFrom(turn.atM) <= DEGREES.turned &&
    degreesFrom(turn.atM - AIM_M / 2) >= DEGREES.strays;
  return isMade ? turn.atM : undefined;
}
