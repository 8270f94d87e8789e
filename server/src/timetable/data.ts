import type { Language, LineLabel, Point } from '@transit/core/model';

/** What tells a pole from its namesakes: "to A and B", or "last stop, from A". */
export interface StopHeading {
  sense: 'to' | 'from' | 'lastStop';
  places: string[];
  /** A stop on the way, where the places alone are a namesake's too. */
  via?: string;
  /** A line that calls here, where even the way is the same. An index into `lines`. */
  line?: number;
}

interface StationEntrance extends Point {
  name?: string;
}

/** One pole or platform, however many ids the feed gives it. */
export interface StopRecord extends Point {
  id: string;
  /** The number on the pole. */
  code?: string;
  name: string;
  heading?: StopHeading;
  isRequestStop: boolean;
  /** Only the metro calls here, so it is reached by stairs. */
  isUnderground: boolean;
  /** The feed's parent station, shared by its platforms. */
  station?: string;
  entrances: StationEntrance[];
  /** Indexes into `lines`, in display order. */
  lines: number[];
  /** Calls on an average day of the timetable. */
  dailyCalls: number;
  /** The ids that realtime messages use for it. */
  feedIds: string[];
}

/** One mode and number, however many routes the feed gives it. */
export interface LineRecord extends LineLabel {
  colour: string;
  /** What realtime messages select it by. */
  routes: { id: string; type: number; agencyId: string }[];
}

/** Bits of `callRules`. Nobody boards at a pattern's last call or alights at its first. */
export const CAN_BOARD = 1;
export const CAN_ALIGHT = 2;
export const ON_REQUEST = 4;

/** In place of a change's seconds. */
export const CHANGE_FORBIDDEN = -1;

/** A rule of transfers.txt that holds only for some lines or trips. */
export interface VehicleTransfer {
  fromStop: number;
  toStop: number;
  fromLine?: number;
  toLine?: number;
  fromTripId?: string;
  toTripId?: string;
  seconds: number;
}

/**
 * A city's timetable as flat arrays. An array named `…Start` has one entry more than its owners:
 * owner `i` has the items from `start[i]` up to `start[i + 1]`.
 *
 * A pattern is a line's trips with the same calls. Its trips are in order of departure, and no two
 * that share a service day overtake each other. A position counts calls along a pattern from 0.
 */
export interface TimetableData {
  cityId: string;
  timeZone: string;
  /** The app's language that suits the city's names. */
  language: Language;
  /** The two-letter code of the language that those names are in. */
  feedLanguage: string;
  agencies: { name: string; url: string }[];
  /** The first and last service days on which anything runs. */
  firstDate: string;
  lastDate: string;

  stops: StopRecord[];
  lines: LineRecord[];
  headsigns: string[];

  patternLine: Uint32Array;
  patternCallStart: Uint32Array;
  patternTripStart: Uint32Array;
  /** Trips on an average day of the timetable. */
  patternDailyTrips: Float32Array;

  callStop: Uint32Array;
  callPattern: Uint32Array;
  callRules: Uint8Array;
  callHeadsign: Uint32Array;
  /** The feed's stop_sequence. */
  callSequence: Uint32Array;
  /** The way to the next call, in `hopPaths` and `hopMetres`. Unused at a last call. */
  callHop: Uint32Array;
  /** Encoded polylines. */
  hopPaths: string[];
  hopMetres: Float32Array;

  /** The calls at each stop. */
  stopCallStart: Uint32Array;
  stopCalls: Uint32Array;

  /** The feed's ids. The runs of a trip in frequencies.txt share one. */
  tripIds: string[];
  tripPattern: Uint32Array;
  tripService: Uint32Array;
  /** An index into the `routes` of the trip's line. */
  tripRoute: Uint16Array;
  /** The feed's direction_id, or -1. */
  tripDirection: Int8Array;
  /** A trip's time at a position is at `tripTimeStart[trip] + position`. */
  tripTimeStart: Uint32Array;
  /** Seconds from the service day's origin. They never fall along a trip. */
  arrivals: Int32Array;
  departures: Int32Array;
  /** The largest of those times. */
  latestSeconds: number;

  /** One bit per day from `firstDate`, in whole bytes for each service. */
  serviceDays: Uint8Array;

  /** The feed's rules for all vehicles, one per pair of stops, in order of from and then to. */
  transferFrom: Uint32Array;
  transferTo: Uint32Array;
  /** The least time for the change, or CHANGE_FORBIDDEN. */
  transferSeconds: Int32Array;
  /** These override the rules above. The most specific come first. */
  vehicleTransfers: VehicleTransfer[];
}

export const callCount = (data: TimetableData, pattern: number): number =>
  data.patternCallStart[pattern + 1] - data.patternCallStart[pattern];

export const callsAt = (data: TimetableData, stop: number): Uint32Array =>
  data.stopCalls.subarray(data.stopCallStart[stop], data.stopCallStart[stop + 1]);

export const stopsOf = (data: TimetableData, pattern: number): Uint32Array =>
  data.callStop.subarray(data.patternCallStart[pattern], data.patternCallStart[pattern + 1]);

export const patternsOf = (data: TimetableData, line: number): number[] =>
  [...data.patternLine.keys()].filter((pattern) => data.patternLine[pattern] === line);
