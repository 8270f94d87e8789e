import { useCallback, useEffect, useRef, useState } from 'react';
import { i18n } from '@/i18n';
import { voiceInput } from '@/services/device';
import { hush, say } from '@/services/speaker';
import { useSettings } from '@/stores/settings';

/** One spoken phrase at a time. The microphone is turned off when the screen closes. */
export function useVoiceSearch(onHeard: (text: string) => void) {
  const [isListening, setListening] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const session = useRef<AbortController | null>(null);

  const stop = useCallback(() => {
    session.current?.abort();
    setListening(false);
  }, []);
  useEffect(() => () => session.current?.abort(), []);

  const listen = useCallback(async () => {
    session.current?.abort();
    const { signal } = (session.current = new AbortController());
    // Or the recogniser would hear the app's own voice.
    hush();
    setFailure(null);
    setListening(true);
    const hearing = await voiceInput.listen(useSettings.getState().language, signal);
    if (signal.aborted) return;
    setListening(false);
    if ('text' in hearing) return onHeard(hearing.text);
    if (hearing.failure === 'cancelled') return;
    const message = i18n.t(`search.voiceFailures.${hearing.failure}`);
    setFailure(message);
    say(message);
  }, [onHeard]);

  return { isListening, failure, listen, stop };
}
