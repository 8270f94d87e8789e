import { KIND_ABBREVIATIONS, TITLE_ABBREVIATIONS } from './abbreviations.ts';
import { LETTER } from './letters.ts';
import { transliterated } from './transliteration.ts';

export interface Word {
  text: string;
  small: string;
  /** The spaces and punctuation on each side. */
  before: string;
  after: string;
}

const HYPHENATED = [...KIND_ABBREVIATIONS.keys(), ...TITLE_ABBREVIATIONS.keys()]
  .filter((short) => short.includes('-'))
  .flatMap((short) => [short, transliterated(short)]);

// The hyphens of "д-р", "у-ще" and "129-то" are inside the word.
const WORD = new RegExp(
  `((?:\\d+-(?:[вртм][иао]|[vrtm][iao])|${HYPHENATED.join('|')})(?![${LETTER}])|[\\d${LETTER}]+)`,
  'i',
);

export const isDotted = (word: Word): boolean => word.after.startsWith('.');

/** The word as the tables of abbreviations have it. */
export const shortFormOf = (word: Word): string => (isDotted(word) ? `${word.small}.` : word.small);

export function wordsOf(name: string): Word[] {
  const parts = name.split(WORD);
  const words: Word[] = [];
  for (let at = 1; at < parts.length; at += 2) {
    const text = parts[at] ?? '';
    const [before = '', after = ''] = [parts[at - 1], parts[at + 1]];
    words.push({ text, small: text.toLowerCase(), before, after });
  }
  return words;
}

/** Rewrites each word of a name, keeping what lies between them. */
export function mapWords(name: string, rewrite: (word: Word, at: number, all: Word[]) => string) {
  const words = wordsOf(name);
  const rewritten = words.map((word, at) => rewrite(word, at, words) + word.after);
  return (words[0]?.before ?? name) + rewritten.join('');
}
