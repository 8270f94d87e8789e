import { encodePath, metresBetween } from '../geo/index.ts';
import type { Itinerary, Leg, RideLeg, WalkLeg } from '../model/index.ts';
import { sentences, type RiderAction } from '../wording/index.ts';
import { clearProblem, hasProblem, say, type Draft } from './draft.ts';
import { exitCall, rideAt } from './legs.ts';
import { beginLeg, finishLeg, moveToLeg, stageOf } from './phases.ts';
import { askBackend, problemMessage, raise, RECOVERY } from './problems.ts';
import { board } from './ride/board.ts';
import { EARLY_EXIT_M } from './ride/follow-ride.ts';
import { isEstimated } from './ride/running-times.ts';
import { directionTo } from './sensing/heading.ts';
import type { GuidanceState } from './state.ts';

/** What the rider can tell the engine in this phase, apart from a problem's own buttons. */
export function phaseActions(state: GuidanceState): RiderAction[] {
  const stage = stageOf(state);
  if (stage.type === 'walk') return ['imHere'];
  if (stage.type === 'wait') return ['imOnBoard'];
  if (hasProblem(state, 'earlyExit')) return [];
  return stage.phase.anchor.isAssumed ? ['imOnBoard', 'imOff'] : ['imOff'];
}

function getOff(draft: Draft): void {
  const stage = stageOf(draft);
  if (stage.type !== 'ride') return;
  const { motion, isSignalLost } = draft.progress;
  const isPlaced = motion.last && !isSignalLost && !isEstimated(draft, stage);
  const metres = isPlaced ? metresBetween(motion.last!, exitCall(stage.leg)) : 0;
  if (metres <= EARLY_EXIT_M) finishLeg(draft, { isByRider: true });
  else if (hasProblem(draft, 'missedStop') || hasProblem(draft, 'wrongWay'))
    askForRider(draft, 'plan');
  else raise(draft, 'earlyExit', { metres });
}

function askForRider(draft: Draft, type: 'walk' | 'plan'): void {
  askBackend(draft, type, { isByRider: true });
  const isHeld = !draft.progress.ask?.from;
  say(draft, 'answer', (words) =>
    isHeld ? words.planOnceOff : type === 'walk' ? words.findingWalk : words.findingPlan,
  );
}

/** A tap on a button that has just gone away must not act on the next leg. */
export function takeAction(draft: Draft, action: RiderAction): void {
  const { problem } = draft.progress;
  const stage = stageOf(draft);
  const isOffered = [...phaseActions(draft), ...(problem ? RECOVERY[problem.kind] : [])].includes(
    action,
  );
  if (!isOffered) return;
  switch (action) {
    case 'imHere':
      return finishLeg(draft, { isByRider: true });
    case 'imOnBoard':
      return stage.type === 'walk' ? undefined : board(draft, stage.leg, {});
    case 'imOff':
      return getOff(draft);
    case 'stillOnBoard':
      if (stage.type === 'ride') stage.phase.isSurelyAboard = true;
      clearProblem(draft);
      return say(draft, 'answer', (words) => words.stillOnBoard);
    case 'walkToStop':
    case 'findNewWalk':
      return askForRider(draft, 'walk');
    case 'takeNextVehicle':
    case 'findNewPlan':
      return askForRider(draft, 'plan');
  }
}

/** The legs already done stay, so that a leg's index never goes back. */
function replaceLegs(draft: Draft, legs: Leg[], source: Itinerary): void {
  const { plan, progress } = draft;
  const allLegs = [...plan.itinerary.legs.slice(0, progress.legIndex), ...legs];
  const revision = plan.revision + 1;
  draft.plan = { revision, itinerary: { ...source, id: plan.itinerary.id, legs: allLegs } };
  Object.assign(progress, { planRevision: revision, listed: null });
}

export function takeNewWalk(draft: Draft, leg: WalkLeg): void {
  const { itinerary } = draft.plan;
  const { legIndex, phase } = draft.progress;
  const laterLegs = itinerary.legs.slice(phase.type === 'wait' ? legIndex : legIndex + 1);
  replaceLegs(draft, [leg, ...laterLegs], itinerary);
  beginLeg(draft, legIndex, { preface: (words) => words.newWalk });
}

/** The hop from a missed stop to the next, as a ride of its own so that it gets its own alerts. */
function onwardRide(ride: RideLeg): RideLeg | null {
  const { callBeyond, laterDepartures: _, ...rest } = ride;
  if (!callBeyond) return null;
  const calls = [exitCall(ride), callBeyond];
  return {
    ...rest,
    calls,
    fromName: ride.toName,
    toName: callBeyond.name,
    stopIds: calls.map(({ stopId }) => stopId),
    polyline: encodePath(calls),
    departAt: exitCall(ride).scheduledAt,
    arriveAt: callBeyond.scheduledAt,
    distanceM: metresBetween(exitCall(ride), callBeyond),
  };
}

export function takeNewPlan(draft: Draft, itinerary: Itinerary): void {
  const { problem, ask, legIndex, clock } = draft.progress;
  const isFromNextStop =
    problem?.kind === 'missedStop' && ask?.from && 'stopId' in ask.from && !ask.isByRider;
  const missed = isFromNextStop ? rideAt(draft, problem.legIndex) : undefined;
  const onward = missed && onwardRide(missed);
  draft.progress.justLeft = null;
  replaceLegs(draft, [...(onward ? [onward] : []), ...itinerary.legs], itinerary);
  if (!onward) return beginLeg(draft, legIndex, { preface: (words) => words.newPlan });
  moveToLeg(draft, legIndex, clock.now);
  board(draft, onward, { isSilent: true });
  say(draft, 'newPlan', (words) => words.planFromNextStop(words.name(onward.toName)));
}

/** With no backend, the way back to the path or to the stop is still known. */
export function takeFailure(draft: Draft, cause: 'noConnection' | 'noRoute'): void {
  const { progress } = draft;
  const isNews = progress.askFailedAt === null || progress.ask?.isByRider;
  progress.ask = null;
  progress.askFailedAt = progress.clock.now;
  if (!isNews) return;
  const { problem, motion } = progress;
  const ride =
    problem && problem.kind !== 'missedVehicle' ? rideAt(draft, problem.legIndex) : undefined;
  const stop =
    ride &&
    (progress.phase.type === 'wait' && problem?.kind !== 'missedStop'
      ? ride.calls[0]
      : exitCall(ride));
  const { last } = motion;
  say(draft, 'noConnection', (words) =>
    sentences(
      words[cause],
      stop && last
        ? motion.fastSince === null &&
            words.stopIs(words.distance(metresBetween(last, stop)), directionTo(draft, last, stop))
        : problem && problemMessage(draft, problem, true)(words),
    ),
  );
}
