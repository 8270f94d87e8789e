/**
 * What Latin letters can stand for, officially or as Bulgarians type in a hurry; likeliest first.
 * There is no й, ь or ъ here, because search forms fold those into и and а.
 */
const READINGS = new Map(
  `sht:щ,шт 6t:щ,шт iya:ия,иа ya:я,иа ia:ия,я,иа yu:ю,иу iu:иу,ю ja:я,жа ju:ю,жу
  zh:ж,зх ch:ч sh:ш,сх ts:ц,тс tz:ц,тз ph:ф,пх ck:к,цк ca:ка,ца co:ко,цо cu:ку,цу,ца qu:ку,яу
  a:а b:б c:ц,к,ч d:д e:е f:ф g:г h:х i:и j:ж,и k:к l:л m:м n:н o:о p:п q:я r:р s:с t:т
  u:у,а,ю v:в w:в,ш x:кс,х y:и,а,у z:з 4:ч 6:ш
  й:и ь:и ъ:а ы:и э:е ё:е і:и ї:и ß:с ø:о æ:ае œ:ое ł:л đ:д ı:и ς:σ`
    .split(/\s+/)
    .map((entry) => entry.split(':'))
    .map(([letters = '', readings = '']) => [letters, readings.split(',')]),
);
const LONG_SPELLINGS = [...READINGS.keys()].filter((letters) => letters.length > 1);
const SOUND = new RegExp(`${LONG_SPELLINGS.join('|')}|[^]`, 'g');
const MOST_FORMS = 24;

// Few people are sure of a double letter.
const undoubled = (form: string) => form.replace(/(.)\1+/g, '$1');

/** The one spelling that a word, in small letters of either script, is indexed under. */
export const searchForm = (word: string): string =>
  undoubled(word.replace(SOUND, (letters) => READINGS.get(letters)?.[0] ?? letters));

/** Every search form that a typed word could mean. The first is its own. */
export function possibleSearchForms(word: string): string[] {
  if (/^[а-ик-щюя]*$/.test(word)) return [...new Set([undoubled(word), word])];
  let forms = [''];
  for (const letters of word.match(SOUND) ?? []) {
    const stems = forms;
    forms = (READINGS.get(letters) ?? [letters])
      .flatMap((reading) => stems.map((stem) => stem + reading))
      .slice(0, MOST_FORMS);
  }
  // The doubled letter may itself be the typo, so that form is kept to measure from.
  const [first = '', ...others] = forms;
  return [...new Set([undoubled(first), first, ...others.map(undoubled)])];
}

/** How words start if the last sound is only half typed: "vitos" is on its way to "витош". */
export function halfTypedSearchForms(word: string): string[] {
  const starts = LONG_SPELLINGS.flatMap((letters) =>
    [1, 2]
      .filter((typed) => typed < letters.length && word.endsWith(letters.slice(0, typed)))
      .flatMap((typed) => possibleSearchForms(word + letters.slice(typed))),
  );
  return [...new Set(starts)];
}
