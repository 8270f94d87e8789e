import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { STROKES, useSizing, useTheme, type ColorToken } from '@/theme';
import { Box } from './elements';

export interface IconProps {
  icon: LucideIcon;
  tone?: ColorToken;
  /** Points. By default it grows with the text. */
  size?: number;
}

/** Always beside words or inside a labelled control, so screen readers pass over it. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'text', size }: IconProps) {
  const { colors, name } = useTheme();
  const { iconSize, isBoldText } = useSizing();
  const strokeWidth = STROKES[isBoldText ? 'highContrast' : name].icon;
  return (
    <Box aria-hidden>
      <Glyph color={colors[tone]} size={size ?? iconSize} strokeWidth={strokeWidth} />
    </Box>
  );
});
