import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { labelSchema, MAX_LABEL_LENGTH, type Place, type SavedItem } from '@transit/core/model';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sayOutcome } from '@/components/saved';
import { announce, Button, Card, ConfirmDialog, Field, Screen, Text } from '@/components/ui';
import { useAppNavigation, type ScreenProps } from '@/navigation';
import { deleteSaved, renameSaved, useSaved } from '@/stores/saved';

function EditForm({ entry, onDone }: { entry: Place | SavedItem; onDone: () => void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [text, setText] = useState(entry.label);
  const [isInvalid, setInvalid] = useState(false);
  const [isAskingToDelete, setAskingToDelete] = useState(false);
  const [wayOut, setWayOut] = useState<NavigationAction>();
  const name = entry.label;
  const purpose = 'kind' in entry && entry.kind !== 'custom' && entry.kind;
  usePreventRemove(text.trim() !== name, ({ data }) => setWayOut(data.action));

  async function rename() {
    const label = labelSchema.safeParse(text).data;
    if (!label) return setInvalid(true);
    sayOutcome(await renameSaved(entry.id, label), label);
    onDone();
  }
  function remove() {
    onDone();
    void deleteSaved(entry.id);
    announce(t('saved.deleted', { name }));
  }

  return (
    <>
      <Card>
        <Field
          label={t('saved.name')}
          hint={t('saved.nameHint')}
          value={text}
          onChangeText={(next) => {
            setText(next);
            setInvalid(false);
          }}
          onSubmitEditing={() => void rename()}
          enterKeyHint="done"
          error={isInvalid ? t('saved.nameError', { max: MAX_LABEL_LENGTH }) : null}
        />
        <Button
          label={t('saved.rename')}
          hint={t('saved.renameHint')}
          onPress={() => void rename()}
        />
      </Card>
      {purpose && (
        <Button
          variant="secondary"
          icon={MapPin}
          label={t('saved.move')}
          hint={t('saved.addHint')}
          onPress={() => navigation.replace('Search', { purpose })}
        />
      )}
      <Button
        variant="danger"
        icon={Trash}
        label={t('saved.delete')}
        hint={t('saved.deleteHint')}
        onPress={() => setAskingToDelete(true)}
      />
      <ConfirmDialog
        open={isAskingToDelete}
        title={t('saved.deleteTitle', { name })}
        confirm={{
          variant: 'danger',
          label: t('saved.delete'),
          hint: t('saved.deleteNowHint'),
          onPress: remove,
        }}
        onClose={() => setAskingToDelete(false)}
      />
      <ConfirmDialog
        open={!!wayOut}
        title={t('saved.discardTitle')}
        confirm={{
          label: t('saved.discard'),
          hint: t('saved.discardHint'),
          onPress: () => wayOut && navigation.dispatch(wayOut),
        }}
        onClose={() => setWayOut(undefined)}
      />
    </>
  );
}

export function SavedEditScreen({ route, navigation }: ScreenProps<'SavedEdit'>) {
  const { t } = useTranslation();
  const entry = useSaved(({ places, savedItems }) =>
    [...places, ...savedItems].find(({ id }) => id === route.params.id),
  );
  // The form goes first, and with it the question about unsaved text.
  const [isDone, setDone] = useState(false);
  useEffect(() => {
    if (isDone) navigation.goBack();
  }, [isDone, navigation]);

  return (
    <Screen title={t('saved.editTitle')}>
      {!isDone && entry && <EditForm entry={entry} onDone={() => setDone(true)} />}
      {!isDone && !entry && <Text>{t('saved.missing')}</Text>}
    </Screen>
  );
}
