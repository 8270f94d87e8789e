import { metresBetween } from '../../geo/index.ts';
import { secondsBetween, slowSeconds, trailBefore } from '../sensing/motion.ts';
import type { Motion, Sample } from '../state.ts';
import { GOOD_FIX_M, mean, slowTrail } from './on-foot.ts';

// Along the road, only the rhythm tells a walker from a queue: a queue moves up by a few vehicle
// lengths and halts, and a walker keeps going.

const USUAL_PACE = { slowest: 0.7, fastest: 1.8 };
const POSSIBLE_PACE = { ...USUAL_PACE, slowest: 0.5 };
/** Further than a queue moves up in one go. */
const STRETCH_M = 33;
/** Positions hide a short halt that speed readings show, so they are watched for longer. */
const STRETCH_SECONDS = { readings: 30, positions: 39, longest: 45 };
const SPEED_SCATTER = 0.55;
const STANDING_SPEED = 0.4;
const EVEN = { stepSeconds: 9, share: 0.3 };
const ROUGHLY_EVEN = { stepSeconds: 18, share: 0.5 };

export interface Stretch {
  from: Sample;
  /** At a usual pace and plainly without halts. If not, it is only possible that it was walked. */
  isEven: boolean;
}

const isWithin = ({ slowest, fastest }: typeof USUAL_PACE, speed: number) =>
  speed >= slowest && speed <= fastest;
const speedBetween = (from: Sample, to: Sample) =>
  metresBetween(from, to) / secondsBetween(from, to);
const speedsOf = (trail: Sample[]) => trail.flatMap(({ speed }) => speed || []);

function lastSeconds(trail: Sample[], last: Sample, seconds: number): Sample[] | null {
  const from = trailBefore(trail, last, seconds);
  return from ? trail.slice(trail.indexOf(from)) : null;
}

function stretchByReadings(all: Sample[], last: Sample, recent: Sample[]): Stretch | null {
  const pace = mean(speedsOf(recent));
  const seconds = Math.max(STRETCH_SECONDS.readings, STRETCH_M / pace);
  const trail = lastSeconds(all, last, Math.min(seconds, STRETCH_SECONDS.longest));
  if (!trail || !isWithin(POSSIBLE_PACE, pace)) return null;
  const from = trail[0]!;
  const hasGoneThatFar = metresBetween(from, last) >= 0.6 * pace * secondsBetween(from, last);
  const speeds = speedsOf(trail);
  const isSteady = speeds.every((speed) => Math.abs(speed - pace) <= SPEED_SCATTER);
  // A reading of 0 may mean unknown, but at either end it may as well be the halt.
  if (!hasGoneThatFar || !isSteady || from.speed === 0 || last.speed === 0) return null;
  const mayHaveHalted = trail.some(({ speed }) => speed !== null && speed < STANDING_SPEED);
  const showsNoHalt =
    (!mayHaveHalted && speeds.length >= 0.85 * trail.length) || movesEvenly(trail, last);
  return { from, isEven: showsNoHalt && isWithin(USUAL_PACE, pace) };
}

/** The furthest that a few seconds' speed strays from that of the whole, as a share of it. */
function unevenness(trail: Sample[], last: Sample, stepSeconds: number): number {
  const pace = speedBetween(trail[0]!, last);
  const strays = trail.map((sample) => {
    const before = trailBefore(trail, sample, stepSeconds);
    return before ? Math.abs(speedBetween(before, sample) / pace - 1) : 0;
  });
  return Math.max(...strays);
}

const movesEvenly = (trail: Sample[], last: Sample): boolean =>
  isWithin(USUAL_PACE, speedBetween(trail[0]!, last)) &&
  unevenness(trail, last, EVEN.stepSeconds) <= EVEN.share;

function stretchByPositions(all: Sample[], last: Sample): Stretch | null {
  const trail = lastSeconds(all, last, STRETCH_SECONDS.positions);
  if (!trail || !isWithin(POSSIBLE_PACE, speedBetween(trail[0]!, last))) return null;
  if (unevenness(trail, last, ROUGHLY_EVEN.stepSeconds) > ROUGHLY_EVEN.share) return null;
  const from = trail[0]!;
  return { from, isEven: metresBetween(from, last) >= STRETCH_M && movesEvenly(trail, last) };
}

/** The last half minute or so, if it was covered at walking pace with no sign of a halt or a spurt. */
export function walkedStretch(motion: Motion): Stretch | null {
  const { last } = motion;
  if (!last || last.accuracy > GOOD_FIX_M || slowSeconds(motion) < STRETCH_SECONDS.readings)
    return null;
  const all = slowTrail(motion, last);
  const recent = lastSeconds(all, last, STRETCH_SECONDS.readings);
  if (!recent) return null;
  return speedsOf(recent).length >= Math.max(3, 0.4 * recent.length)
    ? stretchByReadings(all, last, recent)
    : stretchByPositions(all, last);
}
