import { MOST_RIDES, RIDE_EFFORT_M } from '../limits.ts';
import { alightTime, firstRunFrom, NEVER } from '../network/network.ts';
import { finishTime } from './clock.ts';
import { NO_EXIT, type Course } from './course.ts';
import { Labels, NO_LABEL } from './labels.ts';
import { LaneQueue } from './lane-queue.ts';
import type { Route, RouteRide } from './route.ts';
import type { Sweep } from './sweep.ts';

export interface Span {
  startAt: number;
  /** No route finishes sooner. */
  earliestFinish: number;
  deadline: number;
}

// Searches run one at a time, so they share one pool.
const labels = new Labels();

/**
 * McRAPTOR: every route within a span that no other matches on time, rides and effort together.
 * `latest` is the opposite direction's sweep from the deadline, which bounds the times worth having.
 */
export function findTradeOffs(course: Course, span: Span, latest: Sweep, onFoot?: Route): Route[] {
  const { network, changes, exits, callExit } = course;
  const { laneCallStart, laneRunStart, boardSegment, alightSegment } = network;
  const queue = new LaneQueue(network);
  const segmentCount = queue.roundOf.length;
  // Bags: one for waiting at each segment's start, one for each segment's end, and the finish.
  const arrivedBags = segmentCount;
  const finishBag = 2 * segmentCount;
  labels.clear(finishBag + 1);

  const leastExitM = exits.reduce((least, { metres }) => Math.min(least, metres), NEVER);
  const routes = onFoot ? [onFoot] : [];
  if (onFoot) labels.offer(finishBag, onFoot.finishAt, onFoot.lastWalkM, NO_LABEL);
  let round = 1;
  let firstWaiting = 0;
  const arrivedInRound = new Uint8Array(segmentCount);

  const effortCeiling = (time: number) =>
    labels.leastEffortBy(finishBag, Math.max(time, span.earliestFinish), NEVER) - leastExitM;

  // Those aboard the lane being ridden: no two on one run, and the later the run the less effort.
  const aboardRun: number[] = [];
  const aboardLabel: number[] = [];
  const aboardCall: number[] = [];
  let aboardCount = 0;

  function board(label: number, run: number, call: number) {
    const effort = labels.effort[label];
    let kept = 0;
    for (let each = 0; each < aboardCount; each++) {
      const other = labels.effort[aboardLabel[each]];
      if (aboardRun[each] < run ? other <= effort : aboardRun[each] === run && other < effort)
        return;
    }
    // On a tie the later call wins: it is the shorter ride, and skips a loop.
    for (let each = 0; each < aboardCount; each++) {
      if (aboardRun[each] >= run && labels.effort[aboardLabel[each]] >= effort) continue;
      aboardRun[kept] = aboardRun[each];
      aboardLabel[kept] = aboardLabel[each];
      aboardCall[kept++] = aboardCall[each];
    }
    aboardRun[kept] = run;
    aboardLabel[kept] = label;
    aboardCall[kept] = call;
    aboardCount = kept + 1;
  }

  function getOff(each: number, call: number, bag: number, time: number, walkM: number): boolean {
    const waited = aboardLabel[each];
    const label = labels.offer(bag, time, labels.effort[waited] + walkM, waited);
    if (label === NO_LABEL) return false;
    labels.run[label] = aboardRun[each];
    labels.boardCall[label] = aboardCall[each];
    labels.alightCall[label] = call;
    return true;
  }

  function alightAll(segment: number, call: number) {
    for (let each = 0; each < aboardCount; each++) {
      const time = alightTime(network, aboardRun[each], call);
      if (time > -latest.readyAt[segment]) continue;
      if (getOff(each, call, arrivedBags + segment, time, 0)) arrivedInRound[segment] = round;
      if (callExit[call] === NO_EXIT) continue;
      const { seconds, metres } = exits[callExit[call]];
      const finishAt = finishTime(time, seconds);
      if (finishAt <= span.deadline) getOff(each, call, finishBag, finishAt, metres);
    }
  }

  function ride(lane: number, firstCall: number) {
    const noRun = laneRunStart[lane + 1];
    aboardCount = 0;
    for (let call = firstCall; call < laneCallStart[lane + 1]; call++) {
      if (alightSegment[call] >= 0) alightAll(alightSegment[call], call);
      const segment = boardSegment[call];
      if (segment < 0 || queue.roundOf[segment] !== round) continue;
      let run = laneRunStart[lane];
      for (let label = labels.firstIn[segment]; label !== NO_LABEL; label = labels.next[label]) {
        if (label < firstWaiting) continue;
        run = firstRunFrom(network, call, labels.time[label], run, noRun);
        if (run === noRun) break;
        board(label, run, call);
      }
    }
  }

  function wait(segment: number, time: number, effort: number, parent: number, forRound: number) {
    if (time > -latest.arrivedAt[segment]) return;
    if (labels.offer(segment, time, effort, parent) !== NO_LABEL) queue.add(segment, forRound);
  }

  function changeFrom(segment: number, label: number) {
    const { start, to, seconds, metres } = changes;
    const time = labels.time[label];
    const effort = labels.effort[label] + RIDE_EFFORT_M;
    const spareM = effortCeiling(time) - effort;
    for (let change = start[segment]; change < start[segment + 1]; change++) {
      if (metres[change] >= spareM) continue;
      wait(to[change], time + seconds[change], effort + metres[change], label, round + 1);
    }
  }

  function routeTo(finish: number): Route {
    const rides: RouteRide[] = [];
    for (let label = finish; label !== NO_LABEL;) {
      const waited = labels.parent[label];
      const before = labels.parent[waited];
      const isFirst = before === NO_LABEL;
      rides.unshift({
        run: labels.run[label],
        boardCall: labels.boardCall[label],
        alightCall: labels.alightCall[label],
        secondsBefore: labels.time[waited] - (isFirst ? span.startAt : labels.time[before]),
        metresBefore: labels.effort[waited] - (isFirst ? 0 : labels.effort[before]) - RIDE_EFFORT_M,
      });
      label = before;
    }
    const lastWalkM = labels.effort[finish] - labels.effort[labels.parent[finish]];
    return { rides, lastWalkM, finishAt: labels.time[finish] };
  }

  for (const { segment, seconds, metres } of course.entries) {
    wait(segment, span.startAt + seconds, metres + RIDE_EFFORT_M, NO_LABEL, round);
  }
  for (; ; round++) {
    const firstArrived = labels.count;
    queue.drain(ride);
    if (labels.count === firstArrived) break;

    for (let label = labels.firstIn[finishBag]; label !== NO_LABEL; label = labels.next[label]) {
      if (label >= firstArrived) routes.push(routeTo(label));
    }
    if (round === MOST_RIDES) break;

    firstWaiting = labels.count;
    for (let segment = 0; segment < segmentCount; segment++) {
      if (arrivedInRound[segment] !== round) continue;
      let label = labels.firstIn[arrivedBags + segment];
      for (; label !== NO_LABEL; label = labels.next[label]) {
        if (label >= firstArrived) changeFrom(segment, label);
      }
    }
  }
  return routes;
}
