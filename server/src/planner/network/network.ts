import { groupIndexes, type Groups } from '../../grouping.ts';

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
  /** The end of the runs of each call's lane. */
  callRunEnd: Int32Array;
  /**
   * The segment that a rider leaves on, or comes in on, at a call; -1 where that is not allowed.
   */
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
  // The answer is seldom far below `high`, so the steps start small and grow up to a halving.
  for (let step = 1; low < high; step *= 3) {
    const run = Math.max(high - step, (low + high) >> 1);
    if (boardTime(network, run, call) < time) low = run + 1;
    else high = run;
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

export function networkOf(
  parts: Omit<Network, 'callLane' | 'callRunEnd' | 'boardings'>,
  segmentCount: number,
): Network {
  const { laneCallStart, laneRunStart, boardSegment } = parts;
  const callLane = new Int32Array(boardSegment.length);
  const callRunEnd = new Int32Array(boardSegment.length);
  for (let lane = 0; lane < laneCallStart.length - 1; lane++) {
    callLane.fill(lane, laneCallStart[lane], laneCallStart[lane + 1]);
    callRunEnd.fill(laneRunStart[lane + 1], laneCallStart[lane], laneCallStart[lane + 1]);
  }
  // Spelt out, so that both directions have one shape and the search's code stays monomorphic.
  return {
    sign: parts.sign,
    laneCallStart,
    laneRunStart,
    callLane,
    callRunEnd,
    callStop: parts.callStop,
    boardSegment,
    alightSegment: parts.alightSegment,
    boardings: groupIndexes(boardSegment, segmentCount),
    boardTimes: parts.boardTimes,
    alightTimes: parts.alightTimes,
    runRow: parts.runRow,
    runShift: parts.runShift,
  };
}

export function mirrorOf(network: Network): Network {
  const lastCall = network.callLane.length - 1;
  const runRow = network.runRow.toReversed();
  const runShift = network.runShift.toReversed();
  for (let run = 0; run < runRow.length; run++) {
    runRow[run] += lastCall;
    runShift[run] = 0 - runShift[run];
  }
  return networkOf(
    {
      sign: -1,
      laneCallStart: mirroredStarts(network.laneCallStart),
      laneRunStart: mirroredStarts(network.laneRunStart),
      callStop: network.callStop.toReversed(),
      boardSegment: network.alightSegment.toReversed(),
      alightSegment: network.boardSegment.toReversed(),
      boardTimes: network.alightTimes,
      alightTimes: network.boardTimes,
      runRow,
      runShift,
    },
    network.boardings.start.length - 1,
  );
}
