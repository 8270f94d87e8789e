import { MINUTE_MS, SECOND_MS } from '../../time/index.ts';
import type { Fix } from '../events.ts';
import type { Progress } from '../state.ts';

// The caller's clock and the fixes' can disagree, and the caller's can be set back. The engine's
// own never goes back, and follows whichever of the two is ahead.

type Clock = Progress['clock'];

const MAX_FIX_LEAD_MS = 10 * MINUTE_MS;
const NORMAL_LAG_MS = 5 * SECOND_MS;
const SKEW_TOLERANCE_MS = 2 * SECOND_MS;
const DELIVERIES_TO_TRUST_SKEW = 5;

export const clockAt = (at: number): Clock => ({ now: at, aheadMs: 0, fixShiftMs: 0, skew: null });

export function ticked(clock: Clock, at: number, notBefore = clock.now): Clock {
  const now = Math.max(clock.now, notBefore, at + clock.aheadMs);
  return { ...clock, now, aheadMs: now - at };
}

/** Late fixes are late by varying amounts. The same lag time after time is a wrong clock. */
function withSkewNoted(clock: Clock, fixTime: number): Clock {
  const ms = clock.now - fixTime - clock.fixShiftMs;
  if (ms <= NORMAL_LAG_MS && ms >= -MAX_FIX_LEAD_MS) return { ...clock, skew: null };
  const { skew } = clock;
  if (skew?.fixTime === fixTime) return clock;
  const isSame = skew !== null && Math.abs(skew.ms - ms) <= SKEW_TOLERANCE_MS;
  const count = isSame ? skew.count + 1 : 1;
  return count < DELIVERIES_TO_TRUST_SKEW
    ? { ...clock, skew: { ms: isSame ? skew.ms : ms, fixTime, count } }
    : { ...clock, fixShiftMs: clock.fixShiftMs + ms, skew: null };
}

const isOnEarth = ({ time, lat, lon }: Fix) =>
  Number.isFinite(time) && Math.abs(lat) <= 90 && Math.abs(lon) <= 180;

/** A batch in time order and on the engine's clock. */
export function timedFixes(before: Clock, batch: readonly Fix[]): { clock: Clock; fixes: Fix[] } {
  const sorted = batch.filter(isOnEarth).sort((a, b) => a.time - b.time);
  const newest = sorted[sorted.length - 1];
  if (!newest) return { clock: before, fixes: [] };
  const clock = withSkewNoted(before, newest.time);
  const fixes = sorted
    .map((fix) => ({ ...fix, time: fix.time + clock.fixShiftMs }))
    .filter(({ time }) => time <= clock.now + MAX_FIX_LEAD_MS);
  return {
    clock: ticked(clock, clock.now - clock.aheadMs, fixes[fixes.length - 1]?.time),
    fixes,
  };
}
