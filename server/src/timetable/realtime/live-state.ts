import { HOUR_MS, MINUTE_MS, SECOND_MS, toIso } from '@transit/core/time';
import type { NamingQuirks, RealtimeAddresses } from '../../adapters/adapter.ts';
import { causeOf } from '../../faults.ts';
import { inSlices } from '../../slices.ts';
import {
  NO_CHANGES,
  type AlertRecord,
  type LiveChanges,
  type LiveSource,
  type Timetable,
} from '../types.ts';
import { ageTrips } from './ageing.ts';
import { readAlerts } from './alerts.ts';
import { indexFeedIds, type FeedIndex } from './feed-index.ts';
import { instantOf, readHeader } from './message.ts';
import type { FeedStatus, Reading } from './status.ts';
import { ESTIMATES_LAST_MS, readTripUpdates, type LiveDays } from './trip-updates.ts';

export type FeedKind = keyof RealtimeAddresses;

/** Alerts and cancellations are kept this long after their feed has gone quiet. */
const FACTS_LAST_MS = HOUR_MS;
/** An agency's clock may be this far ahead of ours. */
const CLOCK_SKEW_MS = 5 * MINUTE_MS;

interface Feed<Content> {
  reading?: Reading<Content>;
  /** The moment that the reading's age counts from. */
  confirmedAtMs: number;
  failure?: { state: 'unreachable' | 'garbled'; problem: string; inARow: number };
}

export interface LiveOptions {
  now(): number;
  quirks?: NamingQuirks;
  /** Awaited before a message's changes come into force, so that no request has to get them ready. */
  prepareFor?(changes: LiveChanges): Promise<void>;
}

/** The last good message of each feed, and what is left of it as time passes. */
export class LiveState implements LiveSource {
  readonly #timetable: Timetable;
  readonly #options: LiveOptions;
  readonly #feeds: { tripUpdates: Feed<LiveDays>; alerts: Feed<AlertRecord[]> } = {
    tripUpdates: { confirmedAtMs: -Infinity },
    alerts: { confirmedAtMs: -Infinity },
  };
  #index?: Promise<FeedIndex>;
  #aged?: { changes: LiveChanges; untilMs: number };

  constructor(timetable: Timetable, options: LiveOptions) {
    this.#timetable = timetable;
    this.#options = options;
  }

  #now(): number {
    return this.#options.now();
  }

  #ageMs(kind: FeedKind): number {
    return this.#now() - this.#feeds[kind].confirmedAtMs;
  }

  changes(): LiveChanges {
    const { reading } = this.#feeds.tripUpdates;
    if (!reading || this.#ageMs('tripUpdates') > FACTS_LAST_MS) return NO_CHANGES;
    const nowMs = this.#now();
    if (!this.#aged || nowMs > this.#aged.untilMs) {
      this.#aged = ageTrips(this.#timetable.data, reading.content, nowMs);
    }
    return this.#aged.changes;
  }

  alerts(): readonly AlertRecord[] {
    return this.#ageMs('alerts') > FACTS_LAST_MS ? [] : (this.#feeds.alerts.reading?.content ?? []);
  }

  /** A message counts whole or not at all: one that cannot be read leaves the last in place. */
  async receive(kind: FeedKind, bytes: Uint8Array): Promise<void> {
    try {
      const headerMs = instantOf((await readHeader(bytes)).timestamp);
      const index = await (this.#index ??= inSlices(indexFeedIds(this.#timetable.data)));
      if (kind === 'alerts') await this.#takeAlerts(bytes, index, headerMs);
      else await this.#takeTripUpdates(bytes, index, headerMs);
    } catch (error) {
      this.fail(kind, 'garbled', `the message cannot be used: ${causeOf(error)}`);
    }
  }

  // An alert feed's timestamp stands still while nothing changes, so it ages from its download.
  async #takeAlerts(bytes: Uint8Array, index: FeedIndex, headerMs: number | undefined) {
    const context = { data: this.#timetable.data, index, quirks: this.#options.quirks };
    const reading = await readAlerts(bytes, context, headerMs ?? this.#now());
    this.#feeds.alerts = { reading, confirmedAtMs: this.#now() };
  }

  async #takeTripUpdates(bytes: Uint8Array, index: FeedIndex, headerMs: number | undefined) {
    const nowMs = this.#now();
    if (headerMs && headerMs > nowMs + CLOCK_SKEW_MS) throw new Error('it is dated in the future');
    const context = { timetable: this.#timetable, index };
    const reading = await readTripUpdates(bytes, context, { headerMs, nowMs });
    if (reading.madeAtMs === undefined) throw new Error('it has no timestamp');

    const last = this.#feeds.tripUpdates;
    // A cache in front of the feed can hand out an older message after a newer one.
    if (reading.madeAtMs < last.confirmedAtMs && last.confirmedAtMs <= nowMs) {
      last.failure = undefined;
      return;
    }
    const aged = ageTrips(this.#timetable.data, reading.content, this.#now());
    await this.#options.prepareFor?.(aged.changes);
    this.#feeds.tripUpdates = { reading, confirmedAtMs: reading.madeAtMs };
    this.#aged = aged;
  }

  fail(kind: FeedKind, state: 'unreachable' | 'garbled', problem: string): void {
    const feed = this.#feeds[kind];
    feed.failure = { state, problem, inARow: (feed.failure?.inARow ?? 0) + 1 };
  }

  status(kind: FeedKind): FeedStatus {
    const { reading, failure } = this.#feeds[kind];
    const { madeAtMs, entityCount = 0, matchedCount = 0 } = reading ?? {};
    const isFresh = this.#ageMs(kind) <= (kind === 'alerts' ? FACTS_LAST_MS : ESTIMATES_LAST_MS);
    const isUnmatched = kind === 'tripUpdates' && entityCount > 0 && matchedCount === 0;
    const freshState = isUnmatched ? 'unmatched' : 'live';
    return {
      state: failure?.state ?? (!reading ? 'waiting' : isFresh ? freshState : 'frozen'),
      isInUse: isFresh && !isUnmatched,
      madeAt: madeAtMs === undefined ? null : toIso(madeAtMs),
      ageSeconds: madeAtMs === undefined ? null : Math.round((this.#now() - madeAtMs) / SECOND_MS),
      entityCount,
      matchedCount,
      failuresInARow: failure?.inARow ?? 0,
      problem: failure?.problem ?? null,
    };
  }
}
