import type {
  Bounds,
  Itinerary,
  Language,
  PlanRequest,
  UtcOffsets,
  WalkLeg,
  WalkRequest,
} from '@transit/core/model';
import type { Steps } from '../slices.ts';
import type { Streets } from '../streets/index.ts';
import type { LiveChanges, Timetable } from '../timetable/index.ts';
import type { ChangeData } from './changes/change-data.ts';

export interface PlannerParts {
  timetable: Timetable;
  streets: Streets;
  changes: ChangeData;
  bounds: Bounds;
  utcOffsets: UtcOffsets;
}

export interface RequestContext {
  nowMs: number;
  lang: Language;
}

export interface Planner {
  /** The three options, in order. Throws a RequestFault that names why there are none. */
  plan(request: PlanRequest, context: RequestContext): Itinerary[];
  walk(request: WalkRequest, context: RequestContext): WalkLeg;
  /** The earliest instant at which a rider who stands at one stop can stand at another. */
  earliestArrival(fromStop: number, toStop: number, atMs: number): number | undefined;
  /** Lays out the day's network and gets the search compiled ahead of the first request. */
  warmUp(nowMs: number): Steps;
  /** Lays the network out for live changes ahead of the first plan that meets them. */
  prepareFor(live: LiveChanges): Steps;
}
