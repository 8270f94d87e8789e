import { seededChance } from '@transit/core/chance';
import { describe, expect, it } from 'vitest';
import { hasTestData, testDataPath, type TestCity } from '../../__tests__/support/index.ts';
import { flawsIn, inconsistencies } from './support/plan-rules.ts';
import { plannedCity, randomJourneys, type JourneyMix } from './support/random-journeys.ts';
import { rawRideChecker } from './support/raw-feed.ts';
import { differencesAmong, optionsOrNone, referenceJudge } from './support/reference.ts';

const WEDNESDAY = { date: '2025-10-01', originMs: Date.parse('2025-10-01T00:00:00+03:00') };

async function plansIn(name: TestCity, count: number, mix: JourneyMix) {
  const city = await plannedCity(name);
  return randomJourneys(city, seededChance(5), count, mix).map((journey) => ({
    journey,
    options: optionsOrNone(city.planner, journey) ?? [],
  }));
}

describe('the sample town', () => {
  it('has sound plans at every hour, as good as the reference search’s', async () => {
    const city = await plannedCity('sample');
    const mix: JourneyMix = { date: '2027-06-02', hours: [0, 24], isVaried: true };
    const plans = await plansIn('sample', 30, mix);
    expect(plans.filter(({ options }) => options.length).length).toBeGreaterThan(25);
    expect(plans.flatMap(({ journey, options }) => flawsIn(options, journey))).toEqual([]);
    const judge = referenceJudge(city);
    expect(differencesAmong(plans.map(({ journey }) => judge(journey)))).toEqual([]);
  });
});

describe.skipIf(!hasTestData)('Sofia', () => {
  it('gives daytime journeys three sound options, whose rides are in the raw feed', async () => {
    const plans = await plansIn('sofia', 40, { date: WEDNESDAY.date, hours: [9, 17] });
    expect(plans.map(({ options }) => options.length)).toEqual(plans.map(() => 3));
    expect(plans.flatMap(({ journey, options }) => flawsIn(options, journey))).toEqual([]);

    const legs = plans.flatMap(({ options }) => options.flatMap((option) => option.legs));
    const rides = legs.filter((leg) => leg.type === 'ride');
    const isInFeed = rawRideChecker(testDataPath('sofia/gtfs.zip'), rides, WEDNESDAY);
    expect(rides.length).toBeGreaterThan(200);
    expect(rides.filter((ride) => !isInFeed(ride)).map(({ tripId }) => tripId)).toEqual([]);
  });

  it.each(['01:00', '04:30'])('plans across the centre at %s', async (clock) => {
    const { planner } = await plannedCity('sofia');
    const time = `2025-10-01T${clock}:00+03:00`;
    const request = {
      from: { lat: 42.6905, lon: 23.3375 },
      to: { lat: 42.7225, lon: 23.2475 },
      time,
    };
    const options = optionsOrNone(planner, request)!;
    expect(options[0].legs.some(({ type }) => type === 'ride')).toBe(true);
    expect(Date.parse(options[0].arriveAt)).toBeLessThan(Date.parse('2025-10-01T06:00:00+03:00'));
    expect(flawsIn(options, request)).toEqual([]);
  });

  it('agrees with the reference search', async () => {
    const city = await plannedCity('sofia');
    const journeys = randomJourneys(city, seededChance(6), 2, {
      date: WEDNESDAY.date,
      hours: [9, 17],
    });
    expect(differencesAmong(journeys.map(referenceJudge(city)))).toEqual([]);
  });
});

describe.skipIf(!hasTestData)('other cities', () => {
  it.each<[TestCity, string]>([
    ['varna', '2027-06-02'],
    ['monaco', '2026-01-14'],
    ['helsinki', '2022-02-22'],
    ['heidelberg', '2022-09-14'],
  ])('plans in %s', async (name, date) => {
    const plans = await plansIn(name, 20, { date, hours: [9, 17] });
    const riding = plans.filter(({ options }) => options.some(({ legs }) => legs.length > 1));
    expect(riding.length).toBeGreaterThanOrEqual(10);
    const flaws = plans.flatMap(({ journey, options }) =>
      options.flatMap((option) => inconsistencies(option, journey)),
    );
    expect(flaws).toEqual([]);
  });
});
