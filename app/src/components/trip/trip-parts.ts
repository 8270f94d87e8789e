import type { TripView } from '@transit/core/guidance';
import type { Leg } from '@transit/core/model';
import { cityTime } from '@transit/core/time';
import { useShallow } from 'zustand/shallow';
import { currentCity } from '@/stores/cities';
import { useTrip } from '@/stores/trip';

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

export const useTripOffsets = () =>
  useTrip(({ trip }) => trip?.itinerary.utcOffsets) ?? currentCity()?.utcOffsets ?? [];

export function useCityClock(): (atMs: number) => string {
  const offsets = useTripOffsets();
  return (atMs) => cityTime(atMs, offsets);
}
