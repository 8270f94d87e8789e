import type { WalkMeasure } from './types.ts';

// One exact integer holds three sums: cost, metres (both in tenths) and extra seconds, in that
// order of importance. A search adds and compares them in one operation, and two searches can
// never settle a tie differently, so `reach` and `walk` agree to the metre and the second.

const SECONDS_SPAN = 2 ** 13;
const COST_UNIT = SECONDS_SPAN * 2 ** 20;

/** The weight of one metre of cost. */
export const COST_METRE = COST_UNIT * 10;

/** `costM` is what the rider would rather walk on a good pavement, and at least `metres`. */
export const weigh = (costM: number, metres: number, extraSeconds = 0): number =>
  Math.ceil(costM * 10) * COST_UNIT +
  Math.round(metres * 10) * SECONDS_SPAN +
  Math.round(extraSeconds);

export const metresOf = (weight: number): number =>
  Math.floor((weight - Math.floor(weight / COST_UNIT) * COST_UNIT) / SECONDS_SPAN) / 10;

const secondsOf = (weight: number) => weight - Math.floor(weight / SECONDS_SPAN) * SECONDS_SPAN;

export const shareOf = (weight: number, share: number): number =>
  weigh(
    (Math.floor(weight / COST_UNIT) / 10) * share,
    metresOf(weight) * share,
    secondsOf(weight) * share,
  );

export const measureOf = (weight: number): WalkMeasure => ({
  metres: Math.round(metresOf(weight)),
  extraSeconds: secondsOf(weight),
});
