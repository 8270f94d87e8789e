import type { LucideIcon } from 'lucide-react-native';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { useSizing } from '@/theme';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Group } from './Card';
import { cn } from './cn';
import { Box } from './elements';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Heading, Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** What to do next. */
  body: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, body, action }: EmptyStateProps) {
  // Centred lines are hard to find again under a magnifier.
  const centred = !useSizing().isStacked;
  return (
    <Box className={cn('gap-4', centred ? 'px-card py-8' : 'px-1 py-3')}>
      <Box className={cn('gap-2', centred ? 'items-center' : 'items-start')}>
        <Box className="mb-1 rounded-full border-card border-divider bg-selected p-5">
          <Icon icon={icon} tone="accent" size={48} />
        </Box>
        <Heading centred={centred}>{title}</Heading>
        <Text centred={centred} tone="muted">
          {body}
        </Text>
      </Box>
      {action && <Button {...action} />}
    </Box>
  );
}

export function Loading({ label }: { label?: string }) {
  const { t } = useTranslation();
  const caption = label ?? t('common.loading');
  return (
    <Group spoken={caption} className="items-center gap-3 py-8">
      <Spinner tone="accent" />
      <Text centred tone="muted">
        {caption}
      </Text>
    </Group>
  );
}

interface FailureProps {
  title: string;
  body?: string;
  icon?: LucideIcon;
  onRetry?: () => void;
}

export function Failure({ onRetry, ...message }: FailureProps) {
  const { t } = useTranslation();
  return (
    <Box className="gap-3">
      <Banner kind="alert" {...message} />
      {onRetry && (
        <Button
          label={t('common.retry')}
          hint={t('common.retryHint')}
          icon={RotateCw}
          onPress={onRetry}
        />
      )}
    </Box>
  );
}
