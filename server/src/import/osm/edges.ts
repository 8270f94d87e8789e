import Flatbush from 'flatbush';
import { NONE, type EdgeData, type WayProfile } from '../../streets/data.ts';
import { isTrack } from '../../streets/street-map.ts';
import type { Extract } from './extract.ts';
import { mattersOnFoot } from './node-rules.ts';
import { highwayProfile, trackProfile } from './way-rules.ts';

/** An arm is one end of an edge: twice the edge, plus 1 at its last vertex. */
export const edgeOfArm = (arm: number): number => arm >> 1;
export const otherEnd = (arm: number): number => arm ^ 1;

export interface CutWays {
  edges: EdgeData;
  /** The extract's node at each arm; NONE for tracks, which join no junction. */
  armNode: Int32Array;
  /** The arms that meet at each node of the extract where there are any. */
  junctions: Map<number, number[]>;
}

function profiledWays(extract: Extract) {
  const numbers = new Map<string, number>();
  const profiles: WayProfile[] = [];
  const ways: { nodes: number[]; profile: number }[] = [];
  for (const { nodes, tags } of extract.ways) {
    for (const profile of [highwayProfile(tags), trackProfile(tags)]) {
      if (!profile) continue;
      const key = JSON.stringify(profile);
      const number = numbers.get(key) ?? profiles.push(profile) - 1;
      numbers.set(key, number);
      ways.push({ nodes: nodes.filter((node, i) => node !== nodes[i - 1]), profile: number });
    }
  }
  return { profiles, ways };
}

function indexSegments(xs: Float32Array, ys: Float32Array, segmentEdge: Int32Array): Uint8Array {
  const index = new Flatbush(xs.length, 16, Float32Array);
  for (let from = 0; from < xs.length; from++) {
    const to = segmentEdge[from] === NONE ? from : from + 1;
    index.add(
      Math.min(xs[from], xs[to]),
      Math.min(ys[from], ys[to]),
      Math.max(xs[from], xs[to]),
      Math.max(ys[from], ys[to]),
    );
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** Cuts ways at junctions and at missing nodes. Undefined when no way can be walked. */
export function cutWays(extract: Extract): CutWays | undefined {
  const { profiles, ways } = profiledWays(extract);
  const visits = new Uint8Array(extract.nodeCount);
  for (const { nodes, profile } of ways) {
    if (isTrack(profiles[profile])) continue;
    for (const node of nodes) if (node !== NONE && visits[node] < 2) visits[node]++;
  }
  for (const [node, tags] of extract.nodeTags) if (mattersOnFoot(tags)) visits[node] = 2;

  const edgeProfile: number[] = [];
  const edgeStart = [0];
  const armNode: number[] = [];
  const vertexNode: number[] = [];
  for (const { nodes, profile } of ways) {
    const isWalkway = !isTrack(profiles[profile]);
    for (let first = 0, i = 1; i < nodes.length; i++) {
      const isLast = (nodes[i + 1] ?? NONE) === NONE;
      if (nodes[first] === NONE || nodes[i] === NONE) first = i;
      else if (isLast || (isWalkway && visits[nodes[i]] > 1)) {
        for (let v = first; v <= i; v++) vertexNode.push(nodes[v]);
        edgeProfile.push(profile);
        edgeStart.push(vertexNode.length);
        armNode.push(isWalkway ? nodes[first] : NONE, isWalkway ? nodes[i] : NONE);
        first = i;
      }
    }
  }
  if (!edgeProfile.some((profile) => profiles[profile].isPublic)) return undefined;

  const vertexX = new Float32Array(vertexNode.length);
  const vertexY = new Float32Array(vertexNode.length);
  vertexNode.forEach((node, vertex) => {
    ({ x: vertexX[vertex], y: vertexY[vertex] } = extract.spot(node));
  });
  const segmentEdge = new Int32Array(vertexNode.length).fill(NONE);
  edgeProfile.forEach((_, edge) =>
    segmentEdge.fill(edge, edgeStart[edge], edgeStart[edge + 1] - 1),
  );

  const junctions = new Map<number, number[]>();
  armNode.forEach((node, arm) => {
    if (node !== NONE && !junctions.get(node)?.push(arm)) junctions.set(node, [arm]);
  });

  return {
    edges: {
      origin: extract.origin,
      profiles,
      edgeProfile: Int32Array.from(edgeProfile),
      edgeStart: Int32Array.from(edgeStart),
      vertexX,
      vertexY,
      segmentEdge,
      segmentIndex: indexSegments(vertexX, vertexY, segmentEdge),
    },
    armNode: Int32Array.from(armNode),
    junctions,
  };
}
