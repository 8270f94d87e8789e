import { startTransition, useEffect, useState } from 'react';

/**
 * False until the frame in which `isReady` became true is on the screen. What lies below the first
 * screenful waits for it, and then yields to any tap.
 */
export function useHasPainted(isReady = true): boolean {
  const [hasPainted, setPainted] = useState(false);
  useEffect(() => {
    if (!isReady) return undefined;
    // A callback runs just before its frame is drawn, so it takes a second to know that one was.
    let frame = requestAnimationFrame(() => {
      frame = requestAnimationFrame(() => startTransition(() => setPainted(true)));
    });
    return () => cancelAnimationFrame(frame);
  }, [isReady]);
  return hasPainted;
}
