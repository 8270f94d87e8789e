import { memo } from 'react';
import { useSizing } from '@/theme';
import type { IconProps } from './Icon';

/** Colour and weight come from the theme's variables, so a new theme need not draw it again. */
export const Icon = memo(function Icon({ icon: Glyph, tone = 'text', size }: IconProps) {
  const { iconSize } = useSizing();
  return <Glyph size={size ?? iconSize} style={{ color: `var(--${tone})` } as object} />;
});
