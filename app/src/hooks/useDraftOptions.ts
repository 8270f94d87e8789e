import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { planRequest } from '@/services/trip-ends';
import { currentPosition } from '@/stores/location';
import { usePlanDraft } from '@/stores/plan-draft';
import { useCity } from './useCities';
import { usePlan } from './usePlan';

/** The options for the trip as it stood when the screen opened, from a fresh position if it needs one. */
export function useDraftOptions() {
  const [{ from, to, when }] = useState(usePlanDraft.getState);
  const city = useCity();
  const needsPosition = !!from && !!to && (from === 'here' || to === 'here');
  const locating = useQuery({
    queryKey: ['tripPosition'],
    queryFn: currentPosition,
    enabled: needsPosition,
    staleTime: Infinity,
    gcTime: 0,
  });

  const isLocating = needsPosition && locating.isFetching;
  const [start, end] = [from, to].map((chosen) => (chosen === 'here' ? locating.data : chosen));
  const request = start && end && !isLocating ? planRequest(start, end, when, city) : undefined;
  const query = usePlan(request);

  return {
    from,
    to,
    query,
    isLocating,
    hasNoPosition: needsPosition && !isLocating && !locating.data,
    // While the phone looks the request is withdrawn, which drops its answer; then it is made anew.
    searchAgain: () => void (needsPosition ? locating : query).refetch(),
  };
}
