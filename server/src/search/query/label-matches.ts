import { AREAS_EACH, KIND_WORD, NONE, WHOLE_NAME, type SearchData } from '../data.ts';
import { countBits, QUALITY, type Dictionary } from './dictionary.ts';
import { MOST_QUERY_WORDS, type QueryWord } from './readings.ts';

/** What a word is worth when only the neighbourhood has it, from the nearest to the farthest. */
const AREA_WORTH = [0.88, 0.84, 0.8, 0.78];
/** A kind word such as "аптека" says less than the same word in the name. */
const KIND_WORTH = 0.95;
/** Alone, it asks for any of its kind, whatever the name. */
const KIND_COVERAGE = 0.7;

/** How well a label, with the neighbourhood around it, answers a query. */
export interface Fit {
  /** Out of 100, over the words that are needed. */
  quality: number;
  /** The share of the query that it answers at all. */
  answered: number;
  /** The share of the name that the query says. */
  coverage: number;
  optionalWords: number;
  startsAlike: boolean;
  byWholeName: boolean;
  /** The neighbourhood that the query names, or NONE. */
  area: number;
}

/** Which labels each word of one reading finds. Its arrays are reused from query to query. */
export class LabelMatches {
  /** The labels that a needed word finds. */
  readonly found: number[] = [];
  private readonly data: SearchData;
  private readonly dictionary: Dictionary;
  private readonly labelCount: number;
  private readonly isFound: Uint8Array;
  /** By query word and then by label: the best quality, and the label's words that have it. */
  private readonly quality: Uint8Array;
  private readonly labelWords: Uint16Array;
  private readonly ownQuality = new Float64Array(MOST_QUERY_WORDS);
  private words: QueryWord[] = [];

  constructor(data: SearchData, dictionary: Dictionary) {
    this.data = data;
    this.dictionary = dictionary;
    this.labelCount = data.labelEntry.length;
    this.isFound = new Uint8Array(this.labelCount);
    this.quality = new Uint8Array(MOST_QUERY_WORDS * this.labelCount);
    this.labelWords = new Uint16Array(MOST_QUERY_WORDS * this.labelCount);
  }

  read(words: QueryWord[]): void {
    this.words = words;
    this.found.length = 0;
    this.isFound.fill(0);
    this.quality.fill(0, 0, words.length * this.labelCount);
    words.forEach((word, at) => {
      this.dictionary.match(word, (term, quality) => this.note(at, term, quality, 'word'));
      this.dictionary.matchCutShort(word, (term, quality) =>
        this.note(at, term, quality, 'abbreviation'),
      );
    });
  }

  findsEntry(entry: number): boolean {
    if (entry === NONE) return false;
    const { entryLabelStart } = this.data;
    for (let label = entryLabelStart[entry]; label < entryLabelStart[entry + 1]; label++) {
      if (this.isFound[label]) return true;
    }
    return false;
  }

  /**
   * Judges a label, or NONE for a block that has only its neighbourhoods, which are the `owner`'s
   * in `areas`. `takenWord` is a house number, which the caller accounts for.
   */
  fit(label: number, areas: Int32Array, owner: number, takenWord = NONE): Fit {
    const { words, ownQuality, labelCount } = this;
    const fit: Fit = {
      quality: 0,
      answered: 0,
      coverage: 0,
      optionalWords: 0,
      startsAlike: false,
      byWholeName: false,
      area: NONE,
    };
    const namingWords = label === NONE ? 0 : this.data.labelNamingWords[label];
    let [used, said] = [0, 0];
    for (let at = 0; at < words.length; at++) {
      const cell = at * labelCount + label;
      const isOpen = label !== NONE && at !== takenWord && this.quality[cell] > 0;
      // Two words of the query cannot both be one word of the name.
      const free = isOpen ? this.labelWords[cell] & ~used : 0;
      const bit = free & -free;
      ownQuality[at] = bit === 0 ? 0 : this.quality[cell] * (bit === KIND_WORD ? KIND_WORTH : 1);
      if (bit === 0) continue;
      if (words[at].isOptional) fit.optionalWords++;
      else if (fit.answered === 0) fit.startsAlike = bit === (namingWords & -namingWords);
      used |= bit & ~KIND_WORD;
      if (ownQuality[at] > QUALITY.numberPrefix) said |= bit;
      fit.quality += ownQuality[at] * words[at].share;
      fit.answered += words[at].share;
    }
    fit.byWholeName = (used & WHOLE_NAME) !== 0;
    if (fit.byWholeName) fit.coverage = 1;
    else if (said === KIND_WORD) fit.coverage = KIND_COVERAGE;
    else fit.coverage = countBits(said & namingWords) / (countBits(namingWords) || 1);
    if (words.length > 1) this.addArea(fit, areas, owner, takenWord);
    return fit;
  }

  /** Lets the best of the neighbourhoods answer the words that the name does not. */
  private addArea(fit: Fit, areas: Int32Array, owner: number, takenWord: number) {
    const { words, ownQuality, labelCount } = this;
    let [bestGain, bestAnswered, bestOptional] = [0, 0, 0];
    for (let rank = 0; rank < AREAS_EACH; rank++) {
      const area = areas[owner * AREAS_EACH + rank];
      if (area === NONE) break;
      const label = this.data.entryLabelStart[area];
      if (!this.isFound[label]) continue;
      let [gain, answered, optional, isNamed] = [0, 0, 0, false];
      for (let at = 0; at < words.length; at++) {
        const quality = this.quality[at * labelCount + label] * AREA_WORTH[rank];
        if (at === takenWord || ownQuality[at] > 0 || quality === 0) continue;
        if (words[at].isOptional) optional++;
        else isNamed ||= !words[at].isNumber;
        gain += quality * words[at].share;
        answered += words[at].share;
      }
      if (!isNamed || gain <= bestGain) continue;
      [bestGain, bestAnswered, bestOptional, fit.area] = [gain, answered, optional, area];
    }
    fit.quality += bestGain;
    fit.answered += bestAnswered;
    fit.optionalWords += bestOptional;
  }

  private note(word: number, term: number, quality: number, source: 'word' | 'abbreviation') {
    // An initial fits too many words to find a name by itself.
    const finds = source === 'word' && !this.words[word].isOptional;
    const { termPostingStart, postingLabel, postingWords } = this.data;
    for (let at = termPostingStart[term]; at < termPostingStart[term + 1]; at++) {
      const label = postingLabel[at];
      const cell = word * this.labelCount + label;
      // In "Ген. Генев", a typed "гене" belongs to the surname.
      if (source === 'abbreviation' && this.quality[cell] > QUALITY.moreTypos) continue;
      if (quality > this.quality[cell]) {
        this.quality[cell] = quality;
        this.labelWords[cell] = postingWords[at];
      } else if (quality === this.quality[cell]) {
        this.labelWords[cell] |= postingWords[at];
      }
      if (finds && !this.isFound[label]) {
        this.isFound[label] = 1;
        this.found.push(label);
      }
    }
  }
}
