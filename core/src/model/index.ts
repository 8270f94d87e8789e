export * from './basics.ts';
export * from './diagnostics.ts';
export * from './errors.ts';
export * from './itinerary.ts';
export * from './network.ts';
export * from './requests.ts';
export * from './rider.ts';
