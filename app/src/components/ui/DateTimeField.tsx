import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { formatDay, useLanguage } from '@/i18n';
import { useTheme } from '@/theme';
import { Button } from './Button';
import type { Labelled } from './Control';
import { PickerField } from './Field';
import { Sheet } from './Sheet';

/** Values are `YYYY-MM-DD` or `HH:MM` on the city's clocks, so the phone's zone plays no part. */
export interface DateTimeFieldProps extends Labelled {
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
  /** The first and last date on offer. */
  min?: string;
  max?: string;
}

const MODES = {
  date: {
    icon: CalendarDays,
    pattern: 'yyyy-MM-dd',
    read: (day: string) => new Date(`${day}T12:00`),
  },
  // No zone changes its clocks on this day, so every time of day exists on it.
  time: { icon: Clock, pattern: 'HH:mm', read: (time: string) => new Date(`2001-01-15T${time}`) },
};

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode, label, hint, value, onChange, min, max } = props;
  const { t } = useTranslation();
  const language = useLanguage();
  const { colors, isDark } = useTheme();
  const [isOpen, setOpen] = useState(false);
  const { icon, pattern, read } = MODES[mode];
  const shown = mode === 'date' ? formatDay(value, language) : value;
  const close = () => setOpen(false);
  const picker = {
    mode,
    value: read(value),
    minimumDate: min ? new Date(`${min}T00:00`) : undefined,
    maximumDate: max ? new Date(`${max}T23:59`) : undefined,
    onValueChange: (_event: unknown, picked: Date) => onChange(lightFormat(picked, pattern)),
  };
  // Android's dialog is opened once: as a component, each render would put its old value back.
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, is24Hour: true })
      : setOpen(true);

  return (
    <>
      <PickerField label={label} hint={hint} icon={icon} value={shown} onPress={open} />
      <Sheet open={isOpen} title={label} onClose={close}>
        <DateTimePicker
          {...picker}
          display="spinner"
          locale={language === 'bg' ? 'bg-BG' : 'en-GB'}
          textColor={colors.text}
          themeVariant={isDark ? 'dark' : 'light'}
        />
        <Button label={t('common.done')} hint={t('common.closeHint')} onPress={close} />
      </Sheet>
    </>
  );
}
