import { guidanceStateSchema, type GuidanceState } from '@transit/core/guidance';
import { z } from 'zod';
import { tripStorage } from '@/services/device';
import type { Words } from './session';

const VERSION = 1;
const PROGRESS = 'progress.json';
const planName = (revision: number) => `plan-${revision}.json`;

const recordSchema = z.object({
  version: z.literal(VERSION),
  id: z.string(),
  savedAtMs: z.number(),
  progress: z.looseObject({ planRevision: z.int() }),
  unsaid: z.array(
    z.object({
      text: z.string(),
      shownText: z.string(),
      priority: z.enum(['critical', 'normal', 'low']),
      expiresAt: z.number(),
    }),
  ),
});

export interface SavedTrip {
  id: string;
  state: GuidanceState;
  /** Cues that the engine has given and the rider has not yet heard to their end. */
  unsaid: Words[];
}

let savedPlan: GuidanceState['plan'] | undefined;

/**
 * The plan is large and rarely changes, so it has its own file. It is written first, under its
 * revision: whenever the process dies, the progress on disk names a plan that is whole.
 */
export function saveTrip({ id, state: { plan, progress }, unsaid }: SavedTrip): boolean {
  try {
    if (plan !== savedPlan) tripStorage.write(planName(plan.revision), JSON.stringify(plan));
    savedPlan = plan;
    const record = { version: VERSION, id, savedAtMs: Date.now(), progress, unsaid };
    tripStorage.write(PROGRESS, JSON.stringify(record));
    return true;
  } catch {
    return false;
  }
}

function parseTrip(text: string): SavedTrip & { savedAtMs: number } {
  const { id, savedAtMs, progress, unsaid } = recordSchema.parse(JSON.parse(text));
  const plan: unknown = JSON.parse(tripStorage.read(planName(progress.planRevision)) ?? 'null');
  const state = guidanceStateSchema.parse({ plan, progress });
  savedPlan = state.plan;
  return { id, savedAtMs, state, unsaid };
}

export function loadTrip(): ReturnType<typeof parseTrip> | 'none' | 'unreadable' {
  let text: string | null;
  try {
    text = tripStorage.read(PROGRESS);
  } catch {
    // Storage that is shut, as a browser's may be, can't have been given a trip.
    return 'none';
  }
  if (text === null) return 'none';
  try {
    return parseTrip(text);
  } catch {
    tripStorage.setAside(PROGRESS);
    return 'unreadable';
  }
}

/** Removes every stored position, including any trip that was set aside. */
export function forgetTrip(): void {
  savedPlan = undefined;
  try {
    tripStorage.clear();
  } catch {
    // Storage is shut, so nothing is in it.
  }
}
