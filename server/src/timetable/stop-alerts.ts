import type { Language, ServiceAlert } from '@transit/core/model';
import { toIso } from '@transit/core/time';
import type { TimetableData } from './data.ts';
import type { AlertRecord } from './types.ts';

/** The alerts in force at a stop. Those that name it come first, then the newest. */
export function alertsAt(
  data: TimetableData,
  records: readonly AlertRecord[],
  { stop, atMs, lang }: { stop: number; atMs: number; lang: Language },
): ServiceAlert[] {
  return records
    .flatMap((record) => {
      const period = record.periods.find(({ fromMs, toMs }) => fromMs <= atMs && atMs < toMs);
      if (!period || !record.reach.has(stop)) return [];
      const fromMs = Number.isFinite(period.fromMs)
        ? period.fromMs
        : Math.min(record.madeAtMs, atMs);
      return { record, fromMs, toMs: period.toMs, rank: record.stops.includes(stop) ? 0 : 1 };
    })
    .sort((a, b) => a.rank - b.rank || b.fromMs - a.fromMs)
    .map(({ record, fromMs, toMs }) => ({
      id: record.id,
      stopIds: record.stops.map((index) => data.stops[index].id),
      lineIds: record.lines.map((index) => data.lines[index].id),
      ...record.text[lang],
      activeFrom: toIso(fromMs),
      activeTo: Number.isFinite(toMs) ? toIso(toMs) : null,
    }));
}
