import { isDeepStrictEqual } from 'node:util';
import { seededChance, type Chance } from '@transit/core/chance';
import { playEvents, simulateTrip, type SimulationOptions } from '@transit/core/guidance';
import type { Itinerary } from '@transit/core/model';
import { planned } from '../core/src/guidance/__tests__/support/itineraries.ts';
import { cuesAcrossDeaths } from '../core/src/guidance/__tests__/support/restoring.ts';
import { plannedCity } from '../server/src/planner/__tests__/support/random-journeys.ts';
import type { Finding } from './finding.ts';
import { everyday, harsh } from './guidance/conditions.ts';
import { crossingWarnings } from './guidance/crossings.ts';
import { faultsOfRide, recordedRides } from './guidance/recorded-rides.ts';
import { faultsOfTrack, RECORDED_TRACKS } from './guidance/recorded-tracks.ts';
import {
  correctionsIn,
  exitEarly,
  metroNotices,
  plannedTrips,
  rideThrough,
  withoutShapes,
} from './guidance/simulated-trips.ts';
import { isToldOfStayingOn } from './guidance/staying-on.ts';
import { jitlessWorkOn } from './guidance/work-per-fix.ts';

const SEED = 2025;
const TRIPS = { surface: 1000, stress: 300, metro: 500, restored: 50 };
const WORK_LIMIT_MS = 0.5;
const WORK_ROUNDS = 7;

const share = (count: number, total: number) =>
  `${((100 * count) / total).toFixed(1)}% of ${total}`;

function faultFinding(
  check: string,
  faults: string[],
  target: string | null = 'no fault',
): Finding {
  const counts = [...Map.groupBy(faults, (fault) => fault)].map(
    ([fault, all]) => `${all.length} ${fault}`,
  );
  return {
    check,
    target: target ?? 'none set',
    measured: counts.join('; ') || 'no fault',
    isMet: target === null ? undefined : faults.length === 0,
  };
}

async function recordings(): Promise<Finding[]> {
  const rides = recordedRides();
  const tracks = await Promise.all(RECORDED_TRACKS.map((track) => faultsOfTrack(...track)));
  return [
    faultFinding(
      `${rides.length} recorded bus rides: get ready, get off, no early exit`,
      rides.flatMap(faultsOfRide),
    ),
    faultFinding(
      'Recorded walks, trains and jumps: no invented turn, exit or backward progress',
      tracks.flat(),
    ),
  ];
}

function surfaceTrips(trips: Itinerary[], chance: Chance): Finding[] {
  const faultsOf = (
    count: number,
    conditions: (chance: Chance) => SimulationOptions,
    told = (trip: Itinerary) => trip,
  ) =>
    trips
      .slice(0, count)
      .flatMap((trip) => rideThrough(trip, conditions(chance), told(trip)).faults);
  const outcomes = trips.map((trip) => {
    const { faults, cues } = rideThrough(trip, everyday(chance));
    const questions = cues.filter(({ kind }) => kind === 'slowRide');
    return { faults, questions, corrections: correctionsIn(cues) };
  });
  const tally = (check: string, part: 'questions' | 'corrections'): Finding => ({
    check,
    target: 'none set',
    measured: `${outcomes.flatMap((outcome) => outcome[part]).length} in ${trips.length} trips`,
  });
  return [
    faultFinding(
      `${TRIPS.surface} simulated Sofia surface trips`,
      outcomes.flatMap(({ faults }) => faults),
    ),
    tally('"Did you get off?" asked of riders who were on board', 'questions'),
    tally('Corrections given to walkers who kept to the path', 'corrections'),
    faultFinding(
      `${TRIPS.stress} of them with harsh reception`,
      faultsOf(TRIPS.stress, harsh),
      null,
    ),
    faultFinding(
      `${TRIPS.stress} of them with no shapes`,
      faultsOf(TRIPS.stress, everyday, withoutShapes),
      null,
    ),
  ];
}

function earlyExits(trips: Itinerary[], chance: Chance): Finding[] {
  const exits = trips.flatMap((trip) => exitEarly(trip, everyday(chance), chance) ?? []);
  const noticed = exits.filter(({ heard }) => heard !== 'nothing').length;
  const outright = (check: string, some: typeof exits): Finding => ({
    check,
    target: 'none set',
    measured: share(some.filter(({ heard }) => heard === 'told').length, some.length),
  });
  return [
    {
      check: 'Early exits in any direction: noticed within 45 s, so told or asked',
      target: '99%',
      measured: share(noticed, exits.length),
      isMet: noticed >= 0.99 * exits.length,
    },
    outright('The same: told outright', exits),
    outright(
      'Those at 45° or more to the road: told outright',
      exits.filter(({ degrees }) => Math.abs(degrees) >= 45),
    ),
  ];
}

function crossings(trips: Itinerary[], chance: Chance): Finding {
  const warnings = trips.flatMap((trip) => crossingWarnings(trip, everyday(chance)));
  return faultFinding(
    `${warnings.length} crossings on those trips: warned of before the kerb`,
    warnings.filter((warning) => warning !== 'in time'),
    null,
  );
}

function stayingOn(trips: Itinerary[], chance: Chance): Finding {
  const outcomes = trips.flatMap((trip) => isToldOfStayingOn(trip, everyday(chance), chance) ?? []);
  return {
    check: 'Riders who stay on past their stop: told before the next',
    target: 'none set',
    measured: share(outcomes.filter(Boolean).length, outcomes.length),
  };
}

function metroRides(trips: Itinerary[], chance: Chance): Finding[] {
  return [true, false].map((taps) => {
    const notices = trips.flatMap((trip) => metroNotices(trip, everyday(chance), taps));
    const inTime = notices.filter((seconds) => seconds !== null).sort((a, b) => a - b);
    return {
      check: `Metro with no fixes, times off by up to 10%, ${taps ? 'tapping' : 'never tapping'} I'm on board: warned on the way`,
      target: '99%',
      measured: `${share(inTime.length, notices.length)}; median notice ${inTime[inTime.length >> 1]} s`,
      isMet: inTime.length >= 0.99 * notices.length,
    };
  });
}

function restoring(trips: Itinerary[], chance: Chance): Finding {
  const differing = trips.filter((trip) => {
    const { events } = simulateTrip(trip, harsh(chance));
    const deaths = Array.from({ length: 20 }, () => Math.floor(chance.next() * events.length));
    return !isDeepStrictEqual(
      cuesAcrossDeaths(planned(trip), events, deaths),
      playEvents(planned(trip), events).cues,
    );
  });
  return faultFinding(
    `${trips.length} trips, each saved and restored at 20 random fixes`,
    differing.map(() => 'with other cues'),
  );
}

function workPerFix(): Finding[] {
  // A shared machine changes speed from second to second, so the two lengths take turns.
  const rounds = Array.from({ length: WORK_ROUNDS }, () => ({
    short: jitlessWorkOn(2500),
    long: jitlessWorkOn(25_000),
  }));
  const growthIn = ({ short, long }: (typeof rounds)[number]) =>
    long.ridingMedianMs / short.ridingMedianMs;
  const { short, long } = rounds.toSorted((a, b) => growthIn(a) - growthIn(b))[WORK_ROUNDS >> 1];
  const p99Ms = Math.max(...rounds.map((round) => round.long.p99Ms));
  const ms = (value: number) => `${value.toFixed(3)} ms`;
  return [
    {
      check: 'Work per fix under node --jitless, 25 km trip, p99 of the worst round',
      target: `under ${WORK_LIMIT_MS} ms`,
      measured: `${ms(p99Ms)}; stored progress at most ${long.progressBytes} bytes`,
      isMet: p99Ms < WORK_LIMIT_MS,
    },
    {
      check: 'Median work per fix while riding, 25 km against 2.5 km, in the middle round',
      target: 'under 1.5 times',
      measured: `${ms(long.ridingMedianMs)} against ${ms(short.ridingMedianMs)}`,
      isMet: long.ridingMedianMs < 1.5 * short.ridingMedianMs,
    },
  ];
}

export async function measure(): Promise<Finding[]> {
  const city = await plannedCity('sofia');
  const surface = plannedTrips(city, SEED, TRIPS.surface, 'surface');
  const metro = plannedTrips(city, SEED, TRIPS.metro, 'metro');
  const mixed = [surface, metro].flatMap((trips) => trips.slice(0, TRIPS.restored / 2));
  return [
    ...(await recordings()),
    ...surfaceTrips(surface, seededChance(SEED + 1)),
    crossings(surface, seededChance(SEED + 5)),
    stayingOn(surface, seededChance(SEED + 6)),
    ...earlyExits(surface, seededChance(SEED + 2)),
    ...metroRides(metro, seededChance(SEED + 3)),
    restoring(mixed, seededChance(SEED + 4)),
    ...workPerFix(),
  ];
}
