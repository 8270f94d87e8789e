import type { Settings } from '@transit/core/model';

/** All but the language, which starts as the phone's. */
export const DEFAULT_SETTINGS: Omit<Settings, 'language'> = {
  theme: 'system',
  textScale: 1,
  voices: {},
  rate: 1,
  vibration: true,
  announceStops: true,
  shake: true,
  cityId: null,
  diagnostics: false,
  avoidSteps: false,
  pace: 'normal',
};
