import { paceSchema } from '@transit/core/model';
import Archive from 'lucide-react-native/icons/archive';
import Database from 'lucide-react-native/icons/database';
import Globe from 'lucide-react-native/icons/globe';
import Shapes from 'lucide-react-native/icons/shapes';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Type from 'lucide-react-native/icons/type';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { StorageNotice } from '@/components/saved';
import { LANGUAGE_NAMES } from '@/components/settings';
import { ChoiceGroup, LinkRow, Rows, Screen, Section, sentence, SwitchRow } from '@/components/ui';
import { useCity } from '@/hooks/useCities';
import { useLanguage } from '@/i18n';
import { useAppNavigation } from '@/navigation';
import { changeSettings, useSettings } from '@/stores/settings';

type Switchable = 'vibration' | 'announceStops' | 'shake' | 'avoidSteps' | 'diagnostics';

function SettingSwitch({ name, detail }: { name: Switchable; detail?: string }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      label={t(`settings.${name}`)}
      hint={t(`settings.${name}Hint`)}
      detail={detail}
      value={useSettings((settings) => settings[name])}
      onChange={(isOn) => void changeSettings({ [name]: isOn })}
    />
  );
}

function LookRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { theme, textScale } = useSettings();
  return (
    <LinkRow
      icon={Type}
      title={t('settings.look')}
      detail={sentence(t(`look.themes.${theme}`), `${Math.round(textScale * 100)}%`)}
      hint={t('settings.lookHint')}
      onPress={() => navigation.push('Look')}
    />
  );
}

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const pace = useSettings((settings) => settings.pace);
  const city = useCity();
  return (
    <Screen title={t('tabs.Settings')}>
      <StorageNotice />
      <Section title={t('settings.general')}>
        <Rows>
          <LookRow />
          <LinkRow
            icon={Globe}
            title={t('settings.region')}
            detail={sentence(city?.name, LANGUAGE_NAMES[language])}
            hint={t('settings.regionHint')}
            onPress={() => navigation.push('Region')}
          />
          <LinkRow
            icon={Shapes}
            title={t('settings.legend')}
            hint={t('settings.legendHint')}
            onPress={() => navigation.push('Legend')}
          />
        </Rows>
      </Section>
      <Section title={t('settings.guidance')}>
        <Rows>
          <LinkRow
            icon={Volume2}
            title={t('settings.voice')}
            hint={t('settings.voiceHint')}
            onPress={() => navigation.push('Voice')}
          />
          <SettingSwitch name="vibration" />
          <SettingSwitch name="announceStops" />
          <SettingSwitch name="shake" />
        </Rows>
      </Section>
      <ChoiceGroup
        label={t('settings.pace')}
        value={pace}
        onChange={(next) => void changeSettings({ pace: next })}
        options={paceSchema.options.map((value) => ({
          value,
          label: t(`settings.paces.${value}`),
          hint: t('settings.paceHint'),
        }))}
      />
      <Rows>
        <SettingSwitch name="avoidSteps" detail={t('settings.avoidStepsDetail')} />
      </Rows>
      <Section title={t('settings.data')}>
        <Rows>
          <LinkRow
            icon={Archive}
            title={t('backup.title')}
            hint={t('settings.backupHint')}
            onPress={() => navigation.push('Backup')}
          />
          <SettingSwitch name="diagnostics" detail={t('settings.diagnosticsDetail')} />
          <LinkRow
            icon={ShieldCheck}
            title={t('privacy.title')}
            hint={t('settings.privacyHint')}
            onPress={() => navigation.push('Privacy')}
          />
          <LinkRow
            icon={Database}
            title={t('settings.credits')}
            hint={t('settings.creditsHint')}
            onPress={() => navigation.push('Credits')}
          />
        </Rows>
      </Section>
    </Screen>
  );
}
