import {
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  type AudioPlayer,
} from 'expo-audio';
import { Platform } from 'react-native';
import type { AudioFocusAbility } from './abilities';

const returnListeners = new Set<() => void>();
let silence: AudioPlayer | undefined;
let isHeld = false;

/** Android's speech takes no audio focus, so a silent clip holds it while a sentence lasts. */
function openSilence(): AudioPlayer {
  const player = createAudioPlayer(require('./silence.wav'));
  let wasPlaying = false;
  let wasInterrupted = false;
  player.loop = true;
  player.addListener('playbackStatusUpdate', ({ playing, isBuffering }) => {
    if (wasPlaying && !playing && !isBuffering && isHeld) wasInterrupted = true;
    wasPlaying = playing;
    // expo-audio restarts the clip by itself when a call ends.
    if (!playing || isHeld) return;
    player.pause();
    if (wasInterrupted) returnListeners.forEach((listener) => listener());
    wasInterrupted = false;
  });
  return player;
}

export const audioFocus: AudioFocusAbility = {
  async take() {
    isHeld = true;
    try {
      // Every time on iOS, where voice search leaves the session in its recording mode. Only once
      // on Android, where setting it also turns the loudspeaker on, even during a call.
      if (Platform.OS === 'ios' || !silence) {
        await setAudioModeAsync({
          playsInSilentMode: true,
          shouldPlayInBackground: true,
          interruptionMode: 'duckOthers',
        });
      }
      if (Platform.OS === 'ios') await setIsAudioActiveAsync(true);
      else (silence ??= openSilence()).play();
      return true;
    } catch {
      // iOS refuses the session during a call. Android speaks with or without focus.
      return Platform.OS !== 'ios';
    }
  },
  async release() {
    isHeld = false;
    silence?.pause();
    // Music stays lowered until the session ends.
    if (Platform.OS === 'ios') await setIsAudioActiveAsync(false).catch(() => undefined);
  },
  onReturn(listener) {
    returnListeners.add(listener);
    return () => void returnListeners.delete(listener);
  },
};
