import { MINUTE_MS } from '@transit/core/time';
import { i18n } from '@/i18n';
import { foreground, location, notifications, systemSettings } from '@/services/device';
import { noteHindrance, type Hindrance } from '@/stores/trip';
import { currentSession, speak, type Session, type Words } from './session';
import { ensureTracking } from './trip-tracking';

export function warnOf(hindrances: Hindrance[]): void {
  const session = currentSession();
  if (!session) return;
  void speak(
    session,
    hindrances.map((hindrance) => wordsFor(session, hindrance)),
  );
}

/** Looks at what the phone allows, and says what is newly wrong. */
export async function reviewPermissions(): Promise<void> {
  const [isTracking, isSwitchedOn, access, notices] = await Promise.all([
    // Android starts location only for an app that is in front.
    !foreground.isActive() || ensureTracking(),
    location.isSwitchedOn(),
    location.access(),
    notifications.permission(),
  ]);
  const hasLocation = isTracking && isSwitchedOn && access.status === 'granted';
  const findings: [Hindrance, boolean][] = [
    ['noLocation', !hasLocation],
    ['approximate', hasLocation && !access.isPrecise],
    ['noNotifications', notifications.canSchedule && notices !== 'granted'],
  ];
  const news = findings.filter(([kind, holds]) => noteHindrance(kind, holds) && holds);
  warnOf(news.map(([kind]) => kind));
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
