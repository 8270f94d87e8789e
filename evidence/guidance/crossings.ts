import {
  guide,
  simulateTrip,
  type GuidanceEvent,
  type SimulationOptions,
} from '@transit/core/guidance';
import type { Itinerary, WalkStep } from '@transit/core/model';
import { planned } from '../../core/src/guidance/__tests__/support/itineraries.ts';
import { walkRouteOf } from '../../core/src/guidance/walk/walk-route.ts';

export type CrossingWarning = 'in time' | 'late' | 'never';

/** A stride past the kerb. */
const IN_ROAD_M = 2;

/** When the rider first heard of each step of their walks. */
function timesTold(itinerary: Itinerary, events: GuidanceEvent[]) {
  const told = new Map<WalkStep, number>();
  let state = planned(itinerary);
  for (const event of events) {
    const { state: next, cues } = guide(state, event);
    state = next;
    const { phase, legIndex } = state.progress;
    const leg = itinerary.legs[legIndex];
    const isWarning = cues.some(({ kind }) => kind === 'crossing');
    if (!isWarning || phase.type !== 'walk' || leg.type !== 'walk') continue;
    for (const step of phase.warned.flatMap((index) => walkRouteOf(leg).prompts[index].steps)) {
      if (!told.has(step)) told.set(step, event.at);
    }
  }
  return told;
}

/** For each crossing of a trip, whether its own warning came before the rider stepped out. */
export function crossingWarnings(
  itinerary: Itinerary,
  options: SimulationOptions,
): CrossingWarning[] {
  const { moments, events } = simulateTrip(itinerary, options);
  const told = timesTold(itinerary, events);
  return itinerary.legs.flatMap((leg, legIndex) =>
    (leg.type === 'walk' ? walkRouteOf(leg).steps : [])
      .filter(({ step }) => step.kind === 'crossing')
      .map(({ step, atM }) => {
        const inRoad = moments.find(
          (moment) =>
            moment.legIndex > legIndex ||
            (moment.legIndex === legIndex && (moment.alongM ?? 0) > atM + IN_ROAD_M),
        );
        const toldAt = told.get(step);
        if (toldAt === undefined) return 'never';
        return toldAt < (inRoad?.time ?? Infinity) ? 'in time' : 'late';
      }),
  );
}
