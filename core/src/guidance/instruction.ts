import { metresBetween } from '../geo/index.ts';
import type { Language } from '../model/index.ts';
import { SPOKEN_WORDS, sentences } from '../wording/index.ts';
import { prefaced, secondsSince, type Message } from './draft.ts';
import type { NearbyPlace } from './events.ts';
import { stageOf } from './phases.ts';
import { problemMessage } from './problems.ts';
import { mayStillBeAboard } from './ride/just-left.ts';
import { rideInstruction } from './ride/ride-messages.ts';
import { isEstimated } from './ride/running-times.ts';
import { likeliestM } from './sensing/track.ts';
import type { GuidanceState } from './state.ts';
import { waitMessage } from './wait/wait-messages.ts';
import { walkInstruction } from './walk/walk-messages.ts';
import { streetAt, walkRouteOf } from './walk/walk-route.ts';

const KNOWN_POSITION_SECONDS = 30;

export const signalLostMessage =
  ({ progress }: GuidanceState): Message =>
  (words) =>
    words.signalLost[progress.phase.type];

/** What to do now, worded afresh: the last cue may be minutes out of date. */
export function currentInstruction(state: GuidanceState): Message {
  const { problem, isSignalLost, status } = state.progress;
  const stage = stageOf(state);
  if (status === 'arrived') return (words) => words.arrived(words.name(stage.leg.toName));
  if (status === 'ended') return (words) => words.ended;
  const ordinary =
    stage.type === 'walk'
      ? walkInstruction(state, stage)
      : stage.type === 'wait'
        ? waitMessage(state, stage, 'at')
        : rideInstruction(state, stage, isEstimated(state, stage));
  const instruction = mayStillBeAboard(state)
    ? prefaced((words) => words.onceOff, ordinary)
    : ordinary;
  return (words) =>
    sentences(
      status === 'paused' && words.paused,
      isSignalLost && signalLostMessage(state)(words),
      problem && problemMessage(state, problem, true)(words),
      (!problem || problem.kind === 'missedVehicle') && instruction(words),
    );
}

const nearbyMessage =
  ({ name, distanceM, fromStreet }: NearbyPlace): Message =>
  (words) =>
    sentences(
      fromStreet && words.onStreet(words.name(fromStreet)),
      words.nearestStop(words.name(name), words.distance(distanceM)),
    );

export const spokenLocation = (nearby: NearbyPlace, lang: Language): string =>
  nearbyMessage(nearby)(SPOKEN_WORDS[lang]);

/** With no connection, the itinerary's own streets and stops still say something. */
function placeFromItinerary(state: GuidanceState): Message {
  const { last } = state.progress.motion;
  if (!last || secondsSince(state, last.time) > KNOWN_POSITION_SECONDS) {
    return (words) => words.positionUnknown;
  }
  const stage = stageOf(state);
  const isOnPath = stage.type === 'walk' && stage.phase.track.offM !== null;
  const street = isOnPath ? streetAt(walkRouteOf(stage.leg), likeliestM(stage.phase.track)) : null;
  const [nearest] = state.plan.itinerary.legs
    .flatMap((leg) => (leg.type === 'ride' ? leg.calls : []))
    .map((call) => ({ name: call.name, metres: metresBetween(last, call) }))
    .sort((a, b) => a.metres - b.metres);
  return (words) =>
    sentences(
      street && words.onStreet(words.name(street)),
      nearest && words.nearestOnRoute(words.name(nearest.name), words.distance(nearest.metres)),
    );
}

export function whereAmIMessage(state: GuidanceState, nearby: NearbyPlace | undefined): Message {
  const stage = stageOf(state);
  // A position from underground would name a stop that the train is nowhere near.
  const isUnderground = stage.type === 'ride' && isEstimated(state, stage);
  const place = nearby ? nearbyMessage(nearby) : placeFromItinerary(state);
  return (words) => sentences(!isUnderground && place(words), currentInstruction(state)(words));
}
