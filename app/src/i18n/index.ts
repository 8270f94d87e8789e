// Hermes has no Intl.PluralRules, and i18next looks for it as it loads.
import 'intl-pluralrules';
import type { Language } from '@transit/core/model';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as bg from '@/locales/bg';
import * as en from '@/locales/en';
import { useSettings } from '@/stores/settings';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const texts: Record<Language, typeof en> = { en, bg };

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: { en: { translation: { ...texts.en } }, bg: { translation: { ...texts.bg } } },
  lng: useSettings.getState().language,
  fallbackLng: 'en',
  initAsync: false,
  // Named, so that i18next does not test each key for being a sentence.
  keySeparator: '.',
  nsSeparator: false,
  // Values are drawn as text, never as markup.
  interpolation: { escapeValue: false },
});

useSettings.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});

export const useLanguage = (): Language => useSettings((settings) => settings.language);

/** "Wednesday, 6 January" for a `YYYY-MM-DD` date. */
export function formatDay(date: string, language: Language): string {
  const day = new Date(`${date}T12:00:00Z`);
  const { weekdays, months } = texts[language].common;
  return `${weekdays[day.getUTCDay()]}, ${day.getUTCDate()} ${months[day.getUTCMonth()]}`;
}
