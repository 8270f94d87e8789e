export * from './data.ts';
export * from './types.ts';
