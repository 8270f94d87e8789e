export * from './measure.ts';
export * from './polyline.ts';
export * from './path.ts';
