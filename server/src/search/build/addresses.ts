import type { Language, Point } from '@transit/core/model';
import type { Address } from '../../streets/index.ts';
import { ADDRESSES_ONLY, AREA, NONE, STREET } from '../data.ts';
import { INDOOR_TERMS, isBlockTerm } from '../text/vocabulary.ts';
import { termsOf } from '../text/words.ts';
import { shownName, shownStreet, streetKindWords, type Entry } from './entries.ts';

interface HouseNumber {
  index: number;
  shown: string;
  /** Each number that it answers to: "12-14" has two. */
  terms: { term: string; isBlock: boolean }[];
}

export interface House extends Point {
  number: HouseNumber;
  parent: number;
  entrance?: Point;
}

const UNMAPPED_PARENT = { kind: ADDRESSES_ONLY, otherNames: [], importance: 0.3 };

function readNumber(mapped: string, index: number): HouseNumber {
  const joined = mapped.replace(/(?<=\d)[ -]+(?=\p{L}(?![\p{L}.]))/gu, '');
  const words = termsOf(joined);
  const indoors = words.findIndex((term) => INDOOR_TERMS.has(term));
  const blockAt = words.findIndex(isBlockTerm);
  const terms = words
    .slice(0, indoors < 0 ? undefined : indoors)
    .map((term, at) => ({ term, isBlock: blockAt >= 0 && at > blockAt }))
    .filter(({ term }) => /^\d/.test(term));
  return { index, shown: shownName(joined).replace(/Бл\./, 'бл.'), terms };
}

/** Ties each address to its street or estate, adding to `entries` those that the map lacks. */
export function readHouses(addresses: Address[], entries: Entry[], language: Language) {
  const parents = new Map<string, number>();
  entries.forEach(({ kind, name, importance }, index) => {
    if (kind !== STREET && kind !== AREA) return;
    const known = parents.get(`${kind} ${name}`);
    if (known === undefined || entries[known].importance < importance) {
      parents.set(`${kind} ${name}`, index);
    }
  });

  function parentOf({ street, place, lat, lon }: Address): number {
    const mapped = street ?? place;
    if (!mapped) return NONE;
    const kind = street ? STREET : AREA;
    const known = parents.get(`${kind} ${mapped}`);
    if (known !== undefined) return known;

    const name = street ? shownStreet(street, language) : shownName(mapped);
    const kindWords = street ? streetKindWords(street) : 'квартал';
    const parent = parents.get(`${kind} ${name}`) ?? entries.length;
    entries[parent] ??= { ...UNMAPPED_PARENT, name, kindWords, lat, lon };
    parents.set(`${kind} ${mapped}`, parent);
    return parent;
  }

  const numbers = new Map<string, HouseNumber>();
  const houses: House[] = [];
  for (const address of addresses) {
    const number = numbers.get(address.number) ?? readNumber(address.number, numbers.size);
    numbers.set(address.number, number);
    const parent = parentOf(address);
    // A bare number on no street is nothing that a rider could ask for.
    if (!number.terms.some(({ isBlock }) => isBlock || parent !== NONE)) continue;
    houses.push({ lat: address.lat, lon: address.lon, entrance: address.entrance, number, parent });
  }
  return { houses, houseNumbers: Array.from(numbers.values(), (number) => number.shown) };
}
