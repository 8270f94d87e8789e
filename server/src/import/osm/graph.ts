import { edgeOfLane, IS_STILE, type CornerData, type GraphData } from '../../streets/data.ts';
import type { StreetMap } from '../../streets/street-map.ts';
import { metresOf } from '../../streets/weight.ts';
import { disjointSets } from './disjoint-sets.ts';
import type { Crossing } from './junctions.ts';
import { weighLanes } from './lane-weights.ts';

/** A smaller island is a yard, a platform or a mapping slip, and would trap a walk put on it. */
const SMALLEST_ISLAND_M = 20_000;
const SMALLEST_SHARE_OF_LARGEST = 0.2;

export function buildGraph(map: StreetMap, corners: CornerData, crossings: Crossing[]): GraphData {
  const { laneNodes, nodeMarks } = corners;
  const nodeCount = nodeMarks.length;
  const laneWeight = weighLanes(map, corners);
  const laneCount = laneWeight.length;

  /** Lanes, then crossings. */
  function eachLink(visit: (link: number, from: number, to: number, weight: number) => void) {
    laneWeight.forEach((weight, lane) => {
      if (weight > 0) visit(lane, laneNodes[lane * 2], laneNodes[lane * 2 + 1], weight);
    });
    crossings.forEach(({ from, to, weight }, i) => visit(laneCount + i, from, to, weight));
  }

  const hasSteps = (link: number, from: number, to: number) =>
    ((nodeMarks[from] | nodeMarks[to]) & IS_STILE) !== 0 ||
    (link < laneCount && map.profile(edgeOfLane(link)).kind === 'steps');

  const [islands, stepFreeIslands] = [disjointSets(nodeCount), disjointSets(nodeCount)];
  eachLink((link, from, to) => {
    islands.join(from, to);
    if (!hasSteps(link, from, to)) stepFreeIslands.join(from, to);
  });
  const nodeIsland = islands.groups();

  const islandM = new Float64Array(nodeCount);
  eachLink((_link, from, _to, weight) => (islandM[nodeIsland[from]] += metresOf(weight)));
  const largestM = islandM.reduce((most, metres) => Math.max(most, metres));
  const smallestM = Math.min(SMALLEST_ISLAND_M, largestM * SMALLEST_SHARE_OF_LARGEST);

  const arcStart = new Int32Array(nodeCount + 1);
  eachLink((link, from, to) => {
    if (link < laneCount && islandM[nodeIsland[from]] < smallestM) laneWeight[link] = 0;
    else for (const node of [from, to]) arcStart[node + 1]++;
  });
  for (let node = 0; node < nodeCount; node++) arcStart[node + 1] += arcStart[node];

  const arcCount = arcStart[nodeCount];
  const arcTarget = new Int32Array(arcCount);
  const arcWeight = new Float64Array(arcCount);
  const arcHasSteps = new Uint8Array(arcCount);
  const arcLink = new Int32Array(arcCount);
  const nextArc = arcStart.slice();
  eachLink((link, from, to, weight) => {
    for (let backwards = 0; backwards < 2; backwards++) {
      const arc = nextArc[backwards ? to : from]++;
      arcTarget[arc] = backwards ? from : to;
      arcWeight[arc] = weight;
      arcHasSteps[arc] = Number(hasSteps(link, from, to));
      arcLink[arc] = link * 2 + backwards;
    }
  });

  return {
    laneWeight,
    arcStart,
    arcTarget,
    arcWeight,
    arcHasSteps,
    arcLink,
    nodeIsland,
    nodeStepFreeIsland: stepFreeIslands.groups(),
  };
}
