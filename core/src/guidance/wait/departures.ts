import type { Arrival, LineLabel, RideLeg } from '../../model/index.ts';
import { HOUR_MS, MINUTE_MS } from '../../time/index.ts';
import { boardingCall, isMetro, legAt, plannedMs, rideAt, rideIndexFrom } from '../legs.ts';
import type { Departure, GuidanceState, Progress } from '../state.ts';

const KEPT_ARRIVALS = 5;
/** A plan this old, or on another clock, says nothing about today's vehicles. */
const OUT_OF_DATE_MS = 2 * HOUR_MS;

export function plannedDeparture(ride: RideLeg): Departure {
  const { scheduledAt, estimatedAt } = boardingCall(ride);
  return {
    at: Date.parse(estimatedAt ?? scheduledAt),
    tripId: ride.tripId,
    estimateMadeAt: estimatedAt && ride.estimateMadeAt ? Date.parse(ride.estimateMadeAt) : null,
    isCancelled: false,
  };
}

export const isOutOfDate = (ride: RideLeg, now: number): boolean =>
  now - plannedDeparture(ride).at > OUT_OF_DATE_MS;

/** How long after its time a vehicle is still waited for. A bus with no estimate is often late. */
export const graceMs = (ride: RideLeg, departure: Departure): number =>
  (isMetro(ride) ? 1 : departure.estimateMadeAt === null ? 4 : 2) * MINUTE_MS;

const timeOf = (arrival: Arrival) => Date.parse(arrival.estimatedAt ?? arrival.scheduledAt);

/** A vehicle of the rider's line with another heading may turn off short of their stop. */
export function listedFrom(
  ride: RideLeg,
  legIndex: number,
  arrivals: readonly Arrival[],
): NonNullable<Progress['listed']> {
  const headsign = arrivals.find(({ tripId }) => tripId === ride.tripId)?.headsign ?? ride.headsign;
  const inOrder = [...arrivals].sort((a, b) => timeOf(a) - timeOf(b));
  return {
    legIndex,
    departures: inOrder
      .filter(
        (each) => each.lineId === ride.lineId && each.headsign === (headsign ?? each.headsign),
      )
      .slice(0, KEPT_ARRIVALS)
      .map((arrival) => ({
        at: timeOf(arrival),
        tripId: arrival.tripId,
        estimateMadeAt:
          arrival.estimatedAt && arrival.estimateMadeAt ? Date.parse(arrival.estimateMadeAt) : null,
        isCancelled: arrival.isCancelled,
      })),
    others: inOrder
      .filter(({ lineId, isCancelled }) => lineId !== ride.lineId && !isCancelled)
      .slice(0, KEPT_ARRIVALS)
      .map((arrival) => ({ at: timeOf(arrival), line: arrival.line })),
  };
}

const listedFor = ({ progress }: GuidanceState, legIndex: number) =>
  progress.listed?.legIndex === legIndex ? progress.listed : null;

/** The backend's word on a trip, if it has listed it. */
export const listedTrip = (state: GuidanceState, legIndex: number, tripId: string | null) =>
  listedFor(state, legIndex)?.departures.find((departure) => departure.tripId === tripId);

/** The first vehicle of a ride's line from a moment on: listed by the backend, or else planned. */
export function departureFrom(
  state: GuidanceState,
  legIndex: number,
  notBefore: number,
): Departure | null {
  const ride = rideAt(state, legIndex)!;
  const listed = listedFor(state, legIndex)?.departures ?? [];
  const listedUntil = listed[listed.length - 1]?.at ?? -Infinity;
  const planned = [
    ...(listedTrip(state, legIndex, ride.tripId) ? [] : [plannedDeparture(ride)]),
    ...(ride.laterDepartures ?? []).map((at) => ({
      at: Date.parse(at),
      tripId: null,
      estimateMadeAt: null,
      isCancelled: false,
    })),
  ].filter(({ at }) => at > listedUntil + MINUTE_MS);
  return (
    [...listed, ...planned].find(({ at, isCancelled }) => at >= notBefore && !isCancelled) ?? null
  );
}

/** The last other line due before the rider's, which is the one most easily taken for it. */
export function lineBefore(state: GuidanceState, departure: Departure | null): LineLabel | null {
  const { legIndex, clock } = state.progress;
  const before = listedFor(state, legIndex)?.others.filter(
    ({ at }) => departure && at >= clock.now - MINUTE_MS / 2 && at < departure.at,
  );
  return before?.[before.length - 1]?.line ?? null;
}

/** The next ride, and whether a later start on this one still meets its planned vehicle. */
export function connectionAfter(state: GuidanceState, legIndex: number, departsAt: number) {
  const nextIndex = rideIndexFrom(state, legIndex + 1);
  const ride = rideAt(state, nextIndex);
  if (!ride) return null;
  let readyAt = departsAt;
  for (let index = legIndex; index < nextIndex; index++) readyAt += plannedMs(legAt(state, index)!);
  return { ride, holds: readyAt <= plannedDeparture(ride).at };
}
