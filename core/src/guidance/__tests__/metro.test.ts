import { describe, expect, it } from 'vitest';
import { SECOND_MS, toIso } from '../../time/index.ts';
import { scheduledAlerts } from '../index.ts';
import { at, eastboundRide, itineraryOf, NOON, walkLeg } from './support/itineraries.ts';
import { Rider } from './support/rider.ts';

const LEAVES_AT = NOON + 300 * SECOND_MS;
const train = eastboundRide([0, 1000, 2000, 3000, 4000, 5000], {
  mode: 'metro',
  hopSeconds: 100,
  leavesAt: LEAVES_AT,
});
const toStation = walkLeg([at(0, -200), at(0)], [], {
  toName: 'Alder',
  toDoorway: { kind: 'station', name: 'North' },
});
const fromStation = walkLeg([at(5000), at(5000, 200)], [], { stopIds: ['test:Fir'] });
const goneDown = () =>
  new Rider(itineraryOf(toStation, train, fromStation), at(0, -200)).walk(at(0, -15));
const tickTo = (rider: Rider, seconds: number) =>
  rider.tick((LEAVES_AT - rider.now) / SECOND_MS + seconds);
const aboard = () => tickTo(goneDown(), 0).send({ type: 'imOnBoard' }).forget();
const stationsLeft = ({ view: { card } }: Rider) =>
  card.phase === 'ride' ? card.upcoming.length : NaN;

describe('the metro', () => {
  it('gives the entrance, heading, count and the station before, ahead of going down', () => {
    expect(goneDown().heard('metro')).toEqual([
      'Enter the station by the entrance: North. Take metro M1 towards Airport. Ride 5 stations, to Fir. The station before yours is Elm.',
    ]);
  });

  it('takes a signal lost by the entrance for going down', () => {
    const rider = new Rider(itineraryOf(toStation, train), at(0, -200)).walk(at(0, -45)).tick(60);
    expect(rider.view).toMatchObject({ problem: null, card: { phase: 'wait' } });
  });

  it('does not take a gap in the fixes for going down, with a crossing still to come', () => {
    const steps = walkLeg([at(0, -200), at(0)], [{ kind: 'crossing', atM: 185 }]).steps;
    const rider = new Rider(itineraryOf({ ...toStation, steps }, train), at(0, -200));
    rider.walk(at(0, -55)).tick(40).walk(at(0, -20));
    expect(rider.heard('crossing', 'wait')).toEqual(['Crossing ahead, in 30 metres.']);
  });

  it('goes down after a crossing that was warned of, with no alarm and for the same train', () => {
    const steps = walkLeg([at(0, -200), at(0)], [{ kind: 'crossing', atM: 175 }]).steps;
    const rider = new Rider(itineraryOf({ ...toStation, steps }, train), at(0, -200));
    const alerts = scheduledAlerts(rider.walk(at(0, -22)).state);
    expect(rider.tick(60).heard('signalLost', 'wait')).toEqual([
      expect.stringMatching(/^You have reached the station Alder\. If you have not crossed yet/),
    ]);
    expect(scheduledAlerts(rider.state)).toEqual(alerts);
  });

  it('keeps the alerts of the first train while it waits for a fix by the station', () => {
    const steps = walkLeg([at(0, -200), at(0)], [{ kind: 'crossing', atM: 190 }]).steps;
    const laterDepartures = [toIso(LEAVES_AT + 360 * SECOND_MS)];
    const legs = [
      { ...toStation, steps },
      { ...train, laterDepartures },
    ];
    const rider = new Rider(itineraryOf(...legs), at(0, -200), {}, LEAVES_AT - 180 * SECOND_MS);
    const alerts = scheduledAlerts(rider.walk(at(0, -50)).state);
    expect(scheduledAlerts(rider.tick(60).state)).toEqual(alerts);
  });

  it('goes down though the last fix is off the path', () => {
    const rider = new Rider(itineraryOf(toStation, train), at(0, -200)).walk(at(0, -30)).tick(20);
    tickTo(rider.appear(at(70), 1, { accuracy: 30 }), 449);
    expect(rider.heard('signalLost', 'getReady', 'getOff')).toEqual([
      expect.stringMatching(/^Get ready/),
      expect.stringMatching(/^Your station is about/),
    ]);
  });

  it('goes down from a bus that halts off the path to the station', () => {
    const legs = [eastboundRide([-900, 0]), walkLeg([at(0, -5), at(0, -40)]), train];
    const rider = Object.assign(new Rider(itineraryOf(...legs), at(-900)), {
      quirks: { accuracy: 10 },
    });
    tickTo(rider.stand(3).ride(at(-28)).stand(12), 449);
    expect(rider.cues.at(-1)).toMatchObject({ kind: 'getOff', legIndex: 2 });
  });

  it('says where the map has no entrance or exit', () => {
    const legs = [{ ...toStation, toDoorway: undefined }, train, fromStation];
    const rider = tickTo(new Rider(itineraryOf(...legs), at(0, -200)).walk(at(0, -15)), 560);
    expect(rider.heard('metro')[0]).toMatch(
      /^The station is near here\. Its entrance is not mapped/,
    );
    expect(rider.appear(at(5000)).walk(at(5000, 10)).heard('walk')[1]).toMatch(
      /^The exits of this station are not mapped/,
    );
    const requestId = rider.walk(at(5060, 10)).routeRequest!.id;
    const leg = walkLeg([at(5060, 10), at(5000, 200)]);
    expect(rider.send({ type: 'newWalk', requestId, leg }).heard('walk')[2]).not.toMatch(/exits/);
  });

  it('tells of a crossing by the exit while still on the train, also by notification', () => {
    const out = walkLeg([at(5000), at(5000, 200)], [{ kind: 'crossing', atM: 30 }]);
    const rider = new Rider(itineraryOf(toStation, train, out), at(0, -200)).walk(at(0, -15));
    const notice = /There is a crossing right outside the station\.$/;
    expect(scheduledAlerts(rider.state).at(-1)?.text).toMatch(notice);
    expect(tickTo(rider, 449).heard('getOff')[0]).toMatch(notice);
  });

  it('says to change platforms, though the change is shorter than the doubt about the train', () => {
    const second = eastboundRide([5000, 6000], { mode: 'metro', leavesAt: LEAVES_AT + 900_000 });
    const legs = [train, walkLeg([at(5000), at(5000, 40)]), second];
    const rider = tickTo(new Rider(itineraryOf(...legs), at(0)), 600);
    expect(rider.heard('walk')).toEqual([
      expect.stringMatching(/Change platforms inside the station\.$/),
    ]);
    expect(rider.heard('metro').join()).not.toMatch(/not mapped/);

    const asleep = tickTo(new Rider(itineraryOf(...legs), at(0)), 60);
    asleep.now = LEAVES_AT + 970 * SECOND_MS;
    expect(asleep.send({ type: 'tick' }).heard('walk')).toEqual([]);
  });

  it('warns by running times with no fix and no tap, early enough for a fast train, and never orders', () => {
    const rider = tickTo(goneDown(), 449);
    expect(rider.heard('getReady', 'getOff', 'signalLost')).toEqual([
      'Get ready. Your station, Fir, is in about 2 minutes. The station before yours is Elm. Listen for the station name.',
      'Your station is about to come up: Fir. It may not be the next one. The station before yours is Elm. Listen for the station name.',
    ]);
    expect(rider.tick(600).cues.filter(({ text }) => /get off/i.test(text))).toEqual([]);
  });

  describe('with another train 6 minutes behind', () => {
    const laterDepartures = [toIso(LEAVES_AT + 360 * SECOND_MS)];
    const down = (legs = [toStation, { ...train, laterDepartures }, fromStation], now = NOON) =>
      new Rider(itineraryOf(...legs), at(0, -200), {}, now).walk(at(0, -15));

    it('warns again, with an "if", when the rider has not come up from the first', () => {
      const rider = tickTo(down(), 360 + 449);
      expect(rider.heard('estimate')).toEqual([
        'If you took the next train: your station is about to come up: Fir. It may not be the next one. The station before yours is Elm. Listen for the station name.',
      ]);
      expect(scheduledAlerts(down().state).at(-1)).toMatchObject({
        id: rider.cues.at(-1)?.notification?.id,
        at: LEAVES_AT + 780 * SECOND_MS,
      });
    });

    it('does not, once the rider has come up or has said which train they took', () => {
      expect(
        tickTo(down(), 560).appear(at(5000)).walk(at(5000, 30)).tick(400).heard('estimate'),
      ).toEqual([]);
      expect(tickTo(down(), 0).send({ type: 'imOnBoard' }).tick(900).heard('estimate')).toEqual([]);
    });

    it('takes a rider who goes down at the last moment to be on the planned one', () => {
      expect(
        tickTo(down(undefined, LEAVES_AT - 160 * SECOND_MS), 449).heard('getOff'),
      ).toHaveLength(1);
    });
  });

  it('does not call a station a station twice', () => {
    const rider = new Rider(
      itineraryOf({ ...toStation, toName: 'metrostantsia Obelya' }, train),
      at(0, -200),
    );
    expect(rider.heard('walk')[0]).toMatch(/^Walk 200 metres to metrostantsia Obelya/);
  });

  it('does not leave while the fixes still show the rider at the station', () => {
    expect(goneDown().stand(900).heard('board', 'getReady', 'getOff')).toEqual([]);
  });

  it.each([0, 15])(
    'ignores 30 s of confident fixes three stations ahead, moving at %d m/s',
    (speed) => {
      const rider = aboard().tick(150);
      for (let second = 0; second < 30; second++)
        rider.appear(at(4550 + speed * second), 1, { speed });
      expect(rider.heard('getReady', 'getOff', 'arriving', 'walk')).toEqual([]);
      expect(stationsLeft(rider)).toBe(4);
    },
  );

  it('warns in time though the phone keeps repeating the place where it went down', () => {
    const rider = goneDown();
    while (rider.now < LEAVES_AT + 449 * SECOND_MS)
      rider.appear(rider.position, 5, { accuracy: 20 });
    expect(rider.heard('getReady', 'getOff', 'missedVehicle')).toEqual([
      expect.stringMatching(/^Get ready/),
      expect.stringMatching(/^Your station is about/),
    ]);
  });

  it('is not held back by fixes at stations already left', () => {
    const rider = aboard();
    [1000, 2000, 3000].forEach((eastM) => rider.tick(144).appear(at(eastM)));
    expect(rider.heard('getOff')).toHaveLength(1);
  });

  it('does not start the walk on a still fix at the exit while the train may be short of it', () => {
    const rider = aboard().tick(455);
    for (let second = 0; second < 30; second++) rider.appear(at(5000, second % 2));
    expect(rider.heard('walk')).toEqual([]);
  });

  it('never counts back, or infers an exit, on noisy fixes', () => {
    const rider = aboard();
    const counts = [2000, 0, 3000, 1000, 0, 2000, 1000].map((eastM) =>
      stationsLeft(rider.tick(25).appear(at(eastM)).walk(at(eastM, 45))),
    );
    expect(counts).toEqual([...counts].sort((a, b) => b - a));
    expect(rider.heard('earlyExit', 'wrongWay', 'missedStop')).toEqual([]);
  });

  it('follows the fixes where the line runs in the open, even when it is late', () => {
    const rider = aboard().go(12, at(2000)).stand(300).go(12, at(4650));
    expect(rider.heard('getOff')).toEqual([]);
    expect(rider.go(12, at(4750)).heard('getOff')[0]).toMatch(/^Get off at the next stop: Fir/);
  });

  it('takes one tap to correct the station, backwards too, and warns again', () => {
    const rider = aboard().tick(430).send({ type: 'atStation', callIndex: 2 });
    expect(rider.heard('answer')).toEqual(['Counting from Cedar. Ride 3 stations, to Fir.']);
    expect(rider.forget().tick(100).heard('getReady', 'getOff')).toEqual([]);
    expect(rider.tick(170).heard('getReady', 'getOff')).toHaveLength(2);
  });

  it.each([-15, -45])(
    'says nothing stale when no code ran from %d m before the entrance to the far exit',
    (northM) => {
      const rider = new Rider(itineraryOf(toStation, train, fromStation), at(0, -200))
        .walk(at(0, northM))
        .forget();
      expect(rider.appear(at(5000), 760).walk(at(5000, 10)).kinds).toEqual(['walk']);
    },
  );

  it('starts the walk when the rider comes up', () => {
    expect(aboard().tick(540).appear(at(5000)).walk(at(5000, 200)).view.status).toBe('arrived');
  });
});

describe('alerts left with the system', () => {
  const times = (rider: Rider) =>
    scheduledAlerts(rider.state).map(({ id, at }) => [id, (at - LEAVES_AT) / SECOND_MS]);

  it('are there from the last fix above ground, and go as the engine gives each itself', () => {
    const rider = goneDown();
    expect(times(rider)).toEqual([
      ['getReady:1', 360],
      ['getOff:1', 420],
    ]);
    expect(times(tickTo(rider, 356))).toEqual([['getOff:1', 420]]);
    expect(rider.cues.at(-1)?.notification?.id).toBe('getReady:1');
  });

  it('cover a second train, as no code may run between the two', () => {
    const second = eastboundRide([5000, 6000, 7000], {
      mode: 'metro',
      hopSeconds: 100,
      leavesAt: LEAVES_AT + 700 * SECOND_MS,
    });
    const rider = new Rider(
      itineraryOf(train, walkLeg([at(5000), at(5000, 60)]), second),
      at(0),
    ).stand(5);
    expect(times(rider).map(([id]) => id)).toEqual([
      'getReady:0',
      'getOff:0',
      'getReady:2',
      'getOff:2',
    ]);
    expect(tickTo(rider, 890).cues.at(-1)).toMatchObject({ kind: 'getOff', legIndex: 2 });
  });

  it('include one for guidance stopping, which keeps moving away, and none while paused', () => {
    const rider = new Rider(itineraryOf(fromStation), at(5000)).stand(100);
    expect(scheduledAlerts(rider.state)).toMatchObject([
      { kind: 'signalLost', at: NOON + 210 * SECOND_MS },
    ]);
    expect(scheduledAlerts(rider.send({ type: 'pause' }).state)).toEqual([]);
  });
});
