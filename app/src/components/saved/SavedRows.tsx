import { useIsFocused } from '@react-navigation/native';
import type { Place, SavedItem } from '@transit/core/model';
import { spokenLine } from '@transit/core/wording';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useStopWords } from '@/components/stops/useStopWords';
import { BadgeRow, BesideBadge } from '@/components/transit';
import { Box, Button, IconButton, PressableRow, Rows, sentence, Text } from '@/components/ui';
import { useOpenStop } from '@/hooks/useOpenAhead';
import { useLine, useStop } from '@/hooks/useWithCopy';
import { useLanguage } from '@/i18n';
import { planTripTo, useAppNavigation } from '@/navigation';
import { doorOf } from '@/stores/saved';
import { useSizing } from '@/theme';
import { PLACE_ICONS } from './place-icons';

type EditableRowProps = ComponentProps<typeof PressableRow> & {
  id: string;
  /** Enough to tell this row's Edit button from every other. */
  name: string;
};

function EditableRow({ id, name, ...row }: EditableRowProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isStacked } = useSizing();
  const spoken = t('saved.editNamed', { name });
  const edit = {
    icon: Pencil,
    hint: t('saved.editHint'),
    onPress: () => navigation.push('SavedEdit', { id }),
  };
  return (
    <Rows>
      <Box className={isStacked ? undefined : 'flex-row items-center'}>
        <Box className={isStacked ? undefined : 'flex-1'}>
          <PressableRow {...row} />
        </Box>
        <Box className={isStacked ? 'px-card pb-3' : 'py-2 pr-3'}>
          {isStacked ? (
            <Button {...edit} variant="secondary" label={t('saved.edit')} spoken={spoken} />
          ) : (
            <IconButton {...edit} label={spoken} />
          )}
        </Box>
      </Box>
    </Rows>
  );
}

function Gone() {
  return (
    <Text bold tone="danger">
      {useTranslation().t('saved.gone')}
    </Text>
  );
}

export function SavedPlaceRow({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { id, kind, label, address } = place;
  const role = kind !== 'custom' && t(`saved.kind.${kind}`);
  const detail = sentence(role !== label && role, address !== label && address);
  return (
    <EditableRow
      id={id}
      name={label}
      icon={PLACE_ICONS[kind]}
      label={sentence(label, useStopWords().spoken(detail))}
      hint={t('saved.placeHint')}
      onPress={() => planTripTo({ name: label, ...doorOf(place) })}
    >
      <Box>
        <Text bold>{label}</Text>
        {!!detail && <Text tone="muted">{detail}</Text>}
      </Box>
    </EditableRow>
  );
}

// The tab is drawn before its first visit, and what is saved is asked about only once it is in sight.

export function SavedStopRow({ item: { id, refId, label, headingLabel } }: { item: SavedItem }) {
  const { t } = useTranslation();
  const openStop = useOpenStop();
  const words = useStopWords();
  const { stop, isGone } = useStop(refId, useIsFocused());
  const detail = stop
    ? sentence(stop.name !== label && stop.name, words.identity(stop))
    : headingLabel;
  const name = sentence(words.spoken(label), words.spoken(detail));
  return (
    <EditableRow
      id={id}
      name={name}
      label={sentence(name, isGone && t('saved.gone'), stop && words.lines(stop.lines))}
      hint={t('stops.openHint')}
      onPress={() => openStop(refId)}
    >
      <Box>
        <Text bold>{label}</Text>
        {!!detail && <Text tone="muted">{detail}</Text>}
      </Box>
      {isGone && <Gone />}
      {stop && <BadgeRow lines={stop.lines} decorative />}
    </EditableRow>
  );
}

export function SavedLineRow({ item: { id, refId, label, ...item } }: { item: SavedItem }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const language = useLanguage();
  const { line, isGone } = useLine(refId, useIsFocused());
  const badge = line ?? item.line;
  const lineName = badge && spokenLine(badge, language);
  const words = (
    <Box>
      <Text bold>{label}</Text>
      {isGone && <Gone />}
    </Box>
  );
  return (
    <EditableRow
      id={id}
      name={label}
      label={sentence(label, lineName !== label && lineName, isGone && t('saved.gone'))}
      hint={t('saved.lineHint')}
      onPress={() => navigation.push('Line', { lineId: refId })}
    >
      {badge ? <BesideBadge line={badge}>{words}</BesideBadge> : words}
    </EditableRow>
  );
}
