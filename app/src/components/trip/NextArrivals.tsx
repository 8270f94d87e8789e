import type { Arrival } from '@transit/core/model';
import { MINUTE_MS } from '@transit/core/time';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { BesideBadge } from '@/components/transit';
import { Card, Group, Heading, sentence, Text } from '@/components/ui';
import { useArrivals } from '@/hooks/useStopData';
import { directionKey, expectedMs, nextByDirection, statusOf } from '@/services/departures';
import { useIsPractice, useTrip } from '@/stores/trip';
import { useCard, useCityClock } from './trip-parts';

const SHOWN_LINES = 4;

function OtherLine({ arrival }: { arrival: Arrival }) {
  const { t } = useTranslation();
  const words = useStopWords();
  const time = useCityClock()(expectedMs(arrival));
  const status = t(`stop.status.${useTrip(({ trip }) => statusOf(arrival, trip?.nowMs ?? 0))}`);
  return (
    <Group spoken={sentence(words.direction(arrival), t('stop.at', { time }), status)}>
      <BesideBadge line={arrival.line}>
        <Text bold>{words.towards(arrival.headsign)}</Text>
        <Text tone="muted">{sentence(time, status)}</Text>
      </BesideBadge>
    </Group>
  );
}

interface NextStop {
  stopId: string;
  name: string;
  scheduledAt: string;
  ownLineId: string | undefined;
}

function ArrivalsAt({ stopId, name, scheduledAt, ownLineId }: NextStop) {
  const { t } = useTranslation();
  const words = useStopWords();
  const query = useArrivals(stopId, true, useIsPractice() ? scheduledAt : undefined);
  const nowMs = useTrip(({ trip }) => Math.floor((trip?.nowMs ?? 0) / MINUTE_MS) * MINUTE_MS);
  const others = nextByDirection(query.data ?? [], nowMs)
    .map(([next]) => next)
    .filter(({ lineId }) => lineId !== ownLineId)
    .slice(0, SHOWN_LINES);
  const title = t('trip.ride.arrivalsAt', { name });
  return (
    <Card>
      <Heading spoken={words.spoken(title)}>{title}</Heading>
      {others.map((arrival) => (
        <OtherLine key={directionKey(arrival)} arrival={arrival} />
      ))}
      {others.length === 0 && (
        // Not spoken, and with no Retry: it tries again by itself, and the ride doesn't need it.
        <Text tone="muted">
          {t(
            query.data
              ? 'trip.ride.noArrivals'
              : query.isError
                ? 'common.noConnection'
                : 'common.loading',
          )}
        </Text>
      )}
    </Card>
  );
}

/** The other lines at the next stop, for a rider who might change there. */
export function NextArrivals() {
  const stop = useCard(
    'ride',
    ({ upcoming: [next], line }) =>
      next && {
        stopId: next.stopId,
        name: next.name,
        scheduledAt: next.scheduledAt,
        ownLineId: line?.id,
      },
  );
  return stop ? <ArrivalsAt {...stop} /> : null;
}
