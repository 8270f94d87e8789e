import type { PlanRequest } from '@transit/core/model';
import { DAY_MS, SECOND_MS, toIso } from '@transit/core/time';
import { RequestFault } from '../faults.ts';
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

/** A few trips between busy stops, today or else on the timetable's nearest day. */
function warmUpRequests({ timetable }: PlannerParts, nowMs: number): PlanRequest[] {
  const { stops, firstDate, lastDate } = timetable.data;
  const [firstMs, lastMs] = [firstDate, lastDate].map(
    (date) => timetable.serviceDay(date).originMs,
  );
  const time = toIso(Math.min(Math.max(nowMs, firstMs + DAY_MS / 2), lastMs + DAY_MS / 2));
  const busiest = stops.toSorted((a, b) => b.dailyCalls - a.dailyCalls).slice(0, WARM_UP_PLANS + 1);
  return busiest.slice(1).map(({ lat, lon }, index) => ({
    from: { stopId: busiest[index].id },
    to: { lat, lon },
    time,
    arriveBy: index % 2 === 1,
  }));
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
    warmUp(nowMs) {
      for (const request of warmUpRequests(parts, nowMs)) {
        try {
          plan(request, { nowMs, lang: 'en' });
        } catch (error) {
          if (!(error instanceof RequestFault)) throw error;
        }
      }
    },
  };
}
