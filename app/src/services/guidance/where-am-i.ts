import { spokenLocation, type TripView } from '@transit/core/guidance';
import { i18n } from '@/i18n';
import { backend, failureCode } from '@/services/backend';
import { within } from '@/services/promises';
import { say } from '@/services/speaker';
import { currentPosition } from '@/stores/location';
import { useSettings } from '@/stores/settings';
import { isUnderWay, useTrip } from '@/stores/trip';
import { send } from './session';

/** The itinerary alone gives a good answer, so the backend is not waited for long. */
const NEARBY_WAIT_MS = 2000;

/** Null when the last fix may be far from where the rider is now. */
export function trustedPosition({ position, card, problem }: TripView): TripView['position'] {
  const isUnderground = card.phase === 'ride' && card.isEstimated;
  return isUnderground || problem?.kind === 'signalLost' ? null : position;
}

async function answerOutsideTrip(): Promise<string> {
  const position = await currentPosition();
  if (!position) return i18n.t('trip.noPosition');
  try {
    const [nearest] = await backend.nearbyStops(position);
    if (!nearest) return i18n.t('errors.outsideCity');
    return spokenLocation(nearest, useSettings.getState().language);
  } catch (error) {
    return i18n.t(`errors.${failureCode(error)}`);
  }
}

async function answer(): Promise<void> {
  const { trip } = useTrip.getState();
  if (!trip || !isUnderWay(trip.view.status)) return say(await answerOutsideTrip());
  const position = trip.isPractice ? null : trustedPosition(trip.view);
  const [nearby] = position ? await within(NEARBY_WAIT_MS, backend.nearbyStops(position), []) : [];
  send({ type: 'whereAmI', nearby });
}

let answering: Promise<void> | undefined;

/** Says the nearest stop, the street and, on a trip, the next instruction. */
export function whereAmI(): void {
  answering ??= answer().finally(() => (answering = undefined));
}
