import { useIsFocused } from '@react-navigation/native';
import { isInside } from '@transit/core/geo';
import { MAX_SEARCH_LENGTH } from '@transit/core/model';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { RequestFailure } from '@/components/backend';
import { PositionNotice, StopRow, type StopSummary } from '@/components/stops';
import {
  announce,
  Button,
  EmptyState,
  Field,
  Heading,
  IconButton,
  ListScreen,
  Loading,
  Text,
} from '@/components/ui';
import { useCities, useCity } from '@/hooks/useCities';
import { useFailure } from '@/hooks/useFailure';
import { useOpenStop } from '@/hooks/useOpenAhead';
import { usePosition } from '@/hooks/usePosition';
import { useSearch } from '@/hooks/useSearch';
import { useNearbyStops } from '@/hooks/useStopData';

type Listed = StopSummary & { id: string };

/** The stops near the rider or, failing a position in the city, those in its centre. */
function useStopsAround({ looksAgain }: { looksAgain: boolean }) {
  const city = useCity();
  const cityRequest = useCities().query;
  const { position, isLocating } = usePosition(looksAgain);
  const here = position && city && isInside(city.bounds, position) ? position : undefined;
  const query = useNearbyStops(isLocating ? undefined : (here ?? city?.centre), looksAgain);
  const { data } = query;
  // Distances from the centre would be taken for distances from the rider.
  const stops = useMemo<Listed[] | undefined>(
    () =>
      here ? data : data?.map((stop) => ({ ...stop, distanceM: undefined, streetSide: undefined })),
    [here, data],
  );
  return { isLocating, here, stops, query: city ? query : cityRequest };
}

/**
 * Asks for the position and its stops, and only while the screen is in sight: the tab is drawn before
 * its first visit. It stands apart so that coming and going does not redraw the list.
 */
function Lookout() {
  useStopsAround({ looksAgain: useIsFocused() });
  return null;
}

function UpdateButton() {
  const { t } = useTranslation();
  const { isUpdating, update } = usePosition(false);
  return (
    <Button
      variant="secondary"
      icon={LocateFixed}
      label={t('stops.update')}
      hint={t('stops.updateHint')}
      busy={isUpdating}
      onPress={update}
    />
  );
}

export function StopsScreen() {
  const { t } = useTranslation();
  const openStop = useOpenStop();
  const renderStop = useCallback(
    (stop: Listed) => <StopRow stop={stop} onOpen={() => openStop(stop.id)} />,
    [openStop],
  );
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';

  const around = useStopsAround({ looksAgain: false });
  const { isLocating, here } = around;
  const search = useSearch(text, here);
  const found = search.data?.flatMap(({ stopId, ...stop }): Listed[] =>
    stopId ? [{ ...stop, id: stopId }] : [],
  );
  const foundCount = found?.length;
  useEffect(() => {
    if (foundCount !== undefined) announce(t('stops.found', { count: foundCount }));
  }, [search.data, foundCount, t]);

  const query = isSearching ? search : around.query;
  const stops = isSearching ? found : around.stops;
  const failure = useFailure(query);

  function clear() {
    setText('');
    field.current?.focus();
  }

  const header = (
    <>
      <Lookout />
      <Field
        ref={field}
        label={t('stops.searchLabel')}
        hint={t('stops.searchHint')}
        placeholder={t('stops.searchPlaceholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton
              icon={X}
              label={t('stops.clear')}
              hint={t('stops.clearHint')}
              onPress={clear}
            />
          )
        }
      />
      {!isSearching && <PositionNotice />}
      <RequestFailure query={query} />
      {!isSearching && !!stops && <Heading>{t(here ? 'stops.nearby' : 'stops.central')}</Heading>}
    </>
  );

  function empty() {
    if (failure) return null;
    if (!stops) return <Loading label={isLocating ? t('stops.locating') : undefined} />;
    if (!isSearching) return <Text>{t('stops.noneNearby')}</Text>;
    return (
      <EmptyState icon={SearchX} title={t('stops.noMatchTitle')} body={t('stops.noMatchBody')} />
    );
  }

  return (
    <ListScreen
      title={t('tabs.Stops')}
      header={header}
      data={stops ?? []}
      keyOf={({ id }) => id}
      renderItem={renderStop}
      empty={empty()}
      after={!isSearching && here && <UpdateButton />}
    />
  );
}
