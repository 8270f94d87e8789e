import type { VibrationAbility } from './abilities';
import { RHYTHMS } from './vibration-patterns';

export const vibration: VibrationAbility = {
  play(pattern) {
    if ('vibrate' in navigator) navigator.vibrate(RHYTHMS[pattern]);
  },
};
