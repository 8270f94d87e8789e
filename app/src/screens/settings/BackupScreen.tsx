import type { Backup } from '@transit/core/model';
import { lightFormat } from 'date-fns/lightFormat';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Card, Screen, Section, Sheet, Text } from '@/components/ui';
import {
  exportBackup,
  MAX_BACKUP_MB,
  pickBackup,
  restoreBackup,
  type RestoreMode,
  type RestoreProblem,
} from '@/services/backup';

function ExportCard() {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState<'exported' | 'exportFailed'>();
  function start() {
    setOutcome(undefined);
    exportBackup().then(
      () => setOutcome('exported'),
      () => setOutcome('exportFailed'),
    );
  }
  return (
    <Card>
      <Text>{t('backup.exportBody')}</Text>
      <Button
        icon={Download}
        label={t('backup.export')}
        hint={t('backup.exportHint')}
        onPress={start}
      />
      {outcome && (
        <Banner
          announce
          // A share sheet doesn't say whether it was cancelled, so this can't claim success.
          kind={outcome === 'exported' ? 'info' : 'alert'}
          title={t(`backup.${outcome}`)}
        />
      )}
    </Card>
  );
}

function RestoreChoice({
  backup,
  onChoose,
}: {
  backup: Backup;
  onChoose: (mode: RestoreMode) => void;
}) {
  const { t } = useTranslation();
  const stops = backup.savedItems.filter(({ type }) => type === 'stop').length;
  return (
    <>
      <Text>
        {t('backup.contents', {
          date: lightFormat(new Date(backup.exportedAt), 'd.MM.yyyy'),
          stops,
          lines: backup.savedItems.length - stops,
          places: backup.places.length,
        })}
      </Text>
      {(['merge', 'replace'] as const).map((mode) => (
        <Card key={mode}>
          <Text>{`${t(`backup.${mode}Hint`)}.`}</Text>
          <Button
            variant={mode === 'merge' ? 'primary' : 'danger'}
            label={t(`backup.${mode}`)}
            hint={t(`backup.${mode}Hint`)}
            onPress={() => onChoose(mode)}
          />
        </Card>
      ))}
    </>
  );
}

function RestoreCard() {
  const { t } = useTranslation();
  const [backup, setBackup] = useState<Backup>();
  const [outcome, setOutcome] = useState<RestoreProblem | 'restored'>();

  async function pick() {
    setOutcome(undefined);
    const picked = await pickBackup();
    if (picked && 'backup' in picked) setBackup(picked.backup);
    else setOutcome(picked);
  }
  async function restore(chosen: Backup, mode: RestoreMode) {
    setBackup(undefined);
    setOutcome(await restoreBackup(chosen, mode));
  }

  return (
    <Card>
      <Text>{t('backup.restoreBody')}</Text>
      <Button
        variant="secondary"
        icon={FolderOpen}
        label={t('backup.pick')}
        hint={t('backup.pickHint')}
        onPress={() => void pick()}
      />
      {outcome === 'restored' && <Banner announce kind="success" title={t('backup.restored')} />}
      {typeof outcome === 'object' && (
        <Banner
          announce
          kind="alert"
          title={t(`backup.problem.${outcome.problem}`, {
            field: outcome.field,
            max: MAX_BACKUP_MB,
          })}
          body={t('backup.unchanged')}
        />
      )}
      <Sheet open={!!backup} title={t('backup.question')} onClose={() => setBackup(undefined)}>
        {backup && (
          <RestoreChoice backup={backup} onChoose={(mode) => void restore(backup, mode)} />
        )}
      </Sheet>
    </Card>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('backup.title')}>
      <Section title={t('backup.exportTitle')}>
        <ExportCard />
      </Section>
      <Section title={t('backup.restoreTitle')}>
        <RestoreCard />
      </Section>
    </Screen>
  );
}
