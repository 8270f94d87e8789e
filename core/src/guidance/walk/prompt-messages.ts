import type { WalkStep } from '../../model/index.ts';
import {
  crossingDetail,
  featureName,
  sentences,
  turnDetail,
  withoutCapital,
  type CueWords,
} from '../../wording/index.ts';
import type { Message } from '../draft.ts';
import type { Prompt } from './walk-route.ts';

/** Closer than this, a distance says less than the fix's error. */
const TOO_CLOSE_TO_MEASURE_M = 7.5;

/** What the map says of a step, without its kind. A step with no such facts has only its own text. */
export function detailOf(step: WalkStep, words: CueWords): string {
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
 * With no distance, it is the text of a label that must not change with every fix. `beyond` is what
 * comes first that the rider has heard of and not yet reached, so that the two are not confused.
 */
export const promptMessage =
  (prompt: Prompt, distanceM: number | null, beyond?: keyof CueWords['afterPoint']): Message =>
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
  (step: WalkStep, before?: WalkStep, after?: WalkStep): Message =>
  (words) => {
    const action = turnDetail({ kind: 'turn', turn: step.turn }, words.lang);
    const isAfterCrossing = before?.kind === 'crossing';
    const isBeforeCrossing = after?.kind === 'crossing';
    if (isAfterCrossing && isBeforeCrossing) return words.turnBetweenCrossings(action);
    return sentences(
      (isAfterCrossing ? words.turnAfterCrossing : words.turnHere)(action),
      isBeforeCrossing && words.crossingFollows,
      after?.feature && after.feature !== 'noMappedPath' && laterStep(after, [], words),
    );
  };
