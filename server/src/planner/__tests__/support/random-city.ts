import { seededChance, type Chance } from '@transit/core/chance';
import { tinyFeed, tinyTimetable } from '../../../timetable/__tests__/tiny-feed.ts';
import { CALL_SKIPPED, type LiveTrip } from '../../../timetable/index.ts';
import type { Terrain } from './open-ground.ts';
import { randomJourneys } from './random-journeys.ts';
import { referenceJudge, type Verdict } from './reference.ts';
import { cityOnOpenGround, delay, TINY_DATE } from './tiny-city.ts';

const TOWN_M = 5000;
/** An ordinary day, and the days on which the clocks change. */
const DATES = [TINY_DATE, '2027-03-28', '2027-10-31'];

const whole = (chance: Chance, low: number, high: number) =>
  Math.floor(chance.between(low, high + 1));
const several = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
const clockOf = (seconds: number) =>
  [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');

/** Stops come in pairs, like poles across a street. A line may loop, and its trips overtake. */
function randomLines(chance: Chance) {
  const pairCount = whole(chance, 8, 22);
  const stops = several(pairCount, (pair) => {
    const [east, north] = several(2, () => whole(chance, 0, TOWN_M));
    return [
      `stop a${pair} ${east} ${north}`,
      `stop b${pair} ${east + whole(chance, 15, 300)} ${north}`,
    ];
  }).flat();
  const paths = several(whole(chance, 3, 8), () => {
    const pairs = several(whole(chance, 3, 8), () => whole(chance, 0, pairCount - 1));
    const path = pairs.filter((pair, place) => pair !== pairs[place - 1]);
    return [path.map((pair) => `a${pair}`), path.toReversed().map((pair) => `b${pair}`)];
  }).flat();

  const trips = paths
    .filter((path) => path.length > 1)
    .flatMap((path, line) => {
      const [firstAt, headway] = [whole(chance, 0, 9) * 3600, whole(chance, 15, 100) * 60];
      const count = Math.floor((whole(chance, 18, 29) * 3600 - firstAt) / headway);
      return several(count, (run) => {
        let time = firstAt + run * headway + whole(chance, 0, 900);
        const calls = path.map((stop) => {
          const arrival = (time += chance.next() < 0.05 ? 0 : whole(chance, 60, 600));
          time += chance.next() < 0.2 ? whole(chance, 10, 240) : 0;
          return `${stop} ${clockOf(arrival)}-${clockOf(time)}`;
        });
        return { line, path, text: `bus ${line}: ${calls.join(', ')}` };
      });
    });
  return { text: [...stops, ...trips.map(({ text }) => text)].join('\n'), trips };
}

function withStopLimits(stopTimes: string, chance: Chance): string {
  const [header, ...rows] = stopTimes.trim().split('\n');
  const flag = () => (chance.next() < 0.03 ? 1 : 0);
  return [
    `${header},pickup_type,drop_off_type`,
    ...rows.map((row) => `${row},${flag()},${flag()}`),
  ].join('\n');
}

/** Least times and bans at one pole or across the street: for all, for lines, and for trips. */
function randomTransfers(trips: ReturnType<typeof randomLines>['trips'], chance: Chance): string {
  const rules = several(whole(chance, 0, 25), () => {
    const [from, to] = several(2, () => whole(chance, 0, trips.length - 1));
    const stop = chance.pick(trips[from].path);
    const otherStop = chance.pick(['a', 'b']) + stop.slice(1);
    const limit = chance.next() < 0.4 ? '3,' : `2,${whole(chance, 120, 900)}`;
    const vehicles = chance.pick([
      ',,,',
      `bus${trips[from].line},,,`,
      `bus${trips[from].line},bus${trips[to].line},,`,
      `,,t${from + 1},`,
    ]);
    return `${stop},${otherStop},${limit},${vehicles}`;
  });
  const header =
    'from_stop_id,to_stop_id,transfer_type,min_transfer_time,from_route_id,to_route_id,from_trip_id,to_trip_id';
  return [header, ...rules].join('\n');
}

const roughTerrain: Terrain = (a, b, avoidSteps) => {
  const chance = seededChance(Math.round((a.lat + b.lat + (a.lon + b.lon)) * 1e6));
  const [blockage, detourM, extraSeconds] = [
    chance.next(),
    whole(chance, 0, 80),
    whole(chance, 0, 90),
  ];
  if (blockage < (avoidSteps ? 0.3 : 0.05)) return 'blocked';
  return { detourM: avoidSteps ? 2 * detourM : detourM, extraSeconds };
};

const randomMishap = (chance: Chance) => (live: LiveTrip) => {
  const position = whole(chance, 0, live.callStates.length - 1);
  const kind = chance.next();
  if (kind < 0.15) live.state = 'cancelled';
  else if (kind < 0.35) live.callStates[position] = CALL_SKIPPED;
  else delay(live, whole(chance, 30, 3000), position);
};

/** Makes a town from a seed and holds plans in it against the reference search. */
export async function verdictsInRandomCity(seed: number, journeyCount: number): Promise<Verdict[]> {
  const chance = seededChance(seed);
  const { text, trips } = randomLines(chance);
  const data = await tinyTimetable(text, {
    'stop_times.txt': withStopLimits(tinyFeed(text)['stop_times.txt'], chance),
    'transfers.txt': randomTransfers(trips, chance),
  });
  const city = cityOnOpenGround(data, roughTerrain);
  const date = chance.pick(DATES);
  const unlucky = [...data.tripIds.keys()].filter(() => chance.next() < 0.25);
  if (seed % 2) city.goLive(date, new Map(unlucky.map((trip) => [trip, randomMishap(chance)])));
  const journeys = randomJourneys(city, chance, journeyCount, {
    date,
    hours: [0, 24],
    isVaried: true,
  });
  return journeys.map(referenceJudge(city));
}
