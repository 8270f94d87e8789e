import type { Stop } from '@transit/core/model';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '@/components/saved/SaveButton';
import { Banner, Button, ButtonRow, Card, sentence, Text } from '@/components/ui';
import { useCity } from '@/hooks/useCities';
import { sharing } from '@/services/device';
import { publicLinkTo } from '@/services/stop-links';
import { saveStop } from '@/stores/saved';
import { useStopWords } from './useStopWords';

/** Which of its namesakes a stop is, with Save and Share link. */
export const StopSummaryCard = memo(function StopSummaryCard({ stop }: { stop: Stop }) {
  const { t } = useTranslation();
  const words = useStopWords();
  const url = publicLinkTo(stop.id, useCity(stop.id));
  const [outcome, setOutcome] = useState<string>();
  const identity = words.identity(stop);

  async function share() {
    setOutcome(undefined);
    const title = sentence(stop.name, stop.headingLabel);
    setOutcome(await sharing.shareLink({ title, url }).catch(() => 'failed'));
  }
  return (
    <Card>
      {!!identity && <Text spoken={words.spoken(identity)}>{identity}</Text>}
      <ButtonRow>
        <SaveButton type="stop" refId={stop.id} name={stop.name} onSave={() => saveStop(stop)} />
        <Button
          variant="secondary"
          icon={Share2}
          label={t('stop.share')}
          hint={t('stop.shareHint')}
          onPress={() => void share()}
        />
      </ButtonRow>
      {outcome === 'copied' && <Banner kind="success" announce title={t('stop.copied')} />}
      {outcome === 'failed' && (
        <Banner kind="alert" announce title={t('stop.shareFailed')} body={url} />
      )}
    </Card>
  );
});
