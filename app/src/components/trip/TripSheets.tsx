import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NearbyStops } from '@/components/stops';
import { ConfirmDialog, Sheet } from '@/components/ui';
import { openTab } from '@/navigation';
import { send, trustedPosition } from '@/services/guidance';
import { useTrip } from '@/stores/trip';
import { Warnings } from './Warnings';

export type TripSheet = 'nearby' | 'end';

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
