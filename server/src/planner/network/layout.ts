import { DAY_MS, SECOND_MS } from '@transit/core/time';
import { atOnce, type Steps } from '../../slices.ts';
import type { LiveChanges, Timetable } from '../../timetable/index.ts';
import type { ChangeData } from '../changes/change-data.ts';
import { laneSorter, type Lane } from './lanes.ts';
import { mirrorOf, networkOf, type Network } from './network.ts';
import {
  LAYOUT_SPAN,
  runTimesOf,
  scheduledRuns,
  withLiveChanges,
  type Run,
  type RunTimes,
} from './runs.ts';

const DAYS_KEPT = 3;

/** All that runs within the horizon of any instant of one UTC day. */
export interface Layout {
  /** The instant that the networks' seconds count from. */
  originMs: number;
  forward: Network;
  mirrored: Network;
  /** In the forward network's order. */
  lanes: Lane[];
}

function flatten(lanes: Lane[], times: RunTimes, segmentCount: number): Network {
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
  return networkOf(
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
}

/** Gives the function that lays out one day. Only the live part is done again for new changes. */
function dayLayouts(timetable: Timetable, changes: ChangeData, originMs: number) {
  const { data } = timetable;
  const days = timetable.serviceDaysBetween(
    originMs + LAYOUT_SPAN.from * SECOND_MS,
    originMs + LAYOUT_SPAN.to * SECOND_MS,
  );
  const scheduled: Run[][] = [];
  const layouts = new WeakMap<LiveChanges, Layout>();

  return function* layOut(live: LiveChanges): Steps<Layout> {
    const known = layouts.get(live);
    if (known) return known;
    const times = yield* runTimesOf(data, days, live);
    const lanesOf = laneSorter(data, changes, times);
    const lanes: Lane[] = [];
    for (const pattern of data.patternLine.keys()) {
      scheduled[pattern] ??= scheduledRuns(data, pattern, days, originMs);
      lanes.push(...lanesOf(pattern, withLiveChanges(scheduled[pattern], live, times)));
      yield;
    }
    const forward = flatten(lanes, times, changes.segmentFrom.length);
    yield;
    const layout = { originMs, forward, mirrored: mirrorOf(forward), lanes };
    layouts.set(live, layout);
    return layout;
  };
}

export interface Layouts {
  /** With the live changes as they stand. */
  at(atMs: number): Layout;
  prepareDay(atMs: number): Steps<Layout>;
  /** Lays out the days in use for live changes that are about to come into force. */
  prepareFor(live: LiveChanges): Steps;
}

export function keepLayouts(timetable: Timetable, changes: ChangeData): Layouts {
  let kept: { originMs: number; layOut: ReturnType<typeof dayLayouts> }[] = [];

  function prepareDay(atMs: number): Steps<Layout> {
    const originMs = Math.floor(atMs / DAY_MS) * DAY_MS;
    const day = kept.find((each) => each.originMs === originMs) ?? {
      originMs,
      layOut: dayLayouts(timetable, changes, originMs),
    };
    kept = [day, ...kept.filter((each) => each !== day)].slice(0, DAYS_KEPT);
    return day.layOut(timetable.live());
  }

  return {
    at: (atMs) => atOnce(prepareDay(atMs)),
    prepareDay,
    *prepareFor(live) {
      for (const { layOut } of kept) yield* layOut(live);
    },
  };
}
