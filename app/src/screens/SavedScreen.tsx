import { useIsFocused } from '@react-navigation/native';
import { MAX_PLACES } from '@transit/core/model';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReminderCard } from '@/components/reminders';
import {
  PLACE_ICONS,
  SavedLineRow,
  SavedPlaceRow,
  SavedStopRow,
  StorageNotice,
} from '@/components/saved';
import { announce, Button, ButtonRow, EmptyState, Heading, ListScreen } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation';
import { isWaiting } from '@/services/reminders';
import { useReminders } from '@/stores/reminders';
import { findPlace, useSaved } from '@/stores/saved';

const PLACE_KINDS = ['home', 'work', 'custom'] as const;
const ADD_ICONS = { ...PLACE_ICONS, custom: Plus };

/** A heading and its rows, or nothing when there are no rows. */
const section = (title: string, rows: ReactElement[]): ReactElement[] =>
  rows.length === 0
    ? []
    : [
        <Heading key={title} className="pt-2">
          {title}
        </Heading>,
        ...rows,
      ];

function AddPlace() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saved = useSaved();
  if (saved.places.length >= MAX_PLACES) return null;
  return (
    <ButtonRow>
      {PLACE_KINDS.filter((kind) => kind === 'custom' || !findPlace(saved, kind)).map((purpose) => (
        <Button
          key={purpose}
          variant="secondary"
          icon={ADD_ICONS[purpose]}
          label={t(`saved.add.${purpose}`)}
          hint={t('saved.addHint')}
          onPress={() => navigation.push('Search', { purpose })}
        />
      ))}
    </ButtonRow>
  );
}

function NothingSaved() {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [title, body] = [t('saved.emptyTitle'), t('saved.emptyBody')];
  useEffect(() => {
    if (isFocused) announce(`${title}. ${body}`);
  }, [isFocused, title, body]);
  return <EmptyState icon={Star} title={title} body={body} />;
}

export function SavedScreen() {
  const { t } = useTranslation();
  const nowMs = useNow();
  const { places, savedItems } = useSaved();
  const reminders = useReminders((stored) => stored.reminders)
    .filter((reminder) => isWaiting(reminder, nowMs))
    .sort((a, b) => Date.parse(a.leaveAt) - Date.parse(b.leaveAt));
  const ofType = (type: string) => savedItems.filter((item) => item.type === type);

  const rows = [
    ...section(
      t('reminders.list'),
      reminders.map((one) => <ReminderCard key={one.id} reminder={one} nowMs={nowMs} />),
    ),
    ...section(
      t('saved.stops'),
      ofType('stop').map((item) => <SavedStopRow key={item.id} item={item} />),
    ),
    ...section(
      t('saved.lines'),
      ofType('line').map((item) => <SavedLineRow key={item.id} item={item} />),
    ),
    ...section(
      t('saved.places'),
      PLACE_KINDS.flatMap((kind) => places.filter((place) => place.kind === kind)).map((place) => (
        <SavedPlaceRow key={place.id} place={place} />
      )),
    ),
  ];
  return (
    <ListScreen
      title={t('tabs.Saved')}
      header={<StorageNotice />}
      data={rows}
      keyOf={({ key }) => String(key)}
      renderItem={(row) => row}
      empty={<NothingSaved />}
      after={<AddPlace />}
    />
  );
}
