import type { Itinerary, Leg } from '@transit/core/model';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Equal from 'lucide-react-native/icons/equal';
import Footprints from 'lucide-react-native/icons/footprints';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { LineBadge } from '@/components/transit';
import { Banner, Box, Group, Icon, Text } from '@/components/ui';
import { useSizing } from '@/theme';
import { ridesOf } from './itinerary-words';
import { useItineraryWords } from './useItineraryWords';

/** The trip at a glance: a footprint for each walk and a badge for each ride. */
function LegStrip({ legs }: { legs: Leg[] }) {
  const { iconSize } = useSizing();
  return (
    <Box className="flex-row flex-wrap items-center gap-1">
      {legs.map((leg, index) => (
        <Box key={index} className="max-w-full flex-row flex-wrap items-center gap-1">
          {index > 0 && <Icon icon={ChevronRight} tone="muted" size={iconSize * 0.75} />}
          {leg.type === 'ride' && leg.line ? (
            <LineBadge line={leg.line} decorative />
          ) : (
            <Icon icon={Footprints} tone="muted" />
          )}
        </Box>
      ))}
    </Box>
  );
}

/** An option's facts, read as one stop with its warnings included. */
export const ItinerarySummary = memo(function ItinerarySummary({
  itinerary,
}: {
  itinerary: Itinerary;
}) {
  const { t } = useTranslation();
  const { isStacked } = useSizing();
  const { shown, spoken } = useItineraryWords(itinerary);
  const { legs, durationMin, hasNoPavement, isAfterLongWait } = itinerary;
  const rides = ridesOf(itinerary);
  const [sameAs, boarding, longChange] = [shown.sameAs(), shown.boarding(), shown.longChange()];

  const facts = [
    `${spoken.title()}, ${spoken.duration(durationMin)}`,
    spoken.sameAs(),
    isAfterLongWait && t('options.longWait'),
    spoken.longChange(),
    hasNoPavement && spoken.pavement(legs),
    spoken.lines(),
    spoken.times(),
    spoken.effort(),
    spoken.boarding(),
  ];
  return (
    <Group spoken={facts.filter(Boolean).join('. ')} className="gap-2">
      <Box className={isStacked ? undefined : 'flex-row items-baseline justify-between gap-3'}>
        <Text size="title" className="shrink">
          {shown.title()}
        </Text>
        <Text size="fact">{shown.duration(durationMin)}</Text>
      </Box>
      {!!sameAs && (
        <Box className="max-w-full flex-row items-center gap-1.5 self-start rounded-lg bg-selected px-2 py-0.5">
          {!isStacked && <Icon icon={Equal} tone="accent" size={18} />}
          <Text bold tone="accent" className="shrink">
            {sameAs}
          </Text>
        </Box>
      )}
      <LegStrip legs={isStacked && rides.length > 0 ? rides : legs} />
      <Box className={isStacked ? 'gap-2' : 'gap-0.5'}>
        <Text bold>{shown.times()}</Text>
        <Text>{shown.effort()}</Text>
        {!!boarding && <Text tone="muted">{boarding}</Text>}
      </Box>
      {isAfterLongWait && <Banner kind="info" title={t('options.longWait')} />}
      {!!longChange && <Banner kind="warning" title={longChange} />}
      {hasNoPavement && <Banner kind="warning" title={shown.pavement(legs)} />}
    </Group>
  );
});
