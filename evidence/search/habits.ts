import type { Chance } from '@transit/core/chance';
import { BULGARIAN_CARDINALS, nameIn, spokenName } from '@transit/core/wording';
import { ENGLISH_CARDINALS } from '../../server/src/search/text/number-words.ts';

/** One way in which riders stray from a name. It gives the text back where it does not apply. */
type Habit = (text: string, chance: Chance) => string;

const INFORMAL: Record<string, string[]> = {
  ц: ['c'],
  ч: ['4', 'ch'],
  ш: ['6', 'sh'],
  щ: ['6t', 'sht'],
  я: ['q', 'ia', 'ja'],
  ю: ['iu', 'u', 'ju'],
  ж: ['j', 'zh'],
  ъ: ['u', 'y', 'a'],
  в: ['v', 'w'],
  й: ['i', 'j'],
  х: ['h', 'x'],
};
const KIND_WORDS =
  /(?<![\p{L}.])(?:ул|бул|пл|кв|бл|ж\.к)\. ?|^(?:rue|avenue|boulevard) (?:de |des |du )?/giu;

const wordsOf = (text: string) => text.split(' ').filter((word) => word !== '');

/** A rider keeps to one spelling for each letter. */
const informalLatin: Habit = (text, chance) => {
  const own = new Map(
    Object.entries(INFORMAL).map(([letter, ways]) => [letter, chance.pick(ways)]),
  );
  return text.replace(/[а-я]/g, (letter) => own.get(letter) ?? nameIn(letter, 'en'));
};

const typo: Habit = (text, chance) => {
  const long = [...text.matchAll(/\p{L}{5,}/gu)];
  if (long.length === 0) return text;
  const word = chance.pick(long);
  const at = word.index + Math.floor(chance.between(0, word[0].length - 1));
  const stray = chance.pick([
    ...(/[а-я]/.test(word[0]) ? 'абвгдежзиклмнопрстуя' : 'abdeghiklmnoprstuv'),
  ]);
  const [here, next] = [text[at], text[at + 1]];
  const slip = chance.pick([next, stray + next, here + stray + next, next + here]);
  return text.slice(0, at) + slip + text.slice(at + 2);
};

/** Stops in the last word, at half of it or later but not before four letters. */
const prefix: Habit = (text, chance) =>
  text.replace(/\p{L}{5,}$/u, (word) =>
    word.slice(0, Math.floor(chance.between(Math.max(4, word.length / 2), word.length))),
  );

const reordered: Habit = (text, chance) => {
  const words = wordsOf(text);
  const cut = Math.floor(chance.between(1, words.length));
  return [...words.slice(cut), ...words.slice(0, cut)].join(' ');
};

function inWords(value: number, words: ReadonlyMap<number, string>): string[] {
  const hundreds = value - (value % 100);
  const tens = value % 100 < 20 ? 0 : (value % 100) - (value % 10);
  const isEnglish = words === ENGLISH_CARDINALS;
  const first =
    isEnglish && hundreds ? `${words.get(hundreds / 100)} hundred` : words.get(hundreds);
  const parts = [first, words.get(tens), words.get(value - hundreds - tens)];
  const said = parts.filter((part) => part !== undefined);
  return isEnglish || said.length < 2 ? said : said.toSpliced(-1, 0, 'и');
}

const numbersSaid = (text: string, words: ReadonlyMap<number, string>) =>
  text.replace(/(?<=^| )[1-9]\d{0,2}(?= |$)/g, (digits) =>
    inWords(Number(digits), words).join(' '),
  );

const isCyrillic = (text: string) => /[а-я]/i.test(text);

const HABITS: Record<string, Habit> = {
  'official Latin': (text) => nameIn(text, 'en'),
  'informal Latin': informalLatin,
  typo,
  prefix,
  'words reordered': reordered,
  'no ул., бул. or ж.к.': (text) => text.replace(KIND_WORDS, ''),
  'ул. added': (text) => (/^[а-я]+ (?:[а-я]+ )?\d+$/.test(text) ? `ул. ${text}` : text),
  'dictated in Bulgarian': (text) =>
    isCyrillic(text) ? numbersSaid(spokenName(text, 'bg'), BULGARIAN_CARDINALS) : text,
  'numbers in English': (text) => {
    const said = numbersSaid(text, ENGLISH_CARDINALS);
    return said === text ? text : nameIn(said, 'en');
  },
  'no accents': (text) => (isCyrillic(text) ? text : text.normalize('NFD').replace(/\p{M}/gu, '')),
};

/** Types a text with one of the habits that change it, or, now and then, just as it is. */
export function typed(name: string, chance: Chance): { habit: string; query: string } {
  const text = name.toLowerCase().replace(/["„“]/g, '');
  const changed = Object.entries(HABITS)
    .map(([habit, apply]) => ({ habit, query: apply(text, chance) }))
    .filter(({ query }) => query !== text);
  const { habit, query } = chance.pick([{ habit: 'as written', query: text }, ...changed]);
  // Few people type the dots.
  return { habit, query: chance.next() < 0.5 ? query : query.replace(/\.(?= |$)/g, '') };
}
