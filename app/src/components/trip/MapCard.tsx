import Maximize from 'lucide-react-native/icons/maximize-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { WalkMap } from '@/components/map';
import { Button, ButtonRow, Card, IconButton, Sheet, Text } from '@/components/ui';
import { useTripView } from '@/stores/trip';
import { useSizing } from '@/theme';
import { Bearing } from './Bearing';
import { useLeg } from './trip-parts';
import { Warnings } from './Warnings';

const MAX_ZOOM = 8;
/** The credit must not take the map's room. Settings has it at full size. */
const CREDIT_SIZE = 18;
/** A compass trembles by a few degrees, which is not worth drawing. */
const HEADING_STEP = 10;

function LiveMap({ zoom = 1, isFull = false }: { zoom?: number; isFull?: boolean }) {
  const leg = useLeg();
  const position = useTripView((view) => view.position) ?? null;
  const heading = useTripView((view) =>
    view.heading === null ? null : Math.round(view.heading / HEADING_STEP) * HEADING_STEP,
  );
  if (leg?.type !== 'walk') return null;
  return (
    <WalkMap leg={leg} position={position} heading={heading ?? null} zoom={zoom} isFull={isFull} />
  );
}

function FullMap() {
  const { t } = useTranslation();
  const [zoom, setZoom] = useState(1);
  const { isStacked, isShort } = useSizing();
  return (
    <>
      <Warnings />
      {!isStacked && !isShort && <Bearing />}
      <LiveMap zoom={zoom} isFull />
      <ButtonRow>
        <IconButton
          icon={ZoomOut}
          label={t('trip.walk.zoomOut')}
          hint={t('trip.walk.zoomOutHint')}
          disabled={zoom <= 1}
          onPress={() => setZoom(zoom / 2)}
        />
        <IconButton
          icon={ZoomIn}
          label={t('trip.walk.zoomIn')}
          hint={t('trip.walk.zoomInHint')}
          disabled={zoom >= MAX_ZOOM}
          onPress={() => setZoom(zoom * 2)}
        />
      </ButtonRow>
      <Text tone="muted" maxFontSize={CREDIT_SIZE}>
        {t('trip.walk.mapCredit')}
      </Text>
    </>
  );
}

export function MapCard() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  return (
    <Card>
      <LiveMap />
      <Button
        variant="secondary"
        icon={Maximize}
        label={t('trip.walk.openMap')}
        hint={t('trip.walk.openMapHint')}
        onPress={() => setOpen(true)}
      />
      <Sheet full open={isOpen} title={t('trip.walk.map')} onClose={() => setOpen(false)}>
        <FullMap />
      </Sheet>
    </Card>
  );
}
