import { reloadAppAsync } from 'expo';
import { Platform } from 'react-native';

let hasOpenedBefore = false;

/**
 * Called each time the app's window opens. When Android closes that window, expo-speech shuts its
 * engine down for good, while a trip's service keeps the process alive. Only a reload brings a new
 * engine, and the saved trip then resumes.
 */
export function reviveSpeech(): void {
  if (Platform.OS === 'android' && hasOpenedBefore) void reloadAppAsync('Speech was shut down');
  hasOpenedBefore = true;
}

/**
 * Android has woken the app for a fix, with no window. The task manager then destroys the runtime
 * two seconds after a task returns, even in mid-sentence.
 */
export const isWindowless = (): boolean => Platform.OS === 'android' && !hasOpenedBefore;
