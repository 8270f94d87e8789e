import type { RideCard } from '@transit/core/guidance';
import type { ReactNode } from 'react';
import { useStopWords } from '@/components/stops';
import { Text } from '@/components/ui';
import { useSizing } from '@/theme';
import { Rule } from './Rule';
import { Vehicle } from './Vehicle';

interface Props extends Pick<RideCard, 'line' | 'lineName' | 'headsign'> {
  children: ReactNode;
}

/** The line above its instruction, or below it where large text would push that off the screen. */
export function LineAndInstruction({ line, lineName, headsign, children }: Props) {
  const words = useStopWords();
  const { isStacked } = useSizing();
  const towards = words.towards(headsign ?? '');
  const vehicle = (
    <Vehicle large line={line} spoken={`${lineName} ${words.spoken(towards)}`.trim()}>
      <Text size="title">{lineName}</Text>
      {!!towards && <Text tone="muted">{towards}</Text>}
    </Vehicle>
  );
  return (
    <>
      {isStacked ? children : vehicle}
      <Rule />
      {isStacked ? vehicle : children}
    </>
  );
}
