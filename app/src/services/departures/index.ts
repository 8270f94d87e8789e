export * from './arrivals';
export * from './hours';
