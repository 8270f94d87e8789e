import { DAY_MS, toIso } from '@transit/core/time';
import type { FeedArchive } from './archive.ts';
import { contentKey, Numbering } from './columns.ts';
import { FeedFault } from './feed-fault.ts';
import { counted, FEED_LIMITS } from './limits.ts';
import type { Row } from './row.ts';
import { readTable } from './table.ts';

/** Days are counted from 1970-01-01. */
export interface ServiceRule {
  /** Sunday first. */
  weekly?: { weekdays: boolean[]; firstDay: number; lastDay: number };
  added: number[];
  removed: number[];
}

export interface Services {
  firstDate: string;
  lastDate: string;
  dayCount: number;
  /** Services with the same days share a number. One that never runs has none. */
  numberOf: Map<ServiceRule, number>;
  /** By number: a bit for each day from `firstDate`. */
  days: Uint8Array[];
  runningDayCounts: number[];
}

const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
const WEEKDAY_OF_DAY_ZERO = 4;
/** Values of `exception_type`. */
const ADDED = 1;
const REMOVED = 2;
/** Data frames write a date as a number, with ".0". */
const DATE = /^(\d{4})-?(\d\d)-?(\d\d)(?:\.0*)?$/;

// Feeds write "always" as 19700101 to 99991231.
const EARLIEST_DAY = Date.UTC(2000, 0, 1) / DAY_MS;
const LATEST_DAY = Date.UTC(2099, 11, 31) / DAY_MS;

const dateOfDay = (day: number): string => toIso(day * DAY_MS).slice(0, 10);

function dayReader(): (row: Row, column: number) => number {
  const knownDays = new Map<string, number>();
  return (row, column) => {
    const text = row.text(column);
    let day = knownDays.get(text);
    if (day === undefined) {
      const date = DATE.test(text) ? text.replace(DATE, '$1-$2-$3') : '';
      day = Date.parse(date) / DAY_MS;
      if (Number.isNaN(day) || dateOfDay(day) !== date) {
        throw row.cellFault(column, 'is not a date (YYYYMMDD)');
      }
      knownDays.set(text, day);
    }
    return day;
  };
}

export async function readCalendar(archive: FeedArchive): Promise<Map<string, ServiceRule>> {
  if (!archive.has('calendar.txt') && !archive.has('calendar_dates.txt')) {
    throw new FeedFault('calendar.txt and calendar_dates.txt are both missing');
  }
  const rules = new Map<string, ServiceRule>();
  const readDay = dayReader();
  await readTable(
    archive,
    {
      file: 'calendar.txt',
      isOptional: true,
      required: ['service_id', ...WEEKDAYS, 'start_date', 'end_date'],
    },
    (row, at) => {
      const weekly = {
        weekdays: WEEKDAYS.map((weekday) => row.whole(at[weekday], 1) === 1),
        firstDay: Math.max(readDay(row, at.start_date), EARLIEST_DAY),
        lastDay: Math.min(readDay(row, at.end_date), LATEST_DAY),
      };
      rules.set(row.newId(at.service_id, rules), { weekly, added: [], removed: [] });
    },
  );
  await readTable(
    archive,
    {
      file: 'calendar_dates.txt',
      isOptional: true,
      required: ['service_id', 'date', 'exception_type'],
    },
    (row, at) => {
      const id = row.id(at.service_id);
      let rule = rules.get(id);
      if (!rule) rules.set(id, (rule = { added: [], removed: [] }));
      const day = readDay(row, at.date);
      const type = row.whole(at.exception_type, REMOVED);
      if (type < ADDED) throw row.cellFault(at.exception_type, 'is not 1 or 2');
      if (day < EARLIEST_DAY || day > LATEST_DAY) return;
      (type === ADDED ? rule.added : rule.removed).push(day);
    },
  );
  return rules;
}

function forEachRunningDay({ weekly, added, removed }: ServiceRule, visit: (day: number) => void) {
  const excluded = new Set(removed);
  for (const day of added) if (!excluded.has(day)) visit(day);
  if (!weekly) return;
  for (let day = weekly.firstDay; day <= weekly.lastDay; day++) {
    if (weekly.weekdays[(day + WEEKDAY_OF_DAY_ZERO) % 7] && !excluded.has(day)) visit(day);
  }
}

function refuseTooManyDays(serviceDays: number): void {
  if (serviceDays <= FEED_LIMITS.serviceDays) return;
  const limit = counted(FEED_LIMITS.serviceDays);
  throw new FeedFault(`the calendar's services cover more than ${limit} days in all`);
}

/** Works out the days of the services that trips use. */
export function numberServices(rules: ServiceRule[]): Services {
  const spans = rules.map(({ weekly }) => (weekly ? weekly.lastDay - weekly.firstDay : 0));
  refuseTooManyDays(spans.reduce((sum, span) => sum + Math.max(span, 0), 0));

  let firstDay = Infinity;
  let lastDay = -Infinity;
  for (const rule of rules) {
    forEachRunningDay(rule, (day) => {
      firstDay = Math.min(firstDay, day);
      lastDay = Math.max(lastDay, day);
    });
  }
  if (firstDay > lastDay) throw new FeedFault('the calendar gives no trip a day to run on');
  const dayCount = lastDay - firstDay + 1;
  refuseTooManyDays(rules.length * dayCount);

  const numbering = new Numbering<string>();
  const numberOf = new Map<ServiceRule, number>();
  const days: Uint8Array[] = [];
  const runningDayCounts: number[] = [];
  for (const rule of rules) {
    const bits = new Uint8Array(Math.ceil(dayCount / 8));
    let count = 0;
    forEachRunningDay(rule, (day) => {
      const byte = (day - firstDay) >> 3;
      const bit = 1 << ((day - firstDay) & 7);
      if (!(bits[byte] & bit)) count++;
      bits[byte] |= bit;
    });
    if (count === 0) continue;
    const number = numbering.of(contentKey(bits));
    numberOf.set(rule, number);
    days[number] = bits;
    runningDayCounts[number] = count;
  }
  const [firstDate, lastDate] = [firstDay, lastDay].map(dateOfDay);
  return { firstDate, lastDate, dayCount, numberOf, days, runningDayCounts };
}
