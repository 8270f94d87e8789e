import type { ChangeTable } from '../changes/change-table.ts';
import type { Network } from '../network/network.ts';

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
}
