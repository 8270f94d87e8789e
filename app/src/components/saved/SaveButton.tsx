import type { SavedItem } from '@transit/core/model';
import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { announce, Box, Button, Text } from '@/components/ui';
import { deleteSaved, findSaved, useSaved, type SaveOutcome } from '@/stores/saved';
import { sayOutcome } from './say-outcome';

interface SaveButtonProps extends Pick<SavedItem, 'type' | 'refId'> {
  name: string;
  onSave: () => Promise<SaveOutcome>;
}

/** Saves a stop or line, or removes it again. */
export function SaveButton({ type, refId, name, onSave }: SaveButtonProps) {
  const { t } = useTranslation();
  const item = useSaved((saved) => findSaved(saved, type, refId));
  const [isFull, setFull] = useState(false);

  async function toggle() {
    const outcome = await (item ? deleteSaved(item.id) : onSave());
    setFull(outcome === 'full');
    if (item && outcome === 'saved') announce(t('saved.deleted', { name: item.label }));
    else sayOutcome(outcome, name);
  }
  return (
    <Box className="gap-1">
      <Button
        variant={item ? 'secondary' : 'primary'}
        icon={item ? Check : Star}
        label={t(item ? 'saved.remove' : 'common.save')}
        spoken={item && t('saved.removeSpoken')}
        hint={t(item ? 'saved.removeHint' : 'saved.saveHint')}
        onPress={() => void toggle()}
      />
      {isFull && <Text tone="danger">{t('saved.outcome.full')}</Text>}
    </Box>
  );
}
