import type { OfferedAction } from '@transit/core/guidance';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui';
import { send } from '@/services/guidance';

interface EngineButtonProps extends OfferedAction {
  isPrimary?: boolean;
  busy?: boolean;
}

/** A button that the guidance offers, under the name that its speech uses for it. */
export function EngineButton({ type, label, isPrimary, busy }: EngineButtonProps) {
  const { t } = useTranslation();
  return (
    <Button
      variant={isPrimary ? 'primary' : 'secondary'}
      label={label}
      hint={t(`trip.actionHints.${type}`)}
      busy={busy}
      onPress={() => send({ type })}
    />
  );
}
