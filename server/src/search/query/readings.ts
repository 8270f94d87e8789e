import { MAX_SEARCH_LENGTH } from '@transit/core/model';
import { TAG_MARK } from '../data.ts';
import { withDigits } from '../text/number-words.ts';
import { INDOOR_TERMS, isBlockTerm, isOptionalTerm } from '../text/vocabulary.ts';
import {
  numberWord,
  possibleTermsOf,
  splitInformalWords,
  splitWords,
  type Word,
} from '../text/words.ts';
import type { Dictionary } from './dictionary.ts';

export const MOST_QUERY_WORDS = 10;
const MOST_READINGS = 5;
const LONGEST_WORD = 40;
const LONGEST_JOIN = 4;

export interface QueryWord extends Word {
  forms: string[];
  /** Counts for a row that has it, but not against one that lacks it. */
  isOptional: boolean;
  isLast: boolean;
  /** Its share of the query's meaning. The shares of the needed words add up to 1. */
  share: number;
}

/** One way to understand a query. */
export interface Reading {
  words: QueryWord[];
  asksForBlock: boolean;
  /** Points off, for differing from what was typed. */
  doubt: number;
}

const textOf = (words: Word[]) => words.map(({ text, isNumber }) => text + +isNumber).join(' ');

/** Drops "вх. А, ет. 3" from the end of an address. */
function outdoors(words: Word[]): Word[] {
  const indoors = words.findIndex(
    (word, at) =>
      words[at - 1]?.isNumber && possibleTermsOf(word).some((it) => INDOOR_TERMS.has(it)),
  );
  return indoors < 0 ? words : words.slice(0, indoors);
}

/** Dictation parts what belongs together: "авто гара", "249 а", "н д к", "19 11". */
function joined(words: Word[], dictionary: Dictionary): Word[] {
  const isKnown = (term: string) =>
    (dictionary.indexOf(term) ?? dictionary.indexOf(TAG_MARK + term)) !== undefined;
  const read: Word[] = [];
  for (let at = 0; at < words.length; at++) {
    let word = words[at];
    for (let count = Math.min(LONGEST_JOIN, words.length - at); count > 1; count--) {
      const text = words.slice(at, at + count).reduce((all, part) => all + part.text, '');
      if (!/^(?:\d+\D?|\D+)$/.test(text) || text.length > LONGEST_WORD) continue;
      const whole = word.isNumber ? numberWord(text) : { text, isNumber: false };
      if (!possibleTermsOf(whole).some(isKnown)) continue;
      [word, at] = [whole, at + count - 1];
      break;
    }
    read.push(word);
  }
  return read;
}

/** A missed space: "орловмост". */
function parted(word: Word, dictionary: Dictionary): Word[] {
  const forms = word.isNumber ? [] : possibleTermsOf(word);
  if (forms.some((form) => dictionary.hasPrefix(form))) return [word];
  for (const form of forms) {
    for (let at = form.length - 3; at >= 2; at--) {
      const halves = [form.slice(0, at), form.slice(at)];
      if (halves.every((half) => dictionary.indexOf(half) !== undefined)) {
        return halves.map((text) => ({ text, isNumber: false }));
      }
    }
  }
  return [word];
}

/** A number weighs less than a street's name, so that the street is found when the house is not. */
const weightOf = ({ text, isNumber }: Word) => Math.min(isNumber ? 4 : 6, 2 + text.length);

function readingOf(words: Word[], doubt: number, cityTerms: string[]): Reading {
  const forms = words.map(possibleTermsOf);
  // A far-fetched reading of a short word would too often be a preposition.
  const canBeLeftOut = forms.map((terms) =>
    terms.some(
      (term, at) =>
        cityTerms.includes(term) || ((at === 0 || term.length > 3) && isOptionalTerm(term)),
    ),
  );
  const isOptional = canBeLeftOut.includes(false) ? canBeLeftOut : words.map(() => false);
  const weights = words.map((word, at) => (isOptional[at] ? 0 : weightOf(word)));
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  return {
    words: words.map((word, at) => ({
      ...word,
      forms: forms[at],
      isOptional: isOptional[at],
      isLast: at === words.length - 1,
      share: weights[at] / total,
    })),
    asksForBlock: forms.some(([term]) => isBlockTerm(term)),
    doubt,
  };
}

export function readingsOf(query: string, dictionary: Dictionary, cityTerms: string[]): Reading[] {
  const text = query.slice(0, MAX_SEARCH_LENGTH);
  const readings = new Map<string, Reading>();
  const add = (words: Word[], doubt: number) => {
    const kept = outdoors(words).slice(0, MOST_QUERY_WORDS);
    if (kept.length === 0 || readings.size === MOST_READINGS || readings.has(textOf(kept))) return;
    readings.set(textOf(kept), readingOf(kept, doubt, cityTerms));
  };

  const splits = /[46]/.test(text)
    ? [splitWords(text), splitInformalWords(text)]
    : [splitWords(text)];
  for (const split of splits) {
    // A number said in full can take several words, so the cut to size comes after it.
    const words = split
      .slice(0, 2 * MOST_QUERY_WORDS)
      .map((word) => ({ ...word, text: word.text.slice(0, LONGEST_WORD) }));
    const digits = withDigits(words);
    add(words, 0);
    add(digits, 1);
    add(joined(digits.slice(0, MOST_QUERY_WORDS), dictionary), 8);
    add(
      words.slice(0, MOST_QUERY_WORDS).flatMap((word) => parted(word, dictionary)),
      16,
    );
  }
  return [...readings.values()];
}
