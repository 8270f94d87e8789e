export * from './city-clock.ts';
export * from './units.ts';
