import polyline from '@mapbox/polyline';
import type { Point } from '../model/index.ts';

export const encodePath = (points: readonly Point[]): string =>
  polyline.encode(points.map(({ lat, lon }) => [lat, lon]));

export const decodePath = (encoded: string): Point[] =>
  polyline.decode(encoded).map(([lat, lon]) => ({ lat, lon }));
