import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useStorageTrouble } from '@/services/storage';

/** Says so when stored data would not open, or when a change is on screen but not stored. */
export function StorageNotice() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { hasUnreadable, retries } = useStorageTrouble();
  const failedWrites = Object.values(retries);
  return (
    <>
      {hasUnreadable && (
        <Banner
          kind="warning"
          title={t('saved.unreadableTitle')}
          body={t('saved.unreadableBody')}
        />
      )}
      {failedWrites.length > 0 && (
        <Banner
          kind="alert"
          announce={isFocused}
          title={t('saved.outcome.failed')}
          body={t('saved.unwrittenBody')}
          action={{
            label: t('common.retry'),
            hint: t('common.retryHint'),
            onPress: () => failedWrites.forEach((retry) => void retry()),
          }}
        />
      )}
    </>
  );
}
