import { groupIndexes, type Groups } from '../grouping.ts';

export const NEVER = 2 ** 30 - 1;

/**
 * The vehicles of a span of days, laid out for the search. A run is one trip on one day. A lane is
 * runs with the same calls, in an order that holds at every call. Times are seconds on one clock.
 *
 * In a mirrored network time runs backwards: times are negated, vehicles run from their last call
 * to their first, and boarding means getting off. The same search then finds the latest departure.
 */
export interface Network {
  /** -1 when mirrored. */
  sign: 1 | -1;
  laneCallStart: Int32Array;
  laneRunStart: Int32Array;
  callLane: Int32Array;
  callStop: Int32Array;
  /** The segment that a rider leaves on, or comes in on, at a call; -1 where that is not allowed. */
  boardSegment: Int32Array;
  alightSegment: Int32Array;
  /** The calls at which each segment can be boarded. */
  boardings: Groups;
  /** These four give a run's time at a call: see `boardTime`. */
  boardTimes: Int32Array;
  alightTimes: Int32Array;
  runRow: Int32Array;
  runShift: Int32Array;
}

export const boardTime = (network: Network, run: number, call: number): number =>
  network.sign * network.boardTimes[network.runRow[run] + network.sign * call] +
  network.runShift[run];

export const alightTime = (network: Network, run: number, call: number): number =>
  network.sign * network.alightTimes[network.runRow[run] + network.sign * call] +
  network.runShift[run];

/** The first run from `low` up to `high` that leaves a call at `time` or later; else `high`. */
export function firstRunFrom(
  network: Network,
  call: number,
  time: number,
  low: number,
  high: number,
): number {
  // A rider who is aboard already can seldom catch an earlier run, so one look usually settles it.
  if (low === high || boardTime(network, high - 1, call) < time) return high;
  high--;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (boardTime(network, middle, call) < time) low = middle + 1;
    else high = middle;
  }
  return high;
}

/** A call's or run's number in the mirror image, where every list is reversed. */
export const mirroredCall = (network: Network, call: number): number =>
  network.callLane.length - 1 - call;
export const mirroredRun = (network: Network, run: number): number =>
  network.runRow.length - 1 - run;

const mirroredStarts = (starts: Int32Array) =>
  starts.toReversed().map((start) => starts[starts.length - 1] - start);

export function mirrorOf(network: Network): Network {
  const lastLane = network.laneCallStart.length - 2;
  const lastCall = network.callLane.length - 1;
  const boardSegment = network.alightSegment.toReversed();
  return {
    sign: -1,
    laneCallStart: mirroredStarts(network.laneCallStart),
    laneRunStart: mirroredStarts(network.laneRunStart),
    callLane: network.callLane.toReversed().map((lane) => lastLane - lane),
    callStop: network.callStop.toReversed(),
    boardSegment,
    alightSegment: network.boardSegment.toReversed(),
    boardings: groupIndexes(boardSegment, network.boardings.start.length - 1),
    boardTimes: network.alightTimes,
    alightTimes: network.boardTimes,
    runRow: network.runRow.toReversed().map((row) => row + lastCall),
    runShift: network.runShift.toReversed().map((shift) => -shift),
  };
}
