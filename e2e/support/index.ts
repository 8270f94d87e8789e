export * from './backend.ts';
export * from './browser.ts';
export * from './open-app.ts';
