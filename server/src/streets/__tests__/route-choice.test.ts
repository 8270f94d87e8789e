import { describe, expect, it } from 'vitest';
import type { Tags } from '../../import/osm/tags.ts';
import {
  eventsOf,
  footway,
  mapped,
  pathOf,
  street,
  tinyMap,
  type Feature,
} from './support/tiny-map.ts';

const ENDS = [footway([0, -50], [0, 0]), footway([0, 200], [0, 250])];
const direct = (tags: Tags) => mapped(tags, [0, 0], [0, 100], [0, 200]);
const WAY_ROUND = footway([0, 0], [40, 0], [40, 200], [0, 200]);

const through = (features: Feature[], avoidSteps = false) =>
  tinyMap([...ENDS, ...features]).walk([0, -50], [0, 250], { avoidSteps });
const goesRound = (features: Feature[], avoidSteps = false) =>
  pathOf(through([WAY_ROUND, ...features], avoidSteps)).some(([east]) => east > 30);

describe('pavements', () => {
  const unpaved = { highway: 'secondary', name: 'Ring', sidewalk: 'no' };

  it('goes round a road with no pavement', () => {
    expect(goesRound([direct(unpaved)])).toBe(true);
    expect(goesRound([direct({ ...unpaved, sidewalk: 'both' })])).toBe(false);
  });

  it('warns once, with the length, when there is no choice', () => {
    const halves = [mapped(unpaved, [0, 0], [0, 100]), mapped(unpaved, [0, 100], [0, 200])];
    expect(through(halves).steps.filter(({ kind }) => kind === 'noPavement')).toMatchObject([
      { lengthM: expect.closeTo(200, -1), instruction: 'No pavement along Ring for 200 metres.' },
    ]);
  });

  it('does not warn where the map does not say', () => {
    expect(eventsOf(through([direct({ highway: 'secondary', name: 'Ring' })]))).toEqual([
      'straight Ring',
    ]);
  });

  it.each([
    [{ sidewalk: 'left' }, -1],
    [{ 'sidewalk:left': 'no', 'sidewalk:right': 'yes' }, 1],
  ])('keeps to the side that has the pavement: %o', (tags, side) => {
    const walk = through([direct({ highway: 'residential', ...tags })]);
    expect(pathOf(walk)).toContainEqual([4 * side, 100]);
    expect(eventsOf(walk)).toEqual([]);
  });

  it('takes the footpath beside a busy road', () => {
    const beside = footway([0, 0], [14, 10], [14, 190], [0, 200]);
    expect(pathOf(through([direct({ highway: 'primary' }), beside]))).toContainEqual([14, 10]);
  });
});

describe('access', () => {
  it.each([
    [{ highway: 'footway', access: 'private' }, true],
    [{ highway: 'residential', foot: 'no' }, true],
    [{ highway: 'motorway' }, true],
    [{ highway: 'construction' }, true],
    [{ highway: 'footway', access: 'customers' }, true],
    [{ highway: 'footway', access: 'no', foot: 'yes' }, false],
    [{ highway: 'residential', oneway: '-1' }, false],
  ])('goes round a way tagged %o: %s', (tags, isAvoided) => {
    expect(goesRound([direct(tags)])).toBe(isAvoided);
  });

  it.each([
    [{ barrier: 'gate', access: 'private' }, true],
    [{ barrier: 'gate', locked: 'yes' }, true],
    [{ barrier: 'fence' }, true],
    [{ barrier: 'gate', access: 'private', foot: 'yes' }, false],
    [{ barrier: 'bollard', access: 'no' }, false],
  ])('goes round a barrier tagged %o: %s', (tags, isAvoided) => {
    for (const highway of ['footway', 'residential']) {
      expect(goesRound([direct({ highway }), mapped(tags, [0, 100])])).toBe(isAvoided);
    }
  });

  it('announces a gate that is passed', () => {
    const gate = mapped({ barrier: 'gate' }, [0, 100]);
    expect(eventsOf(through([direct({ highway: 'footway' }), gate]))).toEqual(['gate']);
  });
});

describe('steps and underpasses', () => {
  const underpass = [
    mapped({ highway: 'steps', incline: 'down' }, [0, 0], [0, 10]),
    mapped({ highway: 'footway', tunnel: 'yes' }, [0, 10], [0, 40]),
    mapped({ highway: 'steps', incline: 'down' }, [0, 50], [0, 40]),
    footway([0, 50], [0, 200]),
    street('Above', [-30, 25], [30, 25]),
  ];

  it('announces them, and no crossing of the road overhead', () => {
    expect(eventsOf(through(underpass))).toEqual(['stepsDown', 'underpass', 'stepsUp']);
  });

  it('goes round steps only when asked', () => {
    expect([goesRound(underpass), goesRound(underpass, true)]).toEqual([false, true]);
  });

  it('fails honestly when every way has steps', () => {
    expect(() => through(underpass, true)).toThrow('noStepFreeRoute');
  });
});

describe('joining the streets', () => {
  const long = street('Main', [0, 0], [0, 1000]);

  it('is not trapped by a nearer path that leads nowhere', () => {
    const { walk } = tinyMap([long, footway([20, 490], [20, 510])]);
    expect(walk([21, 500], [6, 100]).distanceM).toBeGreaterThan(400);
  });

  it('does not start in the tunnel under the point', () => {
    const tunnel = mapped({ highway: 'footway', tunnel: 'yes' }, [0, 0], [12, 0], [12, 500]);
    expect(eventsOf(tinyMap([long, tunnel]).walk([12, 300], [6, 400]))).not.toContain('underpass');
  });

  it('says when the way to the street is not mapped', () => {
    expect(eventsOf(tinyMap([long]).walk([64, 500], [6, 700]))).toEqual([
      'noMappedPath',
      'right Main',
    ]);
  });

  it('names the cause when there is no walk', () => {
    const { walk } = tinyMap([
      street('Long', [0, -6000], [0, 6000]),
      street('Apart', [900, 0], [900, 9000]),
    ]);
    expect(() => walk([450, 0], [6, 0])).toThrow('noStreetNearby');
    expect(() => walk([906, 50], [6, 0])).toThrow('noRoute');
    expect(() => walk([6, -5900], [6, 5900])).toThrow('tooFarToWalk');
  });

  it('does not bridge the part of a way that is cut off', () => {
    const { walk } = tinyMap([footway([0, 0], [0, 500], [0, 30_000], [99, 500], [99, 0])]);
    expect(walk([0, 0], [0, 500]).distanceM).toBe(500);
    expect(() => walk([0, 0], [99, 0])).toThrow('noRoute');
  });
});
