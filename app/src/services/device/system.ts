import Constants from 'expo-constants';
import { AccessibilityInfo, AppState, Linking, Platform } from 'react-native';
import type { Unsubscribe } from './abilities';

const ANDROID_12 = 31;

export const systemSettings = {
  canOpen: Platform.OS !== 'web',
  async openApp(): Promise<void> {
    if (systemSettings.canOpen) await Linking.openSettings();
  },
  /** Without that grant Android may show a timed notification an hour late, and can't be asked. */
  hasExactAlarmPage: Platform.OS === 'android' && Platform.Version >= ANDROID_12,
  openExactAlarms: (): Promise<void> =>
    Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(
      systemSettings.openApp,
    ),
};

export const screenReader = {
  /** A page can't tell, and react-native-web always says yes. */
  isOn: async (): Promise<boolean> =>
    Platform.OS !== 'web' && AccessibilityInfo.isScreenReaderEnabled(),
  /** Waits for the reader to finish its sentence, where the platform can. */
  announce: (text: string): void =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
};

export const foreground = {
  isActive: (): boolean => AppState.currentState !== 'background',
  onChange(listener: (isActive: boolean) => void): Unsubscribe {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    return () => subscription.remove();
  },
};

/** Google's map crashes the app, or stays blank, in a build that was given no key for it. */
export const hasMapKey = (): boolean =>
  Constants.expoConfig?.extra?.hasMapKey?.[Platform.OS] === true;
