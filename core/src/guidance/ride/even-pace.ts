import { metresBetween } from '../../geo/index.ts';
import { secondsBetween, slowSeconds, trailBefore } from '../sensing/motion.ts';
import type { Motion, Sample } from '../state.ts';
import {
  mean,
  NET_MOVEMENT_M,
  ON_FOOT_FIX_M,
  ON_FOOT_SECONDS,
  scatterAbout,
  slowTrail,
} from './on-foot.ts';

// Along the road, only the rhythm tells a walker from a queue: a queue moves up by a few vehicle
// lengths and halts, and a walker keeps going.

const USUAL_PACE = { slowest: 0.7, fastest: 1.8 };
const POSSIBLE_PACE = { ...USUAL_PACE, slowest: 0.5 };
/** Further than a queue moves up in one go. */
const STRETCH_M = 31;
/** The least that is watched. Positions hide a short halt that speed readings show. */
const STRETCH_SECONDS = { seen: 12, readings: 21, positions: 33 };
const SPEED_SCATTER = 0.4;
const STANDING_SPEED = 0.35;
/** In multiples of the accuracy: how far a standing fix drifts, and a walker falls short of the readings. */
const ERRORS = { drift: 2, shortfall: 1.5 };
const SPURT_SPEED = 3;
const LAG_SHARE = 0.3;
const EVEN = { stepSeconds: 9, share: 0.3 };

export interface Stretch {
  from: Sample;
  /** At a usual pace and plainly without halts. If not, it is only possible that it was walked. */
  isEven: boolean;
}

const isWithin = ({ slowest, fastest }: typeof USUAL_PACE, speed: number) =>
  speed >= slowest && speed <= fastest;
const speedBetween = (from: Sample, to: Sample) =>
  metresBetween(from, to) / secondsBetween(from, to);
/** A reading of 0 may mean unknown. */
const speedsOf = (trail: Sample[]) => trail.flatMap(({ speed }) => speed || []);

const showsHalt = (trail: Sample[], pace: number): boolean =>
  speedsOf(trail).some((speed) => speed < Math.min(STANDING_SPEED, pace / 3));

/** No few seconds of it were covered much faster or slower than the whole. */
function movesEvenly(trail: Sample[], last: Sample): boolean {
  const pace = speedBetween(trail[0]!, last);
  return (
    isWithin(USUAL_PACE, pace) &&
    trail.every((sample) => {
      const before = trailBefore(trail, sample, EVEN.stepSeconds);
      return !before || Math.abs(speedBetween(before, sample) / pace - 1) <= EVEN.share;
    })
  );
}

function stretchByReadings(trail: Sample[], last: Sample, pace: number): Stretch | null {
  const from = trail[0]!;
  const speeds = speedsOf(trail);
  const shortM = pace * secondsBetween(from, last) - metresBetween(from, last);
  const isSteady =
    scatterAbout(pace, speeds) <= SPEED_SCATTER && shortM <= ERRORS.shortfall * last.accuracy;
  if (!isSteady || !isWithin(POSSIBLE_PACE, pace) || showsHalt(trail, pace)) return null;
  const isFullyRead = speeds.length >= 0.85 * trail.length && isWithin(USUAL_PACE, pace);
  return { from, isEven: isFullyRead || movesEvenly(trail, last) };
}

function stretchByPositions(trail: Sample[], last: Sample): Stretch | null {
  const from = trail[0]!;
  const [metres, pace] = [metresBetween(from, last), speedBetween(from, last)];
  const isBeyondDrift = metres >= Math.max(NET_MOVEMENT_M, ERRORS.drift * last.accuracy);
  if (!isBeyondDrift || !isWithin(POSSIBLE_PACE, pace) || showsHalt(trail, pace)) return null;
  const leads = trail.map(
    (sample) => metresBetween(from, sample) - pace * secondsBetween(from, sample),
  );
  // A vehicle that stands and then pulls away lags far behind its own average.
  const keepsUp =
    Math.max(...leads) <= last.accuracy &&
    -Math.min(...leads) <= Math.min(last.accuracy, LAG_SHARE * metres);
  return keepsUp ? { from, isEven: metres >= STRETCH_M && movesEvenly(trail, last) } : null;
}

/**
 * The last half minute or so, if it was covered at walking pace with no sign of a halt or a spurt.
 * The seconds since the last fix count towards it, so that a gap does not keep a walker waiting.
 */
export function walkedStretch(motion: Motion, unseenSeconds: number): Stretch | null {
  const { last } = motion;
  if (!last || last.accuracy > ON_FOOT_FIX_M || (motion.speed ?? 0) > SPURT_SPEED) return null;
  if (slowSeconds(motion) + unseenSeconds < ON_FOOT_SECONDS) return null;
  const all = slowTrail(motion, last);
  const lastSeconds = (seconds: number) => {
    const from = trailBefore(all, last, Math.max(STRETCH_SECONDS.seen, seconds - unseenSeconds));
    return from ? all.slice(all.indexOf(from)) : null;
  };

  const recent = lastSeconds(STRETCH_SECONDS.readings);
  if (!recent) return null;
  const speeds = speedsOf(recent);
  const pace = speeds.length >= Math.max(3, 0.4 * recent.length) ? mean(speeds) : null;
  const seconds = pace ? Math.max(STRETCH_SECONDS.readings, STRETCH_M / pace) : Infinity;
  const trail = lastSeconds(Math.min(seconds, STRETCH_SECONDS.positions));
  return trail && (pace ? stretchByReadings(trail, last, pace) : stretchByPositions(trail, last));
}
