import type { PlanRequest } from '@transit/core/model';
import { DAY_MS, SECOND_MS, toIso } from '@transit/core/time';
import { RequestFault } from '../faults.ts';
import { walkSeconds } from '../streets/index.ts';
import { walksAround, type Mobility } from './changes/change-table.ts';
import { HORIZON_SECONDS } from './limits.ts';
import { keepLayouts } from './network/layout.ts';
import { NEVER } from './network/network.ts';
import { openRouter } from './search/router.ts';
import { sweepToFinish } from './search/sweep.ts';
import { endsOf } from './trips/ends.ts';
import { walkLegOf, type TripAsked } from './trips/legs.ts';
import { planTrip } from './trips/plan.ts';
import type { Planner, PlannerParts, RequestContext } from './types.ts';

const WARM_UP_PLANS = 6;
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

/** Now, or else noon on the timetable's nearest day. */
function warmUpMs({ timetable }: PlannerParts, nowMs: number): number {
  const [firstMs, lastMs] = [timetable.data.firstDate, timetable.data.lastDate].map(
    (date) => timetable.serviceDay(date).originMs + DAY_MS / 2,
  );
  return Math.min(Math.max(nowMs, firstMs), lastMs);
}

/** A few trips between busy stops. */
function warmUpRequests({ timetable }: PlannerParts, time: string): PlanRequest[] {
  const { stops } = timetable.data;
  const busiest = stops.toSorted((a, b) => b.dailyCalls - a.dailyCalls).slice(0, WARM_UP_PLANS + 1);
  return busiest.slice(1).map(({ lat, lon }, index) => ({
    from: { stopId: busiest[index].id },
    to: { lat, lon },
    time,
    arriveBy: index % 2 === 1,
  }));
}

export function openPlanner(parts: PlannerParts): Planner {
  const layouts = keepLayouts(parts.timetable, parts.changes);
  const router = openRouter(layouts, parts.changes, parts.timetable.data.stops.length);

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

  const plan: Planner['plan'] = (request, context) =>
    planTrip(parts, router, tripAsked(parts, request, context));

  return {
    plan,
    walk(request, context) {
      const asked = tripAsked(parts, request, context);
      const { from, to } = asked;
      const walk = parts.streets.walk(from.place, to.place, asked);
      return walkLegOf({ from, to, walk }, asked.askedMs);
    },
    earliestArrival,
    prepareFor: layouts.prepareFor,
    *warmUp(nowMs) {
      const atMs = warmUpMs(parts, nowMs);
      yield* layouts.prepareDay(atMs);
      for (const request of warmUpRequests(parts, toIso(atMs))) {
        yield;
        try {
          plan(request, { nowMs, lang: 'en' });
        } catch (error) {
          if (!(error instanceof RequestFault)) throw error;
        }
      }
    },
  };
}
