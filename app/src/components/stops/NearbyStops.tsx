import type { Point } from '@transit/core/model';
import { useTranslation } from 'react-i18next';
import { RequestFailure } from '@/components/backend';
import { Box, Loading, Text } from '@/components/ui';
import { useFailure } from '@/hooks/useFailure';
import { useNearbyStops } from '@/hooks/useStopData';
import { StopRow } from './StopRow';

interface NearbyStopsProps {
  position: Point | undefined;
  onOpen?: (stopId: string) => void;
}

/** A short list for a sheet. It does not scroll by itself. */
export function NearbyStops({ position, onOpen }: NearbyStopsProps) {
  const { t } = useTranslation();
  const query = useNearbyStops(position);
  const failure = useFailure(query);
  return (
    <Box className="gap-2">
      <RequestFailure query={query} />
      {!query.data && !failure && <Loading label={position ? undefined : t('stops.locating')} />}
      {query.data?.length === 0 && <Text>{t('stops.noneNearby')}</Text>}
      {query.data?.map((stop) => (
        <StopRow key={stop.id} stop={stop} onOpen={onOpen && (() => onOpen(stop.id))} />
      ))}
    </Box>
  );
}
