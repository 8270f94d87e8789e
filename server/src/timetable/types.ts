import type {
  Arrival,
  Language,
  Line,
  Point,
  RideLeg,
  ServiceAlert,
  Stop,
} from '@transit/core/model';
import { HOUR_MS } from '@transit/core/time';
import type { TimetableData } from './data.ts';

export interface ServiceDay {
  date: string;
  /** Local noon minus twelve hours, which the day's times count from. */
  originMs: number;
  /** The trips that run, by pattern and then in order of departure. */
  trips: Uint32Array;
  /** Where each pattern's part of `trips` starts. */
  patternStart: Uint32Array;
}

/** Values of `LiveTrip.callStates`. */
export const CALL_SCHEDULED = 0;
export const CALL_ESTIMATED = 1;
/** The vehicle goes by without stopping. */
export const CALL_SKIPPED = 2;
/** The vehicle has been and gone, so nobody can board here. */
export const CALL_PASSED = 3;

/** What the agency says about one trip on one service day. Its arrays go by position. */
export interface LiveTrip {
  /** A cancelled trip is shown as such; a deleted one is hidden. Neither can be ridden. */
  state: 'running' | 'cancelled' | 'deleted';
  /** The best known seconds from the day's origin. They never fall along the trip. */
  arrivals: Int32Array;
  departures: Int32Array;
  callStates: Uint8Array;
  madeAtMs: number;
}

/** Never changed once handed out: any news is another object. */
export interface LiveChanges {
  /** By service date, then by trip. */
  days: ReadonlyMap<string, ReadonlyMap<number, LiveTrip>>;
}

export const NO_CHANGES: LiveChanges = { days: new Map() };

/** An estimate farther than this from the schedule is about some other trip. */
export const MAX_DELAY_MS = 4 * HOUR_MS;

export interface AlertRecord {
  id: string;
  /** The stops at which it is shown. */
  reach: ReadonlySet<number>;
  /** The stops and lines that it names. */
  stops: number[];
  lines: number[];
  /** Ends are exclusive. */
  periods: { fromMs: number; toMs: number }[];
  madeAtMs: number;
  text: Record<Language, { header: string; body: string }>;
}

export interface LiveSource {
  changes(): LiveChanges;
  alerts(): readonly AlertRecord[];
}

export interface Ride {
  day: ServiceDay;
  trip: number;
  boardPosition: number;
  alightPosition: number;
}

export interface ServiceCalendar {
  /** The date on the city's calendars. */
  dateAt(atMs: number): string;
  /** A date outside the timetable gives a day with no trips. */
  serviceDay(date: string): ServiceDay;
  /** The days inside the timetable whose trips can be under way in that span, oldest first. */
  serviceDaysBetween(fromMs: number, toMs: number): ServiceDay[];
}

/** All that decides when vehicles run, as it stands for one request. */
export interface Schedule {
  data: TimetableData;
  calendar: ServiceCalendar;
  live: LiveChanges;
}

/** Methods that take an id throw a RequestFault when it is unknown. */
export interface Timetable extends ServiceCalendar {
  data: TimetableData;
  stopIndex(id: string): number | undefined;
  stop(index: number, lang: Language): Stop;
  line(id: string, lang: Language): Line;
  /** Nearest first, in a straight line. */
  nearestStops(point: Point, count: number): { index: number; distanceM: number }[];
  /** Each line's next few departures, soonest first. */
  arrivals(stopId: string, atMs: number, lang: Language): Arrival[];
  /** Every departure of a service day, in order. */
  departures(lineId: string, stopId: string, date: string, lang: Language): Arrival[];
  alerts(stopId: string, atMs: number, lang: Language): ServiceAlert[];

  live(): LiveChanges;
  follow(source: LiveSource): void;
  rideLeg(ride: Ride, lang: Language): RideLeg;
}
