import { MINUTE_MS } from '@transit/core/time';
import { spokenDuration } from '@transit/core/wording';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { Box, Card, Group, Icon, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useCard } from './trip-parts';
import { Rule } from './Rule';

const TICK_SIZE = 56;

export function ArrivalPanel() {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const card = useCard('arrived', (whole) => whole);
  if (!card) return null;
  const elapsed = spokenDuration(card.elapsedMs / MINUTE_MS, language);
  return (
    <Card className="gap-4">
      <Group
        spoken={sentence(t('trip.arrival.arrived'), words.spoken(card.destinationName))}
        className="items-start gap-1"
      >
        <Box className="mb-3 rounded-full border-2 border-successText bg-successSurface p-4">
          <Icon icon={CircleCheck} tone="successText" size={TICK_SIZE} />
        </Box>
        <Text size="fact">{t('trip.arrival.arrived')}</Text>
        <Text size="fact" bold={false}>
          {card.destinationName}
        </Text>
      </Group>
      <Rule />
      <Group spoken={sentence(t('trip.arrival.elapsed'), elapsed)}>
        <Text tone="muted">{t('trip.arrival.elapsed')}</Text>
        <Text size="fact">{elapsed}</Text>
      </Group>
    </Card>
  );
}
