import type { Chance } from '@transit/core/chance';
import { decodePath, encodePath, metresBetween } from '@transit/core/geo';
import { playEvents, simulateTrip, type SimulationOptions } from '@transit/core/guidance';
import type { Itinerary } from '@transit/core/model';
import { planned } from '../../core/src/guidance/__tests__/support/itineraries.ts';
import { isMetro } from '../../core/src/guidance/legs.ts';

/** A shorter hop ends before a vehicle is 100 m past the stop at speed. */
const SHORTEST_HOP_M = 200;

/** The rider stays on a surface vehicle for one stop too many. Were they told on the way? */
export function isToldOfStayingOn(
  itinerary: Itinerary,
  options: SimulationOptions,
  chance: Chance,
): boolean | null {
  const overruns = itinerary.legs.flatMap((leg, legIndex) => {
    if (leg.type !== 'ride' || isMetro(leg) || !leg.callBeyond) return [];
    if (metresBetween(leg.calls.at(-1)!, leg.callBeyond) < SHORTEST_HOP_M) return [];
    const calls = [...leg.calls, leg.callBeyond];
    const polyline = encodePath([...decodePath(leg.polyline), leg.callBeyond]);
    return [[...itinerary.legs.slice(0, legIndex), { ...leg, calls, polyline }]];
  });
  if (overruns.length === 0) return null;
  const { rides, events } = simulateTrip({ ...itinerary, legs: chance.pick(overruns) }, options);
  const { leftAt, gotOffAt } = rides.at(-1)!;
  return playEvents(planned(itinerary), events).cues.some(
    ({ at, text }) => at >= leftAt.at(-2)! && at <= gotOffAt && /passed your stop/.test(text),
  );
}
