import path from 'node:path';
import type { Language } from '@transit/core/model';
import { buildSync, type Format } from 'esbuild';
import { createInstance, type ResourceKey } from 'i18next';

function bundle(file: string, format: Format): string {
  const entryPoints = [path.resolve(import.meta.dirname, file)];
  return buildSync({
    entryPoints,
    format,
    bundle: true,
    minify: true,
    write: false,
    logLevel: 'error',
  }).outputFiles[0].text;
}

/** The app's modules are written for a bundler, so Node cannot import them as they are. */
function appModule<Exports>(file: string): Exports {
  const module = { exports: {} };
  new Function('module', bundle(`../../app/src/${file}`, 'cjs'))(module);
  return { ...module.exports } as Exports;
}

export const INSPECTOR_SCRIPT = bundle('in-page/index.ts', 'iife');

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
