import type { Itinerary } from '@transit/core/model';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Sheet, Text } from '@/components/ui';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { notifications } from '@/services/device';
import { isGuiding, startPractice, startTrip } from '@/services/guidance';
import { askForLocation, askForLocationAlways } from '@/stores/location';
import { useTrip } from '@/stores/trip';

type Question =
  | { about: 'running'; goOn: () => Promise<void> }
  | { about: 'denied' | 'switchedOff' | 'always'; itinerary: Itinerary };

/** Starts a guided or a practice trip, asking first whatever has to be asked. */
export function useTripStarter() {
  const { t } = useTranslation();
  const openSettings = useSystemSettingsAction();
  const [question, ask] = useState<Question | null>(null);
  const [isBusy, setBusy] = useState(false);
  const close = () => ask(null);

  /** A second press while a permission is being asked for must not start a second trip. */
  function run(step: () => Promise<void>): void {
    if (isBusy) return;
    setBusy(true);
    close();
    void step().finally(() => setBusy(false));
  }

  const unlessGuiding = (goOn: () => Promise<void>) =>
    isGuiding() ? ask({ about: 'running', goOn }) : run(goOn);

  async function begin(itinerary: Itinerary) {
    if (notifications.canSchedule) await notifications.ask();
    if (!(await startTrip(itinerary))) ask({ about: 'switchedOff', itinerary });
  }

  const start = (itinerary: Itinerary) =>
    unlessGuiding(async () => {
      const access = await askForLocation();
      if (access.status !== 'granted') ask({ about: 'denied', itinerary });
      else if (!access.isAlways) ask({ about: 'always', itinerary });
      else await begin(itinerary);
    });

  const practise = (itinerary: Itinerary) => unlessGuiding(() => startPractice(itinerary));

  function prompt(asked: Question) {
    const sheet = { open: true, title: t(`trip.starting.${asked.about}`), onClose: close };
    if (asked.about === 'running') {
      const name = useTrip.getState().trip?.itinerary.legs.at(-1)?.toName ?? '';
      return (
        <ConfirmDialog
          {...sheet}
          body={t('trip.starting.runningBody', { name })}
          confirm={{
            variant: 'danger',
            label: t('trip.starting.replace'),
            hint: t('trip.starting.replaceHint'),
            onPress: () => run(asked.goOn),
          }}
          cancel={{ label: t('trip.starting.keep'), hint: t('trip.starting.keepHint') }}
        />
      );
    }
    const { about, itinerary } = asked;
    return (
      <Sheet {...sheet}>
        <Text>{t(`trip.starting.${about}Body`)}</Text>
        {about === 'always' ? (
          <>
            <Button
              label={t('trip.starting.allowAlways')}
              hint={t('trip.starting.allowAlwaysHint')}
              onPress={() => run(() => askForLocationAlways().then(() => begin(itinerary)))}
            />
            <Button
              variant="secondary"
              label={t('trip.starting.without')}
              hint={t('trip.starting.withoutHint')}
              onPress={() => run(() => begin(itinerary))}
            />
          </>
        ) : (
          <>
            {about === 'denied' && openSettings && <Button {...openSettings} />}
            <Button
              variant="secondary"
              label={t('details.practise')}
              hint={t('details.practiseHint')}
              onPress={() => practise(itinerary)}
            />
          </>
        )}
      </Sheet>
    );
  }

  return { start, practise, prompts: question && prompt(question) };
}
