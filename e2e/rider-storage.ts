export { riderStorage } from './support/index.ts';
