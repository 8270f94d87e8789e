import { DAY_MS, SECOND_MS } from '@transit/core/time';

/** How far to look for stops from each end: farther, until they have more calls a day than this. */
export const REACHES = [
  { limitM: 1000, dailyCalls: 250 },
  { limitM: 2000, dailyCalls: 0 },
  { limitM: 4000, dailyCalls: 0 },
];
export const WIDEST_REACH = REACHES.slice(-1);
export const LONGEST_CHANGE_M = 500;
export const LONGEST_WALK_M = 5000;
export const MOST_RIDES = 6;
export const HORIZON_SECONDS = DAY_MS / SECOND_MS;

/** Time in hand at the stop, on top of the walk to it. */
export const BOARDING_MARGIN_SECONDS = 30;
export const CHANGE_MARGIN_SECONDS = 90;
/** A later vehicle is preferred only if its change still has this much more in hand. */
export const SPARE_CHANGE_SECONDS = 120;

/** A nearer stop counts this many calls back along the line; one beyond that is round a loop. */
export const NEARER_STOP_CALLS = 5;

/** A ride that gains no time has to save more walking than this. */
export const RIDE_EFFORT_M = 100;

/**
 * A change turns back if one from the stop before to the stop after takes at most this much more.
 */
export const TURN_BACK_SECONDS = 150;

/**
 * A route loops when a later vehicle comes back within `backWithinM` of a stop, after being `awayM`
 * from it and `awayTimes` as far as it now is. Cutting a loop out may add `worthM` of walking.
 */
export const LOOP = { backWithinM: 300, awayM: 300, awayTimes: 3, worthM: LONGEST_CHANGE_M };

/** The other options may take this much longer than the fastest, or half again if that is more. */
export const WINDOW_SECONDS = 20 * 60;
export const LONG_WAIT_SECONDS = 60 * 60;
