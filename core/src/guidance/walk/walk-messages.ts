import { bearingBetween, pointAlong } from '../../geo/index.ts';
import type { WalkStep } from '../../model/index.ts';
import {
  crossingDetail,
  doorwayText,
  featureName,
  sentences,
  settingOffText,
  stationText,
  turnDetail,
  withoutCapital,
  type CueWords,
} from '../../wording/index.ts';
import type { Message } from '../draft.ts';
import { isMetro, isMetroChange, legAt, rideAt } from '../legs.ts';
import { stopCalled } from '../ride/ride-messages.ts';
import { likeliestM } from '../sensing/track.ts';
import type { GuidanceState } from '../state.ts';
import { remainingWalkM, type Walking } from './walk-place.ts';
import { JUST_PASSED_M, promptFrom, streetAt, walkRouteOf, type Prompt } from './walk-route.ts';
import { isClearOfTurns, sureWayOn, wayOn } from './walk-way.ts';

/** Closer than this, a distance says less than the fix's error. */
const TOO_CLOSE_TO_MEASURE_M = 7.5;

export function walkTarget(state: GuidanceState, { leg }: Walking, words: CueWords): string {
  const ride = rideAt(state, state.progress.legIndex + 1);
  return ride ? stopCalled(ride, leg.toName, words) : words.name(leg.toName);
}

const withName = <T extends { name?: string }>(thing: T, words: CueWords): T => ({
  ...thing,
  name: thing.name && words.name(thing.name),
});

export const wayInMessage =
  ({ leg }: Walking): Message =>
  (words) =>
    leg.toDoorway ? doorwayText(withName(leg.toDoorway, words), 'in', words.lang) : '';

export function walkStartMessage(state: GuidanceState, walking: Walking): Message {
  const { leg, phase } = walking;
  const route = walkRouteOf(leg);
  const alongM = likeliestM(phase.track);
  const direction = wayOn(state, walking);
  const street = streetAt(route, alongM + 1);
  const bearing = bearingBetween(
    pointAlong(route.path, alongM),
    pointAlong(route.path, alongM + 10),
  );
  const isIndoors = isMetroChange(state, state.progress.legIndex) && !leg.fromDoorway;
  const isToStation = isMetro(legAt(state, state.progress.legIndex + 1));
  return (words) => {
    const target = walkTarget(state, walking, words);
    if (isIndoors) {
      return sentences(`${words.walkTo(target)}.`, stationText('changeInside', words.lang));
    }
    const named = street ? words.name(street) : undefined;
    return sentences(
      leg.fromDoorway?.kind === 'station' &&
        alongM < 20 &&
        doorwayText(withName(leg.fromDoorway, words), 'out', words.lang),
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

/** What the map says of a step, without its kind. A step with no such facts has only its own text. */
function detailOf(step: WalkStep, words: CueWords): string {
  const named = { ...step, street: step.street && words.name(step.street) };
  if (step.kind === 'turn' && step.turn) return turnDetail(named, words.lang);
  if (step.feature) return withoutCapital(featureName(step.feature, words.lang));
  const mapped = step.kind === 'crossing' ? crossingDetail(named, words.lang) : '';
  if (mapped || (step.atM !== undefined && step.kind !== 'turn')) return mapped;
  return words.name(step.instruction).replace(/[.\s]+$/, '');
}

function laterStep(step: WalkStep, earlier: WalkStep[], words: CueWords): string {
  const detail = detailOf(step, words);
  if (step.kind !== 'crossing') return detail && `${words.next(withoutCapital(detail))}.`;
  const isSecond = earlier.some(({ kind }) => kind === 'crossing');
  return `${words.next(isSecond ? words.anotherCrossing : words.theCrossing)}${detail && `: ${detail}`}.`;
}

function openingOf(prompt: Prompt, words: CueWords): string {
  const { feature } = prompt.steps[0]!;
  if (prompt.kind === 'feature' && feature) {
    return words.featureAhead(featureName(feature, words.lang));
  }
  if (prompt.kind === 'noPavement') return words.noPavementAhead;
  return prompt.kind === 'crossing' ? words.crossingAhead : words.turnAhead;
}

/**
 * With no distance, it is the text of a label that must not change with every fix. `beyond` is a
 * nearer point that the rider has heard of and not yet reached, so that the two are not confused.
 */
export const promptMessage =
  (prompt: Prompt, distanceM: number | null, beyond?: 'crossing' | 'turn'): Message =>
  (words) => {
    const [first, ...rest] = prompt.steps as [WalkStep, ...WalkStep[]];
    const isMeasured = distanceM !== null && distanceM >= TOO_CLOSE_TO_MEASURE_M;
    const opening = [
      openingOf(prompt, words),
      isMeasured && words.inDistance(words.distance(distanceM)),
      beyond && words.afterPoint[beyond],
    ]
      .filter(Boolean)
      .join(', ');
    const later = rest.map((step, index) =>
      laterStep(step, prompt.steps.slice(0, index + 1), words),
    );
    if (prompt.kind === 'noPavement' || prompt.kind === 'feature') {
      const length = first.lengthM ? words.forDistance(words.distance(first.lengthM)) : null;
      return sentences(
        `${opening}.`,
        length,
        prompt.kind === 'noPavement' && words.takeCare,
        ...later,
      );
    }
    const detail = detailOf(first, words);
    return first.kind === prompt.kind || !detail
      ? sentences(`${opening}${detail && `: ${detail}`}.`, ...later)
      : sentences(`${opening}.`, `${words.first(withoutCapital(detail))}.`, ...later);
  };

/** Next to a crossing the words say which side of it the turn is on, as the fix cannot. */
export const reminderMessage =
  (step: WalkStep, crossing: 'before' | 'after' | null): Message =>
  (words) => {
    const action = turnDetail({ kind: 'turn', turn: step.turn }, words.lang);
    if (crossing === 'before') return words.turnAfterCrossing(action);
    return sentences(words.turnHere(action), crossing === 'after' && words.crossingFollows);
  };

export function nextPrompt({ leg, phase }: Walking): Prompt | undefined {
  const route = walkRouteOf(leg);
  const alongM = likeliestM(phase.track);
  const prompt = route.prompts.find(
    ({ kind, atM, untilM }) => (kind === 'noPavement' ? atM : untilM) >= alongM,
  );
  return prompt && promptFrom(route, prompt, alongM - JUST_PASSED_M);
}

export function walkOnMessage(state: GuidanceState, walking: Walking): Message {
  const seeming = isClearOfTurns(walking) ? wayOn(state, walking) : null;
  const correction = seeming && sureWayOn(state, walking);
  const street = streetAt(walkRouteOf(walking.leg), likeliestM(walking.phase.track));
  return (words) =>
    sentences(
      seeming && seeming !== 'ahead'
        ? correction && words.wayIs(correction)
        : words.keepGoing(street && street !== walking.leg.toName ? words.name(street) : null),
      words.distanceTo(walkTarget(state, walking, words), words.distance(walking.phase.shownM)),
    );
}

/** For Repeat: where the walk leads, which way, and what comes next on it. */
export function walkInstruction(state: GuidanceState, walking: Walking): Message {
  const prompt = nextPrompt(walking);
  const distanceM = prompt ? prompt.atM - likeliestM(walking.phase.track) : 0;
  return (words) =>
    sentences(
      walkStartMessage(state, walking)(words),
      prompt && promptMessage(prompt, distanceM)(words),
    );
}
