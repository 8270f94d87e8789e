import type { Call, Itinerary, Language, Leg, RideLeg, UtcOffsets } from '@transit/core/model';
import { cityDate, cityTime, MINUTE_MS } from '@transit/core/time';
import {
  shortDistance,
  spokenDistance,
  spokenDuration,
  spokenLine,
  spokenName,
} from '@transit/core/wording';
import { formatDay, i18n } from '@/i18n';
import { statusOf } from '@/services/departures';

const LONG_CHANGE_MINUTES = 60;

export const ridesOf = ({ legs }: Itinerary): RideLeg[] =>
  legs.filter((leg) => leg.type === 'ride');

export const minutesOf = ({ departAt, arriveAt }: Leg): number =>
  Math.max(1, Math.round((Date.parse(arriveAt) - Date.parse(departAt)) / MINUTE_MS));

const noPavementM = (legs: Leg[]): number =>
  legs
    .flatMap(({ steps }) => steps)
    .reduce((sum, step) => sum + (step.kind === 'noPavement' ? (step.lengthM ?? 0) : 0), 0);

/** Units are short on the screen and in full for the ear. */
export type Manner = 'shown' | 'spoken';

/** What the cards and the timeline say about an itinerary, in one manner. */
export function itineraryWords(
  itinerary: Itinerary,
  language: Language,
  nowMs: number,
  manner: Manner,
) {
  const t = i18n.getFixedT(language);
  const isSpoken = manner === 'spoken';
  const offsets: UtcOffsets = itinerary.utcOffsets ?? [];
  const clock = (instant: string) => cityTime(Date.parse(instant), offsets);
  const distance = (metres: number) =>
    (isSpoken ? spokenDistance : shortDistance)(metres, language);
  const name = (text: string) => (isSpoken ? spokenName(text, language) : text);

  function duration(minutes: number): string {
    if (isSpoken) return spokenDuration(minutes, language);
    const whole = Math.max(1, Math.round(minutes));
    const [hours, rest] = [Math.floor(whole / 60), whole % 60];
    const parts = [
      hours > 0 && t('options.hours', { hours }),
      rest > 0 && t('options.minutes', { minutes: rest }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  function times(): string {
    const day = cityDate(Date.parse(itinerary.departAt), offsets);
    const clocks = { leave: clock(itinerary.departAt), arrive: clock(itinerary.arriveAt) };
    return day === cityDate(nowMs, offsets)
      ? t('options.leaveArrive', clocks)
      : t('options.leaveOn', { ...clocks, day: formatDay(day, language) });
  }

  function effort(): string {
    const { transfers, walkM } = itinerary;
    if (ridesOf(itinerary).length === 0) return `${t('options.walkOnly')}, ${distance(walkM)}`;
    const changes =
      transfers === 0 ? t('options.noTransfers') : t('options.transfers', { count: transfers });
    return `${changes}, ${walkM < 1 ? t('options.noWalk') : t('options.walk', { distance: distance(walkM) })}`;
  }

  /** Whether a time is live, scheduled or a stale estimate. */
  function source({ estimatedAt }: Call, { estimateMadeAt }: RideLeg): string {
    const status = statusOf(
      { estimatedAt, estimateMadeAt: estimateMadeAt ?? null, isCancelled: false },
      nowMs,
    );
    return t(`stop.status.${status}`);
  }

  function boarding(): string | undefined {
    const [ride] = ridesOf(itinerary);
    const call = ride?.calls[0];
    if (!call) return undefined;
    const time = clock(call.estimatedAt ?? call.scheduledAt);
    return `${t('options.boarding', { time, stop: name(call.name) })}, ${source(call, ride)}`;
  }

  /** The earliest arrival late at night can mean hours at a stop, which the times alone hide. */
  function longChange(): string | undefined {
    const { legs } = itinerary;
    for (const ride of ridesOf(itinerary).slice(1)) {
      const before = legs[legs.indexOf(ride) - 1] ?? ride;
      const minutes = (Date.parse(ride.departAt) - Date.parse(before.arriveAt)) / MINUTE_MS;
      if (minutes >= LONG_CHANGE_MINUTES)
        return t('options.longChange', { stop: name(ride.fromName), duration: duration(minutes) });
    }
    return undefined;
  }

  function pavement(legs: Leg[]): string {
    const metres = noPavementM(legs);
    return metres > 0
      ? t('options.noPavement', { distance: distance(metres) })
      : t('options.someNoPavement');
  }

  return {
    clock,
    distance,
    duration,
    name,
    source,
    pavement,
    times,
    effort,
    boarding,
    longChange,
    title: () => t(`options.names.${itinerary.option}`),
    sameAs: () =>
      itinerary.sameAs && t('options.sameAs', { option: t(`options.names.${itinerary.sameAs}`) }),
    lines: () =>
      ridesOf(itinerary)
        .flatMap(({ line }) => (line ? spokenLine(line, language) : []))
        .join(t('options.then')),
  };
}

export type ItineraryWords = ReturnType<typeof itineraryWords>;
