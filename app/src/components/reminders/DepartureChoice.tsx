import type { Arrival, Stop, UtcOffsets } from '@transit/core/model';
import { cityTime, MINUTE_MS } from '@transit/core/time';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { BesideBadge } from '@/components/transit';
import { announce, Banner, Box, cn, Control, Icon, Rows, sentence, Text } from '@/components/ui';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { expectedMs, statusOf } from '@/services/departures';
import {
  cancelReminder,
  isReminderFor,
  isWaiting,
  leaveAtMs,
  setReminder,
  type ReminderRefusal,
} from '@/services/reminders';
import { say } from '@/services/speaker';
import { useReminders } from '@/stores/reminders';

interface DepartureChoiceProps {
  stop: Stop;
  arrival: Arrival;
  walkMinutes: number;
  nowMs: number;
  offsets: UtcOffsets;
}

/** One departure, as a switch for its reminder. */
export function DepartureChoice({
  stop,
  arrival,
  walkMinutes,
  nowMs,
  offsets,
}: DepartureChoiceProps) {
  const { t } = useTranslation();
  const words = useStopWords();
  const openSettings = useSystemSettingsAction();
  const [refusal, setRefusal] = useState<ReminderRefusal>();
  const reminder = useReminders(({ reminders }) =>
    reminders.find((one) => isWaiting(one, nowMs) && isReminderFor(one, arrival)),
  );

  const leaveMs = reminder ? Date.parse(reminder.leaveAt) : leaveAtMs(arrival, walkMinutes);
  const time = cityTime(leaveMs, offsets);
  const advice = reminder ? 'isSet' : leaveMs > nowMs ? 'leaveAt' : 'tooLate';
  const scheduled = cityTime(Date.parse(arrival.scheduledAt), offsets);
  const isLate = expectedMs(arrival) - Date.parse(arrival.scheduledAt) >= MINUTE_MS;
  const departs = sentence(
    words.day(expectedMs(arrival), nowMs, offsets),
    t('stop.at', { time: cityTime(expectedMs(arrival), offsets) }),
    t(`stop.status.${statusOf(arrival, nowMs)}`),
    // Explains a time to leave that looks too early.
    isLate && t('reminders.mayCatchUp', { time: scheduled }),
  );

  async function toggle() {
    if (reminder) {
      await cancelReminder(reminder);
      return announce(t('reminders.cancelled'));
    }
    const reason = await setReminder(stop, arrival, walkMinutes);
    setRefusal(reason);
    if (reason) say(t(`reminders.refusal.${reason}`));
    else announce(t('reminders.isSet', { time }));
  }
  return (
    <Box className="gap-2">
      <Rows>
        <Control
          role="switch"
          ring="inside"
          isOn={!!reminder}
          label={`${sentence(words.direction(arrival), departs)}. ${t(`reminders.${advice}`, { time })}`}
          hint={t('reminders.toggleHint')}
          onPress={() => void toggle()}
          className={cn('px-card py-3', reminder && 'bg-selected')}
        >
          <BesideBadge line={arrival.line}>
            <Text bold>{words.towards(arrival.headsign)}</Text>
            <Text tone="muted">{departs}</Text>
            <Box className="flex-row flex-wrap items-center gap-x-2 pt-1">
              <Icon icon={reminder ? CircleCheck : AlarmClock} tone="accent" />
              <Text bold tone={advice === 'tooLate' ? 'muted' : 'accent'}>
                {t(`reminders.${advice}`, { time })}
              </Text>
            </Box>
          </BesideBadge>
        </Control>
      </Rows>
      {refusal && (
        <Banner
          kind="alert"
          title={t(`reminders.refusal.${refusal}`)}
          action={refusal === 'notAllowed' ? openSettings : undefined}
        />
      )}
    </Box>
  );
}
