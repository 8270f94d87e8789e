export { startBackend, type Backend } from '../../server/src/__tests__/support/index.ts';
