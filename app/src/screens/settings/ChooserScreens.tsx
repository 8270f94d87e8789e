import { useTranslation } from 'react-i18next';
import { LookChooser } from '@/components/look';
import { StorageNotice } from '@/components/saved';
import { RegionChooser } from '@/components/settings';
import { BadgeLegend } from '@/components/transit';
import { Screen } from '@/components/ui';

export function LookScreen() {
  return (
    <Screen title={useTranslation().t('settings.look')}>
      <LookChooser />
      <StorageNotice />
    </Screen>
  );
}

export function RegionScreen() {
  return (
    <Screen title={useTranslation().t('settings.region')}>
      <RegionChooser />
      <StorageNotice />
    </Screen>
  );
}

export function LegendScreen() {
  return (
    <Screen title={useTranslation().t('settings.legend')}>
      <BadgeLegend />
    </Screen>
  );
}
