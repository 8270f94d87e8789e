import type { ServiceAlert } from '@transit/core/model';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';

export const StopAlerts = memo(function StopAlerts({ alerts }: { alerts: ServiceAlert[] }) {
  const { t } = useTranslation();
  return alerts.map(({ id, header, body }, index) => (
    <Banner
      key={id}
      kind="warning"
      title={header ? `${t('stop.alert')}: ${header}` : t('stop.alert')}
      body={body === header ? undefined : body}
      // The rest follow it in the reading order.
      announce={index === 0}
    />
  ));
});
