import { i18n } from '@/i18n';
import { tracking } from '@/services/device';

/** A process that was woken in the background has not started location, and on Android can't. */
let isStarted = false;
let starts = 0;
let stopping: Promise<unknown> = Promise.resolve();

export async function startTracking(): Promise<boolean> {
  starts += 1;
  await stopping;
  isStarted = await tracking.start(i18n.t('trip.running', { returnObjects: true })).then(
    () => true,
    () => false,
  );
  return isStarted;
}

export const ensureTracking = async (): Promise<boolean> => isStarted || startTracking();

/** Stops once `after` has settled, unless another trip has started by then. */
export async function stopTracking(after?: Promise<unknown>): Promise<void> {
  const startsBefore = starts;
  await after;
  if (starts !== startsBefore) return;
  isStarted = false;
  await (stopping = tracking.stop().catch(() => undefined));
}
