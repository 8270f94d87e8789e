import { metresBetween } from '@transit/core/geo';
import { callsAt, CAN_BOARD, stopsOf, type TimetableData } from '../../timetable/data.ts';

/** One way in which vehicles leave a stop or, where nobody can board, come to it. */
export interface Way {
  /** Where they end, or where they began. */
  place: string;
  /** The stops on that way, nearest first. */
  stops: number[];
  /** The stop on the other side of this one. */
  behind?: number;
  line: number;
  dailyTrips: number;
}

export interface StopWays {
  sense: 'to' | 'lastStop';
  /** Those to the busiest place first. */
  ways: Way[];
}

export function waysAt(
  data: TimetableData,
  stop: number,
  keyOf: (name: string) => string,
): StopWays {
  const here = data.stops[stop];
  const calls = [...callsAt(data, stop)];
  const boarding = calls.filter((call) => data.callRules[call] & CAN_BOARD);
  const sense = boarding.length > 0 ? 'to' : 'lastStop';

  const ways = (sense === 'to' ? boarding : calls).flatMap((call): Way[] => {
    const pattern = data.callPattern[call];
    const position = call - data.patternCallStart[pattern];
    const route = [...stopsOf(data, pattern)];
    const stops = sense === 'to' ? route.slice(position + 1) : route.slice(0, position).reverse();
    if (stops.length === 0) return [];
    let place =
      sense === 'to' ? data.headsigns[data.callHeadsign[call]] : data.stops[route[0]].name;
    if (keyOf(place) === keyOf(here.name)) {
      // "To here" says nothing, so a loop is known by its far side.
      const away = (other: number) => metresBetween(here, data.stops[other]);
      place = data.stops[stops.reduce((a, b) => (away(b) > away(a) ? b : a))].name;
    }
    const behind = route[sense === 'to' ? position - 1 : position + 1];
    const line = data.patternLine[pattern];
    return [{ place, stops, behind, line, dailyTrips: data.patternDailyTrips[pattern] }];
  });

  const byPlace = [...Map.groupBy(ways, ({ place }) => keyOf(place)).values()];
  return {
    sense,
    ways: byPlace
      .sort((a, b) => tripsOn(b) - tripsOn(a))
      .flatMap((toPlace) => toPlace.sort((a, b) => b.dailyTrips - a.dailyTrips)),
  };
}

export const tripsOn = (ways: Way[]): number => ways.reduce((sum, way) => sum + way.dailyTrips, 0);
