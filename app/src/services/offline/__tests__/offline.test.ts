import AsyncStorage from '@react-native-async-storage/async-storage';
import { arrivalSchema, stopSchema } from '@transit/core/model';
import { cityTime, DAY_MS, MINUTE_MS, toIso } from '@transit/core/time';
import { packWeek } from '@transit/core/week';
import { fault, fixed, standIn } from '@/services/backend/__tests__/stand-in';
import { arrivalsInCopy, byHour, statusOf } from '@/services/departures';
import { freshInstall, MORNING_MS } from '@/stores/__tests__/rider';
import { deleteSaved, saveStop, useSaved } from '@/stores/saved';
import { changeSettings } from '@/stores/settings';
import { readStopCopy, refreshOfflineCopies } from '..';
import { MAX_TOTAL_CHARACTERS } from '../refresh';

const market = stopSchema.parse(fixed.stops[0]);
const tram = arrivalSchema.parse(fixed.arrivals[0]);
const { utcOffsets } = fixed.city;
const tramAt = (scheduledAt: string) => ({ ...tram, scheduledAt, estimatedAt: null });
const lastDayKept = async () => (await readStopCopy(market.id))?.week.dates.at(-1);

beforeEach(async () => {
  await freshInstall();
  await saveStop(market);
  await refreshOfflineCopies();
  standIn.requests = [];
});

test('a saved stop’s week is fetched again only once it is old or in the wrong language', async () => {
  await refreshOfflineCopies();
  expect(standIn.requests).toEqual([]);
  expect(await lastDayKept()).toBe('2027-01-13');

  jest.setSystemTime(MORNING_MS + DAY_MS);
  await refreshOfflineCopies();
  expect(await lastDayKept()).toBe('2027-01-14');

  await changeSettings({ language: 'bg' });
  await refreshOfflineCopies();
  expect(standIn.requests.at(-1)?.query).toEqual({ lang: 'bg' });
});

test('with no connection the old copy stays, and no more stops are tried', async () => {
  await saveStop({ ...market, id: 'stand-in:102' });
  jest.setSystemTime(MORNING_MS + DAY_MS);
  standIn.mode = 'error';
  await refreshOfflineCopies();
  expect(await lastDayKept()).toBe('2027-01-13');
  expect(standIn.requests.filter(({ path }) => path.includes('102'))).toEqual([]);
});

test('the copy goes when the stop is deleted', async () => {
  await deleteSaved(useSaved.getState().savedItems[0]?.id ?? '');
  await refreshOfflineCopies();
  expect(await readStopCopy(market.id)).toBeNull();
});

test('the copy goes when the stop leaves the feed, and the saved item stays', async () => {
  jest.setSystemTime(MORNING_MS + DAY_MS);
  standIn.override(`/stops/${market.id}`, fault(404, 'unknownStop'));
  await refreshOfflineCopies();
  expect(await readStopCopy(market.id)).toBeNull();
  expect(useSaved.getState().savedItems).toHaveLength(1);
});

test('copies never take the room that saved items need', async () => {
  for (let index = 0; index < 8; index++) {
    const id = `stand-in:big-${index}`;
    standIn.override(`/stops/${id}`, {
      status: 200,
      body: { ...market, id, name: 'x'.repeat(400_000) },
    });
    standIn.override(`/stops/${id}/week`, { status: 200, body: { dates: [], runs: [] } });
    await saveStop({ ...market, id });
  }
  await refreshOfflineCopies();
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored.map(([, text]) => text).join('').length).toBeLessThan(MAX_TOTAL_CHARACTERS);
  expect(await readStopCopy('stand-in:big-3')).not.toBeNull();
});

test('at 00:10 the copy lists yesterday’s 24:20, and past its week it lists nothing', () => {
  const span = { firstDate: '2027-01-01', lastDate: '2027-12-31' };
  const week = packWeek([tram.lineId], '2027-01-06', span, (_, date) => [
    tramAt(`${date}T22:20:00Z`),
  ]);
  const tenPastMidnight = Date.parse('2027-01-05T22:10:00Z');
  const [first] = arrivalsInCopy({ stop: market, week }, tenPastMidnight, utcOffsets) ?? [];
  expect(first?.scheduledAt).toBe('2027-01-05T22:20:00.000Z');
  expect(
    arrivalsInCopy({ stop: market, week }, MORNING_MS + 8 * DAY_MS, utcOffsets),
  ).toBeUndefined();
});

test('an estimate is stale once it is more than two minutes old', () => {
  const madeAgo = (ms: number) =>
    statusOf({ ...tram, estimateMadeAt: toIso(MORNING_MS - ms) }, MORNING_MS);
  expect([madeAgo(2 * MINUTE_MS), madeAgo(2 * MINUTE_MS + 1)]).toEqual(['live', 'stale']);
});

test('the hour that autumn repeats is two rows of the timetable', () => {
  const times = ['2027-10-31T00:30:00Z', '2027-10-31T01:10:00Z'];
  expect(times.map((time) => cityTime(Date.parse(time), utcOffsets))).toEqual(['03:30', '03:10']);
  expect(byHour(times.map(tramAt), utcOffsets).map(({ clock }) => clock)).toEqual(['03', '03']);
});
