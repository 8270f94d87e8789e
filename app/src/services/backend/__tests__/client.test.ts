import { MINUTE_MS } from '@transit/core/time';
import { countEvent } from '@/services/diagnostics';
import { freshInstall } from '@/stores/__tests__/rider';
import { changeSettings } from '@/stores/settings';
import { backend, failureCode } from '..';
import { fault, fixed, standIn } from './stand-in';

const here = { lat: 42.5, lon: 25 };
const trip = { from: here, to: { stopId: 'stand-in:104' } };
const outcomeOf = (call: Promise<unknown>) => call.then(() => 'answered', failureCode);

beforeEach(freshInstall);

test('every answer of the stand-in passes the real backend’s schemas', async () => {
  const lists: Promise<unknown[]>[] = [
    backend.cities(),
    backend.nearbyStops(here),
    backend.search('m'),
    backend.plan(trip),
  ];
  for (const { id, lineIds } of fixed.stops) {
    expect(await backend.stop(id)).toMatchObject({ id });
    lists.push(
      backend.arrivals(id),
      ...lineIds.map((line) => backend.timetable(line, id, '2027-02-01')),
    );
    expect((await backend.week(id)).dates).toHaveLength(9);
  }
  for (const list of await Promise.all(lists)) expect(list.length).toBeGreaterThan(0);
  for (const { id } of fixed.lines) expect(await backend.line(id)).toMatchObject({ id });
  expect(await backend.alerts('stand-in:101')).toMatchObject([{ header: 'Track works' }]);
  expect(await backend.walk(trip)).toMatchObject({ type: 'walk' });
});

test('a silent backend is no connection after eight seconds', async () => {
  standIn.mode = 'timeout';
  const settled = jest.fn();
  void outcomeOf(backend.cities()).then(settled);
  await jest.advanceTimersByTimeAsync(7999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith('noConnection');
});

test('a backend in its forced-error mode is no connection', async () => {
  standIn.mode = 'error';
  expect(await outcomeOf(backend.plan(trip))).toBe('noConnection');
});

test.each([
  [fault(429, 'rateLimited'), 'noConnection'],
  [fault(503, 'overloaded'), 'noConnection'],
  [{ status: 502, body: '<h1>Bad Gateway</h1>' }, 'noConnection'],
  [{ status: 200, body: '<h1>Log in to our Wi-Fi</h1>' }, 'noConnection'],
  [{ status: 200, body: [{ id: 7 }] }, 'noConnection'],
  [fault(422, 'noRoute'), 'noRoute'],
])('the answer %j is reported as %s', async (answer, code) => {
  standIn.override('/plan', answer);
  expect(await outcomeOf(backend.plan(trip))).toBe(code);
});

test('a plan carries the rider’s language, pace and Avoid steps', async () => {
  await changeSettings({ language: 'bg', pace: 'slow', avoidSteps: true });
  await backend.plan(trip);
  expect(standIn.requests[0]?.body).toEqual({
    ...trip,
    lang: 'bg',
    pace: 'slow',
    avoidSteps: true,
  });
});

test('an id from a link cannot change the path, nor typed words the query', async () => {
  expect(await outcomeOf(backend.stop('../cities?x=1'))).toBe('unknownStop');
  await backend.search('a&lang=xx#');
  expect(standIn.requests[1]?.query).toEqual({ q: 'a&lang=xx#', lang: 'en' });
});

describe('diagnostics', () => {
  const sentAfterAMinute = async () => {
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return standIn.requests.map(({ body }) => body);
  };

  test('send nothing until they are turned on', async () => {
    countEvent('planned');
    await changeSettings({ diagnostics: true });
    expect(await sentAfterAMinute()).toEqual([]);
  });

  test('send one batch of capped counts', async () => {
    await changeSettings({ diagnostics: true });
    for (let count = 0; count < 150; count++) countEvent('offRoute');
    countEvent('planned');
    expect(await sentAfterAMinute()).toEqual([
      { platform: 'ios', counts: { offRoute: 100, planned: 1 } },
    ]);
  });

  test('drop what was counted when they are turned off', async () => {
    await changeSettings({ diagnostics: true });
    countEvent('planned');
    await changeSettings({ diagnostics: false });
    expect(await sentAfterAMinute()).toEqual([]);
  });
});
