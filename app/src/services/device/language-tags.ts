import type { Language } from '@transit/core/model';

export const LANGUAGE_TAGS: Record<Language, string> = { bg: 'bg-BG', en: 'en-GB' };

export const isTagOf = (language: Language, tag: string): boolean =>
  tag.toLowerCase().split(/[-_]/)[0] === language;
