import type { Itinerary } from '../model/index.ts';
import { sentences } from '../wording/index.ts';
import { clearProblem, draftOf, say, type Draft } from './draft.ts';
import type { GuidanceEvent, GuidanceSettings } from './events.ts';
import { settle, takeFixes } from './follow.ts';
import { currentInstruction, whereAmIMessage } from './instruction.ts';
import { isMetroChange } from './legs.ts';
import type { Cue } from './outputs.ts';
import { beginLeg, firstPhase, stageOf } from './phases.ts';
import { takeAction, takeFailure, takeNewPlan, takeNewWalk } from './recovery.ts';
import { correctStation } from './ride/follow-metro.ts';
import { clockAt, ticked } from './sensing/clock.ts';
import { NO_MOTION } from './sensing/motion.ts';
import { GUIDANCE_STATE_VERSION, type GuidanceState } from './state.ts';
import { takeArrivals } from './wait/announce-wait.ts';

export interface GuidanceStep {
  state: GuidanceState;
  /** In the order to speak them. */
  cues: Cue[];
}

export function plannedGuidance(itinerary: Itinerary, settings: GuidanceSettings): GuidanceState {
  const departsAt = Date.parse(itinerary.departAt);
  return {
    plan: { revision: 0, itinerary },
    progress: {
      version: GUIDANCE_STATE_VERSION,
      planRevision: 0,
      settings,
      status: 'planned',
      legIndex: 0,
      startedAt: null,
      endedAt: null,
      clock: clockAt(departsAt),
      motion: NO_MOTION,
      compass: null,
      phase: firstPhase(itinerary.legs[0]!, departsAt),
      spokeAt: departsAt,
      isSignalLost: false,
      problem: null,
      justLeft: null,
      reached: null,
      listed: null,
      ask: null,
      askCount: 0,
      askFailedAt: null,
    },
  };
}

function takeTripEvent(draft: Draft, event: GuidanceEvent): void {
  const { progress } = draft;
  const isAwaited = 'requestId' in event && event.requestId === progress.ask?.id;
  switch (event.type) {
    case 'start':
    case 'tick':
    case 'repeat':
    case 'whereAmI':
    case 'settings':
    case 'heading':
      return;
    case 'fixes':
      return takeFixes(draft, event.fixes);
    case 'pause':
      if (progress.status === 'paused') return;
      progress.status = 'paused';
      return say(draft, 'status', (words) => words.paused);
    case 'resume':
      if (progress.status !== 'paused') return;
      progress.status = 'active';
      return say(draft, 'status', (words) =>
        sentences(words.resumed, currentInstruction(draft)(words)),
      );
    case 'end':
      clearProblem(draft);
      Object.assign(progress, { status: 'ended', endedAt: event.at });
      return say(draft, 'status', (words) => words.ended);
    case 'atStation': {
      const stage = stageOf(draft);
      return stage.type === 'ride' ? correctStation(draft, stage, event.callIndex) : undefined;
    }
    case 'arrivals':
      return takeArrivals(draft, event.stopId, event.arrivals);
    case 'newWalk':
      return isAwaited ? takeNewWalk(draft, event.leg) : undefined;
    case 'newPlan':
      return isAwaited ? takeNewPlan(draft, event.itinerary) : undefined;
    case 'requestFailed':
      return isAwaited ? takeFailure(draft, event.cause) : undefined;
    default:
      return takeAction(draft, event.type);
  }
}

export const isUnderWay = ({ progress }: GuidanceState): boolean =>
  progress.status === 'active' || progress.status === 'paused';

/** A batch can span several legs. What it said of those that are over is no longer true. */
function stillTrue(draft: Draft): Cue[] {
  const { cues, progress } = draft;
  if (progress.status === 'arrived')
    return cues.filter(({ kind }) => kind === 'arrived' || kind === 'answer');
  return cues.flatMap((cue) => {
    if (cue.kind === 'wait' && progress.phase.type === 'ride') return [];
    if (cue.legIndex === progress.legIndex) return [cue];
    // The briefing is given on the way to the train, and is about the train.
    const isBriefing = cue.kind === 'metro';
    // Between two trains the clock alone ends the walk, perhaps before the rider has begun it.
    const isUnseenChange =
      cue.kind === 'walk' && progress.phase.type === 'wait' && isMetroChange(draft, cue.legIndex);
    const isForNextLeg = (isBriefing || isUnseenChange) && cue.legIndex === progress.legIndex - 1;
    return isForNextLeg ? [{ ...cue, legIndex: progress.legIndex }] : [];
  });
}

/** The guided trip. It has no clock, timer or side effect, and never changes its arguments. */
export function guide(state: GuidanceState, event: GuidanceEvent): GuidanceStep {
  const draft = draftOf(state, event.at);
  const { progress } = draft;
  if (event.type === 'settings') progress.settings = event.settings;
  if (progress.status === 'planned') progress.clock = clockAt(event.at);
  else progress.clock = ticked(progress.clock, event.at);
  if (event.type === 'heading') {
    const { degrees } = event;
    const isKnown = degrees !== null && Number.isFinite(degrees) && degrees >= 0;
    progress.compass = isKnown ? { degrees, at: progress.clock.now } : null;
  }

  if (event.type === 'start' && progress.status === 'planned') {
    Object.assign(progress, { status: 'active', startedAt: event.at });
    beginLeg(draft, 0);
  }
  if (isUnderWay(draft)) takeTripEvent(draft, event);
  if (isUnderWay(draft)) settle(draft);
  if (event.type === 'repeat') say(draft, 'answer', currentInstruction(draft));
  if (event.type === 'whereAmI') say(draft, 'answer', whereAmIMessage(draft, event.nearby));
  return { state: { plan: draft.plan, progress }, cues: stillTrue(draft) };
}
