import { bearingAlong, bearingBetween, metresBetween, turnBetween } from '../../geo/index.ts';
import { secondsBetween, slowSeconds, WALKING_LIMIT } from '../sensing/motion.ts';
import { likeliestM } from '../sensing/track.ts';
import type { Motion, Sample } from '../state.ts';
import type { Riding } from './ride-messages.ts';
import { OFF_LINE_M, rideRouteOf } from './ride-route.ts';

// A bus at a light drifts, and a bus in a jam creeps at walking pace. What neither does is go
// sideways or backwards, so that is the evidence for a rider on foot.

const NET_MOVEMENT_M = 20;
const GOOD_FIX_M = 30;
const SLOWEST_WALK = 0.5;
/** Fixes that run further off the drawn line than this show that it is not the road. */
const LINE_IS_ROAD_M = 30;
const ROAD_MEMORY_SECONDS = 120;

const slowTrail = ({ trail, slowSince, last }: Motion): Sample[] =>
  slowSince === null || !last
    ? []
    : [...trail.filter(({ time }) => time >= slowSince && time < last.time), last];

/** What the receiver's own speeds, which do not drift with its positions, say of the last while. */
function paceOf(trail: Sample[], last: Sample): 'walking' | 'standing' | 'unknown' {
  const speeds = trail
    .filter((sample) => secondsBetween(sample, last) <= 20)
    .flatMap(({ speed }) => (speed ? [speed] : []));
  if (speeds.length < 3) return 'unknown';
  const walking = speeds.filter((speed) => speed >= SLOWEST_WALK && speed <= WALKING_LIMIT);
  if (walking.length >= 0.8 * speeds.length) return 'walking';
  return walking.length <= 0.4 * speeds.length ? 'standing' : 'unknown';
}

/** The receiver's own courses: do they follow a bearing, or clearly not? */
function followsBearing(trail: Sample[], bearing: number): boolean | null {
  const turns = trail
    .slice(-6)
    .flatMap(({ speed, course }) =>
      (speed ?? 0) >= SLOWEST_WALK && course !== null ? [turnBetween(bearing, course)] : [],
    );
  if (turns.length < 3) return null;
  const radians = Math.PI / 180;
  const sum = (part: (angle: number) => number) =>
    turns.reduce((total, turn) => total + part(turn * radians), 0);
  return Math.abs(Math.atan2(sum(Math.sin), sum(Math.cos))) < 25 * radians;
}

/** The rider has walked off the vehicle's road, or back along it, for at least some seconds. */
export function hasWalkedAway(motion: Motion, { leg, phase }: Riding, seconds: number): boolean {
  if (slowSeconds(motion) < seconds) return false;
  const trail = slowTrail(motion);
  const [first, last] = [trail[0]!, trail[trail.length - 1]!];
  const accuracyM = trail.reduce((sum, { accuracy }) => sum + accuracy, 0) / trail.length;
  const pace = paceOf(trail, last);
  if (Math.max(accuracyM, last.accuracy) > GOOD_FIX_M || pace === 'standing') return false;

  const { path, isChord } = rideRouteOf(leg);
  const alongM = likeliestM(phase.track);
  const isLineTheRoad = phase.usualOffM <= (isChord[phase.leftCall] ? 0.5 : 1) * LINE_IS_ROAD_M;
  const road = isLineTheRoad ? bearingAlong(path, alongM) : phase.vehicleCourse;
  if (road === null) return false;
  const follows = followsBearing(trail, road);
  const isPlainlyWalking = pace === 'walking' && follows === false;
  const noiseM = Math.max(accuracyM, isLineTheRoad ? 1.5 * phase.usualOffM : 0);
  const neededM = Math.max(NET_MOVEMENT_M, (isPlainlyWalking ? 1 : 3) * noiseM);
  const movedM = metresBetween(first, last);
  if (movedM < neededM) return false;

  const offM = phase.track.offM ?? OFF_LINE_M;
  const turn = Math.abs(turnBetween(road, bearingBetween(first, last)));
  if (!isLineTheRoad) {
    // The road may bend anywhere, so only a clear turn soon after the halt counts.
    const isSoon = slowSeconds(motion) <= ROAD_MEMORY_SECONDS;
    return isSoon && phase.slowSpell !== 'slowed' && follows !== true && turn > 45;
  }
  const awayM = Math.hypot(
    Math.max(0, offM - phase.usualOffM),
    turn > 90 ? Math.min(movedM, Math.max(0, phase.passedM - alongM)) : 0,
  );
  return awayM >= (isPlainlyWalking ? neededM / 2 : follows ? 2 * neededM : neededM);
}

/** Steady walking pace, in any direction. */
export function keepsWalkingPace(motion: Motion, seconds: number): boolean {
  if (slowSeconds(motion) < seconds) return false;
  const last = motion.last!;
  const trail = slowTrail(motion).filter((sample) => secondsBetween(sample, last) <= seconds);
  const first = trail[0]!;
  const pace = paceOf(trail, last);
  const neededM = Math.max(NET_MOVEMENT_M, (pace === 'walking' ? 1 : 2) * last.accuracy);
  return (
    pace !== 'standing' && last.accuracy <= GOOD_FIX_M && metresBetween(first, last) >= neededM
  );
}
