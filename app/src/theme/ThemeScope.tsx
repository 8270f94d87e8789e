import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSizing, useTheme } from './contexts';
import { STROKES } from './tokens';

const points = (length: number) => (Platform.OS === 'web' ? `${length}px` : length);

/** Gives Tailwind's classes their values. A Modal needs its own: on web it is outside the root. */
export function ThemeScope({ className, children }: { className: string; children: ReactNode }) {
  const { name, colors } = useTheme();
  const { gutter, padding } = useSizing();
  const variables = useMemo(
    () =>
      vars({
        ...colors,
        gutter: points(gutter),
        padding: points(padding),
        controlEdge: points(STROKES[name].control),
        cardEdge: points(STROKES[name].card),
        iconStroke: STROKES[name].icon,
      }),
    [name, colors, gutter, padding],
  );
  return (
    <View style={variables} className={className}>
      {children}
    </View>
  );
}
