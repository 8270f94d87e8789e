import { metresBetween } from '@transit/core/geo';
import { WALKING_SPEED, type Arrival, type Point, type Stop } from '@transit/core/model';
import { MINUTE_MS } from '@transit/core/time';
import { backend, failureCode } from '@/services/backend';
import { expectedMs } from '@/services/departures';
import { useSettings } from '@/stores/settings';

export const SPARE_MINUTES = 2;
export const MAX_WALK_MINUTES = 120;
/** How much longer streets make a walk than the straight line, erring long. */
const DETOUR = 1.4;

/** A late vehicle can catch up, so this counts from the earlier of its schedule and its estimate. */
export const leaveAtMs = (arrival: Arrival, walkMinutes: number): number =>
  Math.min(Date.parse(arrival.scheduledAt), expectedMs(arrival)) -
  (walkMinutes + SPARE_MINUTES) * MINUTE_MS;

/** Whole minutes to the stop at the rider's pace. Null where it cannot be walked. */
export async function walkMinutesTo(stop: Stop, from: Point): Promise<number | null> {
  let minutes;
  try {
    const { lat, lon } = from;
    const walk = await backend.walk({ from: { lat, lon }, to: { stopId: stop.id } });
    minutes = (Date.parse(walk.arriveAt) - Date.parse(walk.departAt)) / MINUTE_MS;
  } catch (error) {
    const code = failureCode(error);
    if (code !== 'noConnection' && code !== 'samePlace') return null;
    const metresPerMinute = WALKING_SPEED[useSettings.getState().pace] * 60;
    minutes = (metresBetween(from, stop) * DETOUR) / metresPerMinute;
  }
  return minutes > MAX_WALK_MINUTES ? null : Math.ceil(minutes);
}

export function readWalkMinutes(text: string): number | undefined {
  return /^\s*\d+\s*$/.test(text) && Number(text) <= MAX_WALK_MINUTES ? Number(text) : undefined;
}
