import type { City } from '@transit/core/model';
import { useTranslation } from 'react-i18next';
import { Awaiting } from '@/components/backend';
import { LinkRow, Rows, Screen, Section, sentence, Text } from '@/components/ui';
import { useCities } from '@/hooks/useCities';
import { formatDay, useLanguage } from '@/i18n';

function Credit({ name, licence, url }: City['credits'][number]) {
  const { t } = useTranslation();
  // The address can come from a feed, so only a web page is linked to.
  return /^https?:\/\//i.test(url) ? (
    <LinkRow title={name} detail={licence} hint={t('settings.creditHint')} href={url} />
  ) : (
    <Text className="px-card py-3">{sentence(name, licence)}</Text>
  );
}

export function CreditsScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cities, query } = useCities();
  return (
    <Screen title={t('settings.credits')}>
      {cities.length === 0 && <Awaiting query={query} />}
      {cities.map(({ id, name, credits, lastDate, isSample }) => (
        <Section key={id} title={name}>
          {isSample && <Text>{t('settings.sampleCity')}</Text>}
          <Text tone="muted">
            {t('settings.timetableUntil', {
              date: `${formatDay(lastDate, language)} ${lastDate.slice(0, 4)}`,
            })}
          </Text>
          {credits.length > 0 && (
            <Rows>
              {credits.map((credit, index) => (
                <Credit key={index} {...credit} />
              ))}
            </Rows>
          )}
        </Section>
      ))}
    </Screen>
  );
}
