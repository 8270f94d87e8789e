import type { Itinerary } from '@transit/core/model';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/i18n';
import { itineraryWords } from './itinerary-words';

export function useItineraryWords(itinerary: Itinerary) {
  const language = useLanguage();
  const nowMs = useNow();
  return {
    shown: itineraryWords(itinerary, language, nowMs, 'shown'),
    spoken: itineraryWords(itinerary, language, nowMs, 'spoken'),
  };
}

export type Wording = ReturnType<typeof useItineraryWords>;
