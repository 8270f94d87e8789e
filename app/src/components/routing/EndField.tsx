import { spokenName } from '@transit/core/wording';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickerField, sentence } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import type { DraftEnd } from '@/stores/plan-draft';

export function useEndName() {
  const { t } = useTranslation();
  return (end: DraftEnd) => (end === 'here' ? t('plan.here') : end?.name);
}

interface EndFieldProps {
  side: 'from' | 'to';
  end: DraftEnd;
  trailing: ReactNode;
}

export function EndField({ side, end, ...field }: EndFieldProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useAppNavigation();
  const name = useEndName()(end);
  const detail = end === 'here' ? undefined : end?.detail;
  return (
    <PickerField
      {...field}
      label={t(`plan.${side}`)}
      hint={t(`plan.${side}Hint`)}
      icon={end === 'here' ? LocateFixed : side === 'from' ? CircleDot : MapPin}
      value={name}
      detail={detail}
      spokenValue={name && spokenName(sentence(name, detail), language)}
      placeholder={t(side === 'from' ? 'plan.chooseFrom' : 'plan.chooseTo')}
      onPress={() => navigation.navigate('Search', { purpose: side })}
    />
  );
}
