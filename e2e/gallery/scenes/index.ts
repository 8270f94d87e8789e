import type { Scene } from '../scene.ts';
import { PLAN_SCENES } from './plan.ts';
import { RIDER_SCENES } from './rider.ts';
import { STOP_SCENES } from './stops.ts';
import { TRIP_SCENES } from './trip.ts';

// Trips take longest, so they start first.
export const SCENES: Scene[] = [...TRIP_SCENES, ...PLAN_SCENES, ...STOP_SCENES, ...RIDER_SCENES];
