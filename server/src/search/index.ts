export { buildSearch, spellingsOf } from './build/index.ts';
export type { SearchData } from './data.ts';
export { bestRows, openSearch, type Search } from './open-search.ts';
