import { useEffect, useRef, useState } from 'react';

const HOLD_MS = 15_000;

/**
 * A label that follows `text`, but changes at most once in a while. A screen reader reads a
 * focused label again at every change, which would drown the guidance.
 */
export function useSteady(text: string): string {
  const [steady, setSteady] = useState(text);
  const changedAtMs = useRef<number>(undefined);
  useEffect(() => {
    changedAtMs.current ??= Date.now();
    if (text === steady) return undefined;
    const timer = setTimeout(
      () => {
        changedAtMs.current = Date.now();
        setSteady(text);
      },
      changedAtMs.current + HOLD_MS - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [text, steady]);
  return steady;
}
