import type { Itinerary, Language, PlanRequest, WalkLeg, WalkRequest } from '@transit/core/model';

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
  /** Lays out the day's network ahead of the first request. */
  warmUp(nowMs: number): void;
}
