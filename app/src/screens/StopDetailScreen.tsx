import { useIsFocused } from '@react-navigation/native';
import type { Arrival, City, Stop } from '@transit/core/model';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting, RequestFailure } from '@/components/backend';
import { StorageNotice } from '@/components/saved';
import {
  DirectionRow,
  StopActions,
  StopAlerts,
  StopSummaryCard,
  useStopWords,
} from '@/components/stops';
import { Banner, EmptyState, Loading, Rows, Screen, Section, useHasPainted } from '@/components/ui';
import { useFailure } from '@/hooks/useFailure';
import { useNow } from '@/hooks/useNow';
import { useOpenTimetable } from '@/hooks/useOpenAhead';
import { useStopAlerts } from '@/hooks/useStopData';
import { useComingArrivals, useStopInCity } from '@/hooks/useWithCopy';
import type { ScreenProps } from '@/navigation';
import { directionKey, nextByDirection } from '@/services/departures';
import { findSaved, useSaved } from '@/stores/saved';
import { useSizing } from '@/theme';

const Arrivals = memo(function Arrivals({
  stop,
  arrivals,
  city,
}: {
  stop: Stop;
  arrivals: Arrival[];
  city: City;
}) {
  const { t } = useTranslation();
  const openTimetable = useOpenTimetable(stop.id);
  const nowMs = useNow();
  // In the order of the stop's lines, so that no row moves while it is being read.
  const directions = nextByDirection(arrivals, nowMs).sort(
    ([a], [b]) =>
      stop.lineIds.indexOf(a.lineId) - stop.lineIds.indexOf(b.lineId) ||
      a.headsign.localeCompare(b.headsign),
  );
  if (arrivals.length === 0) {
    return (
      <EmptyState
        icon={CalendarOff}
        title={t('stop.noArrivalsTitle')}
        body={t('stop.noArrivalsBody')}
      />
    );
  }
  // An old answer whose vehicles have all gone says nothing about what is due now.
  if (directions.length === 0) return null;
  return (
    <Rows>
      {directions.map((direction) => (
        <DirectionRow
          key={directionKey(direction[0])}
          direction={direction}
          nowMs={nowMs}
          offsets={city.utcOffsets}
          onOpen={() => openTimetable(direction[0].lineId)}
        />
      ))}
    </Rows>
  );
});

export function StopDetailScreen({ route }: ScreenProps<'StopDetail'>) {
  const { stopId } = route.params;
  const { t } = useTranslation();
  const { isStacked } = useSizing();
  const isFocused = useIsFocused();
  const { stop, city, request } = useStopInCity(stopId);
  const alerts = useStopAlerts(stopId, isFocused);
  const alertsFailure = useFailure(alerts);
  const { arrivals, isFromCopy, ...live } = useComingArrivals(stopId, isFocused);
  const savedLabel = useSaved((saved) => findSaved(saved, 'stop', stopId)?.label);

  const title = stop?.name ?? savedLabel ?? t('stop.title');
  // Nothing shows before the alerts do, or a screen reader would start beyond them.
  const areAlertsSettled = !!alerts.data || !!alertsFailure;
  const hasPainted = useHasPainted(!!stop && areAlertsSettled);

  return (
    <Screen title={title} spokenTitle={useStopWords().spoken(title)}>
      {stop && city && areAlertsSettled ? (
        <>
          <StopAlerts alerts={alerts.data ?? []} />
          {alertsFailure && !live.failure && live.query.isSuccess && (
            <Banner kind="warning" title={t('stop.alertsFailed')} />
          )}
          <StorageNotice />
          {!isStacked && <StopSummaryCard stop={stop} />}
          <Section title={t('stop.arrivals')}>
            <RequestFailure
              query={live.query}
              offlineBody={isFromCopy ? t('stop.fromCopy') : undefined}
            />
            {arrivals && <Arrivals stop={stop} arrivals={arrivals} city={city} />}
            {!arrivals && !live.failure && <Loading />}
          </Section>
          {/* In large text this card fills a screen, so the arrivals go first. */}
          {isStacked && <StopSummaryCard stop={stop} />}
          {hasPainted && <StopActions stop={stop} />}
        </>
      ) : stop && city ? (
        <Loading />
      ) : (
        <Awaiting query={request} />
      )}
    </Screen>
  );
}
