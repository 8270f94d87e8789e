import { tzOffset, tzScan } from '@date-fns/tz';
import type { UtcOffsets } from '@transit/core/model';
import { DAY_MS, toIso } from '@transit/core/time';
import type { TimetableData } from '../timetable/index.ts';

const YEAR_MS = 366 * DAY_MS;
const YEARS_EITHER_WAY = 5;

/** The zone's changes over the timetable and a year beyond, or the part of that near today. */
export function utcOffsetsOf(
  { timeZone, firstDate, lastDate }: Pick<TimetableData, 'timeZone' | 'firstDate' | 'lastDate'>,
  nowMs: number,
): UtcOffsets {
  const firstMs = Date.parse(firstDate) - DAY_MS;
  const lastMs = Date.parse(lastDate) + YEAR_MS;
  const todayMs = Math.min(Math.max(nowMs - (nowMs % DAY_MS), firstMs), lastMs);
  const start = new Date(Math.max(firstMs, todayMs - YEARS_EITHER_WAY * YEAR_MS));
  const end = new Date(Math.min(lastMs, todayMs + YEARS_EITHER_WAY * YEAR_MS));
  return [
    { date: start, offset: tzOffset(timeZone, start) },
    ...tzScan(timeZone, { start, end }),
  ].map(({ date, offset }) => ({ from: toIso(date.getTime()), minutes: offset }));
}
