import type { Point } from '@transit/core/model';

// What the street file names. Search and spellings are built from it at each import or refresh.

/** One connected stretch of a named street or square. Its point is on it, near the middle. */
export interface NamedStreet extends Point {
  name: string;
  /** Other mapped names: English, former, short and so on. */
  otherNames: string[];
  lengthM: number;
}

export interface Address extends Point {
  /** As mapped: "12А", "бл. 330". */
  number: string;
  street?: string;
  /** The estate or village that the number belongs to, where it has no street. */
  place?: string;
  /** The door or gate that a walk to this point ends at. */
  entrance?: Point;
}

export interface NamedPlace extends Point {
  name: string;
  otherNames: string[];
  /** The tag that makes it a place: "amenity=hospital", "leisure=park". */
  category: string;
  entrance?: Point;
}

export interface Neighbourhood extends Point {
  name: string;
  otherNames: string[];
  /** The value of its `place` tag: "suburb", "neighbourhood", "village", "city". */
  kind: string;
}

export interface Gazetteer {
  streets: NamedStreet[];
  addresses: Address[];
  places: NamedPlace[];
  neighbourhoods: Neighbourhood[];
}
