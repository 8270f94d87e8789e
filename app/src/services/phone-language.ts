import { languageSchema, type Language } from '@transit/core/model';
import { getLocales } from 'expo-localization';

/** The first of the phone's languages that the app speaks, or English. */
export const phoneLanguage = (): Language =>
  getLocales()
    .map(({ languageCode }) => languageSchema.safeParse(languageCode).data)
    .find(Boolean) ?? 'en';
