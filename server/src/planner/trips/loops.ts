import { metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import { LOOP, RIDE_EFFORT_M } from '../limits.ts';
import { alightTime, boardTime } from '../network/network.ts';
import { finishTime } from '../search/clock.ts';
import { NO_EXIT, type Course } from '../search/course.ts';
import { effortOf, walkMetresOf, type Route, type RouteRide } from '../search/route.ts';

/** A call that the rider is aboard for, and on which of the route's rides. */
interface Visit {
  ride: number;
  call: number;
}

export interface Trail {
  course: Course;
  startAt: number;
  stops: readonly Point[];
}

const visitsOf = ({ rides }: Route): Visit[] =>
  rides.flatMap(({ boardCall, alightCall }, ride) =>
    Array.from({ length: alightCall - boardCall + 1 }, (_, step) => ({
      ride,
      call: boardCall + step,
    })),
  );

/** The pairs of visits between which the route goes away and comes back on a later vehicle. */
function* loopsIn(visits: Visit[], { course, stops }: Trail): Generator<[number, number]> {
  const points = visits.map(({ call }) => stops[course.network.callStop[call]]);
  for (let away = 0; away < visits.length; away++) {
    let farthestM = 0;
    for (let back = away + 1; back < visits.length; back++) {
      const metres = metresBetween(points[away], points[back]);
      const isBack =
        metres <= LOOP.backWithinM && farthestM > Math.max(LOOP.awayM, LOOP.awayTimes * metres);
      if (isBack && visits[back].ride !== visits[away].ride) yield [away, back];
      farthestM = Math.max(farthestM, metres);
    }
  }
}

/** The way onto a segment from where the rides so far end, or from the start if there are none. */
function wayOnto(segment: number, last: RouteRide | undefined, { course, startAt }: Trail) {
  const { network, changes, entries } = course;
  if (!last) {
    const entry = entries.find((each) => each.segment === segment);
    return entry && { ...entry, from: startAt };
  }
  const cameBy = network.alightSegment[last.alightCall];
  const [first, end] = [changes.start[cameBy], changes.start[cameBy + 1]];
  const change = first + changes.to.subarray(first, end).indexOf(segment);
  if (change < first) return undefined;
  const from = alightTime(network, last.run, last.alightCall);
  return { seconds: changes.seconds[change], metres: changes.metres[change], from };
}

function joined(route: Route, head: RouteRide[], { ride, call }: Visit, trail: Trail): Route[] {
  const { network } = trail.course;
  const [next, ...rest] = route.rides.slice(ride);
  if (call === next.alightCall) return [];
  const way = wayOnto(network.boardSegment[call], head.at(-1), trail);
  if (!way || way.from + way.seconds > boardTime(network, next.run, call)) return [];
  const shortened = {
    ...next,
    boardCall: call,
    secondsBefore: way.seconds,
    metresBefore: way.metres,
  };
  return [{ ...route, rides: [...head, shortened, ...rest] }];
}

function endedAfter(head: RouteRide[], { course }: Trail): Route[] {
  const { run, alightCall } = head[head.length - 1];
  if (course.callExit[alightCall] === NO_EXIT) return [];
  const { seconds, metres } = course.exits[course.callExit[alightCall]];
  const finishAt = finishTime(alightTime(course.network, run, alightCall), seconds);
  return [{ rides: head, finishAt, lastWalkM: metres }];
}

/**
 * Every way to leave the route at one of `early` and rejoin it at one of `late`, or at either end.
 */
function shortcuts(route: Route, early: Visit[], late: Visit[], trail: Trail): Route[] {
  const heads = early
    .filter(
      ({ ride, call }) =>
        call > route.rides[ride].boardCall && trail.course.network.alightSegment[call] >= 0,
    )
    .map(({ ride, call }) => [
      ...route.rides.slice(0, ride),
      { ...route.rides[ride], alightCall: call },
    ]);
  return [
    ...heads.flatMap((head) => endedAfter(head, trail)),
    ...[[], ...heads].flatMap((head) => late.flatMap((visit) => joined(route, head, visit, trail))),
  ];
}

/**
 * Riding to a shared pole and back can spare a rider a few metres, so the search finds such routes.
 * This keeps the vehicles and cuts the loop out, unless that is slower or a much longer walk.
 */
export function withoutLoops(route: Route, trail: Trail): Route {
  if (route.rides.length < 2) return route;
  const visits = visitsOf(route);
  const mostWalkM = walkMetresOf(route) + LOOP.worthM;
  for (const [away, back] of loopsIn(visits, trail)) {
    const [easiest] = shortcuts(route, visits.slice(0, away + 1), visits.slice(back), trail)
      .filter((cut) => cut.finishAt <= route.finishAt && walkMetresOf(cut) <= mostWalkM)
      .sort((a, b) => effortOf(a) - effortOf(b));
    if (easiest) return withoutLoops(easiest, trail);
  }
  return route;
}

/** Whether a route has a loop, or a ride that only goes round to the other side of the street. */
export function isRoundabout(route: Route, trail: Trail): boolean {
  const stopAt = (call: number) => trail.stops[trail.course.network.callStop[call]];
  const goesNowhere = ({ boardCall, alightCall }: RouteRide) =>
    metresBetween(stopAt(boardCall), stopAt(alightCall)) <= RIDE_EFFORT_M;
  if (route.rides.some(goesNowhere)) return true;
  return route.rides.length > 1 && !loopsIn(visitsOf(route), trail).next().done;
}
