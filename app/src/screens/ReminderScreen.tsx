import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import type { City, Stop } from '@transit/core/model';
import { cityDate, cityInstant, cityTime, MINUTE_MS } from '@transit/core/time';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting, RequestFailure } from '@/components/backend';
import { DeliveryNotice, DepartureChoice } from '@/components/reminders';
import { StorageNotice } from '@/components/saved';
import { useStopWords } from '@/components/stops';
import {
  Card,
  DateTimeField,
  Disclosure,
  EmptyState,
  Field,
  Loading,
  Screen,
  Section,
  sentence,
  Text,
} from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { usePosition } from '@/hooks/usePosition';
import { useComingArrivals, useStopInCity } from '@/hooks/useWithCopy';
import type { ScreenProps } from '@/navigation';
import { directionKey, soonestFirst } from '@/services/departures';
import {
  MAX_WALK_MINUTES,
  readWalkMinutes,
  SPARE_MINUTES,
  walkMinutesTo,
} from '@/services/reminders';

const ASSUMED_WALK_MINUTES = 5;

/** Undefined while it is being worked out, and null when it cannot be. */
function useWalkMinutes(stop: Stop | undefined) {
  const { position, isLocating } = usePosition(true);
  const { data } = useQuery({
    queryKey: ['walkMinutes', stop?.id],
    queryFn: stop && position ? () => walkMinutesTo(stop, position) : skipToken,
    staleTime: Infinity,
    gcTime: 0,
  });
  return position || isLocating ? data : null;
}

interface DeparturesProps {
  stop: Stop;
  city: City;
  /** Undefined while the field holds no valid number. */
  walkMinutes: number | undefined;
}

function Departures({ stop, city, walkMinutes }: DeparturesProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const offsets = city.utcOffsets;
  // Unless the rider chooses a time, the list starts with what can still be caught.
  const [openedMinute] = useState(() => Math.ceil(nowMs / MINUTE_MS));
  const [chosenMs, setChosenMs] = useState<number>();
  const fromMs = chosenMs ?? (openedMinute + (walkMinutes ?? 0) + SPARE_MINUTES) * MINUTE_MS;
  const [date, time] = [cityDate(fromMs, offsets), cityTime(fromMs, offsets)];
  const { arrivals, query, failure, isFromCopy } = useComingArrivals(
    stop.id,
    useIsFocused(),
    fromMs,
  );
  const running = arrivals?.filter(({ isCancelled }) => !isCancelled).sort(soonestFirst);

  return (
    <>
      <Disclosure label={t('reminders.otherTime')} hint={t('reminders.otherTimeHint')}>
        <DateTimeField
          mode="time"
          label={t('reminders.fromTime')}
          hint={t('reminders.fromTimeHint')}
          value={time}
          onChange={(next) => setChosenMs(cityInstant(date, next, offsets))}
        />
        <DateTimeField
          mode="date"
          label={t('timetable.date')}
          hint={t('timetable.dateHint')}
          value={date}
          min={cityDate(nowMs, offsets)}
          onChange={(next) => setChosenMs(cityInstant(next, time, offsets))}
        />
      </Disclosure>
      {walkMinutes !== undefined && (
        <Section title={t('reminders.choose')}>
          <RequestFailure query={query} offlineBody={isFromCopy ? t('stop.fromCopy') : undefined} />
          {!running && !failure && <Loading />}
          {running?.length === 0 && (
            <EmptyState
              icon={CalendarOff}
              title={t('stop.noArrivalsTitle')}
              body={t('timetable.emptyBody')}
            />
          )}
          {running?.map((arrival) => (
            <DepartureChoice
              key={`${directionKey(arrival)} ${arrival.scheduledAt} ${arrival.tripId}`}
              {...{ stop, arrival, walkMinutes, nowMs, offsets }}
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function ReminderScreen({ route }: ScreenProps<'Reminder'>) {
  const { t } = useTranslation();
  const words = useStopWords();
  const { stop, city, request } = useStopInCity(route.params.stopId);
  const measured = useWalkMinutes(stop);
  const [typed, setTyped] = useState<string>();
  const text = typed ?? String(measured ?? ASSUMED_WALK_MINUTES);
  const walkMinutes = readWalkMinutes(text);

  if (!stop || !city || measured === undefined) {
    return (
      <Screen title={t('reminders.title')}>
        {stop && city ? <Loading /> : <Awaiting query={request} />}
      </Screen>
    );
  }
  const name = sentence(stop.name, stop.headingLabel);
  const source = measured === null ? 'walkUnknown' : 'walkMeasured';
  const spare = t('reminders.spare', { count: SPARE_MINUTES });
  return (
    <Screen title={t('reminders.title')}>
      <StorageNotice />
      <Card>
        <Text size="title" spoken={words.spoken(name)}>
          {name}
        </Text>
        <Field
          label={t('reminders.walk')}
          hint={t('reminders.walkHint')}
          value={text}
          onChangeText={setTyped}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          error={
            walkMinutes === undefined ? t('reminders.walkError', { max: MAX_WALK_MINUTES }) : null
          }
        />
        <Text tone="muted">
          {typed === undefined ? `${t(`reminders.${source}`)} ${spare}` : spare}
        </Text>
      </Card>
      <Departures stop={stop} city={city} walkMinutes={walkMinutes} />
      <DeliveryNotice />
    </Screen>
  );
}
