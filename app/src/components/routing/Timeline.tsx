import type { Itinerary, Leg } from '@transit/core/model';
import Hand from 'lucide-react-native/icons/hand';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Card, Group, sentence, Text, useHasPainted } from '@/components/ui';
import { RideDetails, WalkDetails } from './LegDetails';
import { TimelineRow, type Rail } from './TimelineRow';
import { useItineraryWords, type Wording } from './useItineraryWords';

const railOf = (leg?: Leg): Rail | undefined =>
  leg && (leg.type === 'walk' ? 'walk' : (leg.line?.mode ?? 'other'));

/** Where one leg ends and the next begins. The first has no leg before it, the last none after. */
function Junction({ before, after, shown, spoken }: Wording & { before?: Leg; after?: Leg }) {
  const { t } = useTranslation();
  const off = before?.type === 'ride' && { ride: before, call: before.calls.at(-1) };
  const on = after?.type === 'ride' && { ride: after, call: after.calls[0] };
  const place = (on ? after.fromName : (before?.toName ?? after?.fromName)) || t('plan.here');
  const at = (deed: string, instant: string) => `${deed} ${shown.clock(instant)}`;
  const atCall = (deed: string, stop: typeof on) =>
    stop &&
    stop.call &&
    sentence(
      at(deed, stop.call.estimatedAt ?? stop.call.scheduledAt),
      shown.source(stop.call, stop.ride),
    );

  const deeds = [
    !before && after?.type === 'walk' && at(t('details.leave'), after.departAt),
    atCall(t('details.getOff'), off),
    atCall(t('details.getOn'), on),
    !after && before?.type === 'walk' && at(t('details.arrive'), before.arriveAt),
  ].filter((deed) => typeof deed === 'string');

  return (
    <TimelineRow above={railOf(before)} below={railOf(after)} mark={after ? 'stop' : 'end'}>
      <Group spoken={sentence(spoken.name(place), ...deeds)}>
        <Text bold>{place}</Text>
        {deeds.map((deed) => (
          <Text key={deed}>{deed}</Text>
        ))}
      </Group>
      {off && off.call?.isRequestStop && (
        <Banner kind="warning" icon={Hand} title={t('details.requestOff')} />
      )}
      {on && on.call?.isRequestStop && (
        <Banner kind="warning" icon={Hand} title={t('details.requestOn')} />
      )}
    </TimelineRow>
  );
}

/** Under the summary, no phone has room for more. */
const LEGS_DRAWN_FIRST = 2;

export function Timeline({ itinerary }: { itinerary: Itinerary }) {
  const wording = useItineraryWords(itinerary);
  const { legs } = itinerary;
  const isWhole = useHasPainted() || legs.length <= LEGS_DRAWN_FIRST;
  return (
    <Card className="gap-0">
      {(isWhole ? legs : legs.slice(0, LEGS_DRAWN_FIRST)).map((leg, index) => (
        <Fragment key={index}>
          <Junction before={legs[index - 1]} after={leg} {...wording} />
          <TimelineRow below={railOf(leg)}>
            {leg.type === 'walk' ? (
              <WalkDetails leg={leg} {...wording} />
            ) : (
              <RideDetails leg={leg} {...wording} />
            )}
          </TimelineRow>
        </Fragment>
      ))}
      {isWhole && <Junction before={legs.at(-1)} {...wording} />}
    </Card>
  );
}
