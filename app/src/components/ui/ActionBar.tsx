import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontSizeAt, textWidth, useSizing } from '@/theme';
import { BUTTON_TONES, buttonClasses, type ButtonProps } from './Button';
import { cn } from './cn';
import { Control, type Action } from './Control';
import { Icon } from './Icon';
import { Text } from './Text';

interface BarAction extends Action, Pick<ButtonProps, 'variant' | 'spoken'> {
  icon: LucideIcon;
}

const MAX_LABEL_SIZE = 28;
const ICON_SIZE = 24;
const GAP = 8;
/** A button's edges and padding. */
const TRIMMINGS = 18;

/** The most generous arrangement that fits in one row, or else two rows of words alone. */
function arrange(labelWidths: number[], room: number, isShort: boolean) {
  const row = labelWidths.reduce((sum, width) => sum + width + TRIMMINGS + GAP, -GAP);
  if (row + labelWidths.length * (ICON_SIZE + GAP) <= room) return 'iconBeside';
  return row <= room && !isShort ? 'iconAbove' : 'wordsOnly';
}

/** A few actions that stay together in a screen's footer at every text size. */
export function ActionBar({ actions }: { actions: BarAction[] }) {
  const { scale, width, columnWidth, gutter, isShort } = useSizing();
  const insets = useSafeAreaInsets();
  const room = Math.min(width - insets.left - insets.right, columnWidth) - 2 * gutter;
  const widthsAt = (size: number) => actions.map(({ label }) => textWidth(label, size));
  const fitsTwoRows = (size: number) =>
    [1, actions.length - 1].some((cut) =>
      [widthsAt(size).slice(0, cut), widthsAt(size).slice(cut)].every(
        (row) => row.reduce((sum, label) => sum + label + TRIMMINGS + GAP, -GAP) <= room,
      ),
    );
  let fontSize = Math.min(fontSizeAt('body', scale), MAX_LABEL_SIZE);
  while (fontSize > fontSizeAt('body', 1) && !fitsTwoRows(fontSize)) fontSize -= 1;
  const arrangement = arrange(widthsAt(fontSize), room, isShort);

  return (
    <View className="flex-row flex-wrap gap-2">
      {actions.map(({ label, spoken, icon, variant = 'secondary', ...action }, index) => (
        <Control
          // By place, so that focus stays on Pause when it becomes Resume.
          key={index}
          {...action}
          role="button"
          label={spoken ?? label}
          className={cn(
            buttonClasses({ variant }),
            'max-w-full grow px-1.5 py-1',
            arrangement === 'iconBeside' && 'flex-row gap-2',
          )}
        >
          {arrangement !== 'wordsOnly' && (
            <Icon icon={icon} tone={BUTTON_TONES[variant]} size={ICON_SIZE} />
          )}
          <Text bold centred tone={BUTTON_TONES[variant]} maxFontSize={fontSize}>
            {label}
          </Text>
        </Control>
      ))}
    </View>
  );
}
