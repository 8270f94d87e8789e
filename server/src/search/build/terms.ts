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
    if (!word.isShort && !isOptionalTerm(term)) namingWords |= bit;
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

/** For each term, what has it and one number more about each. */
class PairsByTerm {
  readonly lists = new Map<string, number[]>();

  add(term: string, owner: number, detail: number) {
    const list = this.lists.get(term);
    if (list) list.push(owner, detail);
    else this.lists.set(term, [owner, detail]);
  }

  /** Lays the lists end to end, in the order of `terms`. */
  flatten(terms: string[]) {
    const start = new Uint32Array(terms.length + 1);
    const owners: number[] = [];
    const details: number[] = [];
    terms.forEach((term, index) => {
      this.lists.get(term)?.forEach((item, at) => (at % 2 ? details : owners).push(item));
      start[index + 1] = owners.length;
    });
    return { start, owners, details };
  }
}

export function indexTerms(entries: Entry[], houses: House[]) {
  const [labelsOfName, termsOfKind] = [remembering(labelsOf), remembering(termsOf)];
  const [labels, numbers] = [new PairsByTerm(), new PairsByTerm()];
  const entryLabelStart = new Uint32Array(entries.length + 1);
  const labelEntry: number[] = [];
  const labelNamingWords: number[] = [];

  const post = (term: string, words: number) => labels.add(term, labelEntry.length, words);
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
    for (const { term, isBlock } of number.terms) numbers.add(term, index, Number(isBlock));
  });

  const terms = [...new Set([...labels.lists.keys(), ...numbers.lists.keys()])].sort();
  const [postings, addresses] = [labels.flatten(terms), numbers.flatten(terms)];
  return {
    entryLabelStart,
    labelEntry: Uint32Array.from(labelEntry),
    labelNamingWords: Uint16Array.from(labelNamingWords),
    terms,
    termLetters: Int32Array.from(terms, lettersOf),
    termPostingStart: postings.start,
    postingLabel: Uint32Array.from(postings.owners),
    postingWords: Uint16Array.from(postings.details),
    termAddressStart: addresses.start,
    termAddresses: Uint32Array.from(addresses.owners),
    termAddressIsBlock: Uint8Array.from(addresses.details),
  };
}
