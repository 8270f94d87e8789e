import { seededChance } from '@transit/core/chance';
import { guide, simulateTrip } from '@transit/core/guidance';
import type { Itinerary } from '@transit/core/model';
import {
  at,
  itineraryOf,
  NOON,
  planned,
  rideLeg,
  walkLeg,
} from '../../core/src/guidance/__tests__/support/itineraries.ts';
import { everyday } from './conditions.ts';

const POINT_SPACING_M = 10;
const STOP_SPACING_M = 400;
const PASSES = 3;

/** A walk, a ride along a winding road drawn every 10 m, and a walk. */
function tripOf(lengthM: number): Itinerary {
  const road = (eastM: number) => at(eastM, 150 * Math.sin(eastM / 700));
  const every = (spacingM: number) =>
    Array.from({ length: Math.floor(lengthM / spacingM) + 1 }, (_, index) =>
      road(index * spacingM),
    );
  const stops = every(STOP_SPACING_M);
  const end = stops.at(-1)!;
  const crossings = [100, 200].map((atM) => ({ kind: 'crossing' as const, atM }));
  return itineraryOf(
    walkLeg([at(0, -300), stops[0]], crossings),
    rideLeg(stops, { shape: every(POINT_SPACING_M), leavesAt: NOON + 400_000 }),
    walkLeg([end, { lat: end.lat + 0.003, lon: end.lon }], crossings),
  );
}

export interface Work {
  ridingMedianMs: number;
  p99Ms: number;
  progressBytes: number;
}

/** Each fix counts with its quickest of a few passes, which leaves out other processes' turns. */
function workOn(lengthM: number): Work {
  const trip = tripOf(lengthM);
  const { events, moments } = simulateTrip(trip, everyday(seededChance(1)));
  const times = events.map(() => Infinity);
  let progressBytes = 0;
  for (let pass = 0; pass < PASSES; pass++) {
    let state = planned(structuredClone(trip));
    for (const [index, event] of events.entries()) {
      const startedAt = performance.now();
      state = guide(state, event).state;
      const fixCount = event.type === 'fixes' ? event.fixes.length : 1;
      times[index] = Math.min(times[index], (performance.now() - startedAt) / fixCount);
      progressBytes = Math.max(progressBytes, JSON.stringify(state.progress).length);
    }
  }
  const quantile = (share: number, isCounted: (index: number) => boolean) => {
    const counted = times.filter((_, index) => events[index].type === 'fixes' && isCounted(index));
    return counted.sort((a, b) => a - b)[Math.floor(share * counted.length)];
  };
  // The walks are the same on every trip, so only the ride can show growth.
  const isRiding = (index: number) => moments[index - 1].speed > 3;
  return {
    ridingMedianMs: quantile(0.5, isRiding),
    p99Ms: quantile(0.99, () => true),
    progressBytes,
  };
}

console.log(JSON.stringify(workOn(Number(process.argv.at(-1)))));
