import { z } from 'zod';
import { dateSchema, instantSchema, type Arrival, type Stop } from '../model/index.ts';
import { SECOND_MS, shiftDate, toIso } from '../time/index.ts';

/** Yesterday, whose last trips run after midnight, then today and the seven days that follow. */
const DAYS_FROM_TODAY = [-1, 0, 1, 2, 3, 4, 5, 6, 7];

const runSchema = z.object({
  date: dateSchema,
  lineId: z.string(),
  headsign: z.string(),
  firstAt: instantSchema,
  /** From each departure to the next. */
  gapsSeconds: z.array(z.int().min(0)),
});

/** A stop's timetables for the coming week, small enough for a phone to keep many. */
export const stopWeekSchema = z.object({ dates: z.array(dateSchema), runs: z.array(runSchema) });
type StopWeek = z.infer<typeof stopWeekSchema>;

/** Each with its scheduled instant. Live delays can put a day's departures out of this order. */
export const inScheduleOrder = (departures: Arrival[]): { departure: Arrival; atMs: number }[] =>
  departures
    .map((departure) => ({ departure, atMs: Date.parse(departure.scheduledAt) }))
    .sort((a, b) => a.atMs - b.atMs);

function packDay(date: string, lineId: string, departures: Arrival[]): StopWeek['runs'] {
  const runs = new Map<string, StopWeek['runs'][number]>();
  const lastMs = new Map<string, number>();
  for (const { departure, atMs } of inScheduleOrder(departures)) {
    const { headsign, scheduledAt } = departure;
    const run = runs.get(headsign);
    if (run) run.gapsSeconds.push((atMs - (lastMs.get(headsign) ?? atMs)) / SECOND_MS);
    else runs.set(headsign, { date, lineId, headsign, firstAt: scheduledAt, gapsSeconds: [] });
    lastMs.set(headsign, atMs);
  }
  return [...runs.values()];
}

export function packWeek(
  lineIds: string[],
  today: string,
  timetable: { firstDate: string; lastDate: string },
  departuresOn: (lineId: string, date: string) => Arrival[],
): StopWeek {
  const dates = DAYS_FROM_TODAY.map((days) => shiftDate(today, days)).filter(
    (date) => date >= timetable.firstDate && date <= timetable.lastDate,
  );
  const runs = dates.flatMap((date) =>
    lineIds.flatMap((lineId) => packDay(date, lineId, departuresOn(lineId, date))),
  );
  return { dates, runs };
}

/** The departures of one service day, soonest first. Undefined for a day that the week lacks. */
export function departuresInWeek(week: StopWeek, stop: Stop, date: string): Arrival[] | undefined {
  if (!week.dates.includes(date)) return undefined;
  const departures = week.runs.flatMap(({ lineId, headsign, firstAt, gapsSeconds, ...run }) => {
    const line = stop.lines.find(({ id }) => id === lineId);
    if (!line || run.date !== date) return [];
    let atMs = Date.parse(firstAt);
    return [0, ...gapsSeconds].map((gap): Arrival => {
      atMs += gap * SECOND_MS;
      return {
        stopId: stop.id,
        lineId,
        line,
        tripId: '',
        headsign,
        scheduledAt: toIso(atMs),
        estimatedAt: null,
        isRealtime: false,
        estimateMadeAt: null,
        isCancelled: false,
      };
    });
  });
  return inScheduleOrder(departures).map(({ departure }) => departure);
}
