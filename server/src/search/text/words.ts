import { inOneScript, possibleSearchForms, romanValue, searchForm } from '@transit/core/wording';

/** A word of a name or a query, in small letters with no accents. */
export interface Word {
  text: string;
  /** Digits, perhaps with one letter after them: "249а". */
  isNumber: boolean;
  /** Cut short with a dot. */
  isShort?: boolean;
}

const whole = (pattern: string) => new RegExp(`(?<![\\p{L}\\d])(?:${pattern})(?![\\p{L}])`, 'gu');

const REWRITES: [RegExp, string][] = [
  [whole('(?:ж|zh|j)[. ]{0,2}[кk]|же ка|жилищен комплекс|(?:zh|j)ilishten kompleks'), 'жк'],
  [whole('[вv]\\.? ?[зz]\\.|вилна зона|vilna zona'), 'вз '],
  [whole('ж\\. ?п|же пе'), 'жп'],
  // "д-р", "у-ще" and the like.
  [whole('([а-я])-([а-я]{1,2})|(d)-(r)'), '$1$2$3$4'],
  [/['’`´]s(?!\p{L})/gu, 's'],
  // An ordinal is found by its number.
  [/(?<=\d)(?: ?- ?)?(?:[вртм][иао]|[vrtm][iao]|st|nd|rd|th|er)(?![\p{L}\d])/gu, ''],
];

function plainText(text: string): string {
  const lettered = text
    .replaceAll('№', ' ')
    .normalize('NFKD')
    .replace(/[\p{M}\p{Cf}]/gu, '')
    .replace(/\p{L}+/gu, inOneScript)
    .toLowerCase();
  return REWRITES.reduce((done, [pattern, words]) => done.replace(pattern, words), lettered);
}

export const numberWord = (digits: string | number): Word => ({
  text: `${digits}`,
  isNumber: true,
});

function wordOf(text: string, isShort: boolean): Word {
  if (/^\d/.test(text)) return numberWord(text);
  // Search forms drop doubled letters, which would make II and III one number.
  const roman = text.includes('ii') && romanValue(text.toUpperCase());
  return roman ? numberWord(roman) : { text, isNumber: false, isShort };
}

const WORD = /(\d+\p{L}(?!\p{L})|\d+|\p{L}+)(\.?)/gu;
const splitPlain = (text: string) =>
  Array.from(text.matchAll(WORD), ([, word, dot]) => wordOf(word, dot !== ''));

export const splitWords = (text: string): Word[] => splitPlain(plainText(text));

/** The same, but reading 4 and 6 among Latin letters as ч and ш: "ov4a kupel". */
export const splitInformalWords = (text: string): Word[] =>
  plainText(text)
    .split(/(?<![\p{L}\d])((?=[46]*[a-z])(?=[a-z]*[46])[a-z46]+)(?![\p{L}\d])/u)
    .flatMap((part, at) => (at % 2 ? [{ text: part, isNumber: false }] : splitPlain(part)));

const digitsAndLetter = ({ text }: Word) => [text.replace(/\D/gu, ''), text.replace(/\d/g, '')];

/** What a word of a name is indexed under. */
export function termOf(word: Word): string {
  if (!word.isNumber) return searchForm(word.text);
  const [digits, letter] = digitsAndLetter(word);
  return digits + searchForm(letter);
}

/** Every term that a word of a query could be. */
export function possibleTermsOf(word: Word): string[] {
  if (!word.isNumber) return possibleSearchForms(word.text);
  const [digits, letter] = digitsAndLetter(word);
  // A Latin B on a house may be either б or в.
  const letters = letter === 'b' ? ['б', 'в'] : possibleSearchForms(letter);
  return letters.map((form) => digits + form);
}

export const termsOf = (text: string): string[] => splitWords(text).map(termOf);
