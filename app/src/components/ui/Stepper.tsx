import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef } from 'react';
import { useSizing } from '@/theme';
import { IconButton } from './Button';
import { Group } from './Card';
import type { Labelled } from './Control';
import { Box } from './elements';
import { announce } from './platform';
import { sentence } from './sentence';
import { Text } from './Text';

interface StepperProps {
  label: string;
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange: (value: number) => void;
  decrease: Labelled;
  increase: Labelled;
}

export function Stepper(props: StepperProps) {
  const { label, valueText, value, min, max, step, onChange, decrease, increase } = props;
  const signSize = useSizing().iconSize * 1.5;
  const wasStepped = useRef(false);
  useEffect(() => {
    if (wasStepped.current) announce(valueText);
    wasStepped.current = false;
  }, [valueText]);

  const move = (by: number) => {
    wasStepped.current = true;
    // Rounded, or tenths drift: 1.1 + 0.1 is not 1.2.
    onChange(Math.min(max, Math.max(min, Number((value + by).toFixed(3)))));
  };

  return (
    <Box className="gap-2">
      <Group
        spoken={sentence(label, valueText)}
        className="flex-row flex-wrap items-baseline justify-between gap-x-3"
      >
        <Text bold>{label}</Text>
        <Text size="fact">{valueText}</Text>
      </Group>
      <Box className="flex-row gap-3">
        <IconButton
          {...decrease}
          icon={Minus}
          disabled={value <= min}
          onPress={() => move(-step)}
          iconSize={signSize}
          className="min-h-16 flex-1"
        />
        <IconButton
          {...increase}
          icon={Plus}
          disabled={value >= max}
          onPress={() => move(step)}
          iconSize={signSize}
          className="min-h-16 flex-1"
        />
      </Box>
    </Box>
  );
}
