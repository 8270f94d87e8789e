import { SECOND_MS } from '@transit/core/time';
import { walkSeconds, type ReachedStop } from '../../streets/index.ts';
import type { ChangeData } from '../changes/change-data.ts';
import { changeTableOf, type ChangeTable, type Mobility } from '../changes/change-table.ts';
import { groupIndexes, type Groups } from '../../grouping.ts';
import { BOARDING_MARGIN_SECONDS } from '../limits.ts';
import type { Layout, Layouts } from '../network/layout.ts';
import { boardingAtNearest, exitsByCall, type Approach, type Course } from './course.ts';

export interface Courses {
  layout: Layout;
  /** The time asked, on the clock of `course`. */
  askedAt: number;
  /** The direction that starts at the time asked. */
  course: Course;
  opposite(): Course;
}

/** When and how a rider wants to go. */
export interface Wishes extends Mobility {
  /** In whole seconds. */
  askedMs: number;
  arriveBy: boolean;
}

export type Router = (wishes: Wishes, nearFrom: ReachedStop[], nearTo: ReachedStop[]) => Courses;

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
export function openRouter(layouts: Layouts, data: ChangeData, stopCount: number): Router {
  const leaving = groupIndexes(data.segmentFrom, stopCount);
  const arriving = groupIndexes(data.segmentTo, stopCount);
  const tablesByMobility = new Map<string, ChangeTable[]>();

  function tablesFor(mobility: Mobility): ChangeTable[] {
    const key = `${mobility.pace} ${mobility.avoidSteps}`;
    const tables =
      tablesByMobility.get(key) ??
      [false, true].map((isMirrored) => changeTableOf(data, mobility, isMirrored));
    tablesByMobility.set(key, tables);
    return tables;
  }

  return (wishes, nearFrom, nearTo) => {
    const layout = layouts.at(wishes.askedMs);
    const networks = [layout.forward, layout.mirrored];
    const ends = [
      approachesTo(nearFrom, leaving, wishes, BOARDING_MARGIN_SECONDS),
      approachesTo(nearTo, arriving, wishes, 0),
    ];
    const courseOf = (own: number, other: number): Course => ({
      network: networks[own],
      changes: tablesFor(wishes)[own],
      entries: ends[own],
      exits: ends[other],
      callExit: exitsByCall(networks[other], ends[other]),
    });
    const forward = () => courseOf(0, 1);
    const mirrored = () => courseOf(1, 0);
    const seconds = (wishes.askedMs - layout.originMs) / SECOND_MS;
    return wishes.arriveBy
      ? { layout, askedAt: -seconds, course: boardingAtNearest(mirrored()), opposite: forward }
      : { layout, askedAt: seconds, course: forward(), opposite: mirrored };
  };
}
