import { boundsAround, decodePath, movedBy } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import { startExtract } from '../../../import/osm/extract.ts';
import type { OsmElement } from '../../../import/osm/pbf-elements.ts';
import { buildStreets } from '../../../import/osm/read-streets.ts';
import type { Tags } from '../../../import/osm/tags.ts';
import { linkStops, openStreets, type Walk, type WalkOptions } from '../../index.ts';
import { originAt, spotOf } from '../../plane.ts';
import type { LinkedStop } from '../../stop-links.ts';

/** Metres east and north. Ways that name the same place share a node there. */
export type At = [east: number, north: number];
export type Feature = { tags: Tags; path: At[] } | { tags: Tags; rings: At[][] };

const MIDDLE = { lat: 42.7, lon: 23.3 };
const FIRST_ID = 12_000_000_000;
/** Nodes further out than this are cut off. */
const CITY_RADIUS_M = 20_000;

export const at = (...[east, north]: At): Point => movedBy(MIDDLE, east, north);

export function metresOf(point: Point): At {
  const { x, y } = spotOf(originAt(MIDDLE), point);
  return [Math.round(x) + 0, Math.round(y) + 0];
}

/** With one place, a node. */
export const mapped = (tags: Tags, ...path: At[]): Feature => ({ tags, path });
export const street = (name: string, ...path: At[]) =>
  mapped({ highway: 'residential', name }, ...path);
export const footway = (...path: At[]) => mapped({ highway: 'footway' }, ...path);

export const stopAt = (place: At, more: Partial<LinkedStop> = {}): LinkedStop => ({
  ...at(...place),
  isUnderground: false,
  entrances: [],
  ...more,
});

function elementsOf(features: Feature[]): OsmElement[] {
  const nodes = new Map<string, OsmElement>();
  const ways: OsmElement[] = [];
  const relations: OsmElement[] = [];
  const nodeAt = (place: At) => {
    const id = FIRST_ID - nodes.size;
    const node = nodes.get(place.join()) ?? { type: 'node', id, ...at(...place) };
    nodes.set(place.join(), node);
    return node;
  };
  const addWay = (path: At[], tags?: Tags) =>
    ways.push({ type: 'way', id: ways.length + 1, tags, refs: path.map((p) => nodeAt(p).id) });
  for (const feature of features) {
    if ('rings' in feature) {
      const members = feature.rings.map((ring) => ({ type: 'way', ref: addWay(ring) }));
      const tags = { type: 'multipolygon', ...feature.tags };
      relations.push({ type: 'relation', id: relations.length, tags, members });
    } else if (feature.path.length > 1) addWay(feature.path, feature.tags);
    else nodeAt(feature.path[0]).tags = feature.tags;
  }
  return [...nodes.values(), ...ways, ...relations];
}

export function tinyMap(features: Feature[], stops: LinkedStop[] = []) {
  const extract = startExtract(boundsAround([MIDDLE], CITY_RADIUS_M));
  elementsOf(features).forEach(extract.add);
  const city = buildStreets(extract.finish());
  if (!city) throw new Error('The tiny map has nothing to walk on');
  const streets = openStreets(city.streets, linkStops(city.streets, stops));
  const endOf = (end: At | number, role: 'start' | 'destination') =>
    typeof end === 'number' ? streets.atStop(end) : streets.locate(at(...end), role);

  /** An end is a place, or the number of a stop. */
  const walk = (from: At | number, to: At | number, options: Partial<WalkOptions> = {}) =>
    streets.walk(endOf(from, 'start'), endOf(to, 'destination'), {
      avoidSteps: false,
      pace: 'normal',
      lang: 'en',
      ...options,
    });
  return { streets, gazetteer: city.gazetteer, walk };
}

export const pathOf = ({ polyline }: Walk): At[] => decodePath(polyline).map(metresOf);

/** What happens after setting off, in brief: "cross Oak signalled", "left Elm", "stepsUp". */
export const eventsOf = ({ steps }: Walk): string[] =>
  steps.slice(1).map((step) => {
    const kind = step.crossing === 'unknown' ? undefined : step.crossing;
    const action = step.kind === 'crossing' ? 'cross' : (step.turn ?? step.feature ?? step.kind);
    return [action, step.street, step.tracks, kind].filter(Boolean).join(' ');
  });
