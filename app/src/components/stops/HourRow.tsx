import { useTranslation } from 'react-i18next';
import { Box, Card, Group, sentence, Text } from '@/components/ui';
import type { TimetableHour } from '@/services/departures';
import { useStopWords } from './useStopWords';

interface HourRowProps {
  hour: TimetableHour;
  isAfterMidnight: boolean;
  /** The day's trips do not all end at one place. */
  showsHeadsigns: boolean;
}

const WIDE_SPACE = '\u2002 ';

export function HourRow({ hour, isAfterMidnight, showsHeadsigns }: HourRowProps) {
  const { t } = useTranslation();
  const words = useStopWords();
  // A bare "08:00" would be taken for a departure.
  const title = sentence(
    `${hour.clock}:00 – ${hour.clock}:59`,
    isAfterMidnight && t('timetable.afterMidnight'),
  );
  const directions = hour.directions.map(({ headsign, times }) => ({
    headsign,
    towards: showsHeadsigns ? words.towards(headsign) : '',
    times: times.map(({ clock, isCancelled }) =>
      isCancelled ? `${clock} (${t('stop.status.cancelled')})` : clock,
    ),
  }));
  const spoken = directions.map(({ towards, times }) => sentence(words.spoken(towards), ...times));

  return (
    <Card className="gap-1 py-3">
      <Text bold tone="accent" headingLevel={3}>
        {title}
      </Text>
      <Group spoken={spoken.join('; ')} className="gap-1">
        {directions.map(({ headsign, towards, times }) => (
          <Box key={headsign}>
            {!!towards && <Text tone="muted">{towards}</Text>}
            <Text size="title" bold={false} tabular>
              {times.join(WIDE_SPACE)}
            </Text>
          </Box>
        ))}
      </Group>
    </Card>
  );
}
