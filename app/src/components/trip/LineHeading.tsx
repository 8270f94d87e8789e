import type { RideCard } from '@transit/core/guidance';
import { useStopWords } from '@/components/stops';
import { Text } from '@/components/ui';
import { Vehicle } from './Vehicle';

export function LineHeading({
  line,
  lineName,
  headsign,
}: Pick<RideCard, 'line' | 'lineName' | 'headsign'>) {
  const words = useStopWords();
  const towards = words.towards(headsign ?? '');
  return (
    <Vehicle large line={line} spoken={`${lineName} ${words.spoken(towards)}`.trim()}>
      <Text size="title">{lineName}</Text>
      {!!towards && <Text tone="muted">{towards}</Text>}
    </Vehicle>
  );
}
