import { measuredPath, movedBy } from '@transit/core/geo';
import type { Point } from '@transit/core/model';
import { describe, expect, it } from 'vitest';
import { TINY_ORIGIN } from '../../../timetable/__tests__/tiny-feed.ts';
import { cutShape } from '../cut-shape.ts';

/** From "east,north east,north", in metres. */
const points = (text: string): Point[] =>
  (text.match(/\S+/g) ?? []).map((pair) => {
    const [eastM, northM] = pair.split(',').map(Number);
    return movedBy(TINY_ORIGIN, eastM, northM);
  });

const lengthOf = (way: Point[]) => measuredPath(way[0], way).lengthM;

describe('a shape cut at its stops', () => {
  it.each([
    ['runs past both ends of the line', '-900,0 2000,0', '0,8 400,8 1000,8', [400, 600]],
    ['turns a corner', '0,0 300,0 300,400', '0,5 305,400', [700]],
    ['is a loop', '0,0 500,0 500,500 0,500 0,0', '0,0 500,250 0,0', [750, 1250]],
    ['goes out and back', '0,0 1000,0 0,0', '0,0 400,-9 1000,0 400,4 0,0', [400, 600, 600, 400]],
    ['passes a later stop early', '0,0 900,0 900,30 0,30', '0,0 900,10 300,12', [910, 620]],
    ['goes round twice', '0,0 500,0 500,500 0,500 0,0 500,0 500,500', '100,5 400,5', [300]],
    ['is drawn backwards', '900,900 900,0 0,0', '0,0 500,0 900,900', [500, 1300]],
    ['misses a stop', '0,0 800,0 1200,0', '0,0 400,300 800,0 1200,0', [500, 500, 400]],
    ['is missing', '', '0,0 300,400', [500]],
    ['is one point, twice', '0,0 0,0', '0,0 300,400', [500]],
  ])('is right when it %s', (_, shape, stops, metres) => {
    const lengths = cutShape(points(shape), points(stops)).map(lengthOf);
    expect(lengths.map((length) => Math.round(length / 10) * 10)).toEqual(metres);
  });

  it('keeps only the points that bend it', () => {
    const [way] = cutShape(points('0,0 100,1 200,0 300,0 300,100'), points('0,0 300,100'));
    expect(way).toHaveLength(3);
  });
});
