import type { LineLabel, StreetSide } from '@transit/core/model';
import { shortDistance, spokenDistance } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { BadgeRow } from '@/components/transit';
import { Box, Card, Group, PressableRow, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useStopWords } from './useStopWords';

export interface StopSummary {
  name: string;
  headingLabel?: string;
  detail?: string;
  code?: string;
  lines?: LineLabel[];
  distanceM?: number;
  streetSide?: StreetSide;
}

export function StopRow({ stop, onOpen }: { stop: StopSummary; onOpen?: () => void }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const { name, headingLabel, detail, lines = [], distanceM, streetSide = 'unknown' } = stop;
  const heading =
    sentence(headingLabel, detail) || (stop.code && t('stops.code', { code: stop.code }));
  const side = streetSide !== 'unknown' && t(`stops.side.${streetSide}`);
  const way = (distance: typeof shortDistance) =>
    distanceM === undefined ? undefined : sentence(distance(distanceM, language), side);
  const label = sentence(
    words.spoken(name),
    words.spoken(heading),
    way(spokenDistance),
    words.lines(lines),
  );

  const content = (
    <Box className="gap-2">
      <Box>
        <Text size="title">{name}</Text>
        {!!heading && <Text tone="muted">{heading}</Text>}
        {distanceM !== undefined && <Text>{way(shortDistance)}</Text>}
      </Box>
      <BadgeRow lines={lines} decorative />
    </Box>
  );
  return onOpen ? (
    <PressableRow card label={label} hint={t('stops.openHint')} onPress={onOpen}>
      {content}
    </PressableRow>
  ) : (
    <Group spoken={label}>
      <Card>{content}</Card>
    </Group>
  );
}
