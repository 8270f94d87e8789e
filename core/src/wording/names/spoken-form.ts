import type { Language } from '../../model/index.ts';
import { nameIn, transliterated } from './transliteration.ts';

const IN_FULL = [
  ['ж.к.', 'жилищен комплекс'],
  ['бул.', 'булевард'],
  ['ул.', 'улица'],
  ['пл.', 'площад'],
  ['кв.', 'квартал'],
  ['бл.', 'блок'],
] as const;

/** A name for a voice, from its display form in either script. */
export function spokenName(name: string, lang: Language): string {
  const words = name.split(' ').map((word) => {
    const found = IN_FULL.find(([short]) => short === word || transliterated(short) === word);
    return found ? found[1] : word;
  });
  return nameIn(words.join(' '), lang);
}
