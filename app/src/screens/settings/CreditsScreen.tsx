import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Awaiting } from '@/components/backend';
import { LinkRow, Rows, Screen, Section, Text } from '@/components/ui';
import { useCities } from '@/hooks/useCities';
import { formatDay, useLanguage } from '@/i18n';

/** The address comes from a feed, so only a web page is opened. */
function openPage(url: string) {
  if (/^https?:\/\//i.test(url)) Linking.openURL(url).catch(() => {});
}

export function CreditsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cities, query } = useCities();
  return (
    <Screen title={t('settings.credits')}>
      {cities.length === 0 && <Awaiting query={query} />}
      {cities.map(({ id, name, credits, lastDate }) => (
        <Section key={id} title={name}>
          <Text tone="muted">
            {t('settings.timetableUntil', {
              date: `${formatDay(lastDate, language)} ${lastDate.slice(0, 4)}`,
            })}
          </Text>
          <Rows>
            {credits.map((credit) => (
              <LinkRow
                key={credit.name}
                role="link"
                title={credit.name}
                detail={credit.licence}
                hint={t('settings.creditHint')}
                onPress={() => openPage(credit.url)}
              />
            ))}
          </Rows>
        </Section>
      ))}
    </Screen>
  );
}
