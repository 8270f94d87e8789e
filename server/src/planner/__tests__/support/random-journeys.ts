import type { Chance } from '@transit/core/chance';
import { movedBy } from '@transit/core/geo';
import type { TripEnd } from '@transit/core/model';
import { SECOND_MS, toIso } from '@transit/core/time';
import { realCity, type TestCity } from '../../../__tests__/support/index.ts';
import { RequestFault } from '../../../faults.ts';
import { endsOf } from '../../trips/ends.ts';
import type { PlannedCity, TimedRequest } from './reference.ts';

const DOOR_WITHIN_M = 250;

export async function plannedCity(name: TestCity): Promise<PlannedCity> {
  const city = await realCity(name);
  return { ...city, bounds: city.info.bounds };
}

export interface JourneyMix {
  date: string;
  hours: [from: number, to: number];
  /** Also stops as ends, other paces, and Avoid steps. */
  isVaried?: boolean;
}

/** Door to door near two stops, every other one arrive-by. Each end has a street near it. */
export function randomJourneys(
  city: PlannedCity,
  chance: Chance,
  count: number,
  { date, hours, isVaried }: JourneyMix,
): TimedRequest[] {
  const { originMs } = city.timetable.serviceDay(date);
  const offsetM = () => chance.between(-DOOR_WITHIN_M, DOOR_WITHIN_M);
  const anEnd = (): TripEnd => {
    const stop = chance.pick(city.timetable.data.stops);
    return isVaried && chance.next() < 0.25
      ? { stopId: stop.id }
      : movedBy(stop, offsetM(), offsetM());
  };
  const journeys: TimedRequest[] = [];
  while (journeys.length < count) {
    const journey: TimedRequest = {
      from: anEnd(),
      to: anEnd(),
      time: toIso(originMs + Math.floor(chance.between(...hours) * 3600) * SECOND_MS),
      arriveBy: journeys.length % 2 === 1,
      ...(isVaried && {
        pace: chance.pick(['slow', 'normal', 'normal', 'brisk'] as const),
        avoidSteps: chance.next() < 0.2,
      }),
    };
    try {
      endsOf(city, journey, 'en');
      journeys.push(journey);
    } catch (error) {
      if (!(error instanceof RequestFault)) throw error;
    }
  }
  return journeys;
}
