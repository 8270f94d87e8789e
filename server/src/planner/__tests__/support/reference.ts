import type { Itinerary, PlanRequest } from '@transit/core/model';
import { SECOND_MS } from '@transit/core/time';
import { RequestFault } from '../../../faults.ts';
import { walkSeconds } from '../../../streets/index.ts';
import type { Planner } from '../../index.ts';
import * as limits from '../../limits.ts';
import { endsOf, stopsNear } from '../../trips/ends.ts';
import type { PlannerParts } from '../../types.ts';
import { problemSetter, type ProblemSetter } from './reference-problem.ts';
import { allEndings, type Ending } from './reference-search.ts';

export type PlannedCity = Pick<PlannerParts, 'timetable' | 'streets' | 'bounds'> & {
  planner: Planner;
};
export type TimedRequest = PlanRequest & { time: string };

/** What the options are ranked by. `finish` is the arrival, or the negated departure. */
interface Value {
  finish: number;
  transfers: number;
  walkM: number;
}

const upToMinute = (time: number) => Math.ceil(time / 60) * 60;
const windowEnd = (countFrom: number, fastest: number) =>
  fastest + Math.max(20 * 60, (fastest - countFrom) / 2);
const earliestOf = (endings: Ending[]) =>
  endings.reduce((least, { time }) => Math.min(least, time), Infinity);

function bestValues(endings: Ending[], countFrom: number): Value[] {
  const all = endings.map(({ time, lastWalkSeconds, rides, metres }) => ({
    finish: lastWalkSeconds ? upToMinute(time) : time,
    walkM: metres,
    rides,
  }));
  const fastest = all.reduce((least, { finish }) => Math.min(least, finish), Infinity);
  const inWindow = all.filter(({ finish }) => finish <= windowEnd(countFrom, fastest));
  const hasNeedlessRide = (route: (typeof all)[number]) =>
    inWindow.some(
      ({ finish, rides, walkM }) =>
        rides < route.rides &&
        finish <= route.finish &&
        walkM - route.walkM <= (route.rides - rides) * limits.RIDE_EFFORT_M,
    );
  const bestBy = (...keys: (keyof Value)[]): Value => {
    const { finish, transfers, walkM } = inWindow
      .map((route) => ({ ...route, transfers: Math.max(0, route.rides - 1) }))
      .sort((a, b) => keys.reduce((order, key) => order || a[key] - b[key], 0))
      .find((route) => !hasNeedlessRide(route))!;
    return { finish, transfers, walkM };
  };
  return [
    bestBy('finish', 'transfers', 'walkM'),
    bestBy('transfers', 'finish', 'walkM'),
    bestBy('walkM', 'finish', 'transfers'),
  ];
}

function referenceValues(
  city: PlannedCity,
  setProblem: ProblemSetter,
  request: TimedRequest,
  isAfterLongWait: boolean,
  reaches: typeof limits.REACHES,
): Value[] | undefined {
  const { arriveBy = false, avoidSteps = false, pace = 'normal' } = request;
  const ends = endsOf(city, request, 'en');
  const [from, to] = [ends.from, ends.to].map((end) => stopsNear(city, end, avoidSteps, reaches));
  const search = (startAt: number, deadline: number, isBackwards: boolean) =>
    allEndings(
      {
        ...setProblem({ from, to }, { startAt, deadline, isBackwards }),
        endsAtNearest: arriveBy && isBackwards,
      },
      startAt,
      deadline,
    );
  const limitM = limits.LONGEST_WALK_M;
  const walk = city.streets.measure(ends.from.place, ends.to.place, { avoidSteps, limitM });
  const endingsFrom = (startAt: number, deadline: number) => {
    const endings = search(startAt, deadline, arriveBy);
    if (!walk) return endings;
    const seconds = walkSeconds(walk, pace);
    return [
      ...endings,
      { time: startAt + seconds, lastWalkSeconds: seconds, rides: 0, metres: walk.metres },
    ];
  };

  const askedAt = ((arriveBy ? -1 : 1) * Date.parse(request.time)) / SECOND_MS;
  const earliestWithin = (span: number): number => {
    const earliest = earliestOf(endingsFrom(askedAt, askedAt + span));
    const isSettled = earliest <= askedAt + span || span === limits.HORIZON_SECONDS;
    return isSettled ? earliest : earliestWithin(Math.min(2 * span, limits.HORIZON_SECONDS));
  };
  const fastestBy = upToMinute(earliestWithin(45 * 60));
  if (fastestBy === Infinity) return undefined;
  if (!isAfterLongWait)
    return bestValues(endingsFrom(askedAt, windowEnd(askedAt, fastestBy)), askedAt);
  const latestStart = -earliestOf(search(-fastestBy, -askedAt, !arriveBy));
  const endings = endingsFrom(latestStart - 20 * 60, windowEnd(latestStart, fastestBy));
  return bestValues(endings, latestStart);
}

/** The three options, or none where the planner finds no way. */
export function optionsOrNone(planner: Planner, request: TimedRequest): Itinerary[] | undefined {
  try {
    return planner.plan(request, { nowMs: Date.parse(request.time), lang: 'en' });
  } catch (error) {
    const isNoWay = error instanceof RequestFault && /^no(StepFree)?Route$/.test(error.code);
    if (isNoWay) return undefined;
    throw error;
  }
}

/** Gives the function that says how a plan differs from the reference search's, if it does. */
export function referenceJudge(city: PlannedCity): (request: TimedRequest) => string | undefined {
  const setters = new Map<string, ProblemSetter>();
  return (request) => {
    const { avoidSteps = false, pace = 'normal' } = request;
    const key = `${avoidSteps} ${pace}`;
    const setProblem = setters.get(key) ?? problemSetter(city, { avoidSteps, pace });
    setters.set(key, setProblem);

    const options = optionsOrNone(city.planner, request);
    const planned = options?.map(({ departAt, arriveAt, transfers, walkM }): Value => ({
      finish: (request.arriveBy ? -Date.parse(departAt) : Date.parse(arriveAt)) / SECOND_MS,
      transfers,
      walkM,
    }));
    const valuesWithin = (reaches: typeof limits.REACHES) =>
      referenceValues(city, setProblem, request, options?.[0].isAfterLongWait ?? false, reaches);
    const expected = valuesWithin(limits.REACHES) ?? valuesWithin(limits.WIDEST_REACH);
    if (JSON.stringify(planned) === JSON.stringify(expected)) return undefined;
    return JSON.stringify({ request, planned, expected });
  };
}
