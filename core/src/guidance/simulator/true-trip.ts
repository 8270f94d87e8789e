import type { Chance } from '../../chance/index.ts';
import { bearingAlong, movedBy, pointAlong, type MeasuredPath } from '../../geo/index.ts';
import type { Itinerary, Point, RideLeg, WalkLeg } from '../../model/index.ts';
import { SECOND_MS } from '../../time/index.ts';
import { isMetro, plannedMs } from '../legs.ts';
import { rideRouteOf } from '../ride/ride-route.ts';
import { plannedDeparture } from '../wait/departures.ts';
import { walkRouteOf } from '../walk/walk-route.ts';

/** Where the rider really is, once a second. */
export interface Moment extends Point {
  time: number;
  speed: number;
  course: number;
  legIndex: number;
  /** Along the leg's path, or null off it. */
  alongM: number | null;
  isUnderground: boolean;
}

export interface Traffic {
  /** Chances for each hop. */
  redLight: number;
  jam: number;
  maxLateSeconds: number;
  /** How much faster or slower than its timetable a train may run: 0.1 is 10%. */
  runningError: number;
}

/** The rider gets off at a call before their own and walks off at an angle to the road. */
export interface EarlyExit {
  legIndex: number;
  callIndex: number;
  degrees: number;
}

export interface TrueRide {
  legIndex: number;
  /** For each call reached, when the vehicle got there and when it pulled away. */
  reachedAt: number[];
  leftAt: number[];
  gotOffAt: number;
}

export interface TrueTrip {
  moments: Moment[];
  rides: TrueRide[];
}

export interface TripScript {
  traffic: Traffic;
  walkingSpeed: number;
  earlyExit?: EarlyExit;
}

const ACCELERATION = 1;
const STEPPING_OFF_SECONDS = 6;
const WALK_OFF_SECONDS = 90;
const LINGER_SECONDS = 90;
const STATION_STAIRS_SECONDS = 40;

class Journey {
  readonly moments: Moment[] = [];
  readonly chance: Chance;
  time: number;
  legIndex = 0;
  isUnderground = false;

  constructor(startsAt: number, chance: Chance) {
    this.time = startsAt;
    this.chance = chance;
  }

  be({ lat, lon }: Point, speed: number, course: number, alongM: number | null = null): void {
    const { time, legIndex, isUnderground } = this;
    this.moments.push({ time, lat, lon, speed, course, legIndex, alongM, isUnderground });
    this.time += SECOND_MS;
  }

  beOn(path: MeasuredPath, alongM: number, speed: number): void {
    this.be(pointAlong(path, alongM), speed, bearingAlong(path, alongM), alongM);
  }

  standOn(path: MeasuredPath, alongM: number, seconds: number): void {
    for (let second = 0; second < seconds; second++) this.beOn(path, alongM, 0);
  }

  /** From rest to rest. */
  drive(path: MeasuredPath, fromM: number, toM: number, topSpeed: number): void {
    for (let alongM = fromM, speed = 0; alongM < toM;) {
      const brakingSpeed = Math.sqrt(2 * ACCELERATION * (toM - alongM));
      speed = Math.min(topSpeed, speed + ACCELERATION, brakingSpeed);
      alongM = Math.min(toM, alongM + speed);
      this.beOn(path, alongM, speed);
    }
  }
}

function walk(journey: Journey, leg: WalkLeg, { walkingSpeed, traffic }: TripScript): void {
  const { path, steps } = walkRouteOf(leg);
  const kerbs = steps.filter(({ step }) => step.kind === 'crossing').map(({ atM }) => atM);
  for (let alongM = 0; alongM < path.lengthM; alongM += walkingSpeed) {
    const isAtKerb = kerbs.some((atM) => atM >= alongM && atM < alongM + walkingSpeed);
    if (isAtKerb && journey.chance.next() < traffic.redLight) {
      journey.standOn(path, alongM, journey.chance.between(5, 45));
    }
    journey.beOn(path, alongM, walkingSpeed);
  }
  journey.beOn(path, path.lengthM, 0);
}

/** The cruising speed that covers a hop in a time, or the nearest that a vehicle can do. */
function cruisingSpeed(metres: number, seconds: number): number {
  const slack = seconds ** 2 - (4 * metres) / ACCELERATION;
  const speed = (ACCELERATION * (seconds - Math.sqrt(Math.max(0, slack)))) / 2;
  return slack < 0 ? 25 : Math.min(25, speed);
}

function driveInTraffic(
  journey: Journey,
  path: MeasuredPath,
  fromM: number,
  toM: number,
  speed: number,
  traffic: Traffic,
): void {
  const { chance } = journey;
  let alongM = fromM;
  const driveTo = (endM: number, topSpeed: number) => {
    journey.drive(path, alongM, endM, topSpeed);
    alongM = endM;
  };
  if (chance.next() < traffic.jam) {
    // A quarter of jams start right at the stop, where a creeping bus is most like a walker.
    if (chance.next() > 0.25) driveTo(chance.between(alongM, toM), speed);
    const endM = Math.min(toM, alongM + chance.between(40, 250));
    const isSteady = chance.next() < 0.4;
    while (alongM < endM) {
      driveTo(
        isSteady ? endM : Math.min(endM, alongM + chance.between(5, 30)),
        chance.between(0.6, 2.4),
      );
      if (!isSteady) journey.standOn(path, alongM, chance.between(3, 30));
    }
  }
  if (chance.next() < traffic.redLight) {
    driveTo(chance.between(alongM, toM), speed);
    journey.standOn(path, alongM, chance.between(10, 90));
  }
  driveTo(toM, speed);
}

function ride(journey: Journey, leg: RideLeg, { traffic, earlyExit }: TripScript): TrueRide {
  const { chance, legIndex } = journey;
  const { path, callM, runMs } = rideRouteOf(leg);
  const isTrain = isMetro(leg);
  const lateMs = isTrain ? 0 : chance.between(0, traffic.maxLateSeconds) * SECOND_MS;
  const departures = [plannedDeparture(leg).at, ...(leg.laterDepartures ?? []).map(Date.parse)];
  if (isTrain && !journey.isUnderground && legIndex > 0) {
    journey.isUnderground = true;
    linger(journey, STATION_STAIRS_SECONDS / 2);
  }
  journey.isUnderground = isTrain;
  const readyAt = journey.time + 15 * SECOND_MS;
  const departsAt = departures.map((at) => at + lateMs).find((at) => at >= journey.time) ?? readyAt;
  journey.standOn(path, callM[0]!, (Math.max(departsAt, readyAt) - journey.time) / SECOND_MS);

  const pace = 1 + chance.between(-1, 1) * traffic.runningError;
  const lastCall = earlyExit?.legIndex === legIndex ? earlyExit.callIndex : leg.calls.length - 1;
  const reachedAt = [journey.time];
  const leftAt = [journey.time];
  for (let call = 1; call <= lastCall; call++) {
    const [fromM, toM] = [callM[call - 1]!, callM[call]!];
    const dwellSeconds = call === lastCall ? 0 : isTrain ? 20 : chance.between(8, 25);
    const dueAt = isTrain
      ? leftAt[0]! + pace * runMs[call]!
      : journey.time + runMs[call]! - runMs[call - 1]!;
    const speed = cruisingSpeed(
      toM - fromM,
      Math.max(1, (dueAt - journey.time) / SECOND_MS - dwellSeconds),
    );
    if (isTrain) journey.drive(path, fromM, toM, speed);
    else driveInTraffic(journey, path, fromM, toM, Math.max(6, Math.min(16, speed)), traffic);
    reachedAt.push(journey.time);
    journey.standOn(path, toM, dwellSeconds);
    leftAt.push(journey.time);
  }
  journey.standOn(path, callM[lastCall]!, STEPPING_OFF_SECONDS);
  return { legIndex, reachedAt, leftAt, gotOffAt: journey.time };
}

function walkOff(journey: Journey, degrees: number, speed: number): void {
  const from = journey.moments[journey.moments.length - 1]!;
  const course = (from.course + degrees + 360) % 360;
  const radians = (course * Math.PI) / 180;
  for (let second = 1; second <= WALK_OFF_SECONDS; second++) {
    const metres = speed * second;
    journey.be(
      movedBy(from, metres * Math.sin(radians), metres * Math.cos(radians)),
      speed,
      course,
    );
  }
}

function linger(journey: Journey, seconds: number): void {
  const last = journey.moments[journey.moments.length - 1]!;
  for (let second = 0; second < seconds; second++) journey.be(last, 0, last.course);
}

export function trueTrip(itinerary: Itinerary, script: TripScript, chance: Chance): TrueTrip {
  const { legs } = itinerary;
  const journey = new Journey(Date.parse(legs[0]!.departAt), chance);
  const rides: TrueRide[] = [];
  for (const [index, leg] of legs.entries()) {
    journey.legIndex = index;
    if (leg.type === 'ride') {
      rides.push(ride(journey, leg, script));
      if (script.earlyExit?.legIndex !== index) continue;
      walkOff(journey, script.earlyExit.degrees, script.walkingSpeed);
      return { moments: journey.moments, rides };
    }
    const staysDown = isMetro(legs[index + 1]) && !leg.fromDoorway;
    if (journey.isUnderground && !staysDown) {
      linger(journey, Math.min(STATION_STAIRS_SECONDS, plannedMs(leg) / SECOND_MS));
      journey.isUnderground = false;
    }
    walk(journey, leg, script);
  }
  journey.isUnderground = false;
  linger(journey, LINGER_SECONDS);
  return { moments: journey.moments, rides };
}

export const CLEAR_ROADS: Traffic = { redLight: 0, jam: 0, maxLateSeconds: 0, runningError: 0 };
