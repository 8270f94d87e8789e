import type { PlanRequest } from '@transit/core/model';
import { SECOND_MS } from '@transit/core/time';
import { walkSeconds } from '../streets/index.ts';
import { walksAround, type Mobility } from './changes/change-table.ts';
import { HORIZON_SECONDS } from './limits.ts';
import { NEVER } from './network/network.ts';
import { openRouter } from './search/router.ts';
import { sweepToFinish } from './search/sweep.ts';
import { endsOf } from './trips/ends.ts';
import { walkLegOf, type TripAsked } from './trips/legs.ts';
import { planTrip } from './trips/plan.ts';
import type { Planner, PlannerParts, RequestContext } from './types.ts';

const USUAL_MOBILITY: Mobility = { avoidSteps: false, pace: 'normal' };

function tripAsked(parts: PlannerParts, request: PlanRequest, context: RequestContext): TripAsked {
  const {
    arriveBy = false,
    avoidSteps = USUAL_MOBILITY.avoidSteps,
    pace = USUAL_MOBILITY.pace,
  } = request;
  const seconds = (request.time ? Date.parse(request.time) : context.nowMs) / SECOND_MS;
  const askedMs = (arriveBy ? Math.floor(seconds) : Math.ceil(seconds)) * SECOND_MS;
  const { lang } = context;
  return { ...endsOf(parts, request, lang), askedMs, arriveBy, avoidSteps, pace, lang };
}

export function openPlanner(parts: PlannerParts): Planner {
  const router = openRouter(parts.timetable, parts.changes);

  function earliestArrival(fromStop: number, toStop: number, atMs: number) {
    const [nearFrom, nearTo] = [fromStop, toStop].map((stop) =>
      walksAround(parts.changes, stop, USUAL_MOBILITY.avoidSteps),
    );
    const askedMs = Math.ceil(atMs / SECOND_MS) * SECOND_MS;
    const wishes = { ...USUAL_MOBILITY, askedMs, arriveBy: false };
    const { layout, course, askedAt: startAt } = router(wishes, nearFrom, nearTo);
    const walk = nearFrom.find(({ stop }) => stop === toStop);
    const onFootAt = walk ? startAt + walkSeconds(walk, USUAL_MOBILITY.pace) : NEVER;
    const { finishAt } = sweepToFinish(
      course,
      startAt,
      Math.min(onFootAt, startAt + HORIZON_SECONDS),
    );
    const arrivalAt = Math.min(finishAt, onFootAt);
    return arrivalAt === NEVER ? undefined : layout.originMs + arrivalAt * SECOND_MS;
  }

  return {
    plan: (request, context) => planTrip(parts, router, tripAsked(parts, request, context)),
    walk(request, context) {
      const asked = tripAsked(parts, request, context);
      const { from, to } = asked;
      const walk = parts.streets.walk(from.place, to.place, asked);
      return walkLegOf({ from, to, walk }, asked.askedMs);
    },
    earliestArrival,
    warmUp(nowMs) {
      earliestArrival(0, parts.timetable.data.stops.length - 1, nowMs);
    },
  };
}
