import type { Language, StopWithDistance, Point } from '@transit/core/model';
import type { OpenCity } from './open-city.ts';

const NEARBY_COUNT = 15;

export function nearbyStops(
  { timetable, streets }: OpenCity,
  position: Point,
  lang: Language,
): StopWithDistance[] {
  const fromStreet = streets.streetAt(position, lang);
  return timetable.nearestStops(position, NEARBY_COUNT).map(({ index, distanceM }) => ({
    ...timetable.stop(index, lang),
    streetSide: streets.sideOfStreet(position, index),
    distanceM: Math.round(distanceM),
    fromStreet,
  }));
}
