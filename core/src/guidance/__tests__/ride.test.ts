import { describe, expect, it } from 'vitest';
import type { Leg } from '../../model/index.ts';
import type { GuidanceSettings } from '../index.ts';
import {
  at,
  callAt,
  eastboundRide,
  itineraryOf,
  NOON,
  rideLeg,
  walkLeg,
} from './support/itineraries.ts';
import { Rider } from './support/rider.ts';

const bus = eastboundRide([0, 500, 1000, 1500, 2000], {
  callBeyond: callAt(at(2500), 'Fir', NOON + 300_000),
});
const lastWalk = walkLeg([at(2000, -5), at(2000, -300)]);
const aboard = (legs: Leg[] = [bus, lastWalk], settings: Partial<GuidanceSettings> = {}) =>
  new Rider(itineraryOf(...legs), at(0), settings).stand(3).forget();

describe('stops and alerts', () => {
  it('names each stop once, then gets the rider ready, off and walking', () => {
    const rider = aboard().ride(at(2000)).stand(12);
    expect(rider.cues.map(({ kind, text }) => `${kind}: ${text}`)).toEqual([
      'board: You are on bus 94. Your stop, Elm, is in 4 stops.',
      'nextStop: Next stop: Birch.',
      'nextStop: Next stop: Cedar.',
      'nextStop: Next stop: Dogwood.',
      'getReady: Get ready. Stay on at this stop. Yours is the one after: Elm.',
      'getOff: Get off at the next stop: Elm. A walk of 300 metres follows.',
      'nextStop: Coming up to your stop, Elm.',
      'arriving: Arriving at Elm. Get off when the doors open.',
      'walk: Once you are off: walk 300 metres to Library. Walk south.',
    ]);
  });

  it('shows the time of a change only while the ride can still make it', () => {
    const leavesAt = NOON + 360_000;
    const rider = aboard([bus, eastboundRide([2000, 3000], { leavesAt })]).ride(at(500));
    expect(rider.view.departureAhead).toEqual({ at: leavesAt, estimateMadeAt: null });
    expect(rider.stand(180).view.departureAhead).toBeNull();
  });

  it('names a stop for a single fix within 150 m of it', () => {
    const rider = aboard().send({ type: 'imOnBoard' }).appear(at(340), 30);
    expect(rider.heard('nextStop')).toEqual([]);
    expect(rider.appear(at(360), 2).appear(at(400), 4).heard('nextStop')).toEqual([
      'Next stop: Birch.',
    ]);
  });

  it('keeps both alerts, with vibration and notification, when stop names are off', () => {
    expect(aboard([bus], { announceStops: false }).ride(at(1900)).cues.slice(1)).toMatchObject([
      {
        text: 'Get ready. Stay on at Dogwood. Yours is the one after: Elm.',
        vibration: 'getReady',
        notification: { channel: 'alert' },
      },
      {
        kind: 'getOff',
        stopId: 'test:Elm',
        priority: 'critical',
        vibration: 'getOff',
        notification: { channel: 'alert' },
      },
    ]);
  });

  it('holds the 300 m alert until the stop before is left, even if the fix drifts past it', () => {
    const rider = aboard([eastboundRide([0, 600, 780])])
      .ride(at(600))
      .stand(5)
      .go(0.4, at(625), at(600));
    expect(rider.heard('getOff')).toEqual([]);
    expect(rider.ride(at(660)).heard('getOff')).toHaveLength(1);
  });

  it('catches up once after a gap', () => {
    const rider = aboard()
      .ride(at(600))
      .forget()
      .tick(100)
      .appear(at(1750), 1, { speed: 10 })
      .ride(at(1800));
    expect(rider.kinds).toEqual(['signalLost', 'signalBack', 'getOff']);
  });

  it('gives the alert in a short gap that would hide the whole approach', () => {
    const rider = aboard([eastboundRide([0, 600, 720])])
      .ride(at(600))
      .stand(10)
      .go(6, at(618));
    expect(rider.heard('getOff')).toEqual([]);
    expect(rider.tick(12).heard('getOff')).toEqual(['Get off at the next stop: Cedar.']);
  });

  it('gives no alert in a gap that began at a halt, or before the stop before', () => {
    const ride = eastboundRide([0, 600, 720]);
    expect(aboard([ride]).ride(at(600)).stand(10).tick(100).heard('getOff')).toEqual([]);
    expect(aboard([ride]).ride(at(590)).tick(100).heard('getOff')).toEqual([]);
  });

  it('names the change that a walk leads to', () => {
    const tram = rideLeg([at(2000, -300), at(2000, -900)], { mode: 'tram' });
    expect(aboard([bus, lastWalk, tram]).ride(at(1800)).heard('getOff')).toEqual([
      'Get off at the next stop: Elm. A walk of 300 metres follows, to change to tram 94.',
    ]);
  });

  it('says one thing at a time on a short ride of one stop', () => {
    expect(
      aboard([eastboundRide([0, 170])])
        .ride(at(90))
        .cues.map(({ text }) => text),
    ).toEqual([
      'You are on bus 94. Yours is the next stop: Birch.',
      'Get off at the next stop: Birch.',
    ]);
  });

  it('warns of a crossing a few steps from the stop, with no speeds to go by', () => {
    const walk = walkLeg([at(2000, -5), at(2300, -5)], [{ kind: 'crossing', atM: 25 }]);
    const rider = Object.assign(aboard([bus, walk]), { quirks: { speed: null, course: null } });
    expect(rider.ride(at(2000)).walk(at(2024, -5)).heard('crossing')).toHaveLength(1);
  });

  it('tells of a crossing at the stop itself before the doors open', () => {
    const walk = walkLeg([at(2000, -5), at(2000, 200)], [{ kind: 'crossing', atM: 0 }]);
    expect(aboard([bus, walk]).ride(at(2000)).stand(2).heard('arriving')).toEqual([
      'Arriving at Elm. Get off when the doors open. There is a crossing right by the stop.',
    ]);
  });

  it('warns of the first crossing, though the fix from the vehicle lies beyond it', () => {
    const walk = walkLeg(
      [at(2000, -5), at(2000, 40)],
      [
        { kind: 'crossing', atM: 0, street: 'Shipka' },
        { kind: 'turn', atM: 14, turn: 'left' },
      ],
    );
    const rider = Object.assign(aboard([bus, walk]), { quirks: { accuracy: 15 } });
    expect(rider.ride(at(1900), at(2000, 18)).stand(8).heard('walk', 'crossing', 'turn')).toEqual([
      'Once you are off: walk 45 metres to Library. Walk north.',
      'Crossing ahead: Shipka. Then turn left.',
    ]);
  });

  it('does not say "You have arrived" to a rider who may still be on board', () => {
    const rider = aboard([bus, walkLeg([at(2000, -5), at(1985, -15)])]).ride(at(1985));
    expect(rider.stand(30).heard('walk', 'arrived')).toEqual([expect.stringMatching(/^Once you/)]);
    expect(rider.stand(30).view.status).toBe('arrived');
  });

  it('arrives at a door by the stop, though the fixes end indoors', () => {
    const rider = aboard([bus, walkLeg([at(2000, -5), at(1995, -17)])]).ride(at(1985));
    rider.stand(8).walk(at(1995, -17)).stand(5).tick(60);
    expect(rider.heard('signalLost', 'arrived')).toEqual(['You have arrived: Library.']);
  });

  it('does not say "You have reached" a stop a few steps on, before the doors open', () => {
    const step = walkLeg([at(2000, -5), at(2012, -5)]);
    const rider = aboard([bus, step, eastboundRide([2012, 2600], { mode: 'tram' })]);
    expect(rider.ride(at(2000)).stand(10).heard('wait')).toEqual([
      expect.stringMatching(/^Once you are off: at the stop Alder, wait for tram 94/),
    ]);
    expect(rider.view.reached).toBeNull();
  });

  it('says "this stop" when the first fix after the stop before is at the rider\'s own', () => {
    const rider = aboard([eastboundRide([0, 600, 750])])
      .ride(at(600))
      .stand(10)
      .forget();
    expect(rider.appear(at(730), 15).appear(at(735)).heard('getOff', 'nextStop')).toEqual([
      'Get off at this stop: Cedar.',
    ]);
  });

  it('does not start the walk at a long red light just short of the stop', () => {
    const rider = aboard().ride(at(1960)).stand(100);
    expect(rider.heard('walk')).toEqual([]);
    expect(rider.go(5, at(2000)).stand(10).heard('walk', 'offRoute')).toHaveLength(1);
  });

  it('does not take the last metres to the stop for the next vehicle, which comes the same way', () => {
    const back = walkLeg([at(2000, -5), at(1800, -5)]);
    const tram = eastboundRide([1800, 2600], { mode: 'tram' });
    const rider = aboard([bus, back, tram]).ride(at(1982)).stand(20).forget().go(5, at(2000));
    expect(rider.view.card.phase).toBe('walk');
    expect(rider.ride(at(2150)).heard('board', 'missedStop')).toEqual([
      expect.stringMatching(/^You have passed your stop/),
    ]);
  });

  it('keeps "Once you are off" on Repeat until the rider moves away', () => {
    const rider = aboard().ride(at(1985)).stand(12).send({ type: 'repeat' });
    rider.walk(at(2000, -5), at(2000, -40)).send({ type: 'repeat' });
    expect(rider.heard('answer').map((text) => text.startsWith('Once you'))).toEqual([true, false]);
  });

  it('says nothing of the way until the rider moves away from the stop', () => {
    const onward = walkLeg([at(2000, -5), at(2300, -5)]);
    const rider = aboard([bus, onward]).ride(at(1980)).stand(20).go(1, at(2000)).stand(5);
    expect(rider.heard('walk', 'reassure', 'offRoute')).toEqual([
      expect.stringMatching(/^Once you are off/),
    ]);
  });

  it('does not say "arriving" to a bus that is near but fast', () => {
    expect(aboard().ride(at(1990)).heard('arriving')).toEqual([]);
  });

  it.each([null, -1, 0])('works with every speed and course given as %s', (unknown) => {
    const rider = Object.assign(aboard(), {
      quirks: { speed: unknown, course: unknown, accuracy: unknown },
    });
    expect(
      rider.ride(at(2000)).stand(10).heard('board', 'getReady', 'getOff', 'arriving'),
    ).toHaveLength(4);
  });

  it('ignores a jump to the end of the line', () => {
    const rider = aboard().ride(at(700));
    for (let second = 0; second < 30; second++) rider.appear(at(1750 + second), 1, { speed: 10 });
    expect(rider.heard('getReady', 'getOff')).toEqual([]);
    expect(
      rider.appear(at(1010)).ride(at(1800)).heard('getReady', 'getOff', 'wrongWay'),
    ).toHaveLength(2);
  });

  it('warns by the timetable, promising nothing, when the fixes stop for good', () => {
    expect(aboard().ride(at(600)).forget().tick(400).kinds).toEqual(['signalLost', 'estimate']);
  });

  it('lists the coming stops with times moved by the delay', () => {
    const { card, headline } = aboard().stand(117).ride(at(1100)).view;
    expect(headline).toBe('Get off in 2 stops');
    expect(card).toMatchObject({ upcoming: [{ name: 'Dogwood' }, { name: 'Elm' }] });
    expect(card.phase === 'ride' && Math.round((card.upcoming[0]!.expectedAt - NOON) / 1000)).toBe(
      230 + 48,
    );
  });
});

describe('roads that are not straight', () => {
  it.each(['a shape', 'no shape'])(
    'gets off at the second call at B of A, B, C, B, D, with %s',
    (kind) => {
      const stops = [at(0, -5), at(500, -5), at(900, -5), at(500, -5)];
      const shape = kind === 'a shape' ? [at(0), at(950), at(500)] : stops;
      const ride = rideLeg(stops, { shape, names: ['Alder', 'Birch', 'Cedar', 'Birch'] });
      const change = rideLeg([at(500, -5), at(500, 900)], {
        mode: 'tram',
        names: ['Birch', 'Dogwood'],
      });
      const rider = aboard([ride, change]).ride(at(500)).stand(30).ride(at(900)).stand(20);
      expect(rider.heard('getOff', 'arriving')).toEqual([]);
      rider.ride(at(950), at(500)).stand(30).ride(at(500, 700));
      expect(rider.heard('getOff', 'wrongWay', 'missedStop')).toEqual([
        'Get off at the next stop: Birch. There you change to tram 94.',
        'Get off at the next stop: Dogwood.',
      ]);
    },
  );

  it('is not fooled, with no shape, by passing the last stop on the way to the one before', () => {
    const rider = aboard([rideLeg([at(0), at(1000, 600), at(1000, 100)])]).ride(
      at(1200),
      at(1200, 600),
    );
    expect(rider.heard('getOff', 'wrongWay', 'missedStop')).toEqual([]);
    expect(rider.ride(at(1000, 600), at(1000, 200)).heard('getReady', 'getOff')).toHaveLength(2);
  });
});

describe('a turning loop before the stop', () => {
  const loop = [at(0), at(600), at(600, 10), at(500, 10)];

  it('finds the rider at the stop after a gap, though they walk the way that the bus came in', () => {
    const ride = rideLeg([at(0), at(500, 10)], { shape: loop });
    const rider = aboard([ride, walkLeg([at(500, 10), at(800, 10)])])
      .ride(at(600))
      .tick(22);
    expect(
      rider.appear(at(500, 5), 1, { speed: 1.3, course: 90 }).walk(at(800, 5)).view.status,
    ).toBe('arrived');
    expect(rider.heard('earlyExit', 'slowRide')).toEqual([]);
  });

  it('takes back a missed stop when the vehicle comes round to it', () => {
    const rider = aboard().ride(at(2150), at(2000)).forget().stand(10);
    expect(rider.kinds).toEqual(['arriving', 'walk']);
  });
});

describe('leaving early', () => {
  const offEarly = () => aboard().ride(at(1600)).stand(5).walk(at(1600, -45));

  it('gives the distance to the stop, and three ways on', () => {
    const rider = offEarly();
    expect(rider.heard('earlyExit')).toEqual([
      "You left before your stop; it is 400 metres away. Tap Walk to my stop, Take the next vehicle, or I'm still on board.",
    ]);
    expect(rider.view.problem?.actions.map(({ type }) => type)).toEqual([
      'walkToStop',
      'takeNextVehicle',
      'stillOnBoard',
    ]);
  });

  it('is noticed from a few sparse fixes', () => {
    const rider = aboard().appear(at(700), 70, { speed: 10 }).appear(at(1600), 90, { speed: 1 });
    [15, 30, 45].forEach((metres) => rider.appear(at(1600, metres), 12, { speed: 1.2 }));
    expect(rider.heard('earlyExit')).toHaveLength(1);
  });

  it('walks the rider to the stop and on from there', () => {
    const rider = offEarly().send({ type: 'walkToStop' });
    expect(rider.routeRequest).toMatchObject({
      type: 'walk',
      request: { to: { stopId: 'test:Elm' } },
    });
    const leg = walkLeg([at(1600, -45), at(2000, -5)], [], { toName: 'Elm' });
    rider.send({ type: 'newWalk', requestId: rider.routeRequest!.id, leg }).forget();
    expect(
      rider.walk(at(2000, -5), at(2000, -300)).heard('getOff', 'walk', 'arrived'),
    ).toMatchObject(
      [/^You have reached Elm\. Walk/, /Library/].map((text) => expect.stringMatching(text)),
    );
  });

  it('points at the stop when there is no connection', () => {
    const rider = offEarly().send({ type: 'walkToStop' });
    rider.send({ type: 'requestFailed', requestId: rider.routeRequest!.id, cause: 'noConnection' });
    expect(rider.heard('noConnection')).toEqual([
      'No connection. Your stop is 400 metres to your left, in a straight line.',
    ]);
  });

  it('takes it back at vehicle speed, with the alerts still armed', () => {
    expect(offEarly().forget().ride(at(1600), at(1800)).kinds).toEqual(['onRoute', 'getOff']);
  });

  it('believes "I\'m still on board"', () => {
    expect(
      offEarly().send({ type: 'stillOnBoard' }).walk(at(1600, -90)).heard('earlyExit'),
    ).toHaveLength(1);
  });

  it('is neither a red light nor a long creep between stops far from the end', () => {
    const rider = aboard().ride(at(650)).stand(120).go(1.2, at(900));
    expect(rider.heard('earlyExit', 'slowRide')).toEqual([]);
  });
});

describe('being carried off', () => {
  it.each([0, 25])(
    'says so 100 m past the stop, after a halt of %d s there, and plans from the next',
    (haltSeconds) => {
      const rider = aboard().ride(at(2000)).stand(haltSeconds).ride(at(2090));
      expect(rider.heard('missedStop')).toEqual([]);
      expect(rider.ride(at(2150)).heard('missedStop')).toEqual([
        'You have passed your stop, Elm. Get off at the next stop: Fir.',
      ]);
      expect(rider.routeRequest).toMatchObject({
        type: 'plan',
        request: { from: { stopId: 'test:Fir' } },
      });

      const itinerary = itineraryOf(walkLeg([at(2500), at(2000, -300)]));
      rider
        .send({ type: 'newPlan', requestId: rider.routeRequest!.id, itinerary })
        .restore()
        .forget();
      expect(
        rider
          .ride(at(2500))
          .stand(15)
          .walk(at(2000, -300))
          .heard('getOff', 'arriving', 'walk', 'arrived'),
      ).toHaveLength(4);
    },
  );

  it('does not say "get off" when a gap has hidden the stop', () => {
    const rider = aboard()
      .ride(at(1600))
      .forget()
      .tick(60)
      .appear(at(2200), 1, { speed: 10 })
      .ride(at(2300));
    expect(rider.heard('getOff', 'missedStop')).toEqual([
      expect.stringMatching(/^You have passed/),
    ]);
  });

  describe('at a change to a line that leaves by the same road', () => {
    const tram = eastboundRide([2000, 2600, 3200], {
      mode: 'tram',
      names: ['Elm', 'Gorse', 'Hazel'],
    });
    const leavingAfter = (seconds: number) =>
      aboard([bus, tram]).ride(at(2000)).stand(seconds).forget().ride(at(2150));

    it('says that the stop is passed when there was no time to change', () => {
      expect(leavingAfter(12).heard('board', 'missedStop')).toEqual([
        expect.stringMatching(/^You have passed/),
      ]);
    });

    it('speaks of both vehicles when it may be either', () => {
      expect(leavingAfter(30).cues).toMatchObject([
        {
          text: 'If you have changed: you are on tram 94. Your stop, Hazel, is in 2 stops. If you are still on bus 94, you have passed your stop. Get off at the next, and tap I got off.',
          vibration: 'problem',
        },
      ]);
    });

    it('speaks of both, too, when it creeps away for minutes', () => {
      const rider = aboard([bus, tram]).ride(at(2000)).stand(20).forget().go(1, at(2120));
      expect(rider.ride(at(2200)).heard('board')).toEqual([
        expect.stringMatching(/^If you have changed/),
      ]);
    });

    it('has no doubt after a longer wait', () => {
      expect(leavingAfter(90).heard('board')).toEqual([
        expect.stringMatching(/^You are on tram 94/),
      ]);
    });
  });

  it('says so after minutes in a jam beyond the stop, though a new walk was fetched', () => {
    const rider = aboard().ride(at(2000)).stand(15).go(0.6, at(2060));
    const leg = walkLeg([at(2060, -5), at(2000, -300)]);
    rider.send({ type: 'newWalk', requestId: rider.routeRequest!.id, leg }).go(0.6, at(2150));
    expect(rider.ride(at(2250)).heard('missedStop')).toHaveLength(1);
  });

  it.each([
    [15, /^You have passed your stop, Elm/],
    [70, /^If you have changed: you are on metro M1.* If you are still on bus 94/],
  ])('does not take a bus above the line for the train, after a halt of %d s', (halt, words) => {
    const train = eastboundRide([2000, 3000, 4000], { mode: 'metro', leavesAt: NOON + 600_000 });
    const rider = aboard([bus, walkLeg([at(2000, -5), at(2000, -6)]), train]);
    rider.ride(at(2000)).stand(halt).forget().ride(at(2300));
    expect(rider.heard('board', 'missedStop')).toEqual([expect.stringMatching(words)]);
  });

  it.each([
    ['having reached its stop', at(2080, -5)],
    ['beside the path', at(2000, -28)],
  ])('takes no wait for the next vehicle, %s, for a jam', (_, via) => {
    const tram = eastboundRide([2080, 2700], { mode: 'tram' });
    const rider = aboard([bus, walkLeg([at(2000, -5), at(2080, -5)]), tram]).ride(at(2000));
    rider.stand(10).walk(via, at(2095, -28)).stand(240).forget().go(4, at(2110, -24));
    expect(rider.ride(at(2200), at(2400)).heard('board', 'missedStop')).toEqual([
      expect.stringMatching(/^You are on tram/),
    ]);
  });

  it('takes no gap past the stop for going down to a train', () => {
    const train = eastboundRide([2000, 3000], { mode: 'metro', leavesAt: NOON + 600_000 });
    const rider = aboard([bus, walkLeg([at(2000, -5), at(2000, -45)]), train]);
    rider.ride(at(2000)).stand(10).ride(at(2120)).tick(40);
    expect(rider.heard('missedStop', 'wait')).toEqual([expect.stringMatching(/^You have passed/)]);
  });

  it('assumes no train while the bus is carrying the rider away from its station', () => {
    const train = rideLeg([at(2000), at(2000, 1000)], { mode: 'metro', leavesAt: NOON + 270_000 });
    const rider = aboard([bus, train]).ride(at(2000)).stand(15).forget().ride(at(2800));
    expect(rider.kinds).toEqual(['missedStop']);
  });

  it('takes no leap back onto the walk for a ride past the stop', () => {
    const rider = aboard().ride(at(2000)).stand(12);
    rider.quirks = { speed: null, course: null };
    rider.walk(at(2000, -100)).appear(at(2060, -150), 5).appear(at(2060, -156), 5);
    expect(rider.appear(at(2000, -120), 5).heard('missedStop')).toEqual([]);
  });

  it('takes no stray fix after the stop for a ride past it', () => {
    const rider = Object.assign(aboard().ride(at(2000)).stand(12), {
      quirks: { speed: null, course: null },
    });
    rider.appear(at(2000, -10), 8).appear(at(2120, -10), 8).appear(at(2120, -16), 5);
    expect(rider.heard('missedStop')).toEqual([]);
  });

  it('finds the rider on the next vehicle when a gap has hidden the change', () => {
    const change = rideLeg([at(2000, -5), at(2000, 1500)], {
      mode: 'tram',
      names: ['Elm', 'Gorse'],
    });
    const rider = aboard([bus, change])
      .ride(at(1900))
      .forget()
      .tick(40)
      .appear(at(2000, 60), 1, { speed: 10 });
    expect(rider.ride(at(2000, 1300)).heard('missedStop', 'wrongWay', 'getOff')).toEqual([
      'Get off at the next stop: Gorse.',
    ]);
    expect(rider.heard('board')[0]).toMatch(/^If you have changed.*If you are still on bus 94/);
  });

  it('leads back on foot from the next stop with no connection', () => {
    const rider = aboard().ride(at(2200));
    rider.send({ type: 'requestFailed', requestId: rider.routeRequest!.id, cause: 'noConnection' });
    expect(rider.ride(at(2500)).walk(at(2000, -5), at(2000, -300)).view.status).toBe('arrived');
  });

  it('warns once after 300 m backwards, and clears on recovery', () => {
    const rider = aboard().ride(at(1200), at(920));
    expect(rider.heard('wrongWay')).toEqual([]);
    expect(rider.ride(at(600)).heard('wrongWay')).toHaveLength(1);
    expect(rider.view.card).toMatchObject({ upcoming: { length: 2 } });
    expect(rider.ride(at(1800)).heard('wrongWay', 'onRoute', 'getOff')).toHaveLength(3);
  });

  it('warns after 30 s off the line, and plans again only once the rider is off', () => {
    const rider = aboard().ride(at(700), at(700, 350));
    expect(rider.heard('wrongWay')).toEqual([]);
    expect(rider.ride(at(700, 600)).heard('wrongWay')).toHaveLength(1);
    expect(rider.send({ type: 'findNewPlan' }).routeRequest).toBeUndefined();
    expect(rider.stand(12).routeRequest).toMatchObject({ type: 'plan' });
  });
});
