import { TZDate, tzOffset } from '@date-fns/tz';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, shiftDate, toIso } from '@transit/core/time';
import type { TimetableData } from './data.ts';
import type { ServiceCalendar, ServiceDay } from './types.ts';

const KEPT_DAYS = 40;
/** No day's origin is farther than this from that date's midnight in UTC. */
const MAX_OFFSET_MS = 15 * HOUR_MS;

export const instantOn = (day: ServiceDay, seconds: number): number =>
  day.originMs + seconds * SECOND_MS;

export const runningTrips = (day: ServiceDay, pattern: number): Uint32Array =>
  day.trips.subarray(day.patternStart[pattern], day.patternStart[pattern + 1]);

/** Noon is used because midnight and the hours after it can be skipped or repeated. */
function originOf(date: string, timeZone: string): number {
  const [year, month, day] = date.split('-').map(Number);
  return +new TZDate(year, month - 1, day, 12, timeZone) - 12 * HOUR_MS;
}

export function openCalendar(data: TimetableData): ServiceCalendar {
  const firstMs = Date.parse(data.firstDate);
  const dayCount = (Date.parse(data.lastDate) - firstMs) / DAY_MS + 1;
  const bytesPerService = Math.ceil(dayCount / 8);
  const kept = new Map<string, ServiceDay>();

  function layOut(date: string): ServiceDay {
    const dayNumber = (Date.parse(date) - firstMs) / DAY_MS;
    const trips: number[] = [];
    const patternStart = new Uint32Array(data.patternTripStart.length);
    const patternCount = dayNumber >= 0 && dayNumber < dayCount ? data.patternLine.length : 0;
    for (let pattern = 0; pattern < patternCount; pattern++) {
      const end = data.patternTripStart[pattern + 1];
      for (let trip = data.patternTripStart[pattern]; trip < end; trip++) {
        const bits = data.serviceDays[data.tripService[trip] * bytesPerService + (dayNumber >> 3)];
        if (bits & (1 << (dayNumber & 7))) trips.push(trip);
      }
      patternStart[pattern + 1] = trips.length;
    }
    const originMs = originOf(date, data.timeZone);
    return { date, originMs, trips: Uint32Array.from(trips), patternStart };
  }

  function serviceDay(date: string): ServiceDay {
    const day = kept.get(date) ?? layOut(date);
    // A Map keeps its order, so the first key is the one that was used longest ago.
    kept.delete(date);
    kept.set(date, day);
    if (kept.size > KEPT_DAYS) kept.delete(kept.keys().next().value ?? date);
    return day;
  }

  function serviceDaysBetween(fromMs: number, toMs: number): ServiceDay[] {
    const dayNumberAt = (ms: number) => Math.floor((ms - firstMs) / DAY_MS);
    const earliestOriginMs = fromMs - data.latestSeconds * SECOND_MS;
    const first = Math.max(dayNumberAt(earliestOriginMs - MAX_OFFSET_MS) + 1, 0);
    const last = Math.min(dayNumberAt(toMs + MAX_OFFSET_MS), dayCount - 1);
    const days: ServiceDay[] = [];
    for (let dayNumber = first; dayNumber <= last; dayNumber++) {
      const day = serviceDay(shiftDate(data.firstDate, dayNumber));
      if (day.originMs >= earliestOriginMs && day.originMs <= toMs) days.push(day);
    }
    return days;
  }

  const dateAt = (atMs: number) =>
    toIso(atMs + tzOffset(data.timeZone, new Date(atMs)) * MINUTE_MS).slice(0, 10);

  return { dateAt, serviceDay, serviceDaysBetween };
}
