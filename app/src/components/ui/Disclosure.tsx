import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useSizing } from '@/theme';
import { cn } from './cn';
import { Control, type Labelled } from './Control';
import { Box } from './elements';
import { Icon } from './Icon';
import { Text } from './Text';

/** Detail that most riders do not need, one press away. */
export function Disclosure({ label, hint, children }: Labelled & { children: ReactNode }) {
  const { isCramped } = useSizing();
  const [isOpen, setOpen] = useState(false);
  return (
    <Box>
      <Control
        role="button"
        label={label}
        hint={hint}
        isOn={isOpen}
        onPress={() => setOpen(!isOpen)}
        className={cn(
          'max-w-full items-center rounded-lg',
          isCramped ? 'border-control border-border py-1' : 'flex-row gap-1 self-start',
        )}
      >
        <Text bold tone="accent" centred={isCramped} className="shrink">
          {label}
        </Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="accent" />
      </Control>
      {isOpen && <Box className="gap-2 pt-1">{children}</Box>}
    </Box>
  );
}
