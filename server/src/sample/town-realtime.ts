import { MINUTE_MS, SECOND_MS } from '@transit/core/time';
import type { Timetable } from '../timetable/index.ts';
import { townCourses } from './town-trips.ts';

const LOOK_AHEAD_MS = 45 * MINUTE_MS;
const LOOK_BACK_MS = 30 * MINUTE_MS;
const DELAYS_S = [0, 60, 0, 120, 0];
const STOP_WITH_ALERT = 'ПАЗАРА';

const translated = (bg: string, en: string) => ({
  translation: [
    { language: 'bg', text: bg },
    { language: 'en', text: en },
  ],
});

const headerAt = (nowMs: number) => ({
  gtfsRealtimeVersion: '2.0',
  timestamp: Math.floor(nowMs / SECOND_MS),
});

/** Estimates for the surface trips around now. Each trip is always late by the same amount. */
export function townTripUpdates(timetable: Timetable, nowMs: number) {
  const surface = townCourses().filter(({ calls }) => !calls[0].stop.stationId);
  const days = timetable.serviceDaysBetween(nowMs - LOOK_BACK_MS, nowMs + LOOK_AHEAD_MS);
  const entity = days.flatMap(({ date, originMs }) =>
    surface.flatMap(({ trips }) =>
      trips.flatMap(({ id, startS }, index) => {
        const startsInMs = originMs + startS * SECOND_MS - nowMs;
        if (startsInMs < -LOOK_BACK_MS || startsInMs > LOOK_AHEAD_MS) return [];
        const tripUpdate = {
          trip: { tripId: id, startDate: date.replaceAll('-', '') },
          stopTimeUpdate: [
            { stopSequence: 1, departure: { delay: DELAYS_S[index % DELAYS_S.length] } },
          ],
        };
        return [{ id: `${date}-${id}`, tripUpdate }];
      }),
    ),
  );
  return { header: headerAt(nowMs), entity };
}

export function townAlerts(nowMs: number) {
  const stops = townCourses().flatMap(({ calls }) => calls.map(({ stop }) => stop));
  const alert = {
    informedEntity: stops
      .filter(({ name }) => name === STOP_WITH_ALERT)
      .map(({ id }) => ({ stopId: id })),
    headerText: translated('Ремонт на тротоара', 'Pavement works'),
    descriptionText: translated(
      'Заслонът е затворен. Изчаквайте до табелата на спирката.',
      'The shelter is closed. Wait beside the stop sign.',
    ),
  };
  return { header: headerAt(nowMs), entity: [{ id: 'pavement-works', alert }] };
}
