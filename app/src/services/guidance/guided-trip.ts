import { plannedGuidance, type Fix } from '@transit/core/guidance';
import type { Itinerary } from '@transit/core/model';
import { HOUR_MS } from '@transit/core/time';
import { i18n } from '@/i18n';
import { foreground } from '@/services/device';
import { countEvent } from '@/services/diagnostics';
import { advance, findVoices, makeWayForGuidance, say } from '@/services/speaker';
import { newId } from '@/services/storage';
import { guidedSession, isGuiding } from './guided-session';
import { checkAlarms, checkVoice, reviewPermissions, warnOf } from './hindrances';
import { forgetTrip, loadTrip } from './saved-trip';
import { closeSession, currentSession, guidanceSettings, openSession, send } from './session';
import {
  clearScheduled,
  clearShown,
  postFailure,
  rescheduleAlerts,
  withdrawFailure,
} from './trip-notices';
import { startTracking, stopTracking } from './trip-tracking';

/** A trip that has not run for this long was abandoned, and would only startle its rider. */
const RESUME_WITHIN_MS = 3 * HOUR_MS;

/** Replaces any running trip. False, with that trip untouched, when location won't start. */
export async function startTrip(itinerary: Itinerary): Promise<boolean> {
  await findVoices();
  const state = plannedGuidance(itinerary, await guidanceSettings());
  if (!(await startTracking())) return false;
  await clearShown();
  await makeWayForGuidance();
  if (isGuiding()) countEvent('tripEnded');
  closeSession();
  forgetTrip();
  const session = guidedSession({ id: newId(), state, unsaid: [] });
  openSession(session);
  countEvent('tripStarted');
  warnOf(checkVoice(session));
  checkAlarms(session);
  send({ type: 'start' });
  await reviewPermissions();
  return true;
}

/** The rider may have been in the system's settings, to mend something or to take it away. */
export async function reviewPhone(): Promise<void> {
  if (!isGuiding()) return;
  rescheduleAlerts();
  await reviewPermissions();
}

export async function reviewSettings(): Promise<void> {
  const settings = await guidanceSettings();
  const session = currentSession();
  if (!session) return;
  send({ type: 'settings', settings });
  warnOf(checkVoice(session));
}

/** Picks up a trip whose process died, or else clears away whatever one left running. */
export async function resumeTrip(): Promise<void> {
  const saved = loadTrip();
  const hadAlerts = await clearScheduled();
  if (typeof saved === 'object' && Date.now() - saved.savedAtMs < RESUME_WITHIN_MS) {
    const session = guidedSession(saved);
    openSession(session);
    withdrawFailure();
    checkVoice(session);
    send({ type: 'tick' });
    void reviewSettings();
    if (foreground.isActive()) await reviewPhone();
    return;
  }
  // Alerts with no trip are those of one that could not be saved, or whose files iOS has purged.
  if (saved === 'unreadable' || (saved === 'none' && hadAlerts)) {
    const { title, body } = i18n.t('trip.lost', { returnObjects: true });
    postFailure(title, body);
    say(`${title}. ${body}`);
  } else if (saved !== 'none') {
    forgetTrip();
    await clearShown();
  }
  await stopTracking();
}

export function receiveFixes(fixes: Fix[]): void {
  if (isGuiding()) send(fixes.length > 0 ? { type: 'fixes', fixes } : { type: 'tick' });
  else advance();
}

/** Closes the Arrival card. */
export function dismissTrip(): void {
  closeSession();
  void clearShown();
}
