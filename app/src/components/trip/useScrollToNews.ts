import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useTripView } from '@/stores/trip';

/**
 * A new phase, problem or stop alert appears at the top, which at large text is often out of sight.
 * A turn or a crossing does not count: it would pull the map away from a rider who is using it.
 */
export function useScrollToNews() {
  const scroller = useRef<ScrollView>(null);
  const news = useTripView(({ legIndex, card, problem }) =>
    [legIndex, card.phase, problem?.kind, card.phase === 'ride' && card.alert].join(),
  );
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [news]);
  return scroller;
}
