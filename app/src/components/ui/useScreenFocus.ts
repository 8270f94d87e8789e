import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { Platform, type HostInstance, type Text } from 'react-native';
import { moveFocusTo } from './platform';

/** A phone's screen reader ignores a request made while the screen is still sliding in. */
const SETTLE_MS = Platform.OS === 'web' ? 0 : 400;

/**
 * Puts focus on a screen's title when it opens, and on the control that was pressed to leave it
 * when the rider comes back.
 */
export function useScreenFocus(isEnabled: boolean) {
  const titleRef = useRef<Text>(null);
  const lastPressed = useRef<HostInstance | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) return undefined;
      const timer = setTimeout(() => {
        const target = lastPressed.current?.isConnected ? lastPressed.current : titleRef.current;
        if (target) moveFocusTo(target);
      }, SETTLE_MS);
      return () => clearTimeout(timer);
    }, [isEnabled]),
  );

  const reportPress = useCallback((control: HostInstance | null) => {
    lastPressed.current = control;
  }, []);
  return { titleRef, reportPress };
}
