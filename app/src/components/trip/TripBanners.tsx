import { MINUTE_MS } from '@transit/core/time';
import { spokenDuration } from '@transit/core/wording';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { useLanguage } from '@/i18n';
import { systemSettings } from '@/services/device';
import { HINDRANCES, noteHindrance, useTrip, useTripView, type Hindrance } from '@/stores/trip';
import { EngineButton } from './EngineButton';
import { Warnings } from './Warnings';

// No banner here announces itself: the guidance has already said it aloud.

function Problem() {
  const problem = useTripView((view) => view.problem);
  if (!problem) return null;
  // With no signal the button ends the leg, which is for later: it must not look like the cure.
  const hasCure = problem.kind !== 'signalLost';
  return (
    <Banner kind={problem.isUnsure ? 'warning' : 'alert'} title={problem.message}>
      {problem.actions.map((action, index) => (
        <EngineButton
          key={action.type}
          {...action}
          isPrimary={hasCure && index === 0}
          busy={index === 0 && problem.isRecovering}
        />
      ))}
    </Banner>
  );
}

function Reached() {
  const { t } = useTranslation();
  const language = useLanguage();
  const reached = useTripView((view) => view.reached);
  if (!reached) return null;
  const duration = spokenDuration(reached.elapsedMs / MINUTE_MS, language);
  return (
    <Banner
      large
      kind="success"
      title={t('trip.walk.reached', { name: reached.name })}
      body={t('trip.walk.took', { duration })}
    />
  );
}

function Caution({ hindrance }: { hindrance: Hindrance }) {
  const { t } = useTranslation();
  const openSettings = useSystemSettingsAction();
  const actions: Partial<Record<Hindrance, typeof openSettings>> = {
    noLocation: openSettings,
    approximate: openSettings,
    noNotifications: openSettings,
    inexactAlarms: {
      label: t('trip.openAlarms'),
      hint: t('trip.openAlarmsHint'),
      onPress() {
        noteHindrance('inexactAlarms', false);
        void systemSettings.openExactAlarms();
      },
    },
  };
  return (
    <Banner
      kind={hindrance === 'noLocation' ? 'alert' : 'warning'}
      {...t(`trip.cautions.${hindrance}`, { returnObjects: true })}
      action={actions[hindrance]}
    />
  );
}

const BLINDING: Hindrance[] = ['noLocation', 'approximate'];

/** Those that blind the guidance go above the instruction, and the rest below it. */
export function Cautions({ areBlinding }: { areBlinding: boolean }) {
  const holding = useTrip((store) => store.hindrances);
  return HINDRANCES.filter((each) => holding[each] && BLINDING.includes(each) === areBlinding).map(
    (hindrance) => <Caution key={hindrance} hindrance={hindrance} />,
  );
}

/** What the rider must know before the instruction itself. */
export function TripBanners() {
  const { t } = useTranslation();
  const isPaused = useTripView((view) => view.status === 'paused');
  if (isPaused) {
    return (
      <Banner
        large
        kind="warning"
        icon={CirclePause}
        title={t('trip.paused')}
        body={t('trip.pausedBody')}
      />
    );
  }
  return (
    <>
      <Warnings />
      <Problem />
      <Reached />
      <Cautions areBlinding />
    </>
  );
}
