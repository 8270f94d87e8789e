import { MOST_RIDES, RIDE_EFFORT_M } from '../limits.ts';
import { alightTime, firstRunFrom, mirroredCall, mirroredRun, NEVER } from '../network/network.ts';
import { finishTime } from './clock.ts';
import { NO_EXIT, type Course } from './course.ts';
import { Labels, NO_LABEL } from './labels.ts';
import { Passengers } from './passengers.ts';
import type { Route, RouteRide } from './route.ts';
import type { Sweep } from './sweep.ts';

export interface Span {
  startAt: number;
  /** No route finishes sooner. */
  earliestFinish: number;
  deadline: number;
  /** The sweep back from the deadline, which says what is too late. */
  latest: Sweep;
}

/**
 * Each segment has a bag of labels waiting at its start, numbered as it is, and a bag of those that
 * have arrived at its end. A bag is fresh when the step before this one added to it.
 */
interface Search extends Span {
  course: Course;
  firstArrivedBag: number;
  finishBag: number;
  isFresh: Uint8Array;
  /** The first label that the step before this one made. */
  firstFresh: number;
  leastExitM: number;
}

// Searches run one at a time, so they share their working memory.
const labels = new Labels();
const aboard = new Passengers();

function waitAt(search: Search, segment: number, time: number, effort: number, parent: number) {
  if (time + search.latest.arrivedAt[segment] > 0) return;
  if (labels.offer(segment, time, effort, parent) !== NO_LABEL) search.isFresh[segment] = 1;
}

function getOff(search: Search, place: number, call: number, bag: number, time: number, walkM = 0) {
  const label = labels.offer(bag, time, aboard.effort[place] + walkM, aboard.label[place]);
  if (label === NO_LABEL) return;
  labels.run[label] = aboard.run[place];
  labels.boardCall[label] = aboard.boardCall[place];
  labels.alightCall[label] = call;
  search.isFresh[bag] = 1;
}

function alightAll(search: Search, call: number) {
  const { network, exits, callExit } = search.course;
  const segment = network.alightSegment[call];
  if (segment < 0) return;
  for (let place = 0; place < aboard.count; place++) {
    const time = alightTime(network, aboard.run[place], call);
    if (time + search.latest.readyAt[segment] > 0) return;
    getOff(search, place, call, search.firstArrivedBag + segment, time);
    if (callExit[call] === NO_EXIT) continue;
    const { seconds, metres } = exits[callExit[call]];
    const finishAt = finishTime(time, seconds);
    if (finishAt <= search.deadline)
      getOff(search, place, call, search.finishBag, finishAt, metres);
  }
}

function boardAll(search: Search, call: number, firstRun: number, runEnd: number) {
  const { network } = search.course;
  let run = firstRun;
  let label = labels.firstIn[network.boardSegment[call]];
  for (; label !== NO_LABEL; label = labels.next[label]) {
    if (label < search.firstFresh) continue;
    run = firstRunFrom(network, call, labels.time[label], run, runEnd);
    if (run === runEnd) return;
    aboard.board(run, labels.effort[label], label, call);
  }
}

function rideRound(search: Search) {
  const { isFresh, latest, course } = search;
  const { network } = course;
  const { laneCallStart, laneRunStart, boardSegment } = network;
  for (let lane = 0; lane < laneCallStart.length - 1; lane++) {
    aboard.count = 0;
    for (let call = laneCallStart[lane]; call < laneCallStart[lane + 1] - 1; call++) {
      const runEnd = mirroredRun(network, latest.firstRun[mirroredCall(network, call)]) + 1;
      if (runEnd === laneRunStart[lane]) break;
      aboard.keepBefore(runEnd);
      const segment = boardSegment[call];
      if (segment >= 0 && isFresh[segment] === 1)
        boardAll(search, call, laneRunStart[lane], runEnd);
      if (aboard.count > 0) alightAll(search, call + 1);
    }
  }
}

function changeFrom(search: Search, segment: number, label: number) {
  const { start, to, seconds, metres } = search.course.changes;
  const time = labels.time[label];
  const effort = labels.effort[label] + RIDE_EFFORT_M;
  const toBeat = labels.leastEffortBy(
    search.finishBag,
    Math.max(time, search.earliestFinish),
    NEVER,
  );
  const spareM = toBeat - effort - search.leastExitM;
  for (let change = start[segment]; change < start[segment + 1]; change++) {
    if (metres[change] >= spareM) continue;
    waitAt(search, to[change], time + seconds[change], effort + metres[change], label);
  }
}

function changeRound(search: Search) {
  const { isFresh, firstArrivedBag, finishBag, firstFresh } = search;
  for (let bag = firstArrivedBag; bag < finishBag; bag++) {
    if (isFresh[bag] === 0) continue;
    for (let label = labels.firstIn[bag]; label !== NO_LABEL; label = labels.next[label]) {
      if (label >= firstFresh) changeFrom(search, bag - firstArrivedBag, label);
    }
  }
}

function routeTo(finish: number, startAt: number): Route {
  const rides: RouteRide[] = [];
  for (let label = finish; label !== NO_LABEL;) {
    const waited = labels.parent[label];
    const before = labels.parent[waited];
    const isFirst = before === NO_LABEL;
    rides.unshift({
      run: labels.run[label],
      boardCall: labels.boardCall[label],
      alightCall: labels.alightCall[label],
      secondsBefore: labels.time[waited] - (isFirst ? startAt : labels.time[before]),
      metresBefore: labels.effort[waited] - (isFirst ? 0 : labels.effort[before]) - RIDE_EFFORT_M,
    });
    label = before;
  }
  const lastWalkM = labels.effort[finish] - labels.effort[labels.parent[finish]];
  return { rides, lastWalkM, finishAt: labels.time[finish] };
}

/** McRAPTOR: every route within a span that no other matches on time, rides and effort together. */
export function findTradeOffs(course: Course, span: Span, onFoot?: Route): Route[] {
  const segmentCount = span.latest.readyAt.length;
  const finishBag = 2 * segmentCount;
  const { startAt, earliestFinish, deadline, latest } = span;
  const search: Search = {
    startAt,
    earliestFinish,
    deadline,
    latest,
    course,
    firstArrivedBag: segmentCount,
    finishBag,
    isFresh: new Uint8Array(finishBag + 1),
    firstFresh: 0,
    leastExitM: course.exits.reduce((least, { metres }) => Math.min(least, metres), NEVER),
  };
  labels.clear(finishBag + 1);
  const routes = onFoot ? [onFoot] : [];
  if (onFoot) labels.offer(finishBag, onFoot.finishAt, onFoot.lastWalkM, NO_LABEL);
  for (const { segment, seconds, metres } of course.entries) {
    waitAt(search, segment, startAt + seconds, metres + RIDE_EFFORT_M, NO_LABEL);
  }

  function step(work: (search: Search) => void) {
    const firstMade = labels.count;
    work(search);
    search.firstFresh = firstMade;
  }

  for (let round = 1; round <= MOST_RIDES && search.firstFresh < labels.count; round++) {
    step(rideRound);
    for (let label = labels.firstIn[finishBag]; label !== NO_LABEL; label = labels.next[label]) {
      if (label >= search.firstFresh) routes.push(routeTo(label, startAt));
    }
    search.isFresh.fill(0, 0, segmentCount);
    if (round < MOST_RIDES) step(changeRound);
    search.isFresh.fill(0, segmentCount);
  }
  return routes;
}
