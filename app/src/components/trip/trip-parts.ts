import type { TripView } from '@transit/core/guidance';
import type { Language, Leg, LineLabel } from '@transit/core/model';
import { cityTime } from '@transit/core/time';
import { counted } from '@transit/core/wording';
import { useShallow } from 'zustand/shallow';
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

/** The rider is not where the plan has them, so what it says of the way ahead would mislead. */
export const useIsAstray = (): boolean =>
  useTripView(({ problem }) => !!problem && problem.kind !== 'signalLost') ?? false;

export const useTripOffsets = () =>
  useTrip(({ trip }) => trip?.itinerary.utcOffsets) ?? currentCity()?.utcOffsets ?? [];

export function useCityClock(): (atMs: number) => string {
  const offsets = useTripOffsets();
  return (atMs) => cityTime(atMs, offsets);
}

/** "3 stops", or on the metro "3 stations". */
export const countedCalls = (count: number, line: LineLabel | null, language: Language): string =>
  counted(count, line?.mode === 'metro' ? 'station' : 'stop', language);
