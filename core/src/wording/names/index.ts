export { nameTidier } from './display-form.ts';
export { romanValue } from './letters.ts';
export { BULGARIAN_CARDINALS, numberWordsByValue, ordinalWord } from './numbers.ts';
export { inOneScript, repairedBulgarian } from './repair.ts';
export { halfTypedSearchForms, possibleSearchForms, searchForm } from './search-form.ts';
export { spokenName } from './spoken-form.ts';
export { nameIn } from './transliteration.ts';
