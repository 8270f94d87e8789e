import type { Arrival, Stop, UtcOffsets } from '@transit/core/model';
import { cityDate, cityTime, shiftDate } from '@transit/core/time';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { memo, useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestFailure } from '@/components/backend';
import { DayPicker, HourRow, useStopWords } from '@/components/stops';
import { BesideBadge } from '@/components/transit';
import {
  Box,
  EmptyState,
  Heading,
  ListScreen,
  Loading,
  PressableRow,
  sentence,
  Text,
} from '@/components/ui';
import { useCities, useCity } from '@/hooks/useCities';
import { useFailure } from '@/hooks/useFailure';
import { useNow } from '@/hooks/useNow';
import { useStop, useTimetable } from '@/hooks/useWithCopy';
import { formatDay, useLanguage } from '@/i18n';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import {
  byHour,
  expectedMs,
  headsignsOf,
  nextByDirection,
  type TimetableHour,
} from '@/services/departures';

/** Saves scrolling to the present hour. */
function NextDepartures({ departures, offsets }: { departures: Arrival[]; offsets: UtcOffsets }) {
  const { t } = useTranslation();
  const words = useStopWords();
  const running = departures.filter(({ isCancelled }) => !isCancelled);
  return nextByDirection(running, useNow()).map((direction) => {
    const [{ headsign }] = direction;
    const times = sentence(...direction.map((one) => cityTime(expectedMs(one), offsets)));
    const text = t('timetable.next', { towards: words.towards(headsign), times });
    return (
      <Text key={headsign} bold spoken={words.spoken(text)}>
        {text}
      </Text>
    );
  });
}

const LineAtStop = memo(function LineAtStop({ stop, lineId }: { stop: Stop; lineId: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const words = useStopWords();
  const line = stop.lines.find(({ id }) => id === lineId);
  if (!line) return null;
  return (
    <PressableRow
      card
      label={sentence(words.lines([line]), words.spoken(stop.name), t('line.open'))}
      hint={t('line.openHint')}
      onPress={() => navigation.push('Line', { lineId })}
    >
      <BesideBadge line={line}>
        <Text bold>{words.lines([line])}</Text>
        <Text>{stop.name}</Text>
        <Text tone="accent">{t('line.open')}</Text>
      </BesideBadge>
    </PressableRow>
  );
});

export function TimetableScreen({ route }: ScreenProps<'Timetable'>) {
  const { stopId, lineId } = route.params;
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const city = useCity(stopId);
  const cityRequest = useCities().query;
  const { stop } = useStop(stopId);

  const [openedAtMs] = useState(Date.now);
  const [chosenDate, setChosenDate] = useState<string>();
  const today = city && cityDate(openedAtMs, city.utcOffsets);
  const date = chosenDate ?? today;
  const { departures, isFromCopy, query } = useTimetable(stopId, lineId, date);
  const request = city ? query : cityRequest;
  const failure = useFailure(request);

  const offsets = city?.utcOffsets;
  const hours = useMemo(() => byHour(departures ?? [], offsets ?? []), [departures, offsets]);
  const headsigns = headsignsOf(departures ?? []);
  const towards = headsigns.length === 1 && words.towards(headsigns.join());
  const showsHeadsigns = headsigns.length > 1;
  const renderHour = useCallback(
    (hour: TimetableHour) => (
      <HourRow
        hour={hour}
        isAfterMidnight={!!date && hour.date > date}
        showsHeadsigns={showsHeadsigns}
      />
    ),
    [date, showsHeadsigns],
  );

  const header = (
    <>
      {stop && <LineAtStop stop={stop} lineId={lineId} />}
      {city && today && date && (
        <DayPicker
          date={date}
          min={shiftDate(today, -1)}
          max={city.lastDate}
          onChange={setChosenDate}
        />
      )}
      <RequestFailure query={request} offlineBody={isFromCopy ? t('stop.fromCopy') : undefined} />
      {date && offsets && !!departures?.length && (
        <Box className="pt-2">
          <Heading>{formatDay(date, language)}</Heading>
          <Text tone="muted">
            {`${t('timetable.departures', { count: departures.length })} ${towards || ''}`.trim()}
          </Text>
          {date === today && <NextDepartures departures={departures} offsets={offsets} />}
        </Box>
      )}
    </>
  );

  return (
    <ListScreen
      title={t('timetable.title')}
      header={header}
      data={hours}
      keyOf={({ startMs }) => String(startMs)}
      renderItem={renderHour}
      empty={
        departures ? (
          <EmptyState
            icon={CalendarOff}
            title={t('timetable.emptyTitle')}
            body={t('timetable.emptyBody')}
          />
        ) : (
          !failure && <Loading />
        )
      }
    />
  );
}
