import fs from 'node:fs';
import type { RideLeg } from '@transit/core/model';
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

type Row = Record<string, string>;

/** The feed's A1911 and TB1911 are our sofia:1911. */
const numberIn = (stopId: string) => Number(/\d+$/.exec(stopId)?.[0]);

const secondsOf = (time: string) =>
  time.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);

/**
 * Reads Sofia's zip with none of the importer's code, and gives the function that says whether a
 * ride is a stretch of a trip that runs on the day, at the feed's own stops and times.
 */
export function rawRideChecker(
  zipPath: string,
  rides: RideLeg[],
  day: { date: string; originMs: number },
) {
  const files = unzipSync(fs.readFileSync(zipPath), {
    filter: ({ name }) => name !== 'shapes.txt',
  });
  const tripIds = new Set(rides.map(({ tripId }) => tripId));
  function rowsOf(name: string, keeps: (line: string) => boolean = () => true): Row[] {
    const lines = strFromU8(files[name]).split(/\r?\n/);
    const kept = lines.filter((line, index) => index === 0 || (line && keeps(line)));
    return Papa.parse<Row>(kept.join('\n'), { header: true }).data;
  }
  const byKey = (rows: Row[], key: string) => new Map(rows.map((row) => [row[key], row]));

  const stopTimes = rowsOf('stop_times.txt', (line) =>
    tripIds.has(line.slice(0, line.indexOf(','))),
  );
  const callsOfTrip = Map.groupBy(stopTimes, (row) => row.trip_id);

  const trips = byKey(rowsOf('trips.txt'), 'trip_id');
  const compactDate = day.date.replaceAll('-', '');
  const services = byKey(
    rowsOf('calendar_dates.txt', (line) => line.includes(compactDate)),
    'service_id',
  );

  return ({ tripId, calls }: RideLeg): boolean => {
    const rows = (callsOfTrip.get(tripId) ?? []).toSorted(
      (a, b) => +a.stop_sequence - +b.stop_sequence,
    );
    const matches = (row: Row | undefined, place: number) => {
      if (!row) return false;
      const time = secondsOf(place ? row.arrival_time : row.departure_time);
      return (
        day.originMs + time * 1000 === Date.parse(calls[place].scheduledAt) &&
        numberIn(row.stop_id) === numberIn(calls[place].stopId)
      );
    };
    const runs = services.get(trips.get(tripId)?.service_id ?? '')?.exception_type === '1';
    return (
      runs &&
      rows.some((_, first) => calls.every((__, place) => matches(rows[first + place], place)))
    );
  };
}
