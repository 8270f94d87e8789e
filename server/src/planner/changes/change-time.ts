import type { Pace } from '@transit/core/model';
import { walkSeconds, type WalkMeasure } from '../../streets/index.ts';
import { CHANGE_MARGIN_SECONDS } from '../limits.ts';

/** From one vehicle's arrival to the earliest departure that the rider can count on. */
export const changeSeconds = (walk: WalkMeasure, pace: Pace, leastSeconds: number): number =>
  Math.max(walkSeconds(walk, pace) + CHANGE_MARGIN_SECONDS, leastSeconds);
