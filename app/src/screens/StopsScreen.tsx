import { useIsFocused } from '@react-navigation/native';
import { isInside } from '@transit/core/geo';
import { MAX_SEARCH_LENGTH } from '@transit/core/model';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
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
import { usePosition } from '@/hooks/usePosition';
import { useSearch } from '@/hooks/useSearch';
import { useNearbyStops } from '@/hooks/useStopData';
import { useAppNavigation } from '@/navigation';

type Listed = StopSummary & { id: string };

/** The stops near the rider or, failing a position in the city, those in its centre. */
function useStopsAround() {
  const city = useCity();
  const cityRequest = useCities().query;
  const whereabouts = usePosition(useIsFocused());
  const { position, isLocating } = whereabouts;
  const here = position && city && isInside(city.bounds, position) ? position : undefined;
  const query = useNearbyStops(isLocating ? undefined : (here ?? city?.centre));
  // Distances from the centre would be taken for distances from the rider.
  const stops: Listed[] | undefined = here
    ? query.data
    : query.data?.map((stop) => ({ ...stop, distanceM: undefined, streetSide: undefined }));
  return { whereabouts, here, stops, query: city ? query : cityRequest };
}

export function StopsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const field = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const isSearching = text.trim() !== '';

  const around = useStopsAround();
  const { whereabouts, here } = around;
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
      {!isSearching && <PositionNotice {...whereabouts} />}
      <RequestFailure query={query} />
      {!isSearching && !!stops && <Heading>{t(here ? 'stops.nearby' : 'stops.central')}</Heading>}
    </>
  );

  function empty() {
    if (failure) return null;
    if (!stops) return <Loading label={whereabouts.isLocating ? t('stops.locating') : undefined} />;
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
      renderItem={(stop) => (
        <StopRow stop={stop} onOpen={() => navigation.push('StopDetail', { stopId: stop.id })} />
      )}
      empty={empty()}
      after={
        !isSearching &&
        here && (
          <Button
            variant="secondary"
            icon={LocateFixed}
            label={t('stops.update')}
            hint={t('stops.updateHint')}
            busy={whereabouts.isUpdating}
            onPress={whereabouts.update}
          />
        )
      }
    />
  );
}
