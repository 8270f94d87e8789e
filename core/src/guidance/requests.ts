import type { Leg, TripEnd } from '../model/index.ts';
import { MAX_SEARCH_LENGTH } from '../model/index.ts';
import { SECOND_MS, toIso } from '../time/index.ts';
import { isUnderWay } from './engine.ts';
import { boardingCall, currentLeg, exitCall, rideAt } from './legs.ts';
import type { GuidanceRequest } from './outputs.ts';
import { rideRouteOf } from './ride/ride-route.ts';
import type { Ask, GuidanceState } from './state.ts';
import { walkRouteOf } from './walk/walk-route.ts';

const ARRIVALS_REFRESH_MS = 30 * SECOND_MS;

function endOf(state: GuidanceState, leg: Leg, legIndex: number): TripEnd {
  if (leg.type === 'ride') return { stopId: exitCall(leg).stopId };
  const ride = rideAt(state, legIndex + 1);
  if (ride) return { stopId: boardingCall(ride).stopId };
  return { ...walkRouteOf(leg).end, name: leg.toName.slice(0, MAX_SEARCH_LENGTH) };
}

/** A plan from the stop after a missed one starts when the vehicle gets there. */
function startsAt(state: GuidanceState, ask: Ask): number {
  const { problem } = state.progress;
  const missed = problem?.kind === 'missedStop' ? rideAt(state, problem.legIndex) : undefined;
  if (!missed?.callBeyond || !ask.from || !('stopId' in ask.from)) return ask.at;
  const exitAt = Date.parse(boardingCall(missed).scheduledAt) + rideRouteOf(missed).runMs.at(-1)!;
  return ask.at + Math.max(0, Date.parse(missed.callBeyond.scheduledAt) - exitAt);
}

function routeRequest(state: GuidanceState, ask: Ask, from: TripEnd): GuidanceRequest {
  const { legIndex, phase, settings } = state.progress;
  const { legs } = state.plan.itinerary;
  const leg = currentLeg(state);
  const to =
    ask.type === 'plan'
      ? endOf(state, legs[legs.length - 1]!, legs.length - 1)
      : phase.type === 'wait' && leg.type === 'ride'
        ? { stopId: boardingCall(leg).stopId }
        : endOf(state, leg, legIndex);
  const { avoidSteps, pace, language: lang } = settings;
  const time = toIso(startsAt(state, ask));
  return { id: ask.id, type: ask.type, request: { from, to, time, avoidSteps, pace, lang } };
}

/** What the engine wants from the backend. It is read off the state, so it outlives the process. */
export function pendingRequests(state: GuidanceState): GuidanceRequest[] {
  if (!isUnderWay(state)) return [];
  const { ask, phase, legIndex, clock, status } = state.progress;
  const requests = ask?.from ? [routeRequest(state, ask, ask.from)] : [];
  const ride = rideAt(state, phase.type === 'walk' ? legIndex + 1 : legIndex);
  if (ride && phase.type !== 'ride' && status === 'active') {
    const { stopId } = boardingCall(ride);
    const id = `arrivals:${stopId}:${Math.floor(clock.now / ARRIVALS_REFRESH_MS)}`;
    requests.push({ id, type: 'arrivals', stopId });
  }
  return requests;
}
