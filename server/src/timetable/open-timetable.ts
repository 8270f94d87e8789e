import { RequestFault } from '../faults.ts';
import type { TimetableData } from './data.ts';
import {
  arrivalsOf,
  boardingCalls,
  findDepartures,
  lineOfCall,
  nextDepartures,
} from './departures.ts';
import { rideLegOf } from './ride-leg.ts';
import { openCalendar } from './service-days.ts';
import { alertsAt } from './stop-alerts.ts';
import { stopFinder } from './stop-finder.ts';
import { lineOf, stopOf } from './stops-and-lines.ts';
import { NO_CHANGES, type LiveSource, type Schedule, type Timetable } from './types.ts';

const indexById = (records: { id: string }[]) =>
  new Map(records.map(({ id }, index) => [id, index]));

function known(index: number | undefined, code: 'unknownStop' | 'unknownLine'): number {
  if (index === undefined) throw new RequestFault(code);
  return index;
}

export function openTimetable(data: TimetableData): Timetable {
  const calendar = openCalendar(data);
  const stops = indexById(data.stops);
  const lines = indexById(data.lines);
  const knownStop = (id: string) => known(stops.get(id), 'unknownStop');
  const knownLine = (id: string) => known(lines.get(id), 'unknownLine');

  let source: LiveSource = { changes: () => NO_CHANGES, alerts: () => [] };
  const schedule = (): Schedule => ({ data, calendar, live: source.changes() });

  return {
    data,
    ...calendar,
    stopIndex: (id) => stops.get(id),
    stop: (index, lang) => stopOf(data, index, lang),
    line: (id, lang) => lineOf(data, knownLine(id), lang),
    nearestStops: stopFinder(data.stops),
    arrivals: (stopId, atMs, lang) =>
      arrivalsOf(data, nextDepartures(schedule(), knownStop(stopId), atMs), lang),
    departures(lineId, stopId, date, lang) {
      const line = knownLine(lineId);
      const calls = boardingCalls(data, knownStop(stopId)).filter(
        (call) => lineOfCall(data, call) === line,
      );
      const wholeDay = { days: [calendar.serviceDay(date)], fromMs: -Infinity, toMs: Infinity };
      const departures = findDepartures(data, source.changes(), calls, wholeDay);
      return arrivalsOf(
        data,
        departures.sort((a, b) => a.scheduledMs - b.scheduledMs),
        lang,
      );
    },
    alerts: (stopId, atMs, lang) =>
      alertsAt(data, source.alerts(), { stop: knownStop(stopId), atMs, lang }),
    live: () => source.changes(),
    follow(newSource) {
      source = newSource;
    },
    rideLeg: (ride, lang) => rideLegOf(schedule(), ride, lang),
  };
}
