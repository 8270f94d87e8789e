import { turnBetween } from '@transit/core/geo';
import { Platform } from 'react-native';
import { compass, onShake, type Vector } from '..';
import { move, rest, shake, wave } from './hand';
import { phone } from './phone';

afterEach(() => jest.restoreAllMocks());

describe('shake', () => {
  function countShakes(motion: () => void): number {
    let count = 0;
    const stop = onShake(() => count++);
    rest(1000);
    motion();
    stop();
    return count;
  }

  /** A hard, short blow upwards, `hertz` times a second, with free fall in between. */
  const blows = (peakG: number, hertz: number) => (seconds: number) => ({
    x: 0.3 * wave(seconds, hertz / 2),
    y: -peakG * Math.max(0, wave(seconds, hertz)) ** 3,
    z: 0,
  });

  it.each([2.5, 4, 6])('is noticed at %d strokes there and back a second', (hertz) => {
    expect(countShakes(() => shake(hertz, 1000))).toBe(1);
  });

  it('is noticed again only after three seconds', () => {
    const twice = (gapMs: number) => countShakes(() => [shake(), rest(gapMs), shake()]);
    expect([twice(1200), twice(3000)]).toEqual([1, 2]);
  });

  it.each([
    ['walking', blows(3, 2)],
    ['running', blows(5, 3)],
    ['a bus on cobbles', (s: number) => ({ x: 0.5 * wave(s, 7), y: -1 + 0.9 * wave(s, 9), z: 0 })],
  ])('is not %s', (_name, force) => {
    expect(countShakes(() => move(30_000, force))).toBe(0);
  });

  it('is not one knock and its rebound', () => {
    expect(countShakes(() => [shake(4, 250), rest(1000)])).toBe(0);
  });
});

describe('the compass', () => {
  /** Sofia's field dips steeply, which is what makes tilt matter. Microtesla. */
  const FIELD = { north: 24, up: -41 };

  /** A vector of the world in the axes of a phone that faces `heading`, its top raised by `pitch`. */
  function inPhone({ north, up }: typeof FIELD, heading: number, pitch: number): Vector {
    const [facing, raised] = [heading, pitch].map((degrees) => (degrees * Math.PI) / 180) as [
      number,
      number,
    ];
    const ahead = north * Math.cos(facing);
    return {
      x: -north * Math.sin(facing),
      y: ahead * Math.cos(raised) + up * Math.sin(raised),
      z: -ahead * Math.sin(raised) + up * Math.cos(raised),
    };
  }

  function readingFor(heading: number, pitch: number, field = FIELD): number | null {
    let reading: number | null = NaN;
    const stop = compass.watch((degrees) => (reading = degrees));
    // iOS reports gravity, and Android the force that holds the phone up against it.
    move(100, () => inPhone({ north: 0, up: Platform.OS === 'ios' ? -1 : 1 }, heading, pitch));
    phone.process.magnetometer.forEach((listener) =>
      listener({ ...inPhone(field, heading, pitch), timestamp: 0 }),
    );
    stop();
    return reading;
  }

  it.each(['ios', 'android'] as const)('gives the way faced at any tilt on %s', (platform) => {
    jest.replaceProperty(Platform, 'OS', platform);
    for (const heading of [0, 40, 90, 200, 315]) {
      for (const pitch of [0, 30, 60, 90]) {
        expect(turnBetween(heading, readingFor(heading, pitch) ?? NaN)).toBeCloseTo(0);
      }
    }
  });

  it('gives nothing upside down in a pocket, face down, or beside a magnet', () => {
    expect(readingFor(90, -90)).toBeNull();
    expect(readingFor(90, 180)).toBeNull();
    expect(readingFor(90, 30, { north: 120, up: -41 })).toBeNull();
  });
});
