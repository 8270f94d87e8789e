import { metresBetween } from '../geo/index.ts';
import type { TripEnd } from '../model/index.ts';
import { sentences, type RiderAction } from '../wording/index.ts';
import { say, type Draft, type Message } from './draft.ts';
import { boardingCall, currentLeg, exitCall, rideAt } from './legs.ts';
import { exitName } from './ride/ride-messages.ts';
import { directionTo } from './sensing/heading.ts';
import { slowSeconds } from './sensing/motion.ts';
import type { Ask, GuidanceState, Problem } from './state.ts';
import { boardingPlace, missedVehicleMessage } from './wait/wait-messages.ts';
import { wayBack } from './walk/walk-way.ts';

/** A shorter halt is a slow corner. */
const STOPPED_SECONDS = 10;

function offRouteMessage(state: GuidanceState, problem: Problem, withWay: boolean): Message {
  const leg = currentLeg(state);
  const { ask, askFailedAt, motion } = state.progress;
  if (leg.type === 'ride') {
    const here = withWay && motion.last;
    const metres = here ? metresBetween(here, boardingCall(leg)) : problem.metres;
    const direction = here && directionTo(state, here, boardingCall(leg));
    return (words) =>
      sentences(
        words.awayFromStop(boardingPlace(leg, words), words.distance(metres)),
        direction && words.wayIs(direction),
      );
  }
  if (problem.cause === 'backwards') return (words) => words.walkingAway;
  const { metres, direction } = (withWay && wayBack(state, leg)) || { ...problem, direction: null };
  return (words) =>
    sentences(
      words.offRoute,
      ask && askFailedAt === null
        ? words.findingWalk
        : words.routeIs(words.distance(metres), direction),
    );
}

/** Only speech gives a direction or lists the buttons: on the screen a message must hold still. */
export function problemMessage(state: GuidanceState, problem: Problem, isSpoken: boolean): Message {
  const ride = rideAt(state, problem.legIndex);
  switch (problem.kind) {
    case 'offRoute':
      return offRouteMessage(state, problem, isSpoken);
    case 'missedVehicle':
      return missedVehicleMessage(state, problem);
    case 'earlyExit':
      return (words) => {
        const exit = words.earlyExit(words.distance(problem.metres));
        return problem.cause === 'unsure'
          ? sentences(words.slowRide(exit), isSpoken && words.slowRideChoices)
          : sentences(exit, isSpoken && words.earlyExitChoices);
      };
    case 'missedStop':
      return (words) =>
        sentences(
          words.missedStop(exitName(ride!, words)),
          words.getOffNext(ride?.callBeyond ? words.name(ride.callBeyond.name) : null),
        );
    case 'wrongWay':
      return (words) => words.wrongWay;
  }
}

export const RECOVERY: Record<Problem['kind'], RiderAction[]> = {
  offRoute: ['findNewWalk'],
  missedVehicle: ['findNewPlan'],
  earlyExit: ['walkToStop', 'takeNextVehicle', 'stillOnBoard'],
  missedStop: ['findNewPlan'],
  wrongWay: ['findNewPlan'],
};

export function raise(
  draft: Draft,
  kind: Problem['kind'],
  facts: Partial<Pick<Problem, 'cause' | 'metres' | 'legIndex'>> = {},
): void {
  const { progress } = draft;
  const problem: Problem = {
    kind,
    cause: facts.cause ?? null,
    metres: facts.metres ?? 0,
    legIndex: facts.legIndex ?? progress.legIndex,
  };
  progress.problem = problem;
  const ride = rideAt(draft, problem.legIndex);
  const isAboutExit = kind === 'earlyExit' || kind === 'missedStop';
  const cueKind = problem.cause === 'unsure' ? 'slowRide' : kind;
  say(draft, cueKind, problemMessage(draft, problem, true), {
    stopId: ride && isAboutExit ? exitCall(ride).stopId : undefined,
    title: (words) => words.problemTitle,
  });
}

/** Where a new walk or plan would start, or null while the rider is being carried along. */
export function startingPoint(state: GuidanceState): TripEnd | null {
  const { motion, phase, isSignalLost } = state.progress;
  const leg = currentLeg(state);
  const { last } = motion;
  if (phase.type === 'wait' && leg.type === 'ride') {
    const stop = leg.calls[0]!;
    if (!last || metresBetween(last, stop) <= 50) return { stopId: stop.stopId };
  }
  const isCarried =
    motion.fastSince !== null || (phase.type === 'ride' && slowSeconds(motion) < STOPPED_SECONDS);
  return last && (isSignalLost || !isCarried) ? { lat: last.lat, lon: last.lon } : null;
}

export function askBackend(
  draft: Draft,
  type: Ask['type'],
  { isByRider, from }: { isByRider: boolean; from?: TripEnd },
): void {
  const { progress } = draft;
  progress.askCount += 1;
  progress.ask = {
    id: `${type}:${progress.startedAt}:${progress.askCount}`,
    type,
    from: from ?? startingPoint(draft),
    at: progress.clock.now,
    isByRider,
  };
}
