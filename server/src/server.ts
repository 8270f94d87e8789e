import { SECOND_MS } from '@transit/core/time';
import { Cities } from './city/cities.ts';
import { watchCities } from './city/city-watcher.ts';
import { scheduleRefreshes } from './city/refresh-schedule.ts';
import { causeOf, InputFault } from './faults.ts';
import { buildApi } from './http/build-api.ts';
import type { ServerSettings } from './settings.ts';
import type { Surroundings } from './surroundings.ts';

const CLOSING_GRACE_MS = 5 * SECOND_MS;

export interface RunningServer {
  url: string;
  cities: Cities;
  /** Answers the requests under way, and then stops. */
  close(): Promise<void>;
}

export async function startServer(
  settings: ServerSettings,
  surroundings: Surroundings,
): Promise<RunningServer> {
  const { host, port, dataDir } = settings;
  const cities = new Cities();
  const stopWatching = await watchCities(dataDir, cities, surroundings);
  const refreshes = scheduleRefreshes(cities, settings, surroundings);
  const stopBackgroundWork = () => {
    refreshes.stop();
    stopWatching();
  };
  try {
    const api = await buildApi({ ...surroundings, cities, refreshes, settings });
    const url = await api.listen({ host, port });
    return {
      url,
      cities,
      async close() {
        // A connection that was busy when closing began would otherwise be kept alive.
        const sweep = setInterval(() => api.server.closeIdleConnections(), 50);
        const deadline = setTimeout(() => api.server.closeAllConnections(), CLOSING_GRACE_MS);
        await api.close();
        clearInterval(sweep);
        clearTimeout(deadline);
        stopBackgroundWork();
      },
    };
  } catch (error) {
    stopBackgroundWork();
    const given = `HOST=${host} PORT=${port} TRUST_PROXY=${settings.trustProxy}`;
    throw new InputFault(`Cannot serve with ${given}: ${causeOf(error)}`);
  }
}
