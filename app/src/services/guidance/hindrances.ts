import { MINUTE_MS } from '@transit/core/time';
import { i18n } from '@/i18n';
import { location, notifications, systemSettings } from '@/services/device';
import { noteHindrance, type Hindrance } from '@/stores/trip';
import type { Session, Words } from './session';

/** Looks at the phone's permissions, and returns what is newly wrong. */
export async function checkPermissions(isTracking: boolean): Promise<Hindrance[]> {
  const [access, notices] = await Promise.all([location.access(), notifications.permission()]);
  const hasLocation = isTracking && access.status === 'granted';
  const findings: [Hindrance, boolean][] = [
    ['noLocation', !hasLocation],
    ['approximate', hasLocation && !access.isPrecise],
    ['noNotifications', notifications.canSchedule && notices !== 'granted'],
  ];
  return findings
    .filter(([kind, holds]) => noteHindrance(kind, holds) && holds)
    .map(([kind]) => kind);
}

export function checkVoice({ state }: Session): Hindrance[] {
  const { language, speechLanguage } = state.progress.settings;
  const isMissing = language !== speechLanguage;
  return noteHindrance('noVoice', isMissing) && isMissing ? ['noVoice'] : [];
}

/** Underground, timed notifications are the only alerts that a locked phone can give. */
export function checkAlarms({ state }: Session): void {
  const hasMetro = state.plan.itinerary.legs.some(
    (leg) => leg.type === 'ride' && leg.line?.mode === 'metro',
  );
  noteHindrance('inexactAlarms', hasMetro && systemSettings.hasExactAlarmPage);
}

export function wordsFor(session: Session, caution: Hindrance | 'practice'): Words {
  const { language, speechLanguage } = session.state.progress.settings;
  const inWords = (lng: string) =>
    [
      i18n.t(`trip.cautions.${caution}.title`, { lng }),
      i18n.t(`trip.cautions.${caution}.body`, { lng }),
    ].join('. ');
  return {
    text: inWords(speechLanguage),
    shownText: inWords(language),
    priority: 'normal',
    expiresAt: session.now() + MINUTE_MS,
  };
}
