import { arrivalSchema, citySchema, stopSchema } from '@transit/core/model';
import { DAY_MS, MINUTE_MS, toIso } from '@transit/core/time';
import { fault, fixed, standIn } from '@/services/backend/__tests__/stand-in';
import { phone } from '@/services/device/__tests__/phone';
import { freshInstall, MORNING_MS } from '@/stores/__tests__/rider';
import { storedCities } from '@/stores/cities';
import { useReminders } from '@/stores/reminders';
import { changeSettings } from '@/stores/settings';
import {
  cancelReminder,
  leaveAtMs,
  MAX_PENDING_REMINDERS,
  reconcileReminders,
  setReminder,
  walkMinutesTo,
} from '..';

const market = stopSchema.parse(fixed.stops[0]);
const after = (minutes: number) => MORNING_MS + minutes * MINUTE_MS;
const tramAt = (scheduled: number, estimated?: number) => ({
  ...arrivalSchema.parse(fixed.arrivals[0]),
  scheduledAt: toIso(after(scheduled)),
  estimatedAt: estimated === undefined ? null : toIso(after(estimated)),
});
const pendingTimes = () => [...phone.pending.values()].map(({ trigger }) => trigger.date);
const listed = () => useReminders.getState().reminders;

beforeEach(async () => {
  await freshInstall();
  storedCities.store.setState({ cities: [citySchema.parse(fixed.city)] });
});

test.each([
  ['on schedule', undefined, 23],
  ['six minutes late, which it may make up', 36, 23],
  ['running early', 28, 21],
])('with a 5 minute walk to an 08:30 tram that is %s', (_, estimated, leaveMinute) => {
  expect(leaveAtMs(tramAt(30, estimated), 5)).toBe(after(leaveMinute));
});

test('a reminder is one notification, however often it is asked for, until it is cancelled', async () => {
  await Promise.all([setReminder(market, tramAt(30), 5), setReminder(market, tramAt(30), 5)]);
  expect(pendingTimes()).toEqual([after(23)]);
  expect([...phone.pending.values()][0]?.content).toMatchObject({
    title: 'Time to leave',
    body: 'Tram 5 to Station, scheduled at 08:30 from Market',
  });

  await Promise.all([reconcileReminders(), ...listed().map(cancelReminder), reconcileReminders()]);
  expect(pendingTimes()).toEqual([]);
  expect(listed()).toMatchObject([{ state: 'cancelled' }]);
});

test('a reminder whose time is now or has passed is refused', async () => {
  expect(await setReminder(market, tramAt(7), 5)).toBe('past');
  expect(listed()).toEqual([]);
});

test('a reminder that could not be shown is refused', async () => {
  Object.assign(phone, { notificationStatus: 'denied', grantsWhenAsked: false });
  expect(await setReminder(market, tramAt(30), 5)).toBe('notAllowed');
  expect(listed()).toEqual([]);
});

test('reminders stop short of the 64 notifications that iOS keeps', async () => {
  const outcomes = [];
  for (let minute = 30; minute < 100; minute++)
    outcomes.push(await setReminder(market, tramAt(minute), 5));
  expect(outcomes.indexOf('tooMany')).toBe(MAX_PENDING_REMINDERS);
  expect(phone.pending.size).toBeLessThan(64);
});

test('after a restart, waiting reminders are scheduled again and past ones are not', async () => {
  await setReminder(market, tramAt(10), 5);
  await setReminder(market, tramAt(30), 5);
  phone.pending.clear();
  jest.setSystemTime(after(5));
  await reconcileReminders();
  expect(pendingTimes()).toEqual([after(23)]);
  expect(phone.shown).toEqual([]);
  expect(listed()).toMatchObject([{ state: 'fired' }, { state: 'scheduled' }]);

  jest.setSystemTime(MORNING_MS + 2 * DAY_MS);
  await reconcileReminders();
  expect(listed()).toEqual([]);
});

test('the walk is the backend’s, or with no connection a cautious guess at the rider’s pace', async () => {
  const from = { lat: market.lat - 0.0027, lon: market.lon };
  expect(await walkMinutesTo(market, from)).toBe(4);
  standIn.mode = 'error';
  expect(await walkMinutesTo(market, from)).toBe(6);
  await changeSettings({ pace: 'slow' });
  expect(await walkMinutesTo(market, from)).toBe(9);
  standIn.override('/walk', fault(422, 'noStepFreeRoute'));
  expect(await walkMinutesTo(market, from)).toBeNull();
});
