import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Control, type Labelled } from './Control';
import { Icon } from './Icon';
import { Text } from './Text';

/** Detail that most riders do not need, one press away. */
export function Disclosure({ label, hint, children }: Labelled & { children: ReactNode }) {
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <Control
        role="button"
        label={label}
        hint={hint}
        isOn={isOpen}
        onPress={() => setOpen(!isOpen)}
        className="max-w-full flex-row flex-wrap content-center items-center gap-x-1 self-start rounded-lg"
      >
        <Text bold tone="accent">
          {label}
        </Text>
        <Icon icon={isOpen ? ChevronUp : ChevronDown} tone="accent" />
      </Control>
      {isOpen && <View className="gap-2">{children}</View>}
    </View>
  );
}
