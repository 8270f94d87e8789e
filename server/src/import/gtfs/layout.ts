import type { NamingQuirks } from '../../adapters/adapter.ts';
import { groupIndexes, startsOf } from '../../grouping.ts';
import { CAN_ALIGHT, CAN_BOARD, ON_REQUEST } from '../../timetable/data.ts';
import type { Services } from './calendar.ts';
import { Numbering } from './columns.ts';
import type { Pattern } from './patterns.ts';
import type { Poles } from './poles.ts';
import type { StopTimes } from './stop-times.ts';
import type { FeedStops } from './stops.ts';

interface Feed {
  times: StopTimes;
  stops: FeedStops;
  poles: Poles;
  services: Services;
  quirks: NamingQuirks;
}

/** Narrows the feed's rules to the calls at which a ride can really begin or end. */
function rulesOf(rows: Int32Array, { times, stops, poles }: Feed): number[] {
  const poleAt = (position: number) => poles.poleOf[times.stop[rows[position]]];
  const rules = Array.from(rows, (row, position) => {
    const { isRequestStop, isArrivalOnly } = stops.rows[times.stop[row]];
    let allowed = times.rules[row] | (isRequestStop ? ON_REQUEST : 0);
    if (isArrivalOnly && position > 0) allowed &= ~CAN_BOARD;
    return allowed;
  });
  // A stop listed twice running is one call: riders get off at the first and on at the second.
  for (let position = 1; position < rows.length; position++) {
    if (poleAt(position) !== poleAt(position - 1)) continue;
    if (rules[position] & CAN_BOARD) rules[position - 1] &= ~CAN_BOARD;
    if (rules[position - 1] & CAN_ALIGHT) rules[position] &= ~CAN_ALIGHT;
  }
  const firstBoarding = rules.findIndex((allowed) => allowed & CAN_BOARD);
  const lastAlighting = rules.findLastIndex((allowed) => allowed & CAN_ALIGHT);
  return rules.map((allowed, position) => {
    if (position >= lastAlighting) allowed &= ~CAN_BOARD;
    if (firstBoarding < 0 || position <= firstBoarding) allowed &= ~CAN_ALIGHT;
    return allowed;
  });
}

export function layOutCalls(patterns: Pattern[], feed: Feed) {
  const { times, poles, quirks } = feed;
  const patternCallStart = startsOf(patterns.map(({ runs }) => runs[0].rows.length));
  const total = patternCallStart[patterns.length];
  const [callStop, callPattern, callHeadsign, callSequence] = Array.from(
    { length: 4 },
    () => new Uint32Array(total),
  );
  const callRules = new Uint8Array(total);
  const headsigns = new Numbering<string>();
  const cleaned = (raw: string) => raw && (quirks.readHeadsign?.(raw) ?? raw);

  patterns.forEach(({ runs: [{ trip, rows }] }, pattern) => {
    const firstCall = patternCallStart[pattern];
    const lastStop = poles.records[poles.poleOf[times.stop[rows[rows.length - 1]]]];
    const tripHeadsign = cleaned(trip.headsign) || lastStop.name;
    callRules.set(rulesOf(rows, feed), firstCall);
    rows.forEach((row, position) => {
      const call = firstCall + position;
      const headsign = cleaned(times.headsigns[times.headsign[row]]) || tripHeadsign;
      callStop[call] = poles.poleOf[times.stop[row]];
      callPattern[call] = pattern;
      callHeadsign[call] = headsigns.of(headsign);
      callSequence[call] = times.sequence[row];
    });
  });

  const byStop = groupIndexes(callStop, poles.records.length);
  return {
    headsigns: headsigns.keys,
    patternLine: Uint32Array.from(patterns, ({ line }) => line),
    patternCallStart,
    callStop,
    callPattern,
    callRules,
    callHeadsign,
    callSequence,
    stopCallStart: Uint32Array.from(byStop.start),
    stopCalls: Uint32Array.from(byStop.items),
  };
}

export function layOutTrips(patterns: Pattern[], { times, services }: Feed) {
  const runs = patterns.flatMap((pattern) => pattern.runs);
  const patternTripStart = startsOf(patterns.map((pattern) => pattern.runs.length));
  const tripPattern = new Uint32Array(runs.length);
  patterns.forEach((_, pattern) => {
    tripPattern.fill(pattern, patternTripStart[pattern], patternTripStart[pattern + 1]);
  });

  const tripTimeStart = startsOf(runs.map(({ rows }) => rows.length));
  const arrivals = new Int32Array(tripTimeStart[runs.length]);
  const departures = new Int32Array(arrivals.length);
  let latestSeconds = 0;
  let slot = 0;
  for (const { rows, shiftSeconds } of runs) {
    for (const row of rows) {
      arrivals[slot] = times.arrival[row] + shiftSeconds;
      departures[slot++] = times.departure[row] + shiftSeconds;
    }
    latestSeconds = Math.max(latestSeconds, departures[slot - 1]);
  }

  return {
    patternTripStart,
    patternDailyTrips: Float32Array.from(patterns, (pattern) =>
      pattern.runs.reduce(
        (sum, { service }) => sum + services.runningDayCounts[service] / services.dayCount,
        0,
      ),
    ),
    tripIds: runs.map(({ trip }) => trip.id),
    tripPattern,
    tripService: Uint32Array.from(runs, ({ service }) => service),
    tripRoute: Uint16Array.from(runs, ({ route }) => route),
    tripDirection: Int8Array.from(runs, ({ trip }) => trip.direction),
    tripTimeStart,
    arrivals,
    departures,
    latestSeconds,
    serviceDays: new Uint8Array(Buffer.concat(services.days)),
  };
}
