import { NONE } from '../../streets/data.ts';
import type { DoorFinder } from '../../streets/doors.ts';
import type { Address, Gazetteer, NamedStreet } from '../../streets/gazetteer.ts';
import { gap, lengthOf, pointOf, spotAlong, type Spot } from '../../streets/plane.ts';
import { labelSpot, outlineOf, type Area } from './areas.ts';
import { disjointSets } from './disjoint-sets.ts';
import type { Extract } from './extract.ts';
import { CATEGORY_KEYS, isOneOf, OTHER_NAME_KEYS, type Tags } from './tags.ts';
import { highwayProfile } from './way-rules.ts';

const SETTLEMENTS = [
  'city',
  'town',
  'village',
  'hamlet',
  'borough',
  'suburb',
  'quarter',
  'neighbourhood',
];
/** Stops come from the timetable, and streets are listed by themselves. */
const NOT_PLACE_KEYS = ['highway', 'railway', 'public_transport', 'power', 'waterway', 'boundary'];
/** Ways of one name whose ends come this near are one street, such as two carriageways. */
const SAME_STREET_M = 250;
/** A building, its door and its shops all carry its address. */
const SAME_ADDRESS_M = 150;

function otherNamesOf(tags: Tags): string[] {
  const names = OTHER_NAME_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
  return [...new Set(names)].filter((name) => name !== tags.name);
}

function categoryOf(tags: Tags): string | undefined {
  if (isOneOf(tags.railway, ['station', 'halt'])) return `railway=${tags.railway}`;
  const key = tags.place ? 'place' : CATEGORY_KEYS.find((one) => tags[one]);
  if (key) return `${key}=${tags[key]}`;
  return NOT_PLACE_KEYS.some((one) => tags[one]) || tags.entrance ? undefined : 'other';
}

function namedStreets(extract: Extract): NamedStreet[] {
  const named = extract.ways.filter(
    ({ tags }) => tags.name && highwayProfile(tags)?.name !== undefined,
  );
  return [...Map.groupBy(named, ({ tags }) => tags.name ?? '')].flatMap(([name, ways]) => {
    const parts = ways.map(({ nodes, tags }) => {
      const line = nodes.filter((node) => node !== NONE).map(extract.spot);
      const lengthM = lengthOf(line);
      const ends = [line[0], line[line.length - 1]];
      return { tags, lengthM, ends, middle: spotAlong(line, lengthM / 2) };
    });
    const streets = disjointSets(parts.length);
    parts.forEach((part, i) => {
      for (let j = 0; j < i; j++) {
        const touches = (end: Spot) => parts[j].ends.some((one) => gap(end, one) < SAME_STREET_M);
        if (part.ends.some(touches)) streets.join(i, j);
      }
    });
    return [...Map.groupBy(parts, (_, i) => streets.groupOf(i)).values()].map((street) => {
      const total = (value: (part: (typeof parts)[0]) => number) =>
        street.reduce((sum, part) => sum + value(part), 0);
      const centre = {
        x: total(({ middle }) => middle.x) / street.length,
        y: total(({ middle }) => middle.y) / street.length,
      };
      const [{ middle }] = street.toSorted((a, b) => gap(a.middle, centre) - gap(b.middle, centre));
      return {
        name,
        otherNames: [...new Set(street.flatMap(({ tags }) => otherNamesOf(tags)))],
        lengthM: Math.round(total(({ lengthM }) => lengthM)),
        ...pointOf(extract.origin, middle),
      };
    });
  });
}

/** Of several things with one address, the lowest stands for it. */
function addressRank(tags: Tags, hasEntrance: boolean): number {
  if (tags.entrance) return tags.entrance === 'main' ? 0 : hasEntrance ? 1 : 6;
  return (hasEntrance ? 2 : 4) + (tags.name && !tags.building ? 1 : 0);
}

export function buildGazetteer(extract: Extract, areas: Area[], doors: DoorFinder): Gazetteer {
  const gazetteer: Gazetteer = {
    streets: namedStreets(extract),
    addresses: [],
    places: [],
    neighbourhoods: [],
  };
  const addresses: { address: Address; spot: Spot; rank: number }[] = [];

  function add(tags: Tags, findSpot: () => Spot): void {
    const { name, place: kind, 'addr:housenumber': number } = tags;
    const category = name && categoryOf(tags);
    if (!number && !category) return;
    const spot = findSpot();
    const point = pointOf(extract.origin, spot);
    const door = doors.doorTo(spot, 'destination')?.door;
    const located = door ? { ...point, entrance: pointOf(extract.origin, door) } : point;
    if (number) {
      const street = tags['addr:street'];
      const place = tags['addr:place'] ?? tags['addr:neighbourhood'] ?? tags['addr:suburb'];
      const address = { number, street, place, ...located };
      addresses.push({ address, spot, rank: addressRank(tags, door !== undefined) });
    }
    if (!name || !category) return;
    const otherNames = otherNamesOf(tags);
    if (kind && isOneOf(kind, SETTLEMENTS)) {
      gazetteer.neighbourhoods.push({ name, otherNames, kind, ...point });
    } else gazetteer.places.push({ name, otherNames, category, ...located });
  }

  for (const [node, tags] of extract.nodeTags) add(tags, () => extract.spot(node));
  for (const area of areas) add(area.tags, () => labelSpot(outlineOf(extract, area)));

  const taken = new Map<string, Spot[]>();
  for (const { address, spot } of addresses.sort((a, b) => a.rank - b.rank)) {
    const key = `${address.street ?? address.place}\n${address.number}`;
    const spots = taken.get(key) ?? [];
    // With neither street nor place, the same number next door is another address.
    const isKnown = Boolean(address.street ?? address.place);
    if (isKnown && spots.some((other) => gap(spot, other) < SAME_ADDRESS_M)) continue;
    spots.push(spot);
    taken.set(key, spots);
    gazetteer.addresses.push(address);
  }
  return gazetteer;
}
