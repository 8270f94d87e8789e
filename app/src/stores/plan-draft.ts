import type { Itinerary, TripEnd } from '@transit/core/model';
import { create } from 'zustand';
import { useSettings } from './settings';

/** A stop or a point that the rider has chosen. `detail` tells it from others of its name. */
export type ChosenEnd = TripEnd & { name: string; detail?: string };

/** `here` is wherever the phone is when the search is made. */
export type DraftEnd = ChosenEnd | 'here' | null;

/** A date and time on the city's clocks. */
export interface TripTime {
  kind: 'departAt' | 'arriveBy';
  date: string;
  time: string;
}

interface PlanDraft {
  from: DraftEnd;
  to: DraftEnd;
  /** Null for now. */
  when: TripTime | null;
  /** The option that Details shows. */
  opened: Itinerary | null;
}

const BLANK: PlanDraft = { from: 'here', to: null, when: null, opened: null };

/** The trip being planned. It is kept in memory only: where a rider goes is never stored. */
export const usePlanDraft = create<PlanDraft>(() => BLANK);

export const changeDraft = (change: Partial<PlanDraft>): void => usePlanDraft.setState(change);
export const clearDraft = (): void => changeDraft(BLANK);

useSettings.subscribe((settings, before) => {
  if (settings.cityId !== before.cityId) clearDraft();
});
