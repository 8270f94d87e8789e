import { MINUTE_MS } from '@transit/core/time';
import type { LiveTrip, Timetable } from '../types.ts';
import type { FeedIndex } from './feed-index.ts';
import { asScheduled, estimateTrip } from './live-trip.ts';
import { daysAround, matchTrip } from './match-trip.ts';
import { forEachEntity, gtfs, instantOf } from './message.ts';
import type { Reading } from './status.ts';

/** The app marks an estimate as stale after two minutes. After this it is dropped. */
export const ESTIMATES_LAST_MS = 5 * MINUTE_MS;

export type LiveDays = Map<string, Map<number, LiveTrip>>;

const { SCHEDULED, UNSCHEDULED, CANCELED } = gtfs.TripDescriptor.ScheduleRelationship;
/** Newer than the bindings. */
const DELETED = 7;
/** Added, duplicated and replacement trips are not in the timetable, and are not shown. */
const STATES = new Map<number, LiveTrip['state']>([
  [SCHEDULED, 'running'],
  [UNSCHEDULED, 'running'],
  [CANCELED, 'cancelled'],
  [DELETED, 'deleted'],
]);

export async function readTripUpdates(
  bytes: Uint8Array,
  { timetable, index }: { timetable: Timetable; index: FeedIndex },
  { headerMs, nowMs }: { headerMs: number | undefined; nowMs: number },
): Promise<Reading<LiveDays>> {
  const { data } = timetable;
  const context = { timetable, data, index, days: daysAround(timetable, nowMs) };
  const days: LiveDays = new Map();
  let entityCount = 0;
  let matchedCount = 0;
  let newestMs: number | undefined;

  await forEachEntity(bytes, ({ tripUpdate }) => {
    if (!tripUpdate) return;
    entityCount++;
    const tripMs = instantOf(tripUpdate.timestamp) ?? headerMs;
    if (tripMs === undefined) return;
    const madeAtMs = Math.min(tripMs, nowMs);
    newestMs = Math.max(newestMs ?? 0, madeAtMs);

    const state = STATES.get(tripUpdate.trip.scheduleRelationship ?? SCHEDULED);
    const match = state && matchTrip(context, tripUpdate, headerMs ?? madeAtMs);
    if (!state || !match) return;
    matchedCount++;
    const live =
      state === 'running'
        ? estimateTrip(data, match, tripUpdate, madeAtMs)
        : asScheduled(data, match.trip, state, madeAtMs);
    const trips = days.get(match.day.date) ?? new Map<number, LiveTrip>();
    days.set(match.day.date, trips);
    // Two vehicles can claim one trip. The later report wins.
    if (madeAtMs >= (trips.get(match.trip)?.madeAtMs ?? 0)) trips.set(match.trip, live);
  });
  return { content: days, madeAtMs: headerMs ?? newestMs, entityCount, matchedCount };
}
