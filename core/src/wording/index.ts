export * from './names/index.ts';
export * from './lines.ts';
export * from './quantities.ts';
export * from './walk-steps.ts';
export * from './cues/index.ts';
