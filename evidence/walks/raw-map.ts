import { boundsAround } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import Flatbush from 'flatbush';
import { createOSMStream } from 'osm-pbf-parser-node';
import { readStreets } from '../../server/src/import/osm/index.ts';
import { linkStops, openStreets, type Streets } from '../../server/src/streets/index.ts';
import { originAt, spotOf, type Origin, type Spot } from '../../server/src/streets/plane.ts';

// The street file as it is, with none of the importer's rules, to judge walks against.

type RawTags = Partial<Record<string, string>>;

export interface RawNode extends Point, Spot {
  tags: RawTags;
  ways: RawWay[];
}

export interface RawWay {
  tags: RawTags;
  nodes: RawNode[];
  isWhole: boolean;
}

export interface RawSegment {
  way: RawWay;
  from: RawNode;
  to: RawNode;
}

export interface RawMap {
  origin: Origin;
  nodes: RawNode[];
  ways: RawWay[];
  /** Of highways and railways. */
  segmentsNear(spot: Spot, metres: number): RawSegment[];
  /** The product's view of the same file. */
  streets: Streets;
}

type Element = Point & { type?: string; id: number; refs: number[]; tags?: RawTags };

export async function readRawMap(path: string): Promise<RawMap> {
  const nodes = new Map<number, RawNode>();
  const ways: RawWay[] = [];
  const segments: RawSegment[] = [];
  let origin: Origin | undefined;
  for await (const element of createOSMStream(path) as unknown as AsyncIterable<Element>) {
    const { type, id, lat, lon, refs, tags = {} } = element;
    if (type === 'node') {
      origin ??= originAt(element);
      const { x, y } = spotOf(origin, element);
      nodes.set(id, { lat, lon, x, y, tags, ways: [] });
    }
    if (type !== 'way') continue;
    const members = refs.map((ref) => nodes.get(ref));
    const way = {
      tags,
      nodes: members.filter((node) => node !== undefined),
      isWhole: !members.includes(undefined),
    };
    ways.push(way);
    members.forEach((to, i) => {
      to?.ways.push(way);
      const from = members[i - 1];
      if (from && to && (tags.highway ?? tags.railway)) segments.push({ way, from, to });
    });
  }
  if (!origin) throw new Error(`${path} has no nodes`);

  const index = new Flatbush(segments.length);
  for (const { from, to } of segments) {
    const [xs, ys] = [
      [from.x, to.x],
      [from.y, to.y],
    ];
    index.add(Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys));
  }
  index.finish();

  const { streets } = await readStreets(path, { bounds: boundsAround(nodes.values(), 100) });
  return {
    origin,
    nodes: [...nodes.values()],
    ways,
    segmentsNear: ({ x, y }, metres) =>
      index.search(x - metres, y - metres, x + metres, y + metres).map((i) => segments[i]),
    streets: openStreets(streets, linkStops(streets, [])),
  };
}

const ROADS = /^(motorway|trunk|primary|secondary|tertiary|unclassified|residential|living_street)/;
const PATHS = /^(service|track|footway|pedestrian|path|steps|cycleway|bridleway|platform)$/;

export const isStreet = ({ tags }: RawWay): boolean => ROADS.test(tags.highway ?? '');

export const isOnGround = ({ tags }: RawWay): boolean =>
  !tags.bridge && (tags.tunnel ?? 'building_passage') === 'building_passage' && !Number(tags.layer);

export const isForbidden = (tags: RawTags): boolean =>
  ['no', 'private'].includes(tags.foot ?? tags.access ?? '');

export const isWalkable = (way: RawWay): boolean =>
  (isStreet(way) || PATHS.test(way.tags.highway ?? way.tags.railway ?? '')) &&
  !way.tags.highway?.startsWith('motorway') &&
  way.tags.motorroad !== 'yes' &&
  !isForbidden(way.tags);
