import { isInside } from '@transit/core/geo';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui';
import { useCity } from '@/hooks/useCities';
import { usePosition } from '@/hooks/usePosition';
import { useSystemSettingsAction } from '@/hooks/useSystemSettingsAction';
import { useAppNavigation } from '@/navigation';
import { askForLocation } from '@/stores/location';

/** Why the stops listed are not the ones around the rider, or may not be, and what to do. */
export function PositionNotice() {
  const { access, position, isLocating, isUpdating, update } = usePosition(false);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openSettings = useSystemSettingsAction();
  const city = useCity();
  if (!access || isLocating) return null;

  const info = { kind: 'info', icon: MapPinOff } as const;
  if (access.status !== 'granted') {
    const canAsk = access.status === 'undetermined' || (access.canAskAgain && !!openSettings);
    const ask = { label: t('stops.allow'), hint: t('stops.allowHint'), onPress: askForLocation };
    return (
      <Banner
        {...info}
        title={t('stops.noAccessTitle')}
        body={t('stops.noAccessBody')}
        action={canAsk ? ask : openSettings}
      />
    );
  }
  if (!position) {
    return (
      <Banner
        {...info}
        title={t('stops.noFixTitle')}
        body={t('stops.noFixBody')}
        action={{
          label: t('common.retry'),
          hint: t('stops.updateHint'),
          busy: isUpdating,
          onPress: update,
        }}
      />
    );
  }
  if (city && !isInside(city.bounds, position)) {
    return (
      <Banner
        {...info}
        title={t('stops.outsideTitle', { city: city.name })}
        body={t('stops.outsideBody')}
        action={{
          label: t('stops.changeCity'),
          hint: t('settings.regionHint'),
          onPress: () => navigation.push('Region'),
        }}
      />
    );
  }
  return access.isPrecise ? null : <Banner kind="warning" title={t('stops.approximate')} />;
}
