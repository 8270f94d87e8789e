import type { Vector } from './abilities';

export const dot = (a: Vector, b: Vector): number => a.x * b.x + a.y * b.y + a.z * b.z;

export const lengthOf = (a: Vector): number => Math.sqrt(dot(a, a));

export const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const scaled = ({ x, y, z }: Vector, by: number): Vector => ({
  x: x * by,
  y: y * by,
  z: z * by,
});

export const minus = (a: Vector, b: Vector): Vector => ({
  x: a.x - b.x,
  y: a.y - b.y,
  z: a.z - b.z,
});

/** One step of a low-pass filter: `share` of the way from the value so far to a new reading. */
export const easedTowards = (sofar: Vector | undefined, reading: Vector, share: number): Vector =>
  sofar ? minus(sofar, scaled(minus(sofar, reading), share)) : reading;
