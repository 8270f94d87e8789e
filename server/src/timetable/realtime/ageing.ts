import type { TimetableData } from '../data.ts';
import { CALL_SCHEDULED, CALL_SKIPPED, NO_CHANGES, type LiveTrip } from '../types.ts';
import { asScheduled } from './live-trip.ts';
import { ESTIMATES_LAST_MS, type LiveDays } from './trip-updates.ts';

/** Old estimates are dropped a few at a time, since each change makes the planner start afresh. */
const AGEING_STEP_MS = 10_000;

/** Cancellations and skipped stops are facts, not estimates, so they outlast the times. */
function withoutEstimates(data: TimetableData, trip: number, live: LiveTrip): LiveTrip | undefined {
  if (live.state !== 'running') return live;
  if (!live.callStates.includes(CALL_SKIPPED)) return undefined;
  const callStates = live.callStates.map((state) =>
    state === CALL_SKIPPED ? state : CALL_SCHEDULED,
  );
  return { ...asScheduled(data, trip, 'running', live.madeAtMs), callStates };
}

/** What still holds of a message at that moment, and until when. */
export function ageTrips(data: TimetableData, received: LiveDays, nowMs: number) {
  const days: LiveDays = new Map();
  let untilMs = Infinity;
  for (const [date, trips] of received) {
    const kept = new Map<number, LiveTrip>();
    for (const [trip, live] of trips) {
      const expiresMs = live.madeAtMs + ESTIMATES_LAST_MS;
      if (expiresMs >= nowMs) untilMs = Math.min(untilMs, expiresMs);
      const aged = expiresMs >= nowMs ? live : withoutEstimates(data, trip, live);
      if (aged) kept.set(trip, aged);
    }
    if (kept.size > 0) days.set(date, kept);
  }
  const changes = days.size > 0 ? { days } : NO_CHANGES;
  return { changes, untilMs: Math.max(untilMs, nowMs + AGEING_STEP_MS) };
}
