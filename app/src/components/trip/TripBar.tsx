import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Signpost from 'lucide-react-native/icons/signpost';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { NearbyStops } from '@/components/stops';
import { ActionBar, ConfirmDialog, Sheet } from '@/components/ui';
import { openTab } from '@/navigation';
import { send, trustedPosition } from '@/services/guidance';
import { useTrip, useTripView } from '@/stores/trip';
import { useSizing } from '@/theme';
import { Warnings } from './Warnings';

export type TripSheet = 'nearby' | 'end';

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

/** Around where the rider was when the sheet opened: a list that moved could not be read. */
function StopsAround() {
  const [position, setPosition] = useState(placeOfRider);
  useEffect(() => {
    if (position) return undefined;
    return useTrip.subscribe(() => setPosition(placeOfRider()));
  }, [position]);
  return <NearbyStops position={position} />;
}

function placeOfRider() {
  const view = useTrip.getState().trip?.view;
  if (!view) return undefined;
  const nextStop = view.card.phase === 'ride' ? view.card.upcoming[0] : undefined;
  return trustedPosition(view) ?? nextStop ?? view.position ?? undefined;
}

/** Apart from the bar, which is mounted afresh when it moves between pinned and scrolling. */
export function TripSheets({ open, onClose }: { open: TripSheet | null; onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <>
      <Sheet open={open === 'nearby'} title={t('trip.nearby')} onClose={onClose}>
        <Warnings />
        <StopsAround />
      </Sheet>
      <ConfirmDialog
        open={open === 'end'}
        title={t('trip.endQuestion')}
        body={t('trip.endBody')}
        confirm={{
          variant: 'danger',
          label: t('trip.endConfirm'),
          hint: t('trip.endConfirmHint'),
          onPress() {
            openTab('Plan');
            send({ type: 'end' });
          },
        }}
        cancel={{ label: t('trip.keepGoing'), hint: t('trip.keepGoingHint') }}
        onClose={onClose}
      />
    </>
  );
}
