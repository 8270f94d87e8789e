import { execFile } from 'node:child_process';
import os from 'node:os';
import { promisify } from 'node:util';
import { HOUR_MS, MINUTE_MS } from '@transit/core/time';
import { causeOf } from '../faults.ts';
import { COMMAND_FILE } from '../paths.ts';
import type { ServerSettings } from '../settings.ts';
import type { Surroundings } from '../surroundings.ts';
import type { Cities } from './cities.ts';

const RETRY_AFTER_MS = HOUR_MS;

export interface RefreshSchedule {
  /** Why the city's last refresh failed, if it did. */
  faultOf(cityId: string): string | null;
  stop(): void;
}

/** Downloads each city's timetable when it is due, in a process of its own so that no rider waits. */
export function scheduleRefreshes(
  cities: Cities,
  { dataDir, refreshHours }: ServerSettings,
  { now, log }: Surroundings,
): RefreshSchedule {
  const everyMs = refreshHours * HOUR_MS;
  const attempts = new Map<string, { atMs: number; fault: string | null }>();
  const stopping = new AbortController();
  let isRunning = false;

  async function refresh(cityId: string): Promise<string | null> {
    const run = promisify(execFile)(process.execPath, [COMMAND_FILE, 'refresh', cityId], {
      env: { ...process.env, DATA_DIR: dataDir },
      signal: stopping.signal,
    });
    try {
      if (run.child.pid) os.setPriority(run.child.pid, os.constants.priority.PRIORITY_LOW);
      await run;
      return null;
    } catch (error) {
      // The command's last line is its one-line error.
      const fault = causeOf(error).trim().split('\n').at(-1) ?? '';
      if (!stopping.signal.aborted) log(`${cityId}: not refreshed: ${fault}`);
      return fault;
    }
  }

  async function refreshOneDue() {
    const due = cities
      .all()
      .find(
        ({ id, info }) =>
          info.source.kind !== 'file' &&
          now() - Date.parse(info.importedAt) >= everyMs &&
          now() - (attempts.get(id)?.atMs ?? 0) >= Math.min(everyMs, RETRY_AFTER_MS),
      );
    if (!due || isRunning) return;
    isRunning = true;
    const fault = await refresh(due.id);
    attempts.set(due.id, { atMs: now(), fault });
    isRunning = false;
  }

  const timer = everyMs > 0 ? setInterval(refreshOneDue, Math.min(everyMs, MINUTE_MS)) : undefined;
  return {
    faultOf(cityId) {
      const attempt = attempts.get(cityId);
      const isOvertaken = Date.parse(cities.named(cityId).info.importedAt) > (attempt?.atMs ?? 0);
      return attempt && !isOvertaken ? attempt.fault : null;
    },
    stop() {
      clearInterval(timer);
      stopping.abort();
    },
  };
}
