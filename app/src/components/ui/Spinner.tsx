import Hourglass from 'lucide-react-native/icons/hourglass';
import { ActivityIndicator } from 'react-native';
import { useSizing, useTheme, type ColorToken } from '@/theme';
import { Box } from './elements';
import { Icon } from './Icon';

export function Spinner({ tone }: { tone: ColorToken }) {
  const { colors } = useTheme();
  const { reduceMotion, isStacked } = useSizing();
  if (reduceMotion) return <Icon icon={Hourglass} tone={tone} />;
  return (
    <Box aria-hidden>
      <ActivityIndicator color={colors[tone]} size={isStacked ? 'large' : 'small'} />
    </Box>
  );
}
