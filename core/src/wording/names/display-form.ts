import { inBulgarianCase } from './bulgarian-case.ts';
import { hasCyrillic } from './letters.ts';
import { learnUsage, type LocalUsage } from './local-usage.ts';
import { inPlainCase } from './plain-case.ts';
import { evenlySpaced, repairedBulgarian } from './repair.ts';

const OTHER_CYRILLIC_LANGUAGES = ['be', 'kk', 'mk', 'ru', 'sr', 'uk'];

/**
 * Makes the function that turns a feed's name into its display form.
 * `spellings` are the names on the city's map, and `language` is the feed's language tag.
 */
export function nameTidier(spellings: Iterable<string>, language: string): (raw: string) => string {
  const code = language.slice(0, 2).toLowerCase();
  const tidied = new Map<string, string>();
  let usage: LocalUsage | undefined;

  function tidy(name: string): string {
    // Feeds often leave their language at a default, so the script decides.
    if (!hasCyrillic(name) || OTHER_CYRILLIC_LANGUAGES.includes(code)) {
      return inPlainCase(evenlySpaced(name), code);
    }
    usage ??= learnUsage(spellings);
    return inBulgarianCase(repairedBulgarian(name), usage);
  }

  return (raw) => {
    const name = tidied.get(raw) ?? tidy(raw.normalize('NFC'));
    tidied.set(raw, name);
    return name;
  };
}
