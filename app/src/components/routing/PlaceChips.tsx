import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_ICONS } from '@/components/saved';
import { announce, Chip, ChipRow, sentence } from '@/components/ui';
import { useAppNavigation } from '@/navigation';
import { endOfPlace } from '@/services/trip-ends';
import { changeDraft } from '@/stores/plan-draft';
import { findPlace, useSaved } from '@/stores/saved';

function PlaceChip({ kind }: { kind: 'home' | 'work' }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const place = useSaved((saved) => findPlace(saved, kind));
  if (!place) {
    return (
      <Chip
        icon={Plus}
        label={t(`plan.setPlace.${kind}`)}
        hint={t('plan.setPlaceHint')}
        onPress={() => navigation.navigate('Search', { purpose: kind })}
      />
    );
  }
  const choose = () => {
    changeDraft({ to: endOfPlace(place) });
    announce(sentence(t('plan.to'), place.label));
  };
  return (
    <Chip
      icon={PLACE_ICONS[kind]}
      label={place.label}
      hint={t('plan.placeHint')}
      onPress={choose}
    />
  );
}

export const PlaceChips = memo(function PlaceChips() {
  return (
    <ChipRow>
      <PlaceChip kind="home" />
      <PlaceChip kind="work" />
    </ChipRow>
  );
});
