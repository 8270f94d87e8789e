import { act, fireEvent, screen } from '@testing-library/react-native';
import { stopSchema, type Stop } from '@transit/core/model';
import { MINUTE_MS } from '@transit/core/time';
import { renderApp } from '@/__tests__/render-app';
import { fault, fixed, standIn } from '@/services/backend/__tests__/stand-in';
import { phone } from '@/services/device/__tests__/phone';
import { refreshOfflineCopies } from '@/services/offline';
import format1 from '@/stores/__tests__/format-1/backup.json';
import { freshInstall, MORNING_MS, refuseWrites } from '@/stores/__tests__/rider';
import { saveStop, useSaved } from '@/stores/saved';
import { useSettings } from '@/stores/settings';

const [market, otherMarket] = stopSchema.array().parse(fixed.stops) as [Stop, Stop];

const wait = (ms = 50) => act(() => jest.advanceTimersByTimeAsync(ms));
async function open(path: string, settings = {}) {
  await renderApp(path, settings);
  for (let round = 0; round < 3; round++) await wait();
}
async function press(label: string | RegExp) {
  fireEvent.press(screen.getByLabelText(label));
  await wait();
  await wait();
}
const shows = (label: string | RegExp) => expect(screen.getAllByLabelText(label)).not.toEqual([]);
const REASON = /^(Your location finds|Allow location|Notifications tell|The microphone lets)/;

beforeEach(freshInstall);

describe('onboarding', () => {
  test('speaks the reason for each permission and ends on Plan', async () => {
    phone.location = { status: 'undetermined', isPrecise: true, isAlways: false };
    await open('', { isOnboarded: false });
    for (const label of ['Next', 'Next', 'Allow', 'Allow', 'Allow', 'Allow']) await press(label);
    expect(phone.spoken).toEqual(Array(4).fill(expect.stringMatching(REASON)));
    expect(phone.location).toMatchObject({ status: 'granted', isAlways: true });
    expect(useSettings.getState()).toMatchObject({
      isOnboarded: true,
      cityId: 'stand-in',
      diagnostics: false,
    });
    expect(screen.getByRole('tab', { name: 'Plan', selected: true })).toBeTruthy();
  });

  test('can be skipped through with the backend down, and asks for nothing', async () => {
    phone.location = { status: 'undetermined', isPrecise: true, isAlways: false };
    standIn.mode = 'error';
    await open('', { isOnboarded: false });
    shows(/^No connection. You can go on/);
    for (const label of ['Next', 'Next', 'Skip', 'Skip', 'Skip']) await press(label);
    expect(phone.location.status).toBe('undetermined');
    expect(useSettings.getState()).toMatchObject({ isOnboarded: true, cityId: null });
  });
});

describe('stops', () => {
  test('the tab is drawn ahead, but sends no position until it is opened', async () => {
    const asked = () => standIn.requests.filter(({ path }) => path === '/stops/nearby');
    await open('');
    expect(screen.getByLabelText('Find a stop', { includeHiddenElements: true })).toBeTruthy();
    expect(asked()).toEqual([]);
    await press('Stops');
    expect(asked()).toHaveLength(1);
  });

  test('nearby stops have distance, side and lines, and a search finds stops only', async () => {
    await open('nearby');
    shows('Market, to Park, 20 metres, right side of the street, Tram 5');
    fireEvent.changeText(screen.getByLabelText('Find a stop'), 'li');
    await wait(300);
    await wait();
    shows('Library, to Station, Tram 5');
    expect(screen.queryByLabelText(/Linden|Market/)).toBeNull();
  });

  test('a nearby stop opens under its own name before the backend answers', async () => {
    await open('nearby');
    standIn.mode = 'timeout';
    await press(/^Market, to Park/);
    expect(screen.getByRole('heading', { name: 'Market' })).toBeTruthy();
  });

  test.each([
    ['denied', () => (phone.location.status = 'denied'), /^Location is off/],
    [
      'outside the city',
      () => (phone.position = { lat: 48.8, lon: 2.3 }),
      /^You are outside Stand-in Town/,
    ],
  ])(
    'with location %s the central stops are listed, with no distances',
    async (_, arrange, notice) => {
      arrange();
      await open('nearby');
      shows(notice);
      shows('Market, to Park, Tram 5');
      expect(JSON.stringify(standIn.requests)).not.toContain('48.8');
    },
  );

  test('arrivals are marked live, scheduled, stale or cancelled, and the stop can be shared', async () => {
    await open('stop/stand-in:101');
    shows(/^Tram 5 to Station: in 4 minutes, at 08:04, live; in 12 minutes, at 08:12, scheduled;/);
    shows(
      /^Trolleybus 74 to Station: in 7 minutes, at 08:07, stale estimate; at 08:21, cancelled; at 09:06, scheduled$/,
    );
    await press('Share link');
    expect(phone.sharedLinks).toEqual([expect.stringMatching(/^http.*\/stop\/stand-in:101$/)]);
  });

  test('a slow backend is spoken once, again on Retry, and clears by itself', async () => {
    await open('stop/stand-in:101');
    standIn.mode = 'timeout';
    await wait(2.25 * MINUTE_MS);
    await wait();
    expect(phone.spoken).toEqual(['No connection']);
    shows(/^Tram 5 to Station: .*08:04, stale estimate/);

    standIn.mode = 'error';
    await wait(9000);
    await press('Retry');
    expect(phone.spoken).toEqual(['No connection', 'No connection']);
    standIn.mode = 'fixed';
    await wait(MINUTE_MS);
    expect(screen.queryByLabelText('Retry')).toBeNull();
  });

  test('a saved stop’s timetable for next week opens with no connection', async () => {
    await saveStop(market);
    await refreshOfflineCopies();
    await open('timetable/stand-in:101/stand-in:trolleybus-74');
    standIn.mode = 'error';
    for (let day = 0; day < 7; day++) await press('Next day');
    expect(screen.getByRole('heading', { name: 'Wednesday, 13 January' })).toBeTruthy();
    shows('08:06, 08:21');
    shows(/^No connection. These times are from the timetable saved/);
  });

  test('a save that fails is shown, and Retry stores it', async () => {
    await open('line/stand-in:tram-5');
    refuseWrites(/saved/);
    await press('Save');
    shows(/^Your change could not be stored/);
    refuseWrites(null);
    await press('Retry');
    expect(screen.queryByLabelText(/could not be stored/)).toBeNull();
    expect(useSaved.getState().savedItems).toMatchObject([{ type: 'line', label: 'Tram 5' }]);
  });
});

test('a reminder is set, refused aloud once it is too late, listed and cancelled', async () => {
  await open('remind/stand-in:101');
  await wait();
  expect(screen.getByLabelText('Minutes to walk to the stop').props.value).toBe('4');
  await press(/^Tram 5 to Station, at 08:19, scheduled. Leave at 08:13/);
  expect(phone.pending.size).toBe(1);

  jest.setSystemTime(MORNING_MS + 5 * MINUTE_MS);
  await press(/^Tram 5 to Station, at 08:11, live/);
  expect(phone.spoken).toEqual([expect.stringMatching(/already passed/)]);
  expect(phone.pending.size).toBe(1);

  await press('Saved');
  await press('Cancel reminder, Leave at 08:13');
  expect(phone.pending.size).toBe(0);
});

describe('saved', () => {
  test('stops of one name are told apart, and one that has left the feed says so', async () => {
    await saveStop(market);
    await saveStop(otherMarket);
    standIn.override('/stops/stand-in:102', fault(404, 'unknownStop'));
    await open('saved');
    shows('Market, to Station, code 101, Tram 5, Trolleybus 74');
    shows('Market, to Park, No longer in the timetable');
  });

  test('the backend hears of no saved stop until the tab is opened', async () => {
    await saveStop(market);
    await Promise.all([refreshOfflineCopies(), wait(200)]);
    standIn.requests.length = 0;
    const askedOfStops = () => standIn.requests.filter(({ path }) => path.startsWith('/stops'));
    await open('');
    expect(askedOfStops()).toEqual([]);
    await press('Saved');
    expect(askedOfStops()).toMatchObject([{ path: `/stops/${market.id}` }]);
  });

  test('an item is renamed, never to nothing, and deleted after a question', async () => {
    await saveStop(market);
    await open('saved');
    await press(/^Edit Market/);
    fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    await press('Save name');
    expect(screen.getByText(/^Type a name/)).toBeTruthy();

    fireEvent.changeText(screen.getByLabelText('Name'), ' To work ');
    await press('Back');
    await press('Cancel');
    await press('Save name');
    await press(/^Edit To work, Market/);
    await press('Delete');
    expect(useSaved.getState().savedItems).toHaveLength(1);
    fireEvent.press(screen.getByHintText('Deletes it for good'));
    await wait();
    expect(screen.getByText('Nothing saved yet')).toBeTruthy();
  });
});

describe('settings', () => {
  test('each switch and the pace change their setting', async () => {
    await open('settings');
    for (const label of [
      /^Vibration/,
      /^Announce stops/,
      /^Shake/,
      /^Avoid steps/,
      /^Anonymous/,
      /^Slow/,
    ]) {
      await press(label);
    }
    expect(useSettings.getState()).toMatchObject({
      vibration: false,
      announceStops: false,
      shake: false,
      avoidSteps: true,
      diagnostics: true,
      pace: 'slow',
    });
  });

  test('choosing a voice plays it, in its language and at the rider’s rate', async () => {
    await open('settings/voice');
    await press('Faster');
    await press('Daria');
    expect(useSettings.getState()).toMatchObject({ voices: { bg: 'daria' }, rate: 1.1 });
    expect(phone.utterances[0]?.rate).toBeGreaterThan(1);
    expect(phone.utterances).toMatchObject([
      { text: expect.stringMatching(/^Предстои/), voice: 'daria' },
    ]);
  });

  test('a newer backup is refused with its reason, and a good one asks how to restore', async () => {
    await open('settings/backup');
    phone.fileToPick = JSON.stringify({ ...format1, version: 2 });
    await press('Choose a backup file');
    shows(/newer version.*Nothing was changed/);

    phone.fileToPick = JSON.stringify(format1);
    await press('Choose a backup file');
    expect(useSaved.getState().savedItems).toEqual([]);
    await press('Merge');
    shows('Копието е възстановено.');
  });
});
