import type { Steps } from '../../slices.ts';
import type { TimetableData } from '../data.ts';

/** The timetable by the ids that realtime messages use. */
export interface FeedIndex {
  stops: Map<string, number>;
  /** Several for a trip of frequencies.txt. */
  trips: Map<string, number[]>;
  /** A route's line, and its place among that line's routes. */
  routes: Map<string, { line: number; route: number }>;
}

export function* indexFeedIds(data: TimetableData): Steps<FeedIndex> {
  const index: FeedIndex = { stops: new Map(), trips: new Map(), routes: new Map() };
  data.stops.forEach(({ feedIds }, stop) => feedIds.forEach((id) => index.stops.set(id, stop)));
  data.lines.forEach(({ routes }, line) => {
    routes.forEach(({ id }, route) => index.routes.set(id, { line, route }));
  });
  for (const [trip, id] of data.tripIds.entries()) {
    const runs = index.trips.get(id);
    if (runs) runs.push(trip);
    else index.trips.set(id, [trip]);
    yield;
  }
  return index;
}
