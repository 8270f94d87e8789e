import { metresBetween } from '../../geo/index.ts';
import type { RideLeg } from '../../model/index.ts';
import { sentences } from '../../wording/index.ts';
import { clearProblem, prefaced, say, type Draft, type Message } from '../draft.ts';
import { boardingCall } from '../legs.ts';
import { NO_TRACK } from '../sensing/track.ts';
import type { RidePhase, Track } from '../state.ts';
import { boardingPlace } from '../wait/wait-messages.ts';
import { advance } from './follow-ride.ts';
import { rideLengthMessage, stopsLeft, type Riding } from './ride-messages.ts';
import { rideRouteOf } from './ride-route.ts';

/** A call this near the boarding stop is behind the vehicle before boarding can be seen. */
const SAME_STOP_M = 60;

interface Boarding {
  /** The fixes that showed it. */
  track?: Track;
  /** No fix and no tap showed it: this is when the train should have left. */
  assumedAt?: number;
  /** The ride before, if its vehicle would give the same fixes. */
  orStillOn?: RideLeg;
  /** How far off the stop is, if a rider who has walked past it would give the same fixes. */
  orOnFootM?: number;
  isSilent?: boolean;
}

function boardingMessage(riding: Riding, { assumedAt, orStillOn, orOnFootM }: Boarding): Message {
  const { leg } = riding;
  const length = rideLengthMessage(riding, false);
  const onBoard: Message = (words) => sentences(words.onBoard(words.line(leg.line)), length(words));
  return (words) => {
    if (assumedAt !== undefined) return words.metroAssumed;
    if (orStillOn) {
      return sentences(
        prefaced(() => words.ifChanged, onBoard)(words),
        words.ifStayedOn(words.line(orStillOn.line)),
      );
    }
    if (orOnFootM === undefined) return onBoard(words);
    return sentences(
      prefaced(() => words.ifBoarded(words.line(leg.line)), length)(words),
      words.ifNotBoarded(boardingPlace(leg, words), words.distance(orOnFootM)),
    );
  };
}

export function board(draft: Draft, leg: RideLeg, boarding: Boarding): void {
  const { track, assumedAt, orStillOn, isSilent } = boarding;
  const { progress } = draft;
  const { callM, exitM, hasShape } = rideRouteOf(leg);
  const { now } = progress.clock;
  const sample = track && progress.motion.last;
  const phase: RidePhase = {
    type: 'ride',
    track: track ?? NO_TRACK,
    passedM: callM[0]!,
    leftCall: 0,
    namedCall: 0,
    alert: null,
    alertAt: now,
    anchor: { at: assumedAt ?? now, runMs: 0, isAssumed: assumedAt !== undefined },
    hasToldEstimate: false,
    sighting: sample ? { since: sample.time, fromM: 0, at: sample.time, isTracked: true } : null,
    // On a known road, one fix says little of the next.
    usualOffM: (hasShape ? 0.5 : 1) * (track?.offM ?? 0),
    vehicleCourse: progress.motion.course,
    offSince: null,
    nearestNextM: metresBetween(boardingCall(leg), leg.calls[1]!),
    closestExitM: exitM + SAME_STOP_M,
    atExitSince: null,
    haltedCall: null,
    halt: null,
    askedCall: null,
    isSurelyAboard: false,
  };
  const riding = { leg, phase };
  while (stopsLeft(riding) > 1 && callM[phase.leftCall + 1]! - callM[0]! <= SAME_STOP_M) {
    phase.leftCall += 1;
    phase.nearestNextM = metresBetween(boardingCall(leg), leg.calls[phase.leftCall + 1]!);
  }
  if (sample) advance(draft, riding, sample);
  phase.namedCall = phase.leftCall;
  clearProblem(draft);
  Object.assign(progress, { phase, justLeft: null, reached: null, listed: null });
  if (isSilent) return;
  say(draft, 'board', boardingMessage(riding, boarding), {
    stopId: boardingCall(leg).stopId,
    isTrouble: orStillOn !== undefined,
  });
}
