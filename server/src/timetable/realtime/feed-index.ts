import type { TimetableData } from '../data.ts';
import { inSlices } from './message.ts';

/** The timetable by the ids that realtime messages use. */
export interface FeedIndex {
  stops: Map<string, number>;
  /** Several for a trip of frequencies.txt. */
  trips: Map<string, number[]>;
  /** A route's line, and its place among that line's routes. */
  routes: Map<string, { line: number; route: number }>;
}

export async function indexFeedIds(data: TimetableData): Promise<FeedIndex> {
  const index: FeedIndex = { stops: new Map(), trips: new Map(), routes: new Map() };
  data.stops.forEach(({ feedIds }, stop) => feedIds.forEach((id) => index.stops.set(id, stop)));
  data.lines.forEach(({ routes }, line) => {
    routes.forEach(({ id }, route) => index.routes.set(id, { line, route }));
  });
  let trip = 0;
  await inSlices(() => {
    const runs = index.trips.get(data.tripIds[trip]);
    if (runs) runs.push(trip);
    else index.trips.set(data.tripIds[trip], [trip]);
    return ++trip === data.tripIds.length;
  });
  return index;
}
