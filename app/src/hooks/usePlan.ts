import { useQuery } from '@tanstack/react-query';
import type { PlanRequest } from '@transit/core/model';
import { useShallow } from 'zustand/react/shallow';
import { backend } from '@/services/backend';
import { countEvent } from '@/services/diagnostics';
import { useSettings } from '@/stores/settings';

/** Plans once for each screen that asks: options never change under a rider who is reading them. */
export function usePlan(request: PlanRequest | undefined) {
  const { language, avoidSteps, pace } = useSettings(
    useShallow(({ language, avoidSteps, pace }) => ({ language, avoidSteps, pace })),
  );
  return useQuery({
    queryKey: ['plan', request, language, avoidSteps, pace],
    enabled: request !== undefined,
    staleTime: Infinity,
    gcTime: 0,
    async queryFn({ signal }) {
      try {
        const itineraries = request ? await backend.plan(request, signal) : [];
        countEvent('planned');
        return itineraries;
      } catch (error) {
        if (!signal.aborted) countEvent('planFailed');
        throw error;
      }
    },
  });
}
