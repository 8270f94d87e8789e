import { useIsFocused } from '@react-navigation/native';
import type { Query } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Loading } from '@/components/ui';
import { useFailure, type Request } from '@/hooks/useFailure';
import { failureCode, queryClient } from '@/services/backend';
import { say } from '@/services/speaker';

interface RequestFailureProps {
  query: Request;
  /** Replaces the advice under "No connection". */
  offlineBody?: string;
}

const hasFailed = ({ state }: Query) => state.status === 'error';

/** Shows and speaks why a request failed: once, and again after each Retry that fails. */
export function RequestFailure({ query, offlineBody }: RequestFailureProps) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const failure = useFailure(query);
  const code = failure && failureCode(failure);
  const title = code && t(code === 'noConnection' ? 'common.noConnection' : `errors.${code}`);
  useEffect(() => {
    if (title && isFocused) say(title);
  }, [title, isFocused]);

  if (!title) return null;
  if (code !== 'noConnection') return <Banner kind="alert" title={title} />;

  async function retry() {
    const attempt = query.refetch();
    // Whatever else the screen lacks failed for the same reason.
    void queryClient.refetchQueries(
      { type: 'active', predicate: hasFailed },
      { cancelRefetch: false },
    );
    const { error } = await attempt;
    if (error && failureCode(error) === 'noConnection') say(t('common.noConnection'));
  }
  return (
    <Banner
      kind="alert"
      icon={WifiOff}
      title={title}
      body={offlineBody ?? t('errors.noConnection')}
      action={{
        label: t('common.retry'),
        hint: t('common.retryHint'),
        icon: RotateCw,
        busy: query.isFetching,
        onPress: () => void retry(),
      }}
    />
  );
}

/** Stands in for what a request has not brought yet. */
export function Awaiting(props: RequestFailureProps) {
  return useFailure(props.query) ? <RequestFailure {...props} /> : <Loading />;
}
