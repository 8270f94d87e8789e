import type { Point } from '@transit/core/model';
import { HORIZON_SECONDS, LONG_WAIT_SECONDS, WINDOW_SECONDS } from '../limits.ts';
import { NEVER } from '../network/network.ts';
import { finishTime, wholeMinuteFrom } from '../search/clock.ts';
import type { Course } from '../search/course.ts';
import type { Route } from '../search/route.ts';
import { sweepBack, sweepToFinish, type Sweep } from '../search/sweep.ts';
import { findTradeOffs } from '../search/trade-offs.ts';
import { rankRoutes, windowEnd, type Winner } from './ranking.ts';

/** A trip on the clock of its own course, so that arrive-by reads just like depart-at. */
export interface Question {
  course: Course;
  opposite: Course;
  askedAt: number;
  stops: readonly Point[];
  /** The walk all the way, if there is one that takes no longer than this. */
  walkWithin(seconds: number): { seconds: number; metres: number } | undefined;
}

export interface Choice {
  /** The winners among the routes that can be started at the time asked. */
  fromNow(): Winner[];
  /** Where the fastest route need not be started for over an hour: the winners around that time. */
  afterWait?: Winner[];
}

export const sweepFrom = (course: Course, askedAt: number): Sweep =>
  sweepToFinish(course, askedAt, askedAt + HORIZON_SECONDS);

/** Gives nothing when there is no way at all. */
export function chooseRoutes(question: Question): Choice | undefined {
  const { course, opposite, askedAt, stops, walkWithin } = question;
  const onward = sweepFrom(course, askedAt);
  const byVehicle = onward.finishAt;
  const walk = walkWithin(windowEnd(askedAt, wholeMinuteFrom(byVehicle)) - askedAt);
  const earliestFinish = Math.min(byVehicle, walk ? askedAt + walk.seconds : NEVER);
  if (earliestFinish === NEVER) return undefined;
  const fastestBy = wholeMinuteFrom(earliestFinish);

  function winnersFrom(startAt: number, countFrom: number): Winner[] | undefined {
    const deadline = windowEnd(countFrom, fastestBy);
    const latest = sweepBack(opposite, startAt, deadline, onward);
    const onFoot: Route | undefined = walk && {
      rides: [],
      finishAt: finishTime(startAt, walk.seconds),
      lastWalkM: walk.metres,
    };
    const routes = findTradeOffs(course, { startAt, earliestFinish, deadline, latest }, onFoot);
    if (!routes.length) return undefined;
    return rankRoutes(routes, countFrom, { course, startAt, stops });
  }

  const fromNow = () => winnersFrom(askedAt, askedAt)!;
  const longWaitEnd = askedAt + LONG_WAIT_SECONDS;
  if (earliestFinish < byVehicle || fastestBy <= longWaitEnd) return { fromNow };
  const latestStart = -sweepToFinish(opposite, -fastestBy, -longWaitEnd).finishAt;
  if (latestStart <= longWaitEnd) return { fromNow };
  // A nearer stop or a slower line may call for an earlier start than the fastest does.
  return { fromNow, afterWait: winnersFrom(latestStart - WINDOW_SECONDS, latestStart) };
}
