import { SHAPE_OF_MODE, type LineLabel } from '@transit/core/model';
import { spokenLine } from '@transit/core/wording';
import { memo } from 'react';
import Svg, { Path, Text as SvgText } from 'react-native-svg';
import { Box, Group, sentence } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { FONTS, useSizing, useTheme } from '@/theme';
import { badgeGeometry } from './badge-geometry';

interface LineBadgeProps {
  line: Omit<LineLabel, 'id'>;
  large?: boolean;
  /** Inside a row or card whose own sentence already names the line. */
  decorative?: boolean;
}

/** Drawn at this font size and scaled to fit, since type is rendered badly at size 1. */
const DRAWN_SIZE = 100;

/** A line's number in its mode's shape. The colour is the theme's, never the feed's. */
export const LineBadge = memo(function LineBadge({ line, large, decorative }: LineBadgeProps) {
  const { colors } = useTheme();
  const { scale, columnWidth, gutter, padding } = useSizing();
  const language = useLanguage();
  const { width, height, outline, baseline } = badgeGeometry(
    SHAPE_OF_MODE[line.mode],
    line.shortName,
  );
  const room = columnWidth - 2 * (gutter + padding + 2);
  const fontSize = Math.min(18 * scale + (large ? 6 : 0), room / width);

  const drawing = (
    <Svg
      width={width * fontSize}
      height={height * fontSize}
      viewBox={`0 0 ${width * DRAWN_SIZE} ${height * DRAWN_SIZE}`}
      style={{ maxWidth: '100%' }}
    >
      <Path d={outline} transform={`scale(${DRAWN_SIZE})`} fill={colors[line.mode]} />
      <SvgText
        x={(width * DRAWN_SIZE) / 2}
        y={baseline * DRAWN_SIZE}
        textAnchor="middle"
        fontFamily={FONTS.bold}
        fontSize={DRAWN_SIZE}
        fill={colors.badgeText}
      >
        {line.shortName}
      </SvgText>
    </Svg>
  );
  return decorative ? (
    <Box aria-hidden className="max-w-full">
      {drawing}
    </Box>
  ) : (
    <Group spoken={spokenLine(line, language)} className="max-w-full">
      {drawing}
    </Group>
  );
});

const ROW = 'flex-row flex-wrap items-center gap-2';

export function BadgeRow({ lines, decorative }: { lines: LineLabel[]; decorative?: boolean }) {
  const language = useLanguage();
  if (lines.length === 0) return null;
  const badges = lines.map((line) => <LineBadge key={line.id} line={line} decorative />);
  if (decorative) return <Box className={ROW}>{badges}</Box>;
  return (
    <Group spoken={sentence(...lines.map((line) => spokenLine(line, language)))} className={ROW}>
      {badges}
    </Group>
  );
}
