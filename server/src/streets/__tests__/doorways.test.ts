import { describe, expect, it } from 'vitest';
import {
  at,
  eventsOf,
  footway,
  mapped,
  metresOf,
  pathOf,
  stopAt,
  street,
  tinyMap,
  type At,
} from './support/tiny-map.ts';

// A block between two streets. Its west wall is on Main and its east wall on Back.
const STREETS = [
  street('Main', [0, -100], [0, 200]),
  street('Back', [60, -100], [60, 200]),
  street('Link', [0, -100], [60, -100]),
];
const WALLS: At[] = [
  [8, 0],
  [8, 20],
  [8, 40],
  [52, 40],
  [52, 20],
  [52, 0],
  [8, 0],
];
const ADDRESS = { 'addr:street': 'Main', 'addr:housenumber': '12' };
const BUILDING = mapped({ building: 'yes', ...ADDRESS }, ...WALLS);

describe('entrances', () => {
  const { walk, gazetteer } = tinyMap([
    ...STREETS,
    BUILDING,
    mapped({ entrance: 'main', ref: 'А' }, [52, 20]),
    mapped({ entrance: 'service' }, [8, 20]),
  ]);

  it('ends at the entrance, though another street is nearer the point', () => {
    const toDoor = walk([4, -50], [15, 20]);
    expect(pathOf(toDoor).at(-1)).toEqual([52, 20]);
    expect(toDoor.toDoorway).toEqual({ kind: 'door', name: 'A' });
  });

  it('gives the address the entrance that its walk ends at', () => {
    const [{ entrance, ...address }] = gazetteer.addresses;
    expect(entrance && metresOf(entrance)).toEqual([52, 20]);
    expect(pathOf(walk([4, -50], metresOf(address))).at(-1)).toEqual([52, 20]);
  });

  it('starts from the door when deep inside, but not from a fix that strays over the wall', () => {
    expect(walk([30, 20], [4, -50]).fromDoorway?.kind).toBe('door');
    expect(walk([10, 20], [4, -50]).fromDoorway).toBeUndefined();
  });

  it('has no doorway outside the building', () => {
    expect(walk([4, -50], [6, 20]).toDoorway).toBeUndefined();
  });

  it('reads a building made of several ways, and leaves its courtyard out', () => {
    const courtyard: At[] = [
      [20, 10],
      [20, 30],
      [40, 30],
      [40, 10],
      [20, 10],
    ];
    const rings = [WALLS.slice(0, 4), WALLS.slice(3), courtyard];
    const map = tinyMap([
      ...STREETS,
      { tags: { building: 'yes' }, rings },
      mapped({ entrance: 'yes' }, [52, 20]),
    ]);
    expect(map.walk([4, -50], [12, 20]).toDoorway?.kind).toBe('door');
    expect(map.walk([4, -50], [30, 20]).toDoorway).toBeUndefined();
  });
});

describe('gates', () => {
  it('ends at the gate of fenced grounds', () => {
    const school = mapped({ amenity: 'school', name: 'School' }, ...WALLS);
    const toGate = tinyMap([...STREETS, school, mapped({ barrier: 'gate' }, [52, 20])]).walk(
      [4, -50],
      [22, 20],
    );
    expect([pathOf(toGate).at(-1), toGate.toDoorway?.kind]).toEqual([[52, 20], 'gate']);
  });

  const yard = [
    street('Main', [0, -100], [0, 0], [0, 200]),
    footway([0, 0], [10, 0]),
    mapped({ highway: 'footway', access: 'private' }, [10, 0], [40, 0], [40, 60]),
    mapped({ barrier: 'gate', access: 'private' }, [10, 0]),
  ];

  it('ends at the gate of the private way that leads to the point', () => {
    expect(pathOf(tinyMap(yard).walk([4, 150], [42, 60])).at(-1)).toEqual([10, 0]);
  });

  it('goes through that gate to a mapped door, and not through the fence', () => {
    const toDoor = tinyMap([...yard, mapped({ entrance: 'yes' }, [40, 60])]).walk(
      [4, 150],
      [40, 60],
    );
    expect(pathOf(toDoor).slice(-2)).toEqual([
      [10, 0],
      [40, 60],
    ]);
    expect(eventsOf(toDoor)).toContain('gate');
  });
});

describe('the metro', () => {
  const main = street('Main', [0, -400], [0, 400]);
  const station = stopAt([0, 0], { isUnderground: true });
  const entrances = [
    mapped({ railway: 'subway_entrance', name: 'Сердика', ref: 'A', wheelchair: 'no' }, [7, -60]),
    mapped({ railway: 'subway_entrance' }, [7, 60]),
  ];
  const { walk } = tinyMap([main, ...entrances], [station, { ...station, ...at(100, 0) }]);

  it('is entered by the nearer entrance, named, with time for the stairs', () => {
    const down = walk([4, -200], 0);
    expect(pathOf(down).at(-1)).toEqual([7, -60]);
    expect(down.steps.at(-1)?.instruction).toMatch(
      /Enter the station by the entrance: Serdika A\.$/,
    );
    expect(down.seconds - down.distanceM / 1.2).toBeGreaterThan(100);
  });

  it('names an unnamed exit after its street', () => {
    expect(walk(0, [4, 200]).fromDoorway).toEqual({ kind: 'station', name: 'Main' });
  });

  it('passes over an entrance that is known to have steps when they are to be avoided', () => {
    expect(pathOf(walk([4, -200], 0, { avoidSteps: true })).at(-1)).toEqual([7, 60]);
  });

  it('changes between two platforms without going up to the street', () => {
    expect(walk(0, 1)).toMatchObject({
      distanceM: 100,
      steps: [{ instruction: 'Change platforms inside the station.' }],
    });
  });

  it("uses the feed's entrances", () => {
    const listed = { ...station, entrances: [{ ...at(7, 30), name: 'North' }] };
    expect(tinyMap([main], [listed]).walk([4, 200], 0).toDoorway?.name).toBe('North');
  });

  it('says so when no entrance is mapped', () => {
    const down = tinyMap([main], [station]).walk([4, 200], 0);
    expect(down.toDoorway).toBeUndefined();
    expect(down.steps.at(-1)?.instruction).toContain('Its entrance is not mapped.');
    expect(tinyMap([main], [station]).walk(0, [4, 200]).steps[0].instruction).toContain(
      'are not mapped',
    );
  });
});
