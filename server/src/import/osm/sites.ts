import {
  laneOf,
  LEFT,
  NONE,
  ROAD_RANK,
  type Door,
  type DoorData,
  type Site,
} from '../../streets/data.ts';
import type { StreetMap } from '../../streets/street-map.ts';
import { labelSpot, outlineOf, toDecimetre, type Area } from './areas.ts';
import { edgeOfArm, otherEnd, type CutWays } from './edges.ts';
import type { Extract } from './extract.ts';
import { doorOf } from './node-rules.ts';
import { isOneOf, isSet } from './tags.ts';

const FENCES = ['fence', 'wall', 'hedge'];
/** A gate further than this from a public way is an inner one. */
const GATE_TO_STREET_M = 25;

function siteOf(extract: Extract, area: Area, doorAt: Map<number, number>): Site[] {
  const { tags, boundaries } = area;
  const isBuilding = isSet(tags.building) && tags.building !== 'roof';
  const isLabelled = !tags.highway && !tags.place && Boolean(tags.name ?? tags['addr:housenumber']);
  if (!isBuilding && !isLabelled && !isOneOf(tags.barrier, FENCES)) return [];
  if (!boundaries.some((nodes) => nodes.some((node) => doorAt.has(node)))) return [];
  const doors = new Set(boundaries.flat().flatMap((node) => doorAt.get(node) ?? []));
  const outline = outlineOf(extract, area);
  const label = isLabelled ? labelSpot(outline) : undefined;
  return [{ isBuilding, label, outline, doors: [...doors] }];
}

export function buildSites(
  extract: Extract,
  areas: Area[],
  { junctions, armNode }: CutWays,
  map: StreetMap,
  laneWeight: Float64Array,
): DoorData {
  const doors: Door[] = [];
  const doorAt = new Map<number, number>();
  for (const [node, tags] of extract.nodeTags) {
    const door = doorOf(tags);
    if (door) doorAt.set(node, doors.push({ ...door, ...toDecimetre(extract.spot(node)) }) - 1);
  }

  // Spreads from each outer gate over the ways behind it.
  const isOpen = (edge: number) => laneWeight[laneOf(edge, LEFT)] > 0;
  const edgeGate = new Int32Array(armNode.length / 2).fill(NONE);
  const reached = [...doorAt].filter(
    ([, door]) =>
      doors[door].kind === 'gate' &&
      map.edgesNear(doors[door], GATE_TO_STREET_M, (_, edge) => isOpen(edge)).length > 0,
  );
  for (const [node, gate] of reached) {
    for (const arm of junctions.get(node) ?? []) {
      const edge = edgeOfArm(arm);
      if (isOpen(edge) || edgeGate[edge] !== NONE || map.profile(edge).rank > ROAD_RANK.minor)
        continue;
      edgeGate[edge] = gate;
      reached.push([armNode[otherEnd(arm)], gate]);
    }
  }

  return { doors, edgeGate, sites: areas.flatMap((area) => siteOf(extract, area, doorAt)) };
}
