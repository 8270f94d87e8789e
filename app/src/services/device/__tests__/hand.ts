import type { Vector } from '../abilities';
import { phone } from './phone';

const SAMPLE_MS = 30;
let sensorMs = 0;

/** Plays the accelerometer for a while. `force` is in the phone's own signs, by seconds passed. */
export function move(durationMs: number, force: (seconds: number) => Vector): void {
  for (let ms = 0; ms < durationMs; ms += SAMPLE_MS) {
    sensorMs += SAMPLE_MS;
    const reading = { ...force(ms / 1000), timestamp: sensorMs / 1000 };
    phone.process.accelerometer.forEach((listener) => listener(reading));
  }
}

export const wave = (seconds: number, hertz: number) => Math.sin(2 * Math.PI * hertz * seconds);

export const rest = (durationMs: number) => move(durationMs, () => ({ x: 0, y: -1, z: 0 }));

export const shake = (hertz = 4, durationMs = 750) =>
  move(durationMs, (seconds) => ({ x: 2.5 * wave(seconds, hertz), y: -1, z: 0 }));
