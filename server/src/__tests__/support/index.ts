export * from './cities.ts';
export * from './scratch.ts';
export * from './backend.ts';
export * from './command.ts';
