import type { ChangeTable } from '../changes/change-table.ts';
import { NEARER_STOP_CALLS } from '../limits.ts';
import { mirroredCall, type Network } from '../network/network.ts';

/** The walk between an end of the trip and a segment. */
export interface Approach {
  segment: number;
  seconds: number;
  metres: number;
}

/** One trip's search in one direction of time. Mirrored, it enters at the destination. */
export interface Course {
  network: Network;
  changes: ChangeTable;
  entries: Approach[];
  exits: Approach[];
  /** By call: the one of `exits` that a rider who gets off there can take, or NO_EXIT. */
  callExit: Int32Array;
}

export const NO_EXIT = -1;

/** `opposite` is the other direction's network, where getting off is boarding. */
export function exitsByCall(opposite: Network, exits: Approach[]): Int32Array {
  const { start, items } = opposite.boardings;
  const callExit = new Int32Array(opposite.callLane.length).fill(NO_EXIT);
  exits.forEach(({ segment }, exit) => {
    for (let place = start[segment]; place < start[segment + 1]; place++) {
      callExit[mirroredCall(opposite, items[place])] = exit;
    }
  });
  return callExit;
}

/**
 * For arrive-by. Boarding farther down the line lets a rider leave later, but the nearest stop
 * wins, so a call is closed where the vehicle has just been at a nearer one.
 */
export function boardingAtNearest(mirrored: Course): Course {
  const { network, exits, callExit } = mirrored;
  const metresAt = (call: number) =>
    callExit[call] === NO_EXIT ? Infinity : exits[callExit[call]].metres;
  const open = callExit.slice();
  for (let call = 0; call < open.length; call++) {
    if (open[call] === NO_EXIT) continue;
    const end = Math.min(
      call + 1 + NEARER_STOP_CALLS,
      network.laneCallStart[network.callLane[call] + 1],
    );
    for (let other = call + 1; other < end; other++) {
      if (metresAt(other) < metresAt(call)) open[call] = NO_EXIT;
    }
  }
  return { ...mirrored, callExit: open };
}
