import type { Arrival, Reminder, Stop } from '@transit/core/model';
import { cityTime, DAY_MS, toIso } from '@transit/core/time';
import { spokenLine } from '@transit/core/wording';
import { i18n } from '@/i18n';
import { notifications } from '@/services/device';
import { oneAtATime } from '@/services/promises';
import { newId } from '@/services/storage';
import { cityOfId, storedCities } from '@/stores/cities';
import { storesReady } from '@/stores/hydration';
import { storedReminders, useReminders } from '@/stores/reminders';
import { useSettings } from '@/stores/settings';
import { leaveAtMs } from './timing';

/** iOS keeps 64 pending notifications and drops the rest unseen. A trip needs a few of them. */
export const MAX_PENDING_REMINDERS = 48;

export type ReminderRefusal = 'past' | 'notAllowed' | 'tooMany' | 'failed';

export const isWaiting = (reminder: Reminder, nowMs: number): boolean =>
  reminder.state === 'scheduled' && Date.parse(reminder.leaveAt) > nowMs;

export const isReminderFor = (reminder: Reminder, arrival: Arrival): boolean =>
  reminder.stopId === arrival.stopId &&
  reminder.lineId === arrival.lineId &&
  reminder.headsign === arrival.headsign &&
  Date.parse(reminder.scheduledAt) === Date.parse(arrival.scheduledAt);

const waiting = () => useReminders.getState().reminders.filter((one) => isWaiting(one, Date.now()));

/** Or a launch's reconciling could bring back what was just cancelled. */
const inTurn = oneAtATime(Promise.all([storesReady, storedReminders.ready]));

function post({
  notificationId,
  leaveAt,
  line,
  headsign,
  stopId,
  stopName,
  scheduledAt,
}: Reminder) {
  const offsets = cityOfId(storedCities.store.getState().cities, stopId)?.utcOffsets ?? [];
  return notifications.post({
    id: notificationId,
    channel: 'reminder',
    atMs: Date.parse(leaveAt),
    title: i18n.t('reminders.noticeTitle'),
    body: i18n.t('reminders.departure', {
      line: spokenLine(line, useSettings.getState().language),
      headsign,
      stop: stopName,
      time: cityTime(Date.parse(scheduledAt), offsets),
    }),
  });
}

async function add(stop: Stop, arrival: Arrival, atMs: number) {
  if (atMs <= Date.now()) return 'past';
  if (waiting().some((reminder) => isReminderFor(reminder, arrival))) return undefined;
  if (waiting().length >= MAX_PENDING_REMINDERS) return 'tooMany';
  if ((await notifications.ask()) !== 'granted') return 'notAllowed';
  // The permission question can stay open for any length of time.
  if (atMs <= Date.now()) return 'past';

  const id = newId();
  const { lineId, line, headsign, scheduledAt } = arrival;
  const reminder: Reminder = {
    id,
    stopId: stop.id,
    lineId,
    leaveAt: toIso(atMs),
    notificationId: `reminder-${id}`,
    state: 'scheduled',
    stopName: stop.name,
    line,
    headsign,
    scheduledAt,
  };
  await post(reminder);
  await storedReminders.update(({ reminders }) => ({ reminders: [...reminders, reminder] }));
  return undefined;
}

/** Resolves with the reason when no reminder was set. */
export const setReminder = (
  stop: Stop,
  arrival: Arrival,
  walkMinutes: number,
): Promise<ReminderRefusal | undefined> =>
  inTurn(() => add(stop, arrival, leaveAtMs(arrival, walkMinutes))).catch(() => 'failed');

export const cancelReminder = ({ id, notificationId }: Reminder): Promise<void> =>
  inTurn(async () => {
    await storedReminders.update(({ reminders }) => ({
      reminders: reminders.map((one) => (one.id === id ? { ...one, state: 'cancelled' } : one)),
    }));
    // If this fails, the next reconciling takes the notification back.
    await notifications.cancel(notificationId).catch(() => {});
  });

/**
 * Makes the phone's pending notifications match the list. Every waiting reminder is posted again,
 * because a restart can drop it and a newly granted exact-alarm permission needs a new alarm.
 */
export const reconcileReminders = (): Promise<unknown> =>
  inTurn(async () => {
    const nowMs = Date.now();
    const { reminders } = useReminders.getState();
    if (reminders.length === 0) return;
    await Promise.allSettled(
      reminders.map((reminder) => {
        if (reminder.state === 'cancelled') return notifications.cancel(reminder.notificationId);
        return isWaiting(reminder, nowMs) ? post(reminder) : undefined;
      }),
    );
    await storedReminders.update(() => ({
      reminders: reminders
        .filter(({ leaveAt }) => Date.parse(leaveAt) > nowMs - DAY_MS)
        .map((one) =>
          one.state === 'scheduled' && !isWaiting(one, nowMs) ? { ...one, state: 'fired' } : one,
        ),
    }));
  });
