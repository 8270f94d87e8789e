import type { RideLeg } from '../../model/index.ts';
import { cityTime, MINUTE_MS } from '../../time/index.ts';
import { sentences, spokenDuration, type CueWords } from '../../wording/index.ts';
import type { Message } from '../draft.ts';
import { boardingCall, isMetro, rideAt } from '../legs.ts';
import { lineAndHeading, stopCalled } from '../ride/ride-messages.ts';
import type { Departure, GuidanceState, Problem, WaitPhase } from '../state.ts';
import { connectionAfter, departureFrom, lineBefore } from './departures.ts';

/** A wait in progress. */
export interface Waiting {
  leg: RideLeg;
  phase: WaitPhase;
}

const STALE_ESTIMATE_MS = 2 * MINUTE_MS;
/** For a longer wait, the time on the clock is easier to hold than a count of minutes. */
const CLOCK_TIME_FROM_MINUTES = 10;

export function whenText(state: GuidanceState, at: number, words: CueWords): string {
  const minutes = (at - state.progress.clock.now) / MINUTE_MS;
  if (minutes < 0.5) return words.now;
  // Rounded down, as on the screens: a rider who is told too much time is late.
  const inTime = words.inTime(spokenDuration(Math.floor(minutes), words.lang));
  const offsets = state.plan.itinerary.utcOffsets;
  if (!offsets?.length || minutes < CLOCK_TIME_FROM_MINUTES) return inTime;
  const atClock = words.atClock(cityTime(at, offsets));
  return minutes > 24 * 60 ? atClock : `${inTime}, ${atClock}`;
}

export function departureText(
  state: GuidanceState,
  departure: Departure | null,
  words: CueWords,
): string | null {
  if (!departure) return null;
  const { estimateMadeAt, at } = departure;
  const isLive =
    estimateMadeAt !== null && state.progress.clock.now - estimateMadeAt <= STALE_ESTIMATE_MS;
  if (state.progress.clock.now - at >= MINUTE_MS) return words.late;
  const when = whenText(state, at, words);
  if (isLive) return words.expected(when);
  return estimateMadeAt === null ? words.scheduled(when) : words.lastExpected(when);
}

export const boardingPlace = (ride: RideLeg, words: CueWords): string =>
  stopCalled(ride, boardingCall(ride).name, words);

/** `opening` is how the rider comes to be there: by a walk that has just ended, or not. */
export function waitMessage(
  state: GuidanceState,
  { leg, phase }: Waiting,
  opening: 'reached' | 'at',
  lastMetres?: Message,
): Message {
  const first = lineBefore(state, phase.departure);
  return (words) => {
    const line = lineAndHeading(leg, words);
    const place = boardingPlace(leg, words);
    return sentences(
      opening === 'reached' && words.reached(place),
      lastMetres?.(words),
      opening === 'reached' ? `${words.waitFor(line)}.` : words.waitAt(place, line),
      departureText(state, phase.departure, words),
      first && !isMetro(leg) && words.comesFirst(words.line(first)),
      isMetro(leg) && words.metroTap,
    );
  };
}

export function missedVehicleMessage(state: GuidanceState, problem: Problem): Message {
  const { phase, clock } = state.progress;
  const ride = rideAt(state, problem.legIndex)!;
  const next =
    phase.type === 'wait'
      ? phase.departure
      : departureFrom(state, problem.legIndex, Math.max(clock.now, Date.parse(ride.departAt)));
  const connection = next && connectionAfter(state, problem.legIndex, next.at);
  return (words) =>
    sentences(
      words[problem.cause === 'cancelled' ? 'cancelled' : 'missed'](words.line(ride.line)),
      next ? words.nextOne(whenText(state, next.at, words)) : words.noNextOne,
      connection &&
        words[connection.holds ? 'connectionHolds' : 'connectionAtRisk'](
          words.line(connection.ride.line),
        ),
    );
}
