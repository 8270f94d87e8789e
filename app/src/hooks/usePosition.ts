import { useQuery } from '@tanstack/react-query';
import { currentPosition, useLocationAccess } from '@/stores/location';

/** Where the rider is, read anew each time it becomes wanted. It never asks for permission. */
export function usePosition(isWanted: boolean) {
  const access = useLocationAccess();
  const isGranted = access?.status === 'granted';
  const query = useQuery({
    queryKey: ['position'],
    queryFn: currentPosition,
    enabled: isWanted && isGranted,
    gcTime: 0,
  });
  return {
    access,
    position: (isGranted && query.data) || undefined,
    isLocating: access === null || (isGranted && query.isPending),
    // Read on demand: react-query redraws a screen only for the fields that it has looked at.
    get isUpdating() {
      return query.isFetching;
    },
    update: () => void query.refetch(),
  };
}
