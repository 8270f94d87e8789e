import { SECOND_MS } from '@transit/core/time';
import { findAdapter } from '../adapters/index.ts';
import { SAMPLE_CITY_ID, townAlerts, townTripUpdates } from '../sample/index.ts';
import { inSlices } from '../slices.ts';
import type { Surroundings } from '../surroundings.ts';
import { followRealtime } from '../timetable/index.ts';
import type { OpenCity } from './open-city.ts';

const SAMPLE_EVERY_MS = 20 * SECOND_MS;

export type LiveFeeds = Pick<ReturnType<typeof followRealtime>, 'status' | 'stop'>;

/** Polls a city's realtime feeds. The sample town's are made up on the spot. */
export function startLiveFeeds(
  { id, info, timetable, planner }: OpenCity,
  { now }: Surroundings,
): LiveFeeds {
  const feeds = followRealtime(timetable, info.realtime, {
    now,
    quirks: findAdapter(id)?.quirks,
    prepareFor: (changes) => inSlices(planner.prepareFor(changes)),
  });
  if (id !== SAMPLE_CITY_ID) return feeds;

  const generate = async () => {
    const { tripUpdates, alerts } = info.realtime;
    if (!alerts) await feeds.receive('alerts', townAlerts(now()));
    if (!tripUpdates) await feeds.receive('tripUpdates', townTripUpdates(timetable, now()));
  };
  void generate();
  const timer = setInterval(generate, SAMPLE_EVERY_MS);
  return {
    status: feeds.status,
    stop() {
      clearInterval(timer);
      feeds.stop();
    },
  };
}
