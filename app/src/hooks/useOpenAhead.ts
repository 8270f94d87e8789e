import { cityDate } from '@transit/core/time';
import { useCallback } from 'react';
import { useLanguage } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { queryClient } from '@/services/backend';
import { alertsQuery, arrivalsQuery, stopQuery, timetableQuery } from './stop-queries';
import { useCity } from './useCities';

// Each asks the backend before it opens a screen, so that the answer travels while that is drawn.

export function useOpenStop(): (stopId: string) => void {
  const navigation = useAppNavigation();
  const language = useLanguage();
  return useCallback(
    (stopId) => {
      void queryClient.prefetchQuery(arrivalsQuery(stopId, language));
      void queryClient.prefetchQuery(alertsQuery(stopId, language));
      void queryClient.prefetchQuery(stopQuery(stopId, language));
      navigation.push('StopDetail', { stopId });
    },
    [navigation, language],
  );
}

/** Opens today's timetable of a line. */
export function useOpenTimetable(stopId: string): (lineId: string) => void {
  const navigation = useAppNavigation();
  const language = useLanguage();
  const city = useCity(stopId);
  return (lineId) => {
    const today = city && cityDate(Date.now(), city.utcOffsets);
    if (today) void queryClient.prefetchQuery(timetableQuery(stopId, lineId, language, today));
    navigation.push('Timetable', { stopId, lineId });
  };
}
