import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from './contexts';

/** Themes what the phone draws itself: the keyboard, pickers, and the window behind the app. */
export function dressSystem(
  { colors, isDark }: Theme,
  followsSystem: boolean,
  _scale: number,
): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : isDark ? 'dark' : 'light');
  void setBackgroundColorAsync(colors.background);
}
