import type { TripView } from '@transit/core/guidance';
import type { Itinerary } from '@transit/core/model';
import { create } from 'zustand';

/** Times real speed. At `Infinity` a practice trip goes straight from one sentence to the next. */
export const PRACTICE_SPEEDS = [1, 5, 20, Infinity] as const;
export type PracticeSpeed = (typeof PRACTICE_SPEEDS)[number];

/** What on the phone weakens a running trip, worst first. */
export const HINDRANCES = [
  'noLocation',
  'approximate',
  'noSpeech',
  'noVoice',
  'noNotifications',
  'unsaved',
  'inexactAlarms',
] as const;
export type Hindrance = (typeof HINDRANCES)[number];

interface OpenTrip {
  id: string;
  isPractice: boolean;
  itinerary: Itinerary;
  /** Parts that a fix leaves unchanged keep their identity. */
  view: TripView;
  /** The trip's own clock, which in practice is not the phone's. */
  nowMs: number;
}

interface TripStore {
  trip: OpenTrip | null;
  lastWords: string | null;
  hindrances: Partial<Record<Hindrance, boolean>>;
  practiceSpeed: PracticeSpeed;
}

/** What the screens show of a trip. `services/guidance` writes it, with or without a screen. */
export const useTrip = create<TripStore>(() => ({
  trip: null,
  lastWords: null,
  hindrances: {},
  practiceSpeed: 20,
}));

export const useTripView = <Part>(pick: (view: TripView) => Part): Part | undefined =>
  useTrip(({ trip }) => (trip ? pick(trip.view) : undefined));

export const useIsTripRunning = (): boolean => useTrip(({ trip }) => trip !== null);

export const useIsPractice = (): boolean => useTrip(({ trip }) => trip?.isPractice === true);

export const isUnderWay = (status: TripView['status'] | undefined): boolean =>
  status === 'active' || status === 'paused';

/** True when it is news. */
export function noteHindrance(hindrance: Hindrance, holds: boolean): boolean {
  const { hindrances } = useTrip.getState();
  if ((hindrances[hindrance] ?? false) === holds) return false;
  useTrip.setState({ hindrances: { ...hindrances, [hindrance]: holds } });
  return true;
}
