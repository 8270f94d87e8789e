import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui';
import { openTab } from '@/navigation';

/** A browser can reload Options or Details, and the trip being planned is not stored. */
export function NoTripPlanned() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Route}
      title={t('options.nothing')}
      body={t('options.nothingBody')}
      action={{
        label: t('plan.title'),
        hint: t('options.changeHint'),
        onPress: () => openTab('Plan'),
      }}
    />
  );
}
