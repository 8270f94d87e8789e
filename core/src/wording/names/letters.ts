// Ranges stand in for \p{L}, which the phone's compiler would unfold into kilobytes.
export const LETTER = 'A-Za-zÀ-ÖØ-öø-ɏΆ-ϿЀ-ӿḀ-ỿ';

export const hasCyrillic = (text: string): boolean => /[Ѐ-ӿ]/.test(text);

export const isCapitals = (text: string): boolean =>
  text === text.toUpperCase() && text !== text.toLowerCase();

export const isSmall = (text: string): boolean => text === text.toLowerCase();

export const capitalised = (word: string): string => word.charAt(0).toUpperCase() + word.slice(1);

/** A word list, written as text to keep it short. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

const ROMAN_UNITS = ['', 'I', 'II', 'III', 'IV', 'V', 'VI', 'VII', 'VIII', 'IX'];

/** Up to XXXIX. With L, C, D and M, words such as DI and MIX would be numbers. */
export function romanValue(word: string): number | undefined {
  const [, tens = '', rest] = /^(X{0,3})([IVX]*)$/.exec(word) ?? [];
  const units = rest === undefined ? -1 : ROMAN_UNITS.indexOf(rest);
  return word && units >= 0 ? tens.length * 10 + units : undefined;
}
