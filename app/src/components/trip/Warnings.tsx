import { shortDistance } from '@transit/core/wording';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import { useTranslation } from 'react-i18next';
import { Banner, Box, Group, sentence } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useTripView } from '@/stores/trip';
import { useCard, useIsAstray } from './trip-parts';

const TURN_ICONS = { left: CornerUpLeft, right: CornerUpRight };

/** "Crossing ahead", without the street and its kind: the walk's card has those. */
const openingWords = (text: string) => text.split(/[:.,]/, 1)[0] ?? text;

function PointAhead() {
  const { t } = useTranslation();
  const language = useLanguage();
  const point = useCard('walk', ({ next }) => (next?.isNear ? next : null));
  if (!point) return null;
  const title = openingWords(point.text);
  const turn = point.kind === 'turn' ? point.turn : null;
  const way = turn && t(`trip.walk.turns.${turn}`);
  // Without its own distance it would be read with the whole walk's, which stands right below.
  const distance = shortDistance(point.distanceM, language);
  return (
    // The label leaves the distance out, so that it holds still under a screen reader.
    <Group spoken={sentence(title, way)}>
      <Box aria-hidden>
        <Banner
          large
          kind="warning"
          icon={turn ? TURN_ICONS[/left/i.test(turn) ? 'left' : 'right'] : undefined}
          title={title}
          body={t(way ? 'trip.walk.wayIn' : 'trip.walk.inDistance', { way, distance })}
        />
      </Box>
    </Group>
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
  const hasPassed = useTripView(({ problem }) => problem?.kind === 'missedStop');
  const mayBeJam = useTripView(({ problem }) => problem?.isUnsure);
  const isAstray = useIsAstray();
  if (!alert || hasPassed) return null;
  if (alert !== 'getReady') {
    // An early exit may be a mistake, so it never takes this alert away.
    const body = isAstray ? t('trip.ride.ifOnBoard') : undefined;
    return <Banner large kind="alert" icon={BellRing} title={headline} body={body} />;
  }
  if (isAstray && !mayBeJam) return null;
  const stayOn = stayOnAt && t('trip.ride.stayOn', { name: stayOnAt });
  return (
    <Banner
      large
      kind="warning"
      icon={BellRing}
      title={t('trip.ride.getReady')}
      body={isAstray ? t('trip.ride.ifOnBoard') : stayOn}
    />
  );
}

/** What is about to happen. A sheet that covers the trip shows it too. */
export function Warnings() {
  const { t } = useTranslation();
  const lacksPavement = useCard('walk', (card) => card.isWithoutPavement);
  const isActive = useTripView((view) => view.status === 'active');
  const isAstray = useIsAstray();
  if (!isActive) return null;
  return (
    <>
      {!isAstray && <PointAhead />}
      {!isAstray && lacksPavement && <Banner kind="warning" title={t('trip.walk.noPavement')} />}
      <StopAhead />
    </>
  );
}
