import * as Speech from 'expo-speech';
import { Platform } from 'react-native';
import { within } from '../promises';
import type { SpeechAbility } from './abilities';
import { isTagOf, LANGUAGE_TAGS } from './language-tags';

/** A browser with no voices never answers. */
const VOICES_WAIT_MS = Platform.OS === 'web' ? 1000 : 5000;

/** Apple's scale is steep: its 2.0 is the fastest the voice can go, far more than double. */
const platformRate = (rate: number): number =>
  Platform.OS === 'ios' && rate > 1 ? 1 + (rate - 1) * 0.35 : rate;

export const speech: SpeechAbility = {
  async voices(language) {
    const installed = await within(VOICES_WAIT_MS, Speech.getAvailableVoicesAsync(), []);
    return installed
      .filter((voice) => isTagOf(language, voice.language))
      .map(({ identifier, name }) => ({ id: identifier, name }));
  },
  speak: (text, { language, voiceId, rate }) =>
    new Promise((resolve) => {
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        // Android takes the whole string as a language code, so "bg-BG" would match nothing.
        language: Platform.OS === 'android' ? language : LANGUAGE_TAGS[language],
        voice: voiceId,
        // Always given: Android would keep the rate of the sentence before.
        rate: platformRate(rate),
        useApplicationAudioSession: true,
        onDone: () => resolve('done'),
        onStopped: () => resolve('cutOff'),
        onError: () => resolve('failed'),
      });
    }),
  stop: () => Speech.stop().catch(() => undefined),
};
