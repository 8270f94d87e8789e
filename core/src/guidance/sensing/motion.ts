import { bearingBetween, metresBetween } from '../../geo/index.ts';
import { SECOND_MS } from '../../time/index.ts';
import type { Fix } from '../events.ts';
import type { Motion, Sample } from '../state.ts';

/** Metres a second. Anything faster is not a person on foot. */
export const WALKING_LIMIT = 2.5;
/** Below this a receiver's course is noise. */
const STEERING_SPEED = 0.4;
const VEHICLE_SPEED = 3.5;
const TOP_SPEED = 50;
const ASSUMED_ACCURACY_M = 12;
const GAP_SECONDS = 10;
/** Longer than a jump in the fixes lasts. */
const CARRIED_SECONDS = 12;
const TRAIL_STEP_SECONDS = 3;
const TRAIL_SECONDS = 48;
/** Speed from positions needs this long a base, or it is mostly noise. */
const BASE_SECONDS = 6;

/** By the kind of jump. A false place tends to stand still, and a far one can strand a rider. */
const DOUBT_SECONDS = { small: 3, moving: 15, still: 30, far: 45 };

export const NO_MOTION: Motion = {
  last: null,
  beforeLast: null,
  jitterM: 0,
  trail: [],
  agreedSince: 0,
  jumpedAt: null,
  outage: null,
  doubted: null,
  speed: null,
  course: null,
  fastSince: null,
  slowSince: null,
  isRiding: false,
};

export const secondsBetween = (from: { time: number }, to: { time: number }): number =>
  (to.time - from.time) / SECOND_MS;

const within = (value: number | null | undefined, low: number, high: number) =>
  typeof value === 'number' && value >= low && value <= high ? value : null;

/** A speed of 0 is kept for now: on Android it can mean either standing or unknown. */
export const sampleOf = (fix: Fix): Sample => ({
  time: fix.time,
  lat: Math.round(fix.lat * 1e6) / 1e6,
  lon: Math.round(fix.lon * 1e6) / 1e6,
  accuracy: within(fix.accuracy, Number.MIN_VALUE, Infinity) ?? ASSUMED_ACCURACY_M,
  speed: within(fix.speed, 0, TOP_SPEED),
  course: within(fix.course, Number.MIN_VALUE, 360),
});

function canFollow(from: Sample, to: Sample, knownSpeed: number | null): boolean {
  const seconds = secondsBetween(from, to);
  const speed = Math.max(knownSpeed ?? TOP_SPEED / 2, to.speed ?? 0) + 5 + 2 * seconds;
  const slackM = 25 + from.accuracy + Math.min(to.accuracy, 2 * from.accuracy);
  return metresBetween(from, to) <= Math.min(TOP_SPEED, speed) * seconds + slackM;
}

/** How long fixes must insist on a new place: never longer than the old one was believed. */
function secondsToConvince(motion: Motion, last: Sample, first: Sample, sample: Sample): number {
  if (canFollow(last, first, motion.speed) || sample.accuracy * 2.5 <= last.accuracy) return 0;
  const jumpM = metresBetween(last, first);
  const isMoving = metresBetween(first, sample) > 40;
  const { small, moving, still, far } = DOUBT_SECONDS;
  const seconds = jumpM > 400 ? far : jumpM < 80 ? small : isMoving ? moving : still;
  return Math.min((last.time - motion.agreedSince) / SECOND_MS, seconds);
}

/** The motion after a fix. If the fix is not believed, `last` stays as it was. */
export function withSample(motion: Motion, claimed: Sample): Motion {
  const { last, doubted, jitterM } = motion;
  const sample = { ...claimed, accuracy: Math.max(claimed.accuracy, Math.round(jitterM / 2)) };
  if (!last) return believed({ ...motion, agreedSince: sample.time }, sample);
  if (sample.time <= (doubted?.last ?? last).time) return motion;

  const isAfterGap = secondsBetween(last, sample) >= GAP_SECONDS;
  const outage = isAfterGap
    ? { endedAt: sample.time, seconds: secondsBetween(last, sample) }
    : motion.outage;
  const joinsDoubted =
    doubted !== null &&
    secondsBetween(doubted.last, sample) <= 1.5 * GAP_SECONDS &&
    canFollow(doubted.last, sample, doubted.last.speed || null) &&
    metresBetween(doubted.last, sample) < metresBetween(last, sample);
  if (!joinsDoubted && canFollow(last, sample, motion.speed)) {
    // A receiver's first fix after an outage is its worst, and the next is a second away.
    const wasSteady = motion.trail.length > TRAIL_SECONDS / (2 * TRAIL_STEP_SECONDS);
    const isNewPlace = isAfterGap && metresBetween(last, sample) > 100;
    if (isNewPlace && wasSteady && !doubted) {
      return { ...motion, doubted: { first: sample, last: sample } };
    }
    const agreedSince = isNewPlace ? sample.time - BASE_SECONDS * SECOND_MS : motion.agreedSince;
    return believed({ ...motion, agreedSince, outage }, sample);
  }

  const first = joinsDoubted ? doubted.first : sample;
  if (secondsBetween(first, sample) < secondsToConvince(motion, last, first, sample)) {
    return { ...motion, doubted: { first, last: sample } };
  }
  const jumpedAt = canFollow(last, first, motion.speed) ? motion.jumpedAt : sample.time;
  const trail = first === sample ? [] : [first];
  return believed(
    { ...NO_MOTION, jitterM, trail, agreedSince: first.time, jumpedAt, outage },
    sample,
  );
}

/** The newest fix of the trail that is at least some seconds older than a moment. */
export function trailBefore(trail: Sample[], now: Sample, seconds: number): Sample | undefined {
  for (let index = trail.length - 1; index >= 0; index--) {
    if (secondsBetween(trail[index]!, now) >= seconds) return trail[index];
  }
  return undefined;
}

/** The speed between two fixes that their errors cannot explain away. */
const leastSpeed = (from: Sample, to: Sample, errors = 1.5): number =>
  (metresBetween(from, to) - errors * Math.max(from.accuracy, to.accuracy)) /
  Math.max(1, secondsBetween(from, to));

/** A zero is a real standstill only if it follows real readings and the positions agree. */
function speedReading({ last }: Motion, sample: Sample, base: Sample | undefined): number | null {
  if (sample.speed !== 0) return sample.speed;
  if (!last || last.speed === null) return null;
  if (secondsBetween(last, sample) >= BASE_SECONDS) return last.speed > 0 ? 0 : null;
  const isMoving = last.speed === 0 && base && leastSpeed(base, sample, 2) > 2 * WALKING_LIMIT;
  return last.speed < 2 * WALKING_LIMIT && !isMoving ? 0 : null;
}

/** Where the rider was some metres ago, if that was since a moment and they have not just drifted. */
export function lastStride(
  trail: Sample[],
  now: Sample,
  metres: number,
  since: number | null,
): Sample | null {
  for (let index = trail.length - 1; index >= 0; index--) {
    const from = trail[index]!;
    if (since !== null && from.time < since) break;
    const movedM = metresBetween(from, now);
    if (movedM >= metres) return movedM >= 0.6 * secondsBetween(from, now) ? from : null;
  }
  return null;
}

/** On foot, a reading of a moment ago is truer than positions, which drift while the rider stands. */
function courseOf(motion: Motion, sample: Sample, slowSince: number | null): number | null {
  const { trail, last, beforeLast } = motion;
  const isRecent = ({ time }: Sample) =>
    slowSince !== null && time >= slowSince && secondsBetween({ time }, sample) <= BASE_SECONDS;
  const read = sample.speed
    ? sample
    : [last, beforeLast, trail[trail.length - 1]].find((each) => each?.speed && isRecent(each));
  if (read ? read.speed! < STEERING_SPEED : sample.speed === 0) return null;
  if (read && read.course !== null) return read.course;
  const from = lastStride(trail, sample, Math.max(8, 1.5 * sample.accuracy), slowSince);
  return from && bearingBetween(from, sample);
}

/** Phones overstate their accuracy. How far each fix lands from where the last two pointed does not. */
function jitterAfter({ last, beforeLast, jitterM, fastSince }: Motion, sample: Sample): number {
  if (!last || !beforeLast) return jitterM;
  const seconds = secondsBetween(last, sample);
  const share = seconds / secondsBetween(beforeLast, last);
  // Over a longer step, a vehicle's own turns and braking would count as error.
  if (seconds > (fastSince === null ? BASE_SECONDS : 2) || Math.abs(share - 1) > 0.5)
    return jitterM;
  const missM = metresBetween(sample, {
    lat: last.lat + share * (last.lat - beforeLast.lat),
    lon: last.lon + share * (last.lon - beforeLast.lon),
  });
  return jitterM + 0.05 * (Math.min(missM, 60) - jitterM);
}

function believed(motion: Motion, raw: Sample): Motion {
  const base = trailBefore(motion.trail, raw, BASE_SECONDS) ?? motion.trail[0];
  const sample = { ...raw, speed: speedReading(motion, raw, base) };
  const baseSeconds = base ? secondsBetween(base, sample) : 0;
  const derived = base ? metresBetween(base, sample) / baseSeconds : null;
  const reading = sample.speed;
  const earlierReading = motion.last?.speed ?? null;
  const isSparse = !motion.last || secondsBetween(motion.last, sample) >= BASE_SECONDS;

  // One high reading in a walk is a swinging arm; a vehicle gives two, or covers the ground.
  const coversGround = base !== undefined && leastSpeed(base, sample) > WALKING_LIMIT;
  const isFast =
    reading === null
      ? coversGround
      : reading > WALKING_LIMIT &&
        ((earlierReading ?? 0) > WALKING_LIMIT || coversGround || isSparse);
  const fastSince = isFast ? (motion.fastSince ?? sample.time) : null;
  const isRiding =
    fastSince !== null &&
    ((reading ?? 0) > VEHICLE_SPEED ||
      sample.time - fastSince > (BASE_SECONDS + TRAIL_STEP_SECONDS) * SECOND_MS ||
      (base !== undefined && leastSpeed(base, sample, 5) > WALKING_LIMIT));

  const slowSince = isFast ? null : (motion.slowSince ?? sample.time);

  const kept = motion.trail.filter((old) => secondsBetween(old, sample) <= TRAIL_SECONDS);
  const newest = kept[kept.length - 1];
  const isDue = !newest || secondsBetween(newest, sample) >= TRAIL_STEP_SECONDS;
  return {
    ...motion,
    last: sample,
    beforeLast: motion.last,
    jitterM: jitterAfter(motion, sample),
    trail: isDue ? [...kept, sample] : kept,
    doubted: null,
    speed: reading ?? derived,
    course: courseOf(motion, sample, slowSince),
    fastSince,
    slowSince,
    isRiding,
  };
}

/** Vehicle speed that is not one displaced fix, or a false place that then stands still. */
export function isBeingCarried({
  isRiding,
  last,
  beforeLast,
  fastSince,
  jumpedAt,
}: Motion): boolean {
  if (!isRiding || !last || jumpedAt === last.time) return false;
  if (last.speed !== null) return true;
  return (
    fastSince !== last.time &&
    beforeLast !== null &&
    leastSpeed(beforeLast, last, 0) > VEHICLE_SPEED
  );
}

export const isSurelyCarried = (motion: Motion): boolean =>
  isBeingCarried(motion) &&
  secondsBetween({ time: motion.fastSince! }, motion.last!) >= CARRIED_SECONDS;

/** How long the fixes have shown nothing above walking pace. */
export const slowSeconds = ({ last, slowSince }: Motion): number =>
  last && slowSince !== null ? (last.time - slowSince) / SECOND_MS : 0;

/** The rider has stayed in one place, as far as fixes of this accuracy can tell. */
export function hasStoodFor({ last, trail }: Motion, seconds: number): boolean {
  const from = last && trailBefore(trail, last, seconds);
  return Boolean(
    last && from && metresBetween(from, last) < Math.min(0.5 * seconds, last.accuracy),
  );
}

/** The length of a gap in the fixes that ended within the last seconds, or 0. */
export const recentOutageSeconds = ({ last, outage }: Motion, withinSeconds: number): number =>
  last && outage && last.time - outage.endedAt <= withinSeconds * SECOND_MS ? outage.seconds : 0;
