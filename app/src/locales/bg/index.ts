export * from './common';
export * from './look';
