import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Signpost from 'lucide-react-native/icons/signpost';
import Star from 'lucide-react-native/icons/star';
import { memo, use, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box, cn, Control, Icon, Text } from '@/components/ui';
import { useIsTripRunning } from '@/stores/trip';
import { fontSizeAt, textWidth, useSizing } from '@/theme';
import { navigationRef } from './navigate';
import { TABS } from './routes';

const ICONS = { Plan: Route, Stops: Signpost, Saved: Star, Settings };
const MAX_LABEL_SIZE = 26;
const MAX_ICON_SIZE = 30;
/** Between a label and the edges of its tab, both sides together. */
const LABEL_MARGIN = 4;

/** Part of the tab bar, so that it is on every tab and counts toward the height of pinned bars. */
function BackToTrip() {
  const { t } = useTranslation();
  return (
    <Control
      role="button"
      ring="header"
      label={t('plan.backToTrip')}
      hint={t('plan.backToTripHint')}
      onPress={() => navigationRef.navigate('Trip')}
      className="flex-row items-center justify-center gap-2 bg-buttonFill px-2 active:bg-buttonPressed"
    >
      <Icon icon={Navigation} tone="buttonText" size={24} />
      <Text bold tone="buttonText" maxFontSize={MAX_LABEL_SIZE} className="shrink">
        {t('plan.backToTrip')}
      </Text>
    </Control>
  );
}

interface BarProps {
  openIndex: number;
  onPress: (index: number) => void;
}

/** One row while the labels fit it, and two by two after that. */
const Bar = memo(function Bar({ openIndex, onPress }: BarProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { scale, width, iconSize, isShort } = useSizing();
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  const hasTrip = useIsTripRunning();

  const room = width - insets.left - insets.right;
  const glyphSize = Math.min(iconSize, MAX_ICON_SIZE);
  const ems = TABS.map((tab) => textWidth(t(`tabs.${tab}`), 1));
  const widestEms = Math.max(...ems);
  const wanted = Math.min(fontSizeAt('tab', scale), MAX_LABEL_SIZE);
  const fitsRow = (extra: number) =>
    ems.reduce((sum, em) => sum + Math.max(48, em * wanted + extra), 0) <= room;
  const isOneRow = fitsRow(LABEL_MARGIN * 2);
  const isEven = widestEms * wanted + LABEL_MARGIN <= room / TABS.length;
  const fontSize = isOneRow
    ? wanted
    : Math.min(wanted, Math.floor((room / 2 - LABEL_MARGIN) / widestEms));
  const isIconBeside = isShort && fitsRow(glyphSize + 24);
  const hasIcons = !hasTrip || (isOneRow && (!isShort || isIconBeside));

  return (
    <Box
      role="navigation"
      onLayout={({ nativeEvent }) => reportHeight?.(nativeEvent.layout.height)}
      className="border-t-card border-divider bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {hasTrip && <BackToTrip />}
      <Box role="tablist" aria-label={t('tabs.name')} className="flex-row flex-wrap">
        {TABS.map((tab, index) => {
          const isOn = openIndex === index;
          return (
            <Control
              key={tab}
              role="tab"
              ring="inside"
              label={t(`tabs.${tab}`)}
              hint={t(`tabs.${tab}Hint`)}
              isOn={isOn}
              onPress={() => onPress(index)}
              className={cn(
                'items-center justify-center pb-1 pt-2',
                !isOneRow ? 'w-1/2' : isEven && !isIconBeside ? 'w-1/4' : 'grow',
                isIconBeside && 'flex-row gap-2',
                isOn && 'bg-selected',
              )}
            >
              {isOn && <Box className="absolute inset-x-0 top-0 h-1 bg-accent" />}
              {hasIcons && (
                <Icon icon={ICONS[tab]} tone={isOn ? 'accent' : 'muted'} size={glyphSize} />
              )}
              <Text size="tab" bold={isOn} tone={isOn ? 'accent' : 'muted'} maxFontSize={fontSize}>
                {t(`tabs.${tab}`)}
              </Text>
            </Control>
          );
        })}
      </Box>
    </Box>
  );
});

/** The navigator's state changes with every screen opened; the bar is redrawn only for a new tab. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const press = useCallback(
    (index: number) => {
      const { routes, index: openIndex } = navigation.getState();
      const route = routes[index];
      if (!route) return;
      // A stack answers this event by going back to its first screen.
      navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
      if (index !== openIndex) navigation.navigate(route.name);
    },
    [navigation],
  );
  return <Bar openIndex={state.index} onPress={press} />;
}
