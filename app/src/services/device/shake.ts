import type { Unsubscribe, Vector } from './abilities';
import { motion } from './motion';
import { dot, easedTowards, lengthOf, minus } from './vector';

const STROKE_G = 1.4;
const STROKES = 4;
const MAX_STROKE_GAP_MS = 300;
const COOLDOWN_MS = 3000;
const GRAVITY_SHARE = 0.05;

/**
 * A shake is several hard strokes, each quickly against the one before. A footstep or a pothole
 * can hit harder, but only one way: nothing but a hand pulls a phone down faster than it falls.
 */
export function onShake(listener: () => void): Unsubscribe {
  let gravity: Vector | undefined;
  let last: { push: Vector; timeMs: number; count: number } | undefined;
  let quietUntilMs = -Infinity;

  return motion.watch((force, timeMs) => {
    gravity = easedTowards(gravity, force, GRAVITY_SHARE);
    const push = minus(force, gravity);
    if (timeMs < quietUntilMs || lengthOf(push) < STROKE_G) return;
    const before = last && timeMs - last.timeMs <= MAX_STROKE_GAP_MS ? last : undefined;
    if (before && dot(before.push, push) >= 0) return;
    last = { push, timeMs, count: (before?.count ?? 0) + 1 };
    if (last.count < STROKES) return;
    quietUntilMs = timeMs + COOLDOWN_MS;
    listener();
  });
}
