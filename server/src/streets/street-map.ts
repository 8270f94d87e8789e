import Flatbush from 'flatbush';
import { NONE, type EdgeData, type WayProfile } from './data.ts';
import { bearingOf, gap, meetingShare, nearestOnSegment, rightOf, type Spot } from './plane.ts';

export interface Segment {
  edge: number;
  profile: WayProfile;
  from: Spot;
  to: Spot;
}

/** An edge, where it passes closest to a spot. */
export interface NearEdge extends Segment {
  nearest: Spot;
  awayM: number;
  bearing: number;
  /** How far the spot is to the right of the edge's mapped direction; negative on its left. */
  rightM: number;
}

interface MetSegment extends Segment {
  /** How far along the asked line it is met, 0 to 1. */
  share: number;
}

type EdgeFilter = (profile: WayProfile, edge: number) => boolean;

export const isRoad = (profile: WayProfile): boolean => profile.kind === 'road';
export const isTrack = ({ kind }: WayProfile): boolean => kind === 'tram' || kind === 'rail';

/** Finds mapped ways by where they are. */
export class StreetMap {
  readonly #edges: EdgeData;
  readonly #index: Flatbush;

  constructor(edges: EdgeData) {
    this.#edges = edges;
    this.#index = Flatbush.from(edges.segmentIndex.buffer, edges.segmentIndex.byteOffset);
  }

  profile(edge: number): WayProfile {
    return this.#edges.profiles[this.#edges.edgeProfile[edge]];
  }

  vertex(vertex: number): Spot {
    return { x: this.#edges.vertexX[vertex], y: this.#edges.vertexY[vertex] };
  }

  /** Along the middle of the edge, in its mapped direction. */
  line(edge: number): Spot[] {
    const { edgeStart } = this.#edges;
    const line: Spot[] = [];
    for (let v = edgeStart[edge]; v < edgeStart[edge + 1]; v++) line.push(this.vertex(v));
    return line;
  }

  /** The segments that may come within `marginM` of the box with corners `a` and `b`. */
  segmentsAround(a: Spot, b: Spot, marginM: number, wanted: EdgeFilter): Segment[] {
    const found: Segment[] = [];
    const vertices = this.#index.search(
      Math.min(a.x, b.x) - marginM,
      Math.min(a.y, b.y) - marginM,
      Math.max(a.x, b.x) + marginM,
      Math.max(a.y, b.y) + marginM,
    );
    for (const vertex of vertices) {
      const edge = this.#edges.segmentEdge[vertex];
      if (edge === NONE) continue;
      const profile = this.profile(edge);
      if (!wanted(profile, edge)) continue;
      found.push({ edge, profile, from: this.vertex(vertex), to: this.vertex(vertex + 1) });
    }
    return found;
  }

  /** Each edge once, nearest first. */
  edgesNear(spot: Spot, withinM: number, wanted: EdgeFilter): NearEdge[] {
    const byEdge = new Map<number, NearEdge>();
    for (const { edge, profile, from, to } of this.segmentsAround(spot, spot, withinM, wanted)) {
      const nearest = nearestOnSegment(from, to, spot);
      const awayM = gap(nearest, spot);
      if (awayM > (byEdge.get(edge)?.awayM ?? withinM)) continue;
      const [bearing, rightM] = [bearingOf(from, to), rightOf(from, to, spot)];
      byEdge.set(edge, { edge, profile, from, to, nearest, awayM, bearing, rightM });
    }
    return [...byEdge.values()].sort((a, b) => a.awayM - b.awayM);
  }

  /** What the straight line from `a` to `b` passes over, in order. */
  segmentsMet(a: Spot, b: Spot, wanted: EdgeFilter): MetSegment[] {
    const met: MetSegment[] = [];
    for (const { edge, profile, from, to } of this.segmentsAround(a, b, 0, wanted)) {
      const share = meetingShare(a, b, from, to);
      if (share !== undefined) met.push({ edge, profile, from, to, share });
    }
    return met.sort((one, other) => one.share - other.share);
  }
}
