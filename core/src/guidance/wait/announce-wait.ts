import type { Arrival } from '../../model/index.ts';
import { MINUTE_MS } from '../../time/index.ts';
import { sentences } from '../../wording/index.ts';
import { hasProblem, say, secondsSince, type Draft } from '../draft.ts';
import { boardingCall, isMetro, rideAt, rideIndexFrom } from '../legs.ts';
import { raise } from '../problems.ts';
import { rideRouteOf } from '../ride/ride-route.ts';
import { WALKING_LIMIT } from '../sensing/motion.ts';
import { surestM } from '../sensing/track.ts';
import type { Departure } from '../state.ts';
import { departureFrom, graceMs, lineBefore, listedFrom, listedTrip } from './departures.ts';
import { departureText, whenText, type Waiting } from './wait-messages.ts';

const DUE_MS = MINUTE_MS;
/** A smaller change in an estimate is not worth an interruption. */
const NEWS_MS = 2 * MINUTE_MS;
const SILENCE_SECONDS = 240;
const FIRST_LINE_NOTICE_MS = 3 * MINUTE_MS;

export function awaitDeparture(
  draft: Draft,
  { phase }: Waiting,
  departure: Departure | null,
): void {
  phase.departure = departure;
  phase.toldAt = departure?.at ?? null;
  phase.hasToldDue = departure !== null && departure.at - draft.progress.clock.now <= 1.5 * DUE_MS;
}

export function giveUpOn(draft: Draft, waiting: Waiting, lost: Departure): void {
  const { legIndex, clock } = draft.progress;
  const notBefore = lost.isCancelled ? clock.now : Math.max(clock.now - DUE_MS, lost.at + 1);
  awaitDeparture(draft, waiting, departureFrom(draft, legIndex, notBefore));
  raise(draft, 'missedVehicle', { cause: lost.isCancelled ? 'cancelled' : null });
}

export function takeArrivals(draft: Draft, stopId: string, arrivals: readonly Arrival[]): void {
  const { progress } = draft;
  const { phase } = progress;
  const legIndex = rideIndexFrom(draft, progress.legIndex);
  const ride = rideAt(draft, legIndex);
  if (!ride || phase.type === 'ride' || boardingCall(ride).stopId !== stopId) return;
  const wasCancelled = listedTrip(draft, legIndex, ride.tripId)?.isCancelled;
  progress.listed = listedFrom(ride, legIndex, arrivals);

  if (phase.type === 'walk') {
    const isCancelled = listedTrip(draft, legIndex, ride.tripId)?.isCancelled;
    if (isCancelled && !wasCancelled && !progress.problem) {
      raise(draft, 'missedVehicle', { cause: 'cancelled', legIndex });
    }
    return;
  }
  // A trip that has dropped off the list may still be just round the corner: it keeps its grace.
  const awaited =
    phase.departure && (listedTrip(draft, legIndex, phase.departure.tripId) ?? phase.departure);
  const first = departureFrom(draft, legIndex, progress.clock.now + (isMetro(ride) ? DUE_MS : 0));
  const isBetter = first && (!awaited || first.at < awaited.at || awaited.tripId === null);
  const isStillAwaited = awaited && (awaited.isCancelled || awaited.at < progress.clock.now);
  phase.departure = isBetter && !isStillAwaited ? first : awaited;
}

export function announceWait(draft: Draft, waiting: Waiting): void {
  const { leg, phase } = waiting;
  const { departure } = phase;
  const { now } = draft.progress.clock;
  // Part of the way along the line, the rider may well be on the vehicle, in a jam.
  const isAtStop = surestM(phase.track) - rideRouteOf(leg).callM[0]! < 50;
  const isAway = draft.progress.problem !== null && !hasProblem(draft, 'missedVehicle');
  const { fastSince, speed } = draft.progress.motion;
  if (!isAtStop || isAway || fastSince !== null || (speed ?? 0) > WALKING_LIMIT) return;

  const first = lineBefore(draft, departure);
  if (departure && (departure.isCancelled || now > departure.at + graceMs(leg, departure))) {
    // With no fixes, the rider may be on it already.
    if (departure.isCancelled || !draft.progress.isSignalLost) giveUpOn(draft, waiting, departure);
  } else if (departure && Math.abs(departure.at - (phase.toldAt ?? -Infinity)) >= NEWS_MS) {
    awaitDeparture(draft, waiting, departure);
    say(draft, 'wait', (words) =>
      words.nowExpected(words.line(leg.line), whenText(draft, departure.at, words)),
    );
  } else if (departure && !phase.hasToldDue && departure.at - now <= DUE_MS) {
    phase.hasToldDue = true;
    say(draft, 'due', (words) => (isMetro(leg) ? words.trainDue : words.due)(words.line(leg.line)));
  } else if (
    first &&
    departure &&
    !isMetro(leg) &&
    first.id !== phase.toldFirstLineId &&
    departure.at - now <= FIRST_LINE_NOTICE_MS &&
    secondsSince(draft, draft.progress.spokeAt) >= 20
  ) {
    phase.toldFirstLineId = first.id;
    say(draft, 'wait', (words) => words.comesFirst(words.line(first)));
  } else if (secondsSince(draft, draft.progress.spokeAt) >= SILENCE_SECONDS) {
    say(draft, 'reassure', (words) =>
      sentences(words.stillWaiting(words.line(leg.line)), departureText(draft, departure, words)),
    );
  }
}
