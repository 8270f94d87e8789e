import type { ProblemKind, ShownDeparture, TripView } from '@transit/core/guidance';
import type { Language, Leg, LineLabel } from '@transit/core/model';
import { cityTime, toIso } from '@transit/core/time';
import { counted } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { sentence } from '@/components/ui';
import { statusOf } from '@/services/departures';
import { currentCity } from '@/stores/cities';
import { useTrip, useTripView } from '@/stores/trip';

type CardOf<Phase> = Extract<TripView['card'], { phase: Phase }>;

/** Some fields of a phase's card. The caller is drawn again only when one of those changes. */
export function useCard<Phase extends TripView['card']['phase'], Part>(
  phase: Phase,
  pick: (card: CardOf<Phase>) => Part,
): Part | undefined {
  return useTrip(
    useShallow(({ trip }) =>
      trip?.view.card.phase === phase ? pick(trip.view.card as CardOf<Phase>) : undefined,
    ),
  );
}

/** The current leg, or one that many legs on. */
export const useLeg = (ahead = 0): Leg | undefined =>
  useTrip(({ trip }) => trip?.itinerary.legs[trip.view.legIndex + ahead]);

const MET_ON_THE_WAY: ProblemKind[] = ['signalLost', 'missedVehicle'];

/** The rider is not where the plan has them, so what it says of the way ahead would mislead. */
export const useIsAstray = (): boolean =>
  useTripView(({ problem }) => !!problem && !MET_ON_THE_WAY.includes(problem.kind)) ?? false;

export const useTripOffsets = () =>
  useTrip(({ trip }) => trip?.itinerary.utcOffsets) ?? currentCity()?.utcOffsets ?? [];

export function useCityClock(): (atMs: number) => string {
  const offsets = useTripOffsets();
  return (atMs) => cityTime(atMs, offsets);
}

/** "at 09:05, scheduled". */
export function useDepartureTime(departure: ShownDeparture | null | undefined): string {
  const { t } = useTranslation();
  const clock = useCityClock();
  const status = useTrip(({ trip }) => {
    if (!trip || !departure) return null;
    const { at, estimateMadeAt } = departure;
    const estimate =
      estimateMadeAt === null
        ? { estimatedAt: null, estimateMadeAt }
        : { estimatedAt: toIso(at), estimateMadeAt: toIso(estimateMadeAt) };
    return statusOf({ ...estimate, isCancelled: false }, trip.nowMs);
  });
  if (!departure || !status) return '';
  return sentence(t('stop.at', { time: clock(departure.at) }), t(`stop.status.${status}`));
}

/** "3 stops", or on the metro "3 stations". */
export const countedCalls = (count: number, line: LineLabel | null, language: Language): string =>
  counted(count, line?.mode === 'metro' ? 'station' : 'stop', language);
