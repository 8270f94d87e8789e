import { MOST_RIDES } from '../limits.ts';
import { alightTime, firstRunFrom, NEVER } from '../network/network.ts';
import { NO_EXIT, type Course } from './course.ts';
import { LaneQueue } from './lane-queue.ts';

/** The earliest times by segment, or NEVER. */
export interface Sweep {
  /** Waiting at its start. */
  readyAt: Int32Array;
  /** Off the vehicle at its end. */
  arrivedAt: Int32Array;
  /** The earliest time at the trip's end. */
  finishAt: number;
}

/**
 * RAPTOR by time alone: round k finds the earliest times with k rides. It looks no further than
 * `limit`, nor, unless `isExhaustive`, than the best finish so far.
 */
export function sweep(course: Course, startAt: number, limit: number, isExhaustive = false): Sweep {
  const { network, changes, exits, callExit } = course;
  const { laneCallStart, laneRunStart, boardSegment, alightSegment } = network;
  const queue = new LaneQueue(network);
  const { roundOf } = queue;
  const readyAt = new Int32Array(roundOf.length).fill(NEVER);
  const arrivedAt = new Int32Array(roundOf.length).fill(NEVER);
  const arrivedInRound = new Uint8Array(roundOf.length);
  let finishAt = NEVER;
  let round = 1;

  function exitAt(time: number) {
    if (time > limit || time >= finishAt) return;
    finishAt = time;
    if (!isExhaustive) limit = time;
  }

  function ride(lane: number, firstCall: number) {
    const noRun = laneRunStart[lane + 1];
    let run = noRun;
    for (let call = firstCall; call < laneCallStart[lane + 1]; call++) {
      const cameBy = alightSegment[call];
      if (run !== noRun && cameBy >= 0) {
        const time = alightTime(network, run, call);
        if (time < arrivedAt[cameBy] && time <= limit) {
          arrivedAt[cameBy] = time;
          arrivedInRound[cameBy] = round;
        }
        if (callExit[call] !== NO_EXIT) exitAt(time + exits[callExit[call]].seconds);
      }
      const leaveBy = boardSegment[call];
      if (leaveBy >= 0 && roundOf[leaveBy] === round) {
        run = firstRunFrom(network, call, readyAt[leaveBy], laneRunStart[lane], run);
      }
    }
  }

  function changeFrom(segment: number) {
    const { start, to, seconds } = changes;
    for (let change = start[segment]; change < start[segment + 1]; change++) {
      const time = arrivedAt[segment] + seconds[change];
      if (time >= readyAt[to[change]] || time > limit) continue;
      readyAt[to[change]] = time;
      queue.add(to[change], round + 1);
    }
  }

  for (const { segment, seconds } of course.entries) {
    readyAt[segment] = startAt + seconds;
    queue.add(segment, round);
  }
  for (; ; round++) {
    queue.drain(ride);
    if (round === MOST_RIDES || !arrivedInRound.includes(round)) break;
    for (let segment = 0; segment < arrivedAt.length; segment++) {
      if (arrivedInRound[segment] === round && arrivedAt[segment] < limit) changeFrom(segment);
    }
  }
  return { readyAt, arrivedAt, finishAt };
}
