import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { SECOND_MS } from '@transit/core/time';
import { useCallback, useState } from 'react';

const TICK_MS = 5 * SECOND_MS;

/** The time, for countdowns. It rests while its screen is out of sight. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      const tick = () => setNowMs(Date.now());
      setNowMs((shownMs) => (Math.abs(Date.now() - shownMs) < TICK_MS ? shownMs : Date.now()));
      const timer = setInterval(tick, TICK_MS);
      const stopWatchingReturns = focusManager.subscribe(tick);
      return () => {
        clearInterval(timer);
        stopWatchingReturns();
      };
    }, []),
  );
  return nowMs;
}
