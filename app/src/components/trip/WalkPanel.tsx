import { shortDistance, spokenDistance } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { Card, Group, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useSizing } from '@/theme';
import { Bearing } from './Bearing';
import { LegsAhead } from './LegsAhead';
import { useCard, useIsAstray, useLeg } from './trip-parts';
import { useSteady } from './useSteady';

function NextStep({ text }: { text: string }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const distanceM = useCard('walk', ({ next }) => next?.distanceM) ?? 0;
  const inDistance = (form: typeof shortDistance) =>
    t('trip.walk.inDistance', { distance: form(distanceM, language) });
  const spoken = useSteady(sentence(inDistance(spokenDistance), useStopWords().spoken(text)));
  return (
    <Group spoken={spoken}>
      <Text bold>{inDistance(shortDistance)}</Text>
      <Text>{text}</Text>
    </Group>
  );
}

export function WalkPanel() {
  const { t } = useTranslation();
  const words = useStopWords();
  // Large text leaves room for little, so the instruction comes first.
  const { isStacked } = useSizing();
  const ride = useLeg(1);
  const isAstray = useIsAstray();
  const card = useCard('walk', ({ targetName, streetSide, next }) => ({
    targetName,
    streetSide,
    nextText: next?.text,
  }));
  if (!card) return null;
  const { targetName, streetSide, nextText } = card;
  const toVehicle = ride?.type === 'ride' && ride.line?.mode === 'metro' ? 'toStation' : 'toStop';
  const lead = t(`trip.walk.${ride?.type === 'ride' ? toVehicle : 'toPlace'}`);
  return (
    <Card>
      {isStacked && <Bearing />}
      <Group spoken={`${lead} ${words.spoken(targetName)}`}>
        <Text tone="muted">{lead}</Text>
        <Text size="title">{targetName}</Text>
      </Group>
      {!isStacked && <Bearing />}
      {nextText && !isAstray && <NextStep key={nextText} text={nextText} />}
      {streetSide !== 'unknown' && <Text>{t(`trip.walk.sides.${streetSide}`)}</Text>}
      <LegsAhead />
    </Card>
  );
}
