import type { City } from '@transit/core/model';
import { cityDate } from '@transit/core/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Chip, ChipRow, DateTimeField, Heading } from '@/components/ui';
import { suggestedTime } from '@/services/trip-ends';
import { changeDraft, usePlanDraft, type TripTime } from '@/stores/plan-draft';
import { useNow } from '@/hooks/useNow';

const KINDS = ['now', 'departAt', 'arriveBy'] as const;

/** Times are the city's, whatever zone the phone is in. */
export const TimeChooser = memo(function TimeChooser({ city }: { city: City }) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const when = usePlanDraft((draft) => draft.when);
  const choose = (kind: TripTime['kind']) =>
    changeDraft({ when: when ? { ...when, kind } : suggestedTime(kind, Date.now(), city) });

  return (
    <Card>
      <Heading size="body">{t('plan.when')}</Heading>
      <ChipRow label={t('plan.when')}>
        {KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`plan.times.${kind}`)}
            hint={t(`plan.timeHints.${kind}`)}
            selected={kind === (when?.kind ?? 'now')}
            onPress={() => (kind === 'now' ? changeDraft({ when: null }) : choose(kind))}
          />
        ))}
      </ChipRow>
      {when && (
        <>
          <DateTimeField
            mode="time"
            label={t('plan.time', { city: city.name })}
            hint={t('plan.timeHint')}
            value={when.time}
            onChange={(time) => changeDraft({ when: { ...when, time } })}
          />
          <DateTimeField
            mode="date"
            label={t('plan.date')}
            hint={t('plan.dateHint')}
            value={when.date}
            // No last date: the backend's refusal says why a day is out of reach.
            min={cityDate(nowMs, city.utcOffsets)}
            onChange={(date) => changeDraft({ when: { ...when, date } })}
          />
        </>
      )}
    </Card>
  );
});
