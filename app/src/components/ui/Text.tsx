import { cva, type VariantProps } from 'class-variance-authority';
import { memo, useState, type Ref } from 'react';
import type { Text as NativeText } from 'react-native';
import type { Language } from '@transit/core/model';
import { FONTS, fontSizeAt, lineHeightOf, textWidth, useSizing, type TextSize } from '@/theme';
import { cn } from './cn';
import { Letters, type OnLayout } from './elements';
import { splitAtHyphens, unbrokenRuns } from './hyphenation';

const textClasses = cva('max-w-full', {
  variants: {
    tone: {
      text: 'text-text',
      muted: 'text-muted',
      accent: 'text-accent',
      danger: 'text-danger',
      headerText: 'text-headerText',
      buttonText: 'text-buttonText',
      warningText: 'text-warningText',
      alertText: 'text-alertText',
      successText: 'text-successText',
    },
    centred: { true: 'text-center' },
  },
  defaultVariants: { tone: 'text' },
});

type Tone = NonNullable<VariantProps<typeof textClasses>['tone']>;

interface TextProps {
  children: string | undefined;
  size?: TextSize;
  tone?: Tone;
  /** Sizes above `body` are bold unless told otherwise. */
  bold?: boolean;
  centred?: boolean;
  /** Digits of one width, so that times line up. */
  tabular?: boolean;
  /** What a phone's screen reader says instead, such as a name with its abbreviations in full. */
  spoken?: string;
  /** For words that are not in the app's language. */
  language?: Language;
  /** Only for bars, which must leave room for the content. */
  maxFontSize?: number;
  headingLevel?: 1 | 2 | 3;
  className?: string;
  ref?: Ref<NativeText>;
}

/** No column is narrower than this share of the window, so shorter words need no measuring. */
const NARROWEST_COLUMN = 0.25;
/** On short lines, "4 min" would often be parted. */
const NUMBER_AND_UNIT = /(\b\d{1,3}) (?=(?:m|min|h|м|мин|ч)(?:[ ,.]|$))/g;
const CARD_EDGE = 2;

export const Text = memo(function Text({
  children = '',
  size = 'body',
  tone,
  bold = size !== 'body' && size !== 'tab',
  centred,
  tabular,
  spoken,
  language,
  maxFontSize = Infinity,
  headingLevel,
  className,
  ref,
}: TextProps) {
  const { scale, width, gutter, padding, isBoldText, isStacked } = useSizing();
  const isBold = bold || isBoldText;
  const text = isStacked ? children.replace(NUMBER_AND_UNIT, '$1\u00A0') : children;
  const widestEms = unbrokenRuns(text).reduce(
    (most, run) => Math.max(most, textWidth(run, 1, isBold)),
    0,
  );
  const roomInCard = width - 2 * (gutter + padding + CARD_EDGE);

  // A heading gives up some of its extra size sooner than break a word.
  const wholeWordSize = Math.floor(roomInCard / widestEms);
  const canShrink = wholeWordSize >= fontSizeAt('body', scale);
  const fontSize = Math.min(
    fontSizeAt(size, scale),
    maxFontSize,
    canShrink ? wholeWordSize : Infinity,
  );

  // Only a word wider than its line is hyphenated; any other moves down whole.
  const [measuredRoom, setMeasuredRoom] = useState(Infinity);
  const room = Math.min(measuredRoom, roomInCard);
  const widthOf = (word: string) => textWidth(word, fontSize, isBold);
  const widest = widestEms * fontSize;
  const mayBreak = widest > width * NARROWEST_COLUMN;
  const measure: OnLayout = ({ nativeEvent: { layout } }) =>
    setMeasuredRoom(layout.width > 0 && layout.width < widest ? layout.width : Infinity);

  return (
    <Letters
      // Measuring starts at mount, and has to start again for a longer word in the same box.
      key={mayBreak && !ref ? widest : 0}
      ref={ref}
      onLayout={mayBreak || ref ? measure : undefined}
      text={widest > room ? splitAtHyphens(text, (run) => widthOf(run) > room) : text}
      spoken={spoken}
      language={language}
      headingLevel={headingLevel}
      className={cn(textClasses({ tone, centred }), className)}
      style={{
        fontFamily: isBold ? FONTS.bold : FONTS.regular,
        fontSize,
        lineHeight: lineHeightOf(fontSize),
        fontVariant: tabular ? ['tabular-nums'] : undefined,
      }}
    />
  );
});

export function Heading(props: TextProps) {
  return <Text size="title" bold headingLevel={2} {...props} />;
}
