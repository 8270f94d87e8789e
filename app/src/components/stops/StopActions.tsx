import type { Stop } from '@transit/core/model';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Flag from 'lucide-react-native/icons/flag';
import Navigation from 'lucide-react-native/icons/navigation';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { LinkRow, Rows, Section } from '@/components/ui';
import { useOpenTimetable } from '@/hooks/useOpenAhead';
import { openTab, planTripTo, useAppNavigation } from '@/navigation';
import { appLinkTo } from '@/services/stop-links';
import { changeDraft } from '@/stores/plan-draft';
import { useSettings } from '@/stores/settings';

export const StopActions = memo(function StopActions({
  stop: { id: stopId, name, lineIds },
}: {
  stop: Stop;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openTimetable = useOpenTimetable(stopId);
  // Someone who came by a shared link has no Plan tab yet.
  const canPlan = useSettings((settings) => settings.isOnboarded);

  function chooseTimetable() {
    const [lineId, another] = lineIds;
    if (lineId && !another) openTimetable(lineId);
    else navigation.push('StopLines', { stopId });
  }
  function planFromHere() {
    changeDraft({ from: { name, stopId } });
    openTab('Plan');
  }
  return (
    <Section title={t('stop.more')}>
      <Rows>
        <LinkRow
          icon={AlarmClock}
          title={t('stop.remind')}
          hint={t('stop.remindHint')}
          onPress={() => navigation.push('Reminder', { stopId })}
        />
        <LinkRow
          icon={CalendarDays}
          title={t('timetable.title')}
          hint={t('stop.timetableHint')}
          onPress={chooseTimetable}
        />
        {canPlan && (
          <LinkRow
            icon={Flag}
            title={t('stop.planTo')}
            hint={t('stop.planToHint')}
            onPress={() => planTripTo({ name, stopId })}
          />
        )}
        {canPlan && (
          <LinkRow
            icon={Navigation}
            title={t('stop.planFrom')}
            hint={t('stop.planFromHint')}
            onPress={planFromHere}
          />
        )}
        {Platform.OS === 'web' && (
          <LinkRow
            icon={Smartphone}
            title={t('stop.openInApp')}
            hint={t('stop.openInAppHint')}
            href={appLinkTo(stopId)}
          />
        )}
      </Rows>
    </Section>
  );
});
