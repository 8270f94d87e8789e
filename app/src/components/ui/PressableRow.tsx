import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useSizing } from '@/theme';
import { CARD_CLASSES } from './Card';
import { cn } from './cn';
import { Control, type Deed, type Labelled } from './Control';
import { Box } from './elements';
import { Icon } from './Icon';
import { sentence } from './sentence';
import { Text } from './Text';

interface RowBodyProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  children: ReactNode;
}

/** At large sizes on a narrow screen the marks go above the words, which then get the full width. */
export function RowBody({ leading, trailing, children }: RowBodyProps) {
  const { isCramped } = useSizing();
  if (isCramped && leading) {
    return (
      <Box className="gap-1">
        <Box className="flex-row items-center justify-between">
          {leading}
          {trailing}
        </Box>
        {children}
      </Box>
    );
  }
  return (
    <Box className="flex-row items-center gap-3">
      {leading}
      <Box className="flex-1 gap-1">{children}</Box>
      {trailing}
    </Box>
  );
}

export const ROW_CLASSES = 'min-h-14 justify-center px-card py-3';

interface PressableRowProps extends Labelled {
  icon?: LucideIcon;
  /** Stands alone as a card, rather than inside `Rows`. */
  card?: boolean;
  children: ReactNode;
}

/** A whole row that opens something. `label` is the full sentence that it is read as. */
export function PressableRow({ icon, card, children, ...action }: PressableRowProps & Deed) {
  const { isCramped } = useSizing();
  return (
    <Control
      {...action}
      role={action.href ? 'link' : 'button'}
      ring="inside"
      className={cn(ROW_CLASSES, card ? CARD_CLASSES : 'rounded-[10px]')}
    >
      <RowBody
        leading={icon && <Icon icon={icon} tone="accent" />}
        trailing={(icon || !isCramped) && <Icon icon={ChevronRight} tone="muted" />}
      >
        {children}
      </RowBody>
    </Control>
  );
}

interface LinkRowProps extends Omit<PressableRowProps, 'label' | 'children'> {
  title: string;
  detail?: string;
}

export function LinkRow({ title, detail, ...row }: LinkRowProps & Deed) {
  return (
    <PressableRow {...row} label={sentence(title, detail)}>
      <Box>
        <Text bold>{title}</Text>
        {!!detail && <Text tone="muted">{detail}</Text>}
      </Box>
    </PressableRow>
  );
}
