import type { Pace } from '@transit/core/model';
import type { ReachedStop } from '../../streets/index.ts';
import { groupIndexes } from '../../grouping.ts';
import { walksSlot, type ChangeData } from './change-data.ts';
import { changeSeconds } from './change-time.ts';

export interface Mobility {
  avoidSteps: boolean;
  pace: Pace;
}

/** The changes from each segment, for one kind of rider and one direction in time. */
export interface ChangeTable {
  start: Int32Array;
  to: Int32Array;
  seconds: Int32Array;
  metres: Int32Array;
}

const walkAt = (data: ChangeData, walk: number): ReachedStop => ({
  stop: data.walkStop[walk],
  metres: data.walkMetres[walk],
  extraSeconds: data.walkExtraSeconds[walk],
});

/** The stops within a change's walk of a stop, itself included. */
export function walksAround(data: ChangeData, stop: number, avoidSteps: boolean): ReachedStop[] {
  const slot = walksSlot(stop, (data.walkStart.length - 1) / 2, avoidSteps);
  const walks = [];
  for (let walk = data.walkStart[slot]; walk < data.walkStart[slot + 1]; walk++) {
    walks.push(walkAt(data, walk));
  }
  return walks;
}

export function changeTableOf(
  data: ChangeData,
  { avoidSteps, pace }: Mobility,
  isMirrored: boolean,
): ChangeTable {
  const first = avoidSteps ? data.firstStepFreeChange : 0;
  const end = avoidSteps ? data.changeFrom.length : data.firstStepFreeChange;
  const sources = isMirrored ? data.changeTo : data.changeFrom;
  const targets = isMirrored ? data.changeFrom : data.changeTo;
  const { start, items } = groupIndexes(sources.subarray(first, end), data.segmentFrom.length);
  const [to, seconds, metres] = Array.from({ length: 3 }, () => new Int32Array(items.length));
  for (let place = 0; place < items.length; place++) {
    const change = first + items[place];
    const walk = walkAt(data, data.changeWalk[change]);
    to[place] = targets[change];
    seconds[place] = changeSeconds(walk, pace, data.changeLeastSeconds[change]);
    metres[place] = walk.metres;
  }
  return { start, to, seconds, metres };
}
