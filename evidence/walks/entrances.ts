import type { Chance } from '@transit/core/chance';
import { isWithin } from '../../server/src/streets/outline.ts';
import { gap, partWay, pointOf, type Spot } from '../../server/src/streets/plane.ts';
import type { RawMap, RawNode } from './raw-map.ts';
import { nodeApart, placeOf, streetNodes, walkBetween, type Tally } from './walked.ts';

const AT_DOOR_M = 1.5;
const NOT_FOR_VISITORS = ['no', 'exit', 'emergency', 'service', 'garage', 'parking'];

const isEntrance = ({ tags }: RawNode) =>
  tags.entrance ? !NOT_FOR_VISITORS.includes(tags.entrance) : tags.building === 'entrance';

/** Addresses that are on an entrance, on a building with one, or inside such a building. */
function addressesWithEntrances(map: RawMap): Spot[][] {
  const numbered = map.nodes.filter(({ tags }) => tags['addr:housenumber']);
  const found: Spot[][] = numbered.filter(isEntrance).map((node) => [node, node]);
  for (const { tags, nodes, isWhole } of map.ways) {
    const doors = nodes.filter(isEntrance);
    if (!tags.building || !isWhole || nodes[0] !== nodes.at(-1) || doors.length === 0) continue;
    const outline = [nodes.flatMap(({ x, y }) => [x, y])];
    const inside: Spot[] = numbered.filter((node) => !node.ways.length && isWithin(outline, node));
    const middles = nodes.map((node, i) =>
      partWay(node, nodes[(i + (nodes.length >> 1)) % nodes.length], 0.5),
    );
    const middle = tags['addr:housenumber'] && middles.find((spot) => isWithin(outline, spot));
    if (middle) inside.push(middle);
    const gatesAt = (spot: Spot) =>
      nodes.filter((node) => node.tags.barrier === 'gate' && gap(node, spot) < AT_DOOR_M);
    found.push(...inside.map((spot) => [spot, ...doors, ...gatesAt(spot)]));
  }
  return found;
}

export function walksToAddresses(map: RawMap, chance: Chance): Tally {
  const starts = streetNodes(map);
  const result: Tally = { count: 0, misses: [] };
  for (const [address, ...doors] of addressesWithEntrances(map)) {
    const to = pointOf(map.origin, address, 7);
    const from = nodeApart(starts, to, chance) ?? starts[0];
    const walk = walkBetween(map, from, to);
    const end = walk?.toDoorway && walk.line.at(-1);
    result.count++;
    if (!end || doors.every((door) => gap(door, end) > AT_DOOR_M)) {
      result.misses.push(`${placeOf(from, to)} ${JSON.stringify(walk?.toDoorway)}`);
    }
  }
  return result;
}
