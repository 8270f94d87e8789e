import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Signpost from 'lucide-react-native/icons/signpost';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { ActionBar } from '@/components/ui';
import { send } from '@/services/guidance';
import { useTripView } from '@/stores/trip';
import { useSizing } from '@/theme';
import type { TripSheet } from './TripSheets';

/** No further than the bar's own padding, so that nothing leaves the screen. */
const RISE = 8;

export function TripBar({ onOpen }: { onOpen: (sheet: TripSheet) => void }) {
  const { t } = useTranslation();
  const { reduceMotion } = useSizing();
  const isPaused = useTripView((view) => view.status === 'paused');

  // The bar springs into place as the trip starts, pauses and resumes.
  const drop = useSharedValue(0);
  useEffect(() => {
    if (reduceMotion) return;
    drop.set(RISE);
    drop.set(withSpring(0, { duration: 300, dampingRatio: 0.7 }));
  }, [drop, isPaused, reduceMotion]);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  const toggle = isPaused ? 'resume' : 'pause';
  return (
    <Animated.View testID="trip-bar" style={motion}>
      <ActionBar
        actions={[
          {
            variant: 'primary',
            icon: isPaused ? Play : Pause,
            label: t(`trip.${toggle}`),
            hint: t(`trip.${toggle}Hint`),
            onPress: () => send({ type: toggle }),
          },
          {
            icon: Signpost,
            label: t('trip.nearby'),
            hint: t('trip.nearbyHint'),
            onPress: () => onOpen('nearby'),
          },
          { icon: X, label: t('trip.end'), hint: t('trip.endHint'), onPress: () => onOpen('end') },
        ]}
      />
    </Animated.View>
  );
}
