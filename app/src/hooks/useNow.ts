import { focusManager } from '@tanstack/react-query';
import { SECOND_MS } from '@transit/core/time';
import { useEffect, useState } from 'react';

const TICK_MS = 5 * SECOND_MS;

/** The time, for countdowns. */
export function useNow(): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNowMs(Date.now());
    const timer = setInterval(tick, TICK_MS);
    const stopWatchingReturns = focusManager.subscribe(tick);
    return () => {
      clearInterval(timer);
      stopWatchingReturns();
    };
  }, []);
  return nowMs;
}
