import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { movedBy } from '@transit/core/geo';
import { strToU8, zipSync } from 'fflate';
import { inScratchDir } from '../../__tests__/support/scratch.ts';
import type { NamingQuirks } from '../../adapters/adapter.ts';
import { readTimetable } from '../../import/gtfs/index.ts';
import type { TimetableData } from '../data.ts';

/** By name. An undefined file is left out of the zip. */
export type FeedFiles = Record<string, string | Uint8Array | undefined>;

export const TINY_ORIGIN = { lat: 42.7, lon: 23.3 };
const STOP_SPACING_M = 500;
const ROUTE_TYPES = new Map(
  Object.entries({ tram: 0, metro: 1, train: 2, bus: 3, trolleybus: 11 }),
);

const STOP_LINE = /^stop (\S+) (\S+) (\S+) ?(.*)$/;
const TRIP_LINE = /^(\w+) (\S+?)(?: to (.+?))?: (.+)$/;

const withSeconds = (time: string) => (/^\d+:\d+$/.test(time) ? `${time}:00` : time);
const quoted = (text: string) => `"${text.replaceAll('"', '""')}"`;

/**
 * A feed for every day of 2027 in Sofia's time zone, from lines such as these:
 *
 *     stop A 0 250 Central Square          id, metres east and north, name; optional
 *     bus 5: A 08:00, B, C 08:10-08:12     one trip: t1, then t2 and so on
 *     tram 7 to Depot: C 24:20, A 24:30
 */
export function tinyFeed(text: string): Record<string, string> {
  const stops = new Map<string, string>();
  const routes = new Map<string, string>();
  const trips: string[] = [];
  const stopTimes: string[] = [];
  const addStop = (id: string, eastM: number, northM: number, name: string) => {
    const { lat, lon } = movedBy(TINY_ORIGIN, eastM, northM);
    stops.set(id, `${id},${quoted(name || id)},${lat},${lon}`);
  };

  for (const line of text.split('\n').map((each) => each.trim())) {
    const stop = STOP_LINE.exec(line);
    if (stop) addStop(stop[1], Number(stop[2]), Number(stop[3]), stop[4]);
    if (stop || !line) continue;
    const [, mode, number, headsign = '', calls] = TRIP_LINE.exec(line) ?? [];
    if (!ROUTE_TYPES.has(mode)) throw new Error(`Neither a stop nor a trip: ${line}`);
    const routeId = `${mode}${number}`;
    const tripId = `t${trips.length + 1}`;
    routes.set(routeId, `${routeId},${number},${ROUTE_TYPES.get(mode)}`);
    trips.push(`${tripId},${routeId},daily,${quoted(headsign)}`);
    calls.split(/, */).forEach((call, position) => {
      const [stopId, times = ''] = call.split(' ');
      const [arrival, departure = arrival] = times.split('-').map(withSeconds);
      if (!stops.has(stopId)) addStop(stopId, stops.size * STOP_SPACING_M, 0, stopId);
      stopTimes.push(`${tripId},${arrival},${departure},${stopId},${position + 1}`);
    });
  }

  const table = (header: string, rows: Iterable<string>) => [header, ...rows, ''].join('\n');
  return {
    'agency.txt': table('agency_id,agency_name,agency_url,agency_timezone', [
      'tiny,Tiny Transit,https://example.org/,Europe/Sofia',
    ]),
    'calendar.txt': table(
      'service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date',
      ['daily,1,1,1,1,1,1,1,20270101,20271231'],
    ),
    'stops.txt': table('stop_id,stop_name,stop_lat,stop_lon', stops.values()),
    'routes.txt': table('route_id,route_short_name,route_type', routes.values()),
    'trips.txt': table('trip_id,route_id,service_id,trip_headsign', trips),
    'stop_times.txt': table('trip_id,arrival_time,departure_time,stop_id,stop_sequence', stopTimes),
  };
}

export const zipOf = (files: FeedFiles): Uint8Array =>
  zipSync(
    Object.fromEntries(
      Object.entries(files).flatMap(([name, content]) =>
        content === undefined
          ? []
          : [[name, typeof content === 'string' ? strToU8(content) : content]],
      ),
    ),
    { level: 1 },
  );

/** Imports a zip's bytes as `feed.zip`, for the city `tiny` unless told otherwise. */
export const readZip = (
  zip: Uint8Array,
  options: Partial<Parameters<typeof readTimetable>[1]> = {},
): Promise<TimetableData> =>
  inScratchDir(async (dir) => {
    const file = path.join(dir, 'feed.zip');
    await writeFile(file, zip);
    return readTimetable(file, { cityId: 'tiny', ...options });
  });

/** `files` are added to the feed, or replace its own. Ids are `tiny:A` and `tiny:bus-5`. */
export const tinyTimetable = (
  text: string,
  files: FeedFiles = {},
  quirks?: NamingQuirks,
): Promise<TimetableData> => readZip(zipOf({ ...tinyFeed(text), ...files }), { quirks });
