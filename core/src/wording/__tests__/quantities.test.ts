import { describe, expect, it } from 'vitest';
import {
  counted,
  roundedMetres,
  spokenDistance,
  spokenDuration,
  spokenLine,
  withCountsForVoice,
} from '../index.ts';

describe('quantities', () => {
  it.each([
    [0, 5],
    [-3, 5],
    [12, 10],
    [13, 15],
    [97, 95],
    [98, 100],
    [100, 100],
    [124, 100],
    [125, 150],
    [1234, 1250],
  ])('rounds %d m to %d', (metres, rounded) => expect(roundedMetres(metres)).toBe(rounded));

  it('uses Bulgarian counting forms', () => {
    expect([
      counted(1, 'stop', 'bg'),
      counted(2, 'stop', 'bg'),
      counted(21, 'station', 'bg'),
      spokenDistance(4, 'bg'),
    ]).toEqual(['1 спирка', '2 спирки', '21 станции', '5 метра']);
  });

  it.each([
    ['След 1 минута и 2 спирки.', 'След една минута и две спирки.'],
    ['Още 21 минути, 22 станции.', 'Още 20 и една минути, 20 и две станции.'],
    ['1 час и 12 минути, 11 спирки, 2 метра', '1 час и 12 минути, 11 спирки, 2 метра'],
    [
      'В 13:02 спирки няма. Трамвай 22 спирка няма.',
      'В 13:02 спирки няма. Трамвай 22 спирка няма.',
    ],
  ])('gives a voice the feminine one and two: %s', (text, spoken) =>
    expect(withCountsForVoice(text)).toBe(spoken),
  );

  it('words a duration in hours and minutes, and never as nothing', () => {
    expect([0.2, 60, 125].map((minutes) => spokenDuration(minutes, 'bg'))).toEqual([
      '1 минута',
      '1 час',
      '2 часа и 5 минути',
    ]);
    expect(spokenDuration(61, 'en')).toBe('1 hour 1 minute');
  });

  it('says a line with its mode, and a train by its own word', () => {
    expect(spokenLine({ shortName: '11', mode: 'trolleybus' }, 'bg')).toBe('Тролейбус 11');
    expect(spokenLine({ shortName: 'S3', mode: 'other', vehicle: 'train' }, 'en')).toBe('Train S3');
  });
});
