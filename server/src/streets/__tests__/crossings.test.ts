import { describe, expect, it } from 'vitest';
import { eventsOf, footway, mapped, pathOf, stopAt, street, tinyMap } from './support/tiny-map.ts';

// Main runs north. Oak leaves it to the east and Elm to the west.
const MAIN = street('Main', [0, -100], [0, 0], [0, 100], [0, 200], [0, 300]);
const SIDE_STREETS = [street('Oak', [0, 0], [150, 0]), street('Elm', [0, 200], [-150, 200])];

describe('crossings where none are mapped', () => {
  const { walk } = tinyMap([MAIN, ...SIDE_STREETS], [stopAt([-6, 60]), stopAt([6, 60])]);

  it('names only the side streets on the side that is walked', () => {
    expect(eventsOf(walk([6, -80], [6, 280]))).toEqual(['cross Oak']);
    expect(eventsOf(walk([-6, -80], [-6, 280]))).toEqual(['cross Elm']);
  });

  it('says which hand the road is on, so that a rider on the wrong side can tell', () => {
    expect(walk([6, -80], [6, 280]).steps[0].instruction).toBe(
      'Walk north along Main, with the road on your left. Go on for 80 metres.',
    );
    expect(walk([6, 280], [6, -80]).steps[0].roadSide).toBe('right');
  });

  it('puts the warning at the near kerb', () => {
    expect(walk([4, -80], [4, 100]).steps[1].atM).toBeCloseTo(76, -0.5);
  });

  it('turns a corner without a crossing when the pavement goes round it', () => {
    expect(eventsOf(walk([6, -80], [100, -6]))).toEqual(['right Oak']);
    expect(eventsOf(walk([6, -80], [100, 6]))).toEqual(['cross Oak', 'right Oak']);
  });

  it('crosses the road to a stop on its far side, at a junction', () => {
    const toFarSide = walk([6, -80], 0);
    expect(eventsOf(toFarSide)).toEqual(['left', 'cross Main', 'right Main']);
    expect(toFarSide.streetSide).toBe('left');
  });

  it('crosses between two stops that face each other', () => {
    expect(eventsOf(walk(0, 1))).toEqual(['cross Main']);
  });

  it('takes longer than the distance alone', () => {
    const { seconds, distanceM } = walk([6, -80], [6, 100]);
    expect(seconds).toBeGreaterThan(distanceM / 1.2 + 2);
  });

  it('stops at the pavement when the point is in the roadway', () => {
    expect(pathOf(walk([4, -80], [0, -30])).at(-1)).toEqual([4, -30]);
  });

  it('finds tram tracks in the road and on their own', () => {
    const tram = { railway: 'tram' };
    const withTrams = tinyMap([
      MAIN,
      ...SIDE_STREETS,
      mapped(tram, [-50, 1], [150, 1]),
      mapped(tram, [-50, 150], [50, 150]),
      mapped(tram, [-50, 153], [50, 153]),
      mapped({ ...tram, bridge: 'yes' }, [-50, 250], [50, 250]),
    ]);
    expect(eventsOf(withTrams.walk([6, -80], [6, 280]))).toEqual([
      'cross Oak roadAndTram',
      'cross tram',
    ]);
  });

  it('finds the two tracks of a turning loop, which are one way', () => {
    const loop = mapped({ railway: 'tram' }, [-50, 0], [30, 0], [30, 4], [-50, 4]);
    const { walk: along } = tinyMap([footway([0, -50], [0, 0], [0, 4], [0, 50]), loop]);
    expect(eventsOf(along([0, -40], [0, 40]))).toEqual(['cross tram']);
  });

  it('crosses once at a junction that is drawn twice, a metre apart', () => {
    const twice = tinyMap([
      street('Main', [0, -100], [0, 0], [1, 0.5], [0, 100]),
      street('Oak', [0, 0], [-90, 0]),
      street('Elm', [1, 0.5], [90, 0]),
    ]);
    expect(eventsOf(twice.walk([-80, 6], [80, 6]))).toEqual(['cross Main', 'straight Elm']);
  });

  it('warns again of tracks that come after a turn', () => {
    const map = tinyMap([
      street('Oak', [-50, 0], [0, 0], [50, 0]),
      footway([0, -60], [0, 0], [0, 5], [-40, 5]),
      mapped({ railway: 'tram' }, [-4, 3], [-4, 90]),
    ]);
    expect(eventsOf(map.walk([0, -50], [-30, 5]))).toEqual(['cross Oak', 'left', 'cross tram']);
  });

  it('does not take tracks that run along the road for a crossing', () => {
    const along = tinyMap([MAIN, mapped({ railway: 'tram' }, [1, -100], [-1, 100], [1, 300])]);
    expect(eventsOf(along.walk([6, -80], [6, 280]))).toEqual([]);
  });

  it('keeps off the side of a road where tracks run in place of a pavement', () => {
    const beside = tinyMap([MAIN, mapped({ railway: 'tram' }, [4.5, -100], [4.5, 300])]);
    expect(pathOf(beside.walk([0, -80], [0, 280])).every(([east]) => east < 0)).toBe(true);
  });

  it('warns of a road that a path goes over with no node in common', () => {
    const ring = footway([-50, 50], [50, 50], [50, 300], [0, 300]);
    expect(eventsOf(tinyMap([MAIN, ring]).walk([-45, 50], [45, 50]))).toEqual(['cross Main']);
  });

  it.each([
    [
      'the edge of a square',
      mapped({ highway: 'pedestrian', area: 'yes' }, [0, 0], [0, 100], [60, 100], [60, 0], [0, 0]),
    ],
    ['a second road', mapped({ highway: 'service' }, [0, 0], [0, 100])],
  ])('does not let %s, drawn along the road, hide a crossing', (_, twin) => {
    const map = tinyMap([MAIN, twin]);
    for (const north of [-80, 180]) {
      expect(eventsOf(map.walk([-6, north], [6, 100 - north]))).toContain('cross Main');
    }
  });

  it('crosses both halves of a boulevard and does not walk between them', () => {
    const half = { highway: 'primary', name: 'Grand', oneway: 'yes' };
    const boulevard = tinyMap([
      mapped(half, [10, 0], [10, 100], [10, 400]),
      mapped(half, [-10, 400], [-10, 100], [-10, 0]),
      street('Oak', [-100, 100], [-10, 100], [10, 100], [100, 100]),
    ]).walk([-90, 106], [18, 380]);
    expect(eventsOf(boulevard)).toEqual(['cross Grand', 'cross Grand', 'left Grand']);
  });
});

describe('mapped crossings', () => {
  const across = (tags: Record<string, string>) =>
    tinyMap([
      MAIN,
      footway([-50, 100], [0, 100], [50, 100]),
      mapped({ highway: 'crossing', ...tags }, [0, 100]),
    ]).walk([-40, 100], [40, 100]);

  it.each([
    [
      { crossing: 'traffic_signals', 'traffic_signals:sound': 'yes' },
      ', with traffic lights and a sound signal',
    ],
    [{ crossing: 'traffic_signals' }, ', with traffic lights'],
    [{ crossing: 'marked', 'crossing:signals': 'yes' }, ', with traffic lights'],
    [{ crossing: 'uncontrolled' }, ', marked on the road'],
    [{ crossing: 'uncontrolled', 'crossing:markings': 'no' }, ', with no markings or lights'],
    [{ crossing: 'unmarked' }, ', with no markings or lights'],
    [{}, ''],
  ])('words %o', (tags, words) => {
    expect(across(tags).steps[1].instruction).toBe(`Crossing: Main${words}. Go on for 45 metres.`);
  });

  it('goes elsewhere when crossing is forbidden', () => {
    expect(across({ crossing: 'no' }).distanceM).toBeGreaterThan(200);
  });

  it('says nothing of a crossing that is only walked past', () => {
    const map = tinyMap([MAIN, mapped({ highway: 'crossing' }, [0, 100])]);
    expect(eventsOf(map.walk([6, 0], [6, 200]))).toEqual([]);
  });

  it('goes out of its way for traffic lights on a busy road', () => {
    const busy = tinyMap([
      mapped({ highway: 'primary', name: 'Grand' }, [0, -200], [0, 0], [0, 40], [0, 200]),
      street('Oak', [-100, 0], [0, 0], [100, 0]),
      mapped({ highway: 'crossing', crossing: 'traffic_signals' }, [0, 40]),
    ]).walk([-90, 6], [90, 6]);
    expect(eventsOf(busy)).toEqual([
      'left Grand',
      'right',
      'cross Grand signalled',
      'right Grand',
      'left Oak',
    ]);
  });

  it('gives a corner the crossing that is mapped a few metres up the side street', () => {
    const map = tinyMap([
      MAIN,
      street('Oak', [0, 0], [9, 0], [150, 0]),
      mapped({ highway: 'crossing', crossing: 'zebra' }, [9, 0]),
    ]);
    expect(eventsOf(map.walk([6, -80], [6, 80]))).toEqual(['cross Oak marked']);
  });

  it('warns of a driveway only where its crossing is mapped', () => {
    const driveway = mapped({ highway: 'service', service: 'driveway' }, [0, 0], [5, 0], [50, 0]);
    const past = (...more: (typeof MAIN)[]) =>
      tinyMap([MAIN, driveway, ...more]).walk([6, -80], [6, 80]);
    expect(eventsOf(past())).toEqual([]);
    expect(eventsOf(past(mapped({ highway: 'crossing' }, [5, 0])))).toEqual(['cross']);
  });
});
