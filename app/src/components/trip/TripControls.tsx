import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Volume from 'lucide-react-native/icons/volume-2';
import { useTranslation } from 'react-i18next';
import { Button, ButtonRow, Card, Group, Text } from '@/components/ui';
import { send, whereAmI } from '@/services/guidance';
import { useTrip, useTripView } from '@/stores/trip';
import { EngineButton } from './EngineButton';

export function TripControls() {
  const { t } = useTranslation();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Volume}
        label={t('trip.repeat')}
        hint={t('trip.repeatHint')}
        onPress={() => send({ type: 'repeat' })}
      />
      <Button
        variant="secondary"
        icon={LocateFixed}
        label={t('trip.whereAmI')}
        hint={t('trip.whereAmIHint')}
        onPress={whereAmI}
      />
    </ButtonRow>
  );
}

/** "I'm here" and its like. They can't be undone, so they stand apart from Repeat. */
export function RiderActions() {
  const actions = useTripView((view) => view.actions);
  return actions?.map((action) => <EngineButton key={action.type} {...action} />);
}

/** For a rider who can't hear the speech, or missed it in traffic. */
export function LastWords() {
  const { t } = useTranslation();
  const words = useTrip((store) => store.lastWords);
  if (!words) return null;
  return (
    <Card>
      <Group spoken={`${t('trip.lastWords')}: ${words}`}>
        <Text tone="muted">{t('trip.lastWords')}</Text>
        <Text>{words}</Text>
      </Group>
    </Card>
  );
}
