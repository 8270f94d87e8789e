import type { Arrival, UtcOffsets } from '@transit/core/model';
import { cityDate, cityTime, MINUTE_MS } from '@transit/core/time';

export interface TimetableHour {
  startMs: number;
  /** `HH:00` on the city's clocks. */
  clock: string;
  date: string;
  directions: { headsign: string; times: { clock: string; isCancelled: boolean }[] }[];
}

/** A day's departures by the city's hours. The hour that autumn repeats is listed twice. */
export function byHour(departures: Arrival[], offsets: UtcOffsets): TimetableHour[] {
  const hours = new Map<number, TimetableHour>();
  for (const { scheduledAt, headsign, isCancelled } of departures) {
    const atMs = Date.parse(scheduledAt);
    const clock = cityTime(atMs, offsets);
    const startMs = (Math.floor(atMs / MINUTE_MS) - Number(clock.slice(3))) * MINUTE_MS;
    const hour = hours.get(startMs) ?? {
      startMs,
      clock: `${clock.slice(0, 2)}:00`,
      date: cityDate(atMs, offsets),
      directions: [],
    };
    hours.set(startMs, hour);
    const direction = hour.directions.find((one) => one.headsign === headsign);
    if (direction) direction.times.push({ clock, isCancelled });
    else hour.directions.push({ headsign, times: [{ clock, isCancelled }] });
  }
  for (const { directions } of hours.values()) {
    directions.sort((a, b) => a.headsign.localeCompare(b.headsign));
  }
  return [...hours.values()];
}
