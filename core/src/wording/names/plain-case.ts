import { isCapitals, romanValue, wordSet } from './letters.ts';
import { mapWords } from './words.ts';

/** The words that each language keeps small inside a name. */
const SMALL_WORDS = new Map(
  Object.entries({
    ca: 'de del dels la les el els i d l',
    de: 'am an auf bei der den dem des im in und vor zum zur',
    en: 'and at of on the to',
    es: 'a al de del el la las los y',
    fr: 'à au aux de des du en et la le les sous sur d l',
    it: 'a al alla da de dei del della delle degli di e in d dell',
    nl: 'aan de den der en het op van',
    pt: 'a da das de do dos e',
    ro: 'cel de din la lui pe și',
  }).map(([language, words]) => [language, wordSet(words)]),
);

const VOWEL = /[^b-df-hj-np-tv-xz]/;
const SHORT_FORMS = wordSet('st dr mt rd');

/** Title case, for a name in capitals in any language but Bulgarian. */
export function inPlainCase(name: string, language: string): string {
  // Alone, three capitals are more often an acronym than a word, and are readable either way.
  if (!isCapitals(name) || (name.length <= 3 && !VOWEL.test(name.slice(1, 2).toLowerCase()))) {
    return name;
  }
  const smallWords = SMALL_WORDS.get(language);
  const lower = (text: string) =>
    language === 'tr'
      ? text.replace(/I/g, 'ı').replace(/İ/g, 'i').toLowerCase()
      : text.toLowerCase();

  return mapWords(name, ({ text, before, after }, at) => {
    const small = lower(text);
    if (/^\d+(?:er|re|e|ème|st|nd|rd|th)$/.test(small) && text.length > 2) return small;
    if (/\d/.test(text) || romanValue(text)) return text;
    const isInside = at > 0 && (before === ' ' || before === '-');
    if (isInside && /^[ '’-]/.test(after) && smallWords?.has(small)) return small;
    if (small === 's' && /['’]/.test(before)) return small;
    if (!VOWEL.test(small) && !SHORT_FORMS.has(small)) return text;
    return text.charAt(0) + small.slice(1);
  });
}
