import { useState } from 'react';
import { FONTS, fontSizeAt, useSizing } from '@/theme';
import type { DateTimeFieldProps } from './DateTimeField';
import { FIELD_CLASSES, FieldFrame } from './Field';
import { idOfHint } from './platform.web';

/** A browser's date or time cannot wrap: it needs this many ems, and its edges and padding. */
const EMS = { date: 7.6, time: 6.6 };
const TRIMMINGS = 36;

export function DateTimeField(props: DateTimeFieldProps) {
  const { mode, label, hint, value, onChange, min, max } = props;
  const { scale, width, gutter, padding } = useSizing();
  const room = width - 2 * (gutter + padding) - TRIMMINGS;
  // Typing passes through values that are incomplete or out of range; only a valid one is passed on.
  const [typing, setTyping] = useState<string | null>(null);
  return (
    <FieldFrame label={label}>
      <input
        required
        type={mode}
        aria-label={label}
        aria-describedby={idOfHint(hint)}
        value={typing ?? value}
        min={min}
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        onChange={({ target }) => {
          setTyping(target.validity.valid ? null : target.value);
          if (target.validity.valid) onChange(target.value);
        }}
        onBlur={() => setTyping(null)}
        className={`${FIELD_CLASSES} w-full text-text`}
        style={{
          fontFamily: FONTS.regular,
          fontSize: Math.min(fontSizeAt('body', scale), room / EMS[mode]),
        }}
      />
    </FieldFrame>
  );
}
