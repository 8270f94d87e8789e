import type { VibrationKind } from '@transit/core/guidance';

/**
 * Milliseconds on, off, on and so on. iOS has one length of buzz, so the four that a rider
 * must tell apart differ in their count as well as their rhythm.
 */
export const RHYTHMS: Record<VibrationKind, number[]> = {
  turn: [500],
  crossing: [200, 150, 200, 150, 200],
  getReady: [600, 400, 600],
  getOff: [900, 200, 900, 200, 900, 200, 900, 200, 900],
  problem: [150, 100, 150, 500, 150, 100, 150],
  arrived: [150, 100, 1000],
};

/** Android's form, which starts with a wait. */
export const androidRhythm = (pattern: VibrationKind): number[] => [0, ...RHYTHMS[pattern]];
