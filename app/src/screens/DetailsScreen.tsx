import Play from 'lucide-react-native/icons/circle-play';
import { useTranslation } from 'react-i18next';
import { ItinerarySummary, NoTripPlanned, StartButton, Timeline } from '@/components/routing';
import { useTripStarter } from '@/components/trip';
import { Button, ButtonRow, Card, Screen, Section } from '@/components/ui';
import { usePlanDraft } from '@/stores/plan-draft';

export function DetailsScreen() {
  const { t } = useTranslation();
  const itinerary = usePlanDraft((draft) => draft.opened);
  const { start, practise, prompts } = useTripStarter();
  return (
    <Screen title={t('details.title')}>
      {itinerary ? (
        <>
          <Card>
            <ItinerarySummary itinerary={itinerary} />
            <ButtonRow>
              <StartButton onPress={() => void start(itinerary)} />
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
            <Timeline itinerary={itinerary} />
          </Section>
        </>
      ) : (
        <NoTripPlanned />
      )}
      {prompts}
    </Screen>
  );
}
