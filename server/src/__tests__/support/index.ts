export * from './cities.ts';
export * from './scratch.ts';
