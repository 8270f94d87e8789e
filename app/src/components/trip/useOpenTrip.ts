import { useEffect } from 'react';
import { navigationRef } from '@/navigation';
import { useTrip } from '@/stores/trip';

/** Shows each trip once: when it starts, or when the app is opened in the middle of it. */
export function useOpenTrip(): void {
  const tripId = useTrip(({ trip }) => trip?.id);
  useEffect(() => {
    if (!tripId) return undefined;
    const show = () => navigationRef.navigate('Trip', undefined, { pop: true });
    if (navigationRef.isReady()) return show();
    return navigationRef.addListener('ready', show);
  }, [tripId]);
}
