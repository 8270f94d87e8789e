import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import type { TrackingAbility } from './abilities';
import { toFix, type Reading } from './fix';
import { location } from './location';

const TASK = 'guided-trip';

export const tracking: TrackingAbility = {
  deliverTo(receive) {
    // An error comes with no data. It is passed on as an empty batch, since time has still moved.
    TaskManager.defineTask<{ locations?: Reading[] } | null>(TASK, ({ data }) =>
      receive((data?.locations ?? []).map(toFix).sort((a, b) => a.time - b.time)),
    );
  },
  async start(notice) {
    // With location switched off, Android accepts the task and never sends it a fix.
    if (!(await location.isSwitchedOn())) throw new Error('Location is switched off');
    await Location.startLocationUpdatesAsync(TASK, {
      // Android's lesser accuracies space fixes 50 m or more apart, which skips a 30 m warning.
      accuracy: Location.Accuracy.BestForNavigation,
      distanceInterval: 0,
      timeInterval: 1000,
      activityType: Location.ActivityType.OtherNavigation,
      // iOS defaults to pausing while the rider waits at a stop, and never resumes.
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notice.title,
        notificationBody: notice.body,
        killServiceOnDestroy: false,
      },
    });
  },
  async stop() {
    // Asked of the task manager, because expo-location's own check needs "always" on Android.
    if (await TaskManager.isTaskRegisteredAsync(TASK)) await TaskManager.unregisterTaskAsync(TASK);
  },
};
