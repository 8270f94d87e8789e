import { walkSeconds, type ReachedStop } from '../../streets/index.ts';
import type { Timetable } from '../../timetable/index.ts';
import type { ChangeData } from '../changes/change-data.ts';
import { changeTableOf, type ChangeTable, type Mobility } from '../changes/change-table.ts';
import { groupIndexes, type Groups } from '../grouping.ts';
import { BOARDING_MARGIN_SECONDS } from '../limits.ts';
import { layoutKeeper, type Layout } from '../network/layout.ts';
import type { Approach, Course } from './course.ts';

export interface Courses {
  layout: Layout;
  forward: Course;
  mirrored: Course;
}

export type Router = (
  atMs: number,
  mobility: Mobility,
  nearStart: ReachedStop[],
  nearDestination: ReachedStop[],
) => Courses;

function approachesTo(near: ReachedStop[], segments: Groups, { pace }: Mobility, margin: number) {
  const approaches: Approach[] = [];
  for (const walk of near) {
    // A rider who stands at the stop already needs no time in hand.
    const walking = walkSeconds(walk, pace);
    const seconds = walking && walking + margin;
    for (let place = segments.start[walk.stop]; place < segments.start[walk.stop + 1]; place++) {
      approaches.push({ segment: segments.items[place], seconds, metres: walk.metres });
    }
  }
  return approaches;
}

/** Gives the function that sets out a trip's search in both directions of time. */
export function openRouter(timetable: Timetable, data: ChangeData): Router {
  const layoutAt = layoutKeeper(timetable, data);
  const leaving = groupIndexes(data.segmentFrom, timetable.data.stops.length);
  const arriving = groupIndexes(data.segmentTo, timetable.data.stops.length);
  const tablesByMobility = new Map<string, ChangeTable[]>();

  function tablesFor(mobility: Mobility): ChangeTable[] {
    const key = `${mobility.pace} ${mobility.avoidSteps}`;
    const tables =
      tablesByMobility.get(key) ??
      [false, true].map((isMirrored) => changeTableOf(data, mobility, isMirrored));
    tablesByMobility.set(key, tables);
    return tables;
  }

  return (atMs, mobility, nearStart, nearDestination) => {
    const layout = layoutAt(atMs);
    const [onward, backward] = tablesFor(mobility);
    const first = approachesTo(nearStart, leaving, mobility, BOARDING_MARGIN_SECONDS);
    const last = approachesTo(nearDestination, arriving, mobility, 0);
    return {
      layout,
      forward: { network: layout.forward, changes: onward, entries: first, exits: last },
      mirrored: { network: layout.mirrored, changes: backward, entries: last, exits: first },
    };
  };
}
