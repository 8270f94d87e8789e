const VOWEL = /[аъоуеиюяaeiou]/;

/** Letters that spell one sound, or cannot be parted, in Bulgarian, its romanisation and English. */
const SOUNDS = /дж|дз|ьо|йо|sht|[zcstpwg]h|ts|ck|qu|tion|sion|y[aou]|ee|oo|ea|ou|./gsu;
const STARTS_SYLLABLE = /^(йо|tion|sion|y[aou])$/;
/** Pairs of consonants that a reader expects to find together at the start of a syllable. */
const ONSET = /^([бвгдкптфх]р|[бгкпф]л|с[кт]|[bcdfgkpt]r|[bcfgkp]l|s[kt])$/;
/** Keeps English from "ti-metable" and "schedu-led". */
const SILENT_E = /^e([sd]?$|[^aeiou][aeiou])/i;
const MIN_PART = 2;
const TIDY_TAIL = 3;
/** A word, or one part of a name such as OpenStreetMap. */
const LETTERS = /[A-ZА-Я]*[a-zа-я]+|[A-ZА-Я]+/g;
/** A run that a line keeps whole: up to a space, or to just after a hyphen. */
const UNBROKEN = /[^ \n-]+-?/g;

const isVowel = (sound: string) => VOWEL.test(sound) && sound !== 'qu';

/**
 * Where a word may break: between syllables, each starting with one consonant or a familiar pair.
 * It suits Bulgarian and romanised names alike, where pattern tables would add 230 kB of source.
 */
function breakOffsets(word: string): number[] {
  const sounds = word.toLowerCase().match(SOUNDS) ?? [];
  const offsets: number[] = [];
  let offset = 0;
  let consonants: string[] | null = null;
  for (const sound of sounds) {
    if (!isVowel(sound)) consonants?.push(sound);
    else {
      const isSilent = SILENT_E.test(word.slice(offset));
      if (consonants && !isSilent) offsets.push(offset - carriedOver(consonants, sound).length);
      consonants = [];
    }
    offset += sound.length;
  }
  const leaving = (tail: number) =>
    offsets.filter((at) => at >= MIN_PART && at <= word.length - tail);
  const tidy = leaving(TIDY_TAIL);
  return tidy.length > 0 ? tidy : leaving(MIN_PART);
}

function carriedOver(consonants: string[], vowel: string): string {
  if (STARTS_SYLLABLE.test(vowel)) return '';
  const pair = consonants.slice(-2).join('');
  return ONSET.test(pair) ? pair : (consonants.at(-1) ?? '');
}

/** `text` cut at each point where one of its too wide words may take a hyphen. */
export function splitAtHyphens(text: string, isTooWide: (word: string) => boolean): string[] {
  const cuts = [0];
  for (const word of text.matchAll(UNBROKEN)) {
    if (!isTooWide(word[0])) continue;
    for (const { 0: letters, index } of word[0].matchAll(LETTERS)) {
      const followsLetter = /[a-zа-я]/.test(word[0].charAt(index - 1));
      const offsets = followsLetter ? [0, ...breakOffsets(letters)] : breakOffsets(letters);
      cuts.push(...offsets.map((at) => word.index + index + at));
    }
  }
  return cuts.map((from, index) => text.slice(from, cuts[index + 1]));
}

export const unbrokenRuns = (text: string): string[] => text.match(UNBROKEN) ?? [];
