import { WALKING_SPEED, type Pace } from '@transit/core/model';
import type { WalkMeasure } from './types.ts';

export const walkSeconds = ({ metres, extraSeconds }: WalkMeasure, pace: Pace): number =>
  Math.ceil(metres / WALKING_SPEED[pace]) + extraSeconds;
