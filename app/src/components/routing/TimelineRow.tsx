import type { ReactNode } from 'react';
import Svg, { Circle, Line, Rect } from 'react-native-svg';
import { Box } from '@/components/ui';
import { fontSizeAt, lineHeightOf, useSizing, useTheme, type ColorToken } from '@/theme';

/** A walk is dotted and a ride is solid, so the two differ with no colour. */
export type Rail = 'walk' | Extract<ColorToken, 'bus' | 'trolleybus' | 'tram' | 'metro' | 'other'>;

interface TimelineRowProps {
  /** The rail from the top of the row, and the rail to its foot. They meet at the mark. */
  above?: Rail;
  below?: Rail;
  mark?: 'stop' | 'end';
  children: ReactNode;
}

const WIDTH = 20;
const MIDDLE = WIDTH / 2;

export function TimelineRow({ above, below, mark, children }: TimelineRowProps) {
  const { colors } = useTheme();
  const { scale, isCramped } = useSizing();
  const markY = mark ? lineHeightOf(fontSizeAt('body', scale)) / 2 : 0;
  const rail = (kind: Rail, y1: number, y2: number | string) => (
    <Line
      x1={MIDDLE}
      x2={MIDDLE}
      y1={y1}
      y2={y2}
      {...(kind === 'walk'
        ? {
            stroke: colors.border,
            strokeWidth: 4,
            strokeDasharray: '0.1 9',
            strokeDashoffset: -4,
            strokeLinecap: 'round',
          }
        : { stroke: colors[kind], strokeWidth: 6 })}
    />
  );
  return (
    <Box className={isCramped ? 'flex-row gap-1.5' : 'flex-row gap-3'}>
      <Box aria-hidden className="relative" style={{ width: WIDTH }}>
        <Svg width={WIDTH} height="100%" style={{ position: 'absolute' }}>
          {above && mark && rail(above, 0, markY)}
          {below && rail(below, markY, '100%')}
          {mark === 'stop' && (
            <Circle
              cx={MIDDLE}
              cy={markY}
              r={7.5}
              fill={colors.surface}
              stroke={colors.text}
              strokeWidth={3.5}
            />
          )}
          {mark === 'end' && (
            <Rect x={1} y={markY - 9} width={18} height={18} rx={3} fill={colors.text} />
          )}
        </Svg>
      </Box>
      <Box className={below ? 'flex-1 gap-2 pb-4' : 'flex-1 gap-2'}>{children}</Box>
    </Box>
  );
}
