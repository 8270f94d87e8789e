import { createContext, use, useRef, type ReactNode } from 'react';
import type { HostInstance, View } from 'react-native';
import { cn } from './cn';
import { Target, type TargetProps } from './elements';

/** What every control must tell a screen reader. */
export interface Labelled {
  label: string;
  /** What using it does. */
  hint: string;
}

export interface Action extends Labelled {
  onPress: () => void;
}

/** A control runs a function, or leads to an address outside the app. */
export type Deed = { onPress: () => void; href?: never } | { href: string; onPress?: never };

interface ControlProps
  extends Labelled, Pick<TargetProps, 'role' | 'language' | 'ring' | 'disabled'> {
  /** Chosen, for a radio or tab; on, for a switch; expanded, for a button. */
  isOn?: boolean;
  busy?: boolean;
  className?: string;
  children: ReactNode;
}

/** Tells a screen which control was used last, so that focus can go back there. */
export const PressReport = createContext<((control: HostInstance | null) => void) | null>(null);

/** Everything that can be pressed is one of these. */
export function Control({ label, isOn, busy, className, onPress, ...target }: ControlProps & Deed) {
  const { role } = target;
  const element = useRef<View>(null);
  const reportPress = use(PressReport);
  const press = () => {
    if (busy) return;
    reportPress?.(element.current);
    onPress?.();
  };
  return (
    <Target
      {...target}
      ref={element}
      aria-label={label}
      aria-selected={role === 'tab' ? isOn : undefined}
      aria-checked={role === 'radio' || role === 'switch' ? isOn : undefined}
      aria-expanded={role === 'button' ? isOn : undefined}
      aria-busy={busy}
      onPress={press}
      className={cn('min-h-12 min-w-12 active:bg-pressed', className)}
    />
  );
}
