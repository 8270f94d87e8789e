import { languageSchema } from '@transit/core/model';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '@/components/backend';
import { ChoiceGroup, Section, Text } from '@/components/ui';
import { useCities, useCity } from '@/hooks/useCities';
import { useLanguage } from '@/i18n';
import { changeSettings } from '@/stores/settings';

/** Each in its own words, for someone who cannot read the current one. */
export const LANGUAGE_NAMES = { bg: 'Български', en: 'English' };

function CityChooser({ offlineBody }: { offlineBody?: string }) {
  const { t } = useTranslation();
  const { cities, query } = useCities();
  const chosen = useCity();
  if (!chosen) {
    return (
      <Section title={t('settings.city')}>
        {query.data ? (
          <Text>{t('settings.noCities')}</Text>
        ) : (
          <Awaiting query={query} offlineBody={offlineBody} />
        )}
      </Section>
    );
  }
  return (
    <ChoiceGroup
      label={t('settings.city')}
      value={chosen.id}
      onChange={(cityId) => void changeSettings({ cityId })}
      options={cities.map(({ id, name, isSample }) => ({
        value: id,
        label: name,
        detail: isSample ? t('settings.sampleCity') : undefined,
        hint: t('settings.cityHint'),
      }))}
    />
  );
}

export function RegionChooser({ offlineBody }: { offlineBody?: string }) {
  const { t } = useTranslation();
  return (
    <>
      <CityChooser offlineBody={offlineBody} />
      <ChoiceGroup
        label={t('settings.language')}
        value={useLanguage()}
        onChange={(language) => void changeSettings({ language })}
        options={languageSchema.options.map((language) => ({
          value: language,
          label: LANGUAGE_NAMES[language],
          hint: t('settings.languageHint'),
          language,
        }))}
      />
    </>
  );
}
