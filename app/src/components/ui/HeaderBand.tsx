import type { LucideIcon } from 'lucide-react-native';
import type { Ref } from 'react';
import type { Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontSizeAt, textWidth, useSizing } from '@/theme';
import { cn } from './cn';
import { Control, type Action } from './Control';
import { Box, type OnLayout } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';

interface HeaderBandProps {
  title: string;
  spokenTitle?: string;
  isQuiet?: boolean;
  titleRef: Ref<NativeText>;
  /** Back, or Close. */
  exit?: Action & { icon: LucideIcon };
  onLayout?: OnLayout;
}

/** With a title of one line, at the usual text size. */
export const USUAL_BAND_HEIGHT = 56;
const MAX_QUIET_SIZE = 28;

export function HeaderBand({
  title,
  spokenTitle,
  isQuiet,
  titleRef,
  exit,
  onLayout,
}: HeaderBandProps) {
  const { scale, width, iconSize, isCramped } = useSizing();
  const { left, right } = useSafeAreaInsets();
  const fontSize = Math.min(fontSizeAt('title', scale), isQuiet ? MAX_QUIET_SIZE : Infinity);
  const exitWidth = iconSize + 24;
  const room = width - left - right - 16;
  const centred = textWidth(title, fontSize) <= room - (exit ? 2 * exitWidth : 16);
  const isBelowExit =
    exit && isCramped && !isQuiet && textWidth(title, fontSize) > room - exitWidth;

  return (
    <Box
      onLayout={onLayout}
      style={{ paddingLeft: left + 4, paddingRight: right + 4 }}
      className={cn(
        'min-h-14 border-b-card border-headerEdge bg-header py-0.5',
        !isBelowExit && 'flex-row items-center',
      )}
    >
      {exit && (
        <Control
          role="button"
          ring="header"
          label={exit.label}
          hint={exit.hint}
          onPress={exit.onPress}
          className="self-start rounded-lg p-3 active:bg-buttonFill"
        >
          <Icon icon={exit.icon} tone="headerText" />
        </Control>
      )}
      <Box
        style={{ paddingRight: exit && centred ? exitWidth : 8 }}
        className={cn('py-1.5', !isBelowExit && 'flex-1', (!exit || isBelowExit) && 'pl-2')}
      >
        <Text
          ref={titleRef}
          size="title"
          maxFontSize={fontSize}
          tone="headerText"
          headingLevel={1}
          centred={centred}
          spoken={spokenTitle}
        >
          {title}
        </Text>
      </Box>
    </Box>
  );
}
