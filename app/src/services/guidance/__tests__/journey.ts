import { bearingBetween, encodePath, movedBy } from '@transit/core/geo';
import type { Itinerary, Mode, RideLeg, WalkLeg, WalkStep } from '@transit/core/model';
import { SECOND_MS, toIso } from '@transit/core/time';
import { phone } from '@/services/device/__tests__/phone';

// A small trip, and a rider who takes it: 300 m north over one crossing, a ride east past
// stops 600 m apart, and 100 m north to the door.

/** Metres east and north of where the trip starts. */
export type Spot = [east: number, north: number];

const START_MS = Date.parse('2027-02-10T07:00:00Z');
export const CROSSING_NORTH_M = 150;
export const LINE_NORTH_M = 300;
export const STOP_GAP_M = 600;
const STOPS = ['Linden', 'Market', 'Theatre', 'Museum', 'Harbour'];
export const EXIT_EAST_M = STOP_GAP_M * (STOPS.length - 1);

const DEPARTS_S = 300;
const STOP_GAP_S = 75;

export const at = ([east, north]: Spot) => movedBy({ lat: 42.5, lon: 25 }, east, north);
const after = (seconds: number) => toIso(START_MS + seconds * SECOND_MS);

export function walkLeg(
  from: Spot,
  to: Spot,
  toName: string,
  steps: WalkStep[] = [],
  departS = 0,
): WalkLeg {
  const distanceM = Math.hypot(to[0] - from[0], to[1] - from[1]);
  return {
    type: 'walk',
    lineId: null,
    fromName: 'Start',
    toName,
    stopIds: [],
    polyline: encodePath([at(from), at(to)]),
    steps,
    departAt: after(departS),
    arriveAt: after(departS + distanceM / 1.2),
    distanceM,
  };
}

function rideLeg(mode: Mode): RideLeg {
  const calls = STOPS.map((name, index) => ({
    ...at([index * STOP_GAP_M, LINE_NORTH_M]),
    stopId: `town:${name}`,
    name,
    scheduledAt: after(DEPARTS_S + index * STOP_GAP_S),
    estimatedAt: null,
  }));
  return {
    type: 'ride',
    lineId: 'town:7',
    line: { id: 'town:7', shortName: '7', mode },
    headsign: 'Harbour',
    tripId: 'trip-1',
    fromName: 'Linden',
    toName: 'Harbour',
    stopIds: calls.map(({ stopId }) => stopId),
    polyline: encodePath(calls),
    steps: [],
    calls,
    departAt: after(DEPARTS_S),
    arriveAt: after(DEPARTS_S + (STOPS.length - 1) * STOP_GAP_S),
    distanceM: EXIT_EAST_M,
  };
}

export function itineraryBy(mode: Mode = 'bus'): Itinerary {
  const crossing: WalkStep = {
    ...at([0, CROSSING_NORTH_M]),
    kind: 'crossing',
    crossing: 'signalled',
    street: 'Oak Street',
    atM: CROSSING_NORTH_M,
    instruction: 'Cross Oak Street',
  };
  const toStop: WalkLeg = {
    ...walkLeg([0, 0], [0, LINE_NORTH_M], 'Linden', [crossing]),
    stopIds: ['town:Linden'],
    streetSide: 'right',
  };
  const ride = rideLeg(mode);
  const alightsS = (Date.parse(ride.arriveAt) - START_MS) / SECOND_MS;
  const toDoor = walkLeg([EXIT_EAST_M, LINE_NORTH_M], [EXIT_EAST_M, 400], 'Library', [], alightsS);
  return {
    id: 'itinerary-1',
    option: 'lessWalking',
    legs: [toStop, ride, toDoor],
    durationMin: 12,
    transfers: 0,
    walkM: 400,
    hasNoPavement: false,
    departAt: toStop.departAt,
    arriveAt: toDoor.arriveAt,
    sameAs: null,
    utcOffsets: [{ from: after(0), minutes: 120 }],
  };
}

export const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let here: Spot = [0, 0];

/** One fix, a second on, through the registered background task. No timer runs, as when locked. */
async function fixAt(spot: Spot, speed: number, course: number): Promise<void> {
  jest.setSystemTime(Date.now() + SECOND_MS);
  const { lat: latitude, lon: longitude } = at(spot);
  const coords = { latitude, longitude, accuracy: 5, speed, heading: course };
  await phone.deliver([{ timestamp: Date.now(), coords }]);
  for (let turns = 0; turns < 60; turns++) await Promise.resolve();
}

export const rider = {
  reset(): void {
    here = [0, 0];
    jest.setSystemTime(START_MS);
  },
  async go(to: Spot, speed: number): Promise<void> {
    const from = here;
    const seconds = Math.ceil(Math.hypot(to[0] - from[0], to[1] - from[1]) / speed);
    const course = bearingBetween(at(from), at(to));
    for (let second = 1; second <= seconds; second++) {
      const share = second / seconds;
      here = [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
      await fixAt(here, speed, course);
    }
  },
  async stand(seconds: number): Promise<void> {
    for (let second = 0; second < seconds; second++) await fixAt(here, 0, -1);
  },
  walkTo: (to: Spot) => rider.go(to, 1.3),
  rideTo: (eastM: number) => rider.go([eastM, LINE_NORTH_M], 9),
  /** To the stop, and there until the vehicle is due. */
  async reachStop(): Promise<void> {
    await rider.walkTo([0, LINE_NORTH_M]);
    await rider.stand(DEPARTS_S - (Date.now() - START_MS) / SECOND_MS);
  },
  async finish(): Promise<void> {
    await rider.rideTo(EXIT_EAST_M);
    await rider.stand(5);
    await rider.walkTo([EXIT_EAST_M, 400]);
  },
};

export async function startAndLock(
  startTrip: (itinerary: Itinerary) => Promise<boolean>,
  mode?: Mode,
): Promise<void> {
  expect(await startTrip(itineraryBy(mode))).toBe(true);
  await settle();
  phone.setAppState('background');
}

export const heard = (pattern: RegExp): string[] =>
  phone.spoken.filter((text) => pattern.test(text));
