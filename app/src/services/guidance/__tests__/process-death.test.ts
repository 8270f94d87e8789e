import { HOUR_MS } from '@transit/core/time';
import { phone } from '@/services/device/__tests__/phone';
import {
  EXIT_EAST_M,
  heard,
  LINE_NORTH_M,
  rider,
  settle,
  startAndLock,
  STOP_GAP_M,
} from './journey';

const PROGRESS = 'cache/trip/progress.json';

/** Kills the process, and loads the bundle afresh with no screen, as the system does for a fix. */
async function relaunch() {
  phone.killProcess();
  // Clearing the timers also winds the fake clock back.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  jest.resetModules();
  jest.requireActual('@/services/backend/__tests__/stand-in');
  jest.requireActual('../entry');
  await settle();
  return jest.requireActual<typeof import('..')>('..');
}

async function startAfresh() {
  phone.reset();
  rider.reset();
  await startAndLock((await relaunch()).startTrip);
}

beforeAll(() => jest.useFakeTimers());

it('says and sends the same, once each, however often the process dies on the way', async () => {
  async function travel(onTheWay: () => Promise<unknown>) {
    await startAfresh();
    await rider.walkTo([0, 130]);
    await onTheWay();
    await rider.reachStop();
    await onTheWay();
    await rider.rideTo(EXIT_EAST_M - STOP_GAP_M - 50);
    await onTheWay();
    await rider.rideTo(EXIT_EAST_M);
    await rider.stand(3);
    await rider.walkTo([EXIT_EAST_M, LINE_NORTH_M + 15]);
    await onTheWay();
    await rider.walkTo([EXIT_EAST_M, 400]);
    return { spoken: phone.spoken, shown: phone.shown.map(({ content }) => content.body) };
  }
  const unbroken = await travel(settle);
  expect(unbroken.spoken.at(-1)).toMatch(/arrived/);
  expect(await travel(relaunch)).toEqual(unbroken);
});

it('says again a warning that died in mid-sentence, and takes back "guidance has stopped"', async () => {
  await startAfresh();
  await rider.walkTo([0, 115]);
  phone.speechMode = 'held';
  await rider.walkTo([0, 125]);
  expect(phone.speaking?.text).toMatch(/^Crossing ahead/);
  Object.assign(phone, { spoken: [], speechMode: 'instant' });
  phone.inTray.add('trip:signalLost');
  await relaunch();
  await rider.walkTo([0, 135]);
  expect(phone.inTray).not.toContain('trip:signalLost');
  expect(heard(/^Crossing ahead/)).toHaveLength(1);
});

it.each([
  ['torn', (text: string) => text.slice(0, 200)],
  ['from a newer version', (text: string) => text.replace('{"version":1', '{"version":2')],
])('sets aside a trip that is %s, tells the rider and stops its task', async (_how, spoil) => {
  await startAfresh();
  const spoilt = spoil(phone.files.get(PROGRESS) ?? '');
  phone.files.set(PROGRESS, spoilt);
  await relaunch();
  expect(phone.files.has(PROGRESS)).toBe(false);
  expect([...phone.files.values()]).toContain(spoilt);
  expect(phone.shown.at(-1)?.content.title).toBe('Guidance has stopped');
  expect(phone.spoken.at(-1)).toMatch(/could not be resumed/);
  expect([phone.runningTasks.size, phone.pending.size]).toEqual([0, 0]);
});

it('tells the rider when a trip’s files are gone, but not after a trip that ended', async () => {
  const lost = () => heard(/could not be resumed/);
  await startAfresh();
  phone.files.clear();
  await relaunch();
  expect([lost().length, phone.runningTasks.size]).toEqual([1, 0]);
  await startAfresh();
  (await relaunch()).send({ type: 'end' });
  await settle();
  await relaunch();
  expect(lost()).toEqual([]);
});

it('keeps a task that Android woke with no window open until its sentence has ended', async () => {
  await startAfresh();
  await rider.walkTo([0, 118]);
  await relaunch();
  jest.requireActual<typeof import('react-native')>('react-native').Platform.OS = 'android';
  phone.speechMode = 'held';
  const taskEnded = jest.fn();
  const walk = rider.walkTo([0, 125]).then(taskEnded);
  await settle(3000);
  expect(phone.speaking?.text).toMatch(/^Crossing ahead/);
  expect(taskEnded).not.toHaveBeenCalled();
  phone.finishSentence();
  await walk;
});

it('forgets yesterday’s trip without a word', async () => {
  await startAfresh();
  phone.spoken = [];
  jest.setSystemTime(Date.now() + 20 * HOUR_MS);
  await relaunch();
  expect([phone.spoken.length, phone.files.size, phone.runningTasks.size]).toEqual([0, 0, 0]);
});
