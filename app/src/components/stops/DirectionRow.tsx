import type { Arrival, UtcOffsets } from '@transit/core/model';
import { cityTime, MINUTE_MS } from '@transit/core/time';
import { spokenDuration } from '@transit/core/wording';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { BesideBadge } from '@/components/transit';
import { Box, Icon, PressableRow, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { expectedMs, statusOf, type Direction } from '@/services/departures';
import { useStopWords } from './useStopWords';

/** Further off than this, a clock time says more than a countdown. */
const COUNTDOWN_MINUTES = 60;
const TONES = { live: 'accent', scheduled: 'text', stale: 'text', cancelled: 'danger' } as const;

interface DirectionRowProps {
  direction: Direction;
  nowMs: number;
  offsets: UtcOffsets;
  onOpen: () => void;
}

/** One line to one of its ends, with its next arrivals. */
export function DirectionRow({ direction, nowMs, offsets, onOpen }: DirectionRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();

  function describe(arrival: Arrival) {
    const atMs = expectedMs(arrival);
    const status = statusOf(arrival, nowMs);
    const mark = t(`stop.status.${status}`);
    const time = cityTime(atMs, offsets);
    const at = t('stop.at', { time });
    // Rounded down: a rider who is told too little time is early, and one told too much is late.
    const count = Math.floor((atMs - nowMs) / MINUTE_MS);
    const day = count >= COUNTDOWN_MINUTES && words.day(atMs, nowMs, offsets);

    if (status === 'cancelled') {
      const spoken = sentence(day, at, mark);
      return { status, lead: t('stop.cancelled'), rest: sentence(day, time), spoken };
    }
    if (count >= COUNTDOWN_MINUTES) {
      return { status, lead: time, rest: sentence(day, mark), spoken: sentence(day, at, mark) };
    }
    const lead = count < 1 ? t('stop.now') : t('stop.minutes', { count });
    const wait = count < 1 ? lead : t('stop.inTime', { duration: spokenDuration(count, language) });
    return { status, lead, rest: sentence(time, mark), spoken: sentence(wait, at, mark) };
  }

  const [{ line, headsign }] = direction;
  const times = direction.map(describe);
  const label = `${words.direction(direction[0])}: ${times.map(({ spoken }) => spoken).join('; ')}`;
  return (
    <PressableRow label={label} hint={t('stop.directionHint')} onPress={onOpen}>
      <BesideBadge line={line}>
        {!!headsign && <Text bold>{words.towards(headsign)}</Text>}
        {times.map(({ status, lead, rest }, index) => (
          <Box key={index} className="flex-row flex-wrap items-center gap-x-2">
            <Text bold size={index === 0 ? 'title' : 'body'} tone={TONES[status]}>
              {lead}
            </Text>
            {status === 'live' && <Icon icon={Radio} tone="accent" />}
            <Text tone="muted">{rest}</Text>
          </Box>
        ))}
      </BesideBadge>
    </PressableRow>
  );
}
