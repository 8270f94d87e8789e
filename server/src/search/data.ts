/** Values of `entryKind`. */
export const STOP = 0;
export const STREET = 1;
export const PLACE = 2;
export const AREA = 3;
/** A street or estate known only from its addresses. It has no row of its own. */
export const ADDRESSES_ONLY = 4;

export const NONE = -1;

/** How many neighbourhoods each thing may be asked for by. Maps give their centres, not borders. */
export const AREAS_EACH = 4;

/** Bits of a posting's `words`. The lower ones stand for the label's words in order. */
export const MOST_LABEL_WORDS = 14;
/** A stop's code or a name's initials, which say as much as the whole name. */
export const WHOLE_NAME = 1 << 14;
/** A word for the kind of thing, such as "аптека", that the name itself lacks. */
export const KIND_WORD = 1 << 15;

/** Starts a term that is not in the name: a code, initials or a kind. */
export const TAG_MARK = '#';
/** Starts a term that the name cuts short with a dot. */
export const SHORT_MARK = '.';

/**
 * The search index, as flat arrays. An array named `…Start` has one more item than its owners:
 * owner `i` has the items from `start[i]` up to `start[i + 1]`.
 *
 * An entry is a stop, street, place or neighbourhood; stops come first, in the timetable's order.
 * A label is one way to write an entry's name. A term is a word's search form.
 */
export interface SearchData {
  entryNames: string[];
  entryKind: Uint8Array;
  /** An index into CATEGORIES, or NONE. */
  entryCategory: Int8Array;
  /** From 0 to 1. */
  entryImportance: Float32Array;
  /** Latitude and longitude in turn. */
  entryPoints: Float64Array;
  /** Likewise, or NaN. */
  entryEntrances: Float64Array;
  /** AREAS_EACH neighbourhood entries for each, nearest first, padded with NONE. */
  entryAreas: Int32Array;
  /** The first label is the name itself. */
  entryLabelStart: Uint32Array;

  labelEntry: Uint32Array;
  /** Bits for the words that name it, leaving out such as "ул.", "Проф." and "на". */
  labelNamingWords: Uint16Array;

  /** Sorted by UTF-16 code unit, so that those with one prefix lie together. */
  terms: string[];
  /** Which letters each term has, to rule out most of them as typos at a glance. */
  termLetters: Int32Array;
  termPostingStart: Uint32Array;
  postingLabel: Uint32Array;
  postingWords: Uint16Array;
  /** The addresses whose number is that term. */
  termAddressStart: Uint32Array;
  termAddresses: Uint32Array;
  /** Whether it is the address's block number. "12 бл. 7" has one of each sort. */
  termAddressIsBlock: Uint8Array;

  /** The distinct house numbers, as shown. */
  houseNumbers: string[];
  addressNumber: Uint32Array;
  /** The entry of its street or estate, or NONE. */
  addressParent: Int32Array;
  addressPoints: Float64Array;
  addressEntrances: Float64Array;
  addressAreas: Int32Array;

  /** The city's own name, which riders add to an address without meaning a place of that name. */
  cityTerms: string[];
  /** The middle of the service, which stands in for a rider whose position is unknown. */
  centre: { lat: number; lon: number };
}

/** One bit for each letter of the Cyrillic alphabet. Other letters share them. */
export function lettersOf(term: string): number {
  let letters = 0;
  for (let at = 0; at < term.length; at++) letters |= 1 << (term.charCodeAt(at) & 31);
  return letters;
}

export const pointAt = (points: Float64Array, index: number) => ({
  lat: points[2 * index],
  lon: points[2 * index + 1],
});
