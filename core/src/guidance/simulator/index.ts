import { seededChance } from '../../chance/index.ts';
import { WALKING_SPEED, type Itinerary } from '../../model/index.ts';
import type { GuidanceEvent } from '../events.ts';
import { PERFECT_RECEPTION, received, type Reception } from './receiver.ts';
import { CLEAR_ROADS, trueTrip, type TripScript, type TrueTrip } from './true-trip.ts';

export { PERFECT_RECEPTION, type Reception } from './receiver.ts';
export { CLEAR_ROADS, type EarlyExit, type Traffic, type TrueRide } from './true-trip.ts';

export interface SimulationOptions extends Partial<TripScript> {
  seed?: number;
  reception?: Reception;
}

export interface SimulatedTrip extends TrueTrip {
  /** From `start` on, one a second, on the itinerary's own clock. */
  events: GuidanceEvent[];
}

/** A rider making the trip. With no options nothing goes wrong, which suits practice. */
export function simulateTrip(itinerary: Itinerary, options: SimulationOptions = {}): SimulatedTrip {
  const { seed = 1, traffic = CLEAR_ROADS, walkingSpeed = WALKING_SPEED.normal } = options;
  const chance = seededChance(seed);
  const trip = trueTrip(itinerary, { traffic, walkingSpeed, earlyExit: options.earlyExit }, chance);
  const start: GuidanceEvent = { type: 'start', at: trip.moments[0]!.time };
  const fixes = received(trip.moments, options.reception ?? PERFECT_RECEPTION, chance);
  return { ...trip, events: [start, ...fixes] };
}
