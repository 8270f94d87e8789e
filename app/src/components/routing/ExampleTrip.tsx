import { useQuery } from '@tanstack/react-query';
import { movedBy } from '@transit/core/geo';
import type { City, Point } from '@transit/core/model';
import Play from 'lucide-react-native/icons/circle-play';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestFailure } from '@/components/backend';
import { LinkRow, Loading } from '@/components/ui';
import { useAppNavigation } from '@/navigation';
import { backend } from '@/services/backend';
import { changeDraft, type ChosenEnd } from '@/stores/plan-draft';

/** From the centre to each end: far enough for a ride, near enough for a small town. */
const REACH_M = { east: 1400, north: 680 };
const SHORT_WALK_M = 350;

/** A spot on a street, so that the trip has a walk; failing that, the nearest stop. */
async function endNear(point: Point): Promise<ChosenEnd | null> {
  const [stop] = await backend.nearbyStops(point);
  if (!stop) return null;
  return stop.fromStreet && stop.distanceM <= SHORT_WALK_M
    ? { ...point, name: stop.fromStreet }
    : { stopId: stop.id, name: stop.name, detail: stop.headingLabel };
}

/** Leads someone who is not in the city, or knows no place in it, to a trip they can practise. */
export const ExampleTrip = memo(function ExampleTrip({ city }: { city: City }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useQuery({
    queryKey: ['exampleTrip', city.id],
    enabled: false,
    gcTime: 0,
    async queryFn() {
      const [from, to] = await Promise.all([
        endNear(movedBy(city.centre, -REACH_M.east, -REACH_M.north)),
        endNear(movedBy(city.centre, REACH_M.east, REACH_M.north)),
      ]);
      changeDraft({ from, to, when: null });
      navigation.navigate('Options');
      return null;
    },
  });
  return (
    <>
      <LinkRow
        card
        icon={Play}
        title={t('plan.example')}
        detail={t('plan.exampleDetail')}
        hint={t('plan.exampleHint')}
        onPress={() => void query.refetch({ cancelRefetch: false })}
      />
      {query.isFetching ? <Loading /> : <RequestFailure query={query} />}
    </>
  );
});
