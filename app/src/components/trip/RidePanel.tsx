import type { RideCard } from '@transit/core/guidance';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { Button, Card, Group, LinkRow, Rows, Sheet, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { send } from '@/services/guidance';
import { useIsPractice } from '@/stores/trip';
import { useSizing } from '@/theme';
import { LineAndInstruction } from './LineAndInstruction';
import { countedCalls, useCard } from './trip-parts';

function StationCorrection() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const stations = useCard('ride', (card) => card.stations) ?? [];
  return (
    <>
      <Button
        variant="secondary"
        icon={ListChecks}
        label={t('trip.ride.correct')}
        hint={t('trip.ride.correctHint')}
        onPress={() => setOpen(true)}
      />
      <Sheet open={isOpen} title={t('trip.ride.whichStation')} onClose={() => setOpen(false)}>
        <Rows>
          {stations.map(({ callIndex, name }) => (
            <LinkRow
              key={callIndex}
              title={name}
              hint={t('trip.ride.stationHint')}
              onPress={() => {
                setOpen(false);
                send({ type: 'atStation', callIndex });
              }}
            />
          ))}
        </Rows>
      </Sheet>
    </>
  );
}

function Exit({ name }: { name: string }) {
  const { t } = useTranslation();
  const lead = t('trip.ride.getOffAt');
  return (
    <Group spoken={`${lead} ${useStopWords().spoken(name)}`}>
      <Text size="title" bold={false}>
        {lead}
      </Text>
      <Text size="fact">{name}</Text>
    </Group>
  );
}

function StopCount({ exitName, isEstimated }: Pick<RideCard, 'exitName' | 'isEstimated'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const { isCramped } = useSizing();
  const stops = useCard('ride', ({ upcoming, line }) =>
    countedCalls(Math.max(1, upcoming.length), line, language),
  );
  const lead = t(isEstimated ? 'trip.ride.getOffInAbout' : 'trip.ride.getOffIn');
  const at = t('trip.ride.at', { name: exitName });
  return (
    <Group spoken={`${lead} ${stops}, ${words.spoken(at)}`}>
      <Text size="title">{lead}</Text>
      <Text size={isCramped ? 'fact' : 'instruction'}>{stops}</Text>
      <Text size="title" bold={false}>
        {at}
      </Text>
    </Group>
  );
}

export function RidePanel() {
  const { t } = useTranslation();
  const isPractice = useIsPractice();
  const card = useCard('ride', ({ line, lineName, headsign, exitName, isEstimated, alert }) => ({
    line,
    lineName,
    headsign,
    exitName,
    isEstimated,
    // At the stop itself, "in 1 stop" would read as the one after.
    isExitNear: alert === 'getOff' || alert === 'arriving',
  }));
  if (!card) return null;
  const { exitName, isEstimated, isExitNear, ...vehicle } = card;
  return (
    <Card>
      <LineAndInstruction {...vehicle}>
        {isExitNear ? (
          <Exit name={exitName} />
        ) : (
          <StopCount exitName={exitName} isEstimated={isEstimated} />
        )}
      </LineAndInstruction>
      {isEstimated && <Text tone="muted">{t('trip.ride.estimated')}</Text>}
      {isEstimated && !isPractice && <StationCorrection />}
    </Card>
  );
}
