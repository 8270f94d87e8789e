import type { ThemeChoice } from '@transit/core/model';
import Svg, { Path, Rect } from 'react-native-svg';
import { Box } from '@/components/ui';
import { COLORS, useSizing, useTheme } from '@/theme';

/** A thumbnail of a theme: its ground, a line of text and a line of accent. System is half dark. */
export function ThemeSample({ choice }: { choice: ThemeChoice }) {
  const { colors } = useTheme();
  const { iconSize } = useSizing();
  const shown = COLORS[choice === 'system' ? 'light' : choice];
  const thickness = choice === 'highContrast' ? 5 : 3;
  return (
    <Box aria-hidden>
      <Svg width={iconSize * 2} height={(iconSize * 4) / 3} viewBox="0 0 48 32">
        <Rect x={1} y={1} width={46} height={30} rx={6} fill={shown.surface} />
        {choice === 'system' ? (
          <Path d="M30 1h11a6 6 0 0 1 6 6v18a6 6 0 0 1-6 6H18Z" fill={COLORS.dark.surface} />
        ) : (
          <>
            <Rect x={9} y={9} width={30} height={thickness} rx={1.5} fill={shown.text} />
            <Rect
              x={9}
              y={18}
              width={18}
              height={thickness}
              rx={1.5}
              fill={choice === 'highContrast' ? shown.warningSurface : shown.accent}
            />
          </>
        )}
        <Rect
          x={1}
          y={1}
          width={46}
          height={30}
          rx={6}
          fill="none"
          stroke={colors.border}
          strokeWidth={2}
        />
      </Svg>
    </Box>
  );
}
