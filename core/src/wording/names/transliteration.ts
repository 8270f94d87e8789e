import type { Language } from '../../model/index.ts';
import { capitalised, isCapitals } from './letters.ts';

const BULGARIAN =
  'аa бb вv гg дd еe жzh зz иi ѝi йy кk лl мm нn оo пp рr сs тt уu фf хh цts чch шsh щsht ъa ьy юyu яya';
// The letters of neighbouring alphabets, so that no word comes out in two scripts.
const OTHER_CYRILLIC = 'ёyo ыy эe єye іi їyi ґg ўu ђdj ѓgj ѕdz јj љlj њnj ћc ќkj џdzh';

const LATIN_OF = new Map(
  `${BULGARIAN} ${OTHER_CYRILLIC}`.split(' ').map((pair) => [pair.charAt(0), pair.slice(1)]),
);
const CYRILLIC_WORD = /[Ѐ-ӿ]+/g;

function latinWord(word: string): string {
  const small = word.toLowerCase();
  // The Transliteration Act's two exceptions: the country's own name, and "ия" ending a word.
  const respelt = small === 'българия' ? 'булгариа' : small.replace(/ия$/, 'иа');
  const staysCapitals = word.length > 1 && isCapitals(word);
  let latin = '';
  for (let at = 0; at < word.length; at++) {
    const letters = LATIN_OF.get(respelt.charAt(at)) ?? respelt.charAt(at);
    if (word[at] === small[at]) latin += letters;
    else latin += staysCapitals ? letters.toUpperCase() : capitalised(letters);
  }
  return latin;
}

/** Bulgaria's official system. Whatever is not Cyrillic is left as it is. */
export const transliterated = (text: string): string => text.replace(CYRILLIC_WORD, latinWord);

/** A display name as a rider reads it. English is transliterated, to match what vehicles announce. */
export const nameIn = (name: string, lang: Language): string =>
  lang === 'en' ? transliterated(name) : name;
