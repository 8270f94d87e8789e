import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FONTS, fontSizeAt, useSizing, useTheme } from '@/theme';
import { cn } from './cn';
import { Control, type Action, type Labelled } from './Control';
import { Box } from './elements';
import { Icon } from './Icon';
import { announce, hintedAs } from './platform';
import { sentence } from './sentence';
import { Text } from './Text';

export const FIELD_CLASSES =
  'min-h-12 rounded-lg border-control border-border bg-surface px-3 py-2';

interface Trimmings {
  error?: string | null;
  /** A button that acts on the field. */
  trailing?: ReactNode;
}

/** A field's name above it and its error below. The field itself says both to screen readers. */
export function FieldFrame({
  label,
  error,
  trailing,
  children,
}: Trimmings & { label: string; children: ReactNode }) {
  const { isCramped } = useSizing();
  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  return (
    <Box className="gap-1">
      <Box aria-hidden>
        <Text bold>{label}</Text>
      </Box>
      <Box className="flex-row items-start gap-2">
        <Box className="flex-1">{children}</Box>
        {!isCramped && trailing}
      </Box>
      {!!error && (
        <Box className={cn('gap-2', !isCramped && 'flex-row')}>
          <Icon icon={CircleAlert} tone="danger" />
          <Text bold tone="danger" className="shrink">
            {error}
          </Text>
        </Box>
      )}
      {isCramped && trailing && <Box className="pt-1">{trailing}</Box>}
    </Box>
  );
}

interface FieldProps extends Labelled, Trimmings, Omit<TextInputProps, 'style' | 'className'> {
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, trailing, ...input }: FieldProps) {
  const { colors, isDark } = useTheme();
  const { scale, isBoldText, isStacked } = useSizing();
  return (
    <FieldFrame label={label} error={error} trailing={trailing}>
      <TextInput
        {...hintedAs(error ? `${error} ${hint}` : hint)}
        aria-label={label}
        aria-invalid={!!error}
        allowFontScaling={false}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        // Large text wraps, where one line would hide most of what was typed. Return still submits.
        multiline={isStacked}
        submitBehavior="blurAndSubmit"
        // react-native-web knows only the older name.
        blurOnSubmit
        {...input}
        onChangeText={(text) => input.onChangeText?.(text.replace(/[\r\n]+/g, ' '))}
        className={cn(FIELD_CLASSES, 'w-full text-text', error && 'border-danger')}
        style={{
          fontFamily: isBoldText ? FONTS.bold : FONTS.regular,
          fontSize: fontSizeAt('body', scale),
        }}
      />
    </FieldFrame>
  );
}

interface PickerFieldProps extends Action, Pick<Trimmings, 'trailing'> {
  icon: LucideIcon;
  value?: string;
  detail?: string;
  spokenValue?: string;
  placeholder?: string;
}

/** Looks like a field, and opens a screen or a picker to fill it. Its value wraps. */
export function PickerField(props: PickerFieldProps) {
  const { label, hint, trailing, icon, value, detail, spokenValue, placeholder, onPress } = props;
  const { isCramped } = useSizing();
  return (
    <FieldFrame label={label} trailing={trailing}>
      <Control
        role="button"
        label={sentence(label, spokenValue ?? value ?? placeholder)}
        hint={hint}
        onPress={onPress}
        className={cn(FIELD_CLASSES, 'flex-row items-center gap-2')}
      >
        {!isCramped && <Icon icon={icon} tone={value ? 'accent' : 'muted'} />}
        <Box className="flex-1">
          <Text tone={value ? 'text' : 'muted'}>{value ?? placeholder}</Text>
          {!!detail && <Text tone="muted">{detail}</Text>}
        </Box>
      </Control>
    </FieldFrame>
  );
}
