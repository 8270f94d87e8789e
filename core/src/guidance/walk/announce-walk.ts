import { sentences } from '../../wording/index.ts';
import { say, secondsSince, type Draft } from '../draft.ts';
import { isMetro, rideAt } from '../legs.ts';
import { metroBriefing } from '../ride/ride-messages.ts';
import { secondsBetween } from '../sensing/motion.ts';
import { likeliestM } from '../sensing/track.ts';
import type { Motion, Sample } from '../state.ts';
import { promptMessage, reminderMessage } from './prompt-messages.ts';
import { stationEntranceMessage, walkOnMessage } from './walk-messages.ts';
import { remainingWalkM, type Walking } from './walk-place.ts';
import {
  JUST_PASSED_M,
  promptFrom,
  walkRouteOf,
  type PlacedStep,
  type Prompt,
  type WalkRoute,
} from './walk-route.ts';
import { isClearOfTurns, sureWayOn } from './walk-way.ts';

export const WARNING_M = 30;
/** A longer wait for a fix is an outage, which says nothing about the next. */
const SPARSE_SECONDS = { from: 12, to: 25 };
const BRISK_SPEED = 1.4;
const FORGET_M = 150;
const REMINDER_M = 6;
const REMINDER_ACCURACY_M = 12;
const BESIDE_TURN_M = { before: 25, after: 15 };
const BRIEFING_M = 80;
const BREATH_SECONDS = 8;
const SILENCE_SECONDS = { walking: 60, standing: 180 };

/** With sparse fixes, the next one could come only at the kerb. */
function warningM({ beforeLast }: Motion, sample: Sample): number {
  if (!beforeLast) return WARNING_M;
  const seconds = secondsBetween(beforeLast, sample);
  if (seconds < SPARSE_SECONDS.from || seconds > SPARSE_SECONDS.to) return WARNING_M;
  const reachM = seconds * BRISK_SPEED + Math.min(sample.accuracy, REMINDER_ACCURACY_M) * 1.5;
  return Math.max(WARNING_M, reachM);
}

const isOnPath = ({ progress }: Draft, { phase }: Walking): boolean =>
  phase.track.offM !== null && progress.problem?.kind !== 'offRoute';

/** The nearest kind of point between the rider and a prompt. "The first" of two could mean a median. */
function pointsBefore({ prompts, steps }: WalkRoute, prompt: Prompt, alongM: number) {
  const nearer = prompts
    .filter(
      ({ kind, untilM }) =>
        (kind === 'crossing' || kind === 'turn') && untilM > alongM && untilM < prompt.atM,
    )
    .pop();
  if (!nearer) return undefined;
  const kind = nearer.steps.at(-1)?.kind === 'crossing' ? 'crossing' : 'turn';
  const between = steps.filter(
    ({ step, atM }) => step.kind === kind && atM > alongM - JUST_PASSED_M && atM < prompt.atM,
  );
  return between.length > 1 ? (`${kind}s` as const) : kind;
}

export function warnAhead(draft: Draft, walking: Walking, sample: Sample): void {
  if (!isOnPath(draft, walking)) return;
  const { leg, phase } = walking;
  const alongM = likeliestM(phase.track);
  const aheadM = warningM(draft.progress.motion, sample);
  const route = walkRouteOf(leg);
  const { prompts } = route;
  phase.warned = phase.warned.filter((index) => {
    const prompt = prompts[index];
    return prompt && prompt.untilM > alongM - FORGET_M && prompt.atM < alongM + FORGET_M;
  });
  // A walk from a stop is picked up a little way along, and its first steps are not yet behind.
  const passedM =
    secondsSince(draft, phase.since) < BREATH_SECONDS ? 2.5 * JUST_PASSED_M : JUST_PASSED_M;
  for (const [index, prompt] of prompts.entries()) {
    if (prompt.atM - alongM > aheadM) break;
    if (prompt.untilM + passedM < alongM || phase.warned.includes(index)) continue;
    phase.warned = [...phase.warned, index];
    const beyond = pointsBefore(route, prompt, alongM);
    const ahead = promptFrom(route, prompt, alongM - passedM);
    say(draft, ahead.kind, promptMessage(ahead, ahead.atM - alongM, beyond));
  }
}

function remind(draft: Draft, { leg, phase }: Walking, alongM: number): void {
  const { steps } = walkRouteOf(leg);
  const index = steps.findIndex(
    ({ step, atM }, index) =>
      step.turn && atM - alongM <= REMINDER_M && atM >= alongM && !phase.reminded.includes(index),
  );
  if (index < 0) return;
  phase.reminded = [...phase.reminded.slice(-3), index];
  const { step, atM } = steps[index]!;
  const beside = (other: PlacedStep | undefined, limitM: number) =>
    other && Math.abs(other.atM - atM) <= limitM ? other.step : undefined;
  const before = beside(steps[index - 1], BESIDE_TURN_M.before);
  const after = beside(steps[index + 1], BESIDE_TURN_M.after);
  say(draft, 'reminder', reminderMessage(step, before, after));
}

export function briefMetro(draft: Draft, walking: Walking): void {
  const ride = rideAt(draft, draft.progress.legIndex + 1);
  if (!ride || !isMetro(ride) || walking.phase.hasBriefedMetro) return;
  walking.phase.hasBriefedMetro = true;
  say(draft, 'metro', (words) =>
    sentences(stationEntranceMessage(draft, walking)(words), metroBriefing(ride)(words)),
  );
}

export function announceWalk(draft: Draft, walking: Walking, sample: Sample): void {
  const { phase } = walking;
  if (!isOnPath(draft, walking)) return;
  const alongM = likeliestM(phase.track);
  const quietSeconds = () => secondsSince(draft, draft.progress.spokeAt);

  warnAhead(draft, walking, sample);
  if (quietSeconds() >= BREATH_SECONDS / 2 && sample.accuracy <= REMINDER_ACCURACY_M) {
    remind(draft, walking, alongM);
  }
  if (quietSeconds() >= BREATH_SECONDS && remainingWalkM(walking) <= BRIEFING_M) {
    briefMetro(draft, walking);
  }

  if (!phase.hasToldWay && quietSeconds() >= BREATH_SECONDS && isClearOfTurns(walking)) {
    const direction = sureWayOn(draft, walking);
    phase.hasToldWay = direction !== null;
    // A rider who has had a warning from further along needs no telling that the way is right.
    if (direction && (direction !== 'ahead' || phase.warned.length === 0)) {
      say(
        draft,
        'reassure',
        (words) => (direction === 'ahead' ? words.rightWay : words.wayIs(direction)),
        { priority: 'normal' },
      );
    }
  }

  const hasMoved = Math.abs(alongM - phase.spokeAtM) >= 20;
  if (quietSeconds() >= SILENCE_SECONDS[hasMoved ? 'walking' : 'standing']) {
    say(draft, 'reassure', walkOnMessage(draft, walking));
  }
  if (quietSeconds() === 0) phase.spokeAtM = alongM;
}
