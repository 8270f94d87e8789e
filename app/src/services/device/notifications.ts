import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { oneAtATime } from '../promises';
import type { Notice, NoticeAction, NoticeChannel, NotificationAbility } from './abilities';
import { screenReader } from './system';
import { androidRhythm } from './vibration-patterns';

/** Android freezes a channel's sound and vibration when it is made. Raise this to change them. */
const CHANNEL_VERSION = 1;
const TRIP_CATEGORY = 'trip';
const ACTIONS: NoticeAction[] = ['repeat', 'whereAmI'];

// A channel's vibration replaces the app's own, so each alert's channel carries its rhythm.
const CHANNELS: Record<NoticeChannel, { isUrgent: boolean; rhythm?: number[] }> = {
  crossing: { isUrgent: true, rhythm: androidRhythm('crossing') },
  getReady: { isUrgent: true, rhythm: androidRhythm('getReady') },
  getOff: { isUrgent: true, rhythm: androidRhythm('getOff') },
  problem: { isUrgent: true, rhythm: androidRhythm('problem') },
  still: { isUrgent: true },
  progress: { isUrgent: false },
  reminder: { isUrgent: true, rhythm: androidRhythm('getReady') },
};

const channelId = (channel: string): string => `${channel}-v${CHANNEL_VERSION}`;

// Asked only while the app is in front, where a sheet or another tab may be covering the trip.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const { channel, isUnspoken } = request.content.data ?? {};
    const isUrgent = channel !== 'progress';
    // A screen reader would read the banner over the trip's own voice.
    const hasBanner =
      channel === 'reminder' || isUnspoken === true || (isUrgent && !(await screenReader.isOn()));
    return {
      shouldShowBanner: hasBanner,
      shouldShowList: true,
      // Android withholds a banner only from a silent notice. On iOS the sound brings a buzz,
      // which Low Power Mode leaves on when it turns haptics off.
      shouldPlaySound: Platform.OS === 'android' ? hasBanner : isUrgent,
      shouldSetBadge: false,
    };
  },
});

async function createChannels(names: Record<string, string>): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { HIGH, LOW } = Notifications.AndroidImportance;
  for (const [channel, { isUrgent, rhythm }] of Object.entries(CHANNELS)) {
    await Notifications.setNotificationChannelAsync(channelId(channel), {
      name: names[channel] ?? channel,
      importance: isUrgent ? HIGH : LOW,
      enableVibrate: rhythm !== undefined,
      vibrationPattern: rhythm,
      lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
      showBadge: false,
    });
  }
}

async function schedule(notice: Notice): Promise<void> {
  const { id, title, body, channel, atMs, isUnspoken = false } = notice;
  const { isUrgent, rhythm } = CHANNELS[channel];
  const onChannel = { channelId: channelId(channel) };
  // iOS rejects a date that has passed.
  const isLater = atMs !== undefined && atMs > Date.now() + 1000;
  if (!isLater) await Notifications.cancelScheduledNotificationAsync(id);
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: {
      title,
      body,
      data: { channel, isUnspoken },
      sound: isUrgent,
      vibrate: rhythm,
      interruptionLevel: isUrgent ? 'timeSensitive' : 'passive',
      categoryIdentifier: channel === 'reminder' ? undefined : TRIP_CATEGORY,
    },
    trigger: isLater
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: atMs, ...onChannel }
      : onChannel,
  });
}

/** So that a channel exists before its notice, and a cancel follows its post. */
const inTurn = oneAtATime();

export const notifications: NotificationAbility = {
  canSchedule: true,
  setUp: (names) =>
    inTurn(async () => {
      await createChannels(names);
      await Notifications.setNotificationCategoryAsync(
        TRIP_CATEGORY,
        ACTIONS.map((action) => ({
          identifier: action,
          buttonTitle: names[action],
          options: { opensAppToForeground: false },
        })),
      );
    }),
  permission: async () => (await Notifications.getPermissionsAsync()).status,
  async ask() {
    const ios = { allowAlert: true, allowSound: true, allowBadge: false };
    return (await Notifications.requestPermissionsAsync({ ios })).status;
  },
  post: (notice) => inTurn(() => schedule(notice)),
  cancel: (id) =>
    inTurn(async () => {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    }),
  pendingIds: () =>
    inTurn(async () =>
      (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier),
    ),
  shownIds: () =>
    inTurn(async () =>
      (await Notifications.getPresentedNotificationsAsync()).map(
        ({ request }) => request.identifier,
      ),
    ),
  onAction(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
      const action = ACTIONS.find((known) => known === response.actionIdentifier);
      if (action) listener(action);
    });
    return () => subscription.remove();
  },
};
