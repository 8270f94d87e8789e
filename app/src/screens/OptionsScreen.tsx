import type { Itinerary } from '@transit/core/model';
import { MINUTE_MS } from '@transit/core/time';
import { spokenDuration, spokenName } from '@transit/core/wording';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestFailure } from '@/components/backend';
import { ItinerarySummary, NoTripPlanned, StartButton, useEndName } from '@/components/routing';
import { useTripStarter } from '@/components/trip';
import {
  announce,
  Banner,
  Button,
  ButtonRow,
  Card,
  Failure,
  Group,
  Loading,
  Screen,
  sentence,
  Text,
} from '@/components/ui';
import { useDraftOptions } from '@/hooks/useDraftOptions';
import { useNow } from '@/hooks/useNow';
import { useLanguage } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { say } from '@/services/speaker';
import { changeDraft } from '@/stores/plan-draft';
import { useSizing } from '@/theme';

const LATE_AFTER_MS = 2 * MINUTE_MS;

interface OptionCardProps {
  itinerary: Itinerary;
  onStart: () => void;
  onOpen: () => void;
}

function OptionCard({ itinerary, onStart, onOpen }: OptionCardProps) {
  const { t } = useTranslation();
  const name = t(`options.names.${itinerary.option}`);
  return (
    <Card>
      <ItinerarySummary itinerary={itinerary} />
      <ButtonRow>
        <StartButton option={name} onPress={onStart} />
        <Button
          variant="secondary"
          label={t('options.details')}
          spoken={sentence(t('options.details'), name)}
          hint={t('options.detailsHint')}
          onPress={onOpen}
        />
      </ButtonRow>
    </Card>
  );
}

export function OptionsScreen({ navigation }: ScreenProps<'Options'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { isCramped } = useSizing();
  const nowMs = useNow();
  const nameOf = useEndName();
  const { start, prompts } = useTripStarter();
  const { from, to, query, isLocating, hasNoPosition, searchAgain } = useDraftOptions();
  const itineraries = query.isFetching || query.error ? undefined : query.data;

  const fastest = itineraries?.[0];
  useEffect(() => {
    if (fastest)
      announce(t('options.found', { duration: spokenDuration(fastest.durationMin, language) }));
  }, [fastest, language, t]);
  useEffect(() => {
    if (hasNoPosition) say(t('options.noPosition'));
  }, [hasNoPosition, t]);

  if (!from || !to) {
    return (
      <Screen title={t('options.title')}>
        <NoTripPlanned />
      </Screen>
    );
  }

  const open = (itinerary: Itinerary) => {
    changeDraft({ opened: itinerary });
    navigation.navigate('Details');
  };
  const again = {
    icon: RotateCw,
    label: t('options.again'),
    hint: t('options.againHint'),
    onPress: searchAgain,
  };
  const isLate = itineraries?.some(({ departAt }) => nowMs - Date.parse(departAt) > LATE_AFTER_MS);
  const ends = [`${t('plan.from')}: ${nameOf(from)}`, `${t('plan.to')}: ${nameOf(to)}`] as const;
  // At the largest sizes it would push the first option off the screen, so there it comes last.
  const summary = (
    <Group spoken={spokenName(ends.join('. '), language)} className="px-1">
      <Text tone="muted">{ends[0]}</Text>
      <Text bold>{ends[1]}</Text>
    </Group>
  );

  return (
    <Screen title={t('options.title')}>
      {!isCramped && summary}
      {(isLocating || query.isFetching) && (
        <Loading label={t(isLocating ? 'options.locating' : 'options.planning')} />
      )}
      {hasNoPosition && (
        <Failure
          title={t('options.noPosition')}
          body={t('options.noPositionBody')}
          onRetry={searchAgain}
        />
      )}
      {!query.isFetching && <RequestFailure query={query} />}
      {(hasNoPosition || query.error) && (
        <Button
          variant="secondary"
          label={t('options.change')}
          hint={t('options.changeHint')}
          onPress={navigation.goBack}
        />
      )}
      {isLate && <Banner kind="warning" title={t('options.departed')} action={again} />}
      {itineraries?.map((itinerary) => (
        <OptionCard
          key={itinerary.option}
          itinerary={itinerary}
          onStart={() => void start(itinerary)}
          onOpen={() => open(itinerary)}
        />
      ))}
      {itineraries && !isLate && <Button variant="secondary" {...again} />}
      {isCramped && summary}
      {prompts}
    </Screen>
  );
}
