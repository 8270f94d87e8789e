import { capitalised } from './transliteration.ts';

/** Makes the function that turns a feed's name into its display form. */
export function nameTidier(spellings: Iterable<string>, language: string): (raw: string) => string {
  const known = new Map([...spellings].map((name) => [name.toUpperCase(), name]));
  return (raw) => {
    if (raw !== raw.toUpperCase()) return raw;
    const words = raw.toLocaleLowerCase(language).split(' ');
    return known.get(raw) ?? words.map(capitalised).join(' ');
  };
}
