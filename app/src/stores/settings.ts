import { settingsSchema } from '@transit/core/model';
import { z } from 'zod';
import { phoneLanguage } from '@/services/phone-language';
import { storedState } from '@/services/storage';

const schema = settingsSchema.extend({ isOnboarded: z.boolean() });
export type StoredSettings = z.infer<typeof schema>;

export const storedSettings = storedState('transit.settings', schema, {
  theme: 'system',
  textScale: 1,
  voices: {},
  rate: 1,
  vibration: true,
  announceStops: true,
  shake: true,
  cityId: null,
  language: phoneLanguage(),
  diagnostics: false,
  avoidSteps: false,
  pace: 'normal',
  isOnboarded: false,
});

export const useSettings = storedSettings.store;

export const changeSettings = (change: Partial<StoredSettings>): Promise<boolean> =>
  storedSettings.update((settings) => ({ ...settings, ...change }));
