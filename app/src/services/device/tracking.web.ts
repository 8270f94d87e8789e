import type { Fix } from '@transit/core/guidance';
import type { TrackingAbility } from './abilities';
import { toFix } from './fix';

let receive: ((fixes: Fix[]) => Promise<void>) | undefined;
let watchId: number | undefined;

export const tracking: TrackingAbility = {
  deliverTo(receiver) {
    receive = receiver;
  },
  async start() {
    watchId ??= navigator.geolocation.watchPosition(
      (position) => void receive?.([toFix(position)]),
      () => void receive?.([]),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
  },
  async stop() {
    if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
    watchId = undefined;
  },
};
