import type { Fix } from '@transit/core/guidance';
import type { TrackingAbility } from './abilities';
import { toFix } from './fix';

let receive: ((fixes: Fix[]) => Promise<void>) | undefined;
let watchId: number | undefined;

let wakeLock: Promise<WakeLockSentinel | undefined> | undefined;

/** A page gets no fixes once the screen sleeps. Hiding the tab lets go of the lock. */
function keepScreenOn(): void {
  if (!document.hidden) wakeLock = navigator.wakeLock?.request().catch(() => undefined);
}

export const tracking: TrackingAbility = {
  deliverTo(receiver) {
    receive = receiver;
  },
  async start() {
    if (watchId !== undefined) return;
    keepScreenOn();
    document.addEventListener('visibilitychange', keepScreenOn);
    watchId = navigator.geolocation.watchPosition(
      (position) => void receive?.([toFix(position)]),
      () => void receive?.([]),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  },
  async stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
    document.removeEventListener('visibilitychange', keepScreenOn);
    await (await wakeLock)?.release();
  },
};
