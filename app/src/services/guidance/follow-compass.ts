import { compass, foreground, type Unsubscribe } from '@/services/device';
import { currentCity } from '@/stores/cities';
import { useTrip } from '@/stores/trip';

const REPORT_MS = 500;

/** Reports true headings while the rider walks with the app open, and null when that stops. */
export function followCompass(report: (degrees: number | null) => void): Unsubscribe {
  let stopWatching: Unsubscribe | undefined;
  let last = { isKnown: false, atMs: 0 };

  function onHeading(magnetic: number | null): void {
    const isKnown = magnetic !== null;
    if (isKnown ? Date.now() - last.atMs < REPORT_MS : !last.isKnown) return;
    last = { isKnown, atMs: Date.now() };
    report(isKnown ? (magnetic + (currentCity()?.declination ?? 0) + 360) % 360 : null);
  }

  function review(): void {
    const view = useTrip.getState().trip?.view;
    const isWalking = view?.status === 'active' && view.card.phase === 'walk';
    if (isWalking && foreground.isActive()) {
      stopWatching ??= compass.watch(onHeading);
    } else if (stopWatching) {
      stopWatching();
      stopWatching = undefined;
      onHeading(null);
    }
  }

  const stops = [useTrip.subscribe(review), foreground.onChange(review), () => stopWatching?.()];
  return () => stops.forEach((stop) => stop());
}
