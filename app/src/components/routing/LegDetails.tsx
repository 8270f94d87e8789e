import type { RideLeg, WalkLeg } from '@transit/core/model';
import { counted, spokenLine } from '@transit/core/wording';
import Footprints from 'lucide-react-native/icons/footprints';
import { useTranslation } from 'react-i18next';
import { LineBadge } from '@/components/transit';
import { Banner, Box, Disclosure, Group, Icon, Inline, sentence, Text } from '@/components/ui';
import { useLanguage } from '@/i18n';
import { minutesOf, type ItineraryWords } from './itinerary-words';
import type { Wording } from './useItineraryWords';

export function WalkDetails({ leg, shown, spoken }: Wording & { leg: WalkLeg }) {
  const { t } = useTranslation();
  const summary = (words: ItineraryWords) =>
    sentence(
      t('details.walk', { distance: words.distance(leg.distanceM) }),
      words.duration(minutesOf(leg)),
    );
  const side =
    leg.streetSide && leg.streetSide !== 'unknown' && t(`details.sides.${leg.streetSide}`);
  return (
    <>
      <Group spoken={sentence(summary(spoken), side)} className="gap-1">
        <Inline>
          <Icon icon={Footprints} tone="muted" />
          <Text className="shrink">{summary(shown)}</Text>
        </Inline>
        {side && <Text tone="muted">{side}</Text>}
      </Group>
      {leg.steps.some(({ kind }) => kind === 'noPavement') && (
        <Banner kind="warning" title={shown.pavement([leg])} />
      )}
      {leg.steps.length > 0 && (
        <Disclosure label={t('details.showSteps')} hint={t('details.showStepsHint')}>
          {leg.steps.map(({ kind, instruction }, index) => (
            <Text key={index} bold={kind === 'noPavement'} spoken={spoken.name(instruction)}>
              {`${index + 1}. ${instruction}`}
            </Text>
          ))}
        </Disclosure>
      )}
    </>
  );
}

export function RideDetails({ leg, shown, spoken }: Wording & { leg: RideLeg }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { line, headsign, calls } = leg;
  const lineName = line && spokenLine(line, language);
  const heading = (words: ItineraryWords) =>
    headsign && t('details.heading', { headsign: words.name(headsign) });
  const length = (words: ItineraryWords) =>
    sentence(
      counted(calls.length - 1, line?.mode === 'metro' ? 'station' : 'stop', language),
      words.duration(minutesOf(leg)),
    );
  const passed = calls.slice(1, -1);
  return (
    <>
      <Group spoken={sentence(lineName, heading(spoken), length(spoken))} className="gap-1">
        <Inline>
          {line && <LineBadge line={line} decorative />}
          <Box className="max-w-full shrink">
            <Text bold>{lineName}</Text>
            {!!headsign && <Text>{heading(shown)}</Text>}
          </Box>
        </Inline>
        <Text tone="muted">{length(shown)}</Text>
      </Group>
      {passed.length > 0 && (
        <Disclosure label={t('details.showStops')} hint={t('details.showStopsHint')}>
          {passed.map((call, index) => {
            const text = (words: ItineraryWords) =>
              sentence(
                `${words.clock(call.estimatedAt ?? call.scheduledAt)} ${words.name(call.name)}`,
                call.isRequestStop && t('details.requestStop'),
              );
            return (
              <Text key={index} spoken={text(spoken)}>
                {text(shown)}
              </Text>
            );
          })}
        </Disclosure>
      )}
    </>
  );
}
