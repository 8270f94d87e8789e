import { MOST_RIDES } from '../limits.ts';
import { alightTime, firstRunFrom, NEVER } from '../network/network.ts';
import { NO_EXIT, type Course } from './course.ts';

/** The earliest that a rider can be anywhere. Times after `searchedTo` are not known. */
export interface Sweep {
  /** By segment: waiting at its start, and off the vehicle at its end. */
  readyAt: Int32Array;
  arrivedAt: Int32Array;
  /** By call: the first run that the rider can be aboard as it comes in, or the lane's end. */
  firstRun: Int32Array;
  /** At the trip's end, or NEVER. */
  finishAt: number;
  searchedTo: number;
}

/** Boards at the segments marked in `isFresh`, and marks in `reached` those now reached sooner. */
function rideRound(course: Course, found: Sweep, isFresh: Uint8Array, reached: Uint8Array) {
  const { network, exits, callExit } = course;
  const { laneCallStart, laneRunStart, boardSegment, alightSegment } = network;
  const { readyAt, arrivedAt, firstRun } = found;
  for (let lane = 0; lane < laneCallStart.length - 1; lane++) {
    const lastCall = laneCallStart[lane + 1] - 1;
    let run = NEVER;
    for (let call = laneCallStart[lane]; call < lastCall; call++) {
      const next = call + 1;
      const leaveBy = boardSegment[call];
      if (leaveBy >= 0 && isFresh[leaveBy] === 1) {
        const known = Math.min(run, firstRun[next]);
        run = firstRunFrom(network, call, readyAt[leaveBy], laneRunStart[lane], known);
      }
      if (run >= firstRun[next]) continue;
      firstRun[next] = run;

      const cameBy = alightSegment[next];
      if (cameBy < 0) continue;
      const time = alightTime(network, run, next);
      if (time > found.searchedTo) continue;
      if (callExit[next] !== NO_EXIT) {
        found.finishAt = Math.min(found.finishAt, time + exits[callExit[next]].seconds);
      }
      if (time >= arrivedAt[cameBy]) continue;
      arrivedAt[cameBy] = time;
      reached[cameBy] = 1;
    }
  }
}

/** Changes from the segments marked in `reached`. Says whether any is now ready sooner. */
function changeRound({ changes }: Course, found: Sweep, isFresh: Uint8Array, reached: Uint8Array) {
  const { start, to, seconds } = changes;
  const { readyAt, arrivedAt, searchedTo } = found;
  let isAnyFresh = false;
  for (let segment = 0; segment < reached.length; segment++) {
    if (reached[segment] === 0 || arrivedAt[segment] >= searchedTo) continue;
    for (let change = start[segment]; change < start[segment + 1]; change++) {
      const time = arrivedAt[segment] + seconds[change];
      if (time >= readyAt[to[change]] || time > searchedTo) continue;
      readyAt[to[change]] = time;
      isFresh[to[change]] = 1;
      isAnyFresh = true;
    }
  }
  return isAnyFresh;
}

/** RAPTOR by time alone: round k finds the earliest times with k rides. */
function sweep(course: Course, startAt: number, found: Sweep, stopsAtFinish: boolean): Sweep {
  const isFresh = new Uint8Array(found.readyAt.length);
  const reached = new Uint8Array(found.readyAt.length);
  for (const { segment, seconds } of course.entries) {
    if (startAt + seconds >= found.readyAt[segment]) continue;
    found.readyAt[segment] = startAt + seconds;
    isFresh[segment] = 1;
  }
  for (let round = 1; ; round++) {
    rideRound(course, found, isFresh, reached.fill(0));
    if (found.finishAt > found.searchedTo) found.finishAt = NEVER;
    else if (stopsAtFinish) found.searchedTo = found.finishAt;
    if (round === MOST_RIDES || !changeRound(course, found, isFresh.fill(0), reached)) return found;
  }
}

function blankSweep({ network, changes }: Course, searchedTo: number): Sweep {
  const never = () => new Int32Array(changes.start.length - 1).fill(NEVER);
  const firstRun = network.callRunEnd.slice();
  return { readyAt: never(), arrivedAt: never(), firstRun, finishAt: NEVER, searchedTo };
}

/** Finds the earliest finish, if there is one by `limit`. */
export const sweepToFinish = (course: Course, startAt: number, limit: number): Sweep =>
  sweep(course, startAt, blankSweep(course, limit), true);

/**
 * Sweeps a whole span from its other end, keeping to where `onward` could be in time. What is left
 * are the segments and runs that lie on some route within the span.
 */
export function sweepBack(
  opposite: Course,
  startAt: number,
  deadline: number,
  onward: Sweep,
): Sweep {
  const found = blankSweep(opposite, -startAt);
  // Starting each time just past the worst that is of use prunes at no cost to the rounds.
  for (let segment = 0; segment < found.readyAt.length; segment++) {
    found.readyAt[segment] = 1 - Math.min(onward.arrivedAt[segment], onward.searchedTo);
    found.arrivedAt[segment] = 1 - Math.min(onward.readyAt[segment], onward.searchedTo);
  }
  return sweep(opposite, -deadline, found, false);
}
