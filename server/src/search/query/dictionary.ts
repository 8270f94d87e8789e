import { halfTypedSearchForms } from '@transit/core/wording';
import { distance } from 'fastest-levenshtein';
import { lettersOf, SHORT_MARK, TAG_MARK, type SearchData } from '../data.ts';
import { synonymsOf } from '../text/vocabulary.ts';
import type { QueryWord } from './readings.ts';

/** How well a term answers a typed word, out of 100. */
export const QUALITY = {
  exact: 100,
  synonym: 94,
  tag: 92,
  otherArticle: 90,
  /** The name has only the start of the word: "К. Величков". */
  cutShort: 86,
  /** 15А for 15, or 15 for 15А. */
  otherLetter: 80,
  oneTypo: 74,
  /** Rises by `prefixSpan` as more of the word is typed. */
  prefix: 72,
  prefixSpan: 20,
  shortCode: 60,
  moreTypos: 56,
  typoInPrefix: 54,
  numberPrefix: 45,
};

/** Only the last word is still being typed, so a prefix before it is a little less likely. */
const EARLIER_PREFIX_LOSS = 6;
const FORMS_TRIED_FOR_TYPOS = 6;
const SHORTEST_TAG_PREFIX = 4;
const LONGEST_ABBREVIATION = 7;
/** The definite article, in search form. Stops are named with and without it. */
const ARTICLES = ['та', 'то', 'те', 'ат', 'ят', 'а'];
const SHORTEST_NOUN = 4;

type OnTerm = (term: number, quality: number) => void;

/** Adds the bits in pairs, then in fours, then all bytes at once. */
export function countBits(bits: number): number {
  const pairs = bits - ((bits >>> 1) & 0x55555555);
  const fours = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
  return Math.imul((fours + (fours >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** Finds the terms that a typed word may mean. */
export class Dictionary {
  private readonly terms: string[];
  private readonly termLetters: Int32Array;
  /** Marked terms and numbers sort before this one. */
  private readonly firstWord: number;

  constructor({ terms, termLetters }: SearchData) {
    this.terms = terms;
    this.termLetters = termLetters;
    this.firstWord = this.firstFrom('a');
  }

  indexOf(term: string): number | undefined {
    const index = this.firstFrom(term);
    return this.terms[index] === term ? index : undefined;
  }

  hasPrefix(prefix: string): boolean {
    return this.terms[this.firstFrom(prefix)]?.startsWith(prefix) ?? false;
  }

  match(word: QueryWord, found: OnTerm): void {
    for (const form of word.forms) {
      // A first letter is the start of a name, not the O of "O'Neill".
      if (word.share === 1 && !word.isNumber && word.text.length === 1) break;
      this.exactly(form, QUALITY.exact, found);
      const isShortCode = word.isNumber && form.length < 3 && word.share < 1;
      this.exactly(TAG_MARK + form, isShortCode ? QUALITY.shortCode : QUALITY.tag, found);
      if (word.isNumber) this.similarNumbers(form, word.isLast, found);
      else this.relatedWords(form, found);
    }
    if (word.isNumber || (word.isOptional && !word.isLast)) return;
    this.completions(word, found);
    if (word.isOptional) return;
    for (const form of word.forms.slice(0, FORMS_TRIED_FOR_TYPOS)) {
      this.misspellings(form, word.isLast, found);
    }
  }

  /** Abbreviations in names that the word would spell out. */
  matchCutShort({ forms }: QueryWord, found: OnTerm): void {
    for (const form of forms) {
      for (let length = 1; length < Math.min(form.length, LONGEST_ABBREVIATION + 1); length++) {
        this.exactly(SHORT_MARK + form.slice(0, length), QUALITY.cutShort, found);
      }
    }
  }

  private firstFrom(text: string): number {
    let [low, high] = [0, this.terms.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.terms[middle] < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  private exactly(term: string, quality: number, found: OnTerm) {
    const index = this.indexOf(term);
    if (index !== undefined) found(index, quality);
  }

  private eachWithPrefix(prefix: string, visit: (index: number, term: string) => void) {
    const end = this.firstFrom(`${prefix}\uffff`);
    for (let index = this.firstFrom(prefix); index < end; index++) visit(index, this.terms[index]);
  }

  private similarNumbers(form: string, isLast: boolean, found: OnTerm) {
    const digits = form.replace(/\D+$/, '');
    if (digits !== form) return this.exactly(digits, QUALITY.otherLetter, found);
    this.eachWithPrefix(form, (index, term) => {
      if (term[form.length] > '9') found(index, QUALITY.otherLetter);
      else if (isLast && term !== form) found(index, QUALITY.numberPrefix);
    });
  }

  private relatedWords(form: string, found: OnTerm) {
    for (const article of form.length < SHORTEST_NOUN ? [] : ARTICLES) {
      this.exactly(form + article, QUALITY.otherArticle, found);
      const bare = form.slice(0, -article.length);
      if (form.endsWith(article) && bare.length >= SHORTEST_NOUN)
        this.exactly(bare, QUALITY.otherArticle, found);
    }
    for (const synonym of synonymsOf(form)) {
      this.exactly(synonym, QUALITY.synonym, found);
      this.exactly(TAG_MARK + synonym, QUALITY.tag, found);
    }
  }

  private completions({ text, forms, isLast }: QueryWord, found: OnTerm) {
    const least = QUALITY.prefix - (isLast ? 0 : EARLIER_PREFIX_LOSS);
    const complete = (prefix: string) =>
      this.eachWithPrefix(prefix, (index, term) =>
        found(index, least + Math.floor((QUALITY.prefixSpan * (prefix.length - 1)) / term.length)),
      );
    for (const form of new Set([...forms, ...halfTypedSearchForms(text)])) {
      complete(form);
      if (form.length >= SHORTEST_TAG_PREFIX) complete(TAG_MARK + form);
    }
  }

  private misspellings(form: string, isLast: boolean, found: OnTerm) {
    const { terms, termLetters } = this;
    if (form.length < 3) return;
    // Edit distance counts two swapped letters as two slips.
    for (let at = 1; at < form.length; at++) {
      const swapped = form.slice(0, at - 1) + form[at] + form[at - 1] + form.slice(at + 1);
      this.exactly(swapped, QUALITY.oneTypo, found);
    }
    const allowed = form.length >= 12 ? 3 : form.length >= 7 ? 2 : 1;
    const letters = lettersOf(form);
    for (let index = this.firstWord; index < terms.length; index++) {
      // Each letter that one has and the other lacks takes a slip.
      const lacking = countBits(letters & ~termLetters[index]);
      if (lacking > allowed) continue;

      const term = terms[index];
      const isAlike =
        Math.abs(term.length - form.length) <= allowed &&
        countBits(termLetters[index] & ~letters) <= allowed;
      const slips = isAlike ? distance(form, term) : Infinity;
      if (slips <= allowed && term.length > 3) {
        found(index, slips > 1 ? QUALITY.moreTypos : QUALITY.oneTypo);
      } else if (isLast && lacking <= 1 && form.length >= 5 && startsAlike(term, form)) {
        found(index, QUALITY.typoInPrefix);
      }
    }
  }
}

const startsAlike = (term: string, form: string) =>
  term[0] === form[0] &&
  term.length > form.length &&
  [-1, 0, 1].some((more) => distance(form, term.slice(0, form.length + more)) <= 1);
