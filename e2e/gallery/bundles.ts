import path from 'node:path';
import type { Language } from '@transit/core/model';
import { createInstance, type ResourceKey } from 'i18next';
import { appModule, bundle } from '../support/bundle.ts';

export const INSPECTOR_SCRIPT = bundle(path.join(import.meta.dirname, 'in-page/index.ts'), 'iife');

export const { ROUTES } = appModule<{ ROUTES: Record<string, { path: string }> }>(
  'navigation/routes.ts',
);

const texts = createInstance();
await texts.init({
  resources: {
    en: { translation: appModule<ResourceKey>('locales/en/index.ts') },
    bg: { translation: appModule<ResourceKey>('locales/bg/index.ts') },
  },
  interpolation: { escapeValue: false },
  parseMissingKeyHandler(key) {
    throw new Error(`The app has no text called ${key}.`);
  },
});

export const appText = (language: Language, key: string, values?: Record<string, unknown>) =>
  texts.t(key, { ...values, lng: language });
