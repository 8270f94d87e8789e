import { interpolated, metresBetween } from '../../geo/index.ts';
import type { RideLeg } from '../../model/index.ts';
import { hasProblem, secondsSince, type Draft } from '../draft.ts';
import { exitCall, isLastLeg, isNearStation, legAt } from '../legs.ts';
import { finishLeg } from '../phases.ts';
import { recentOutageSeconds, slowSeconds } from '../sensing/motion.ts';
import { offSinceAfter, surestM } from '../sensing/track.ts';
import type { Sample } from '../state.ts';
import { isOnWalk } from '../walk/walk-place.ts';
import { ARRIVING_M } from './announce-ride.ts';
import { hasWalkedAway } from './on-foot.ts';
import { stopsLeft, type Riding } from './ride-messages.ts';
import { exitExpectedAt } from './running-times.ts';
import { OFF_LINE_M, rideRouteOf, trackedOnRide } from './ride-route.ts';

export const EARLY_EXIT_M = 150;
const AT_EXIT_M = 20;
const STANDING_ABOUT_M = 8;
/** A rider who got off at a stop has been noticed before going this far from it. */
const WALK_FROM_STOP_M = 100;
/**
 * How long a halt lasts before the next leg starts. Short of the stop it must outlast a red light,
 * and at the trip's end there is no hurry.
 */
const HALT_SECONDS = { atStop: 6, nearStop: 120, lastLeg: 45 };
const OUT_OF_SIGHT_SECONDS = 75;

/** A vehicle standing at a stop seems to be a little past it half the time. */
function leftMarginM(ride: RideLeg, call: number, sample: Sample, isMoving: boolean): number {
  const { callM } = rideRouteOf(ride);
  const marginM = isMoving ? 20 + 2 * sample.accuracy : 40 + 3 * sample.accuracy;
  return Math.min(marginM, Math.max(sample.accuracy, 0.6 * (callM[call + 1]! - callM[call]!)));
}

/** Takes the track as the vehicle's place, and counts the stops that it has surely left. */
export function advance({ progress }: Draft, riding: Riding, sample: Sample): void {
  const { leg, phase } = riding;
  const { callM, runMs, hasShape } = rideRouteOf(leg);
  const alongM = surestM(phase.track);
  const isMoving = progress.motion.fastSince !== null;
  phase.passedM = Math.max(phase.passedM, alongM);
  const leftBefore = phase.leftCall;
  while (stopsLeft(riding) > 1) {
    const next = phase.leftCall + 1;
    // With no shape, the road may leave a stop in any direction.
    const hasDrivenOff =
      !hasShape &&
      isMoving &&
      next === leftBefore + 1 &&
      phase.nearestNextM <= AT_EXIT_M &&
      metresBetween(sample, leg.calls[next]!) > ARRIVING_M + 3 * sample.accuracy;
    if (!hasDrivenOff && alongM < callM[next]! + leftMarginM(leg, next, sample, isMoving)) break;
    phase.leftCall = next;
  }
  const toNextM = metresBetween(sample, leg.calls[phase.leftCall + 1]!);
  phase.nearestNextM =
    phase.leftCall > leftBefore ? toNextM : Math.min(phase.nearestNextM, toNextM);
  if (stopsLeft(riding) === 1) phase.closestExitM = phase.nearestNextM;
  phase.anchor = { at: sample.time, runMs: interpolated(callM, runMs, alongM), isAssumed: false };
}

function noteVehicle({ progress }: Draft, { leg, phase }: Riding, sample: Sample): void {
  const { motion } = progress;
  const { offM } = phase.track;
  phase.offSince = offSinceAfter(phase, motion, sample);
  const { lat, lon, time, accuracy } = sample;
  if (!phase.halt || metresBetween(phase.halt, sample) > STANDING_ABOUT_M + 1.5 * accuracy) {
    phase.halt = { lat, lon, since: time };
  }
  if (motion.isRiding) {
    // The line stops being the road in seconds; noise takes minutes to measure.
    const isNoise = rideRouteOf(leg).hasShape && Math.max(offM ?? OFF_LINE_M, phase.usualOffM) < 40;
    const share = isNoise ? 0.015 : 0.15;
    phase.usualOffM += share * ((offM ?? OFF_LINE_M) - phase.usualOffM);
    phase.vehicleCourse = motion.course ?? phase.vehicleCourse;
    phase.haltedCall = null;
    phase.isSurelyAboard = false;
  } else if (motion.fastSince === null) {
    const isAt = (call: number) =>
      metresBetween(sample, leg.calls[call]!) <=
      (call === phase.haltedCall ? WALK_FROM_STOP_M : AT_EXIT_M + 2 * sample.accuracy);
    phase.haltedCall = [phase.leftCall + 1, phase.leftCall].find(isAt) ?? null;
  }
}

export const isOnNextWalk = (draft: Draft, sample: Sample): boolean =>
  isOnWalk(legAt(draft, draft.progress.legIndex + 1), sample);

function hasGotOff(draft: Draft, riding: Riding, sample: Sample): boolean {
  const { leg, phase } = riding;
  const { motion } = draft.progress;
  const distanceM = metresBetween(sample, exitCall(leg));
  const isHalted = motion.fastSince === null && stopsLeft(riding) === 1;
  const isAtExit = isHalted && distanceM <= Math.min(ARRIVING_M, AT_EXIT_M + sample.accuracy);
  phase.atExitSince = isAtExit ? (phase.atExitSince ?? sample.time) : null;
  if (motion.fastSince !== null) return false;

  // A crossing can lie a few steps from the stop, so the walk must not wait for more evidence.
  const isSteppingAway =
    phase.alert === 'arriving' &&
    secondsSince(draft, phase.alertAt) >= HALT_SECONDS.atStop &&
    phase.closestExitM <= AT_EXIT_M + sample.accuracy &&
    distanceM > AT_EXIT_M + sample.accuracy;
  if (isSteppingAway && isOnNextWalk(draft, sample)) return true;

  const isPastExit = phase.closestExitM <= ARRIVING_M && distanceM > ARRIVING_M + sample.accuracy;
  if (
    isPastExit &&
    slowSeconds(motion) >= 30 &&
    phase.passedM >= rideRouteOf(leg).exitM - AT_EXIT_M &&
    (isLastLeg(draft) || isOnNextWalk(draft, sample))
  ) {
    return true;
  }
  if (distanceM <= EARLY_EXIT_M && stopsLeft(riding) === 1 && hasWalkedAway(motion, riding, 15)) {
    return !isLastLeg(draft) || phase.closestExitM <= ARRIVING_M;
  }
  // The stop may have come and gone in a gap in the fixes.
  const isOffLine = (phase.track.offM ?? OFF_LINE_M) > phase.usualOffM + 20 + 2 * sample.accuracy;
  return (
    (recentOutageSeconds(motion, 60) > 0 || hasProblem(draft, 'earlyExit')) &&
    isOffLine &&
    slowSeconds(motion) >= 8 &&
    isOnNextWalk(draft, sample)
  );
}

export function followRide(draft: Draft, riding: Riding, sample: Sample): void {
  const { leg, phase } = riding;
  phase.track = trackedOnRide(leg, phase.track, sample, draft.progress.motion, phase.leftCall);
  if (phase.track.offM !== null) advance(draft, riding, sample);
  noteVehicle(draft, riding, sample);
  if (hasGotOff(draft, riding, sample)) finishLeg(draft);
}

/** Nobody can tell a rider on the kerb from one still aboard, so the next leg starts on a halt. */
export function followHaltAtExit(draft: Draft, { leg, phase }: Riding): void {
  const { motion } = draft.progress;
  if (phase.alert !== 'arriving' || !motion.last || motion.fastSince !== null) return;
  const saidSeconds = secondsSince(draft, phase.alertAt);
  const haltSeconds = Math.min(saidSeconds, secondsSince(draft, phase.atExitSince));
  const isLongHaltNearby =
    Math.min(saidSeconds, secondsSince(draft, motion.slowSince)) >= HALT_SECONDS.nearStop &&
    metresBetween(motion.last, exitCall(leg)) <= ARRIVING_M + motion.last.accuracy;
  const neededSeconds = isLastLeg(draft) ? HALT_SECONDS.lastLeg : HALT_SECONDS.atStop;
  if (haltSeconds >= neededSeconds || isLongHaltNearby) finishLeg(draft, { isAtDoors: true });
}

/** A rider who steps off and goes straight down to the metro may give no fix at the stop. */
export function followRideOutOfSight(draft: Draft, riding: Riding): void {
  const { leg, phase } = riding;
  if (
    stopsLeft(riding) > 1 ||
    phase.alert === null ||
    !isNearStation(draft, draft.progress.legIndex + 1)
  )
    return;
  const exitAt = exitExpectedAt(leg, phase.anchor);
  if (secondsSince(draft, exitAt) >= OUT_OF_SIGHT_SECONDS)
    finishLeg(draft, { at: exitAt, isEstimated: true });
}
