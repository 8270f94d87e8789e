import {
  BULGARIAN_CARDINALS,
  numberWordsByValue,
  ordinalWord,
  romanValue,
} from '@transit/core/wording';
import { numberWord, possibleTermsOf, termsOf, type Word } from './words.ts';

export const ENGLISH_CARDINALS = numberWordsByValue(
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  'twenty thirty forty fifty sixty seventy eighty ninety',
  'hundred',
);
const OTHER_WORDS = {
  0: 'нула zero oh',
  1: 'един една first',
  2: 'два second',
  3: 'third',
  5: 'fifth',
  8: 'eighth',
  9: 'ninth',
  12: 'twelfth',
  60: 'шейсет',
  1000: 'хиляда хиляди thousand',
};

/** As people say them: "дванайсет", "трийсет". */
const colloquial = (word: string) => word.replace(/([аи])десет/, '$1йсет');

function* spellings(): Generator<[words: string, value: number]> {
  for (const [value, word] of BULGARIAN_CARDINALS) {
    const words = [word, ...[...'иао'].map((ending) => ordinalWord(value, ending))];
    yield [[...words, ...words.map(colloquial)].join(' '), value];
  }
  for (const [value, word] of ENGLISH_CARDINALS) {
    yield [`${word} ${word.replace(/y$/, 'ie')}th`, value];
  }
  for (const [value, words] of Object.entries(OTHER_WORDS)) yield [words, Number(value)];
}

const VALUE_OF_TERM = new Map(
  [...spellings()].flatMap(([words, value]) =>
    termsOf(words).map((term) => [term, value] as const),
  ),
);
const AND = new Set(['и', 'i', 'and']);

function valueOf(word: Word | undefined): number | undefined {
  if (!word || word.isNumber) return undefined;
  const term = possibleTermsOf(word).find((it) => VALUE_OF_TERM.has(it));
  return term === undefined ? undefined : VALUE_OF_TERM.get(term);
}

/** The number so far with one more word said, unless that word must start a new number. */
function extended(total: number, value: number): number | undefined {
  const units = total % 1000;
  if (value === 1000) return total > 0 && total < 100 ? total * 1000 : undefined;
  if (value === 100 && units > 0 && units < 20) return total - units + units * 100;
  const room =
    units === 0 ? 1000 : units % 100 === 0 ? 100 : units % 100 >= 20 && units % 10 === 0 ? 10 : 0;
  return total > 0 && value > 0 && value < room ? total + value : undefined;
}

/** Turns numbers said in Bulgarian or English, and Roman ones after a name, into digits. */
export function withDigits(words: Word[]): Word[] {
  const read: Word[] = [];
  for (let at = 0; at < words.length; at++) {
    let total = valueOf(words[at]);
    if (total === undefined) {
      const roman = at > 0 && at === words.length - 1 && romanValue(words[at].text.toUpperCase());
      read.push(roman ? numberWord(roman) : words[at]);
      continue;
    }
    for (;;) {
      const next = AND.has(words[at + 1]?.text) ? at + 2 : at + 1;
      const value = valueOf(words[next]);
      const longer: number | undefined = value === undefined ? value : extended(total, value);
      if (longer === undefined) break;
      [total, at] = [longer, next];
    }
    read.push(numberWord(total));
  }
  return read;
}
