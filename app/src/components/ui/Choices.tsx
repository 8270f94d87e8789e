import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check-big';
import type { ReactNode } from 'react';
import type { Language } from '@transit/core/model';
import { Rows, Section } from './Card';
import { cn } from './cn';
import { Control, type Action, type Labelled } from './Control';
import { Box } from './elements';
import { Icon } from './Icon';
import { ROW_CLASSES, RowBody } from './PressableRow';
import { sentence } from './sentence';
import { Text } from './Text';

interface Choice<Value> extends Labelled {
  value: Value;
  detail?: string;
  /** For a label that is not in the app's language. */
  language?: Language;
  /** A small picture of the choice. */
  sample?: ReactNode;
}

interface ChoiceGroupProps<Value> {
  label: string;
  options: Choice<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function ChoiceGroup<Value>({ label, options, value, onChange }: ChoiceGroupProps<Value>) {
  return (
    <Section title={label}>
      <Box role="radiogroup" aria-label={label}>
        <Rows>
          {options.map((option) => {
            const isOn = option.value === value;
            return (
              <Control
                key={String(option.value)}
                role="radio"
                ring="inside"
                label={sentence(option.label, option.detail)}
                hint={option.hint}
                language={option.language}
                isOn={isOn}
                onPress={() => onChange(option.value)}
                className={cn(ROW_CLASSES, isOn && 'bg-selected')}
              >
                <RowBody
                  leading={
                    <Icon icon={isOn ? CircleCheck : Circle} tone={isOn ? 'accent' : 'border'} />
                  }
                  trailing={option.sample}
                >
                  <Box>
                    <Text bold={isOn} tone={isOn ? 'accent' : 'text'} language={option.language}>
                      {option.label}
                    </Text>
                    {!!option.detail && <Text tone="muted">{option.detail}</Text>}
                  </Box>
                </RowBody>
              </Control>
            );
          })}
        </Rows>
      </Box>
    </Section>
  );
}

interface ChipProps extends Action {
  icon?: LucideIcon;
  /** Makes the chip one of a set of choices. */
  selected?: boolean;
  spoken?: string;
}

export function Chip({ label, spoken, icon, selected, ...action }: ChipProps) {
  const mark = selected ? Check : icon;
  return (
    <Control
      {...action}
      role={selected === undefined ? 'button' : 'radio'}
      label={spoken ?? label}
      isOn={selected}
      className={cn(
        'max-w-full grow flex-row items-center justify-center gap-1.5 rounded-3xl border-control px-3 py-1.5',
        selected ? 'border-accent bg-selected' : 'border-border bg-surface',
      )}
    >
      {mark && <Icon icon={mark} tone="accent" />}
      <Text bold={selected !== false} tone={selected ? 'accent' : 'text'} className="shrink">
        {label}
      </Text>
    </Control>
  );
}

/** With a `label`, the chips inside are one set of choices. */
export function ChipRow({ label, children }: { label?: string; children: ReactNode }) {
  return (
    <Box
      role={label ? 'radiogroup' : undefined}
      aria-label={label}
      className="flex-row flex-wrap gap-2"
    >
      {children}
    </Box>
  );
}
