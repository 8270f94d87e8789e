import { NUMBERED_ACRONYMS, SAID_ACRONYMS } from './abbreviations.ts';
import { hasCyrillic, LETTER, romanValue } from './letters.ts';
import { mapWords, type Word } from './words.ts';

const LATIN_TWINS = 'ABCEHKMOPTXYaceopxy';
const CYRILLIC_TWINS = 'АВСЕНКМОРТХУасеорху';

const swapped = (text: string, from: string, to: string): string =>
  text.replace(/./g, (letter) => to[from.indexOf(letter)] ?? letter);

/** Typists mix letters that look alike, which a voice and a search both stumble on. */
export function inOneScript(word: string): string {
  if (/^(?:[А-я]+|[a-z]+)$/.test(word)) return word;
  const numeral = swapped(word, 'ІХ', 'IX');
  if (/[IVІ]/.test(word) && romanValue(numeral)) return numeral;
  if (!hasCyrillic(word) || !/[a-z]/i.test(word)) return word;
  const cyrillic = swapped(word, LATIN_TWINS, CYRILLIC_TWINS);
  if (!/[a-z]/i.test(cyrillic)) return cyrillic;
  const latin = swapped(word, CYRILLIC_TWINS, LATIN_TWINS);
  return hasCyrillic(latin) ? word : latin;
}

const atWordStart = (pattern: string) => new RegExp(`(^|[^${LETTER}.])${pattern}`, 'gi');

const ACRONYMS = [...SAID_ACRONYMS.keys(), ...NUMBERED_ACRONYMS.keys()].join('|');

const SPELLING_REPAIRS: [RegExp, string][] = [
  // "ЖК", "Ж.К" and "Ж. К." are all "Ж.К.", and likewise "В.З.".
  [atWordStart('(ж)(?:\\. ?)?(к)(?:\\.|(?= ))'), '$1$2.$3.'],
  [atWordStart('(в)\\.?(з)(?:\\.|(?= ))'), '$1$2.$3.'],
  [atWordStart('(ж)\\.?(п)\\.'), '$1$2$3 '],
  // With its stray dot, "СУ." would pass for a shortened word and lose its capitals.
  [atWordStart(`(${ACRONYMS})\\.`), '$1$2 '],
  [atWordStart('(ул|бул|пл|бл|кв|ген|проф|акад|св|вмчк)(?= |\\d)'), '$1$2.'],
  [/(\d) ?- ?([вртм][иао])(?![а-я])/gi, '$1-$2'],
  // A space follows a dot, except inside "ж.к." and its like.
  [/([а-я]\.)(?=[а-я\d"„])/gi, '$1 '],
  [atWordStart('(ж\\.(?= [кг]\\.)|в\\.(?= з\\.)|к\\.(?= к\\.)|с\\.(?= о\\.)) '), '$1$2'],
  // "Люлин-8" would be read as "minus eight".
  [/([а-я]{3}) ?- ?(\d+[а-я]?)(?![\dа-я-])/gi, '$1 $2'],
  // "Люлин 1,2" would be read as a fraction.
  [/([а-я]{3} \d+),(\d+)$/i, '$1, $2'],
  [/ [-–] ?|[-–] /g, ' - '],
  [/ ?,(?!\d) ?/g, ', '],
  [/ ?\( ?/g, ' ('],
];

export const evenlySpaced = (name: string): string => name.replace(/\s+/g, ' ').trim();

// In a Bulgarian name, the "A" of "29A" is the Cyrillic one.
const repairedWord = ({ text }: Word): string =>
  /^\d+[A-Za-z]$/.test(text) ? swapped(text, LATIN_TWINS, CYRILLIC_TWINS) : inOneScript(text);

/** Evens out a Bulgarian name's letters, dots and spaces. Its capitals stay as they are. */
export function repairedBulgarian(name: string): string {
  const repaired = SPELLING_REPAIRS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    mapWords(evenlySpaced(name), repairedWord),
  );
  return evenlySpaced(repaired);
}
