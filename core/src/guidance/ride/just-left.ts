import { metresBetween } from '../../geo/index.ts';
import { secondsSince, type Draft } from '../draft.ts';
import { boardingCall, currentLeg, exitCall, isMetro, rideJustLeft } from '../legs.ts';
import { trailBefore } from '../sensing/motion.ts';
import type { GuidanceState } from '../state.ts';
import { ARRIVING_M } from './announce-ride.ts';

// The next leg starts when the vehicle halts, so for a while the rider may still be on it.

/** Longer than any halt at a stop, or than the way down to a train. */
const STILL_ABOARD_SECONDS = { walk: 150, train: 150, wait: 60, ride: 0, creeping: 600 };
const LEAVING = { metres: 6, seconds: 9 };
const BEYOND_STOP_M = 15;

/** By the stop of a ride that has just ended, and not yet moving away from it. */
export function mayStillBeAboard(state: GuidanceState): boolean {
  const ride = rideJustLeft(state);
  const { trail, last } = state.progress.motion;
  if (!ride || !last) return false;
  const distanceM = metresBetween(last, exitCall(ride));
  const before = trailBefore(trail, last, LEAVING.seconds) ?? last;
  const isLeaving = distanceM - metresBetween(before, exitCall(ride)) >= LEAVING.metres;
  return distanceM <= ARRIVING_M + last.accuracy && !isLeaving;
}

/** Off the plan and on the way to the vehicle's next stop, as when it leaves into a jam. */
function mayBeCreepingOn(state: GuidanceState): boolean {
  const ride = rideJustLeft(state);
  const { motion, phase } = state.progress;
  const { last } = motion;
  if (!ride?.callBeyond || !last) return false;
  const marginM = BEYOND_STOP_M + last.accuracy;
  const gainedM =
    metresBetween(exitCall(ride), ride.callBeyond) - metresBetween(last, ride.callBeyond);
  const leg = currentLeg(state);
  const offPlanM =
    leg.type === 'ride' ? metresBetween(last, boardingCall(leg)) : (phase.track.offM ?? Infinity);
  return gainedM > marginM && offPlanM > marginM;
}

export function forgetRideLeft(draft: Draft): void {
  const { justLeft, phase } = draft.progress;
  const seconds = secondsSince(draft, justLeft?.at ?? null);
  const isWayDown = phase.type === 'wait' && isMetro(currentLeg(draft));
  if (seconds <= STILL_ABOARD_SECONDS[isWayDown ? 'train' : phase.type]) return;
  if (seconds > STILL_ABOARD_SECONDS.creeping || !mayBeCreepingOn(draft)) {
    draft.progress.justLeft = null;
  }
}
