import type { RelativeDirection } from '@transit/core/guidance';
import { shortDistance, spokenDistance } from '@transit/core/wording';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { Box, Group, Icon, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useCard, useIsAstray } from './trip-parts';
import { useSteady } from './useSteady';

const ARROWS: Record<RelativeDirection, LucideIcon> = {
  ahead: ArrowUp,
  right: ArrowRight,
  behind: ArrowDown,
  left: ArrowLeft,
};
const ARROW_SIZE = 84;

/** How far the walk has to go, and which way its path leads from here. */
export function Bearing() {
  const { t } = useTranslation();
  const language = useLanguage();
  const card = useCard('walk', ({ distanceM, direction, street }) => ({
    distanceM,
    direction,
    street,
  }));
  const { distanceM = 0, direction, street } = card ?? {};
  const way = direction ? t(`trip.walk.directions.${direction}`) : undefined;
  const isAstray = useIsAstray();
  const along = street && !isAstray ? t('trip.walk.along', { street }) : undefined;
  // The distance may lag a little. The direction must not.
  const distance = useSteady(spokenDistance(distanceM, language));
  const spoken = sentence(distance, way, useStopWords().spoken(along));
  return (
    <Group spoken={spoken} className="gap-1">
      <Box className="flex-row flex-wrap items-center gap-x-4">
        <Icon icon={direction ? ARROWS[direction] : Footprints} tone="accent" size={ARROW_SIZE} />
        <Box className="max-w-full">
          <Text size="instruction">{shortDistance(distanceM, language)}</Text>
          {way && <Text size="fact">{way}</Text>}
        </Box>
      </Box>
      {along && <Text tone="muted">{along}</Text>}
    </Group>
  );
}
