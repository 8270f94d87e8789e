import { seededChance } from '@transit/core/chance';
import { describe, expect, it } from 'vitest';
import { hasTestData } from '../../server/src/__tests__/support/cities.ts';
import { plannedCity } from '../../server/src/planner/__tests__/support/random-journeys.ts';
import { everyday } from '../guidance/conditions.ts';
import { crossingWarnings } from '../guidance/crossings.ts';
import { faultsOfRide, recordedRides } from '../guidance/recorded-rides.ts';
import { faultsOfTrack, RECORDED_TRACKS } from '../guidance/recorded-tracks.ts';
import {
  correctionsIn,
  exitEarly,
  metroNotices,
  plannedTrips,
  rideThrough,
} from '../guidance/simulated-trips.ts';

describe.skipIf(!hasTestData)('guidance on recordings', () => {
  it('gets the rider ready and off on each of the 37 bus rides', () => {
    const rides = recordedRides();
    expect(rides).toHaveLength(37);
    expect(rides.flatMap(faultsOfRide)).toEqual([]);
  });

  it.each(RECORDED_TRACKS)('invents nothing on %s, taken as %s', async (name, kind) => {
    expect(await faultsOfTrack(name, kind)).toEqual([]);
  });
});

describe.skipIf(!hasTestData)('guidance on simulated Sofia trips', () => {
  it('gives each get-off once and in time, raises no false alarm, and arrives', async () => {
    const chance = seededChance(1);
    const trips = plannedTrips(await plannedCity('sofia'), 1, 12, 'surface');
    const outcomes = trips.map((trip) => rideThrough(trip, everyday(chance)));
    expect(outcomes.flatMap(({ faults }) => faults)).toEqual([]);
    expect(outcomes.flatMap(({ cues }) => correctionsIn(cues))).toEqual([]);
  });

  it('warns of each crossing before its kerb', async () => {
    const chance = seededChance(4);
    const trips = plannedTrips(await plannedCity('sofia'), 4, 8, 'surface');
    const warnings = trips.flatMap((trip) => crossingWarnings(trip, everyday(chance)));
    expect(new Set(warnings)).toEqual(new Set(['in time']));
  });

  it('notices early exits within 45 s', async () => {
    const chance = seededChance(2);
    const trips = plannedTrips(await plannedCity('sofia'), 2, 10, 'surface');
    const heard = trips.flatMap((trip) => exitEarly(trip, everyday(chance), chance)?.heard ?? []);
    expect(heard).toContain('told');
    expect(heard).not.toContain('nothing');
  });

  it('warns before the right metro station', async () => {
    const chance = seededChance(3);
    const trips = plannedTrips(await plannedCity('sofia'), 3, 6, 'metro');
    const notices = trips.flatMap((trip) => metroNotices(trip, everyday(chance)));
    expect(notices.length).toBeGreaterThanOrEqual(6);
    expect(notices).not.toContain(null);
  });
});
