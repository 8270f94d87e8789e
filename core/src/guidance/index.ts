export * from './events.ts';
export * from './outputs.ts';
export * from './view-types.ts';
