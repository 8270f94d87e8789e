import type { Reminder } from '@transit/core/model';
import { cityTime } from '@transit/core/time';
import { spokenLine } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { BesideBadge } from '@/components/transit';
import { announce, Button, Card, Group, sentence, Text } from '@/components/ui';
import { useCity } from '@/hooks/useCities';
import { useLanguage } from '@/i18n';
import { cancelReminder } from '@/services/reminders';

export function ReminderCard({ reminder, nowMs }: { reminder: Reminder; nowMs: number }) {
  const { t } = useTranslation();
  const words = useStopWords();
  const { line, headsign, stopId, stopName, leaveAt, scheduledAt } = reminder;
  const offsets = useCity(stopId)?.utcOffsets ?? [];
  const leaveMs = Date.parse(leaveAt);
  const leave = sentence(
    t('reminders.leaveAt', { time: cityTime(leaveMs, offsets) }),
    words.day(leaveMs, nowMs, offsets),
  );
  const departure = t('reminders.departure', {
    line: spokenLine(line, useLanguage()),
    headsign,
    stop: stopName,
    time: cityTime(Date.parse(scheduledAt), offsets),
  });

  async function cancel() {
    await cancelReminder(reminder);
    announce(t('reminders.cancelled'));
  }
  return (
    <Card>
      <Group spoken={sentence(leave, words.spoken(departure))}>
        <BesideBadge line={line}>
          <Text size="title">{leave}</Text>
          <Text tone="muted">{departure}</Text>
        </BesideBadge>
      </Group>
      <Button
        variant="secondary"
        label={t('reminders.cancel')}
        spoken={sentence(t('reminders.cancel'), leave)}
        hint={t('reminders.cancelHint')}
        onPress={() => void cancel()}
      />
    </Card>
  );
}
