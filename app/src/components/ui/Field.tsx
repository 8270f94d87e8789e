import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONTS, fontSizeAt, useSizing, useTheme } from '@/theme';
import { cn } from './cn';
import type { Labelled } from './Control';
import { Icon } from './Icon';
import { announce, controlProps } from './platform';
import { Text } from './Text';

export const FIELD_CLASSES =
  'min-h-12 rounded-lg border-control border-border bg-surface px-3 py-2';

/** A field's visible name. The field itself says it to screen readers. */
export function FieldLabel({ children }: { children: string }) {
  return (
    <View aria-hidden>
      <Text bold>{children}</Text>
    </View>
  );
}

interface FieldProps extends Labelled, Omit<TextInputProps, 'style' | 'className'> {
  error?: string | null;
  /** Buttons that act on the field. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hint, error, trailing, ...input }: FieldProps) {
  const { colors, isDark } = useTheme();
  const { scale, isBoldText, isCramped } = useSizing();
  useEffect(() => {
    if (error) announce(error);
  }, [error]);

  return (
    <View className="gap-1">
      <FieldLabel>{label}</FieldLabel>
      <View className={cn('gap-2', !isCramped && 'flex-row')}>
        <TextInput
          {...controlProps({ hint: error ? `${error} ${hint}` : hint })}
          aria-label={label}
          aria-invalid={!!error}
          allowFontScaling={false}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          {...input}
          className={cn(
            FIELD_CLASSES,
            'min-w-0 text-text',
            !isCramped && 'flex-1',
            error && 'border-danger',
          )}
          style={{
            fontFamily: isBoldText ? FONTS.bold : FONTS.regular,
            fontSize: fontSizeAt('body', scale),
          }}
        />
        {trailing}
      </View>
      {!!error && (
        <View className={cn('gap-2', !isCramped && 'flex-row')}>
          <Icon icon={CircleAlert} tone="danger" />
          <Text bold tone="danger" className="shrink">
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}
