import { AccessibilityInfo, type AccessibilityProps, type HostInstance } from 'react-native';

/** How the kit's few needs are met on a phone. `platform.web.ts` meets them in a browser. */

export const announce = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });

export const moveFocusTo = (element: HostInstance): void =>
  AccessibilityInfo.sendAccessibilityEvent(element, 'focus');

/** A phone shows no window title. */
export function nameWindow(_title: string): void {}

export const hintedAs = (hint: string): AccessibilityProps => ({ accessibilityHint: hint });

/** Props that make a view one stop for a screen reader, read as `spoken`. */
export const spokenAs = (spoken: string): AccessibilityProps => ({
  accessible: true,
  accessibilityLabel: spoken,
});

/** Props for a scrolling area, which a keyboard has to be able to reach. */
export const SCROLLER_PROPS: AccessibilityProps = {};
