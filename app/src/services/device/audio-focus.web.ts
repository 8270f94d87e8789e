import type { AudioFocusAbility } from './abilities';

/** A browser mixes its own sound. */
export const audioFocus: AudioFocusAbility = {
  take: async () => true,
  release: async () => undefined,
  onReturn: () => () => undefined,
};
