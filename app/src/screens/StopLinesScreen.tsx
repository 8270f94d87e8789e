import { useTranslation } from 'react-i18next';
import { Awaiting } from '@/components/backend';
import { useStopWords } from '@/components/stops';
import { BesideBadge } from '@/components/transit';
import { PressableRow, Rows, Screen, Section, Text } from '@/components/ui';
import { useOpenTimetable } from '@/hooks/useOpenAhead';
import { useStop } from '@/hooks/useWithCopy';
import type { ScreenProps } from '@/navigation';

/** The step before Timetable, at a stop with several lines. */
export function StopLinesScreen({ route }: ScreenProps<'StopLines'>) {
  const { stopId } = route.params;
  const { t } = useTranslation();
  const openTimetable = useOpenTimetable(stopId);
  const words = useStopWords();
  const { stop, query } = useStop(stopId);
  return (
    <Screen title={t('timetable.title')}>
      {!stop && <Awaiting query={query} />}
      {stop && (
        <Section title={t('timetable.chooseLine')}>
          <Rows>
            {stop.lines.map((line) => (
              <PressableRow
                key={line.id}
                label={words.lines([line])}
                hint={t('stop.directionHint')}
                onPress={() => openTimetable(line.id)}
              >
                <BesideBadge line={line}>
                  <Text bold>{words.lines([line])}</Text>
                </BesideBadge>
              </PressableRow>
            ))}
          </Rows>
        </Section>
      )}
    </Screen>
  );
}
