import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Failure, Screen } from '@/components/ui';
import { countEvent } from '@/services/diagnostics';

function CrashNotice({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.crashTitle')}>
      <Failure title={t('common.crashBody')} onRetry={onRetry} />
    </Screen>
  );
}

/** Around each screen, so that one failing leaves Back, the tabs and spoken guidance working. */
export class CrashBoundary extends Component<{ children: ReactNode }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch() {
    countEvent('screenCrashed');
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashNotice onRetry={() => this.setState({ hasCrashed: false })} />;
  }
}
