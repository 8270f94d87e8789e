import { describe, expect, it } from 'vitest';
import type { Arrival } from '../../model/index.ts';
import { MINUTE_MS, toIso } from '../../time/index.ts';
import { pendingRequests } from '../index.ts';
import { at, eastboundRide, itineraryOf, NOON, rideLeg, walkLeg } from './support/itineraries.ts';
import { Rider } from './support/rider.ts';

const minute = (minutes: number) => NOON + minutes * MINUTE_MS;
const bus = eastboundRide([0, 500, 1000], {
  leavesAt: minute(5),
  laterDepartures: [toIso(minute(15))],
});
const waiting = (...later: Parameters<typeof itineraryOf>) =>
  new Rider(itineraryOf(bus, ...later), at(0)).stand(5);

function list(rider: Rider, ...changes: Partial<Arrival>[]): Rider {
  const arrivals = changes.map((change) => ({
    stopId: 'test:Alder',
    lineId: bus.lineId,
    line: bus.line!,
    tripId: 'planned',
    headsign: 'Airport',
    scheduledAt: toIso(minute(5)),
    estimatedAt: null,
    isRealtime: Boolean(change.estimatedAt),
    estimateMadeAt: toIso(rider.now),
    isCancelled: false,
    ...change,
  }));
  return rider.send({ type: 'arrivals', stopId: 'test:Alder', arrivals });
}

describe('waiting', () => {
  it('gives the mode, number, heading and time, then says when it is due', () => {
    expect(waiting().stand(240).heard('wait', 'due')).toEqual([
      'At the stop Alder, wait for bus 94 towards Airport. It is scheduled in 5 minutes.',
      'Bus 94 is due. Check the number before you board.',
    ]);
  });

  it('asks for arrivals under a new id every 30 s', () => {
    const rider = waiting();
    const [first] = pendingRequests(rider.state);
    expect(first).toMatchObject({ type: 'arrivals', stopId: 'test:Alder' });
    expect(pendingRequests(rider.stand(5).state)).toEqual([first]);
    expect(pendingRequests(rider.stand(30).state)[0]!.id).not.toBe(first!.id);
  });

  it('says only the change when an estimate moves, and nothing for a small one', () => {
    const rider = list(waiting().forget(), { estimatedAt: toIso(minute(6)) });
    expect(rider.cues).toEqual([]);
    expect(list(rider, { estimatedAt: toIso(minute(9)) }).heard('wait')).toEqual([
      'Bus 94 is now expected in 8 minutes.',
    ]);
  });

  it('names another line that comes first, once', () => {
    const line = { id: 'test:tram', shortName: '5', mode: 'tram' } as const;
    const tram = { lineId: line.id, line, tripId: 'tram', scheduledAt: toIso(minute(4)) };
    expect(list(waiting().forget(), {}, tram).stand(200).heard('wait')).toEqual([
      'Tram 5 comes first and is not yours.',
    ]);
  });

  it('gives no ride cue in ten minutes at the start of a one-stop ride, whatever the fixes do', () => {
    const rider = new Rider(itineraryOf(eastboundRide([0, 220], { leavesAt: minute(10) })), at(0));
    for (let minutes = 0; minutes < 10; minutes++) {
      rider.stand(40).appear(at(150)).appear(at(152)).appear(at(0)).walk(at(12), at(0));
    }
    expect(new Set(rider.kinds)).toEqual(new Set(['wait', 'reassure', 'due']));
    expect(rider.forget().ride(at(60)).kinds).toEqual(['board', 'getOff']);
  });
});

describe('a rider who is not quite at the stop', () => {
  it('is told the way back after walking past it, but not for a jump in the fixes', () => {
    expect(waiting().stand(30).appear(at(0, 75), 5).stand(6).heard('offRoute')).toEqual([]);
    const rider = waiting().walk(at(-85));
    expect(rider.heard('offRoute')).toEqual([
      'You are 75 metres from the stop Alder. The way is behind you.',
    ]);
    expect(rider.walk(at(-150)).send({ type: 'repeat' }).heard('answer')[0]).toMatch(/150 metres/);
  });

  it('is not told outright that they have boarded, when they may be walking along the line', () => {
    expect(waiting().walk(at(460)).heard('board')).toEqual([
      'If you are on bus 94: your stop, Cedar, is in 2 stops. If you are on foot, the stop Alder is 450 metres back.',
    ]);
  });

  it('has not been round a loop that comes back on the other side of the street', () => {
    const shape = [at(0), at(600), at(600, 12), at(-900, 12)];
    const loop = rideLeg([at(0), at(600), at(-20, 12), at(-900, 12)], { shape });
    const rider = new Rider(itineraryOf(loop), at(40, 12)).walk(at(0, 12), at(-10, 14)).stand(120);
    expect(rider.heard('board')).toEqual([]);
    expect(rider.ride(at(0), at(200)).heard('board')).toEqual([
      'You are on bus 94. Your stop, Dogwood, is in 3 stops.',
    ]);
  });
});

describe('a very short ride in a jam', () => {
  it('gets its alert though the vehicle never shows its speed', () => {
    const rider = new Rider(itineraryOf(eastboundRide([0, 130])), at(0)).stand(3).go(1, at(110));
    expect(rider.heard('getOff')).toHaveLength(1);
  });
});

describe('a vehicle that does not come', () => {
  const tram = (leavesAt: number) => eastboundRide([1000, 2000], { mode: 'tram', leavesAt });

  it('gives the next departure and rechecks the change', () => {
    expect(
      waiting(tram(minute(10)))
        .stand(540)
        .heard('missedVehicle'),
    ).toEqual([
      'Bus 94 is late or has left. The next one is in 5 minutes. You may miss your change to tram 94. For another route, tap Plan again.',
    ]);
    expect(
      waiting(tram(minute(30)))
        .stand(540)
        .heard('missedVehicle')[0],
    ).toMatch(/can still make your change/);
  });

  it('says at once that it is cancelled, and passes over one that turns off short', () => {
    const short = { tripId: 'short', headsign: 'Depot', scheduledAt: toIso(minute(7)) };
    const next = { tripId: 'next', scheduledAt: toIso(minute(9)) };
    expect(
      list(waiting(), { isCancelled: true }, short, next).stand(30).heard('missedVehicle'),
    ).toEqual(['Bus 94 is cancelled. The next one is in 8 minutes.']);
  });

  it('says so already on the walk to the stop', () => {
    const rider = new Rider(itineraryOf(walkLeg([at(-200), at(0)]), bus), at(-200)).walk(at(-190));
    expect(
      list(list(rider, { isCancelled: true }), { isCancelled: true }).heard('missedVehicle'),
    ).toHaveLength(1);
  });

  it('counts a later vehicle of the line as the ride', () => {
    const rider = waiting().stand(900).ride(at(100));
    expect(rider.view).toMatchObject({ problem: null, card: { phase: 'ride' } });
  });

  it('plans again from the stop, keeping the legs already done', () => {
    const rider = new Rider(itineraryOf(walkLeg([at(-50), at(0)]), bus), at(-50))
      .walk(at(0))
      .stand(600);
    const { id: requestId, ...asked } = rider.send({ type: 'findNewPlan' }).routeRequest!;
    expect(asked).toMatchObject({
      type: 'plan',
      request: { from: { stopId: 'test:Alder' }, to: { stopId: 'test:Cedar' } },
    });
    rider
      .send({
        type: 'newPlan',
        requestId,
        itinerary: itineraryOf(eastboundRide([0, 1000], { mode: 'tram', leavesAt: minute(14) })),
      })
      .restore();
    expect(rider.cues.at(-1)).toMatchObject({
      legIndex: 1,
      text: expect.stringMatching(/^New route\. .* tram 94/),
    });
  });

  it('speaks of no departure when the fixes are from another day', () => {
    const rider = new Rider(itineraryOf(bus), at(0), {}, minute(60 * 24 * 400))
      .stand(60)
      .ride(at(800));
    expect(rider.heard('wait', 'missedVehicle')).toEqual([
      'At the stop Alder, wait for bus 94 towards Airport.',
    ]);
    expect(rider.heard('getOff')).toHaveLength(1);
  });
});

describe('boarding', () => {
  it("takes the rider's word", () => {
    expect(waiting().send({ type: 'imOnBoard' }).heard('board')).toEqual([
      'You are on bus 94. Your stop, Cedar, is in 2 stops.',
    ]);
  });

  it('is not a walk along the line', () => {
    expect(waiting().walk(at(200)).heard('board')).toEqual([]);
  });

  it('warns once of a vehicle that leaves the other way', () => {
    expect(waiting().forget().ride(at(-800)).kinds).toEqual(['wrongWay']);
  });

  it('is caught up with when the stop itself went unseen', () => {
    const rider = new Rider(itineraryOf(walkLeg([at(0, -300), at(0)]), bus), at(0, -300))
      .walk(at(0, -200))
      .tick(280);
    expect(
      rider.appear(at(150), 1, { speed: 10 }).ride(at(800)).heard('board', 'getOff'),
    ).toHaveLength(2);
  });
});
