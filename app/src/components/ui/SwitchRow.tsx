import Check from 'lucide-react-native/icons/check';
import { useSizing } from '@/theme';
import { cn } from './cn';
import { Control, type Labelled } from './Control';
import { Box } from './elements';
import { Icon } from './Icon';
import { ROW_CLASSES } from './PressableRow';
import { sentence } from './sentence';
import { Text } from './Text';

/** Drawn here because the phone's own switch neither grows with the text nor reaches 3:1 when off. */
function Toggle({ isOn }: { isOn: boolean }) {
  const { iconSize } = useSizing();
  return (
    <Box
      style={{ width: iconSize * 2 + 8 }}
      className={cn(
        'rounded-full border-control p-0.5',
        isOn ? 'items-end border-buttonOutline bg-buttonFill' : 'items-start border-border',
      )}
    >
      <Box
        style={{ width: iconSize, height: iconSize }}
        className={cn(
          'items-center justify-center rounded-full',
          isOn ? 'bg-buttonText' : 'bg-border',
        )}
      >
        {isOn && <Icon icon={Check} tone="buttonFill" size={iconSize * 0.75} />}
      </Box>
    </Box>
  );
}

interface SwitchRowProps extends Labelled {
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, hint, detail, value, onChange }: SwitchRowProps) {
  const { isStacked } = useSizing();
  return (
    <Control
      role="switch"
      ring="inside"
      label={sentence(label, detail)}
      hint={hint}
      isOn={value}
      onPress={() => onChange(!value)}
      className={cn(ROW_CLASSES, 'gap-3', !isStacked && 'flex-row items-center')}
    >
      <Box className={isStacked ? undefined : 'flex-1'}>
        <Text bold>{label}</Text>
        {!!detail && <Text tone="muted">{detail}</Text>}
      </Box>
      <Toggle isOn={value} />
    </Control>
  );
}
