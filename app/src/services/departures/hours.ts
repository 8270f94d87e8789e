import type { Arrival, UtcOffsets } from '@transit/core/model';
import { cityDate, cityTime, HOUR_MS, MINUTE_MS } from '@transit/core/time';
import { inScheduleOrder } from '@transit/core/week';

export interface TimetableHour {
  startMs: number;
  /** `HH` on the city's clocks. */
  clock: string;
  date: string;
  directions: { headsign: string; times: { clock: string; isCancelled: boolean }[] }[];
}

function hourOf(atMs: number, offsets: UtcOffsets): TimetableHour {
  const [clock = '', minutes] = cityTime(atMs, offsets).split(':');
  const startMs = (Math.floor(atMs / MINUTE_MS) - Number(minutes)) * MINUTE_MS;
  return { startMs, clock, date: cityDate(atMs, offsets), directions: [] };
}

export const headsignsOf = (departures: Arrival[]): string[] => [
  ...new Set(departures.map(({ headsign }) => headsign)),
];

/** A day's departures by the city's hours. The hour that autumn repeats is listed twice. */
export function byHour(departures: Arrival[], offsets: UtcOffsets): TimetableHour[] {
  const hours: TimetableHour[] = [];
  for (const { departure, atMs } of inScheduleOrder(departures)) {
    const { headsign, isCancelled } = departure;
    let hour = hours.at(-1);
    if (!hour || atMs >= hour.startMs + HOUR_MS) hours.push((hour = hourOf(atMs, offsets)));
    const minutes = String(Math.floor((atMs - hour.startMs) / MINUTE_MS)).padStart(2, '0');
    const time = { clock: `${hour.clock}:${minutes}`, isCancelled };
    const direction = hour.directions.find((one) => one.headsign === headsign);
    if (direction) direction.times.push(time);
    else hour.directions.push({ headsign, times: [time] });
  }
  // Every hour lists its directions in one order.
  const order = headsignsOf(departures);
  for (const { directions } of hours) {
    directions.sort((a, b) => order.indexOf(a.headsign) - order.indexOf(b.headsign));
  }
  return hours;
}
