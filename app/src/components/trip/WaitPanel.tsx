import type { ShownDeparture } from '@transit/core/guidance';
import { MINUTE_MS } from '@transit/core/time';
import { spokenDuration, spokenLine } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { Card, Group, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useTrip } from '@/stores/trip';
import { LineAndInstruction } from './LineAndInstruction';
import { countedCalls, useCard, useDepartureTime } from './trip-parts';
import { Rule } from './Rule';
import { Vehicle } from './Vehicle';

function Countdown(departure: ShownDeparture) {
  const { at } = departure;
  const { t } = useTranslation();
  const language = useLanguage();
  const count = useTrip(({ trip }) => Math.floor((at - (trip?.nowMs ?? at)) / MINUTE_MS));
  const isDue = count < 1;
  const lead = t(isDue ? 'trip.wait.due' : 'trip.wait.dueIn');
  const detail = useDepartureTime(departure);
  const wait = isDue ? t('stop.now') : spokenDuration(count, language);
  return (
    <Group spoken={sentence(`${lead} ${wait}`, detail)}>
      <Text size="title">{lead}</Text>
      <Text size="instruction">{isDue ? wait : t('stop.minutes', { count })}</Text>
      <Text tone="muted">{detail}</Text>
    </Group>
  );
}

export function WaitPanel() {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const card = useCard('wait', (whole) => whole);
  if (!card) return null;
  const { stopName, departure, comesFirst, stopCount, exitName, line } = card;
  const stops = countedCalls(stopCount, line, language);
  const rideTo = t('trip.wait.rideTo', { stops, name: exitName });
  const letPass =
    comesFirst && t('trip.wait.comesFirst', { line: spokenLine(comesFirst, language) });
  return (
    <Card>
      <LineAndInstruction line={line} lineName={card.lineName} headsign={card.headsign}>
        {departure ? (
          <Countdown {...departure} />
        ) : (
          <Text size="title">{t('trip.wait.unknown')}</Text>
        )}
      </LineAndInstruction>
      <Rule />
      <Group spoken={`${t('trip.wait.at')} ${words.spoken(stopName)}`}>
        <Text tone="muted">{t('trip.wait.at')}</Text>
        <Text size="title">{stopName}</Text>
      </Group>
      <Text spoken={words.spoken(rideTo)}>{rideTo}</Text>
      {letPass && (
        <>
          <Rule />
          <Vehicle line={comesFirst} spoken={letPass}>
            <Text>{letPass}</Text>
          </Vehicle>
        </>
      )}
    </Card>
  );
}
