import { metresBetween } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import { ADDRESSES_ONLY, AREAS_EACH, NONE, pointAt, type SearchData } from '../data.ts';
import { QUALITY, type Dictionary } from './dictionary.ts';
import type { Fit, LabelMatches } from './label-matches.ts';
import type { Reading } from './readings.ts';

/** What each merit can add to the quality of the words, which is out of 100. */
const POINTS = {
  coverage: 24,
  importance: 22,
  nearRider: 18,
  nearCentre: 10,
  optionalWord: 9,
  startsAlike: 4,
  ownName: 3,
  /** In "ул. 5 12", the house is 12. */
  numberLast: 2,
  entrance: 0.5,
  /** For leaving a word of the query unanswered. */
  partial: -12,
  /** A block's estate is its address, not only its surroundings. */
  estate: 20,
  /** For needing the neighbourhood to answer a word. */
  surroundings: -5,
  /** For a block when a house was asked for, or the other way round. */
  otherKindOfNumber: -9,
};

/** Nearness is worth half its points at this distance. */
const HALF_NEAR_M = 2000;

/** Rows this far behind the best are noise. */
export const MARGIN = 42;
const BLOCK_IMPORTANCE = 0.35;
const BLOCK_COVERAGE = 0.7;
/** Where a number is not on the map, these are on the same side of the street, close by. */
const NEIGHBOURS = [-2, 2, -4, 4];
const NEIGHBOUR_QUALITY = 12;

export interface Candidate {
  isAddress: boolean;
  /** An entry or an address. */
  index: number;
  score: number;
  fit: Fit;
}

/** Scores what the readings of one query find. */
export class Ranking {
  readonly candidates: Candidate[] = [];
  bestScore = -Infinity;
  private readonly data: SearchData;
  private readonly dictionary: Dictionary;
  private readonly matches: LabelMatches;
  private readonly near?: Point;

  constructor(data: SearchData, dictionary: Dictionary, matches: LabelMatches, near?: Point) {
    this.data = data;
    this.dictionary = dictionary;
    this.matches = matches;
    this.near = near;
  }

  add(reading: Reading): void {
    this.matches.read(reading.words);
    this.addEntries(reading);
    reading.words.forEach((word, at) => {
      if (!word.isNumber) return;
      let hasNumber = false;
      this.dictionary.match({ ...word, isLast: false }, (term, quality) => {
        hasNumber = this.addAddresses(reading, at, term, quality) || hasNumber;
      });
      if (hasNumber || reading.asksForBlock) return;
      for (const step of NEIGHBOURS) {
        const term = this.dictionary.indexOf(`${parseInt(word.text) + step}`);
        if (term !== undefined)
          this.addAddresses(reading, at, term, NEIGHBOUR_QUALITY - Math.abs(step));
      }
    });
  }

  private addEntries({ doubt, asksForBlock }: Reading) {
    const { data, matches } = this;
    for (const label of matches.found) {
      const entry = data.labelEntry[label];
      if (data.entryKind[entry] === ADDRESSES_ONLY) continue;
      const fit = matches.fit(label, data.entryAreas, entry);
      if (!answersEnough(fit)) continue;
      const merit =
        POINTS.importance * data.entryImportance[entry] +
        (label === data.entryLabelStart[entry] ? POINTS.ownName : 0) +
        (asksForBlock && fit.optionalWords === 0 ? POINTS.otherKindOfNumber : 0);
      this.offer(false, entry, fit, merit - doubt);
    }
  }

  /** Offers the addresses with one number, and says whether a house answers the whole query. */
  private addAddresses(reading: Reading, numberAt: number, term: number, quality: number): boolean {
    const { data } = this;
    const { share, isLast } = reading.words[numberAt];
    const isNeighbour = quality < QUALITY.numberPrefix;
    let isAnswered = false;
    for (let at = data.termAddressStart[term]; at < data.termAddressStart[term + 1]; at++) {
      const address = data.termAddresses[at];
      const isBlock = data.termAddressIsBlock[at] === 1;
      // Blocks are numbered as they were built, so the next number may be anywhere.
      if (isNeighbour && isBlock) continue;
      const fit =
        this.fitByStreet(address, numberAt) ??
        (isBlock ? this.fitByEstate(address, reading, numberAt) : undefined);
      if (!fit) continue;
      fit.quality += quality * share;
      fit.answered += share;
      if (!(isNeighbour ? isWhole(fit.answered) : answersEnough(fit))) continue;
      isAnswered ||= !isBlock && isWhole(fit.answered);

      const parent = data.addressParent[address];
      if (isBlock && reading.asksForBlock) fit.optionalWords++;
      const merit =
        POINTS.importance * (parent === NONE ? BLOCK_IMPORTANCE : data.entryImportance[parent]) +
        (isLast ? POINTS.numberLast : 0) +
        (isBlock && fit.area !== NONE ? POINTS.estate : 0) +
        (isBlock === reading.asksForBlock ? 0 : POINTS.otherKindOfNumber) +
        (Number.isNaN(data.addressEntrances[2 * address]) ? 0 : POINTS.entrance);
      this.offer(true, address, fit, merit - reading.doubt);
    }
    return isAnswered;
  }

  private fitByStreet(address: number, numberAt: number): Fit | undefined {
    const { data, matches } = this;
    const parent = data.addressParent[address];
    if (!matches.findsEntry(parent)) return undefined;
    let best: Fit | undefined;
    for (
      let label = data.entryLabelStart[parent];
      label < data.entryLabelStart[parent + 1];
      label++
    ) {
      const fit = matches.fit(label, data.addressAreas, address, numberAt);
      if (fit.coverage > 0 && (!best || pointsOf(fit) > pointsOf(best))) best = fit;
    }
    return best;
  }

  /** A block is also asked for by its estate, or by its number alone. */
  private fitByEstate(address: number, reading: Reading, numberAt: number): Fit | undefined {
    const { data, matches } = this;
    const isNumberAlone = isWhole(reading.words[numberAt].share);
    let isInArea = false;
    for (let at = address * AREAS_EACH; at < (address + 1) * AREAS_EACH; at++) {
      isInArea ||= matches.findsEntry(data.addressAreas[at]);
    }
    if (!isInArea && !isNumberAlone) return undefined;
    const fit = matches.fit(NONE, data.addressAreas, address, numberAt);
    fit.coverage = reading.asksForBlock ? 1 : BLOCK_COVERAGE;
    return isNumberAlone || fit.area !== NONE ? fit : undefined;
  }

  private offer(isAddress: boolean, index: number, fit: Fit, merit: number) {
    const { data, near } = this;
    const nearPoints = near ? POINTS.nearRider : POINTS.nearCentre;
    const far = pointsOf(fit) + merit;
    if (far + nearPoints < this.bestScore - MARGIN) return;
    const point = pointAt(isAddress ? data.addressPoints : data.entryPoints, index);
    const score = far + nearPoints / (1 + metresBetween(near ?? data.centre, point) / HALF_NEAR_M);
    this.bestScore = Math.max(this.bestScore, score);
    this.candidates.push({ isAddress, index, score, fit });
  }
}

// Shares are fractions, which do not always add up to exactly 1.
const isWhole = (share: number) => share > 0.999;

/** Most of the query; or less of it, the more surely that part is the name. */
const answersEnough = ({ answered, coverage, quality }: Fit) =>
  answered > 0.501 ||
  (answered > 0.499 && coverage >= 0.5) ||
  (answered > 0.3 && coverage === 1 && quality >= answered * QUALITY.synonym);

const pointsOf = (fit: Fit) =>
  fit.quality +
  (isWhole(fit.answered) ? 0 : POINTS.partial) +
  (fit.area === NONE ? 0 : POINTS.surroundings) +
  POINTS.coverage * fit.coverage +
  POINTS.optionalWord * Math.min(2, fit.optionalWords) +
  (fit.startsAlike ? POINTS.startsAlike : 0);
