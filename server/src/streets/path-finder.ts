import type { Anchor } from './anchors.ts';
import type { StreetData } from './data.ts';
import { GraphSearch, type Seed } from './graph-search.ts';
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

/** The way between an anchor and the node at one end of its lane. */
interface Ramp extends Seed {
  anchor: Anchor;
  end: number;
}

/**
 * `reach` leaves out a stop that costs this much more than the nearest one: within the limit on
 * the ground, perhaps, but by a walk that nobody would choose.
 */
const reachCostM = (limitM: number) => Math.max(limitM * 1.4, limitM + 450);

const isUsable = ({ hasSteps }: Anchor, avoidSteps: boolean) => !(avoidSteps && hasSteps);

/** Finds the preferred walks between anchors. */
export class PathFinder {
  readonly #data: StreetData;
  readonly #search: GraphSearch;
  /** For each node, 0 or the number of its list in `#stopRamps`. */
  readonly #stopRampsAt: Int32Array;
  readonly #stopRamps: { stop: number; anchor: Anchor; weight: number }[][] = [[]];
  /** All 0 between searches. */
  readonly #isGoal: Int32Array;

  constructor(data: StreetData, stops: StopLink[]) {
    this.#data = data;
    this.#search = new GraphSearch(data);
    this.#stopRampsAt = new Int32Array(data.nodeX.length);
    this.#isGoal = new Int32Array(data.nodeX.length);
    stops.forEach(({ anchors }, stop) => {
      for (const { node, anchor, weight } of this.#rampsOf(anchors, false)) {
        this.#stopRampsAt[node] ||= this.#stopRamps.push([]) - 1;
        this.#stopRamps[this.#stopRampsAt[node]].push({ stop, anchor, weight });
      }
    });
  }

  /** The weight of the preferred walk to each stop. Some may be over the limit. */
  reach(anchors: Anchor[], { avoidSteps, limitM }: SearchLimits): Map<number, number> {
    const found = new Map<number, number>();
    const seeds = this.#rampsOf(anchors, avoidSteps);
    const beyondNearest = reachCostM(limitM) * COST_METRE;
    let bound = Infinity;
    const offer = (stop: number, anchor: Anchor, weight: number) => {
      if (!isUsable(anchor, avoidSteps) || weight >= (found.get(stop) ?? Infinity)) return;
      found.set(stop, weight);
      bound = Math.min(bound, weight + beyondNearest);
    };
    const rampsAt = (node: number) => this.#stopRamps[this.#stopRampsAt[node]];

    for (const { anchor: start, node } of seeds) {
      for (const { stop, anchor } of rampsAt(node)) {
        if (anchor.lane === start.lane) offer(stop, anchor, this.#alongLane(start, anchor));
      }
    }
    const settle = (node: number, here: number) => {
      for (const { stop, anchor, weight } of rampsAt(node)) offer(stop, anchor, here + weight);
      return bound;
    };
    const watched = this.#stopRampsAt;
    const exactUpTo = this.#search.run({ seeds, avoidSteps, limitM, watched, settle, bound });
    for (const [stop, weight] of found) {
      if (weight > Math.min(exactUpTo, bound)) found.delete(stop);
    }
    return found;
  }

  /** The preferred path. Over the limit, it may or may not be found. */
  find(starts: Anchor[], ends: Anchor[], goal: Spot, limits: SearchLimits): Path | undefined {
    const { avoidSteps, limitM } = limits;
    if (!this.areJoined(starts, ends, avoidSteps)) return undefined;
    const [seeds, goals] = [this.#rampsOf(starts, avoidSteps), this.#rampsOf(ends, avoidSteps)];
    let direct: Path | undefined;
    for (const { anchor: from } of seeds) {
      for (const { anchor: to } of goals) {
        const weight = from.lane === to.lane ? this.#alongLane(from, to) : Infinity;
        if (weight < (direct?.weight ?? Infinity)) direct = { weight, from, to, arcs: [] };
      }
    }

    let bound = direct?.weight ?? Infinity;
    let last: Ramp | undefined;
    const settle = (node: number, here: number) => {
      for (const ramp of goals) {
        if (ramp.node === node && here + ramp.weight < bound)
          [bound, last] = [here + ramp.weight, ramp];
      }
      return bound;
    };
    const slackM = Math.max(
      ...goals.map(({ node, weight }) => gap(nodeSpot(this.#data, node), goal) - metresOf(weight)),
    );
    const [aim, watched] = [{ x: goal.x, y: goal.y, slackM }, this.#isGoal];
    for (const { node } of goals) watched[node] = 1;
    const exactUpTo = this.#search.run({ seeds, avoidSteps, limitM, watched, settle, aim, bound });
    for (const { node } of goals) watched[node] = 0;

    if (bound > exactUpTo) return undefined;
    if (!last) return direct;
    const { seed, arcs } = this.#search.trailTo(last.node);
    const { anchor: from, end } = seeds[seed];
    return { weight: bound, from, to: last.anchor, laneEnds: [end, last.end], arcs };
  }

  areJoined(starts: Anchor[], ends: Anchor[], avoidSteps: boolean): boolean {
    const { laneNodes, nodeIsland, nodeStepFreeIsland } = this.#data;
    const islands = avoidSteps ? nodeStepFreeIsland : nodeIsland;
    const islandsOf = (anchors: Anchor[]) =>
      anchors
        .filter((one) => isUsable(one, avoidSteps))
        .map(({ lane }) => islands[laneNodes[lane * 2]]);
    const reached = islandsOf(starts);
    return islandsOf(ends).some((island) => reached.includes(island));
  }

  #rampsOf(anchors: Anchor[], avoidSteps: boolean): Ramp[] {
    const { laneNodes, laneWeight } = this.#data;
    const ramps: Ramp[] = [];
    for (const anchor of anchors) {
      if (!isUsable(anchor, avoidSteps)) continue;
      for (let end = 0; end < 2; end++) {
        const alongLane = shareOf(laneWeight[anchor.lane], end ? 1 - anchor.share : anchor.share);
        const node = laneNodes[anchor.lane * 2 + end];
        ramps.push({ anchor, end, node, weight: anchor.weight + alongLane });
      }
    }
    return ramps;
  }

  #alongLane(one: Anchor, other: Anchor): number {
    const share = Math.abs(one.share - other.share);
    return one.weight + other.weight + shareOf(this.#data.laneWeight[one.lane], share);
  }
}
