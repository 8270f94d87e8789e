import type { Leg, WalkLeg } from '../model/index.ts';
import { roundedMetres, sentences } from '../wording/index.ts';
import { clearProblem, prefaced, say, secondsSince, type Draft, type Message } from './draft.ts';
import { boardingCall, currentLeg, isLastLeg, isMetro, legAt } from './legs.ts';
import { metroBriefing, type Riding } from './ride/ride-messages.ts';
import { NO_TRACK, trackAtStart } from './sensing/track.ts';
import type { GuidanceState, Progress } from './state.ts';
import { awaitDeparture, giveUpOn } from './wait/announce-wait.ts';
import {
  departureFrom,
  isOutOfDate,
  lineBefore,
  listedTrip,
  plannedDeparture,
} from './wait/departures.ts';
import { waitMessage, type Waiting } from './wait/wait-messages.ts';
import { briefMetro } from './walk/announce-walk.ts';
import { placeOnWalk } from './walk/follow-walk.ts';
import { lastMetresMessage, walkStartMessage } from './walk/walk-messages.ts';
import type { Walking } from './walk/walk-place.ts';
import { walkRouteOf } from './walk/walk-route.ts';
import { askedWayOn } from './walk/walk-way.ts';

/** The leg in hand with its phase, told apart by `type`. */
export type Stage =
  ({ type: 'walk' } & Walking) | ({ type: 'wait' } & Waiting) | ({ type: 'ride' } & Riding);

export function stageOf(state: GuidanceState): Stage {
  const { phase } = state.progress;
  return { type: phase.type, leg: currentLeg(state), phase } as Stage;
}

/** A vehicle whose time passed less than this long ago is still worth waiting for. */
const JUST_DUE_MS = 60_000;
/** The quickest way from a station's door to its platform. */
const DESCENT_MS = 30_000;
const FRESH_FIX_SECONDS = 10;

export function firstPhase(leg: Leg, since: number): Progress['phase'] {
  if (leg.type === 'ride') {
    return {
      type: 'wait',
      since,
      track: NO_TRACK,
      departure: plannedDeparture(leg),
      toldAt: null,
      hasToldDue: false,
      toldFirstLineId: null,
      seenWaitingAt: since,
      hasBeenAtStop: false,
    };
  }
  return {
    type: 'walk',
    since,
    track: NO_TRACK,
    furthestM: 0,
    offSince: null,
    shownM: roundedMetres(walkRouteOf(leg).path.lengthM),
    warned: [],
    reminded: [],
    hasToldWay: false,
    hasBriefedMetro: false,
    spokeAtM: 0,
  };
}

interface Entry {
  /** When the leg began, if that was before now. */
  at?: number;
  /** Words to put first. */
  preface?: Message;
  /** The leg before, if the rider has just completed it. */
  after?: Leg['type'];
  isEstimated?: boolean;
  /** The vehicle has halted, and the rider has not been seen to leave it. */
  isAtDoors?: boolean;
  /** What is left of the walk before. */
  lastMetres?: Message;
}

function beginWalk(
  draft: Draft,
  walking: Walking,
  { preface, isEstimated, isAtDoors }: Entry,
): void {
  const { last } = draft.progress.motion;
  if (last && !isEstimated && secondsSince(draft, last.time) <= FRESH_FIX_SECONDS) {
    // A fix from the vehicle can lie beyond the walk's first kerb, or on its way back past the stop.
    if (isAtDoors) walking.phase.track = trackAtStart(last);
    else placeOnWalk(draft, walking, last);
    walking.phase.offSince = null;
  }
  walking.phase.hasToldWay = askedWayOn(draft, walking) !== null;
  say(draft, 'walk', prefaced(preface, walkStartMessage(draft, walking)));
}

function beginWait(draft: Draft, waiting: Waiting, entry: Entry): void {
  const { preface, after, isEstimated, isAtDoors, lastMetres } = entry;
  const { leg, phase } = waiting;
  const { legIndex, clock } = draft.progress;
  const planned = listedTrip(draft, legIndex, leg.tripId) ?? plannedDeparture(leg);
  const descentMs = after === 'walk' && !isEstimated ? DESCENT_MS : 0;
  // Alerts for too early a train come early, and those for too late a one come too late.
  const readyAt = phase.since - (isMetro(leg) ? 0 : JUST_DUE_MS);
  const isLost = !isOutOfDate(leg, clock.now) && (planned.isCancelled || planned.at < readyAt);
  const next = departureFrom(draft, legIndex, isMetro(leg) ? phase.since + descentMs : clock.now);
  phase.hasBeenAtStop = after !== undefined;
  const isPlannedNext = !isLost && planned.at >= readyAt && (!next || planned.at < next.at);
  // Trains are minutes apart, and the next is simply the one to take.
  const isNews = isLost && (!isMetro(leg) || planned.isCancelled);
  awaitDeparture(draft, waiting, isNews ? null : isPlannedNext ? planned : next);
  phase.toldFirstLineId = lineBefore(draft, phase.departure)?.id ?? null;

  const opening = after === 'walk' && !isEstimated && !isAtDoors ? 'reached' : 'at';
  const stopId = boardingCall(leg).stopId;
  say(draft, 'wait', prefaced(preface, waitMessage(draft, waiting, opening, lastMetres)), {
    stopId,
  });
  if (isMetro(leg) && after !== 'walk') say(draft, 'metro', metroBriefing(leg));
  if (isNews) giveUpOn(draft, waiting, planned);
}

/** Moves to a leg without a word. */
export function moveToLeg(draft: Draft, legIndex: number, since: number): void {
  clearProblem(draft);
  draft.progress.legIndex = legIndex;
  draft.progress.phase = firstPhase(legAt(draft, legIndex)!, since);
}

export function beginLeg(draft: Draft, legIndex: number, entry: Entry = {}): void {
  moveToLeg(draft, legIndex, entry.at ?? draft.progress.clock.now);
  const stage = stageOf(draft);
  if (stage.type === 'walk') beginWalk(draft, stage, entry);
  if (stage.type === 'wait') beginWait(draft, stage, entry);
}

function arrive(draft: Draft, leg: Leg, isByRider: boolean, lastMetres?: Message): void {
  const { progress } = draft;
  const isAtDoor = leg.type === 'walk' && leg.toDoorway !== undefined && !isByRider;
  say(draft, 'arrived', (words) =>
    sentences(
      words.arrived(words.name(leg.toName)),
      lastMetres?.(words) || (isAtDoor && words.atEntrance),
    ),
  );
  clearProblem(draft);
  Object.assign(progress, { status: 'arrived', endedAt: draft.at, reached: null });
}

function closeWalk(draft: Draft, leg: WalkLeg, walking: Walking): void {
  const { progress } = draft;
  const { now } = progress.clock;
  briefMetro(draft, walking);
  progress.reached = { name: leg.toName, at: now, elapsedMs: now - walking.phase.since };
}

export function finishLeg(
  draft: Draft,
  ending: Pick<Entry, 'at' | 'isEstimated' | 'isAtDoors'> & {
    isByRider?: boolean;
    isSurelyOff?: boolean;
  } = {},
): void {
  const { progress } = draft;
  const stage = stageOf(draft);
  const { leg } = stage;
  const isByRider = ending.isByRider ?? false;
  const isByFix = stage.type === 'walk' && !isByRider && !ending.isAtDoors && !ending.isEstimated;
  const lastMetres = isByFix ? lastMetresMessage(draft, stage, ending.at === undefined) : undefined;
  if (isLastLeg(draft)) {
    if (progress.status === 'active' || isByRider) arrive(draft, leg, isByRider, lastMetres);
    return;
  }

  let preface: Message | undefined;
  if (stage.type === 'walk') {
    closeWalk(draft, stage.leg, stage);
    const isBeforeWalk = legAt(draft, progress.legIndex + 1)?.type === 'walk';
    if (isBeforeWalk) preface = (words) => words.reached(words.name(leg.toName));
    if (ending.isAtDoors) {
      progress.reached = null;
      preface = (words) => words.onceOff;
    }
  } else if (!isByRider && !ending.isSurelyOff) {
    progress.justLeft = { legIndex: progress.legIndex, at: progress.clock.now };
    preface = (words) => words.onceOff;
  }
  beginLeg(draft, progress.legIndex + 1, { ...ending, preface, lastMetres, after: leg.type });
}
