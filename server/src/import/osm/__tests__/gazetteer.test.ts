import { describe, expect, it } from 'vitest';
import {
  mapped,
  metresOf,
  street,
  tinyMap,
  type At,
} from '../../../streets/__tests__/support/tiny-map.ts';

const U_SHAPE: At[] = [
  [20, 0],
  [20, 60],
  [30, 60],
  [30, 10],
  [70, 10],
  [70, 60],
  [80, 60],
  [80, 0],
  [20, 0],
];
const BLOCK = { 'addr:place': 'ж.к. Младост 3', 'addr:housenumber': 'бл. 330' };

describe('the gazetteer', () => {
  const { gazetteer } = tinyMap([
    mapped({ highway: 'residential', name: 'Липа', 'name:en': 'Lipa' }, [0, 0], [0, 100]),
    street('Липа', [0, 100], [0, 300]),
    street('Липа', [5000, 0], [5000, 100]),
    mapped({ building: 'apartments', ...BLOCK }, ...U_SHAPE),
    mapped({ shop: 'bakery', name: 'Хляб', ...BLOCK }, [25, 5]),
    mapped({ place: 'suburb', name: 'Младост 3' }, [200, 200]),
    mapped({ highway: 'bus_stop', name: 'Пазара' }, [5, 50]),
    mapped({ amenity: 'bench' }, [5, 60]),
    mapped({ shop: 'kiosk', name: 'Далеч' }, [90_000, 0]),
  ]);

  it('joins the ways of a street, and keeps a namesake elsewhere apart', () => {
    expect(gazetteer.streets).toMatchObject([
      { name: 'Липа', otherNames: ['Lipa'], lengthM: 300 },
      { name: 'Липа', lengthM: 100 },
    ]);
  });

  it('lists a block once, at a point that is inside it', () => {
    expect(gazetteer.addresses).toMatchObject([{ number: 'бл. 330', place: 'ж.к. Младост 3' }]);
    expect([
      [25, 30],
      [75, 30],
    ]).toContainEqual(metresOf(gazetteer.addresses[0]));
  });

  it('lists named places in the city, but not stops', () => {
    expect(gazetteer.places).toMatchObject([{ name: 'Хляб', category: 'shop=bakery' }]);
    expect(gazetteer.neighbourhoods).toMatchObject([{ name: 'Младост 3', kind: 'suburb' }]);
  });
});
