import { metresBetween } from '../geo/index.ts';
import type { RideLeg } from '../model/index.ts';
import { MINUTE_MS } from '../time/index.ts';
import { hasProblem, type Draft } from './draft.ts';
import { boardingCall, exitCall, rideAt, rideIndexFrom, rideJustLeft } from './legs.ts';
import { beginLeg, moveToLeg, type Stage } from './phases.ts';
import { board } from './ride/board.ts';
import { rideRouteOf, trackedOnRide } from './ride/ride-route.ts';
import { recentOutageSeconds, slowSeconds } from './sensing/motion.ts';
import { likeliestM, NO_TRACK } from './sensing/track.ts';
import type { Sample } from './state.ts';
import { showsBoarding } from './wait/follow-wait.ts';
import { isOnWalk, remainingWalkM } from './walk/walk-place.ts';

// Legs can go by unseen: in a gap, while the app was dead, or between stops a few steps apart.

const LONG_OUTAGE_SECONDS = 90;
/** For this long after a gap, a change may turn out to have been made in it. */
const UNSEEN_CHANGE_SECONDS = 180;
const AT_STOP_M = 40;
/** Two lines often share a stop or two. This far along the next one, the stop was not missed. */
const SURELY_CHANGED_M = 800;

function isOffLeg(stage: Stage, sample: Sample): boolean {
  const { offM } = stage.phase.track;
  if (stage.type !== 'ride') return offM === null;
  const { passedM, track } = stage.phase;
  const isPastEnd = passedM >= rideRouteOf(stage.leg).exitM - 20;
  const isGoingBack = likeliestM(track) < passedM - 50;
  return (
    (offM === null || isPastEnd || isGoingBack) && metresBetween(sample, exitCall(stage.leg)) >= 100
  );
}

/** The earlier ride, unless the rider has plainly had time to leave it. */
function rideStillPossible(draft: Draft, stage: Stage): RideLeg | undefined {
  const { problem, motion } = draft.progress;
  if (problem?.kind === 'missedStop') return rideAt(draft, problem.legIndex);
  if (recentOutageSeconds(motion, UNSEEN_CHANGE_SECONDS) >= LONG_OUTAGE_SECONDS) return undefined;
  return stage.type === 'ride' ? stage.leg : rideJustLeft(draft);
}

function catchUpWithRide(draft: Draft, stage: Stage, sample: Sample): void {
  const { motion, legIndex, clock, justLeft } = draft.progress;
  const isThoughtCarried = hasProblem(draft, 'missedStop');
  const wasUnseen = recentOutageSeconds(motion, UNSEEN_CHANGE_SECONDS) > 0;
  const couldHaveChanged =
    stage.type === 'walk'
      ? // A rider who may not be off yet has not walked to the next vehicle, though it shares this road.
        justLeft === null || wasUnseen || remainingWalkM(stage) <= 2 * AT_STOP_M
      : wasUnseen && isOffLeg(stage, sample);
  if (!couldHaveChanged && !isThoughtCarried) return;
  const isAwaitingIt = isThoughtCarried && stage.type === 'wait';
  const rideIndex = isAwaitingIt ? legIndex : rideIndexFrom(draft, legIndex + 1);
  const ride = rideAt(draft, rideIndex);
  if (!ride) return;
  // A vehicle that is not due for minutes is not the one that the rider is on.
  const mayBeOnEarlierRide = stage.type === 'ride' || justLeft !== null;
  const earlyMs = Date.parse(ride.departAt) - clock.now;
  if (mayBeOnEarlierRide && earlyMs > 2 * MINUTE_MS && earlyMs < 60 * MINUTE_MS) return;
  const leftRide = rideJustLeft(draft);
  // From a red light just short of the stop, the vehicle is only moving up to it.
  if (leftRide && metresBetween(sample, exitCall(leftRide)) <= AT_STOP_M + sample.accuracy) return;

  const track = trackedOnRide(ride, NO_TRACK, sample, motion);
  if (!showsBoarding(ride, track, motion) || (track.offM ?? 0) > 20 + 2 * sample.accuracy) return;
  if (isThoughtCarried && likeliestM(track) < SURELY_CHANGED_M) return;
  const orStillOn = rideStillPossible(draft, stage);
  moveToLeg(draft, rideIndex, sample.time);
  board(draft, ride, { track, orStillOn });
}

function catchUpOnFoot(draft: Draft, stage: Stage, sample: Sample): void {
  const { motion, legIndex } = draft.progress;
  if (recentOutageSeconds(motion, 60) < LONG_OUTAGE_SECONDS || slowSeconds(motion) < 8) return;
  if (!isOffLeg(stage, sample)) return;
  const found = draft.plan.itinerary.legs.findIndex(
    (leg, index) =>
      index > legIndex &&
      (leg.type === 'walk'
        ? isOnWalk(leg, sample)
        : metresBetween(sample, boardingCall(leg)) <= AT_STOP_M),
  );
  if (found >= 0) beginLeg(draft, found);
}

export function catchUp(draft: Draft, stage: Stage, sample: Sample): void {
  if (draft.progress.motion.isRiding) catchUpWithRide(draft, stage, sample);
  else catchUpOnFoot(draft, stage, sample);
}
