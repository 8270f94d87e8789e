import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { fontSizeAt, textWidth, useSizing } from '@/theme';
import { cn } from './cn';
import { Control, type Action } from './Control';
import { Box } from './elements';
import { unbrokenRuns } from './hyphenation';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

export const buttonClasses = cva('items-center justify-center rounded-lg border-control', {
  variants: {
    variant: {
      primary: 'border-buttonOutline bg-buttonFill active:bg-buttonPressed',
      secondary: 'border-buttonOutline bg-surface',
      danger: 'border-danger bg-surface',
      // Dashes, not fading, so that the label can still be read.
      disabled: 'border-dashed border-border bg-surface active:bg-surface',
    },
  },
});

export const BUTTON_TONES = {
  primary: 'buttonText',
  secondary: 'text',
  danger: 'danger',
  disabled: 'muted',
} as const;

export interface ButtonProps extends Action {
  variant?: 'primary' | 'secondary' | 'danger';
  icon?: LucideIcon;
  /** A fuller label for screen readers, where several buttons show the same words. */
  spoken?: string;
  disabled?: boolean;
  busy?: boolean;
  className?: string;
}

/** Points that a button's edges, padding and gap take from its label. */
const TRIMMINGS = 44;

export function Button({ label, spoken, variant, icon, className, ...control }: ButtonProps) {
  const { scale, width, gutter, padding, iconSize } = useSizing();
  const look = control.disabled ? 'disabled' : (variant ?? 'primary');
  const tone = BUTTON_TONES[look];
  const roomBesideIcon = width - 2 * (gutter + padding) - iconSize - TRIMMINGS;
  const fitsBeside = unbrokenRuns(label).every(
    (word) => textWidth(word, fontSizeAt('body', scale)) <= roomBesideIcon,
  );
  return (
    <Control
      {...control}
      role="button"
      label={spoken ?? label}
      className={cn(
        buttonClasses({ variant: look }),
        'max-w-full py-2',
        fitsBeside ? 'flex-row gap-2 px-3' : 'px-1',
        className,
      )}
    >
      {control.busy ? <Spinner tone={tone} /> : icon && <Icon icon={icon} tone={tone} />}
      <Text bold centred tone={tone} className="shrink">
        {label}
      </Text>
    </Control>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'icon' | 'spoken'> {
  icon: LucideIcon;
  iconSize?: number;
}

export function IconButton({ icon, iconSize, variant, className, ...control }: IconButtonProps) {
  const look = control.disabled ? 'disabled' : (variant ?? 'secondary');
  return (
    <Control
      {...control}
      role="button"
      className={cn(buttonClasses({ variant: look }), 'p-2', className)}
    >
      <Icon icon={icon} tone={BUTTON_TONES[look]} size={iconSize} />
    </Control>
  );
}

/** Buttons share a line while their labels fit on it, and fill whichever line they are on. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <Box className="flex-row flex-wrap gap-2">
      {Children.map(
        children,
        (button) => button && <Box className="max-w-full grow">{button}</Box>,
      )}
    </Box>
  );
}
