import { bearingBetween, pointAlong } from '../../geo/index.ts';
import {
  doorwayText,
  sentences,
  settingOffText,
  stationText,
  type CueWords,
} from '../../wording/index.ts';
import type { Message } from '../draft.ts';
import { exitCall, isMetro, isMetroChange, legAt, rideAt } from '../legs.ts';
import { stopCalled } from '../ride/ride-messages.ts';
import { likeliestM } from '../sensing/track.ts';
import type { GuidanceState } from '../state.ts';
import { detailOf, promptMessage } from './prompt-messages.ts';
import {
  crossingsBy,
  mayHaveCrossingLeft,
  nextPrompt,
  remainingWalkM,
  type Walking,
} from './walk-place.ts';
import { streetAt, walkRouteOf } from './walk-route.ts';
import { askedWayOn, isClearOfTurns, sureWayOn, turnJustMadeM } from './walk-way.ts';

/** A stop's shelter and kerb reach about this far. */
const WITHIN_STOP_M = 10;
const BY_EXIT_M = 20;

export function walkTarget(state: GuidanceState, { leg }: Walking, words: CueWords): string {
  const ride = rideAt(state, state.progress.legIndex + 1);
  return ride ? stopCalled(ride, leg.toName, words) : words.name(leg.toName);
}

const withName = <T extends { name?: string }>(thing: T, words: CueWords): T => ({
  ...thing,
  name: thing.name && words.name(thing.name),
});

/** A change inside one station has no doorway, and needs none. */
const isIndoors = (state: GuidanceState, { leg }: Walking): boolean =>
  isMetroChange(state, state.progress.legIndex) && !leg.fromDoorway && !leg.toDoorway;

export const stationEntranceMessage =
  (state: GuidanceState, walking: Walking): Message =>
  (words) => {
    const { toDoorway } = walking.leg;
    if (toDoorway) return doorwayText(withName(toDoorway, words), 'in', words.lang);
    return isIndoors(state, walking) ? '' : stationText('entranceUnmapped', words.lang);
  };

function stationExitText(state: GuidanceState, { leg }: Walking, words: CueWords): string | false {
  if (leg.fromDoorway?.kind === 'station') {
    return doorwayText(withName(leg.fromDoorway, words), 'out', words.lang);
  }
  const ride = rideAt(state, state.progress.legIndex - 1);
  // A new walk follows the same train, but starts in the street.
  const isFromTrain = !!ride && isMetro(ride) && leg.stopIds.includes(exitCall(ride).stopId);
  return isFromTrain && stationText('exitUnmapped', words.lang);
}

export function walkStartMessage(state: GuidanceState, walking: Walking): Message {
  const { leg, phase } = walking;
  const route = walkRouteOf(leg);
  const alongM = likeliestM(phase.track);
  const direction = askedWayOn(state, walking);
  const street = streetAt(route, alongM + 1);
  const bearing = bearingBetween(
    pointAlong(route.path, alongM),
    pointAlong(route.path, alongM + 10),
  );
  const isToStation = isMetro(legAt(state, state.progress.legIndex + 1));
  return (words) => {
    const target = walkTarget(state, walking, words);
    if (isIndoors(state, walking)) {
      return sentences(`${words.walkTo(target)}.`, stationText('changeInside', words.lang));
    }
    const named = street ? words.name(street) : undefined;
    return sentences(
      alongM < BY_EXIT_M && stationExitText(state, walking, words),
      words.walkStart(target, words.distance(remainingWalkM(walking))),
      direction
        ? words.wayIs(direction)
        : remainingWalkM(walking) > 10 &&
            settingOffText({ kind: 'straight', street: named }, bearing, words.lang),
      !isToStation &&
        leg.streetSide &&
        leg.streetSide !== 'unknown' &&
        words.stopSide(leg.streetSide),
    );
  };
}

export function walkOnMessage(state: GuidanceState, walking: Walking): Message {
  const direction = isClearOfTurns(walking) ? sureWayOn(state, walking) : null;
  const street = streetAt(walkRouteOf(walking.leg), likeliestM(walking.phase.track));
  // At a kerb, "Keep going" would be an order to cross.
  const mayGoOn = direction === 'ahead' && crossingsBy(state, walking).length === 0;
  return (words) =>
    sentences(
      mayGoOn &&
        words.keepGoing(street && street !== walking.leg.toName ? words.name(street) : null),
      direction && direction !== 'ahead' && words.wayIs(direction),
      words.distanceTo(walkTarget(state, walking, words), words.distance(walking.phase.shownM)),
    );
}

/** For Repeat: where the walk leads, which way, and what comes next on it. */
export function walkInstruction(state: GuidanceState, walking: Walking): Message {
  const prompt = nextPrompt(walking, turnJustMadeM(state, walking));
  const distanceM = prompt ? prompt.atM - likeliestM(walking.phase.track) : 0;
  const kerb = crossingsBy(state, walking)
    .filter(({ atM }) => atM < (prompt?.atM ?? Infinity))
    .pop();
  return (words) =>
    sentences(
      kerb && words.byCrossing(detailOf(kerb.step, words)),
      walkStartMessage(state, walking)(words),
      prompt && promptMessage(prompt, distanceM)(words),
    );
}

/** A walk counts as over a little short of its end, and so perhaps before its last crossing. */
export function lastMetresMessage(
  state: GuidanceState,
  walking: Walking,
  isInSight: boolean,
): Message {
  const isByKerb = mayHaveCrossingLeft(state, walking);
  const metres = remainingWalkM(walking);
  const isToStop = rideAt(state, state.progress.legIndex + 1) !== undefined;
  return (words) =>
    isByKerb
      ? words.ifNotCrossed
      : sentences(
          isToStop &&
            isInSight &&
            metres > WITHIN_STOP_M &&
            words.furtherOn(words.distance(metres)),
        );
}
