import { Circle, G, Path } from 'react-native-svg';
import { useTheme } from '@/theme';

/** Each mark is drawn around the origin, and fits a square of this side. */
export const MARK_SIZE = 36;

/** An arrow where the heading is known, and a dot where it is not. */
export function RiderMark({ heading }: { heading: number | null }) {
  const { colors } = useTheme();
  const paint = { fill: colors.text, stroke: colors.mapLand, strokeWidth: 3 };
  if (heading === null) return <Circle r={10} {...paint} />;
  return (
    <G transform={`rotate(${heading})`}>
      <Path d="M0 -15 L12 11 L0 5 L-12 11 Z" strokeLinejoin="round" {...paint} />
    </G>
  );
}

export function GoalMark() {
  const { colors } = useTheme();
  return (
    <G>
      <Circle r={11} fill={colors.surface} stroke={colors.text} strokeWidth={4} />
      <Circle r={4.5} fill={colors.accent} />
    </G>
  );
}
