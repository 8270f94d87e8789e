import * as Haptics from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';
import type { VibrationAbility } from './abilities';
import { androidRhythm, RHYTHMS } from './vibration-patterns';

const LONG_PULSE_MS = 500;
/** iOS's fixed buzz lasts about 400 ms, and two that overlap are felt as one. */
const BUZZ_SPACING_MS = 600;

function pulseOnIos(lengthMs: number): void {
  // Haptics are crisp, but play only while the app is in front.
  if (AppState.currentState !== 'active') return Vibration.vibrate();
  const pulse =
    lengthMs < LONG_PULSE_MS
      ? Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)
      : Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  pulse.catch(() => Vibration.vibrate());
}

function playOnIos([onMs, offMs, ...rest]: number[]): void {
  if (onMs === undefined) return;
  pulseOnIos(onMs);
  if (offMs === undefined) return;
  const shortestMs = AppState.currentState === 'active' ? 0 : BUZZ_SPACING_MS;
  setTimeout(() => playOnIos(rest), Math.max(onMs + offMs, shortestMs));
}

export const vibration: VibrationAbility = {
  play(pattern) {
    if (Platform.OS === 'ios') playOnIos(RHYTHMS[pattern]);
    // Android's haptics are too faint for a pocket.
    else Vibration.vibrate(androidRhythm(pattern));
  },
};
