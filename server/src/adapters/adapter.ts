import type { Bounds, City, Language } from '@transit/core/model';

/** What a feed packed into a stop's name. */
export interface StopNameParts {
  name: string;
  /** Where the feed itself says that the stop's lines go, or come from. */
  heading?: { sense: 'to' | 'from'; place: string };
  isRequestStop?: boolean;
  isArrivalOnly?: boolean;
}

/** A feed's habits. Names go in and come out in the feed's own capitals. */
export interface NamingQuirks {
  readStopName?(raw: string): StopNameParts;
  readHeadsign?(raw: string): string;
  readLineName?(raw: string): string;
  /** The part of a stop's id that outlives editions of the feed. Rows that share it are one pole. */
  poleKey?(row: { id: string; code: string }): string;
  /** The codes of the stops that an alert names only in its text. */
  stopCodesIn?(alertText: string): string[];
}

export interface RealtimeAddresses {
  tripUpdates?: string;
  alerts?: string;
}

export interface CityAdapter {
  id: string;
  name: Record<Language, string>;
  /** ISO 3166-1 alpha-2. */
  country: string;
  timeZone: string;
  bounds: Bounds;
  declination: number;
  credits: City['credits'];
  /** The timetable's address; some portals must be asked for today's. */
  findTimetable(getJson: (url: string) => Promise<unknown>): Promise<string>;
  streetsUrl: string;
  realtime: RealtimeAddresses;
  quirks: NamingQuirks;
}
