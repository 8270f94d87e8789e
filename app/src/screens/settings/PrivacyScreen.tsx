import { useTranslation } from 'react-i18next';
import { Card, Heading, Screen, Text } from '@/components/ui';

const TOPICS = ['account', 'location', 'saved', 'map', 'speech', 'diagnostics'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')}>
      {TOPICS.map((topic) => (
        <Card key={topic} className="gap-1">
          <Heading>{t(`privacy.${topic}.title`)}</Heading>
          <Text>{t(`privacy.${topic}.body`)}</Text>
        </Card>
      ))}
    </Screen>
  );
}
