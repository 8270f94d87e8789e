import { metresBetween } from '@transit/core/geo';
import { WALKING_SPEED, type ErrorCode, type Itinerary } from '@transit/core/model';
import { DAY_MS, SECOND_MS } from '@transit/core/time';
import { RequestFault } from '../../faults.ts';
import { walkSeconds } from '../../streets/index.ts';
import type { Timetable } from '../../timetable/index.ts';
import {
  HORIZON_SECONDS,
  LONG_WAIT_SECONDS,
  LONGEST_WALK_M,
  REACHES,
  WIDEST_REACH,
} from '../limits.ts';
import { NEVER } from '../network/network.ts';
import type { Router } from '../search/router.ts';
import type { PlannerParts } from '../types.ts';
import { cardsOf, waitMsBefore, withDurations } from './cards.ts';
import { chooseRoutes, sweepFrom, type Question } from './choice.ts';
import { stopsNear } from './ends.ts';
import { legMaker, type TripAsked } from './legs.ts';
import type { Winner } from './ranking.ts';
import { ridesOf } from './rides.ts';

/** Why an instant is outside the timetable, if it is. */
function outsideTimetable(timetable: Timetable, atMs: number): ErrorCode | undefined {
  const { firstDate, lastDate, latestSeconds } = timetable.data;
  const lastDayMs = Math.max(DAY_MS, latestSeconds * SECOND_MS);
  if (atMs < timetable.serviceDay(firstDate).originMs) return 'beforeTimetable';
  if (atMs > timetable.serviceDay(lastDate).originMs + lastDayMs) return 'pastTimetable';
  return undefined;
}

function questionOf(
  parts: PlannerParts,
  router: Router,
  asked: TripAsked,
  reaches: typeof REACHES,
) {
  const { from, to, avoidSteps, pace } = asked;
  const [nearFrom, nearTo] = [from, to].map((end) => stopsNear(parts, end, avoidSteps, reaches));
  const { layout, askedAt, course, opposite } = router(asked, nearFrom, nearTo);
  const question: Question = {
    course,
    opposite: opposite(),
    askedAt,
    stops: parts.timetable.data.stops,
    walkWithin(seconds) {
      const limitM = Math.min(LONGEST_WALK_M, seconds * WALKING_SPEED[pace]);
      if (metresBetween(from.point, to.point) > limitM) return undefined;
      const walk = parts.streets.measure(from.place, to.place, { avoidSteps, limitM });
      return walk && { seconds: walkSeconds(walk, pace), metres: walk.metres };
    },
  };
  return { layout, question };
}

function optionsFor(
  parts: PlannerParts,
  router: Router,
  asked: TripAsked,
  reaches: typeof REACHES,
) {
  const { layout, question } = questionOf(parts, router, asked, reaches);
  const choice = chooseRoutes(question);
  if (!choice) return undefined;
  const legsOf = legMaker(parts, asked);
  const cardsFor = (winners: Winner[]) =>
    cardsOf(
      winners,
      ({ rides }) => legsOf(ridesOf(layout, rides, asked.arriveBy)),
      parts.utcOffsets,
    );

  if (choice.afterWait) {
    const cards = cardsFor(choice.afterWait);
    const waitMs = waitMsBefore(cards, asked);
    if (waitMs > LONG_WAIT_SECONDS * SECOND_MS) return withDurations(cards, asked, waitMs);
  }
  return withDurations(cardsFor(choice.fromNow()), asked);
}

function whyNoOptions(parts: PlannerParts, router: Router, asked: TripAsked): ErrorCode {
  const withSteps = questionOf(parts, router, { ...asked, avoidSteps: false }, WIDEST_REACH);
  const { opposite, askedAt, course } = withSteps.question;
  if (asked.avoidSteps && chooseRoutes(withSteps.question)) return 'noStepFreeRoute';
  // The timetable's edge is to blame only if the trip works on the other side of the time asked.
  const horizonMs = asked.askedMs + course.network.sign * HORIZON_SECONDS * SECOND_MS;
  const edge = outsideTimetable(parts.timetable, horizonMs);
  return edge && sweepFrom(opposite, -askedAt).finishAt !== NEVER ? edge : 'noRoute';
}

export function planTrip(parts: PlannerParts, router: Router, asked: TripAsked): Itinerary[] {
  const edge = outsideTimetable(parts.timetable, asked.askedMs);
  if (edge) throw new RequestFault(edge);
  const options =
    optionsFor(parts, router, asked, REACHES) ?? optionsFor(parts, router, asked, WIDEST_REACH);
  if (!options) throw new RequestFault(whyNoOptions(parts, router, asked));
  return options;
}
