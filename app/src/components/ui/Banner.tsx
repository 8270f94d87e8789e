import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactNode } from 'react';
import { fontSizeAt, lineHeightOf, useSizing } from '@/theme';
import { Button, type ButtonProps } from './Button';
import { Group } from './Card';
import { cn } from './cn';
import { Box } from './elements';
import { Icon } from './Icon';
import { announce as announceText } from './platform';
import { Text } from './Text';

const bannerClasses = cva('gap-3 rounded-lg border-2 px-3 py-2.5', {
  variants: {
    kind: {
      info: 'border-accent bg-selected',
      warning: 'border-warningText bg-warningSurface',
      alert: 'border-alertText bg-alertSurface',
      success: 'border-successText bg-successSurface',
    },
  },
});

/** Each kind has its own icon, so none is told by colour alone. */
const KINDS = {
  info: { icon: Info, tone: 'text' },
  warning: { icon: TriangleAlert, tone: 'warningText' },
  alert: { icon: CircleAlert, tone: 'alertText' },
  success: { icon: CircleCheck, tone: 'successText' },
} as const;

interface BannerProps {
  kind: keyof typeof KINDS;
  title: string;
  body?: string;
  icon?: LucideIcon;
  large?: boolean;
  /** Has screen readers read it when it appears or changes. */
  announce?: boolean;
  action?: ButtonProps;
  children?: ReactNode;
}

export function Banner({
  kind,
  title,
  body,
  icon,
  large,
  announce,
  action,
  children,
}: BannerProps) {
  const { isCramped, scale } = useSizing();
  const size = large ? 'title' : 'body';
  const firstLine = lineHeightOf(fontSizeAt(size, scale));
  const { tone } = KINDS[kind];
  const spoken = body ? `${title.replace(/\.$/, '')}. ${body}` : title;
  useEffect(() => {
    if (announce) announceText(spoken);
  }, [announce, spoken]);

  return (
    <Box className={bannerClasses({ kind })}>
      <Group spoken={spoken} className={isCramped ? 'gap-1' : 'flex-row items-start gap-2.5'}>
        <Box className="justify-center" style={{ minHeight: isCramped ? 0 : firstLine }}>
          <Icon icon={icon ?? KINDS[kind].icon} tone={tone} />
        </Box>
        <Box className={cn('gap-0.5', !isCramped && 'flex-1')}>
          <Text bold size={size} tone={tone}>
            {title}
          </Text>
          {!!body && <Text tone={tone}>{body}</Text>}
        </Box>
      </Group>
      {children}
      {action && <Button variant="secondary" {...action} />}
    </Box>
  );
}
