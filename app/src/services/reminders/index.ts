export * from './schedule';
export * from './timing';
