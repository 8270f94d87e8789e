import { metresBetween, movedBy } from '@transit/core/geo';
import type { Fix } from '@transit/core/guidance';
import type { Itinerary, Point, RideLeg } from '@transit/core/model';
import { pointAt } from '../../../server/src/sample/town-plan.ts';
import { fixesAlong, nextPlans, travel } from '../../support/index.ts';
import type { Scene, Stage } from '../scene.ts';
import { reachDetails, reachOptions } from './plan.ts';

const SECONDS_A_FIX = 3;
const POST_OFFICE = 'Пощата';
const LONG_STATION = 'Интер Експо';
const BY_WEST_STATION = pointAt([-1800, 60]);

interface Ride {
  stage: Stage;
  itinerary: Itinerary;
  leg: RideLeg;
  /** Follows the trip from its start until the rider first comes this close to a point. */
  until(point: Point, withinM: number): Promise<Fix>;
  untilTime(timeMs: number): Promise<void>;
}

/** A scene on a real trip. The clock is then held, so that every look shows the same moment. */
function onTrip(
  state: string,
  reach: (ride: Ride) => Promise<unknown>,
  { to = POST_OFFICE, ...options }: Pick<Scene, 'position' | 'accuracy'> & { to?: string } = {},
): Scene {
  return {
    ...options,
    screen: 'Trip',
    state,
    movesClock: true,
    async reach(stage) {
      const plans = nextPlans(stage);
      await reachOptions(stage, to);
      await stage.press('options.start');
      await stage.see('trip.repeat');
      const [itinerary] = await plans;
      const fixes = fixesAlong(itinerary).filter((_, second) => second % SECONDS_A_FIX === 0);
      const follow = (count: number) => travel(stage, stage.backend, fixes.slice(0, count));
      await reach({
        stage,
        itinerary,
        leg: itinerary.legs.find((leg) => leg.type === 'ride') as RideLeg,
        async until(point, withinM) {
          const index = fixes.findIndex((fix) => metresBetween(fix, point) <= withinM);
          await follow(index + 1);
          return fixes[index];
        },
        untilTime: (timeMs) => follow(fixes.findLastIndex(({ time }) => time <= timeMs) + 1),
      });
      await stage.page.evaluate(() => {
        const heldMs = Date.now();
        setInterval(() => window.fakePhone.setTime(heldMs), 100);
      });
    },
  };
}

const opening = (state: string, control: string, shows: string) =>
  onTrip(state, async ({ stage }) => {
    await stage.press(control);
    await stage.page.getByRole('dialog', { name: stage.t(shows) }).waitFor();
  });

async function underground({ stage, leg, untilTime }: Ride): Promise<void> {
  const departsMs = Date.parse(leg.departAt);
  await untilTime(departsMs - 20_000);
  await stage.page.evaluate((timeMs) => window.fakePhone.setTime(timeMs), departsMs);
  await stage.page.getByRole('button', { name: /on board|Качих се/ }).click();
  await stage.see('trip.ride.correct');
}

const METRO = { to: LONG_STATION, position: BY_WEST_STATION };

export const TRIP_SCENES: Scene[] = [
  { screen: 'Trip', state: 'empty', path: '/trip', reach: ({ see }) => see('trip.none') },
  {
    screen: 'Options',
    state: 'cannot-guide',
    position: null,
    path: '/',
    async reach(stage) {
      await stage.press('plan.example');
      await stage.press('options.start');
      await stage.see('trip.starting.deniedBody');
    },
  },
  {
    screen: 'Trip',
    state: 'practice-paused',
    async reach(stage) {
      await reachDetails(stage, POST_OFFICE);
      await stage.press('details.practise');
      await stage.press('trip.pause');
      await stage.see('trip.pausedBody');
    },
  },
  onTrip('walk', ({ itinerary: { legs }, until }) => {
    const [first] = legs.flatMap(({ steps }) => steps).filter(({ kind }) => kind !== 'straight');
    return until(first, 20);
  }),
  opening('map', 'trip.walk.openMap', 'trip.walk.map'),
  opening('nearby', 'trip.nearby', 'trip.nearby'),
  opening('end', 'trip.end', 'trip.endQuestion'),
  onTrip('wait', async ({ stage, leg, until }) => {
    await until(leg.calls[0], 12);
    await stage.see('trip.wait.at');
  }),
  onTrip('ride', async ({ stage, leg, until }) => {
    await until(leg.calls[1], 200);
    await stage.see('trip.ride.stops');
  }),
  onTrip('get-off', ({ leg, until }) => until(leg.calls[leg.calls.length - 1], 200)),
  onTrip('early-exit', async ({ stage, leg, until }) => {
    const left = await until(leg.calls[1], 30);
    const walk = Array.from({ length: 60 }, (_, second) => ({
      ...movedBy(left, second * 0.9, second * 0.9),
      time: left.time + (second + 1) * 1000,
      speed: 1.3,
      course: 45,
    }));
    await travel(stage, stage.backend, walk);
    await stage.page.getByRole('button', { name: /still on board|Още/ }).waitFor();
  }),
  onTrip('metro', underground, METRO),
  onTrip(
    'stations',
    async (ride) => {
      await underground(ride);
      await ride.stage.press('trip.ride.correct');
      await ride.stage.see('trip.ride.whichStation');
    },
    METRO,
  ),
  onTrip('arrival', async ({ stage, untilTime }) => {
    await untilTime(Infinity);
    await stage.see('trip.arrival.elapsed');
  }),
];
