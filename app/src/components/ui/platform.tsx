import type { ReactNode } from 'react';
import {
  AccessibilityInfo,
  Linking,
  type AccessibilityProps,
  type HostInstance,
  type Role,
} from 'react-native';

/** How the kit's few needs are met on a phone. `platform.web.tsx` meets them in a browser. */

export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

export const moveFocusTo = (element: HostInstance): void =>
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');

export const followLink = (href: string): void => void Linking.openURL(href);

/** A phone shows no window title. */
export function nameWindow(_title: string): void {}

export const joinAtSoftHyphens = (parts: string[]): ReactNode => parts.join('\u00AD');

/** Where the keyboard's focus ring is drawn. */
export type Ring = 'outside' | 'inside' | 'header';

export interface ControlNeeds {
  hint: string;
  role?: Role;
  ring?: Ring;
  href?: string;
}

export const controlProps = ({ hint }: ControlNeeds): AccessibilityProps => ({
  accessibilityHint: hint,
});

/** Props that make a view one stop for a screen reader, read as `spoken`. */
export const spokenAs = (spoken: string): AccessibilityProps => ({
  accessible: true,
  accessibilityLabel: spoken,
});

/** Props for a scrolling area, which a keyboard has to be able to reach. */
export const SCROLLER_PROPS: AccessibilityProps = {};
