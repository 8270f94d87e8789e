import { interpolated, metresBetween } from '../../geo/index.ts';
import type { RideLeg } from '../../model/index.ts';
import { hasProblem, secondsSince, type Draft } from '../draft.ts';
import { exitCall, isLastLeg, legAt } from '../legs.ts';
import { finishLeg } from '../phases.ts';
import { GAP_SECONDS, secondsBetween, slowSeconds } from '../sensing/motion.ts';
import { NO_TRACK, surestM } from '../sensing/track.ts';
import type { Sample } from '../state.ts';
import { trackedOnWalk } from '../walk/walk-place.ts';
import { ARRIVING_M } from './announce-ride.ts';
import { hasWalkedAway } from './on-foot.ts';
import { stopsLeft, type Riding } from './ride-messages.ts';
import { OFF_LINE_M, rideRouteOf, trackedOnRide } from './ride-route.ts';

export const EARLY_EXIT_M = 150;
const AT_EXIT_M = 20;
/** How long a halt at the stop lasts before the next leg starts. At the trip's end there is no hurry. */
const HALT_SECONDS = { atStop: 10, nearStop: 45, lastLeg: 45 };

/** A vehicle standing at a stop seems to be a little past it half the time. */
function leftMarginM(ride: RideLeg, call: number, sample: Sample, isMoving: boolean): number {
  const { callM } = rideRouteOf(ride);
  const marginM = isMoving ? 20 + 2 * sample.accuracy : 40 + 3 * sample.accuracy;
  return Math.min(marginM, Math.max(sample.accuracy, 0.6 * (callM[call + 1]! - callM[call]!)));
}

/** Takes the track as the vehicle's place, and counts the stops that it has surely left. */
export function advance({ progress }: Draft, riding: Riding, sample: Sample): void {
  const { leg, phase } = riding;
  const { callM, runMs } = rideRouteOf(leg);
  const alongM = surestM(phase.track);
  const isMoving = progress.motion.fastSince !== null;
  phase.passedM = Math.max(phase.passedM, alongM);
  const leftBefore = phase.leftCall;
  while (stopsLeft(riding) > 1) {
    const next = phase.leftCall + 1;
    if (alongM < callM[next]! + leftMarginM(leg, next, sample, isMoving)) break;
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
  phase.offSince = offM === null ? (phase.offSince ?? sample.time) : null;
  if (motion.isRiding) {
    // The line stops being the road in seconds; noise takes minutes to measure.
    const share = (offM ?? OFF_LINE_M) > 50 || phase.usualOffM > 20 ? 0.1 : 0.015;
    phase.usualOffM += share * ((offM ?? OFF_LINE_M) - phase.usualOffM);
    phase.vehicleCourse = motion.course ?? phase.vehicleCourse;
    phase.haltedCall = null;
    phase.isSurelyAboard = false;
  } else if (motion.fastSince === null) {
    const isAt = (call: number) =>
      metresBetween(sample, leg.calls[call]!) <= AT_EXIT_M + 2 * sample.accuracy;
    phase.haltedCall = [phase.leftCall + 1, phase.leftCall].find(isAt) ?? phase.haltedCall;
  }
}

function isOnNextWalk(draft: Draft, sample: Sample): boolean {
  const next = legAt(draft, draft.progress.legIndex + 1);
  return next?.type === 'walk' && trackedOnWalk(next, NO_TRACK, sample, 1).offM !== null;
}

export function hasGotOff(draft: Draft, riding: Riding, sample: Sample): boolean {
  const { leg, phase } = riding;
  const { motion } = draft.progress;
  const distanceM = metresBetween(sample, exitCall(leg));
  const isHalted = motion.fastSince === null && stopsLeft(riding) === 1;
  const isAtExit = isHalted && distanceM <= Math.min(ARRIVING_M, AT_EXIT_M + sample.accuracy);
  phase.atExitSince = isAtExit ? (phase.atExitSince ?? sample.time) : null;
  if (motion.fastSince !== null) return false;

  const isPastExit = phase.closestExitM <= ARRIVING_M && distanceM > ARRIVING_M + sample.accuracy;
  if (
    isPastExit &&
    slowSeconds(motion) >= 30 &&
    (isLastLeg(draft) || isOnNextWalk(draft, sample))
  ) {
    return phase.passedM >= rideRouteOf(leg).exitM - AT_EXIT_M;
  }
  if (distanceM <= EARLY_EXIT_M && stopsLeft(riding) === 1 && hasWalkedAway(motion, riding, 15)) {
    return !isLastLeg(draft) || phase.closestExitM <= ARRIVING_M;
  }
  // The stop may have come and gone in a gap in the fixes.
  const isAfterGap = phase.gapEndedAt !== null && secondsSince(draft, phase.gapEndedAt) < 60;
  const isOffLine = (phase.track.offM ?? OFF_LINE_M) > phase.usualOffM + 20 + 2 * sample.accuracy;
  return (
    (isAfterGap || hasProblem(draft, 'earlyExit')) &&
    isOffLine &&
    slowSeconds(motion) >= 8 &&
    isOnNextWalk(draft, sample)
  );
}

export function followRide(draft: Draft, riding: Riding, sample: Sample): void {
  const { leg, phase } = riding;
  const { matched } = phase.track;
  const wasOnLine = phase.track.offM !== null;
  if (matched && wasOnLine && secondsBetween(matched, sample) >= GAP_SECONDS) {
    phase.gapEndedAt = sample.time;
  }
  phase.track = trackedOnRide(leg, phase.track, sample, draft.progress.motion.speed ?? 0);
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
  const isOver = isLastLeg(draft)
    ? haltSeconds >= HALT_SECONDS.lastLeg || (isLongHaltNearby && saidSeconds >= 120)
    : haltSeconds >= HALT_SECONDS.atStop || isLongHaltNearby;
  if (isOver) finishLeg(draft);
}
