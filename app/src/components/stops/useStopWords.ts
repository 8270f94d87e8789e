import type { Arrival, LineLabel, Stop, UtcOffsets } from '@transit/core/model';
import { cityDate, shiftDate } from '@transit/core/time';
import { spokenLine, spokenName } from '@transit/core/wording';
import { useTranslation } from 'react-i18next';
import { sentence } from '@/components/ui';
import { formatDay, useLanguage } from '@/i18n';

/** The phrases that stops and departures share between screens. */
export function useStopWords() {
  const { t } = useTranslation();
  const language = useLanguage();
  const spoken = (name: string | undefined) => name && spokenName(name, language);
  const towards = (headsign: string) => headsign && t('stop.towards', { headsign });
  return {
    spoken,
    towards,
    lines: (lines: LineLabel[]) => sentence(...lines.map((line) => spokenLine(line, language))),
    /** "Tram 5 to Centre" */
    direction: ({ line, headsign }: Pick<Arrival, 'line' | 'headsign'>) =>
      `${spokenLine(line, language)} ${towards(spokenName(headsign, language))}`.trim(),
    /** What tells a stop from its namesakes. */
    identity: ({ headingLabel, code, isRequestStop }: Stop) =>
      sentence(
        headingLabel,
        code && t('stops.code', { code }),
        isRequestStop && t('stops.onRequest'),
      ),
    /** Nothing for today, then "tomorrow", then the date. */
    day(atMs: number, nowMs: number, offsets: UtcOffsets) {
      const [date, today] = [cityDate(atMs, offsets), cityDate(nowMs, offsets)];
      if (date === today) return undefined;
      return date === shiftDate(today, 1) ? t('stop.tomorrow') : formatDay(date, language);
    },
  };
}
