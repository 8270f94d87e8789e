import type { Cue, ScheduledAlert } from '@transit/core/guidance';
import { i18n } from '@/i18n';
import {
  notifications,
  type AlertChannel,
  type Notice,
  type NoticeChannel,
} from '@/services/device';
import { useSettings } from '@/stores/settings';

/** Tells a trip's notifications from reminders, also in a process that did not post them. */
const PREFIX = 'trip:';

const FAILURE = `${PREFIX}failure`;

const scheduled = new Map<string, Notice>();
const alertLegs = new Map<string, number>();

// Speech and vibration carry on whatever happens to a notification.
const ignore = () => undefined;
const post = (notice: Notice) => void notifications.post(notice).catch(ignore);
const cancel = (id: string) => void notifications.cancel(id).catch(ignore);

const ALERT_CHANNELS: AlertChannel[] = ['crossing', 'getReady', 'getOff'];

function alertChannel(pattern?: string | null): NoticeChannel {
  if (!useSettings.getState().vibration) return 'still';
  return ALERT_CHANNELS.find((channel) => channel === pattern) ?? 'problem';
}

export function setUpNotices(): void {
  notifications.setUp(i18n.t('trip.notices', { returnObjects: true })).catch(ignore);
}

/** Progress is one notification that keeps changing. Each alert has its own, until its leg ends. */
export function postCue({ notification, vibration, shownText: body, legIndex }: Cue): void {
  for (const [id, itsLegIndex] of alertLegs) {
    if (itsLegIndex === legIndex) continue;
    alertLegs.delete(id);
    if (!scheduled.has(id)) cancel(id);
  }
  if (!notification) return;
  const { title, channel } = notification;
  if (channel === 'progress') return post({ id: `${PREFIX}progress`, title, body, channel });
  const id = PREFIX + notification.id;
  alertLegs.set(id, legIndex);
  post({ id, title, body, channel: alertChannel(vibration) });
}

export const postFailure = (title: string, body: string): void =>
  post({ id: FAILURE, title, body, channel: alertChannel(), isUnspoken: true });

export const withdrawFailure = (): void => cancel(FAILURE);

/** Makes what is left with the system match `alerts`, touching only what differs. */
export function scheduleAlerts(alerts: ScheduledAlert[]): void {
  const wanted = alerts.map(({ id, title, text, kind, at }) => ({
    id: PREFIX + id,
    title,
    body: text,
    channel: alertChannel(kind),
    atMs: at,
  }));
  for (const [id, { atMs = 0 }] of scheduled) {
    if (wanted.some((notice) => notice.id === id)) continue;
    scheduled.delete(id);
    // One that has already rung stays in the list, to be read.
    if (atMs > Date.now()) cancel(id);
  }
  for (const notice of wanted) {
    const before = scheduled.get(notice.id);
    if (JSON.stringify(before) === JSON.stringify(notice) || notice.atMs <= Date.now()) continue;
    // It may have rung, here or before the process died. What it said then no longer holds.
    if ((before?.atMs ?? 0) <= Date.now()) cancel(notice.id);
    scheduled.set(notice.id, notice);
    post(notice);
  }
}

/** Android makes an alarm exact only when it is set, so a new grant needs each one set again. */
export const rescheduleAlerts = (): void =>
  scheduled.forEach((notice) => (notice.atMs ?? 0) > Date.now() && post(notice));

async function cancelOurs(listing: Promise<string[]>): Promise<boolean> {
  const ids = await listing.catch((): string[] => []);
  const ours = ids.filter((id) => id.startsWith(PREFIX));
  ours.forEach(cancel);
  return ours.length > 0;
}

/** True if any were waiting. */
export function clearScheduled(): Promise<boolean> {
  scheduled.clear();
  return cancelOurs(notifications.pendingIds());
}

export const clearShown = (): Promise<unknown> => cancelOurs(notifications.shownIds());
