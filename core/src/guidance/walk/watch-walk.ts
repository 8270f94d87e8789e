import { pointAlong } from '../../geo/index.ts';
import { SECOND_MS } from '../../time/index.ts';
import { clearProblem, hasProblem, say, secondsSince, type Draft } from '../draft.ts';
import { askBackend, raise } from '../problems.ts';
import { directionTo } from '../sensing/heading.ts';
import { boldestM, likeliestM, surestM } from '../sensing/track.ts';
import type { Sample } from '../state.ts';
import { WARNING_M } from './announce-walk.ts';
import type { Walking } from './walk-place.ts';
import { walkRouteOf } from './walk-route.ts';
import { AIM_M, sureWayOn, wayBack } from './walk-way.ts';

const OFF_ROUTE_SECONDS = 10;
const RETRY_SECONDS = 30;
const AT_TURN_M = 10;

function rejoin(draft: Draft, { leg, phase }: Walking): void {
  const isFromAside = draft.progress.problem?.cause !== 'backwards';
  const { path, prompts, steps } = walkRouteOf(leg);
  const alongM = likeliestM(phase.track);
  clearProblem(draft);
  phase.furthestM = alongM;
  phase.hasToldWay = false;
  // What lies ahead again is warned of again.
  phase.warned = phase.warned.filter((index) => (prompts[index]?.atM ?? 0) < alongM + WARNING_M);
  phase.reminded = phase.reminded.filter((index) => (steps[index]?.atM ?? 0) < alongM);

  // A turn's left and right hold only for a rider who comes to it along the path.
  const turns = steps.filter(
    ({ step, atM }) => isFromAside && step.turn && Math.abs(atM - alongM) <= AT_TURN_M,
  );
  phase.reminded = [...phase.reminded, ...turns.map((turn) => steps.indexOf(turn))];
  const turnM = turns[0] && Math.max(alongM, turns[0].atM);
  const way =
    turnM === undefined
      ? null
      : directionTo(draft, pointAlong(path, turnM), pointAlong(path, turnM + AIM_M));
  const offM = phase.track.offM ?? 0;
  say(draft, 'onRoute', (words) =>
    way && way !== 'behind' ? words.rejoinAtTurn(words.distance(offM), way) : words.onRoute,
  );
}

/** Says when the rider leaves the path or turns back along it, and when that is over. */
export function watchWalk(draft: Draft, walking: Walking, sample: Sample): void {
  const { leg, phase } = walking;
  const { progress } = draft;
  const alongM = likeliestM(phase.track);
  const { problem } = progress;

  if (phase.offSince !== null) {
    if (sample.time - phase.offSince < OFF_ROUTE_SECONDS * SECOND_MS) return;
    const metres = wayBack(draft, leg)?.metres ?? 0;
    const isNew = problem?.kind !== 'offRoute' || problem.cause === 'backwards';
    const isRetryDue = secondsSince(draft, progress.askFailedAt) >= RETRY_SECONDS;
    if (isNew || (!progress.ask && isRetryDue)) askBackend(draft, 'walk', { isByRider: false });
    const isLeadBackDue =
      progress.askFailedAt !== null && secondsSince(draft, progress.spokeAt) >= 45;
    if (isNew || isLeadBackDue) raise(draft, 'offRoute', { metres });
    return;
  }

  // Where the path doubles back, a change of guess is not a change of direction.
  const backM = phase.furthestM - boldestM(phase.track);
  if (problem?.kind === 'offRoute' && problem.cause === 'backwards') {
    if (alongM < problem.metres) progress.problem = { ...problem, metres: alongM };
    if (surestM(phase.track) < problem.metres + Math.max(10, sample.accuracy)) return;
  } else if (hasProblem(draft, 'offRoute')) {
    if ((phase.track.offM ?? 0) > Math.max(15, sample.accuracy)) return;
  } else {
    const isWalkingBack =
      backM > Math.max(30, 3.5 * sample.accuracy) && sureWayOn(draft, walking) === 'behind';
    if (isWalkingBack) raise(draft, 'offRoute', { cause: 'backwards', metres: alongM });
    return;
  }
  rejoin(draft, walking);
}
