import { metresBetween } from '../../geo/index.ts';
import { SECOND_MS } from '../../time/index.ts';
import { roundedMetres } from '../../wording/index.ts';
import { secondsSince, type Draft } from '../draft.ts';
import { isLastLeg, isMetro, isMetroChange, isNearStation, legAt, plannedMs } from '../legs.ts';
import { finishLeg } from '../phases.ts';
import { mayStillBeAboard } from '../ride/just-left.ts';
import { hasStoodFor } from '../sensing/motion.ts';
import { likeliestM, offSinceAfter, surestM } from '../sensing/track.ts';
import type { Sample } from '../state.ts';
import { remainingWalkM, trackedOnWalk, type Walking } from './walk-place.ts';
import { walkRouteOf } from './walk-route.ts';

const ARRIVAL_M = 20;
const ENTRANCE_ARRIVAL_M = 10;
/** A crossing is behind the rider this far past its near kerb. */
const CROSSED_M = 8;
/** Losing the signal this near a station means that the rider has gone down. */
export const STATION_MOUTH_M = 60;
/** Longer than an everyday gap in the fixes. A crossing yet to be warned of is worth a longer wait. */
const GONE_DOWN_SECONDS = { clear: 28, beforeCrossing: 75 };
const GONE_INDOORS_SECONDS = 20;
const LAST_FIX_ERROR_M = 150;
/** A rider who has stayed by the stop for this long has got off. */
const STEPPING_OFF_SECONDS = 45;

/** Counts down freely, but goes up only for more than a fix's wobble. */
function steadyDistance(shownM: number, metres: number): number {
  const rounded = roundedMetres(metres);
  return rounded <= shownM || roundedMetres(metres - 15) > shownM ? rounded : shownM;
}

export function placeOnWalk(draft: Draft, walking: Walking, sample: Sample): void {
  const { phase } = walking;
  phase.track = trackedOnWalk(draft, walking, sample);
  phase.offSince = offSinceAfter(phase, draft.progress.motion, sample);
  phase.furthestM = Math.max(phase.furthestM, surestM(phase.track));
  phase.shownM = steadyDistance(phase.shownM, remainingWalkM(walking));
}

const hasCrossedBy = ({ leg }: Walking, alongM: number): boolean => {
  const { path, lastCrossingM } = walkRouteOf(leg);
  return alongM >= Math.min(lastCrossingM + CROSSED_M, path.lengthM - 2);
};

function isAtEnd(draft: Draft, walking: Walking, sample: Sample): boolean {
  const { leg, phase } = walking;
  const { end } = walkRouteOf(leg);
  const { motion } = draft.progress;
  const isFinal = isLastLeg(draft);
  const radiusM = isFinal && leg.toDoorway ? ENTRANCE_ARRIVAL_M : ARRIVAL_M;
  const distanceM = metresBetween(sample, end);
  if (phase.track.offM === null || motion.fastSince !== null) return false;
  // Where a walk crosses and comes back, a fix on the near side also fits the far one.
  const isNear = distanceM <= radiusM && remainingWalkM(walking) <= radiusM + 5;
  if (isNear && hasCrossedBy(walking, surestM(phase.track))) return true;

  // Standing within the fix's own error of the end is as near as this phone can show.
  const errorM = Math.min(2 * ARRIVAL_M, (isFinal ? 1.5 : 3) * sample.accuracy);
  return (
    Math.max(distanceM, remainingWalkM(walking)) <= errorM &&
    hasCrossedBy(walking, likeliestM(phase.track) + CROSSED_M / 2) &&
    hasStoodFor(motion, 20)
  );
}

export function followWalk(draft: Draft, walking: Walking, sample: Sample): void {
  placeOnWalk(draft, walking, sample);
  if (!isAtEnd(draft, walking, sample)) return;
  const isAtDoors =
    mayStillBeAboard(draft) && secondsSince(draft, walking.phase.since) < STEPPING_OFF_SECONDS;
  const { path, lastCrossingM } = walkRouteOf(walking.leg);
  const isStepAlongKerb = !isLastLeg(draft) && path.lengthM <= ARRIVAL_M && lastCrossingM < 0;
  if (!isAtDoors || isStepAlongKerb) finishLeg(draft, { isAtDoors });
}

function goneDownSeconds({ leg, phase }: Walking): number {
  const hasUnwarnedCrossing = walkRouteOf(leg).prompts.some(
    ({ kind, atM }, index) =>
      kind === 'crossing' && atM > likeliestM(phase.track) && !phase.warned.includes(index),
  );
  return GONE_DOWN_SECONDS[hasUnwarnedCrossing ? 'beforeCrossing' : 'clear'];
}

function followWalkToTrain(draft: Draft, walking: Walking, quietSeconds: number): void {
  const { legIndex, motion, clock } = draft.progress;
  const { leg, phase } = walking;
  const { matched } = phase.track;
  const mayHaveNoFix =
    isMetroChange(draft, legIndex) || (legIndex > 0 && isNearStation(draft, legIndex));
  if (mayHaveNoFix && !matched) {
    const walkedAt = phase.since + Math.max(plannedMs(leg), goneDownSeconds(walking) * SECOND_MS);
    // Assuming too early a train makes the alerts early; too late a train would lose them.
    const readyAt = phase.since + plannedMs(leg) / 2;
    if (clock.now >= walkedAt) finishLeg(draft, { at: readyAt, isEstimated: true });
    return;
  }
  if (!matched || !motion.last || remainingWalkM(walking) > STATION_MOUTH_M) return;
  // The last fix before going down is often the worst, and off the path.
  const isByStation = metresBetween(motion.last, walkRouteOf(leg).end) <= LAST_FIX_ERROR_M;
  if (isByStation && quietSeconds >= goneDownSeconds(walking)) {
    finishLeg(draft, { at: matched.time });
  }
}

/** Underground or indoors, no fix will show that the walk is over. */
export function followWalkByTime(draft: Draft, walking: Walking): void {
  const { legIndex, motion } = draft.progress;
  const { last } = motion;
  const quietSeconds = secondsSince(draft, last?.time ?? null);
  if (isMetro(legAt(draft, legIndex + 1))) return followWalkToTrain(draft, walking, quietSeconds);
  if (last && quietSeconds >= GONE_INDOORS_SECONDS && isAtEnd(draft, walking, last))
    finishLeg(draft);
}
