import FlatQueue from 'flatqueue';
import { NONE, type CornerData, type GraphData } from './data.ts';
import type { Spot } from './plane.ts';
import type { SearchLimits } from './types.ts';
import { COST_METRE, metresOf } from './weight.ts';

export interface Seed {
  node: number;
  weight: number;
}

interface Quest extends SearchLimits {
  seeds: Seed[];
  /** The weight past which nothing matters, where a walk is known already. */
  bound: number;
  /** Not 0 at the nodes that `settle` wants to hear of. */
  watched: Int32Array;
  /** Returns the weight past which nothing matters any more. */
  settle(node: number, weight: number): number;
  /** Turns the search into A*. The straight line overstates what is left by at most `slackM`. */
  aim?: Spot & { slackM: number };
}

/** Keeps the estimate under the true cost, whatever the rounding of weights. */
const ESTIMATE_SHARE = 0.99;
const MOST_SEEDS = 1024;

/** Dijkstra's search. Its labels are reused, told apart by a stamp for each run. */
export class GraphSearch {
  readonly #graph: GraphData & CornerData;
  readonly #queue: FlatQueue<number>;
  /** For each node, side by side for the cache: its stamp (odd once settled), then its weight. */
  readonly #labels: Float64Array;
  /** For each node: the arc that reached it or the complement of its seed, then the node before. */
  readonly #trail: Int32Array;
  #stamp = 0;

  constructor(graph: GraphData & CornerData) {
    this.#graph = graph;
    this.#queue = new FlatQueue(graph.arcTarget.length + MOST_SEEDS);
    this.#labels = new Float64Array(graph.nodeX.length * 2);
    this.#trail = new Int32Array(graph.nodeX.length * 2);
  }

  /**
   * Returns the weight up to which every walk found is the preferred one. Labels over the limit
   * are still expanded, or a worse but shorter walk would pass for the preferred one.
   */
  run({ seeds, avoidSteps, limitM, watched, settle, aim, bound }: Quest): number {
    const { arcStart, arcTarget, arcWeight, arcHasSteps, nodeX, nodeY } = this.#graph;
    const [queue, labels, trail] = [this.#queue, this.#labels, this.#trail];
    const seen = (this.#stamp += 2);
    const settled = seen + 1;

    const leftM = (node: number) => {
      if (!aim) return 0;
      const straightM = Math.sqrt((nodeX[node] - aim.x) ** 2 + (nodeY[node] - aim.y) ** 2);
      return Math.max(0, Math.floor((straightM - aim.slackM) * ESTIMATE_SHARE) - 1);
    };

    // Until something is found, the search gives up after the last label within the limit.
    let lastWithinLimit = 0;
    queue.clear();
    for (const [seed, { node, weight }] of seeds.entries()) {
      if (labels[node * 2] === seen && labels[node * 2 + 1] <= weight) continue;
      labels.set([seen, weight], node * 2);
      trail.set([~seed, NONE], node * 2);
      const key = weight + leftM(node) * COST_METRE;
      if (metresOf(weight) <= limitM + 1) lastWithinLimit = Math.max(lastWithinLimit, key);
      queue.push(node, key);
    }

    while (queue.length > 0) {
      const least = queue.values[0];
      if (least > (bound === Infinity ? lastWithinLimit : bound)) return least;
      const node = queue.pop() as number;
      if (labels[node * 2] === settled) continue;
      labels[node * 2] = settled;
      const here = labels[node * 2 + 1];
      if (watched[node] !== 0) bound = settle(node, here);

      for (let arc = arcStart[node], end = arcStart[node + 1]; arc < end; arc++) {
        const next = arcTarget[arc];
        const weight = here + arcWeight[arc];
        if (labels[next * 2] >= seen && labels[next * 2 + 1] <= weight) continue;
        if (avoidSteps && arcHasSteps[arc]) continue;
        const restM = leftM(next);
        const key = weight + restM * COST_METRE;
        if (key > bound) continue;
        if (key > lastWithinLimit && metresOf(weight) + restM <= limitM + 1) lastWithinLimit = key;
        labels[next * 2] = seen;
        labels[next * 2 + 1] = weight;
        trail[next * 2] = arc;
        trail[next * 2 + 1] = node;
        queue.push(next, key);
      }
    }
    return bound;
  }

  /** How the last run got to a node that it settled. */
  trailTo(end: number): { seed: number; arcs: number[] } {
    const arcs: number[] = [];
    let node = end;
    for (; this.#trail[node * 2] >= 0; node = this.#trail[node * 2 + 1]) {
      arcs.push(this.#trail[node * 2]);
    }
    return { seed: ~this.#trail[node * 2], arcs: arcs.reverse() };
  }
}
