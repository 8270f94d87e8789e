import type { MotionAbility } from './abilities';
import { scaled } from './vector';

const GRAVITY = 9.81;

export const motion: MotionAbility = {
  watch(listener) {
    const onMotion = ({ accelerationIncludingGravity: force, timeStamp }: DeviceMotionEvent) => {
      if (force?.x == null || force.y == null || force.z == null) return;
      listener(scaled({ x: force.x, y: force.y, z: force.z }, 1 / GRAVITY), timeStamp);
    };
    window.addEventListener('devicemotion', onMotion);
    return () => window.removeEventListener('devicemotion', onMotion);
  },
};
