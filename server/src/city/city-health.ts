import { dateSchema, instantSchema } from '@transit/core/model';
import { cityDate, DAY_MS, HOUR_MS } from '@transit/core/time';
import { z } from 'zod';
import { realtimeStatusSchema } from '../timetable/index.ts';
import type { ServedCity } from './cities.ts';

const ENDING_SOON_DAYS = 7;

export const cityHealthSchema = z.object({
  id: z.string(),
  state: z.enum(['current', 'endingSoon', 'expired', 'notStarted']),
  importedAt: instantSchema,
  ageHours: z.number(),
  lastDate: dateSchema,
  daysLeft: z.number(),
  refreshFault: z.string().nullable(),
  realtime: realtimeStatusSchema,
});
export type CityHealth = z.infer<typeof cityHealthSchema>;

function stateOf(today: string, firstDate: string, daysLeft: number): CityHealth['state'] {
  if (today < firstDate) return 'notStarted';
  if (daysLeft < 0) return 'expired';
  return daysLeft < ENDING_SOON_DAYS ? 'endingSoon' : 'current';
}

export function cityHealth(
  { id, info, timetable, utcOffsets, live }: ServedCity,
  refreshFault: string | null,
  nowMs: number,
): CityHealth {
  const { firstDate, lastDate } = timetable.data;
  const today = cityDate(nowMs, utcOffsets);
  const daysLeft = (Date.parse(lastDate) - Date.parse(today)) / DAY_MS;
  return {
    id,
    state: stateOf(today, firstDate, daysLeft),
    importedAt: info.importedAt,
    ageHours: Math.round((nowMs - Date.parse(info.importedAt)) / HOUR_MS),
    lastDate,
    daysLeft,
    refreshFault,
    realtime: live.status(),
  };
}

export const isWell = ({ state, refreshFault, realtime }: CityHealth): boolean =>
  state === 'current' &&
  refreshFault === null &&
  Object.values(realtime).every((feed) => !feed || ['live', 'waiting'].includes(feed.state));
