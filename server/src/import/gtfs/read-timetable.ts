import type { Point } from '@transit/core/model';
import type { NamingQuirks } from '../../adapters/adapter.ts';
import { InputFault } from '../../faults.ts';
import { itemsOf } from '../../grouping.ts';
import type { ReportProgress } from '../../progress.ts';
import type { TimetableData } from '../../timetable/data.ts';
import { readAgencies } from './agencies.ts';
import { openFeedArchive, type FeedArchive } from './archive.ts';
import { numberServices, readCalendar } from './calendar.ts';
import { compareText } from './columns.ts';
import { describeStops } from './describe-stops.ts';
import { FeedFault, shown } from './feed-fault.ts';
import { withHeadings } from './headings.ts';
import { layOutHops } from './hops.ts';
import { layOutCalls, layOutTrips } from './layout.ts';
import { mergeRoutes, readRoutes } from './lines.ts';
import { findPatterns } from './patterns.ts';
import { findPoles } from './poles.ts';
import { readShapes } from './shapes.ts';
import { readStopTimes, type StopTimes } from './stop-times.ts';
import { readStops, type FeedStops } from './stops.ts';
import { readTransfers } from './transfers.ts';
import { completeTimes } from './trip-times.ts';
import { FaultyTrips, readTrips, type FeedTrip } from './trips.ts';

interface TimetableOptions {
  cityId: string;
  quirks?: NamingQuirks;
  /** Also told, as a stage of its own, when faulty trips are left out. */
  progress?: ReportProgress;
}

/** In order of id, with their times made whole. */
function soundTrips(
  trips: Map<string, FeedTrip>,
  { times, stops }: { times: StopTimes; stops: FeedStops },
  faulty: FaultyTrips,
): FeedTrip[] {
  const pointOf = (stop: number) => stops.rows[stop].point as Point;
  return [...trips.values()]
    .sort((a, b) => compareText(a.id, b.id))
    .filter(({ id, index }) => {
      const problem = completeTimes(itemsOf(times.byTrip, index), times, pointOf);
      if (problem) faulty.add(id, `stop_times.txt: trip ${shown(id)} ${problem}`);
      return !faulty.has(id);
    });
}

async function readFeed(archive: FeedArchive, options: TimetableOptions): Promise<TimetableData> {
  const { cityId, quirks = {}, progress } = options;
  const { timeZone, agencies, language, defaultId } = await readAgencies(archive);
  const stops = await readStops(archive, quirks);
  const routes = await readRoutes(archive, quirks, defaultId);
  const calendar = await readCalendar(archive);
  const faulty = new FaultyTrips();
  const listedTrips = await readTrips(archive, { routes, calendar }, faulty);
  const times = await readStopTimes(archive, { trips: listedTrips, stops }, faulty);
  const sound = soundTrips(listedTrips, { times, stops }, faulty);
  const warning = faulty.judge(sound.length);

  const services = numberServices([...new Set(sound.map(({ service }) => service))]);
  const trips = sound.filter(({ service }) => services.numberOf.has(service));
  const lines = mergeRoutes([...new Set(trips.map(({ route }) => route))], cityId);
  const patterns = findPatterns(trips, { times, services, lines });
  const served = new Set(
    patterns.flatMap(({ runs }) => [...runs[0].rows].map((r) => times.stop[r])),
  );
  const poles = findPoles(stops, (row) => served.has(row), { cityId, quirks });

  const feed = { times, stops, poles, services, quirks };
  const calls = layOutCalls(patterns, feed);
  const transfers = await readTransfers(archive, { stops, poles, lines });
  const shapeOf = await readShapes(archive, new Set(trips.map(({ shapeId }) => shapeId)));
  if (warning) progress?.(warning);
  progress?.('Laying out the lines');

  const hasCyrillicNames = poles.records.some(({ name }) => /\p{Script=Cyrillic}/u.test(name));
  const feedLanguage = language || (hasCyrillicNames ? 'bg' : 'en');
  const data: TimetableData = {
    cityId,
    timeZone,
    language: feedLanguage === 'bg' ? 'bg' : 'en',
    feedLanguage,
    agencies,
    firstDate: services.firstDate,
    lastDate: services.lastDate,
    stops: poles.records,
    lines: lines.records,
    ...calls,
    ...layOutTrips(patterns, feed),
    ...layOutHops(patterns, shapeOf, { ...calls, stops: poles.records }),
    ...transfers,
  };
  return withHeadings({ ...data, stops: describeStops(data) });
}

/** Reads a GTFS zip. Names stay in the feed's own capitals. */
export async function readTimetable(
  zipPath: string,
  options: TimetableOptions,
): Promise<TimetableData> {
  let archive: FeedArchive | undefined;
  try {
    archive = await openFeedArchive(zipPath, options.progress);
    return await readFeed(archive, options);
  } catch (error) {
    throw error instanceof FeedFault ? new InputFault(`${zipPath}: ${error.message}`) : error;
  } finally {
    archive?.close();
  }
}
