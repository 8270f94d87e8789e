import { intervalAt } from '../../geo/index.ts';
import type { RideLeg } from '../../model/index.ts';
import { MINUTE_MS, SECOND_MS } from '../../time/index.ts';
import { sentences, spokenDuration, withoutCapital } from '../../wording/index.ts';
import { secondsSince, type Message } from '../draft.ts';
import { isBeforeTrain, isMetro, rideAt } from '../legs.ts';
import type { GuidanceState, RidePhase } from '../state.ts';
import { departureFrom } from '../wait/departures.ts';
import { exitName, stationBefore, stationNearMessage, type Riding } from './ride-messages.ts';
import { rideRouteOf } from './ride-route.ts';

type Anchor = RidePhase['anchor'];

/** Trains run this much faster or slower than the timetable. */
export const RUNNING_ERROR = 0.1;
/** Time to gather oneself, which also covers a timetable rounded to the minute. */
const NOTICE_MS = 35 * SECOND_MS;
const DWELL_MS = 20 * SECOND_MS;
const COMING_UP_MS = MINUTE_MS;
export const SIGHTING_SECONDS = 20;

/** On a train that the fixes are not following, so that its place comes from running times. */
export const isEstimated = (state: GuidanceState, { leg, phase }: Riding): boolean =>
  isMetro(leg) &&
  !(phase.sighting?.isTracked && secondsSince(state, phase.sighting.at) < SIGHTING_SECONDS);

export const expectedAt = (ride: RideLeg, anchor: Anchor, call: number): number =>
  anchor.at + rideRouteOf(ride).runMs[call]! - anchor.runMs;

export const exitExpectedAt = (ride: RideLeg, anchor: Anchor): number =>
  expectedAt(ride, anchor, ride.calls.length - 1);

/** The soonest and the latest that the train can reach the rider's station. */
export function exitWindow(
  ride: RideLeg,
  anchor: Anchor,
): { earliestAt: number; latestAt: number } {
  const exitAt = exitExpectedAt(ride, anchor);
  const errorMs = RUNNING_ERROR * Math.max(0, exitAt - anchor.at);
  return { earliestAt: exitAt - errorMs, latestAt: exitAt + errorMs };
}

export const callLeftBy = (ride: RideLeg, anchor: Anchor, now: number): number =>
  intervalAt(rideRouteOf(ride).runMs, anchor.runMs + now - anchor.at - DWELL_MS);

export interface TimedAlert {
  kind: 'getReady' | 'getOff';
  at: number;
  message: Message;
}

/** Both come before the station even if the train runs fast, and so promise no exact place. */
export function timedAlerts(state: GuidanceState, legIndex: number, anchor: Anchor): TimedAlert[] {
  const ride = rideAt(state, legIndex)!;
  const exitAt = exitExpectedAt(ride, anchor);
  const previousAt = expectedAt(ride, anchor, ride.calls.length - 2);
  const getOffAt = exitWindow(ride, anchor).earliestAt - NOTICE_MS;
  const getReadyAt = Math.min(previousAt - NOTICE_MS, getOffAt - MINUTE_MS);
  const getReady: Message = (words) =>
    sentences(
      words.stationAbout(
        exitName(ride, words),
        spokenDuration((exitAt - Math.max(getReadyAt, anchor.at)) / MINUTE_MS, words.lang),
      ),
      stationBefore(ride, words),
      words.listenForStation,
    );
  const getOff: TimedAlert = {
    kind: 'getOff',
    at: getOffAt,
    message: stationNearMessage(state, legIndex),
  };
  return ride.calls.length > 2
    ? [{ kind: 'getReady', at: getReadyAt, message: getReady }, getOff]
    : [getOff];
}

/**
 * A rider who was only assumed to be on a train, and has not come up since, may be on the next.
 * Before a change of trains nobody comes up, so there the silence says nothing.
 */
export function nextTrainAlert(
  state: GuidanceState,
  legIndex: number,
  anchor: Anchor,
): { at: number; until: number; message: Message } | null {
  const ride = rideAt(state, legIndex)!;
  const next = anchor.isAssumed && departureFrom(state, legIndex, anchor.at + MINUTE_MS);
  if (!next || isBeforeTrain(state, legIndex)) return null;
  const { earliestAt, latestAt } = exitWindow(ride, { ...anchor, at: next.at });
  return {
    at: Math.max(earliestAt - NOTICE_MS, exitExpectedAt(ride, anchor) + COMING_UP_MS),
    until: latestAt,
    message: (words) =>
      `${words.ifNextTrain} ${withoutCapital(stationNearMessage(state, legIndex)(words))}`,
  };
}

const ALERT_ORDER = [null, 'getReady', 'getOff', 'arriving'];

export const isStillToCome = (phase: RidePhase, alert: RidePhase['alert']): boolean =>
  ALERT_ORDER.indexOf(phase.alert) < ALERT_ORDER.indexOf(alert);
