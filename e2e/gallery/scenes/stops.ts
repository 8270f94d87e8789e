import { findStops, type Backend } from '../../support/index.ts';
import type { Scene } from '../scene.ts';

/** An address made from the busiest stop of this name, and one of its lines. */
const pathAt =
  (name: string, path: (stopId: string, lineId: string) => string) => async (backend: Backend) => {
    const stops = await findStops(backend, name);
    const [{ stopId, lines }] = stops.sort((a, b) => b.lines.length - a.lines.length);
    return path(stopId, lines[0].id);
  };

const MARKET = 'Пазара';
const LONG_STATION = 'Интер Експо';
const marketPath = pathAt(MARKET, (stopId) => `/stop/${stopId}`);
export const reminderPath = pathAt(MARKET, (stopId) => `/remind/${stopId}`);

export const STOP_SCENES: Scene[] = [
  {
    screen: 'Stops',
    state: 'nearby',
    path: '/nearby',
    accuracy: 3000,
    reach: ({ see }) => see('stops.nearby'),
  },
  {
    screen: 'Stops',
    state: 'denied',
    path: '/nearby',
    position: null,
    reach: ({ see }) => see('stops.central'),
  },
  {
    screen: 'Stops',
    state: 'empty',
    path: '/nearby',
    async reach({ control, t, see }) {
      await control(t('stops.searchLabel')).fill('qqqqzzzz');
      await see('stops.noMatchTitle');
    },
  },
  { screen: 'StopDetail', state: 'alert', path: marketPath, reach: ({ see }) => see('stop.more') },
  {
    screen: 'StopDetail',
    state: 'offline',
    path: pathAt(LONG_STATION, (stopId) => `/stop/${stopId}`),
    async reach({ page, press, see, fail }) {
      await see('stop.more');
      await press('common.save');
      await page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.includes('.offline.')),
      );
      await fail('/stops');
      await page.reload();
      await see('stop.fromCopy');
    },
  },
  {
    screen: 'StopDetail',
    state: 'loading',
    path: marketPath,
    async reach({ page, see, stall }) {
      await stall('/stops');
      await page.reload();
      await see('common.loading');
    },
  },
  {
    screen: 'StopDetail',
    state: 'gone',
    path: '/stop/sample:0',
    reach: ({ see }) => see('errors.unknownStop'),
  },
  {
    screen: 'StopLines',
    state: 'lines',
    path: pathAt(MARKET, (stopId) => `/timetable/${stopId}`),
    reach: ({ see }) => see('timetable.chooseLine'),
  },
  {
    screen: 'Timetable',
    state: 'day',
    path: pathAt(LONG_STATION, (stopId, lineId) => `/timetable/${stopId}/${lineId}`),
    reach: ({ page }) => page.getByRole('heading', { level: 2 }).first().waitFor(),
  },
  {
    screen: 'Timetable',
    state: 'error',
    path: pathAt(MARKET, (stopId, lineId) => `/timetable/${stopId}/${lineId}`),
    async reach({ press, see, fail }) {
      await fail('/lines');
      await press('timetable.later');
      await see('common.noConnection');
    },
  },
  {
    screen: 'Line',
    state: 'stops',
    path: pathAt(LONG_STATION, (_, lineId) => `/line/${lineId}`),
    reach: ({ see }) => see('line.direction'),
  },
  {
    screen: 'Reminder',
    state: 'refused',
    path: reminderPath,
    position: null,
    async reach({ page, press, control, t, see }) {
      await press('reminders.otherTime');
      await control(t('reminders.fromTime')).fill('08:00');
      await page
        .getByRole('switch', { name: t('reminders.tooLate') })
        .first()
        .click();
      await see('reminders.refusal.past');
    },
  },
];
