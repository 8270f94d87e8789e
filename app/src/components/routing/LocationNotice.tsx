import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCity } from '@/hooks/useCities';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import type { LocationTrouble } from '@/hooks/useWhereabouts';

export function LocationNotice({ trouble }: { trouble: LocationTrouble }) {
  const { t } = useTranslation();
  const city = useCity();
  const openSettings = useSystemSettingsAction();
  return (
    <Banner
      kind={trouble === 'imprecise' ? 'warning' : 'info'}
      title={t(`plan.${trouble}`, { city: city?.name })}
      body={t(`plan.${trouble}Body`)}
      action={trouble === 'outside' ? undefined : openSettings}
    />
  );
}
