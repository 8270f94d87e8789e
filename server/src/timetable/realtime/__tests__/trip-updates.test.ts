import { toIso } from '@transit/core/time';
import { describe, expect, it } from 'vitest';
import { sampleCity } from '../../../__tests__/support/index.ts';
import { followRealtime, type LiveChanges } from '../../index.ts';
import { gtfs } from '../message.ts';
import { liveTown, messageAt, posix } from './live-town.ts';

const { SKIPPED, NO_DATA } = gtfs.TripUpdate.StopTimeUpdate.ScheduleRelationship;
const { CANCELED, ADDED } = gtfs.TripDescriptor.ScheduleRelationship;
const DELETED = 7 as typeof CANCELED;

const LINE = 'bus 5: A 08:00, B 08:05, C 08:10, D 08:15, E 08:20, F 08:25';
const trip = { tripId: 't1' };
const due = (stopId: string, time: string) => ({ stopId, arrival: { time: posix(time) } });

describe('a delay', () => {
  it('carries forward across a skipped stop, until NO_DATA', async () => {
    const town = await liveTown(LINE, '07:55');
    await town.update({
      trip,
      stopTimeUpdate: [
        { stopSequence: 2, departure: { delay: 120 } },
        { stopSequence: 3, scheduleRelationship: SKIPPED },
        { stopSequence: 5, scheduleRelationship: NO_DATA },
      ],
    });
    expect([...'ABCDE'].map(town.next)).toEqual([
      '08:00',
      '08:05 > 08:07',
      '08:10 x',
      '08:15 > 08:17',
      '08:20',
    ]);
  });

  it('comes from the time where both are given, and can be zero', async () => {
    const town = await liveTown(LINE, '07:55');
    const both = { stopId: 'B', arrival: { time: posix('08:08'), delay: 0 } };
    await town.update({ trip, stopTimeUpdate: [both, { stopId: 'D', arrival: { delay: 0 } }] });
    expect([...'BCD'].map(town.next)).toEqual(['08:05 > 08:08', '08:10 > 08:13', '08:15 > 08:15']);
  });

  it('can be given for the whole trip', async () => {
    const town = await liveTown(LINE, '07:55');
    await town.update({ trip, delay: 60 });
    expect(town.next('C')).toBe('08:10 > 08:11');
  });

  it('keeps a late vehicle listed after its scheduled time', async () => {
    const town = await liveTown(LINE, '08:09');
    await town.update({ trip, stopTimeUpdate: [due('B', '08:12')] });
    expect(town.next('B')).toBe('08:05 > 08:12');
  });

  it('takes an early vehicle off a stop that has dropped out of the update', async () => {
    const town = await liveTown(LINE, '08:02');
    await town.update({ trip, stopTimeUpdate: [due('C', '08:06')] });
    expect([...'BC'].map(town.next)).toEqual(['none', '08:10 > 08:06']);
  });

  it('never makes times fall along the trip', async () => {
    const town = await liveTown(LINE, '07:55');
    await town.update({
      trip,
      stopTimeUpdate: [due('A', '08:12'), due('C', '08:14'), due('D', '08:13')],
    });
    expect([...'BCD'].map(town.next)).toEqual(['08:05 > 08:14', '08:10 > 08:14', '08:15 > 08:14']);
  });

  it('reaches a ride, which leaves out a skipped stop', async () => {
    const town = await liveTown(LINE, '07:55');
    const skipped = ['B', 'D'].map((stopId) => ({ stopId, scheduleRelationship: SKIPPED }));
    await town.update({ trip, stopTimeUpdate: [due('A', '08:03'), ...skipped] });
    const day = town.timetable.serviceDay('2027-06-02');
    const leg = town.timetable.rideLeg({ day, trip: 0, boardPosition: 0, alightPosition: 2 }, 'en');
    expect(leg).toMatchObject({
      stopIds: ['tiny:A', 'tiny:C'],
      arriveAt: toIso(posix('08:13') * 1000),
      estimateMadeAt: toIso(town.now()),
      callBeyond: { stopId: 'tiny:E' },
    });
  });
});

describe('finding the trip', () => {
  it("puts an update at 00:10 on yesterday's service", async () => {
    const town = await liveTown('bus 5: A 24:05, B 24:20, C 24:30', '00:10');
    await town.update({ trip, stopTimeUpdate: [due('B', '00:24')] });
    expect(town.next('B')).toBe('00:20 > 00:24');
    expect([...town.timetable.live().days.keys()]).toEqual(['2027-06-01']);
  });

  it('follows start_date, and takes today without one', async () => {
    const town = await liveTown('bus 5: A 21:00, B 21:05', '06:00');
    await town.update({ trip: { ...trip, startDate: '20270603', scheduleRelationship: CANCELED } });
    expect(town.next('A')).toBe('21:00');
    await town.update({ trip: { ...trip, scheduleRelationship: CANCELED } });
    expect(town.next('A')).toBe('21:00 x');
  });

  it('hides a deleted trip', async () => {
    const town = await liveTown(`${LINE}\nbus 5: A 09:00, B 09:05`, '07:55');
    await town.update({ trip: { ...trip, scheduleRelationship: DELETED } });
    expect(town.next('A')).toBe('09:00');
  });

  it('tells the two visits of a loop apart', async () => {
    const town = await liveTown('bus 5: A 08:00, B 08:05, C 08:10, B 08:15, D 08:20', '08:12');
    await town.update({ trip, stopTimeUpdate: [due('B', '08:14'), due('C', '08:19')] });
    expect(town.next('B')).toBe('08:05 > 08:14');
    await town.update({ trip, stopTimeUpdate: [due('B', '08:16'), due('D', '08:21')] });
    expect(town.next('B')).toBe('08:15 > 08:16');
  });

  it('finds a run of frequencies.txt by its start, and guesses at none without', async () => {
    const frequencies = 'trip_id,start_time,end_time,headway_secs\nt1,08:00:00,09:00:00,600';
    const town = await liveTown(LINE, '08:15', { 'frequencies.txt': frequencies });
    await town.update({ trip: { ...trip, startTime: '08:20:00' }, delay: 60 });
    expect(town.next('A')).toBe('08:20 > 08:21');
    await town.update({ trip: { ...trip, scheduleRelationship: CANCELED } });
    expect(town.timetable.live().days.size).toBe(0);
  });

  it('finds a trip by route and start when it has no id', async () => {
    const town = await liveTown(LINE, '07:55');
    const descriptor = {
      routeId: 'bus5',
      directionId: 0,
      startTime: '08:00:00',
      startDate: '20270602',
    };
    await town.update({ trip: descriptor, delay: 60 });
    expect(town.next('A')).toBe('08:00 > 08:01');
  });

  it('ignores unknown and added trips, impossible dates and times hours away', async () => {
    const town = await liveTown(LINE, '07:55');
    await town.update(
      { trip: { tripId: '__proto__' }, delay: 60 },
      { trip: { ...trip, scheduleRelationship: ADDED }, delay: 60 },
      { trip: { ...trip, startDate: '20271399' }, delay: 60 },
      { trip: { ...trip, startDate: 'June 2' }, delay: 60 },
      { trip, stopTimeUpdate: [due('A', '15:00')] },
    );
    expect(town.next('A')).toBe('08:00');
    expect(town.realtime.status().tripUpdates).toMatchObject({
      state: 'unmatched',
      entityCount: 5,
    });
  });
});

describe('as time passes', () => {
  it("an estimate is dated by its trip's timestamp, else the header's", async () => {
    const town = await liveTown(`${LINE}\nbus 5: A 09:00, B 09:05`, '07:55');
    const updates = [
      { trip, delay: 60, timestamp: posix('07:52') },
      { trip: { tripId: 't2' }, delay: 60 },
    ];
    const message = messageAt(
      posix('07:54'),
      updates.map((tripUpdate) => ({ tripUpdate })),
    );
    await town.realtime.receive('tripUpdates', message);
    const arrivals = town.timetable.arrivals('tiny:A', town.now(), 'en');
    expect(arrivals.map(({ estimateMadeAt }) => Date.parse(estimateMadeAt ?? '') / 1000)).toEqual(
      ['07:52', '07:54'].map(posix),
    );
  });

  it('a frozen feed gives way to the timetable, but its cancellations last an hour', async () => {
    const town = await liveTown('bus 5: A 10:00, Z 10:05\nbus 6: B 10:00, Z 10:05', '08:00');
    await town.update(
      { trip, delay: 60 },
      { trip: { tripId: 't2', scheduleRelationship: CANCELED } },
    );
    const editions = new Set<object>();
    const signsAt = (time: string) => {
      town.clock.seconds = posix(time);
      editions.add(town.timetable.live());
      return [town.next('A'), town.next('B'), town.realtime.status().tripUpdates?.state];
    };
    expect(signsAt('08:04')).toEqual(['10:00 > 10:01', '10:00 x', 'live']);
    expect(signsAt('08:06')).toEqual(['10:00', '10:00 x', 'frozen']);
    expect(signsAt('09:01')).toEqual(['10:00', '10:00', 'frozen']);
    expect(editions.size).toBe(3);
  });

  it('an older or misdated message replaces nothing', async () => {
    const town = await liveTown(LINE, '07:55');
    await town.update({ trip, delay: 60 });
    await town.realtime.receive('tripUpdates', messageAt(posix('07:54'), []));
    await town.realtime.receive('tripUpdates', messageAt(posix('09:00'), []));
    expect(town.next('A')).toBe('08:00 > 08:01');
    expect(town.realtime.status().tripUpdates?.problem).toContain('dated in the future');
  });
});

it('a message comes into force only once the very same changes have been prepared for', async () => {
  const town = await liveTown(LINE, '07:55');
  let before: { changes: LiveChanges; sign: string } | undefined;
  const prepareFor = async (changes: LiveChanges) => {
    before = { changes, sign: town.next('A') };
  };
  const realtime = followRealtime(town.timetable, {}, { now: town.now, prepareFor });
  const message = messageAt(posix('07:55'), [{ tripUpdate: { trip, delay: 60 } }]);
  await realtime.receive('tripUpdates', message);
  expect([before?.sign, town.next('A')]).toEqual(['08:00', '08:00 > 08:01']);
  expect(town.timetable.live()).toBe(before?.changes);
});

it('a cancelled trip is not planned', async () => {
  const { timetable, planner } = await sampleCity();
  const nowMs = posix('08:00') * 1000;
  const { stopIds } = timetable.line(timetable.data.lines[0].id, 'en').directions[0];
  const request = { from: { stopId: stopIds[0] }, to: { stopId: stopIds[stopIds.length - 1] } };
  const tripsPlanned = () =>
    planner
      .plan(request, { nowMs, lang: 'en' })
      .flatMap(({ legs }) => legs.flatMap((leg) => (leg.type === 'ride' ? leg.tripId : [])));

  const [tripId] = tripsPlanned();
  const tripUpdate = { trip: { tripId, scheduleRelationship: CANCELED } };
  const realtime = followRealtime(timetable, {}, { now: () => nowMs });
  await realtime.receive('tripUpdates', messageAt(posix('08:00'), [{ tripUpdate }]));
  expect(realtime.status().tripUpdates?.matchedCount).toBe(1);
  expect(tripsPlanned()).not.toContain(tripId);
});
