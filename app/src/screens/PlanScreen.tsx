import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Mic from 'lucide-react-native/icons/mic';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { RequestFailure } from '@/components/backend';
import {
  EndField,
  ExampleTrip,
  LocationNotice,
  PlaceChips,
  TimeChooser,
  useEndName,
} from '@/components/routing';
import { announce, Button, Card, IconButton, Screen } from '@/components/ui';
import { useCities, useCity } from '@/hooks/useCities';
import { useWhereabouts } from '@/hooks/useWhereabouts';
import { useAppNavigation } from '@/navigation';
import { changeDraft, usePlanDraft, type DraftEnd } from '@/stores/plan-draft';

export function PlanScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const city = useCity();
  const { query: citiesQuery } = useCities();
  const { trouble, canStartHere } = useWhereabouts({ looksAgain: true });
  const nameOf = useEndName();

  const usable = (end: DraftEnd) => (end === 'here' && !canStartHere ? null : end);
  const from = usable(usePlanDraft((draft) => draft.from));
  const to = usable(usePlanDraft((draft) => draft.to));

  const swap = () => {
    changeDraft({ from: to, to: from });
    announce(
      t('plan.swapped', {
        from: nameOf(to) ?? t('plan.chooseFrom'),
        to: nameOf(from) ?? t('plan.chooseTo'),
      }),
    );
  };
  // With an end missing, the next step is to choose it, which beats an error to find and read.
  const search = () =>
    from && to
      ? navigation.navigate('Options')
      : navigation.navigate('Search', { purpose: from ? 'to' : 'from' });
  const example = city && <ExampleTrip city={city} />;

  return (
    <Screen
      title={t('plan.title')}
      footer={
        <Button
          icon={Search}
          label={t('plan.search')}
          hint={t('plan.searchHint')}
          onPress={search}
        />
      }
    >
      {trouble && <LocationNotice trouble={trouble} />}
      {!canStartHere && example}
      {!city && <RequestFailure query={citiesQuery} />}
      <Card>
        <EndField
          side="from"
          end={from}
          trailing={
            <IconButton
              icon={ArrowUpDown}
              label={t('plan.swap')}
              hint={t('plan.swapHint')}
              onPress={swap}
            />
          }
        />
        <EndField
          side="to"
          end={to}
          trailing={
            <IconButton
              icon={Mic}
              label={t('plan.voice')}
              hint={t('plan.voiceHint')}
              onPress={() => navigation.navigate('Search', { purpose: 'to', byVoice: true })}
            />
          }
        />
        <PlaceChips />
      </Card>
      {city && <TimeChooser city={city} />}
      {canStartHere && city?.isSample && example}
    </Screen>
  );
}
