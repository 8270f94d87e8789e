import type { RideLeg } from '../model/index.ts';
import {
  roundedMetres,
  sentences,
  SHOWN_WORDS,
  type CueWords,
  type RiderAction,
} from '../wording/index.ts';
import { isUnderWay } from './engine.ts';
import { signalLostMessage } from './instruction.ts';
import { boardingCall, rideAt, rideIndexFrom } from './legs.ts';
import { stageOf, type Stage } from './phases.ts';
import { problemMessage, RECOVERY } from './problems.ts';
import { phaseActions } from './recovery.ts';
import { countedStops, exitName, stopsLeft, type Riding } from './ride/ride-messages.ts';
import { expectedAt, isEstimated } from './ride/running-times.ts';
import { headingOf } from './sensing/heading.ts';
import { likeliestM } from './sensing/track.ts';
import type { Departure, GuidanceState } from './state.ts';
import type {
  OfferedAction,
  RideCard,
  ShownDeparture,
  TripProblem,
  TripView,
  WaitCard,
  WalkCard,
} from './view-types.ts';
import { connectionAfter, lineBefore, listedTrip, plannedDeparture } from './wait/departures.ts';
import type { Waiting } from './wait/wait-messages.ts';
import { WARNING_M } from './walk/announce-walk.ts';
import { promptMessage } from './walk/prompt-messages.ts';
import { walkTarget } from './walk/walk-messages.ts';
import { nextPrompt, type Walking } from './walk/walk-place.ts';
import { streetAt, walkRouteOf } from './walk/walk-route.ts';
import { wayOn } from './walk/walk-way.ts';

function walkCard(state: GuidanceState, walking: Walking, words: CueWords): WalkCard {
  const { leg, phase } = walking;
  const route = walkRouteOf(leg);
  const street = streetAt(route, likeliestM(phase.track) + 1);
  const prompt = nextPrompt(walking);
  const turns = prompt?.steps.flatMap(({ turn }) => turn ?? []) ?? [];
  // Measured from the furthest place reached, it counts down and does not flicker.
  const alongM = Math.max(likeliestM(phase.track), state.progress.problem ? 0 : phase.furthestM);
  return {
    phase: 'walk',
    targetName: words.name(leg.toName),
    distanceM: phase.shownM,
    direction: wayOn(state, walking),
    street: street && words.name(street),
    streetSide: leg.streetSide ?? 'unknown',
    next: prompt
      ? {
          kind: prompt.kind === 'feature' ? 'straight' : prompt.kind,
          turn: turns.length === 1 ? turns[0]! : null,
          text: promptMessage(prompt, null)(words),
          distanceM: roundedMetres(prompt.atM - alongM),
          isNear: prompt.atM - alongM <= WARNING_M,
        }
      : null,
    isWithoutPavement: route.prompts.some(
      ({ kind, atM, untilM }) => kind === 'noPavement' && atM <= alongM && alongM <= untilM,
    ),
  };
}

const vehicleOf = (ride: RideLeg, words: CueWords) => ({
  line: ride.line ?? null,
  lineName: sentences(words.line(ride.line)),
  headsign: ride.headsign ? words.name(ride.headsign) : null,
  exitName: exitName(ride, words),
});

const shown = ({ at, estimateMadeAt }: Departure): ShownDeparture => ({ at, estimateMadeAt });

function waitCard(state: GuidanceState, { leg, phase }: Waiting, words: CueWords): WaitCard {
  const { departure } = phase;
  return {
    phase: 'wait',
    ...vehicleOf(leg, words),
    stopId: boardingCall(leg).stopId,
    stopName: words.name(boardingCall(leg).name),
    departure: departure && shown(departure),
    comesFirst: lineBefore(state, departure),
    stopCount: leg.calls.length - 1,
  };
}

function rideCard(state: GuidanceState, riding: Riding, words: CueWords): RideCard {
  const { leg, phase } = riding;
  const calls = leg.calls.map((call, callIndex) => ({
    ...call,
    name: words.name(call.name),
    callIndex,
  }));
  const estimated = isEstimated(state, riding);
  return {
    phase: 'ride',
    ...vehicleOf(leg, words),
    upcoming: calls
      .slice(phase.leftCall + 1)
      .map((call) => ({ ...call, expectedAt: expectedAt(leg, phase.anchor, call.callIndex) })),
    alert: phase.alert,
    isEstimated: estimated,
    stations: estimated ? calls.map(({ callIndex, name }) => ({ callIndex, name })) : [],
  };
}

function departureAhead(state: GuidanceState, stage: Stage): ShownDeparture | null {
  const { legIndex, clock } = state.progress;
  const rideIndex = rideIndexFrom(state, legIndex + 1);
  const ride = rideAt(state, rideIndex);
  if (!ride) return null;
  const departure = listedTrip(state, rideIndex, ride.tripId) ?? plannedDeparture(ride);
  const isInReach =
    stage.type !== 'ride' ||
    connectionAfter(state, legIndex, expectedAt(stage.leg, stage.phase.anchor, 0))?.holds;
  return isInReach && !departure.isCancelled && departure.at >= clock.now ? shown(departure) : null;
}

function headlineOf(state: GuidanceState, stage: Stage, words: CueWords): string {
  if (stage.type === 'walk') return words.walkTo(walkTarget(state, stage, words));
  if (stage.type === 'wait') return words.waitFor(words.line(stage.leg.line));
  const { alert } = stage.phase;
  if (alert && isEstimated(state, stage)) return words.listenTitle;
  if (alert === 'arriving') return words.arrivingTitle;
  if (stopsLeft(stage) === 1) return words.getOffTitle;
  return words.getOffInTitle(countedStops(stage.leg, stopsLeft(stage), words));
}

const offered = (types: RiderAction[], words: CueWords): OfferedAction[] =>
  types.map((type) => ({ type, label: words.buttons[type] }));

function problemOf(state: GuidanceState, words: CueWords): TripProblem | null {
  const { problem, isSignalLost, ask } = state.progress;
  const isRecovering = Boolean(ask?.from);
  if (problem) {
    const message = sentences(problemMessage(state, problem, false)(words));
    return {
      kind: problem.kind,
      isUnsure: problem.cause === 'unsure',
      message,
      actions: offered(RECOVERY[problem.kind], words),
      isRecovering,
    };
  }
  if (!isSignalLost) return null;
  const message = signalLostMessage(state)(words);
  return {
    kind: 'signalLost',
    isUnsure: false,
    message,
    actions: offered(phaseActions(state), words),
    isRecovering,
  };
}

export function tripView(state: GuidanceState): TripView {
  const { status, legIndex, startedAt, endedAt, reached, motion, settings } = state.progress;
  const words = SHOWN_WORDS[settings.language];
  const stage = stageOf(state);
  const problem = isUnderWay(state) ? problemOf(state, words) : null;
  const hasButtons = isUnderWay(state) && problem?.kind !== 'signalLost';
  const view = {
    status,
    legIndex,
    startedAt,
    endedAt,
    reached: reached && { name: words.name(reached.name), elapsedMs: reached.elapsedMs },
    problem,
    departureAhead: departureAhead(state, stage),
    actions: hasButtons ? offered(phaseActions(state), words) : [],
    position: motion.last && { lat: motion.last.lat, lon: motion.last.lon },
    heading: headingOf(state),
  };
  if (status === 'arrived') {
    const destinationName = words.name(stage.leg.toName);
    const elapsedMs = (endedAt ?? 0) - (startedAt ?? 0);
    return {
      ...view,
      headline: words.arrivedTitle,
      card: { phase: 'arrived', destinationName, elapsedMs },
    };
  }
  const card =
    stage.type === 'walk'
      ? walkCard(state, stage, words)
      : stage.type === 'wait'
        ? waitCard(state, stage, words)
        : rideCard(state, stage, words);
  return { ...view, headline: headlineOf(state, stage, words), card };
}
