import { describe, expect, it } from 'vitest';
import { at, eastboundRide, itineraryOf } from './support/itineraries.ts';
import { Rider } from './support/rider.ts';

const bus = eastboundRide([0, 500, 1000, 1600, 2000]);
const haltedAt = (metres: number) =>
  new Rider(itineraryOf(bus), at(0)).stand(3).ride(at(metres)).stand(10).forget();

describe.each([
  ['with speed readings', {}],
  ['from positions alone', { speed: null, course: null }],
])('45 s at walking pace along the line, %s', (_, quirks) => {
  const from = (metres: number) => Object.assign(haltedAt(metres), { quirks });

  it.each([
    ['on the pavement from the stop 400 m before', 1600, [at(1600, -6), at(1650, -6)], 350],
    ['on the pavement from between stops', 700, [at(700, -6), at(750, -6)], 1250],
    ['back from a stop', 1000, [at(945)], 1050],
  ])('is an early exit %s', (_, fromM, via, leftM) => {
    expect(
      from(fromM)
        .walk(...via)
        .heard('earlyExit'),
    ).toEqual([expect.stringContaining(`You left before your stop; it is ${leftM} metres away.`)]);
  });

  it.each([
    ['from the stop 400 m before', 1600, 350],
    ['from a stop far from the end', 500, 1450],
    ['from between the last stops', 1700, 250],
  ])("is asked about in the vehicle's own lane %s", (_, fromM, leftM) => {
    const rider = from(fromM).walk(at(fromM + 55));
    expect(rider.heard('earlyExit', 'slowRide')).toEqual([
      `Did you get off? If so: You left before your stop; it is ${leftM} metres away. Tap Walk to my stop or Take the next vehicle. If not, stay on.`,
    ]);
    expect(rider.cues.at(-1)).toMatchObject({
      vibration: 'problem',
      notification: { channel: 'alert' },
    });
    expect(rider.view.problem).toMatchObject({ kind: 'earlyExit', isUnsure: true });
    expect(rider.send({ type: 'walkToStop' }).routeRequest).toMatchObject({ type: 'walk' });
  });

  it('is noticed when the fixes stop part of the way', () => {
    expect(from(1000).walk(at(1026)).tick(18).kinds).toEqual(['slowRide']);
  });

  it('is noticed when it is very slow', () => {
    expect(from(1000).go(0.6, at(1027)).kinds).toEqual(['slowRide']);
  });

  it('is not a queue that moves up and halts', () => {
    const rider = from(1600);
    for (let metres = 1615; metres <= 1800; metres += 15) rider.go(1.3, at(metres)).stand(15);
    expect(rider.heard('earlyExit', 'slowRide')).toEqual([]);
  });
});

describe('standing still', () => {
  it('is asked about at a stop once it outlasts a red light, and never between stops', () => {
    const rider = haltedAt(1000).stand(120);
    expect(rider.kinds).toEqual([]);
    expect(rider.stand(40).kinds).toEqual(['slowRide']);
    expect(haltedAt(750).stand(400).heard('slowRide')).toEqual([]);
  });

  it('is timed afresh in a trip that was saved with no record of it', () => {
    const rider = haltedAt(1000);
    rider.state = JSON.parse(
      JSON.stringify(rider.state, (key, value) => (key === 'halt' ? undefined : value)),
    );
    expect(rider.restore().stand(160).kinds).toEqual(['slowRide']);
  });

  it('and then pulling away is no walk, though no speeds are given', () => {
    const rider = Object.assign(haltedAt(1000), {
      quirks: { speed: null, course: null, accuracy: 12 },
    });
    expect(rider.go(0.4, at(1012)).go(4, at(1028)).tick(15).kinds).toEqual([]);
  });
});

describe('a vehicle that creeps like a walker', () => {
  it('never has its rider told that they left, and keeps its alerts', () => {
    expect(haltedAt(1600).walk(at(1840)).heard('earlyExit', 'getOff')).toEqual([
      'If you are still on board: get off at the next stop: Elm.',
    ]);
  });

  it('has the doubt dropped without a word at its own speed', () => {
    const rider = haltedAt(1600).walk(at(1660)).ride(at(1695));
    expect(rider.kinds).toEqual(['slowRide']);
    expect(rider.view.problem).toBeNull();
  });

  it('is not left in silence', () => {
    expect(haltedAt(1000).go(1, at(1230)).heard('reassure')).toEqual([
      'If you are still on board: stay on board. 2 stops to go.',
    ]);
  });

  it('has the doubt settled when the rider turns off the road', () => {
    const rider = haltedAt(1000).walk(at(1060), at(1060, 40));
    expect(rider.kinds).toEqual(['slowRide', 'earlyExit']);
  });
});
