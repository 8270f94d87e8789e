export * from './common';
export * from './look';
export * from './errors';
export * from './stops';
export * from './saved';
export * from './settings';
export * from './onboarding';
export * from './plan';
