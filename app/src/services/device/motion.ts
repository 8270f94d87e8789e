import { Accelerometer } from 'expo-sensors';
import { Platform } from 'react-native';
import type { MotionAbility } from './abilities';
import { scaled } from './vector';

/** Several samples to each stroke of a shake. */
const SAMPLE_MS = 30;

export const motion: MotionAbility = {
  watch(listener) {
    // Lying face up, an iPhone reads z = -1 and an Android phone z = 1.
    const sign = Platform.OS === 'ios' ? -1 : 1;
    Accelerometer.setUpdateInterval(SAMPLE_MS);
    const subscription = Accelerometer.addListener((reading) =>
      listener(scaled(reading, sign), reading.timestamp * 1000),
    );
    return () => subscription.remove();
  },
};
