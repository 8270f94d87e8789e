import type { UtcOffsets } from '../model/index.ts';
import { DAY_MS, MINUTE_MS, toIso } from './units.ts';

function offsetMsAt(epochMs: number, offsets: UtcOffsets): number {
  let minutes = offsets[0]?.minutes ?? 0;
  for (const change of offsets) if (Date.parse(change.from) <= epochMs) minutes = change.minutes;
  return minutes * MINUTE_MS;
}

const wallClock = (epochMs: number, offsets: UtcOffsets): string =>
  toIso(epochMs + offsetMsAt(epochMs, offsets));

/** `HH:MM` on the city's clocks, whatever the phone's zone. */
export const cityTime = (epochMs: number, offsets: UtcOffsets): string =>
  wallClock(epochMs, offsets).slice(11, 16);

/** `YYYY-MM-DD` on the city's calendars. */
export const cityDate = (epochMs: number, offsets: UtcOffsets): string =>
  wallClock(epochMs, offsets).slice(0, 10);

/** The instant of a city date and `HH:MM`. An hour that comes twice means its first pass. */
export function cityInstant(date: string, time: string, offsets: UtcOffsets): number {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const before = wall - offsetMsAt(wall - DAY_MS, offsets);
  const after = wall - offsetMsAt(wall + DAY_MS, offsets);
  const shows = (instant: number) => instant + offsetMsAt(instant, offsets) === wall;
  return !shows(before) && shows(after) ? after : before;
}

export const shiftDate = (date: string, days: number): string =>
  toIso(Date.parse(date) + days * DAY_MS).slice(0, 10);
