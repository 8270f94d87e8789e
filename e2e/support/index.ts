export { startBackend, type Backend } from '../../server/src/__tests__/support/index.ts';
export * from './browser.ts';
export * from './find-stops.ts';
export * from './open-app.ts';
export * from './rider-storage.ts';
export * from './travel.ts';
