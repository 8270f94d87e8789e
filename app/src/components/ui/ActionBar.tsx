import type { LucideIcon } from 'lucide-react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fontSizeAt, textWidth, useSizing } from '@/theme';
import { BUTTON_TONES, buttonClasses, type ButtonProps } from './Button';
import { cn } from './cn';
import { Control, type Action } from './Control';
import { Box } from './elements';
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

const rowWidth = (labels: string[], fontSize: number, extra = 0) =>
  labels.reduce((sum, label) => sum + textWidth(label, fontSize) + extra + TRIMMINGS + GAP, -GAP);

/** The most generous arrangement that fits one row; failing that, the first action above the rest. */
function arrange(labels: string[], wantedSize: number, room: number, isShort: boolean) {
  let fontSize = wantedSize;
  if (rowWidth(labels, fontSize, ICON_SIZE + GAP) <= room)
    return { fontSize, layout: 'iconBeside' } as const;
  if (rowWidth(labels, fontSize) <= room)
    return { fontSize, layout: isShort ? 'wordsOnly' : 'iconAbove' } as const;
  while (fontSize > fontSizeAt('body', 1) && rowWidth(labels.slice(1), fontSize) > room) fontSize--;
  return { fontSize, layout: 'twoRows' } as const;
}

/** A few actions that stay together in a screen's footer at every text size. */
export function ActionBar({ actions }: { actions: BarAction[] }) {
  const { scale, width, columnWidth, gutter, isShort } = useSizing();
  const insets = useSafeAreaInsets();
  const room = Math.min(width - insets.left - insets.right, columnWidth) - 2 * gutter;
  const labels = actions.map(({ label }) => label);
  const wantedSize = Math.min(fontSizeAt('body', scale), MAX_LABEL_SIZE);
  const { fontSize, layout } = arrange(labels, wantedSize, room, isShort);

  return (
    <Box className="flex-row flex-wrap gap-2">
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
            layout === 'iconBeside' && 'flex-row gap-2',
            layout === 'twoRows' && index === 0 && 'w-full',
          )}
        >
          {(layout === 'iconBeside' || layout === 'iconAbove') && (
            <Icon icon={icon} tone={BUTTON_TONES[variant]} size={ICON_SIZE} />
          )}
          <Text bold centred tone={BUTTON_TONES[variant]} maxFontSize={fontSize}>
            {label}
          </Text>
        </Control>
      ))}
    </Box>
  );
}
