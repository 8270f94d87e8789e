export * from './measure.ts';
export * from './polyline.ts';
