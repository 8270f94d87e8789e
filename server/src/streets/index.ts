export type * from './gazetteer.ts';
export { walkSeconds } from './pace.ts';
export type * from './types.ts';
