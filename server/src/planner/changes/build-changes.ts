import type { ReachedStop, Streets } from '../../streets/index.ts';
import { CHANGE_FORBIDDEN, type TimetableData } from '../../timetable/index.ts';
import { groupIndexes, itemsOf, startsOf } from '../../grouping.ts';
import { LONGEST_CHANGE_M, TURN_BACK_SECONDS } from '../limits.ts';
import { walksSlot, type ChangeData } from './change-data.ts';
import { changeSeconds } from './change-time.ts';
import { feedRulesOf, type FeedRules } from './feed-rules.ts';
import { findSegments, type Segment } from './segments.ts';

/**
 * Whether the rider could as well have changed a stop sooner on the first vehicle, to a stop later
 * on the second. `shortcut` is the walk between those two.
 */
function turnsBack(
  arriving: Segment,
  leaving: Segment,
  seconds: number,
  shortcut: ReachedStop,
  rules: FeedRules,
): boolean {
  if (!arriving.canEndAtFrom || !leaving.canStartAtTo) return false;
  const least = rules.leastSeconds(arriving.from, leaving.to, arriving, leaving);
  if (least === CHANGE_FORBIDDEN) return false;
  return changeSeconds(shortcut, 'normal', least) <= seconds + TURN_BACK_SECONDS;
}

export function buildChanges(timetable: TimetableData, streets: Streets): ChangeData {
  const stopCount = timetable.stops.length;
  const rules = feedRulesOf(timetable);
  const { segments, callSegment, tripSegments } = findSegments(timetable, rules);
  const segmentFrom = Int32Array.from(segments, ({ from }) => from);
  const leavingStop = groupIndexes(segmentFrom, stopCount);

  const walksBySlot = [false, true].flatMap((avoidSteps) =>
    timetable.stops.map((_, stop): ReachedStop[] => [
      { stop, metres: 0, extraSeconds: 0 },
      ...streets.reach(streets.atStop(stop), { avoidSteps, limitM: LONGEST_CHANGE_M }),
    ]),
  );
  const walkStart = Int32Array.from(startsOf(walksBySlot.map(({ length }) => length)));

  const [changeFrom, changeTo, changeWalk, changeLeastSeconds]: number[][] = [[], [], [], []];
  function addChangesFrom(from: number, avoidSteps: boolean) {
    const arriving = segments[from];
    const slot = walksSlot(arriving.to, stopCount, avoidSteps);
    const fromStopBefore = walksBySlot[walksSlot(arriving.from, stopCount, avoidSteps)];
    const shortcuts = new Map(fromStopBefore.map((walk) => [walk.stop, walk]));
    walksBySlot[slot].forEach((walk, place) => {
      for (const to of itemsOf(leavingStop, walk.stop)) {
        const leaving = segments[to];
        const least = rules.leastSeconds(arriving.to, leaving.from, arriving, leaving);
        if (least === CHANGE_FORBIDDEN) continue;
        const shortcut = shortcuts.get(leaving.to);
        const seconds = changeSeconds(walk, 'normal', least);
        if (shortcut && turnsBack(arriving, leaving, seconds, shortcut, rules)) continue;
        changeFrom.push(from);
        changeTo.push(to);
        changeWalk.push(walkStart[slot] + place);
        changeLeastSeconds.push(least);
      }
    });
  }
  segments.forEach((_, from) => addChangesFrom(from, false));
  const firstStepFreeChange = changeFrom.length;
  segments.forEach((_, from) => addChangesFrom(from, true));

  const walks = walksBySlot.flat();
  return {
    segmentFrom,
    segmentTo: Int32Array.from(segments, ({ to }) => to),
    callSegment,
    tripSegments,
    walkStart,
    walkStop: Int32Array.from(walks, ({ stop }) => stop),
    walkMetres: Int32Array.from(walks, ({ metres }) => metres),
    walkExtraSeconds: Int32Array.from(walks, ({ extraSeconds }) => extraSeconds),
    changeFrom: Int32Array.from(changeFrom),
    changeTo: Int32Array.from(changeTo),
    changeWalk: Int32Array.from(changeWalk),
    changeLeastSeconds: Int32Array.from(changeLeastSeconds),
    firstStepFreeChange,
  };
}
