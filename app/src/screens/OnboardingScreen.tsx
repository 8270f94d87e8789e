import { useIsFocused } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';
import { LookChooser } from '@/components/look';
import { RegionChooser } from '@/components/settings';
import { Button, ButtonRow, EmptyState, Screen, sentence, Text } from '@/components/ui';
import { notifications, voiceInput } from '@/services/device';
import { hush, say } from '@/services/speaker';
import { currentCity } from '@/stores/cities';
import { askForLocation, askForLocationAlways, useLocationAccess } from '@/stores/location';
import { changeSettings } from '@/stores/settings';

const PERMISSIONS = {
  location: { icon: MapPin, ask: askForLocation },
  always: { icon: Lock, ask: askForLocationAlways },
  notifications: { icon: Bell, ask: () => notifications.ask() },
  microphone: { icon: Mic, ask: () => voiceInput.ask() },
};
type Permission = keyof typeof PERMISSIONS;

const ALL_STEPS = ['region', 'look', 'location', 'always', 'notifications', 'microphone'] as const;
// A browser cannot guide with the screen locked.
const STEPS = ALL_STEPS.filter((step) => step !== 'always' || Platform.OS !== 'web');

function Reason({ permission }: { permission: Permission }) {
  const { t } = useTranslation();
  const reason = t(`onboarding.${permission}.body`);
  useEffect(() => {
    say(reason);
    return hush;
  }, [reason]);
  const title = t(`onboarding.${permission}.title`);
  return <EmptyState icon={PERMISSIONS[permission].icon} title={title} body={reason} />;
}

function PermissionButtons({ permission, onDone }: { permission: Permission; onDone: () => void }) {
  const { t } = useTranslation();
  const [isAnswered, setAnswered] = useState(false);
  // Goes on from a render, so that the next step is chosen knowing the answer.
  useEffect(() => {
    if (isAnswered) onDone();
  }, [isAnswered, onDone]);

  function ask() {
    hush();
    const goOn = () => setAnswered(true);
    PERMISSIONS[permission].ask().then(goOn, goOn);
  }
  return (
    <ButtonRow>
      <Button label={t('onboarding.allow')} hint={t('onboarding.allowHint')} onPress={ask} />
      <Button
        variant="secondary"
        label={t('onboarding.skip')}
        hint={t('onboarding.skipHint')}
        onPress={onDone}
      />
    </ButtonRow>
  );
}

export function OnboardingScreen() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const hasLocation = useLocationAccess()?.status === 'granted';
  const [index, setIndex] = useState(0);
  const step = STEPS[index] ?? 'region';

  // "Always" can only be asked of someone who has allowed "while using".
  const neighbour = (by: number) =>
    index + (STEPS[index + by] === 'always' && !hasLocation ? 2 * by : by);
  const previous = neighbour(-1);
  function next() {
    if (neighbour(1) < STEPS.length) setIndex(neighbour(1));
    else void changeSettings({ isOnboarded: true, cityId: currentCity()?.id ?? null });
  }

  useEffect(() => {
    if (Platform.OS !== 'android' || !isFocused || previous < 0) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      setIndex(previous);
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, previous]);

  const title =
    index === 0
      ? t('onboarding.welcome')
      : t('onboarding.step', { step: index + 1, steps: STEPS.length });
  const permission = step !== 'region' && step !== 'look' && step;
  return (
    <Screen
      // Each step is a screen of its own to a screen reader, and starts at the top.
      key={step}
      title={title}
      spokenTitle={sentence(
        title,
        step === 'look' && t('settings.look'),
        permission && t(`onboarding.${permission}.title`),
      )}
      back={previous >= 0 && (() => setIndex(previous))}
      footer={
        permission ? (
          <PermissionButtons permission={permission} onDone={next} />
        ) : (
          <Button label={t('onboarding.next')} hint={t('onboarding.nextHint')} onPress={next} />
        )
      }
    >
      {step === 'region' && (
        <>
          <Text size="fact">{t('common.appName')}</Text>
          <Text>{t('onboarding.intro')}</Text>
          <RegionChooser offlineBody={t('onboarding.cityLater')} />
        </>
      )}
      {step === 'look' && <LookChooser />}
      {permission && <Reason permission={permission} />}
    </Screen>
  );
}
