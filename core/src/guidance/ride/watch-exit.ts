import { bearingAlong, bearingBetween, metresBetween, turnBetween } from '../../geo/index.ts';
import { clearProblem, say, secondsSince, type Draft } from '../draft.ts';
import { exitCall, isMetro } from '../legs.ts';
import { raise } from '../problems.ts';
import { likeliestM } from '../sensing/track.ts';
import type { Motion, Sample } from '../state.ts';
import { walkedStretch, type Stretch } from './even-pace.ts';
import { EARLY_EXIT_M } from './follow-ride.ts';
import { hasWalkedAway, ON_FOOT_SECONDS } from './on-foot.ts';
import { stopsLeft, type Riding } from './ride-messages.ts';
import { rideRouteOf } from './ride-route.ts';

// A vehicle that creeps evenly gives the same fixes as a walker in its lane. So a rider is told
// that they have left only where no vehicle could be, and otherwise is asked.

/** This near their stop a rider is at the door, and may be let off in a queue. */
const NEAR_END_M = 500;
const BY_STOP_M = 20;
/** Longer than a stop and a red light together. */
const LONG_HALT_SECONDS = 150;
const OFF_ROAD = { degrees: 25, watchSeconds: 40 };
/** How far from the line a pavement is, and by how many errors of the vehicle's own fixes it must stand out. */
const PAVEMENT = { nearestM: 4, furthestM: 10, errors: 8 };

/** The stretch leads away from a stop where the vehicle halted, and so opened its doors. */
function leadsFromStop({ leg, phase }: Riding, { from }: Stretch, sample: Sample): boolean {
  if (phase.haltedCall === null || phase.haltedCall === 0) return false;
  const call = leg.calls[phase.haltedCall]!;
  const fromM = metresBetween(call, from);
  const isLeaving = metresBetween(call, sample) - fromM >= metresBetween(from, sample) / 2;
  return isLeaving && fromM <= BY_STOP_M + from.accuracy;
}

/** The stretch leads off the road, so a few more fixes may remove the doubt. */
function isWorthWatching({ leg, phase }: Riding, { from }: Stretch, sample: Sample): boolean {
  const road = bearingAlong(rideRouteOf(leg).path, likeliestM(phase.track));
  return Math.abs(turnBetween(road, bearingBetween(from, sample))) > OFF_ROAD.degrees;
}

function isBesideRoad({ leg, phase }: Riding, { jitterM }: Motion): boolean {
  const offM = phase.track.offM ?? 0;
  // Further from a straight line between stops, it is the road that has bent.
  if (rideRouteOf(leg).isChord[phase.leftCall] && offM > PAVEMENT.furthestM) return false;
  return offM >= Math.max(PAVEMENT.nearestM, PAVEMENT.errors * Math.max(phase.usualOffM, jitterM));
}

function mayHaveLeft(
  draft: Draft,
  riding: Riding,
  stretch: Stretch | null,
  sample: Sample,
): boolean {
  const { leg, phase } = riding;
  // A rider who has got off may well stand still, and wait to be told the way.
  if (!stretch)
    return (
      Boolean(phase.haltedCall) &&
      secondsSince(draft, phase.halt?.since ?? null) >= LONG_HALT_SECONDS
    );
  const slowFor = secondsSince(draft, draft.progress.motion.slowSince);
  if (isWorthWatching(riding, stretch, sample) && slowFor < OFF_ROAD.watchSeconds) return false;
  const isNearEnd = stopsLeft(riding) === 1 || metresBetween(sample, exitCall(leg)) <= NEAR_END_M;
  return leadsFromStop(riding, stretch, sample) || (stretch.isEven && isNearEnd);
}

export function takeBackExit(draft: Draft): void {
  const { problem, motion } = draft.progress;
  if (problem?.kind !== 'earlyExit' || !motion.isRiding) return;
  clearProblem(draft);
  if (problem.cause !== 'unsure') say(draft, 'onRoute', (words) => words.stillOnBoard);
}

export function watchForExit(draft: Draft, riding: Riding, sample: Sample): void {
  const { leg, phase } = riding;
  const { motion, problem } = draft.progress;
  const metres = metresBetween(sample, exitCall(leg));
  const isTold = problem?.kind === 'earlyExit' && problem.cause !== 'unsure';
  if (isTold || metres <= EARLY_EXIT_M || phase.isSurelyAboard || isMetro(leg)) return;

  const unseenSeconds = secondsSince(draft, sample.time);
  const stretch = walkedStretch(motion, unseenSeconds);
  const isOnPavement =
    stretch?.isEven && unseenSeconds < ON_FOOT_SECONDS / 3 && isBesideRoad(riding, motion);
  if (isOnPavement || hasWalkedAway(motion, riding, ON_FOOT_SECONDS)) {
    return raise(draft, 'earlyExit', { metres });
  }

  const call = phase.haltedCall ?? phase.leftCall;
  if (problem || phase.askedCall === call || !mayHaveLeft(draft, riding, stretch, sample)) return;
  phase.askedCall = call;
  raise(draft, 'earlyExit', { metres, cause: 'unsure' });
}
