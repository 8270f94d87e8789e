import { settingsSchema } from '@transit/core/model';
import { z } from 'zod';
import { phoneLanguage } from '@/services/phone-language';
import { storedState } from '@/services/storage';
import { DEFAULT_SETTINGS } from './default-settings';

const schema = settingsSchema.extend({ isOnboarded: z.boolean() });
export type StoredSettings = z.infer<typeof schema>;

export const storedSettings = storedState('transit.settings', schema, {
  ...DEFAULT_SETTINGS,
  language: phoneLanguage(),
  isOnboarded: false,
});

export const useSettings = storedSettings.store;

export const changeSettings = (change: Partial<StoredSettings>): Promise<boolean> =>
  storedSettings.update((settings) => ({ ...settings, ...change }));
