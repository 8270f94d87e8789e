import { metresBetween } from '../../geo/index.ts';
import { secondsSince, type Draft } from '../draft.ts';
import { boardingCall, currentLeg, exitCall, isMetro, rideJustLeft } from '../legs.ts';
import { hasStoodFor, trailBefore } from '../sensing/motion.ts';
import type { GuidanceState } from '../state.ts';
import { ARRIVING_M } from './announce-ride.ts';
import { sidewaysM } from './ride-route.ts';

// The next leg starts when the vehicle halts, so for a while the rider may still be on it.

/** Longer than any halt at a stop, or than the way down to a train. */
const STILL_ABOARD_SECONDS = { walk: 150, train: 150, wait: 60, ride: 0, creeping: 600 };
const LEAVING = { metres: 6, seconds: 9 };
const BEYOND_STOP_M = 15;
const ROAD_BEND_M = 40;
/** A rider who stands this long may be waiting for the next vehicle, and must not be sent off it. */
const WAITING_SECONDS = 45;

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
  if (!ride?.callBeyond || !last || hasStoodFor(motion, WAITING_SECONDS)) return false;
  const [exit, next] = [exitCall(ride), ride.callBeyond];
  const marginM = BEYOND_STOP_M + last.accuracy;
  const isOnTheWay =
    metresBetween(exit, next) - metresBetween(last, next) > marginM &&
    sidewaysM(exit, next, last) <= ROAD_BEND_M;
  const leg = currentLeg(state);
  // A rider who has walked to another stop is off the vehicle, however the fixes stray there.
  const isOffPlan =
    leg.type === 'ride'
      ? metresBetween(exit, boardingCall(leg)) <= BEYOND_STOP_M
      : (phase.track.offM ?? Infinity) > marginM;
  return isOnTheWay && isOffPlan;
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
