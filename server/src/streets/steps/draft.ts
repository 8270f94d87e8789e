import type { WalkStep } from '@transit/core/model';

/** A step before it is worded. `atM` is measured on the track, and `street` is as mapped. */
export type Draft = Omit<WalkStep, 'instruction' | 'lat' | 'lon' | 'atM'> & { atM: number };
