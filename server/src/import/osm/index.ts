export { readStreets } from './read-streets.ts';
