import { bearingAlong, bearingBetween, metresBetween, turnBetween } from '../../geo/index.ts';
import type { RideLeg } from '../../model/index.ts';
import { SECOND_MS } from '../../time/index.ts';
import { clearProblem, hasProblem, say, type Draft } from '../draft.ts';
import { exitCall } from '../legs.ts';
import { askBackend, raise } from '../problems.ts';
import { isBeingCarried, recentOutageSeconds } from '../sensing/motion.ts';
import { likeliestM } from '../sensing/track.ts';
import type { Motion, Sample } from '../state.ts';
import type { Riding } from './ride-messages.ts';
import { rideRouteOf, sidewaysM } from './ride-route.ts';
import { isStillToCome } from './running-times.ts';
import { takeBackExit, watchForExit } from './watch-exit.ts';

const MISSED_STOP_M = 100;
const PASSED_BY_M = 60;
export const BACKWARDS_M = 300;
const OFF_LINE_SECONDS = 30;
/** The worst fix that can show a vehicle going astray. */
const IN_VEHICLE_FIX_M = 50;
const TOP_VEHICLE_SPEED = 25;

export const isCarriedPast = ({ progress }: Draft, ride: RideLeg, sample: Sample): boolean =>
  isBeingCarried(progress.motion) &&
  sample.accuracy <= IN_VEHICLE_FIX_M &&
  metresBetween(sample, exitCall(ride)) > MISSED_STOP_M;

export function reportMissedStop(draft: Draft, legIndex: number, ride: RideLeg): void {
  draft.progress.justLeft = null;
  const beyond = ride.callBeyond;
  askBackend(draft, 'plan', { isByRider: false, from: beyond && { stopId: beyond.stopId } });
  raise(draft, 'missedStop', { legIndex });
}

function hasPassedExit(draft: Draft, riding: Riding, sample: Sample): boolean {
  const { leg, phase } = riding;
  if (!isCarriedPast(draft, leg, sample)) return false;
  const { exitM, isChord, hasShape, onwardBearing } = rideRouteOf(leg);
  // A road can pass close by the stop and come round to it, so being near is not enough.
  const shortM = isChord[isChord.length - 1] ? 2 * PASSED_BY_M : 20;
  const wasAtExit = phase.closestExitM <= PASSED_BY_M && phase.passedM >= exitM - shortM;
  // With no shape, the stop before can be the one across the road, with a loop still to drive.
  if (wasAtExit && (hasShape || !isStillToCome(phase, 'getOff'))) return true;

  // No fix came near the stop. The vehicle is past it if it is now on the road beyond.
  const exit = exitCall(leg);
  const isBeyond = Math.abs(turnBetween(onwardBearing, bearingBetween(exit, sample))) <= 30;
  const isAtLineEnd =
    phase.track.offM === null || phase.track.offM >= metresBetween(sample, exit) - 1;
  const gapSeconds = recentOutageSeconds(draft.progress.motion, 15);
  const isAfterGap = gapSeconds * TOP_VEHICLE_SPEED > exitM - phase.passedM;
  return isBeyond && isAtLineEnd && isAfterGap;
}

function backwardsM({ leg, phase }: Riding, sample: Sample): number {
  const { callM, isChord } = rideRouteOf(leg);
  if (!isChord[phase.leftCall] || likeliestM(phase.track) > callM[phase.leftCall + 1]!) {
    return phase.track.offM === null ? 0 : phase.passedM - likeliestM(phase.track);
  }
  // An unknown road may wind away from the next stop, but hardly straight back along the chord.
  const [from, to] = [leg.calls[phase.leftCall]!, leg.calls[phase.leftCall + 1]!];
  return sidewaysM(from, to, sample) > 40 ? 0 : metresBetween(sample, to) - phase.nearestNextM;
}

/** A place far behind can also mean that the earlier one was false. Only the course shows a return. */
function isHeadingBack({ leg, phase }: Riding, { course }: Motion): boolean {
  const road = bearingAlong(rideRouteOf(leg).path, likeliestM(phase.track));
  return course !== null && Math.abs(turnBetween(road, course)) > 120;
}

function watchDirection(draft: Draft, riding: Riding, sample: Sample): void {
  const { phase } = riding;
  const { problem, motion } = draft.progress;
  const backM = backwardsM(riding, sample);
  const alongM = likeliestM(phase.track);
  if (problem?.kind !== 'wrongWay') {
    const isOffLine = sample.time - (phase.offSince ?? Infinity) >= OFF_LINE_SECONDS * SECOND_MS;
    if (
      motion.isRiding &&
      sample.accuracy <= IN_VEHICLE_FIX_M &&
      (isOffLine || (backM >= BACKWARDS_M && isHeadingBack(riding, motion)))
    ) {
      raise(draft, 'wrongWay', { metres: alongM });
    }
    return;
  }

  if (alongM < problem.metres) draft.progress.problem = { ...problem, metres: alongM };
  const isOnLine = (phase.track.offM ?? Infinity) <= PASSED_BY_M;
  const isAdvancing = alongM >= problem.metres + MISSED_STOP_M;
  const isAlongLine = !rideRouteOf(riding.leg).isChord[phase.leftCall] || backM < BACKWARDS_M;
  if (!isOnLine || !isAdvancing || !isAlongLine) return;
  phase.passedM = alongM;
  clearProblem(draft);
  say(draft, 'onRoute', (words) => words.backOnLine);
}

export function watchRide(draft: Draft, riding: Riding, sample: Sample): void {
  if (hasProblem(draft, 'missedStop')) return;
  takeBackExit(draft);
  if (hasPassedExit(draft, riding, sample)) {
    reportMissedStop(draft, draft.progress.legIndex, riding.leg);
    return;
  }
  watchDirection(draft, riding, sample);
  watchForExit(draft, riding, sample);
}
