import Navigation from 'lucide-react-native/icons/navigation';
import Play from 'lucide-react-native/icons/circle-play';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { ItinerarySummary, NoTripPlanned, Timeline } from '@/components/routing';
import { useTripStarter } from '@/components/trip';
import { Button, ButtonRow, Card, Screen, Section } from '@/components/ui';
import { usePlanDraft } from '@/stores/plan-draft';

export function DetailsScreen() {
  const { t } = useTranslation();
  const itinerary = usePlanDraft((draft) => draft.opened);
  const { start, practise, prompts } = useTripStarter();
  // The summary answers the tap at once; a long timeline follows a frame later.
  const hasTimeline = useDeferredValue(true, false);
  return (
    <Screen title={t('details.title')}>
      {itinerary ? (
        <>
          <Card>
            <ItinerarySummary itinerary={itinerary} />
            <ButtonRow>
              <Button
                icon={Navigation}
                label={t('options.start')}
                hint={t('options.startHint')}
                onPress={() => void start(itinerary)}
              />
              <Button
                variant="secondary"
                icon={Play}
                label={t('details.practise')}
                hint={t('details.practiseHint')}
                onPress={() => void practise(itinerary)}
              />
            </ButtonRow>
          </Card>
          <Section title={t('details.steps')}>
            {hasTimeline && <Timeline itinerary={itinerary} />}
          </Section>
        </>
      ) : (
        <NoTripPlanned />
      )}
      {prompts}
    </Screen>
  );
}
