import { itemsOf } from '../../grouping.ts';
import type { Services } from './calendar.ts';
import { contentKey } from './columns.ts';
import { FeedFault } from './feed-fault.ts';
import { counted, FEED_LIMITS } from './limits.ts';
import type { Lines } from './lines.ts';
import type { StopTimes } from './stop-times.ts';
import { runCount, runStarts } from './trip-times.ts';
import type { FeedTrip } from './trips.ts';

/** One journey of a vehicle: a trip, or one of its starts in frequencies.txt. */
export interface Run {
  trip: FeedTrip;
  /** Its rows of stop_times.txt. */
  rows: Int32Array;
  /** Added to those rows' times. */
  shiftSeconds: number;
  service: number;
  route: number;
}

/** Runs that make the same calls, in order of departure. Any of them shows what those calls are. */
export interface Pattern {
  line: number;
  runs: Run[];
}

interface Feed {
  times: StopTimes;
  services: Services;
  lines: Lines;
}

function refuseTooManyCalls(trips: FeedTrip[], times: StopTimes): void {
  let calls = 0;
  for (const { index, frequencies } of trips) {
    const runs = frequencies.reduce((sum, frequency) => sum + runCount(frequency), 0) || 1;
    calls += runs * itemsOf(times.byTrip, index).length;
  }
  if (calls <= FEED_LIMITS.calls) return;
  throw new FeedFault(`frequencies.txt makes more than ${counted(FEED_LIMITS.calls)} stop times`);
}

function callsKey(rows: Int32Array, { stop, sequence, rules, headsign }: StopTimes): string {
  const values = new Int32Array(rows.length * 4);
  rows.forEach((row, position) => {
    values[position * 4] = stop[row];
    values[position * 4 + 1] = sequence[row];
    values[position * 4 + 2] = rules[row];
    values[position * 4 + 3] = headsign[row];
  });
  return contentKey(values);
}

function overtakes(later: Run, earlier: Run, { arrival, departure }: StopTimes): boolean {
  const lead = earlier.shiftSeconds - later.shiftSeconds;
  return later.rows.some((row, position) => {
    const earlierRow = earlier.rows[position];
    return (
      arrival[row] - arrival[earlierRow] < lead || departure[row] - departure[earlierRow] < lead
    );
  });
}

/** Deals runs into lanes, so that none overtakes another of its lane on any day. */
function inLanes(runs: Run[], { times, services }: Feed): Run[][] {
  const shareADay = (a: number, b: number) =>
    services.days[a].some((bits, byte) => bits & services.days[b][byte]);
  const leaves = (run: Run) => times.departure[run.rows[0]] + run.shiftSeconds;
  const ends = (run: Run) => times.arrival[run.rows[run.rows.length - 1]] + run.shiftSeconds;

  const lanes: { runs: Run[]; lastOfService: Map<number, Run> }[] = [];
  for (const run of runs.sort((a, b) => leaves(a) - leaves(b) || ends(a) - ends(b))) {
    let lane = lanes.find(({ lastOfService }) => {
      for (const [service, last] of lastOfService) {
        if (overtakes(run, last, times) && shareADay(service, run.service)) return false;
      }
      return true;
    });
    if (!lane) lanes.push((lane = { runs: [], lastOfService: new Map() }));
    lane.runs.push(run);
    lane.lastOfService.set(run.service, run);
  }
  return lanes.map((lane) => lane.runs);
}

/** The patterns come in order of line. */
export function findPatterns(trips: FeedTrip[], feed: Feed): Pattern[] {
  const { times, services, lines } = feed;
  refuseTooManyCalls(trips, times);
  const byCalls = new Map<string, Pattern>();
  for (const trip of trips) {
    const place = lines.placeOf.get(trip.route);
    const service = services.numberOf.get(trip.service);
    if (!place || service === undefined) continue;
    const rows = itemsOf(times.byTrip, trip.index);
    const key = JSON.stringify([place.line, trip.shapeId, trip.headsign]) + callsKey(rows, times);
    let pattern = byCalls.get(key);
    if (!pattern) byCalls.set(key, (pattern = { line: place.line, runs: [] }));

    const leaves = times.departure[rows[0]];
    for (const start of trip.frequencies.length ? runStarts(trip.frequencies) : [leaves]) {
      pattern.runs.push({ trip, rows, shiftSeconds: start - leaves, service, route: place.route });
    }
  }
  return [...byCalls.values()]
    .sort((a, b) => a.line - b.line)
    .flatMap(({ line, runs }) => inLanes(runs, feed).map((lane) => ({ line, runs: lane })));
}
