export type * from './gazetteer.ts';
export { walkSeconds } from './pace.ts';
export type * from './types.ts';
export type { StreetData } from './data.ts';
export { openStreets } from './open-streets.ts';
export { linkStops, type StopLinkData } from './stop-links.ts';
