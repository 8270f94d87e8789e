import FlatQueue from 'flatqueue';
import type { Anchor } from './anchors.ts';
import { NONE, type StreetData } from './data.ts';
import { nodeSpot } from './lane-line.ts';
import { gap, type Spot } from './plane.ts';
import type { StopLink } from './stop-links.ts';
import type { SearchLimits } from './types.ts';
import { COST_METRE, metresOf, shareOf } from './weight.ts';

export interface Path {
  weight: number;
  from: Anchor;
  to: Anchor;
  /** The ends, 0 or 1, by which the first lane is left and the last entered; none on one lane. */
  laneEnds?: [number, number];
  arcs: number[];
}

/** `reach` looks no further than this much cost beyond its nearest stop. */
const REACH_COST_PER_METRE = 1.5;
const REACH_EXTRA_COST_M = 300;

/** Searches the graph. Its labels are reused, told apart by a stamp for each search. */
export class PathFinder {
  readonly #data: StreetData;
  readonly #queue = new FlatQueue<number>();
  readonly #weight: Float64Array;
  /** Odd once the node is settled. */
  readonly #stamp: Float64Array;
  /** The arc that reached a node, or for a first node the complement of its anchor and end. */
  readonly #via: Int32Array;
  readonly #previous: Int32Array;
  #now = 0;

  /** For each node, a linked list of the ways from it to a stop. */
  readonly #firstExit: Int32Array;
  readonly #exits: { stop: number; weight: number; hasSteps: boolean; next: number }[] = [];
  readonly #stopsOnLane = new Map<number, { stop: number; anchor: Anchor }[]>();

  constructor(data: StreetData, stops: StopLink[]) {
    const nodeCount = data.nodeX.length;
    this.#data = data;
    this.#weight = new Float64Array(nodeCount);
    this.#stamp = new Float64Array(nodeCount);
    this.#via = new Int32Array(nodeCount);
    this.#previous = new Int32Array(nodeCount);
    this.#firstExit = new Int32Array(nodeCount).fill(NONE);
    stops.forEach(({ anchors }, stop) => {
      for (const anchor of anchors) {
        const onLane = this.#stopsOnLane.get(anchor.lane) ?? [];
        this.#stopsOnLane.set(anchor.lane, [...onLane, { stop, anchor }]);
        for (const end of [0, 1]) {
          const node = data.laneNodes[anchor.lane * 2 + end];
          const [weight, hasSteps] = [this.#toLaneEnd(anchor, end), anchor.hasSteps === true];
          const exit = { stop, weight, hasSteps, next: this.#firstExit[node] };
          this.#firstExit[node] = this.#exits.push(exit) - 1;
        }
      }
    });
  }

  /** The weight of the preferred walk to each stop. Some may be over the limit. */
  reach(anchors: Anchor[], { avoidSteps, limitM }: SearchLimits): Map<number, number> {
    const found = new Map<number, number>();
    const from = usable(anchors, avoidSteps);
    const beyondNearest = (limitM * REACH_COST_PER_METRE + REACH_EXTRA_COST_M) * COST_METRE;
    let bound = Infinity;
    const offer = (stop: number, weight: number) => {
      if (weight < (found.get(stop) ?? Infinity)) found.set(stop, weight);
      bound = Math.min(bound, weight + beyondNearest);
    };
    for (const start of from) {
      for (const { stop, anchor } of this.#stopsOnLane.get(start.lane) ?? []) {
        if (!(avoidSteps && anchor.hasSteps)) offer(stop, this.#alongLane(start, anchor));
      }
    }
    const exactBelow = this.#search(from, avoidSteps, limitM, undefined, (node, weight) => {
      for (let i = this.#firstExit[node]; i !== NONE; i = this.#exits[i].next) {
        const exit = this.#exits[i];
        if (!(avoidSteps && exit.hasSteps)) offer(exit.stop, weight + exit.weight);
      }
      return bound;
    });
    for (const [stop, weight] of found) if (weight > exactBelow) found.delete(stop);
    return found;
  }

  /** The preferred path, which may be over the limit when there is none within it. */
  find(starts: Anchor[], ends: Anchor[], goal: Spot, limits: SearchLimits): Path | undefined {
    const { avoidSteps, limitM } = limits;
    if (!this.areJoined(starts, ends, avoidSteps)) return undefined;
    const [from, to] = [usable(starts, avoidSteps), usable(ends, avoidSteps)];
    let best: Path | undefined;
    for (const start of from) {
      for (const anchor of to.filter(({ lane }) => lane === start.lane)) {
        const weight = this.#alongLane(start, anchor);
        if (!best || weight < best.weight) best = { weight, from: start, to: anchor, arcs: [] };
      }
    }

    const exits = to.flatMap((anchor) =>
      [0, 1].map((end) => {
        const node = this.#data.laneNodes[anchor.lane * 2 + end];
        return { anchor, end, node, weight: this.#toLaneEnd(anchor, end) };
      }),
    );
    // What the straight line to the goal can overstate the rest of the walk by.
    const slackM = Math.max(
      ...exits.map(({ node, weight }) => gap(nodeSpot(this.#data, node), goal) - metresOf(weight)),
    );
    let bound = best?.weight ?? Infinity;
    let last: (typeof exits)[0] | undefined;
    const aim = { x: goal.x, y: goal.y, slackM };
    const exactBelow = this.#search(from, avoidSteps, limitM, aim, (node, weight) => {
      for (const exit of exits) {
        if (exit.node === node && weight + exit.weight < bound) {
          [bound, last] = [weight + exit.weight, exit];
        }
      }
      return bound;
    });
    if (bound > exactBelow) return undefined;
    if (!last) return best;

    const arcs: number[] = [];
    let node = last.node;
    for (; this.#via[node] >= 0; node = this.#previous[node]) arcs.push(this.#via[node]);
    const seed = ~this.#via[node];
    const laneEnds: Path['laneEnds'] = [seed & 1, last.end];
    return {
      weight: bound,
      from: from[seed >> 1],
      to: last.anchor,
      laneEnds,
      arcs: arcs.reverse(),
    };
  }

  areJoined(starts: Anchor[], ends: Anchor[], avoidSteps: boolean): boolean {
    const { laneNodes, nodeIsland, nodeStepFreeIsland } = this.#data;
    const islands = avoidSteps ? nodeStepFreeIsland : nodeIsland;
    const islandOf = ({ lane }: Anchor) => islands[laneNodes[lane * 2]];
    const reached = usable(starts, avoidSteps).map(islandOf);
    return usable(ends, avoidSteps).some((anchor) => reached.includes(islandOf(anchor)));
  }

  #toLaneEnd({ lane, share, weight }: Anchor, end: number): number {
    return weight + shareOf(this.#data.laneWeight[lane], end ? 1 - share : share);
  }

  #alongLane(one: Anchor, other: Anchor): number {
    const share = Math.abs(one.share - other.share);
    return one.weight + other.weight + shareOf(this.#data.laneWeight[one.lane], share);
  }

  /**
   * Dijkstra's search, or A* with an aim. `settle` returns the weight past which nothing matters.
   * Labels over the limit are still expanded, or a worse but shorter walk would pass for the
   * preferred one. Returns the weight below which every walk is known to be the preferred one.
   */
  #search(
    from: Anchor[],
    avoidSteps: boolean,
    limitM: number,
    aim: (Spot & { slackM: number }) | undefined,
    settle: (node: number, weight: number) => number,
  ): number {
    const { arcStart, arcTarget, arcWeight, arcHasSteps, laneNodes, nodeX, nodeY } = this.#data;
    const [queue, weights, stamps] = [this.#queue, this.#weight, this.#stamp];
    const [vias, previous] = [this.#via, this.#previous];
    const seen = (this.#now += 2);
    const settled = seen + 1;
    // Past this key no label is within the limit, nor is a walk that ends from one.
    let lastWithinLimit = 0;

    const label = (node: number, weight: number, via: number, before: number) => {
      if (stamps[node] >= seen && weights[node] <= weight) return;
      stamps[node] = seen;
      weights[node] = weight;
      vias[node] = via;
      previous[node] = before;
      let restM = 0;
      if (aim) {
        const straightM = Math.sqrt((nodeX[node] - aim.x) ** 2 + (nodeY[node] - aim.y) ** 2);
        restM = Math.max(0, (straightM - aim.slackM) * 0.99 - 1);
      }
      const key = weight + Math.floor(restM) * COST_METRE;
      if (key > lastWithinLimit && metresOf(weight) + restM <= limitM + 1) lastWithinLimit = key;
      queue.push(node, key);
    };

    queue.clear();
    from.forEach((anchor, i) => {
      for (const end of [0, 1]) {
        label(laneNodes[anchor.lane * 2 + end], this.#toLaneEnd(anchor, end), ~(i * 2 + end), NONE);
      }
    });

    let bound = Infinity;
    while (queue.length > 0) {
      const key = queue.values[0];
      if (key > bound || (key > lastWithinLimit && bound === Infinity)) return key;
      const node = queue.pop() as number;
      if (stamps[node] === settled) continue;
      stamps[node] = settled;
      const weight = weights[node];
      bound = settle(node, weight);
      for (let arc = arcStart[node], end = arcStart[node + 1]; arc < end; arc++) {
        if (avoidSteps && arcHasSteps[arc]) continue;
        label(arcTarget[arc], weight + arcWeight[arc], arc, node);
      }
    }
    return Infinity;
  }
}

const usable = (anchors: Anchor[], avoidSteps: boolean) =>
  avoidSteps ? anchors.filter(({ hasSteps }) => !hasSteps) : anchors;
