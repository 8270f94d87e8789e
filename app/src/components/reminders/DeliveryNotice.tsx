import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { notifications, systemSettings } from '@/services/device';

/** What could keep a reminder from coming on this device. */
export function DeliveryNotice() {
  const { t } = useTranslation();
  if (!notifications.canSchedule) return <Banner kind="info" title={t('reminders.browserOnly')} />;
  if (!systemSettings.hasExactAlarmPage) return null;
  return (
    <Banner
      kind="info"
      title={t('reminders.exactTitle')}
      body={t('reminders.exactBody')}
      action={{
        label: t('settings.openSystem'),
        hint: t('settings.openSystemHint'),
        onPress: () => void systemSettings.openExactAlarms(),
      }}
    />
  );
}
