export { nameTidier } from './display-form.ts';
export { spokenName } from './spoken-form.ts';
export { nameIn } from './transliteration.ts';
