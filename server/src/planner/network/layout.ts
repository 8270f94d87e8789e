import { DAY_MS, SECOND_MS } from '@transit/core/time';
import type { Timetable } from '../../timetable/index.ts';
import type { ChangeData } from '../changes/change-data.ts';

import { laneSorter, type Lane } from './lanes.ts';
import { mirrorOf, networkOf, type Network } from './network.ts';
import { LAYOUT_SPAN, runTimesOf, scheduledRuns, withLiveChanges, type RunTimes } from './runs.ts';

const DAYS_KEPT = 3;

/** All that runs within the horizon of any instant of one UTC day. */
export interface Layout {
  /** The instant that the networks' seconds count from. */
  originMs: number;
  revision: number;
  forward: Network;
  mirrored: Network;
  /** In the forward network's order. */
  lanes: Lane[];
}

function flatten(lanes: Lane[], times: RunTimes, segmentCount: number) {
  const laneCallStart = new Int32Array(lanes.length + 1);
  const laneRunStart = new Int32Array(lanes.length + 1);
  lanes.forEach(({ boardSegments, runs }, lane) => {
    laneCallStart[lane + 1] = laneCallStart[lane] + boardSegments.length;
    laneRunStart[lane + 1] = laneRunStart[lane] + runs.length;
  });
  const byCall = () => new Int32Array(laneCallStart[lanes.length]);
  const byRun = () => new Int32Array(laneRunStart[lanes.length]);
  const [callStop, boardSegment, alightSegment] = Array.from({ length: 3 }, byCall);
  const [runRow, runShift] = [byRun(), byRun()];
  lanes.forEach(({ stops, boardSegments, alightSegments, runs }, lane) => {
    const firstCall = laneCallStart[lane];

    callStop.set(stops, firstCall);
    boardSegment.set(boardSegments, firstCall);
    alightSegment.set(alightSegments, firstCall);
    for (let place = 0; place < runs.length; place++) {
      runRow[laneRunStart[lane] + place] = runs[place].row - firstCall;
      runShift[laneRunStart[lane] + place] = runs[place].shift;
    }
  });
  const forward = networkOf(
    {
      sign: 1,
      laneCallStart,
      laneRunStart,
      callStop,
      boardSegment,
      alightSegment,

      boardTimes: times.departures,
      alightTimes: times.arrivals,
      runRow,
      runShift,
    },
    segmentCount,
  );
  return { forward, mirrored: mirrorOf(forward), lanes };
}

/**
 * Gives the function that lays out one day. Only the live part is done again for a new revision.
 */
function dayLayouts(timetable: Timetable, changes: ChangeData, originMs: number): () => Layout {
  const { data } = timetable;
  const days = timetable.serviceDaysBetween(
    originMs + LAYOUT_SPAN.from * SECOND_MS,
    originMs + LAYOUT_SPAN.to * SECOND_MS,
  );
  const scheduled = Array.from(data.patternLine, (_, pattern) =>
    scheduledRuns(data, pattern, days, originMs),
  );
  let layout: Layout | undefined;
  return () => {
    const live = timetable.live();
    if (layout?.revision === live.revision) return layout;
    const times = runTimesOf(data, days, live);
    const lanesOf = laneSorter(data, changes, times);
    const lanes = scheduled.flatMap((runs, pattern) =>
      lanesOf(pattern, withLiveChanges(runs, live, times)),
    );
    layout = {
      originMs,
      revision: live.revision,
      ...flatten(lanes, times, changes.segmentFrom.length),
    };
    return layout;
  };
}

/** Gives the layout for an instant, with the live changes as they stand. */
export function layoutKeeper(timetable: Timetable, changes: ChangeData): (atMs: number) => Layout {
  let kept: { originMs: number; current: () => Layout }[] = [];
  return (atMs) => {
    const originMs = Math.floor(atMs / DAY_MS) * DAY_MS;
    const day = kept.find((each) => each.originMs === originMs) ?? {
      originMs,
      current: dayLayouts(timetable, changes, originMs),
    };
    kept = [day, ...kept.filter((each) => each !== day)].slice(0, DAYS_KEPT);
    return day.current();
  };
}
