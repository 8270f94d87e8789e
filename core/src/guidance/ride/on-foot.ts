import {
  bearingBetween,
  intervalAt,
  metresBetween,
  turnBetween,
  type MeasuredPath,
} from '../../geo/index.ts';
import { secondsBetween, slowSeconds, trailBefore, WALKING_LIMIT } from '../sensing/motion.ts';
import { likeliestM } from '../sensing/track.ts';
import type { Motion, Sample } from '../state.ts';
import type { Riding } from './ride-messages.ts';
import { OFF_LINE_M, rideRouteOf } from './ride-route.ts';

// A bus at a light drifts, and a bus in a jam creeps at walking pace. What neither does is go
// sideways or backwards, so that is the surest evidence for a rider on foot.

export const ON_FOOT_SECONDS = 30;
export const NET_MOVEMENT_M = 20;
/** The worst fix that can show a rider walking. */
export const ON_FOOT_FIX_M = 30;
const SLOWEST_WALK = 0.5;
const RECENT_SECONDS = 24;
/** Fixes that run further off the drawn line than this show that it is not the road. */
const LINE_IS_ROAD_M = { shaped: 30, chord: 15 };
/** With no shape, the last course says which way the road runs only for this long. */
const ROAD_MEMORY_SECONDS = 75;
/** Metres a second away from the road's direction, which a vehicle's readings do not keep up. */
const STRAYING_SPEED = 0.4;
/** How many times its accuracy a standing vehicle's fix may drift, once in thousands of trips. */
const DRIFT = { atStop: 3.2, elsewhere: 3.8 };

export const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

export const scatterAbout = (centre: number, values: number[]) =>
  Math.sqrt(mean(values.map((value) => (value - centre) ** 2)));

export const slowTrail = ({ trail, slowSince }: Motion, last: Sample): Sample[] => [
  ...trail.filter(({ time }) => time >= (slowSince ?? Infinity) && time < last.time),
  last,
];

/** The receiver's own speeds and courses do not drift with its positions. A 0 may mean unknown. */
const readingsOf = (trail: Sample[], last: Sample) =>
  trail.flatMap(({ time, speed, course }) =>
    speed && secondsBetween({ time }, last) <= RECENT_SECONDS ? [{ speed, course }] : [],
  );

function paceOf(trail: Sample[], last: Sample): 'walking' | 'standing' | 'unknown' {
  const readings = readingsOf(trail, last);
  const walking = readings.filter(({ speed }) => speed >= SLOWEST_WALK && speed <= WALKING_LIMIT);
  if (readings.length >= 3 && walking.length >= 0.8 * readings.length) return 'walking';
  return readings.length >= 2 && walking.length <= 0.4 * readings.length ? 'standing' : 'unknown';
}

/** How fast the readings surely lead sideways from a road or back along it, at whichever bend fits best. */
function strayingSpeed(trail: Sample[], last: Sample, roadBearings: number[]): number | null {
  const readings = readingsOf(trail, last).filter(({ course }) => course !== null);
  if (readings.length < 4) return null;
  const angles = readings.map(({ course }) =>
    roadBearings
      .map((road) => turnBetween(road, course!))
      .reduce((a, b) => (Math.abs(b) < Math.abs(a) ? b : a)),
  );
  const parts = (wave: (radians: number) => number) =>
    readings.map(({ speed }, index) => speed * wave((angles[index]! * Math.PI) / 180));
  const sideways = parts(Math.sin);
  // The scatter of a few readings is itself unsure, so they are doubted more.
  const others = readings.length - 1;
  const doubt = ((2 + 6 / others) * scatterAbout(mean(sideways), sideways)) / Math.sqrt(others);
  return Math.hypot(mean(sideways), Math.min(0, mean(parts(Math.cos)))) - doubt;
}

/** Every way that the road runs between two places along it. */
function bearingsBetween({ points, atM }: MeasuredPath, fromM: number, toM: number): number[] {
  const bends = points.slice(intervalAt(atM, fromM), intervalAt(atM, toM) + 2);
  return bends.slice(1).map((point, index) => bearingBetween(bends[index]!, point));
}

/** Net movement, without whatever the last fix alone leapt. */
function steadyMovementM(trail: Sample[], last: Sample): number {
  const first = trail[0]!;
  const earlier = trailBefore(trail, last, 3) ?? first;
  const walkedM = metresBetween(first, earlier) + WALKING_LIMIT * secondsBetween(earlier, last);
  return Math.min(metresBetween(first, last), walkedM);
}

/** The rider has walked off the vehicle's road, or back along it, for at least some seconds. */
export function hasWalkedAway(motion: Motion, { leg, phase }: Riding, seconds: number): boolean {
  const { last } = motion;
  if (!last || slowSeconds(motion) < seconds) return false;
  const trail = slowTrail(motion, last);
  const movedM = steadyMovementM(trail, last);
  const hasLeapt = metresBetween(trail[0]!, last) - movedM > last.accuracy;
  if (movedM < NET_MOVEMENT_M || hasLeapt) return false;
  const accuracyM = mean(trail.map(({ accuracy }) => accuracy));
  const pace = paceOf(trail, last);
  if (Math.max(accuracyM, last.accuracy) > ON_FOOT_FIX_M || pace === 'standing') return false;

  const { path, hasShape } = rideRouteOf(leg);
  const alongM = likeliestM(phase.track);
  const heading = bearingBetween(trail[0]!, last);
  // Where the road is unknown, a jam round any bend would look like a rider walking off.
  if (phase.usualOffM > LINE_IS_ROAD_M[hasShape ? 'shaped' : 'chord']) return false;
  if (!hasShape) {
    const { vehicleCourse } = phase;
    const hasTurnedOff =
      vehicleCourse === null || Math.abs(turnBetween(vehicleCourse, heading)) > 45;
    if (!hasTurnedOff || slowSeconds(motion) > ROAD_MEMORY_SECONDS) return false;
  }

  const roads = bearingsBetween(path, alongM - movedM, alongM + Math.max(15, 1.5 * accuracyM));
  const isBackwards = roads.some((road) => Math.abs(turnBetween(road, heading)) > 90);
  // A phone that overstates its accuracy gives itself away while the vehicle is moving.
  const noiseM = Math.max(accuracyM, 1.9 * phase.usualOffM);
  const awayM = Math.hypot(
    Math.min(movedM, phase.track.offM ?? OFF_LINE_M),
    isBackwards ? Math.max(0, Math.min(movedM, phase.passedM - alongM) - noiseM) : 0,
  );

  const straying = strayingSpeed(trail, last, roads);
  // Doors open at stops, so less evidence is needed there.
  const isFromStop = phase.haltedCall !== null;
  const isPlain = isFromStop && pace === 'walking' && (straying ?? 0) >= STRAYING_SPEED;
  if (isPlain) return awayM >= Math.max(NET_MOVEMENT_M / 2, noiseM);
  return awayM >= Math.max(NET_MOVEMENT_M, (isFromStop ? DRIFT.atStop : DRIFT.elsewhere) * noiseM);
}

/** Steady walking pace, in any direction. */
export function keepsWalkingPace(motion: Motion, seconds: number): boolean {
  const { last } = motion;
  if (!last || last.accuracy > ON_FOOT_FIX_M || slowSeconds(motion) < seconds) return false;
  const all = slowTrail(motion, last);
  const trail = all.slice(all.indexOf(trailBefore(all, last, seconds) ?? all[0]!));
  const pace = paceOf(trail, last);
  const hasReadings = readingsOf(trail, last).length >= 4;
  if (pace === 'standing' || (hasReadings && pace !== 'walking')) return false;
  const neededM = hasReadings
    ? 0.75 * NET_MOVEMENT_M
    : Math.max(NET_MOVEMENT_M, 2.2 * last.accuracy);
  return steadyMovementM(trail, last) >= neededM;
}
