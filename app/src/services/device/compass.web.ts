import type { CompassAbility } from './abilities';

export const compass: CompassAbility = {
  watch(listener) {
    const onTurn = ({ alpha, beta, gamma }: DeviceOrientationEvent) => {
      if (alpha === null || beta === null || gamma === null) return;
      const isHeld = beta > -20 && beta < 75 && Math.abs(gamma) < 35 && innerWidth < innerHeight;
      // Alpha runs anticlockwise.
      listener(isHeld ? (360 - alpha) % 360 : null);
    };
    window.addEventListener('deviceorientationabsolute', onTurn);
    return () => window.removeEventListener('deviceorientationabsolute', onTurn);
  },
};
