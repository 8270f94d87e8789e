import { DAY_MS, SECOND_MS } from '@transit/core/time';
import type { LiveChanges, ServiceDay, Timetable } from '../../timetable/index.ts';
import type { ChangeData } from '../changes/change-data.ts';

import { laneSorter, type Lane } from './lanes.ts';
import { mirrorOf, networkOf, type Network } from './network.ts';
import { LAYOUT_SPAN, runsOn, runTimesOf, type RunTimes } from './runs.ts';

const LAYOUTS_KEPT = 3;

/** All that runs within the horizon of any instant of one UTC day. */
export interface Layout {
  /** The instant that the networks' seconds count from. */
  originMs: number;
  revision: number;
  forward: Network;
  mirrored: Network;
  /** By the forward network's runs. */
  runTrip: Int32Array;
  runDay: ServiceDay[];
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
  const [runRow, runShift, runTrip] = Array.from({ length: 3 }, byRun);
  const runDay: ServiceDay[] = [];
  lanes.forEach(({ stops, boardSegments, alightSegments, runs }, lane) => {
    const firstCall = laneCallStart[lane];

    callStop.set(stops, firstCall);
    boardSegment.set(boardSegments, firstCall);
    alightSegment.set(alightSegments, firstCall);
    for (const { day, trip, row, shift } of runs) {
      const run = runDay.push(day) - 1;
      runRow[run] = row - firstCall;
      runShift[run] = shift;
      runTrip[run] = trip;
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
  return { forward, mirrored: mirrorOf(forward), runTrip, runDay };
}

function layOut(timetable: Timetable, changes: ChangeData, originMs: number, live: LiveChanges) {
  const { data } = timetable;
  const days = timetable.serviceDaysBetween(
    originMs + LAYOUT_SPAN.from * SECOND_MS,
    originMs + LAYOUT_SPAN.to * SECOND_MS,
  );
  const times = runTimesOf(data, days, live);
  const source = { data, live, times, originMs };
  const lanesOf = laneSorter(data, changes, times);
  const lanes = [...data.patternLine.keys()].flatMap((pattern) =>
    lanesOf(
      pattern,
      days.flatMap((day) => runsOn(day, pattern, source)),
    ),
  );
  return {
    originMs,
    revision: live.revision,
    ...flatten(lanes, times, changes.segmentFrom.length),
  };
}

/** Gives the layout for an instant, with the live changes as they stand. */
export function layoutKeeper(timetable: Timetable, changes: ChangeData): (atMs: number) => Layout {
  let kept: Layout[] = [];
  return (atMs) => {
    const originMs = Math.floor(atMs / DAY_MS) * DAY_MS;
    const live = timetable.live();
    kept = kept.filter(({ revision }) => revision === live.revision);
    const layout =
      kept.find((each) => each.originMs === originMs) ?? layOut(timetable, changes, originMs, live);
    kept = [layout, ...kept.filter((each) => each !== layout)].slice(0, LAYOUTS_KEPT);
    return layout;
  };
}
