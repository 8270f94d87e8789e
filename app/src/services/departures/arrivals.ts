import type { Arrival, UtcOffsets } from '@transit/core/model';
import { cityDate, MINUTE_MS, shiftDate } from '@transit/core/time';
import { departuresInWeek } from '@transit/core/week';
import type { StopCopy } from '@/services/offline';

const STALE_AFTER_MS = 2 * MINUTE_MS;
/** A vehicle that is due stays listed this long, since it may be standing at the stop. */
const DUE_GRACE_MS = MINUTE_MS;
const SHOWN_PER_DIRECTION = 3;

type ArrivalStatus = 'live' | 'scheduled' | 'stale' | 'cancelled';

export function statusOf(
  arrival: Pick<Arrival, 'isCancelled' | 'estimatedAt' | 'estimateMadeAt'>,
  nowMs: number,
): ArrivalStatus {
  if (arrival.isCancelled) return 'cancelled';
  if (!arrival.estimatedAt) return 'scheduled';
  const ageMs = arrival.estimateMadeAt ? nowMs - Date.parse(arrival.estimateMadeAt) : Infinity;
  return ageMs > STALE_AFTER_MS ? 'stale' : 'live';
}

export const expectedMs = ({ estimatedAt, scheduledAt }: Arrival): number =>
  Date.parse(estimatedAt ?? scheduledAt);

export const soonestFirst = (a: Arrival, b: Arrival): number => expectedMs(a) - expectedMs(b);

export type Direction = [next: Arrival, ...later: Arrival[]];

/** The next few arrivals of each line to each of its ends. */
export function nextByDirection(arrivals: Arrival[], nowMs: number): Direction[] {
  const directions = new Map<string, Direction>();
  // Each time is parsed once: a timetable has hundreds.
  const timed = arrivals.map((arrival) => ({ arrival, atMs: expectedMs(arrival) }));
  const coming = timed.filter(({ atMs }) => atMs > nowMs - DUE_GRACE_MS);
  for (const { arrival } of coming.sort((a, b) => a.atMs - b.atMs)) {
    const key = directionKey(arrival);
    const direction = directions.get(key);
    if (!direction) directions.set(key, [arrival]);
    else if (direction.length < SHOWN_PER_DIRECTION) direction.push(arrival);
  }
  return [...directions.values()];
}

export const directionKey = ({ lineId, headsign }: Arrival): string => `${lineId} ${headsign}`;

/** What a stop's offline copy has from an instant on. Undefined once the copy has run out. */
export function arrivalsInCopy({ stop, week }: StopCopy, atMs: number, offsets: UtcOffsets) {
  const today = cityDate(atMs, offsets);
  if (!week.dates.includes(today)) return undefined;
  const days = [-1, 0, 1].map((days) => departuresInWeek(week, stop, shiftDate(today, days)) ?? []);
  return nextByDirection(days.flat(), atMs).flat();
}
