import { planOptionSchema, type PlanOption } from '@transit/core/model';
import { WINDOW_SECONDS } from '../limits.ts';
import { effortOf, transfersOf, walkMetresOf, type Route } from '../search/route.ts';
import { isRoundabout, withoutLoops, type Trail } from './loops.ts';

const finishOf = ({ finishAt }: Route) => finishAt;

const SORTS: Record<PlanOption, ((route: Route) => number)[]> = {
  fastest: [finishOf, transfersOf, walkMetresOf],
  fewerTransfers: [transfersOf, finishOf, walkMetresOf],
  lessWalking: [walkMetresOf, finishOf, transfersOf],
};

function bestFor(option: PlanOption, routes: Route[]): Route {
  const isBetter = (a: Route, b: Route) => {
    const deciding = SORTS[option].find((measure) => measure(a) !== measure(b));
    return deciding !== undefined && deciding(a) < deciding(b);
  };
  return routes.reduce((best, route) => (isBetter(route, best) ? route : best));
}

const makesNeedless = (simpler: Route, route: Route) =>
  simpler.rides.length < route.rides.length &&
  simpler.finishAt <= route.finishAt &&
  effortOf(simpler) <= effortOf(route);

/** The latest finish that the other options may have, when the fastest has the one given. */
export const windowEnd = (countFrom: number, finishAt: number): number =>
  finishAt + Math.max(WINDOW_SECONDS, Math.floor((finishAt - countFrom) / 2));

export interface Winner {
  option: PlanOption;
  route: Route;
}

/**
 * Each option's route, in order. One route can win more than once. Looking for loops is costly, so
 * only winners are looked at; when one is changed or dropped, the ranking is done again.
 */
export function rankRoutes(routes: Route[], countFrom: number, trail: Trail): Winner[] {
  const deadline = windowEnd(countFrom, bestFor('fastest', routes).finishAt);
  const eligible = routes.filter(
    (route) => route.finishAt <= deadline && !routes.some((other) => makesNeedless(other, route)),
  );
  const winners = planOptionSchema.options.map((option) => ({
    option,
    route: bestFor(option, eligible),
  }));
  const [fastest, simplest] = winners.map(({ route }) => route);
  for (const route of new Set(winners.map((winner) => winner.route))) {
    if (!isRoundabout(route, trail)) continue;
    const place = routes.indexOf(route);
    const cut = withoutLoops(route, trail);
    if (cut !== route) return rankRoutes(routes.with(place, cut), countFrom, trail);
    // Going round may be the only way to arrive soon, but is not offered just to spare a walk.
    if (route !== fastest && route !== simplest)
      return rankRoutes(routes.toSpliced(place, 1), countFrom, trail);
  }
  return winners;
}
