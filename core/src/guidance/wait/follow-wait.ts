import { metresBetween } from '../../geo/index.ts';
import type { RideLeg } from '../../model/index.ts';
import { MINUTE_MS, SECOND_MS } from '../../time/index.ts';
import { clearProblem, hasProblem, secondsSince, type Draft } from '../draft.ts';
import { boardingCall, isMetro, rideJustLeft } from '../legs.ts';
import { raise } from '../problems.ts';
import { board } from '../ride/board.ts';
import { rideRouteOf, trackedOnRide } from '../ride/ride-route.ts';
import { BACKWARDS_M } from '../ride/watch-ride.ts';
import { isSurelyCarried, recentOutageSeconds, trailBefore } from '../sensing/motion.ts';
import { notBeyond, surestM } from '../sensing/track.ts';
import type { Motion, Sample, Track } from '../state.ts';
import type { Waiting } from './wait-messages.ts';

const AT_STOP_M = 60;
const AT_STATION_M = 250;
const CREPT_M = 150;
/** Outlasts a jump in the fixes. */
const AWAY_SECONDS = 12;
const QUICKEST_CHANGE_MS = { onKerb: 12 * SECOND_MS, toTrain: 45 * SECOND_MS };
const TRAIN_SPEED = 25;
/** With no fix for this long, the rider is taken to be underground. */
const UNSEEN_SECONDS = 20;
/** With no timetable to go by, or the train far off, the rider takes the first that comes. */
const UNKNOWN_TRAIN_MS = 30 * SECOND_MS;
const LONGEST_PLATFORM_WAIT_MS = 30 * MINUTE_MS;

/** Progress along the line at vehicle speed. */
export function showsBoarding(ride: RideLeg, track: Track, motion: Motion): boolean {
  const sample = motion.last;
  if (!sample || track.offM === null || !motion.isRiding) return false;
  const { callM, exitM } = rideRouteOf(ride);
  const neededM = Math.min(30 + 2 * sample.accuracy, 0.6 * (exitM - callM[0]!));
  return surestM(track) - callM[0]! >= neededM;
}

/** A vehicle can leave the stop straight into a jam, and the alerts must not wait for speed. */
function hasCreptAlong(draft: Draft, { leg, phase }: Waiting, sample: Sample): boolean {
  const { callM, exitM } = rideRouteOf(leg);
  const { jumpedAt } = draft.progress.motion;
  const usualM = Math.max(callM[0]! + CREPT_M, Math.min(callM[1]! - 50, exitM - 100));
  // The shortest rides are over before that.
  const neededM = Math.min(usualM, Math.max(exitM - 40, callM[0]! + 30 + 4 * sample.accuracy));
  return (
    phase.hasBeenAtStop &&
    (phase.track.offM ?? Infinity) <= 2 * sample.accuracy &&
    surestM(phase.track) >= neededM &&
    (jumpedAt === null || secondsSince(draft, jumpedAt) > 120)
  );
}

/** A vehicle that leaves sooner than anyone could change to it is the one that the rider came on. */
function hadTimeToChange(draft: Draft, ride: RideLeg): boolean {
  const { justLeft, motion } = draft.progress;
  if (!justLeft || recentOutageSeconds(motion, 60) > 0) return true;
  const isFromStreet = isMetro(ride) && !isMetro(rideJustLeft(draft));
  const neededMs = QUICKEST_CHANGE_MS[isFromStreet ? 'toTrain' : 'onKerb'];
  return (motion.fastSince ?? Infinity) - justLeft.at >= neededMs;
}

export function followWait(draft: Draft, waiting: Waiting, sample: Sample): void {
  const { leg, phase } = waiting;
  const { motion } = draft.progress;
  const distanceM = metresBetween(sample, boardingCall(leg));
  phase.track = trackedOnRide(leg, phase.track, sample, motion);
  // A line may loop back past the stop, but a rider who waits there has not been round the loop.
  if (distanceM <= AT_STOP_M && !motion.isRiding) {
    phase.track = notBeyond(phase.track, rideRouteOf(leg).callM[0]! + CREPT_M);
  }

  if (!isMetro(leg)) {
    phase.hasBeenAtStop ||= distanceM <= AT_STOP_M;
    const isRiding = showsBoarding(leg, phase.track, motion);
    if ((isRiding || hasCreptAlong(draft, waiting, sample)) && hadTimeToChange(draft, leg)) {
      const orOnFootM = motion.fastSince === null ? distanceM : undefined;
      board(draft, leg, { track: phase.track, orStillOn: rideJustLeft(draft), orOnFootM });
    }
    return;
  }
  const reachM = AT_STATION_M + (TRAIN_SPEED * (sample.time - phase.seenWaitingAt)) / SECOND_MS;
  if (distanceM <= reachM && showsBoarding(leg, phase.track, motion)) {
    // Buses run along the road above the line, and give the same fixes as a train.
    if (hadTimeToChange(draft, leg))
      board(draft, leg, { track: phase.track, orStillOn: rideJustLeft(draft) });
  } else if (distanceM <= AT_STATION_M || (!phase.hasBeenAtStop && phase.track.offM === null)) {
    phase.seenWaitingAt = sample.time;
    phase.hasBeenAtStop ||= distanceM <= AT_STATION_M;
  }
}

/** When a rider who has gone out of sight is taken to leave. */
export function assumedBoardingAt({ phase }: Waiting): number {
  const { departure, seenWaitingAt } = phase;
  return departure && departure.at - seenWaitingAt <= LONGEST_PLATFORM_WAIT_MS
    ? Math.max(departure.at, seenWaitingAt)
    : seenWaitingAt + UNKNOWN_TRAIN_MS;
}

export function followWaitByTime(draft: Draft, waiting: Waiting): void {
  const { leg, phase } = waiting;
  if (!isMetro(leg) || secondsSince(draft, phase.seenWaitingAt) < UNSEEN_SECONDS) return;
  const assumedAt = assumedBoardingAt(waiting);
  const lateMs = draft.progress.clock.now - assumedAt;
  if (lateMs >= 0) board(draft, leg, { assumedAt, isSilent: lateMs > MINUTE_MS });
}

/** Says when the rider is carried, or walks, away from the stop and not along the line. */
export function watchWait(draft: Draft, { leg, phase }: Waiting, sample: Sample): void {
  const { motion, problem } = draft.progress;
  const metres = metresBetween(sample, boardingCall(leg));
  const isAway = hasProblem(draft, 'wrongWay') || hasProblem(draft, 'offRoute');
  if (isAway && metres <= AT_STOP_M) clearProblem(draft);
  if (isMetro(leg) && phase.hasBeenAtStop) return;

  const isAlongLine = (phase.track.offM ?? Infinity) <= 2 * sample.accuracy + 10;
  if (motion.isRiding && metres >= BACKWARDS_M) {
    if (isSurelyCarried(motion) && problem?.kind !== 'wrongWay')
      raise(draft, 'wrongWay', { metres });
  } else if (!isAway && motion.fastSince === null && !isAlongLine) {
    const limitM = (isMetro(leg) ? AT_STATION_M : AT_STOP_M) + 2 * sample.accuracy;
    const before = trailBefore(motion.trail, sample, AWAY_SECONDS);
    const wasAway = before !== undefined && metresBetween(before, boardingCall(leg)) > AT_STOP_M;
    if (metres > limitM && wasAway && secondsSince(draft, motion.slowSince) >= 20) {
      raise(draft, 'offRoute', { metres });
    }
  }
}
