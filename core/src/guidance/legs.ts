import type { Call, Leg, RideLeg } from '../model/index.ts';
import type { GuidanceState } from './state.ts';

export const legAt = ({ plan }: GuidanceState, index: number): Leg | undefined =>
  plan.itinerary.legs[index];

export const currentLeg = (state: GuidanceState): Leg => legAt(state, state.progress.legIndex)!;

export function rideAt(state: GuidanceState, index: number): RideLeg | undefined {
  const leg = legAt(state, index);
  return leg?.type === 'ride' ? leg : undefined;
}

/** The ride that has just ended, while the rider could still be on it. */
export const rideJustLeft = (state: GuidanceState): RideLeg | undefined =>
  state.progress.justLeft ? rideAt(state, state.progress.justLeft.legIndex) : undefined;

/** The index of the first ride at or after a leg, or -1. */
export const rideIndexFrom = ({ plan }: GuidanceState, from: number): number =>
  plan.itinerary.legs.findIndex((leg, index) => index >= from && leg.type === 'ride');

export const isLastLeg = (state: GuidanceState): boolean =>
  state.progress.legIndex === state.plan.itinerary.legs.length - 1;

export const isMetro = (leg: Leg | undefined): boolean =>
  leg?.type === 'ride' && leg.line?.mode === 'metro';

/** A walk from one train to another, where no fix may come. */
export const isMetroChange = (state: GuidanceState, index: number): boolean =>
  legAt(state, index)?.type === 'walk' &&
  isMetro(legAt(state, index - 1)) &&
  isMetro(legAt(state, index + 1));

/** The leg ends underground, where the next train is taken. */
export const isBeforeTrain = (state: GuidanceState, index: number): boolean =>
  isMetro(legAt(state, index + 1)) || isMetroChange(state, index + 1);

const STATION_WALK_M = 60;

/** The leg is a metro ride, or a walk to one so short that it may give no fix. */
export function isNearStation(state: GuidanceState, index: number): boolean {
  const leg = legAt(state, index);
  if (leg?.type !== 'walk') return isMetro(leg);
  return leg.distanceM <= STATION_WALK_M && isMetro(legAt(state, index + 1));
}

export const boardingCall = (ride: RideLeg): Call => ride.calls[0]!;
export const exitCall = (ride: RideLeg): Call => ride.calls[ride.calls.length - 1]!;
export const callBeforeExit = (ride: RideLeg): Call => ride.calls[ride.calls.length - 2]!;

export const plannedMs = (leg: Leg): number =>
  Math.max(0, Date.parse(leg.arriveAt) - Date.parse(leg.departAt));

/** Works a leg's geometry out once. It is kept beside the state, which stays small and plain. */
export function oncePerLeg<L extends Leg, T>(derive: (leg: L) => T): (leg: L) => T {
  const known = new WeakMap<L, T>();
  return (leg) => {
    const value = known.get(leg) ?? derive(leg);
    known.set(leg, value);
    return value;
  };
}
