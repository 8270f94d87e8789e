import { useTranslation } from 'react-i18next';
import { LookChooser } from '@/components/look';
import { BadgeLegend } from '@/components/transit';
import { Screen } from '@/components/ui';

export function PlanScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Plan')}>
      <LookChooser />
      <BadgeLegend />
    </Screen>
  );
}
