import { hasCyrillic, isCapitals, isSmall } from './letters.ts';
import { isDotted, wordsOf } from './words.ts';

/** How a city's own map writes its words. */
export interface LocalUsage {
  /** Above zero when the map writes the word small after this other, below when it capitalises it. */
  smallAfter(previous: string, word: string): number;
  /** The same, for the word anywhere but at the start of a name. */
  smallInside(word: string): number;
  /** Above zero when the map writes it in capitals, below when as a word, zero when never. */
  asAcronym(word: string): number;
}

class Votes {
  private readonly totals = new Map<string, number>();

  cast(key: string, isFor: boolean) {
    this.totals.set(key, this.total(key) + (isFor ? 1 : -1));
  }

  total(key: string) {
    return this.totals.get(key) ?? 0;
  }
}

export function learnUsage(spellings: Iterable<string>): LocalUsage {
  const [pairs, inside, acronyms] = [new Votes(), new Votes(), new Votes()];
  for (const name of new Set(spellings)) {
    if (!hasCyrillic(name)) continue;
    const words = wordsOf(name);
    // A shop sign in capitals says nothing, unless it is short enough to be an acronym.
    if (isCapitals(name) && (words.length > 1 || name.length > 4)) continue;
    words.forEach((word, at) => {
      if (isDotted(word)) return;
      const { text, small, before } = word;
      acronyms.cast(small, isCapitals(text));
      const previous = words[at - 1];
      if (!previous || isCapitals(text) || (before !== ' ' && before !== '-')) return;
      pairs.cast(`${previous.small} ${small}`, isSmall(text));
      inside.cast(small, isSmall(text));
    });
  }
  return {
    smallAfter: (previous, word) => pairs.total(`${previous} ${word}`),
    smallInside: (word) => inside.total(word),
    asAcronym: (word) => acronyms.total(word),
  };
}
