import type { Language, Point } from '@transit/core/model';
import { repairedBulgarian } from '@transit/core/wording';
import type { Gazetteer, NamedPlace, NamedStreet, Neighbourhood } from '../../streets/index.ts';
import type { StopRecord, TimetableData } from '../../timetable/index.ts';
import { CATEGORIES, categoryIndexOf, UNCATEGORISED_IMPORTANCE } from '../categories.ts';
import { AREA, PLACE, STOP, STREET } from '../data.ts';
import { nearestAmong } from './proximity.ts';

/** Something that can be searched for by name. */
export interface Entry extends Point {
  kind: number;
  name: string;
  otherNames: string[];
  /** Words for what it is, which find it although its name lacks them. */
  kindWords: string;
  importance: number;
  code?: string;
  category?: number;
  entrance?: Point;
  /** A neighbourhood that people give as where they live, unlike a field or a whole city. */
  isLivedIn?: boolean;
}

/** Poles of one name this close are one stop to a rider. */
const SAME_STOP_M = 400;
const MOST_POLES_AROUND = 40;
const LONGEST_STREET_M = 5000;

const LIVED_IN_IMPORTANCE = new Map([
  ['borough', 0.8],
  ['suburb', 0.8],
  ['town', 0.8],
  ['quarter', 0.75],
  ['neighbourhood', 0.75],
  ['village', 0.7],
  ['hamlet', 0.4],
]);

/** The map's capitals are kept. Its stray Latin letters and uneven spaces are not. */
export const shownName = (name: string): string =>
  /[а-я]/i.test(name) ? repairedBulgarian(name) : name.trim();

/** Bulgarian maps leave out "ул.", which a street that has only a number can't do without. */
export const shownStreet = (name: string, language: Language): string =>
  language === 'bg' && /^\d+(?:-..)?$/.test(name) ? `ул. ${name}` : shownName(name);

/** From 0 to 1, rising alike for each doubling. */
const logShare = (amount: number, most: number) =>
  Math.min(1, Math.log1p(amount) / Math.log1p(Math.max(1, most)));

function stopEntries(stops: StopRecord[]): Entry[] {
  const nearestStops = nearestAmong(stops);
  const callsAround = stops.map((stop) =>
    nearestStops(stop, MOST_POLES_AROUND, SAME_STOP_M)
      .map((index) => stops[index])
      .filter((other) => other.name === stop.name)
      .reduce((sum, other) => sum + other.dailyCalls, 0),
  );
  const most = callsAround.reduce((a, b) => Math.max(a, b), 0);
  return stops.map(({ name, lat, lon, code, dailyCalls, isUnderground }, index) => ({
    kind: STOP,
    name,
    lat,
    lon,
    code,
    otherNames: [],
    kindWords: isUnderground ? 'спирка метро станция station' : 'спирка',
    // A train carries far more people than a bus, which a count of calls hides.
    importance:
      0.3 +
      0.55 * logShare(callsAround[index], most) ** 2 +
      0.05 * logShare(dailyCalls, most) +
      (isUnderground ? 0.1 : 0),
  }));
}

const mapped = ({ name, otherNames, lat, lon }: NamedStreet | NamedPlace | Neighbourhood) => ({
  name: shownName(name),
  otherNames,
  lat,
  lon,
});

export const streetKindWords = (name: string): string => (/^(бул|пл)\./i.test(name) ? '' : 'улица');

const streetEntry = (street: NamedStreet, language: Language): Entry => ({
  ...mapped(street),
  name: shownStreet(street.name, language),
  kind: STREET,
  kindWords: streetKindWords(street.name),
  importance: 0.25 + 0.5 * logShare(street.lengthM / 200, LONGEST_STREET_M / 200),
});

function placeEntry(place: NamedPlace): Entry {
  const category = categoryIndexOf(place.category);
  const known = category === undefined ? undefined : CATEGORIES[category];
  return {
    ...mapped(place),
    kind: PLACE,
    kindWords: known ? `${known.word.bg} ${known.word.en}` : '',
    importance: known?.importance ?? UNCATEGORISED_IMPORTANCE,
    category,
    entrance: place.entrance,
  };
}

const areaEntry = (area: Neighbourhood): Entry => ({
  ...mapped(area),
  kind: AREA,
  kindWords: area.kind === 'village' ? 'село' : 'квартал',
  importance: LIVED_IN_IMPORTANCE.get(area.kind) ?? UNCATEGORISED_IMPORTANCE,
  isLivedIn: LIVED_IN_IMPORTANCE.has(area.kind),
});

export const entriesOf = ({ stops, language }: TimetableData, gazetteer: Gazetteer): Entry[] => [
  ...stopEntries(stops),
  ...gazetteer.streets.map((street) => streetEntry(street, language)),
  ...gazetteer.places.map(placeEntry),
  ...gazetteer.neighbourhoods.map(areaEntry),
];
