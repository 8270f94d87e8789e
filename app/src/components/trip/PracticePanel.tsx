import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslation } from 'react-i18next';
import { Banner, Chip, ChipRow } from '@/components/ui';
import { setPracticeSpeed } from '@/services/guidance';
import { PRACTICE_SPEEDS, useTrip } from '@/stores/trip';

export function PracticeNotice({ title }: { title: string }) {
  return <Banner kind="info" icon={GraduationCap} title={title} />;
}

export function PracticeSpeeds() {
  const { t } = useTranslation();
  const chosen = useTrip((store) => store.practiceSpeed);
  const wordsFor = (speed: number) =>
    Number.isFinite(speed)
      ? {
          label: t('trip.practice.times', { speed }),
          spoken: t(speed === 1 ? 'trip.practice.realSpeed' : 'trip.practice.timesSpoken', {
            speed,
          }),
        }
      : { label: t('trip.practice.noWaiting') };
  return (
    <ChipRow label={t('trip.practice.speed')}>
      {PRACTICE_SPEEDS.map((speed) => (
        <Chip
          key={speed}
          {...wordsFor(speed)}
          hint={t('trip.practice.speedHint')}
          selected={speed === chosen}
          onPress={() => setPracticeSpeed(speed)}
        />
      ))}
    </ChipRow>
  );
}
