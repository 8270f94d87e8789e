import { DAY_MS } from '@transit/core/time';
import type { Notice, NotificationAbility, PermissionState } from './abilities';

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const isSupported = typeof Notification !== 'undefined';

function permission(): PermissionState {
  if (!isSupported) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

function show({ id, title, body, channel }: Notice): void {
  // A trip in a visible tab is already on the screen and spoken.
  const isNeeded = channel === 'reminder' || (channel !== 'progress' && document.hidden);
  if (!isNeeded || permission() !== 'granted') return;
  try {
    new Notification(title, { body, tag: id });
  } catch {
    // Chrome on Android shows notifications only from a service worker.
  }
}

function forget(id: string): void {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

function showWhenDue(notice: Notice): void {
  forget(notice.id);
  const waitMs = (notice.atMs ?? 0) - Date.now();
  if (waitMs <= 0) return show(notice);
  // A timer overflows after 24 days, so a long wait is taken a day at a time.
  timers.set(
    notice.id,
    setTimeout(() => showWhenDue(notice), Math.min(waitMs, DAY_MS)),
  );
}

export const notifications: NotificationAbility = {
  canSchedule: false,
  setUp: async () => undefined,
  permission: async () => permission(),
  async ask() {
    if (isSupported) await Notification.requestPermission();
    return permission();
  },
  post: async (notice) => showWhenDue(notice),
  cancel: async (id) => forget(id),
  pendingIds: async () => [...timers.keys()],
  shownIds: async () => [],
  onAction: () => () => undefined,
};
