import { useTranslation } from 'react-i18next';
import { systemSettings } from '@/services/device';

/** A button for a permission that the app may no longer ask for. A browser has no such page. */
export function useSystemSettingsAction() {
  const { t } = useTranslation();
  if (!systemSettings.canOpen) return undefined;
  return {
    label: t('settings.openSystem'),
    hint: t('settings.openSystemHint'),
    onPress: () => void systemSettings.openApp(),
  };
}
