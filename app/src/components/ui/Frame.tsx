import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { use, useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSizing } from '@/theme';
import { PressReport } from './Control';
import { Box, type OnLayout } from './elements';
import { HeaderBand, USUAL_BAND_HEIGHT } from './HeaderBand';
import { nameWindow } from './platform';
import { useScreenFocus } from './useScreenFocus';

export interface FrameProps {
  title: string;
  spokenTitle?: string;
  /** The title only says where the rider is, and must not push an instruction off the screen. */
  quietTitle?: boolean;
  /** Pinned under the content while there is room; otherwise it follows the content. */
  footer?: ReactNode;
  /** `false` hides Back; a function replaces what it does. */
  back?: boolean | (() => void);
  /** The screen focuses a field of its own, so the title must not take focus. */
  focusesField?: boolean;
}

/** What is not pinned, for the scrolling area to show before and after its content. */
interface Unpinned {
  top: ReactElement | null;
  bottom: ReactElement | null;
}

const PINNED_SHARE = 1 / 3;
/** Edges thicken in High Contrast, and a browser reports no new layout for that alone. */
const EDGE_ALLOWANCE = 4;

/** The readable column: gutters, clear of notches, and no wider than the eye can follow. */
export function Column({ children, className }: { children: ReactNode; className?: string }) {
  const { width, columnWidth, gutter } = useSizing();
  const { left, right } = useSafeAreaInsets();
  const margin = Math.max((width - columnWidth) / 2, left, right) + gutter;
  return (
    <Box style={{ paddingLeft: margin, paddingRight: margin }} className={className}>
      {children}
    </Box>
  );
}

/** A right guess spares the screen a second drawing. */
function useHeight(guess: number) {
  const [height, setHeight] = useState(guess);
  // A screen behind another measures as nothing, which says nothing about its bars.
  const measure: OnLayout = ({ nativeEvent: { layout } }) => {
    if (layout.height > 0) setHeight(Math.ceil(layout.height));
  };
  return [height, measure] as const;
}

/** Header band and footer around a scrolling area. Pinned bars never take over a third of the screen. */
export function Frame(props: FrameProps & { children: (unpinned: Unpinned) => ReactNode }) {
  const { title, spokenTitle, quietTitle, footer, back = true, focusesField, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height, isStacked, isShort } = useSizing();
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const { titleRef, reportPress } = useScreenFocus(!focusesField);
  useFocusEffect(useCallback(() => nameWindow(`${title} – ${t('common.appName')}`), [title, t]));

  const [headerHeight, measureHeader] = useHeight(USUAL_BAND_HEIGHT);
  const [footerHeight, measureFooter] = useHeight(0);
  const homeBarHeight = tabBarHeight === undefined ? insets.bottom : 0;
  const spare =
    height * PINNED_SHARE - EDGE_ALLOWANCE - insets.top - homeBarHeight - (tabBarHeight ?? 0);
  const pinsFooter = !!footer && footerHeight <= spare;
  const pinsHeader =
    !isStacked && !isShort && headerHeight + (pinsFooter ? footerHeight : 0) <= spare;

  const [isFirstInStack] = useState(() => navigation.getState()?.index === 0);
  const goBack = typeof back === 'function' ? back : back && !isFirstInStack && navigation.goBack;
  const header = (
    <HeaderBand
      title={title}
      spokenTitle={spokenTitle}
      isQuiet={quietTitle}
      titleRef={titleRef}
      onLayout={measureHeader}
      exit={
        goBack
          ? {
              icon: ArrowLeft,
              label: t('common.back'),
              hint: t('common.backHint'),
              onPress: goBack,
            }
          : undefined
      }
    />
  );
  const bottomBar = (
    <Box style={{ paddingBottom: homeBarHeight }} className={footer ? 'bg-surface' : undefined}>
      {!!footer && (
        <Box onLayout={measureFooter} className="border-t-card border-divider">
          <Column className="gap-2 py-2">{footer}</Column>
        </Box>
      )}
    </Box>
  );

  return (
    <PressReport value={reportPress}>
      <Box role="main" className="flex-1 bg-background">
        <Box style={{ height: insets.top }} className="bg-header" />
        {pinsHeader && header}
        <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
          {children({ top: pinsHeader ? null : header, bottom: pinsFooter ? null : bottomBar })}
          {pinsFooter && bottomBar}
        </KeyboardAvoidingView>
      </Box>
    </PressReport>
  );
}
