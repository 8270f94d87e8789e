import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { MAX_SEARCH_LENGTH, type Point } from '@transit/core/model';
import { MINUTE_MS } from '@transit/core/time';
import { useEffect, useState } from 'react';
import { backend } from '@/services/backend';
import { useSettings } from '@/stores/settings';
import { useCity } from './useCities';

const TYPING_PAUSE_MS = 250;

/** Searches once typing pauses, and keeps the last results on screen meanwhile. */
export function useSearch(text: string, near?: Point) {
  const typed = text.trim().slice(0, MAX_SEARCH_LENGTH);
  const [words, setWords] = useState(typed);
  useEffect(() => {
    const pause = setTimeout(() => setWords(typed), TYPING_PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed]);

  const language = useSettings((settings) => settings.language);
  return useQuery({
    // The position only breaks ties, so it is no reason to search again.
    queryKey: ['search', words, useCity()?.id, language],
    queryFn: ({ signal }) => backend.search(words, near, signal),
    enabled: words !== '',
    placeholderData: words === '' ? undefined : keepPreviousData,
    staleTime: MINUTE_MS,
  });
}
