import { metresBetween } from '../geo/index.ts';
import { SECOND_MS } from '../time/index.ts';
import { catchUp } from './catch-up.ts';
import { clearProblem, hasProblem, say, secondsSince, type Draft } from './draft.ts';
import type { Fix } from './events.ts';
import { signalLostMessage } from './instruction.ts';
import { exitCall, isLastLeg, isMetro, legAt, plannedMs, rideJustLeft } from './legs.ts';
import { beginLeg, finishLeg, stageOf, type Stage } from './phases.ts';
import { askBackend, startingPoint } from './problems.ts';
import { announceRide, ARRIVING_M, reassureRide } from './ride/announce-ride.ts';
import { announceUnseenRide, announceUnseenTrain } from './ride/announce-unseen.ts';
import { followMetro, followMetroByTime, isStaleUnderground } from './ride/follow-metro.ts';
import { followHaltAtExit, followRide, followRideOutOfSight } from './ride/follow-ride.ts';
import { forgetRideLeft, mayStillBeAboard } from './ride/just-left.ts';
import { keepsWalkingPace } from './ride/on-foot.ts';
import { isEstimated } from './ride/running-times.ts';
import { isCarriedPast, reportMissedStop, watchRide } from './ride/watch-ride.ts';
import { timedFixes } from './sensing/clock.ts';
import { isSurelyCarried, sampleOf, withSample } from './sensing/motion.ts';
import type { GuidanceState, Sample } from './state.ts';
import { announceWait } from './wait/announce-wait.ts';
import { followWait, followWaitByTime, watchWait } from './wait/follow-wait.ts';
import { announceWalk, warnAhead } from './walk/announce-walk.ts';
import { followWalk, followWalkByTime } from './walk/follow-walk.ts';
import { watchWalk } from './walk/watch-walk.ts';

// Each fix moves the rider along (follow). Only once a whole batch is in is anything said about
// the place reached (announce), so that a late batch does not voice what is already behind.

/** By phase: the worst fix that is used, the oldest that is spoken of, and the silence that is a lost signal. */
const LIMITS = {
  walk: { accuracyM: 50, freshSeconds: 10, lostSeconds: 30 },
  wait: { accuracyM: 100, freshSeconds: 20, lostSeconds: 120 },
  ride: { accuracyM: 100, freshSeconds: 20, lostSeconds: 45 },
};
const REACHED_CARD_SECONDS = 12;

/** After a missed stop, the trip goes on from wherever the rider next walks. */
function followCarriedRider(draft: Draft, stage: Stage, sample: Sample): void {
  const { progress } = draft;
  // A turning loop that the feed does not draw passes the stop and then comes round to it.
  const isBackAtStop =
    stage.type === 'ride' &&
    progress.motion.fastSince === null &&
    metresBetween(sample, exitCall(stage.leg)) <= ARRIVING_M;
  if (isBackAtStop) return clearProblem(draft);
  if (!keepsWalkingPace(progress.motion, 30)) return;
  if (stage.type !== 'ride') beginLeg(draft, progress.legIndex);
  else if (!isLastLeg(draft)) finishLeg(draft, { isSurelyOff: true });
  else if (!progress.ask && secondsSince(draft, progress.askFailedAt) > 30)
    askBackend(draft, 'plan', { isByRider: false });
}

function follow(draft: Draft, sample: Sample): void {
  const stage = stageOf(draft);
  if (hasProblem(draft, 'missedStop')) followCarriedRider(draft, stage, sample);
  else if (stage.type === 'walk') followWalk(draft, stage, sample);
  else if (stage.type === 'wait') followWait(draft, stage, sample);
  else if (isMetro(stage.leg)) followMetro(draft, stage, sample);
  else followRide(draft, stage, sample);
  const isSameStage = draft.progress.phase === stage.phase;
  const isBlind = stage.type === 'ride' && isEstimated(draft, stage);
  if (isSameStage && !isBlind) catchUp(draft, stage, sample);
}

export function takeFixes(draft: Draft, batch: readonly Fix[]): void {
  const { progress } = draft;
  const { clock, fixes } = timedFixes(progress.clock, batch);
  progress.clock = clock;
  for (const fix of fixes) {
    const sample = sampleOf(fix);
    if (sample.accuracy > LIMITS[progress.phase.type].accuracyM) continue;
    if (isStaleUnderground(draft, sample)) continue;
    const before = progress.motion.last;
    progress.motion = withSample(progress.motion, sample);
    const { last } = progress.motion;
    if (last && last !== before && progress.status !== 'arrived') follow(draft, last);
  }
}

/** Underground, and until the first fix after coming up, silence is to be expected. */
export function expectsFixes(state: GuidanceState): boolean {
  const stage = stageOf(state);
  if (stage.type !== 'walk') return !isMetro(stage.leg);
  const isComingUp =
    isMetro(legAt(state, state.progress.legIndex - 1)) && !stage.phase.track.matched;
  return (
    !isComingUp ||
    secondsSince(state, stage.phase.since) > 5 * 60 + plannedMs(stage.leg) / SECOND_MS
  );
}

function watchSignal(draft: Draft): void {
  const { progress } = draft;
  const { phase, motion, startedAt, clock } = progress;
  const quietSeconds = secondsSince(draft, motion.last?.time ?? (startedAt ?? 0) + clock.aheadMs);
  const { freshSeconds, lostSeconds } = LIMITS[phase.type];
  if (progress.isSignalLost && quietSeconds <= freshSeconds) {
    progress.isSignalLost = false;
    if (expectsFixes(draft)) say(draft, 'signalBack', (words) => words.signalBack);
  } else if (!expectsFixes(draft)) {
    progress.isSignalLost = false;
  } else if (!progress.isSignalLost && quietSeconds >= lostSeconds) {
    progress.isSignalLost = true;
    say(draft, 'signalLost', signalLostMessage(draft));
  }
}

function followTime(draft: Draft): void {
  const { progress } = draft;
  // After a long sleep, several stages can have run out.
  for (let phase; phase !== progress.phase && progress.status !== 'arrived';) {
    phase = progress.phase;
    const stage = stageOf(draft);
    // A rider who is being carried on is neither walking nor waiting.
    if (stage.type !== 'ride' && hasProblem(draft, 'missedStop')) break;
    if (stage.type === 'walk') followWalkByTime(draft, stage);
    else if (stage.type === 'wait') followWaitByTime(draft, stage);
    else followHaltAtExit(draft, stage);
    if (stage.type !== 'ride' || phase !== progress.phase) continue;
    if (isMetro(stage.leg)) followMetroByTime(draft, stage);
    else followRideOutOfSight(draft, stage);
  }
  forgetRideLeft(draft);
  if (secondsSince(draft, progress.reached?.at ?? null) > REACHED_CARD_SECONDS)
    progress.reached = null;
  if (progress.ask && !progress.ask.from) {
    progress.ask = { ...progress.ask, from: startingPoint(draft), at: progress.clock.now };
  }
}

function announcePlace(draft: Draft, stage: Stage, sample: Sample): void {
  const { justLeft, motion } = draft.progress;
  const leftRide = rideJustLeft(draft);
  // Fixes that leap back onto a walker's path look like a burst of speed.
  const mayBeLeap =
    stage.type === 'walk' &&
    stage.phase.track.offM !== null &&
    sample.speed === null &&
    !isSurelyCarried(motion);
  if (justLeft && leftRide && !mayBeLeap && isCarriedPast(draft, leftRide, sample)) {
    reportMissedStop(draft, justLeft.legIndex, leftRide);
  }
  if (hasProblem(draft, 'missedStop')) return;
  if (stage.type === 'wait') return watchWait(draft, stage, sample);
  if (stage.type === 'ride') {
    watchRide(draft, stage, sample);
    return announceRide(draft, stage, sample);
  }
  // Turns and crossings mean nothing to someone who is still being carried.
  if (motion.isRiding && justLeft) return;
  // A kerb is warned of in any case, but which way a vehicle is creeping is not the rider's doing.
  if (mayStillBeAboard(draft)) return warnAhead(draft, stage, sample);
  watchWalk(draft, stage, sample);
  announceWalk(draft, stage, sample);
}

/** What time alone changes, and what there is to say of the place reached. */
export function settle(draft: Draft): void {
  const { progress } = draft;
  followTime(draft);
  if (progress.status !== 'active') return;
  watchSignal(draft);

  const stage = stageOf(draft);
  const { last } = progress.motion;
  const isFresh =
    last !== null && secondsSince(draft, last.time) <= LIMITS[stage.type].freshSeconds;
  const isUnderground = stage.type === 'ride' && isEstimated(draft, stage);
  if (isFresh && !isUnderground) announcePlace(draft, stage, last);
  if (stage.type === 'wait') announceWait(draft, stage);
  if (stage.type !== 'ride' || hasProblem(draft, 'missedStop')) return;
  if (isUnderground) return announceUnseenTrain(draft, stage);
  announceUnseenRide(draft, stage);
  if (isFresh) reassureRide(draft, stage);
}
