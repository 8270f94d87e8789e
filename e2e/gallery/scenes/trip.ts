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
  /** Follows the trip on until the rider first comes this close to a point. */
  until(point: Point, withinM: number): Promise<Fix>;
  untilTime(timeMs: number): Promise<void>;
  view(state: string): Promise<void>;
}

type TripOptions = Pick<Scene, 'state' | 'passing' | 'position'> & { to?: string };

/** A scene on a real trip. The clock is held for each view, so that all looks show one moment. */
function onTrip(
  { to = POST_OFFICE, ...options }: TripOptions,
  reach: (ride: Ride) => Promise<unknown>,
): Scene {
  return {
    ...options,
    screen: 'Trip',
    movesClock: true,
    async reach(stage, view) {
      const plans = nextPlans(stage);
      await reachOptions(stage, to);
      await stage.press('options.start');
      await stage.see('trip.repeat');
      const [itinerary] = await plans;
      const ahead = fixesAlong(itinerary).filter((_, second) => second % SECONDS_A_FIX === 0);
      const follow = (last: number) => travel(stage, stage.backend, ahead.splice(0, last + 1));
      const holdTime = () => stage.page.evaluate(() => window.fakePhone.holdTime());
      await reach({
        stage,
        itinerary,
        leg: itinerary.legs.find((leg) => leg.type === 'ride') as RideLeg,
        async until(point, withinM) {
          const index = ahead.findIndex((fix) => metresBetween(fix, point) <= withinM);
          const reached = ahead[index];
          await follow(index);
          return reached;
        },
        untilTime: (timeMs) => follow(ahead.findLastIndex(({ time }) => time <= timeMs)),
        view: (state) => holdTime().then(() => view(state)),
      });
      await holdTime();
    },
  };
}

/** Each sheet's state, the button that opens it and its title. */
const SHEETS = [
  ['map', 'trip.walk.openMap', 'trip.walk.map'],
  ['nearby', 'trip.nearby', 'trip.nearby'],
  ['end', 'trip.end', 'trip.endQuestion'],
];

async function walkToStop({ stage, itinerary, leg, until, view }: Ride): Promise<void> {
  const steps = itinerary.legs.flatMap((each) => each.steps);
  await until(steps.filter(({ kind }) => kind !== 'straight')[0], 20);
  await view('walk');
  for (const [state, button, title] of SHEETS) {
    await stage.press(button);
    await stage.page.getByRole('dialog', { name: stage.t(title) }).waitFor();
    await view(state);
    await stage.press('common.close');
  }
  await until(leg.calls[0], 12);
  await stage.see('trip.wait.at');
}

async function rideToDoor({ stage, leg, until, untilTime, view }: Ride): Promise<void> {
  const [previous, exit] = leg.calls.slice(-2);
  await until(leg.calls[1], 200);
  await stage.see('trip.ride.stops');
  await view('ride');
  await until(previous, 100);
  await stage.see('trip.ride.getReady');
  await view('get-ready');
  await until(exit, 200);
  await view('get-off');
  await untilTime(Infinity);
  await stage.see('trip.arrival.elapsed');
}

async function leaveEarly({ stage, leg, until }: Ride): Promise<void> {
  const left = await until(leg.calls[1], 30);
  const walk = Array.from({ length: 60 }, (_, second) => ({
    ...movedBy(left, second * 0.9, second * 0.9),
    time: left.time + (second + 1) * 1000,
    speed: 1.3,
    course: 45,
  }));
  await travel(stage, stage.backend, walk);
  await stage.page.getByRole('button', { name: /still on board|Още/ }).waitFor();
}

async function rideUnderground({ stage, leg, untilTime, view }: Ride): Promise<void> {
  const departsMs = Date.parse(leg.departAt);
  await untilTime(departsMs - 20_000);
  await stage.page.evaluate((timeMs) => window.fakePhone.setTime(timeMs), departsMs);
  await stage.page.getByRole('button', { name: /on board|Качих се/ }).click();
  await stage.see('trip.ride.correct');
  await view('metro');
  await stage.press('trip.ride.correct');
  await stage.see('trip.ride.whichStation');
}

export const TRIP_SCENES: Scene[] = [
  onTrip({ state: 'wait', passing: ['walk', ...SHEETS.map(([state]) => state)] }, walkToStop),
  onTrip({ state: 'arrival', passing: ['ride', 'get-ready', 'get-off'] }, rideToDoor),
  onTrip({ state: 'early-exit' }, leaveEarly),
  onTrip(
    { state: 'stations', passing: ['metro'], to: LONG_STATION, position: BY_WEST_STATION },
    rideUnderground,
  ),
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
];
