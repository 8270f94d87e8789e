import { counted } from '@transit/core/wording';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '@/components/backend';
import { SaveButton, StorageNotice } from '@/components/saved';
import { useStopWords } from '@/components/stops';
import { BesideBadge } from '@/components/transit';
import {
  Card,
  ChoiceGroup,
  Heading,
  ListScreen,
  PressableRow,
  sentence,
  Text,
} from '@/components/ui';
import { useOpenStop } from '@/hooks/useOpenAhead';
import { useLine } from '@/hooks/useWithCopy';
import { useLanguage } from '@/i18n';
import type { ScreenProps } from '@/navigation';
import { saveLine } from '@/stores/saved';

export function LineScreen({ route }: ScreenProps<'Line'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const { line, query } = useLine(route.params.lineId);
  const openStop = useOpenStop();
  const [chosen, setChosen] = useState(0);
  const name = line ? words.lines([line]) : t('line.title');
  const direction = line?.directions[chosen] ?? line?.directions[0];
  const stopOf = (id?: string) => line?.stops.find((stop) => stop.id === id);
  const stops = direction?.stopIds.flatMap((id) => stopOf(id) ?? []);

  // Variants of a line can end at the same place.
  const isShared = (headsign: string) =>
    (line?.directions ?? []).filter((one) => one.headsign === headsign).length > 1;
  const variantOf = (stopIds: string[]) =>
    sentence(
      t('line.from', { stop: stopOf(stopIds[0])?.name ?? '' }),
      counted(stopIds.length, 'stop', language),
    );

  const header = line && (
    <>
      <StorageNotice />
      <Card>
        <BesideBadge line={line}>
          <SaveButton type="line" refId={line.id} name={name} onSave={() => saveLine(line, name)} />
        </BesideBadge>
      </Card>
      <ChoiceGroup
        label={t('line.direction')}
        value={chosen}
        onChange={setChosen}
        options={line.directions.map(({ headsign, stopIds }, index) => ({
          value: index,
          label: words.towards(headsign) || name,
          detail: isShared(headsign) ? variantOf(stopIds) : undefined,
          hint: t('line.directionHint'),
        }))}
      />
      <Heading className="pt-2">{t('line.stops')}</Heading>
    </>
  );

  return (
    <ListScreen
      title={name}
      header={header}
      data={stops ?? []}
      // A loop calls at one stop twice.
      keyOf={({ id }, index) => `${index} ${id}`}
      renderItem={(stop, index) => (
        <PressableRow
          card
          label={sentence(
            String(index + 1),
            words.spoken(stop.name),
            stop.isRequestStop && t('stops.onRequest'),
          )}
          hint={t('stops.openHint')}
          onPress={() => openStop(stop.id)}
        >
          <Text bold>{`${index + 1}. ${stop.name}`}</Text>
          {stop.isRequestStop && <Text tone="muted">{t('stops.onRequest')}</Text>}
        </PressableRow>
      )}
      empty={!line && <Awaiting query={query} />}
    />
  );
}
