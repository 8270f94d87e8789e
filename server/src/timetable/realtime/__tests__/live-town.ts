import { sofiaQuirks } from '../../../adapters/sofia/quirks.ts';
import { tinyTimetable, type FeedFiles } from '../../__tests__/tiny-feed.ts';
import { followRealtime, openTimetable } from '../../index.ts';
import type { Gtfs } from '../message.ts';

const SUMMER_OFFSET_MS = 3 * 3_600_000;

/** POSIX seconds of a time on Wednesday 2 June 2027 in Sofia. */
export const posix = (time: string): number => Date.parse(`2027-06-02T${time}:00+03:00`) / 1000;
const clockOf = (iso: string) =>
  new Date(Date.parse(iso) + SUMMER_OFFSET_MS).toISOString().slice(11, 16);

export const messageAt = (timestamp: number, entities: Omit<Gtfs.IFeedEntity, 'id'>[]) => ({
  header: { gtfsRealtimeVersion: '2.0', timestamp },
  entity: entities.map((entity, index) => ({ id: `e${index + 1}`, ...entity })),
});

/** A tiny timetable with a clock that the test sets, and messages that it hands in. */
export async function liveTown(text: string, startTime: string, files?: FeedFiles) {
  const timetable = openTimetable(await tinyTimetable(text, files));
  const clock = { seconds: posix(startTime) };
  const now = () => clock.seconds * 1000;
  const realtime = followRealtime(timetable, {}, { now, quirks: sofiaQuirks });
  const send = (kind: 'tripUpdates' | 'alerts', entities: Omit<Gtfs.IFeedEntity, 'id'>[]) =>
    realtime.receive(kind, messageAt(clock.seconds, entities));
  return {
    timetable,
    realtime,
    clock,
    now,
    update: (...updates: Gtfs.ITripUpdate[]) =>
      send(
        'tripUpdates',
        updates.map((tripUpdate) => ({ tripUpdate })),
      ),
    announce: (...alerts: Gtfs.IAlert[]) =>
      send(
        'alerts',
        alerts.map((alert) => ({ alert })),
      ),
    /** The stop's next departure as its sign would show it: "08:05", "08:05 > 08:07" or "08:05 x". */
    next(stop: string): string {
      const [first] = timetable.arrivals(`tiny:${stop}`, now(), 'en');
      const estimate = first.estimatedAt ? ` > ${clockOf(first.estimatedAt)}` : '';
      const isToday = Date.parse(first.scheduledAt) < now() + 20 * 3_600_000;
      return isToday
        ? clockOf(first.scheduledAt) + estimate + (first.isCancelled ? ' x' : '')
        : 'none';
    },
  };
}
