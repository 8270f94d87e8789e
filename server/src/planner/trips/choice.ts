import { HORIZON_SECONDS, LONG_WAIT_SECONDS, WINDOW_SECONDS } from '../limits.ts';
import { NEVER } from '../network/network.ts';
import { finishTime, wholeMinuteFrom } from '../search/clock.ts';
import type { Course } from '../search/course.ts';
import { sweep } from '../search/sweep.ts';
import { findTradeOffs, type Route } from '../search/trade-offs.ts';
import { rankRoutes, windowEnd, type Winner } from './ranking.ts';

/** A trip on the clock of its own course, so that arrive-by reads just like depart-at. */
export interface Question {
  course: Course;
  opposite: Course;
  askedAt: number;
  /** The walk all the way, if there is one that takes no longer than this. */
  walkWithin(seconds: number): { seconds: number; metres: number } | undefined;
}

export interface Choice {
  /** The winners among the routes that can be started at the time asked. */
  fromNow(): Winner[];
  /** Where the fastest route need not be started for over an hour: the winners around that time. */
  afterWait?: Winner[];
}

export const earliestFinishOf = (course: Course, askedAt: number): number =>
  sweep(course, askedAt, askedAt + HORIZON_SECONDS).finishAt;

/** Gives nothing when there is no way at all. */
export function chooseRoutes({
  course,
  opposite,
  askedAt,
  walkWithin,
}: Question): Choice | undefined {
  const byVehicle = earliestFinishOf(course, askedAt);
  const walk = walkWithin(windowEnd(askedAt, wholeMinuteFrom(byVehicle)) - askedAt);
  const earliestFinish = Math.min(byVehicle, walk ? askedAt + walk.seconds : NEVER);
  if (earliestFinish === NEVER) return undefined;
  const fastestBy = wholeMinuteFrom(earliestFinish);

  function routesFrom(startAt: number, countFrom: number): Route[] {
    const deadline = windowEnd(countFrom, fastestBy);
    const latest = sweep(opposite, -deadline, -startAt, true);
    const onFoot: Route | undefined = walk && {
      rides: [],
      finishAt: finishTime(startAt, walk.seconds),
      walkM: walk.metres,
    };
    return findTradeOffs(course, { startAt, earliestFinish, deadline }, latest, onFoot);
  }

  const fromNow = () => rankRoutes(routesFrom(askedAt, askedAt), askedAt);
  const longWaitEnd = askedAt + LONG_WAIT_SECONDS;
  if (earliestFinish < byVehicle || fastestBy <= longWaitEnd) return { fromNow };
  const latestStart = -sweep(opposite, -fastestBy, -longWaitEnd).finishAt;
  if (latestStart <= longWaitEnd) return { fromNow };
  // A nearer stop or a slower line may call for an earlier start than the fastest does.
  const routes = routesFrom(latestStart - WINDOW_SECONDS, latestStart);
  return routes.length ? { fromNow, afterWait: rankRoutes(routes, latestStart) } : { fromNow };
}
