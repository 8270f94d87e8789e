import { interpolated, metresBetween } from '../../geo/index.ts';
import { SECOND_MS } from '../../time/index.ts';
import { sentences } from '../../wording/index.ts';
import { say, secondsSince, type Draft } from '../draft.ts';
import { exitCall, isBeforeTrain } from '../legs.ts';
import { finishLeg } from '../phases.ts';
import { slowSeconds } from '../sensing/motion.ts';
import { NO_TRACK, surestM } from '../sensing/track.ts';
import type { Sample } from '../state.ts';
import { advance, followRide, isOnNextWalk } from './follow-ride.ts';
import { keepsWalkingPace } from './on-foot.ts';
import { rideLengthMessage, stopsLeft, type Riding } from './ride-messages.ts';
import { rideRouteOf, trackedOnRide } from './ride-route.ts';
import { exitWindow, isEstimated, RUNNING_ERROR, SIGHTING_SECONDS } from './running-times.ts';

/** Fixes that have moved this far along the line come from the sky, not from a station's Wi-Fi. */
const TRACKED_M = 120;
/** Moving fixes that contradict the running times must keep it up for this long. */
const OVERRULE_SECONDS = 45;
const NEW_PLACE_M = 200;
const SLACK_MS = { early: 25 * SECOND_MS, late: 60 * SECOND_MS };
const STATION_M = 200;

/** Could the train be there now, by the running time since it was last placed? */
function isReachable({ leg, phase }: Riding, alongM: number, time: number): boolean {
  const { callM, runMs } = rideRouteOf(leg);
  const elapsedMs = time - phase.anchor.at;
  const aheadMs = interpolated(callM, runMs, alongM) - phase.anchor.runMs - elapsedMs;
  const errorMs = 1.2 * RUNNING_ERROR * elapsedMs;
  return aheadMs <= errorMs + SLACK_MS.early && -aheadMs <= errorMs + SLACK_MS.late;
}

function hasSurfaced(draft: Draft, { leg, phase }: Riding, sample: Sample): boolean {
  const { motion } = draft.progress;
  const { earliestAt, latestAt } = exitWindow(leg, phase.anchor);

  const isByExit = metresBetween(sample, exitCall(leg)) <= STATION_M || isOnNextWalk(draft, sample);
  // A confident fix can stand still anywhere underground, but it does not walk.
  const isWalking = keepsWalkingPace(motion, 20);
  if (!isByExit) return isWalking && sample.time > latestAt && slowSeconds(motion) >= 45;
  const hasHadTime = sample.time >= earliestAt && phase.alert !== null;
  return (
    motion.fastSince === null &&
    (isWalking || (hasHadTime && slowSeconds(motion) >= 5) || sample.time > latestAt)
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
    const isPlausible = isReachable(riding, alongM, sample.time);
    const isTracked =
      alongM - fromM >= TRACKED_M &&
      motion.isRiding &&
      (isPlausible || sample.time - since >= OVERRULE_SECONDS * SECOND_MS);
    phase.sighting = { since, fromM, at: sample.time, isTracked };
    // A fix that stays put counts once: it may be a station that the train has long left.
    const isNewPlace = !isUnbroken && alongM >= phase.passedM + NEW_PLACE_M;
    if (isTracked || (isPlausible && isNewPlace)) advance(draft, riding, sample);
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
    say(draft, 'arriving', (words) => words.arriving(words.name(station.name)), {
      stopId: station.stopId,
    });
    return;
  }
  phase.alert = stopsLeft(riding) === 1 ? 'getReady' : null;
  say(draft, 'answer', (words) =>
    sentences(words.stationSet(words.name(station.name)), rideLengthMessage(riding, false)(words)),
  );
}
