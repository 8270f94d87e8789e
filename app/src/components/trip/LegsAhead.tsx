import type { RideLeg, WalkLeg } from '@transit/core/model';
import { nameIn, shortDistance, spokenDistance, spokenLine } from '@transit/core/wording';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops';
import { Box, Group, Icon, Inline, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { useTripView } from '@/stores/trip';
import { useCard, useCityClock, useDepartureTime, useLeg } from './trip-parts';
import { useSteady } from './useSteady';
import { Rule } from './Rule';
import { Vehicle } from './Vehicle';

function ThenRide({ ride }: { ride: RideLeg }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const time = useDepartureTime(useTripView((view) => view.departureAhead));
  if (!ride.line) return null;
  const then = t('trip.ahead.ride', {
    line: spokenLine(ride.line, language).replace(/^./, (first) => first.toLowerCase()),
  });
  const detail = sentence(words.towards(nameIn(ride.headsign ?? '', language)), time);
  return (
    <Vehicle line={ride.line} spoken={`${then} ${words.spoken(detail)}`}>
      <Text bold>{then}</Text>
      <Text>{detail}</Text>
    </Vehicle>
  );
}

/** The last walk also says when the trip should end, going by how late this ride is running. */
function ThenWalk({ walk, isLast }: { walk: WalkLeg; isLast: boolean }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const words = useStopWords();
  const clock = useCityClock();
  const walkMs = Date.parse(walk.arriveAt) - Date.parse(walk.departAt);
  const time = useCard('ride', ({ upcoming }) => {
    const exit = upcoming.at(-1);
    return isLast && exit && clock(exit.expectedAt + walkMs);
  });
  const arriving = time ? t('trip.ahead.arriving', { time }) : '';
  const then = (form: typeof shortDistance) =>
    t('trip.ahead.walk', { distance: form(walk.distanceM, language) });
  const to = t('trip.ahead.to', { name: nameIn(walk.toName, language) });
  return (
    <Group spoken={sentence(`${then(spokenDistance)} ${words.spoken(to)}`, useSteady(arriving))}>
      <Inline>
        <Icon icon={Footprints} tone="accent" />
        <Box className="max-w-full shrink grow">
          <Text bold>{then(shortDistance)}</Text>
          <Text>{sentence(to, arriving)}</Text>
        </Box>
      </Inline>
    </Group>
  );
}

/** What follows the current leg, as far as the next vehicle. It goes at the foot of a card. */
export function LegsAhead() {
  const [next, afterNext] = [useLeg(1), useLeg(2)];
  if (!next) return null;
  const ride = [next, afterNext].find((leg) => leg?.type === 'ride');
  return (
    <>
      <Rule />
      {next.type === 'walk' && <ThenWalk walk={next} isLast={!afterNext} />}
      {ride && <ThenRide ride={ride} />}
    </>
  );
}
