import type { Language } from '@transit/core/model';
import {
  ExpoSpeechRecognitionModule as recogniser,
  type ExpoSpeechRecognitionErrorCode,
} from 'expo-speech-recognition';
import { Platform } from 'react-native';
import type { Hearing, HearingFailure, VoiceInputAbility } from './abilities';
import { isTagOf, LANGUAGE_TAGS } from './language-tags';

const FAILURES: Partial<Record<ExpoSpeechRecognitionErrorCode, HearingFailure>> = {
  aborted: 'cancelled',
  interrupted: 'cancelled',
  network: 'noConnection',
  'no-speech': 'nothingHeard',
  'speech-timeout': 'nothingHeard',
  'not-allowed': 'denied',
};

function hearOnce(tag: string, signal?: AbortSignal): Promise<Hearing> {
  return new Promise((resolve) => {
    let hearing: Hearing = { failure: 'nothingHeard' };
    const abort = () => recogniser.abort();
    const subscriptions = [
      recogniser.addListener('result', ({ results }) => {
        const text = results[0]?.transcript.trim();
        if (text) hearing = { text };
      }),
      recogniser.addListener('error', ({ error }) => {
        if ('failure' in hearing) hearing = { failure: FAILURES[error] ?? 'unavailable' };
      }),
      recogniser.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal?.removeEventListener('abort', abort);
        resolve(signal?.aborted ? { failure: 'cancelled' } : hearing);
      }),
    ];
    signal?.addEventListener('abort', abort);
    recogniser.start({ lang: tag, maxAlternatives: 1, iosTaskHint: 'search' });
  });
}

async function isAvailable(language: Language): Promise<boolean> {
  if (!recogniser.isRecognitionAvailable()) return false;
  // Only Apple's list is complete. Android's is empty before version 13, and a browser has none.
  if (Platform.OS !== 'ios') return true;
  const { locales } = await recogniser.getSupportedLocales({});
  return locales.some((tag) => isTagOf(language, tag));
}

const deviceVoiceInput: VoiceInputAbility = {
  // A browser asks for the microphone itself, when listening starts.
  ask: async () =>
    Platform.OS === 'web' ? 'granted' : (await recogniser.requestPermissionsAsync()).status,
  async listen(language, signal) {
    if (!(await isAvailable(language))) return { failure: 'unavailable' };
    if ((await deviceVoiceInput.ask()) !== 'granted') return { failure: 'denied' };
    if (signal?.aborted) return { failure: 'cancelled' };
    return hearOnce(LANGUAGE_TAGS[language], signal);
  },
};

/** The local version: it opens no microphone and always hears the same words. */
export const fixedVoiceInput = (text: string): VoiceInputAbility => ({
  ask: async () => 'granted',
  listen: async () => ({ text }),
});

const fixedText = process.env.EXPO_PUBLIC_FIXED_VOICE_TEXT;
export const voiceInput = fixedText ? fixedVoiceInput(fixedText) : deviceVoiceInput;
