import { callCount, CAN_ALIGHT, CAN_BOARD, type TimetableData } from '../../timetable/index.ts';
import type { ChangeData } from '../changes/change-data.ts';
import type { Run, RunTimes } from './runs.ts';

export interface Lane {
  /** By position, as in `Network`. */
  stops: Uint32Array;
  boardSegments: number[];
  alightSegments: number[];
  runs: Run[];
}

function staysBehind(run: Run, ahead: Run, calls: number, times: RunTimes): boolean {
  // The timetable keeps one day's trips of a pattern in order.
  if (run.day === ahead.day && !run.isLive && !ahead.isLive) return true;
  const lead = run.shift - ahead.shift;
  for (let position = 0; position < calls; position++) {
    const [own, other] = [run.row + position, ahead.row + position];
    if (times.arrivals[own] + lead < times.arrivals[other]) return false;
    if (times.departures[own] + lead < times.departures[other]) return false;
  }
  return true;
}

/** Gives the function that sorts a pattern's runs, given in order of departure, into lanes. */
export function laneSorter(data: TimetableData, changes: ChangeData, times: RunTimes) {
  const ownSegments = new Map(changes.tripSegments.map(({ trip, segments }) => [trip, segments]));

  function laneFor(pattern: number, run: Run): Lane {
    const first = data.patternCallStart[pattern];
    const end = data.patternCallStart[pattern + 1];
    const segments = ownSegments.get(run.trip) ?? [...changes.callSegment.subarray(first, end)];
    const allows = (position: number, rule: number) =>
      (data.callRules[first + position] & rule) !== 0 && !run.skipped.includes(position);
    return {
      stops: data.callStop.subarray(first, end),
      boardSegments: segments.map((segment, at) => (allows(at, CAN_BOARD) ? segment : -1)),
      alightSegments: segments.map((_, at) => (allows(at, CAN_ALIGHT) ? segments[at - 1] : -1)),
      runs: [run],
    };
  }

  const callsAlike = (a: Run, b: Run) =>
    (a.skipped === b.skipped || a.skipped.join() === b.skipped.join()) &&
    (!ownSegments.size || ownSegments.get(a.trip) === ownSegments.get(b.trip));

  return (pattern: number, runs: Run[]): Lane[] => {
    const calls = callCount(data, pattern);
    const canFollow = (run: Run, { runs: ahead }: Lane) => {
      const last = ahead[ahead.length - 1];
      return callsAlike(run, last) && staysBehind(run, last, calls, times);
    };
    const lanes: Lane[] = [];
    for (const run of runs) {
      let lane = 0;
      while (lane < lanes.length && !canFollow(run, lanes[lane])) lane++;
      if (lane < lanes.length) lanes[lane].runs.push(run);
      else lanes.push(laneFor(pattern, run));
    }
    return lanes;
  };
}
