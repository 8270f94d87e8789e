import {
  KIND_WORD,
  lettersOf,
  MOST_LABEL_WORDS,
  SHORT_MARK,
  TAG_MARK,
  WHOLE_NAME,
} from '../data.ts';
import { withDigits } from '../text/number-words.ts';
import { isOptionalTerm } from '../text/vocabulary.ts';
import { splitWords, termOf, termsOf, type Word } from '../text/words.ts';
import { wellKnownInitials } from './acronyms.ts';
import type { House } from './addresses.ts';
import type { Entry } from './entries.ts';

interface Label {
  /** Each term, with the bits of the words that it stands for. */
  terms: Map<string, number>;
  namingWords: number;
}

function labelOf(words: Word[]): Label {
  const terms = new Map<string, number>();
  const add = (term: string, bit: number) => terms.set(term, (terms.get(term) ?? 0) | bit);
  let namingWords = 0;
  words.forEach((word, at) => {
    const [term, bit] = [termOf(word), 1 << Math.min(at, MOST_LABEL_WORDS - 1)];
    add(term, bit);
    if (word.isShort) add(SHORT_MARK + term, bit);
    if (!isOptionalTerm(term)) namingWords |= bit;
  });
  return { terms, namingWords: namingWords || (1 << Math.min(words.length, MOST_LABEL_WORDS)) - 1 };
}

/** The name as written, and with digits where it spells a number out. */
function labelsOf(name: string): Label[] {
  const words = splitWords(name);
  const digits = withDigits(words);
  return (digits.every((word, at) => word === words[at]) ? [words] : [words, digits]).map(labelOf);
}

function remembering<Value>(work: (text: string) => Value): (text: string) => Value {
  const done = new Map<string, Value>();
  return (text) => done.get(text) ?? (done.set(text, work(text)).get(text) as Value);
}

function wholeNameTerms(entry: Entry): string[] {
  const code = termsOf(entry.code ?? '').join('');
  const initials = termsOf(wellKnownInitials(entry) ?? '');
  // Riders leave out a code's leading zeros, and the letter of its series.
  const codes = [code, code.replace(/^\D+/, ''), code.replace(/^\D*0*/, '')];
  return [...new Set([...codes, ...initials])].filter((term) => term !== '');
}

/** Lays lists end to end, in the order of their keys. */
function flatten(keys: string[], lists: Map<string, number[]>) {
  const start = new Uint32Array(keys.length + 1);
  keys.forEach((key, at) => (start[at + 1] = start[at] + (lists.get(key)?.length ?? 0)));
  const items = new Uint32Array(start[keys.length]);
  keys.forEach((key, at) => items.set(lists.get(key) ?? [], start[at]));
  return { start, items };
}

function append(lists: Map<string, number[]>, key: string, item: number) {
  const list = lists.get(key);
  if (list) list.push(item);
  else lists.set(key, [item]);
}

export function indexTerms(entries: Entry[], houses: House[]) {
  const [labelsOfName, termsOfKind] = [remembering(labelsOf), remembering(termsOf)];
  const [labelsByTerm, wordsByTerm, housesByTerm] = [1, 2, 3].map(
    () => new Map<string, number[]>(),
  );
  const entryLabelStart = new Uint32Array(entries.length + 1);
  const labelEntry: number[] = [];
  const labelNamingWords: number[] = [];

  const post = (term: string, words: number) => {
    append(labelsByTerm, term, labelEntry.length);
    append(wordsByTerm, term, words);
  };
  entries.forEach((entry, index) => {
    const wholeNames = wholeNameTerms(entry);
    for (const label of [entry.name, ...entry.otherNames].flatMap(labelsOfName)) {
      for (const [term, words] of label.terms) post(term, words);
      for (const term of wholeNames) post(TAG_MARK + term, WHOLE_NAME);
      for (const term of termsOfKind(entry.kindWords)) post(TAG_MARK + term, KIND_WORD);
      labelEntry.push(index);
      labelNamingWords.push(label.namingWords);
    }
    entryLabelStart[index + 1] = labelEntry.length;
  });
  houses.forEach(({ number }, index) => {
    for (const term of number.terms) append(housesByTerm, term, index);
  });

  const terms = [...new Set([...labelsByTerm.keys(), ...housesByTerm.keys()])].sort();
  const [postings, addresses] = [flatten(terms, labelsByTerm), flatten(terms, housesByTerm)];
  return {
    entryLabelStart,
    labelEntry: Uint32Array.from(labelEntry),
    labelNamingWords: Uint16Array.from(labelNamingWords),
    terms,
    termLetters: Int32Array.from(terms, lettersOf),
    termPostingStart: postings.start,
    postingLabel: postings.items,
    postingWords: Uint16Array.from(flatten(terms, wordsByTerm).items),
    termAddressStart: addresses.start,
    termAddresses: addresses.items,
  };
}
