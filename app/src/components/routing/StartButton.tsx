import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';
import { Button, sentence } from '@/components/ui';

/** `option` tells screen readers which of several trips it starts. */
export function StartButton({ option, onPress }: { option?: string; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t('options.start');
  return (
    <Button
      icon={Navigation}
      label={label}
      spoken={sentence(label, option)}
      hint={t('options.startHint')}
      onPress={onPress}
    />
  );
}
