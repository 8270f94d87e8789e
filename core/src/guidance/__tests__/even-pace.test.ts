import { describe, expect, it } from 'vitest';
import { at, eastboundRide, itineraryOf } from './support/itineraries.ts';
import { Rider } from './support/rider.ts';

const bus = eastboundRide([0, 500, 1000, 1600, 2000]);
const haltedAt = (metres: number) =>
  new Rider(itineraryOf(bus), at(0)).stand(3).ride(at(metres)).stand(10).forget();
const NO_READINGS = { speed: null, course: null };

describe.each([
  ['with speed readings', {}],
  ['from positions alone', NO_READINGS],
])('walking along the line, %s', (_, quirks) => {
  it.each([
    ['on from the stop 400 m before', 1600, 1655, /it is 350 metres away/],
    ['back from a stop', 1000, 945, /it is 1050 metres away/],
  ])('is an early exit within 45 s: %s', (_, fromM, toM, message) => {
    const rider = Object.assign(haltedAt(fromM), { quirks }).walk(at(toM));
    expect(rider.heard('earlyExit')).toEqual([expect.stringMatching(message)]);
  });

  it.each([
    ['from a stop far from the end', 500, 555],
    ['from between the last stops', 1700, 1755],
  ])('is asked about where a jam is likelier: %s', (_, fromM, toM) => {
    const rider = Object.assign(haltedAt(fromM), { quirks }).walk(at(toM));
    expect(rider.heard('earlyExit', 'slowRide')).toEqual([expect.stringMatching(/tap I got off/)]);
  });

  it('is asked about when it is very slow', () => {
    const rider = Object.assign(haltedAt(1000), { quirks }).go(0.6, at(1040));
    expect(rider.kinds).toEqual(['slowRide']);
  });

  it('is not a queue that moves up and halts', () => {
    const rider = Object.assign(haltedAt(1600), { quirks });
    for (let metres = 1625; metres <= 1800; metres += 25) rider.go(1.3, at(metres)).stand(8);
    expect(rider.heard('earlyExit')).toEqual([]);
  });
});

describe('a vehicle that creeps like a walker', () => {
  it('keeps its alerts, which no longer take the rider to be on board', () => {
    expect(haltedAt(1600).walk(at(1750)).heard('getOff')).toEqual([
      'If you are still on board: get off at the next stop: Elm.',
    ]);
  });

  it('has the early exit taken back at its own speed', () => {
    const rider = haltedAt(1600).walk(at(1660)).ride(at(1695));
    expect(rider.kinds).toEqual(['earlyExit', 'onRoute']);
  });

  it('is asked about, once, when the fixes are too rough to show an even pace', () => {
    const rider = Object.assign(haltedAt(1000), { quirks: NO_READINGS });
    for (let metres = 1020; metres <= 1100; metres += 20)
      rider.go(0.6, at(metres - 14)).go(2, at(metres));
    expect(rider.heard('earlyExit', 'slowRide')).toEqual([
      expect.stringMatching(/walking pace.*tap I got off/),
    ]);
    expect(rider.send({ type: 'imOff' }).heard('earlyExit')[0]).toMatch(/900 metres away/);
  });
});
