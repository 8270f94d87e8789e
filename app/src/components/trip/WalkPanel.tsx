import type { RelativeDirection } from '@transit/core/guidance';
import { shortDistance, spokenDistance, spokenLine } from '@transit/core/wording';
import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStopWords } from '@/components/stops';
import { Card, Group, Icon, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useSizing } from '@/theme';
import { useCard, useCityClock, useLeg } from './trip-parts';
import { useSteady } from './useSteady';
import { Rule, Vehicle } from './Vehicle';

const ARROWS: Record<RelativeDirection, LucideIcon> = {
  ahead: ArrowUp,
  right: ArrowRight,
  behind: ArrowDown,
  left: ArrowLeft,
};
const ARROW_SIZE = 84;

function Bearing() {
  const { t } = useTranslation();
  const language = useLanguage();
  const card = useCard('walk', ({ distanceM, direction, street }) => ({
    distanceM,
    direction,
    street,
  }));
  const { distanceM = 0, direction, street } = card ?? {};
  const way = direction ? t(`trip.walk.directions.${direction}`) : undefined;
  const along = street ? t('trip.walk.along', { street }) : undefined;
  // The distance may lag a little. The direction must not.
  const distance = useSteady(spokenDistance(distanceM, language));
  const spoken = sentence(distance, way, useStopWords().spoken(along));
  return (
    <Group spoken={spoken} className="gap-1">
      <View className="flex-row flex-wrap items-center gap-x-4">
        <Icon icon={direction ? ARROWS[direction] : Footprints} tone="accent" size={ARROW_SIZE} />
        <View className="max-w-full">
          <Text size="instruction">{shortDistance(distanceM, language)}</Text>
          {way && <Text size="fact">{way}</Text>}
        </View>
      </View>
      {along && <Text tone="muted">{along}</Text>}
    </Group>
  );
}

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

function ThenRide() {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const clock = useCityClock();
  const ride = useLeg(1);
  if (ride?.type !== 'ride' || !ride.line) return null;
  const then = t('trip.walk.then', {
    line: spokenLine(ride.line, language).replace(/^./, (first) => first.toLowerCase()),
  });
  const detail = sentence(
    words.towards(ride.headsign ?? ''),
    t('stop.at', { time: clock(Date.parse(ride.departAt)) }),
  );
  return (
    <>
      <Rule />
      <Vehicle line={ride.line} spoken={`${then} ${words.spoken(detail)}`}>
        <Text bold>{then}</Text>
        <Text>{detail}</Text>
      </Vehicle>
    </>
  );
}

export function WalkPanel() {
  const { t } = useTranslation();
  const words = useStopWords();
  // Large text leaves room for little, so the instruction comes first.
  const { isStacked } = useSizing();
  const ride = useLeg(1);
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
      {nextText && <NextStep key={nextText} text={nextText} />}
      {streetSide !== 'unknown' && <Text>{t(`trip.walk.sides.${streetSide}`)}</Text>}
      <ThenRide />
    </Card>
  );
}
