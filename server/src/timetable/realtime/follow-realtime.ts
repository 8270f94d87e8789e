import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS } from '@transit/core/time';
import type { RealtimeAddresses } from '../../adapters/adapter.ts';
import { causeOf } from '../../faults.ts';
import { downloadBytes, type DownloadLimits } from '../../download.ts';
import type { Timetable } from '../types.ts';
import { LiveState, type FeedKind, type LiveOptions } from './live-state.ts';
import { encodeMessage, type Gtfs } from './message.ts';
import type { RealtimeStatus } from './status.ts';

const INTERVALS_MS: Record<FeedKind, number> = { tripUpdates: 20 * SECOND_MS, alerts: MINUTE_MS };
const LONGEST_PAUSE_MS = 5 * MINUTE_MS;
const LIMITS: DownloadLimits = { maxMegabytes: 20, deadlineMs: 15 * SECOND_MS };

export interface RealtimeOptions extends LiveOptions {
  /** The pause after a good answer, for both feeds. */
  intervalMs?: number;
  limits?: Partial<DownloadLimits>;
}

export interface Realtime {
  /** Takes a message as if it had been downloaded. */
  receive(kind: FeedKind, message: Uint8Array | Gtfs.IFeedMessage): Promise<void>;
  status(): RealtimeStatus;
  stop(): void;
}

export const pauseAfter = (failuresInARow: number, intervalMs: number): number =>
  Math.min(intervalMs * 2 ** failuresInARow, Math.max(LONGEST_PAUSE_MS, intervalMs));

/** Keeps the timetable's live times and alerts up to date until it is stopped. */
export function followRealtime(
  timetable: Timetable,
  addresses: RealtimeAddresses,
  options: RealtimeOptions,
): Realtime {
  const state = new LiveState(timetable, options);
  timetable.follow(state);
  const stopping = new AbortController();
  const { signal } = stopping;
  const followed = new Set<FeedKind>();

  async function poll(kind: FeedKind, url: string): Promise<void> {
    followed.add(kind);
    while (!signal.aborted) {
      await downloadBytes(url, { ...LIMITS, ...options.limits, signal }).then(
        (bytes) => state.receive(kind, bytes),
        (error: unknown) => state.fail(kind, 'unreachable', causeOf(error)),
      );
      const intervalMs = options.intervalMs ?? INTERVALS_MS[kind];
      const pauseMs = pauseAfter(state.status(kind).failuresInARow, intervalMs);
      // Stopping rejects the pause, and the loop's own test then ends it.
      await sleep(pauseMs, undefined, { signal, ref: false }).catch(() => {});
    }
  }
  if (addresses.tripUpdates) void poll('tripUpdates', addresses.tripUpdates);
  if (addresses.alerts) void poll('alerts', addresses.alerts);

  const statusOf = (kind: FeedKind) => (followed.has(kind) ? state.status(kind) : null);
  return {
    receive(kind, message) {
      followed.add(kind);
      return state.receive(kind, message instanceof Uint8Array ? message : encodeMessage(message));
    },
    status: () => ({ tripUpdates: statusOf('tripUpdates'), alerts: statusOf('alerts') }),
    stop: () => stopping.abort(),
  };
}
