import { isInside } from '@transit/core/geo';
import type { Bounds } from '@transit/core/model';
import { InputFault } from '../../faults.ts';
import { NONE } from '../../streets/data.ts';
import { originAt, spotOf, type Origin, type Spot } from '../../streets/plane.ts';
import type { OsmElement } from './pbf-elements.ts';
import type { Tags } from './tags.ts';

interface OsmWay {
  /** NONE stands for a node that is outside the bounds or missing from the file. */
  nodes: number[];
  tags: Tags;
}

/** The part of a street file that is inside the city. Nodes are numbered from 0. */
export interface Extract {
  origin: Origin;
  nodeCount: number;
  spot(node: number): Spot;
  nodeTags: Map<number, Tags>;
  ways: OsmWay[];
  multipolygons: { members: number[][]; tags: Tags }[];
}

const NO_TAGS: Tags = {};

/** Keeps what is inside `bounds` as elements stream past, so memory follows the city's size. */
export function startExtract(bounds: Bounds) {
  // Ids pass 2^32, and a Map holds only 2^24 entries, so nodes are found by binary search.
  const ids: number[] = [];
  const lats: number[] = [];
  const lons: number[] = [];
  const nodeTags = new Map<number, Tags>();
  const ways = new Map<number, OsmWay>();
  const multipolygons: Extract['multipolygons'] = [];
  let byId: Int32Array | undefined;
  let lastFound = 0;

  function findNode(id: number): number {
    byId ??= Int32Array.from(ids.keys()).sort((a, b) => ids[a] - ids[b]);
    // A way's nodes were mostly drawn one after another.
    if (ids[lastFound + 1] === id) return ++lastFound;
    let low = 0;
    let high = byId.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (ids[byId[middle]] < id) low = middle + 1;
      else high = middle;
    }
    if (low === byId.length || ids[byId[low]] !== id) return NONE;
    return (lastFound = byId[low]);
  }

  function add(element: OsmElement): void {
    if (element.type === 'node') {
      if (!isInside(bounds, element)) return;
      if (byId) throw new InputFault('has nodes after its ways (order it with "osmium sort")');
      if (element.tags) nodeTags.set(ids.length, element.tags);
      ids.push(element.id);
      lats.push(element.lat);
      lons.push(element.lon);
    } else if (element.type === 'way') {
      const nodes = element.refs.map(findNode);
      if (nodes.every((node) => node === NONE)) return;
      // Most of a real file is buildings with no name, address or entrance.
      const isBareBuilding = element.tags?.building && Object.keys(element.tags).length === 1;
      if (isBareBuilding && !nodes.some((node) => nodeTags.has(node))) return;
      ways.set(element.id, { nodes, tags: element.tags ?? NO_TAGS });
    } else if (element.tags?.type === 'multipolygon') {
      const members = element.members
        .filter(({ type }) => type === 'way')
        .map(({ ref }) => ways.get(ref)?.nodes ?? [NONE]);
      multipolygons.push({ members, tags: element.tags });
    }
  }

  function finish(): Extract {
    const mean = (values: number[]) => values.reduce((sum, one) => sum + one, 0) / values.length;
    const origin = originAt({ lat: mean(lats), lon: mean(lons) });
    return {
      origin,
      nodeCount: ids.length,
      spot: (node) => spotOf(origin, { lat: lats[node], lon: lons[node] }),
      nodeTags,
      ways: [...ways.values()],
      multipolygons,
    };
  }

  return { add, finish };
}
