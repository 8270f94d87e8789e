import { metresBetween } from '@transit/core/geo';
import type { Itinerary, PlanRequest, Point } from '@transit/core/model';
import { SECOND_MS } from '@transit/core/time';
import { RequestFault } from '../../../faults.ts';
import { walkSeconds } from '../../../streets/index.ts';
import type { Planner } from '../../index.ts';
import * as limits from '../../limits.ts';
import { endsOf, stopsNear } from '../../trips/ends.ts';
import type { PlannerParts } from '../../types.ts';
import { problemSetter, type ProblemSetter } from './reference-problem.ts';
import { allEndings, type Ending, type PlainRide } from './reference-search.ts';

export type PlannedCity = Pick<PlannerParts, 'timetable' | 'streets' | 'bounds'> & {
  planner: Planner;
};
export type TimedRequest = PlanRequest & { time: string };

/** What the options are ranked by. `finish` is the arrival, or the negated departure. */
interface Value {
  finish: number;
  transfers: number;
  walkM: number;
  lastRide?: PlainRide;
}

const upToMinute = (time: number) => Math.ceil(time / 60) * 60;
const windowEnd = (countFrom: number, fastest: number) =>
  fastest + Math.max(20 * 60, (fastest - countFrom) / 2);
const earliestOf = (endings: Ending[]) =>
  endings.reduce((least, { time }) => Math.min(least, time), Infinity);

function bestValues(endings: Ending[], countFrom: number): Value[] {
  const all = endings.map(({ time, lastWalkSeconds, rides, metres, lastRide }) => ({
    lastRide,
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
  const bestBy = (...keys: Exclude<keyof Value, 'lastRide'>[]): Value => {
    return inWindow
      .map((route) => ({ ...route, transfers: Math.max(0, route.rides - 1) }))
      .sort((a, b) => keys.reduce((order, key) => order || a[key] - b[key], 0))
      .find((route) => !hasNeedlessRide(route))!;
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

function hasLoop(lastRide: PlainRide | undefined, stops: Point[]): boolean {
  const visits: (Point & { ride: PlainRide })[] = [];
  for (let ride = lastRide; ride; ride = ride.before) {
    const ridden = ride.calls.slice(
      ride.calls.indexOf(ride.board),
      ride.calls.indexOf(ride.alight) + 1,
    );
    if (metresBetween(stops[ride.board.stop], stops[ride.alight.stop]) <= limits.RIDE_EFFORT_M)
      return true;
    for (const { stop } of ridden.toReversed()) visits.push({ ...stops[stop], ride });
  }
  const { awayM, awayTimes, backWithinM } = limits.LOOP;
  const comesBack = (a: (typeof visits)[number], b: typeof a, between: Point[]) =>
    a.ride !== b.ride &&
    metresBetween(a, b) <= backWithinM &&
    between.some(
      (point) => metresBetween(b, point) > Math.max(awayM, awayTimes * metresBetween(a, b)),
    );
  return visits.some((a, i) => visits.some((b, j) => comesBack(a, b, visits.slice(i, j))));
}

/**
 * The reference knows nothing of loops. Where its best route has one, a plan may walk more, but
 * must be as good by the measures that the option ranks ahead of walking.
 */
function isLoopCut(planned: Value, best: Value, place: number, stops: Point[]): boolean {
  const isLessWalking = place === 2;
  return (
    hasLoop(best.lastRide, stops) &&
    planned.walkM >= best.walkM &&
    (isLessWalking || (planned.finish === best.finish && planned.transfers === best.transfers))
  );
}

export interface Verdict {
  outcome: 'same' | 'loopCut' | 'different';
  details: string;
}

/** Gives the function that holds a plan against the reference search. */
export function referenceJudge(city: PlannedCity): (request: TimedRequest) => Verdict {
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
    const show = (value?: Value) => value && `${value.finish} ${value.transfers} ${value.walkM}`;
    const details = JSON.stringify([request, planned?.map(show), expected?.map(show)]);
    const differing = [0, 1, 2].filter(
      (place) => show(planned?.[place]) !== show(expected?.[place]),
    );
    if (!differing.length) return { outcome: 'same', details };
    const { stops } = city.timetable.data;
    const areCuts =
      planned &&
      expected &&
      differing.every((place) => isLoopCut(planned[place], expected[place], place, stops));
    return { outcome: areCuts ? 'loopCut' : 'different', details };
  };
}

export const differencesAmong = (verdicts: Verdict[]): string[] =>
  verdicts.filter(({ outcome }) => outcome === 'different').map(({ details }) => details);
