import { planOptionSchema, type PlanOption } from '@transit/core/model';
import { WINDOW_SECONDS } from '../limits.ts';
import type { Route } from '../search/trade-offs.ts';

type Measure = (route: Route) => number;

export const transfersOf: Measure = ({ rides }) => Math.max(0, rides.length - 1);
const finish: Measure = ({ finishAt }) => finishAt;
const walking: Measure = ({ walkM }) => walkM;

const SORTS: Record<PlanOption, Measure[]> = {
  fastest: [finish, transfersOf, walking],
  fewerTransfers: [transfersOf, finish, walking],
  lessWalking: [walking, finish, transfersOf],
};

function bestFor(option: PlanOption, routes: Route[]): Route {
  const isBetter = (a: Route, b: Route) => {
    const deciding = SORTS[option].find((measure) => measure(a) !== measure(b));
    return deciding !== undefined && deciding(a) < deciding(b);
  };
  return routes.reduce((best, route) => (isBetter(route, best) ? route : best));
}

/** The latest finish that the other options may have, when the fastest has the one given. */
export const windowEnd = (countFrom: number, finishAt: number): number =>
  finishAt + Math.max(WINDOW_SECONDS, Math.floor((finishAt - countFrom) / 2));

export interface Winner {
  option: PlanOption;
  route: Route;
}

/** Each option's route, in order. One route can win more than once. */
export function rankRoutes(routes: Route[], countFrom: number): Winner[] {
  const deadline = windowEnd(countFrom, bestFor('fastest', routes).finishAt);
  const inWindow = routes.filter(({ finishAt }) => finishAt <= deadline);
  return planOptionSchema.options.map((option) => ({ option, route: bestFor(option, inWindow) }));
}
