import type { Mode, WalkStep } from '@transit/core/model';
import { MINUTE_MS } from '@transit/core/time';
import { Platform } from 'react-native';
import { fixed, standIn } from '@/services/backend/__tests__/stand-in';
import { move, rest, shake } from '@/services/device/__tests__/hand';
import { phone } from '@/services/device/__tests__/phone';
import { androidRhythm } from '@/services/device/vibration-patterns';
import { changeSettings } from '@/stores/settings';
import { useTrip } from '@/stores/trip';
import { send, startTrip } from '..';
import { setUpNotices } from '../trip-notices';
import './fresh-trip';
import {
  at,
  CROSSING_NORTH_M,
  EXIT_EAST_M,
  heard,
  itineraryBy,
  LINE_NORTH_M,
  rider,
  settle,
  startAndLock,
  STOP_GAP_M,
  walkLeg,
} from './journey';

const NEAREST_STOP = 'Fountain';

const view = () => useTrip.getState().trip?.view;
const shownOn = (channel: string) =>
  phone.shown.filter(({ content }) => content.data?.channel === channel);
const asked = (path: string) => standIn.requests.filter((request) => request.path === path);

async function startAndBoard(mode?: Mode): Promise<void> {
  await startAndLock(startTrip, mode);
  await rider.reachStop();
  phone.spoken = [];
}

beforeEach(() => {
  const stop = { name: NEAREST_STOP, distanceM: 80, fromStreet: 'Pine Street' };
  standIn.override('/stops/nearby', { status: 200, body: [{ ...fixed.stops[0], ...stop }] });
});
afterEach(() => jest.restoreAllMocks());

it('acceptance check 4: 25 m before a crossing, with the screen locked, says "Crossing ahead"', async () => {
  await startAndLock(startTrip);
  await rider.walkTo([0, CROSSING_NORTH_M - 40]);
  expect(heard(/^Crossing ahead/)).toEqual([]);
  await rider.walkTo([0, CROSSING_NORTH_M - 25]);
  expect(heard(/^Crossing ahead/)).toEqual([expect.stringContaining('Oak Street')]);
  expect(phone.vibrations).toContain('buzz');
  expect(phone.shown.at(-1)?.content.body).toMatch(/^Crossing ahead/);
});

it('acceptance check 5: within 150 m of the next stop, says its name once', async () => {
  await startAndBoard();
  await rider.rideTo(STOP_GAP_M - 170);
  phone.spoken = [];
  await rider.rideTo(STOP_GAP_M - 140);
  expect(heard(/Market/)).toHaveLength(1);
  await rider.rideTo(STOP_GAP_M);
  await rider.stand(20);
  await rider.rideTo(STOP_GAP_M + 200);
  expect(heard(/Market/)).toHaveLength(1);
});

it('acceptance check 6: getting off 400 m before the stop gives the early-exit message', async () => {
  await startAndBoard();
  await rider.rideTo(EXIT_EAST_M - 2 * STOP_GAP_M);
  await rider.rideTo(EXIT_EAST_M - 400);
  await rider.walkTo([EXIT_EAST_M - 400, LINE_NORTH_M + 55]);
  expect(heard(/You left before your stop/)).toEqual([
    expect.stringContaining('You left before your stop; it is 400 metres away'),
  ]);
  expect(view()?.problem?.actions[0]?.type).toBe('walkToStop');
});

describe('acceptance check 8: two shakes within 2 s say where the rider is once', () => {
  const nearest = new RegExp(NEAREST_STOP);

  async function shakeTwice() {
    rest(4000);
    shake();
    await settle();
    rest(400);
    shake();
    await settle();
  }

  it('outside a trip', async () => {
    await shakeTwice();
    expect(phone.spoken).toEqual([expect.stringMatching(nearest)]);
    expect(phone.spoken[0]).toContain('Pine Street');
  });

  it('on a trip, with the next instruction', async () => {
    await startAndLock(startTrip);
    await rider.walkTo([0, 60]);
    phone.spoken = [];
    await shakeTwice();
    expect(phone.spoken).toEqual([expect.stringMatching(nearest)]);
    expect(phone.spoken[0]).toMatch(/cross/i);
  });

  it('and not at all with the setting off', async () => {
    await changeSettings({ shake: false });
    await shakeTwice();
    expect(phone.spoken).toEqual([]);
  });
});

describe('a trip with the phone locked', () => {
  it('asks for every fix, and for no pause while the rider waits', async () => {
    await startAndLock(startTrip);
    expect([...phone.runningTasks.values()]).toMatchObject([
      {
        accuracy: 6,
        distanceInterval: 0,
        timeInterval: 1000,
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: { notificationTitle: 'Guiding your trip' },
      },
    ]);
  });

  it('arrives with no connection, and leaves no task, alarm or position behind', async () => {
    standIn.mode = 'error';
    await startAndBoard();
    expect(phone.files.size).toBeGreaterThan(0);
    await rider.finish();
    await settle();
    expect(view()?.status).toBe('arrived');
    expect(phone.spoken.at(-1)).toMatch(/arrived.*Library/);
    expect([phone.files.size, phone.runningTasks.size, phone.pending.size]).toEqual([0, 0, 0]);
    expect(phone.inTray.size).toBeLessThanOrEqual(1);
  });

  it('sends act-now alerts on loud vibrating channels, and progress on a quiet one', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    setUpNotices();
    await startAndBoard();
    await rider.rideTo(EXIT_EAST_M - 200);
    const channelOf = (name: string) =>
      phone.channels.get(shownOn(name)[0]?.trigger.channelId ?? '');
    expect(channelOf('getReady')).toMatchObject({ importance: 6, enableVibrate: true });
    expect(channelOf('getOff')).toMatchObject({ importance: 6, enableVibrate: true });
    expect(channelOf('getOff')?.vibrationPattern).not.toEqual(
      channelOf('getReady')?.vibrationPattern,
    );
    expect(channelOf('progress')).toMatchObject({ importance: 4, enableVibrate: false });
    expect(shownOn('getOff')).toMatchObject([{ content: { interruptionLevel: 'timeSensitive' } }]);
  });

  it('gives the pattern of a crossing when a turn is warned of at the same fix', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const steps: WalkStep[] = [
      { ...at([0, 5]), kind: 'crossing', atM: 5, instruction: '' },
      { ...at([0, 25]), kind: 'turn', turn: 'left', atM: 25, instruction: '' },
    ];
    const legs = [walkLeg([0, 0], [0, 200], 'Library', steps)];
    await startAndLock((itinerary) => startTrip({ ...itinerary, legs }));
    await rider.stand(1);
    expect(heard(/^(Crossing|Turn) ahead/)).toHaveLength(2);
    expect(phone.vibrations).toEqual([androidRhythm('crossing')]);
  });

  it('still alerts, without a buzz, when vibration is turned off', async () => {
    await changeSettings({ vibration: false });
    await startAndBoard();
    await rider.rideTo(EXIT_EAST_M - 200);
    expect(phone.vibrations).toEqual([]);
    expect(shownOn('still').at(-1)?.content.body).toMatch(/^Get off/);
  });

  it('vibrates and notifies when speech is dead, and says that it is', async () => {
    phone.speechMode = 'broken';
    await startAndBoard();
    await rider.rideTo(EXIT_EAST_M - 320);
    phone.vibrations = [];
    await rider.rideTo(EXIT_EAST_M - 280);
    expect(phone.vibrations).not.toEqual([]);
    expect(shownOn('getOff')).toHaveLength(1);
    expect(shownOn('problem').map(({ content }) => content.title)).toEqual([
      'Speech is not working',
    ]);
    phone.isScreenReaderOn = true;
    const [request] = shownOn('problem');
    expect(await phone.process.inFront?.handleNotification({ request: request! })).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
    phone.speechMode = 'instant';
    await rider.rideTo(EXIT_EAST_M);
    await rider.stand(3);
    expect(phone.inTray).not.toContain('trip:failure');
  });

  it('vibrates during a phone call, and afterwards says the current instruction', async () => {
    await startAndBoard();
    await rider.rideTo(300);
    phone.isOnCall = true;
    Object.assign(phone, { spoken: [], vibrations: [] });
    await rider.rideTo(STOP_GAP_M + 200);
    expect(phone.spoken).toEqual([]);
    expect(phone.vibrations).not.toEqual([]);
    phone.isOnCall = false;
    await rider.rideTo(STOP_GAP_M + 250);
    expect(phone.spoken).toEqual([expect.stringMatching(/3 stops/)]);
  });

  it('takes a call that begins in mid-sentence for a call, not for dead speech', async () => {
    await startAndLock(startTrip);
    await rider.walkTo([0, 115]);
    phone.speechMode = 'held';
    await rider.walkTo([0, 123]);
    phone.isOnCall = true;
    await rider.stand(20);
    Object.assign(phone, { isOnCall: false, speechMode: 'instant', spoken: [] });
    await rider.stand(2);
    expect(shownOn('problem')).toEqual([]);
    expect(phone.spoken).toEqual([expect.stringMatching(/cross/i)]);
    expect(phone.isAudioActive).toBe(false);
  });

  it('says that location was switched off, until fixes come again', async () => {
    await startAndLock(startTrip);
    await rider.walkTo([0, 20]);
    phone.isLocationSwitchedOn = false;
    await settle(MINUTE_MS);
    expect(heard(/^Location is off/)).toHaveLength(1);
    phone.isLocationSwitchedOn = true;
    await rider.walkTo([0, 22]);
    expect(useTrip.getState().hindrances.noLocation).toBe(false);
  });

  it('drops what was still waiting to be said about a leg that has ended', async () => {
    await startAndLock(startTrip);
    await rider.walkTo([0, 100]);
    Object.assign(phone, { spoken: [], speechMode: 'held' });
    send({ type: 'whereAmI' });
    await settle();
    send({ type: 'repeat' });
    send({ type: 'imHere' });
    phone.speechMode = 'instant';
    phone.finishSentence();
    await settle();
    expect(phone.spoken.slice(1).join()).toMatch(/Bus 7/i);
    expect(phone.spoken.slice(1).join()).not.toMatch(/cross/i);
  });

  it('answers Repeat and Where am I from a notification', async () => {
    await startAndLock(startTrip);
    await rider.walkTo([0, 20]);
    const actions = phone.categories.get(String(phone.shown.at(-1)?.content.categoryIdentifier));
    expect(actions?.map(({ buttonTitle }) => buttonTitle)).toEqual(['Repeat', 'Where am I']);
    phone.spoken = [];
    for (const { identifier } of actions ?? []) {
      phone.pressNotificationAction(identifier);
      await settle();
    }
    expect(phone.spoken).toEqual([
      expect.stringContaining('Linden'),
      expect.stringContaining(NEAREST_STOP),
    ]);
  });

  it('leaves the metro’s alerts with the system, to ring if no code runs', async () => {
    await startAndBoard('metro');
    send({ type: 'imOnBoard' });
    await settle();
    const ringsAt = (channel: string) =>
      [...phone.pending.values()].find(({ content }) => content.data?.channel === channel)?.trigger
        .date ?? NaN;
    expect(ringsAt('getReady')).toBeLessThan(ringsAt('getOff'));
    expect(ringsAt('getOff')).toBeLessThan(Date.parse(itineraryBy().legs[1]?.arriveAt ?? ''));
  });

  it('keeps "guidance has stopped" just ahead of it, except while paused', async () => {
    await startAndLock(startTrip);
    for (const north of [10, 250]) {
      await rider.walkTo([0, north]);
      const [watchdog, ...others] = phone.pending.values();
      expect(others).toEqual([]);
      expect(watchdog?.trigger.date).toBeGreaterThan(Date.now());
      expect(watchdog?.trigger.date).toBeLessThan(Date.now() + 5 * MINUTE_MS);
    }
    send({ type: 'pause' });
    await settle();
    expect([phone.pending.size, phone.runningTasks.size]).toEqual([0, 1]);
  });

  it('takes an alert out of the notification list when its leg ends', async () => {
    await startAndLock(startTrip);
    await rider.walkTo([0, CROSSING_NORTH_M]);
    expect([...phone.inTray]).toEqual(['trip:progress', 'trip:crossing']);
    await rider.reachStop();
    expect([...phone.inTray]).toEqual(['trip:progress']);
  });

  it('carries on after a location error that has no data', async () => {
    await startAndLock(startTrip);
    await phone.deliver(null);
    await rider.walkTo([0, 130]);
    expect(heard(/^Crossing ahead/)).toHaveLength(1);
  });

  it('fetches one new walk for a rider who leaves the path', async () => {
    standIn.override('/walk', {
      status: 200,
      body: walkLeg([45, 50], [0, LINE_NORTH_M], 'Linden'),
    });
    await startAndLock(startTrip);
    await rider.walkTo([0, 50]);
    await rider.walkTo([48, 50]);
    await settle();
    expect(asked('/walk')).toHaveLength(1);
    expect(useTrip.getState().trip?.itinerary.legs[0]?.steps).toEqual([]);
  });

  it('keeps the option that the rider chose when it plans again', async () => {
    const plans = (['fastest', 'fewerTransfers', 'lessWalking'] as const).map((option) => ({
      ...itineraryBy(),
      option,
      legs: [walkLeg([0, LINE_NORTH_M], [0, 900], option)],
    }));
    standIn.override('/plan', { status: 200, body: plans });
    await startAndBoard();
    await rider.stand(10 * 60);
    expect(view()?.problem?.kind).toBe('missedVehicle');
    send({ type: 'findNewPlan' });
    await settle();
    expect(useTrip.getState().trip?.itinerary.legs.at(-1)?.toName).toBe('lessWalking');
  });

  it('goes on, and shows it, when the trip cannot be saved', async () => {
    await startAndLock(startTrip);
    phone.isDiskFull = true;
    await rider.walkTo([0, 130]);
    expect(heard(/^Crossing ahead/)).toHaveLength(1);
    expect(useTrip.getState().hindrances.unsaved).toBe(true);
  });

  it('counts what happened, with no position, for a rider who allows it', async () => {
    await changeSettings({ diagnostics: true });
    await startAndLock(startTrip);
    send({ type: 'end' });
    await settle(MINUTE_MS);
    expect(asked('/diagnostics')).toMatchObject([
      { body: { counts: { tripStarted: 1, tripEnded: 1 } } },
    ]);
  });
});

it('turns the direction with the compass, only while the app is open', async () => {
  await startTrip(itineraryBy());
  await rider.stand(2);
  move(1000, () => ({ x: 0, y: 0, z: -1 }));
  const facingEast = { x: -24, y: 0, z: -41, timestamp: 0 };
  phone.process.magnetometer.forEach((listener) => listener(facingEast));
  expect(view()?.card).toMatchObject({ direction: 'left' });
  phone.setAppState('background');
  expect(view()?.card).toMatchObject({ direction: null });
  expect(phone.process.magnetometer.size).toBe(0);
});

describe('Start', () => {
  it('says that warnings need precise location', async () => {
    phone.location.isPrecise = false;
    await startAndLock(startTrip);
    expect(heard(/Precise location is off/)).toHaveLength(1);
  });

  it('says that there is no Bulgarian voice, and guides in English', async () => {
    phone.voices = phone.voices.filter(({ language }) => language !== 'bg-BG');
    await changeSettings({ language: 'bg' });
    await startAndLock(startTrip);
    await rider.walkTo([0, 130]);
    expect(phone.spoken[0]).toMatch(/no Bulgarian voice/);
    expect(heard(/^Crossing ahead/)).toHaveLength(1);
    expect(useTrip.getState().lastWords).toMatch(/[а-я]/);
  });

  it('keeps location on for a trip that starts while the last one is saying goodbye', async () => {
    await startTrip(itineraryBy());
    phone.speechMode = 'held';
    send({ type: 'end' });
    await settle();
    await startTrip(itineraryBy('tram'));
    await settle();
    expect(phone.runningTasks.size).toBe(1);
  });

  it('leaves the running trip alone when location will not start', async () => {
    await startTrip(itineraryBy());
    const running = useTrip.getState().trip?.id;
    phone.isLocationSwitchedOn = false;
    expect(await startTrip(itineraryBy('tram'))).toBe(false);
    expect(useTrip.getState().trip?.id).toBe(running);
  });
});
