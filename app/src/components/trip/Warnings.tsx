import BellRing from 'lucide-react-native/icons/bell-ring';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useTripView } from '@/stores/trip';
import { useCard, useIsAstray } from './trip-parts';

const TURN_ICONS = { left: CornerUpLeft, right: CornerUpRight };

/** "Crossing ahead", without the street and its kind: the walk's card has those. */
const openingWords = (text: string) => text.split(/[:.,]/, 1)[0] ?? text;

function PointAhead() {
  const { t } = useTranslation();
  const point = useCard('walk', ({ next }) =>
    next?.isNear ? { text: next.text, turn: next.kind === 'turn' ? next.turn : null } : null,
  );
  if (!point) return null;
  const { text, turn } = point;
  return (
    <Banner
      large
      kind="warning"
      icon={turn ? TURN_ICONS[/left/i.test(turn) ? 'left' : 'right'] : undefined}
      title={openingWords(text)}
      body={turn ? t(`trip.walk.turns.${turn}`) : undefined}
    />
  );
}

function StopAhead() {
  const { t } = useTranslation();
  const alert = useCard('ride', (card) => card.alert);
  // Underground the count is a guess, and "stay on" could carry a rider past their station.
  const stayOnAt = useCard('ride', ({ upcoming, isEstimated }) =>
    upcoming.length === 2 && !isEstimated ? upcoming[0]?.name : undefined,
  );
  const headline = useTripView((view) => view.headline) ?? '';
  if (!alert) return null;
  if (alert !== 'getReady') return <Banner large kind="alert" icon={BellRing} title={headline} />;
  return (
    <Banner
      large
      kind="warning"
      icon={BellRing}
      title={t('trip.ride.getReady')}
      body={stayOnAt && t('trip.ride.stayOn', { name: stayOnAt })}
    />
  );
}

/** What is about to happen. A sheet that covers the trip shows it too. */
export function Warnings() {
  const { t } = useTranslation();
  const lacksPavement = useCard('walk', (card) => card.isWithoutPavement);
  const isActive = useTripView((view) => view.status === 'active');
  if (useIsAstray() || !isActive) return null;
  return (
    <>
      <PointAhead />
      {lacksPavement && <Banner kind="warning" title={t('trip.walk.noPavement')} />}
      <StopAhead />
    </>
  );
}
