import { counted } from '@transit/core/wording';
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
import { useCard } from './trip-parts';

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

export function RidePanel() {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const { isCramped } = useSizing();
  const isPractice = useIsPractice();
  const card = useCard('ride', ({ line, lineName, headsign, exitName, isEstimated, upcoming }) => ({
    line,
    lineName,
    headsign,
    exitName,
    isEstimated,
    stopsLeft: Math.max(1, upcoming.length),
  }));
  if (!card) return null;
  const { line, lineName, headsign, exitName, isEstimated, stopsLeft } = card;
  const lead = t(isEstimated ? 'trip.ride.getOffInAbout' : 'trip.ride.getOffIn');
  const stops = counted(stopsLeft, line?.mode === 'metro' ? 'station' : 'stop', language);
  const at = t('trip.ride.at', { name: exitName });
  return (
    <Card>
      <LineAndInstruction line={line} lineName={lineName} headsign={headsign}>
        <Group spoken={`${lead} ${stops}, ${words.spoken(at)}`}>
          <Text size="title">{lead}</Text>
          <Text size={isCramped ? 'fact' : 'instruction'}>{stops}</Text>
          <Text size="title" bold={false}>
            {at}
          </Text>
        </Group>
      </LineAndInstruction>
      {isEstimated && <Text tone="muted">{t('trip.ride.estimated')}</Text>}
      {isEstimated && !isPractice && <StationCorrection />}
    </Card>
  );
}
