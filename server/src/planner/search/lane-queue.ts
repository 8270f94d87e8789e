import { NEVER, type Network } from '../network/network.ts';

/** The lanes that the next round rides, each from the first call where somebody waits. */
export class LaneQueue {
  /** The round that each segment was last queued for. */
  readonly roundOf: Uint8Array;
  private readonly firstCall: Int32Array;
  private readonly network: Network;

  constructor(network: Network) {
    this.network = network;
    this.roundOf = new Uint8Array(network.boardings.start.length - 1);
    this.firstCall = new Int32Array(network.laneCallStart.length - 1).fill(NEVER);
  }

  add(segment: number, round: number): void {
    if (this.roundOf[segment] === round) return;
    this.roundOf[segment] = round;
    const { boardings, callLane } = this.network;
    for (let place = boardings.start[segment]; place < boardings.start[segment + 1]; place++) {
      const call = boardings.items[place];
      if (call < this.firstCall[callLane[call]]) this.firstCall[callLane[call]] = call;
    }
  }

  drain(ride: (lane: number, firstCall: number) => void): void {
    const { firstCall } = this;
    for (let lane = 0; lane < firstCall.length; lane++) {
      if (firstCall[lane] !== NEVER) ride(lane, firstCall[lane]);
    }
    firstCall.fill(NEVER);
  }
}
