import { isInside } from '@transit/core/geo';
import { useCity } from './useCities';
import { usePosition } from './usePosition';

export type LocationTrouble = 'denied' | 'outside' | 'imprecise';

/**
 * Roughly where the rider is, and whether a trip can start there. It never asks for permission,
 * and without `looksAgain` it makes do with the position that another screen has read.
 */
export function useWhereabouts({ looksAgain }: { looksAgain: boolean }) {
  const city = useCity();
  const { access, position } = usePosition(looksAgain);

  let trouble: LocationTrouble | undefined;
  if (access?.status === 'denied') trouble = 'denied';
  else if (city && position && !isInside(city.bounds, position)) trouble = 'outside';
  else if (access?.status === 'granted' && !access.isPrecise) trouble = 'imprecise';

  const canStartHere = trouble !== 'denied' && trouble !== 'outside';
  return { trouble, canStartHere, position: canStartHere ? position : undefined };
}
