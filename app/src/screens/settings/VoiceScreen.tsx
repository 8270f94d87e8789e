import { useQuery } from '@tanstack/react-query';
import { languageSchema, SPEECH_RATE_RANGE, type Language } from '@transit/core/model';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StorageNotice } from '@/components/saved';
import {
  Banner,
  Button,
  Card,
  ChoiceGroup,
  Loading,
  Screen,
  Section,
  Stepper,
} from '@/components/ui';
import { i18n } from '@/i18n';
import type { Voice } from '@/services/device';
import { findVoices, hush, mannerOf, previewVoice } from '@/services/speaker';
import { changeSettings, useSettings } from '@/stores/settings';

const RATE_STEP = 0.1;

async function playSample(language: Language) {
  previewVoice(i18n.t('voice.sample', { lng: language }), await mannerOf(language));
}

function VoiceChoice({ language, installed }: { language: Language; installed: Voice[] }) {
  const { t } = useTranslation();
  const voices = useSettings((settings) => settings.voices);
  const label = t(`voice.voices.${language}`);
  if (installed.length === 0) {
    return (
      <Section title={label}>
        <Banner kind="warning" title={t(`voice.none.${language}`)} />
      </Section>
    );
  }

  function choose(voiceId: string | undefined) {
    const { [language]: _old, ...others } = voices;
    void changeSettings({ voices: voiceId ? { ...others, [language]: voiceId } : others });
    void playSample(language);
  }
  return (
    <ChoiceGroup
      label={label}
      // A restored backup can name a voice that this device lacks.
      value={installed.find(({ id }) => id === voices[language])?.id}
      onChange={choose}
      options={[{ id: undefined, name: t('voice.standard') }, ...installed].map(({ id, name }) => ({
        value: id,
        label: name,
        hint: t('voice.chooseHint'),
      }))}
    />
  );
}

export function VoiceScreen() {
  const { t } = useTranslation();
  const { rate, language } = useSettings();
  const { data: installed } = useQuery({ queryKey: ['voices'], queryFn: findVoices });
  useEffect(() => hush, []);

  const others = languageSchema.options.filter((one) => one !== language);
  return (
    <Screen title={t('settings.voice')}>
      <Card>
        <Stepper
          label={t('voice.rate')}
          valueText={`${Math.round(rate * 100)}%`}
          value={rate}
          {...SPEECH_RATE_RANGE}
          step={RATE_STEP}
          onChange={(next) => void changeSettings({ rate: next })}
          decrease={{ label: t('voice.slower'), hint: t('voice.slowerHint') }}
          increase={{ label: t('voice.faster'), hint: t('voice.fasterHint') }}
        />
        <Button
          icon={Volume2}
          label={t('voice.preview')}
          hint={t('voice.previewHint')}
          onPress={() => void playSample(language)}
        />
      </Card>
      <StorageNotice />
      {installed ? (
        [language, ...others].map((one) => (
          <VoiceChoice key={one} language={one} installed={installed[one]} />
        ))
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
