import { interpolated, metresBetween } from '../../geo/index.ts';
import { SECOND_MS } from '../../time/index.ts';
import { sentences } from '../../wording/index.ts';
import { say, secondsSince, type Draft } from '../draft.ts';
import { exitCall, isBeforeTrain, isMetro, legAt } from '../legs.ts';
import { finishLeg, stageOf } from '../phases.ts';
import { slowSeconds } from '../sensing/motion.ts';
import { NO_TRACK, surestM } from '../sensing/track.ts';
import type { GuidanceState, Sample } from '../state.ts';
import { STATION_MOUTH_M } from '../walk/follow-walk.ts';
import { remainingWalkM } from '../walk/walk-place.ts';
import { advance, followRide, isOnNextWalk } from './follow-ride.ts';
import { keepsWalkingPace } from './on-foot.ts';
import { arrivingMessage, rideLengthMessage, stopsLeft, type Riding } from './ride-messages.ts';
import { rideRouteOf, trackedOnRide } from './ride-route.ts';
import {
  exitExpectedAt,
  exitWindow,
  isEstimated,
  RUNNING_ERROR,
  SIGHTING_SECONDS,
} from './running-times.ts';

/** Fixes that have moved this far along the line come from the sky, not from a station's Wi-Fi. */
const TRACKED_M = 120;
/** Fixes that contradict the running times must keep it up for this long. */
const OVERRULE_SECONDS = 45;
const NEW_PLACE_M = 200;
const SLACK_MS = { early: 25 * SECOND_MS, late: 60 * SECOND_MS };
const STATION_M = 200;

/** Underground, a phone can go on repeating the last place that it knew. */
export function isStaleUnderground(state: GuidanceState, sample: Sample): boolean {
  const { last } = state.progress.motion;
  if (sample.speed || sample.lat !== last?.lat || sample.lon !== last.lon) return false;
  const stage = stageOf(state);
  if (stage.type !== 'walk') {
    return isMetro(stage.leg) && metresBetween(sample, exitCall(stage.leg)) > STATION_M;
  }
  const { legIndex } = state.progress;
  const isComingUp = isMetro(legAt(state, legIndex - 1)) && !stage.phase.track.matched;
  return (
    isComingUp || (isMetro(legAt(state, legIndex + 1)) && remainingWalkM(stage) <= STATION_MOUTH_M)
  );
}

/** How far ahead of its running time a place would put the train, or null if it could not be there. */
function msAheadAt({ leg, phase }: Riding, alongM: number, time: number): number | null {
  const { callM, runMs } = rideRouteOf(leg);
  const elapsedMs = time - phase.anchor.at;
  const aheadMs = interpolated(callM, runMs, alongM) - phase.anchor.runMs - elapsedMs;
  const errorMs = 1.2 * RUNNING_ERROR * elapsedMs;
  return aheadMs <= errorMs + SLACK_MS.early && -aheadMs <= errorMs + SLACK_MS.late
    ? aheadMs
    : null;
}

function hasSurfaced(draft: Draft, { leg, phase }: Riding, sample: Sample): boolean {
  const { motion } = draft.progress;
  const { earliestAt, latestAt } = exitWindow(leg, phase.anchor);

  const isByExit = metresBetween(sample, exitCall(leg)) <= STATION_M || isOnNextWalk(draft, sample);
  // A confident fix can stand still anywhere underground, but it does not walk.
  const isWalking = keepsWalkingPace(motion, 20);
  if (!isByExit) return isWalking && sample.time > latestAt && slowSeconds(motion) >= 45;
  // Only the sky gives a speed. Without one, the train may be a station or two short.
  const isInTheOpen = sample.time >= earliestAt && phase.alert !== null && Boolean(sample.speed);
  const hasStayed =
    sample.time >= exitExpectedAt(leg, phase.anchor) &&
    sample.time - motion.agreedSince >= OVERRULE_SECONDS * SECOND_MS;
  return (
    motion.fastSince === null &&
    (isWalking || (isInTheOpen && slowSeconds(motion) >= 5) || hasStayed || sample.time > latestAt)
  );
}

export function followMetro(draft: Draft, riding: Riding, sample: Sample): void {
  const { leg, phase } = riding;
  const { motion } = draft.progress;
  const { sighting } = phase;
  const isUnbroken =
    sighting !== null &&
    sample.time - sighting.at < SIGHTING_SECONDS * SECOND_MS &&
    (motion.jumpedAt ?? 0) <= sighting.since;
  if (isUnbroken && sighting.isTracked) {
    phase.sighting = { ...sighting, at: sample.time };
    followRide(draft, riding, sample);
    return;
  }

  const track = trackedOnRide(leg, isUnbroken ? phase.track : NO_TRACK, sample, motion);
  phase.track = track;
  phase.sighting = null;
  if (track.offM !== null) {
    const alongM = surestM(track);
    const { since, fromM } = isUnbroken ? sighting : { since: sample.time, fromM: alongM };
    const aheadMs = msAheadAt(riding, alongM, sample.time);
    const isTracked =
      alongM - fromM >= TRACKED_M &&
      motion.isRiding &&
      (aheadMs !== null || sample.time - since >= OVERRULE_SECONDS * SECOND_MS);
    phase.sighting = { since, fromM, at: sample.time, isTracked };
    // A fix that stays put may be a station that the train has left, so it never delays the alerts.
    // Nor does it show that the train has got to the rider's station.
    const isNewPlace =
      !isUnbroken &&
      alongM >= phase.passedM + NEW_PLACE_M &&
      metresBetween(sample, exitCall(leg)) > STATION_M;
    if (isTracked || (isNewPlace && aheadMs !== null && aheadMs >= 0))
      advance(draft, riding, sample);
  }
  if (!phase.sighting?.isTracked && hasSurfaced(draft, riding, sample))
    finishLeg(draft, { isSurelyOff: true });
}

/** Before another train no fix will come, so the running time alone ends the ride. */
export function followMetroByTime(draft: Draft, riding: Riding): void {
  const { leg, phase } = riding;
  if (!isEstimated(draft, riding) || !isBeforeTrain(draft, draft.progress.legIndex)) return;
  const { earliestAt, latestAt } = exitWindow(leg, phase.anchor);
  const isJustAlerted = phase.alert !== null && secondsSince(draft, phase.alertAt) < 30;
  if (draft.progress.clock.now >= latestAt && !isJustAlerted) {
    finishLeg(draft, { at: earliestAt, isEstimated: true });
  }
}

/** The rider's word overrules the estimate, backwards too, and arms the alerts again. */
export function correctStation(draft: Draft, riding: Riding, call: number): void {
  const { leg, phase } = riding;
  const { callM, runMs } = rideRouteOf(leg);
  const station = leg.calls[call];
  if (!station) return;
  phase.anchor = { at: draft.progress.clock.now, runMs: runMs[call]!, isAssumed: false };
  phase.passedM = callM[call]!;
  phase.leftCall = Math.min(call, leg.calls.length - 2);
  phase.namedCall = call;
  phase.sighting = null;
  phase.hasToldEstimate = false;
  if (station === exitCall(leg)) {
    phase.alert = 'arriving';
    phase.alertAt = draft.progress.clock.now;
    say(draft, 'arriving', arrivingMessage(draft, leg), { stopId: station.stopId });
    return;
  }
  phase.alert = stopsLeft(riding) === 1 ? 'getReady' : null;
  say(draft, 'answer', (words) =>
    sentences(words.stationSet(words.name(station.name)), rideLengthMessage(riding, false)(words)),
  );
}
