import { shiftDate } from '@transit/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { announce, Button, ButtonRow, DateTimeField } from '@/components/ui';
import { formatDay, useLanguage } from '@/i18n';

interface DayPickerProps {
  date: string;
  min: string;
  max: string;
  onChange: (date: string) => void;
}

export const DayPicker = memo(function DayPicker({ date, min, max, onChange }: DayPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  function step(days: number) {
    onChange(shiftDate(date, days));
    announce(formatDay(shiftDate(date, days), language));
  }
  return (
    <>
      <DateTimeField
        mode="date"
        label={t('timetable.date')}
        hint={t('timetable.dateHint')}
        value={date}
        min={min}
        max={max < date ? date : max}
        onChange={onChange}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon={ChevronLeft}
          label={t('timetable.earlier')}
          hint={t('timetable.earlierHint')}
          disabled={date <= min}
          onPress={() => step(-1)}
        />
        <Button
          variant="secondary"
          icon={ChevronRight}
          label={t('timetable.later')}
          hint={t('timetable.laterHint')}
          disabled={date >= max}
          onPress={() => step(1)}
        />
      </ButtonRow>
    </>
  );
});
