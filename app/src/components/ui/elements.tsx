import type { ComponentType, ReactNode, Ref } from 'react';
import {
  Linking,
  Pressable,
  Text,
  View,
  type AccessibilityProps,
  type ViewStyle,
} from 'react-native';

// The three elements that every screen is made of, on a phone. `elements.web.tsx` has a browser's.

/** Lengths that depend on the window or the text size. Any other style is a class. */
type Lengths = Pick<
  ViewStyle,
  'width' | 'height' | 'minWidth' | 'minHeight' | 'paddingLeft' | 'paddingRight' | 'paddingBottom'
>;

export type OnLayout = (event: {
  nativeEvent: { layout: { width: number; height: number } };
}) => void;

export interface BoxProps extends AccessibilityProps {
  className?: string;
  style?: Lengths;
  onLayout?: OnLayout;
  children?: ReactNode;
}

/** A column, unless its classes say otherwise. It needs `relative` to anchor an absolute child. */
export const Box = View as ComponentType<BoxProps>;

export interface LettersProps {
  /** Whole words, or the parts between which a hyphen may fall. */
  text: string | string[];
  spoken?: string;
  language?: string;
  headingLevel?: 1 | 2 | 3;
  className: string;
  style: {
    fontFamily: string;
    fontSize: number;
    lineHeight: number;
    fontVariant?: ['tabular-nums'];
  };
  onLayout?: OnLayout;
  ref?: Ref<Text>;
}

export function Letters({ text, spoken, language, headingLevel, ...rest }: LettersProps) {
  const isWhole = typeof text === 'string';
  return (
    <Text
      {...rest}
      allowFontScaling={false}
      android_hyphenationFrequency={isWhole ? 'none' : 'normal'}
      textBreakStrategy="simple"
      // Soft hyphens make a screen reader spell a word out in pieces.
      accessibilityLabel={spoken ?? (isWhole ? undefined : text.join(''))}
      accessibilityLanguage={language}
      role={headingLevel && 'heading'}
    >
      {isWhole ? text : text.join('\u00AD')}
    </Text>
  );
}

export interface TargetProps extends Pick<
  AccessibilityProps,
  'aria-label' | 'aria-selected' | 'aria-checked' | 'aria-expanded' | 'aria-busy'
> {
  role: 'button' | 'link' | 'radio' | 'switch' | 'tab';
  hint: string;
  /** An address outside the app, which a press opens. */
  href?: string;
  language?: string;
  /** Where a browser draws the keyboard's focus ring, if not around the outside. */
  ring?: 'inside' | 'header';
  disabled?: boolean;
  className: string;
  onPress: () => void;
  ref: Ref<View>;
  children: ReactNode;
}

export function Target({ hint, href, language, ring: _ring, onPress, ...rest }: TargetProps) {
  const press = () => {
    onPress();
    if (href !== undefined) void Linking.openURL(href);
  };
  return (
    <Pressable
      {...rest}
      accessibilityHint={hint}
      accessibilityLanguage={language}
      onPress={press}
    />
  );
}
