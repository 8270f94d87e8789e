import { createContext, use, useRef, type ReactNode } from 'react';
import { Pressable, type HostInstance, type View } from 'react-native';
import { cn } from './cn';
import { controlProps, followLink, type Ring } from './platform';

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

interface ControlProps extends Labelled {
  role: 'button' | 'link' | 'radio' | 'switch' | 'tab';
  /** Chosen, for a radio or tab; on, for a switch; expanded, for a button. */
  isOn?: boolean;
  disabled?: boolean;
  busy?: boolean;
  language?: string;
  ring?: Ring;
  className?: string;
  children: ReactNode;
}

/** Tells a screen which control was used last, so that focus can go back there. */
export const PressReport = createContext<((control: HostInstance | null) => void) | null>(null);

/** The app's only Pressable. */
export function Control(props: ControlProps & Deed) {
  const { label, hint, role, isOn, disabled, busy, language, ring, className, children } = props;
  const element = useRef<View>(null);
  const reportPress = use(PressReport);
  const press = () => {
    if (disabled || busy) return;
    reportPress?.(element.current);
    if (props.href === undefined) props.onPress();
    else followLink(props.href);
  };
  return (
    <Pressable
      ref={element}
      role={role}
      aria-label={label}
      aria-selected={role === 'tab' ? isOn : undefined}
      aria-checked={role === 'radio' || role === 'switch' ? isOn : undefined}
      aria-expanded={role === 'button' ? isOn : undefined}
      aria-busy={busy}
      accessibilityLanguage={language}
      disabled={disabled}
      onPress={press}
      className={cn('min-h-12 min-w-12 active:bg-pressed', className)}
      {...controlProps({ hint, role, ring, href: props.href })}
    >
      {children}
    </Pressable>
  );
}
