import { replaceEqualDeep } from '@tanstack/react-query';
import {
  guide,
  tripView,
  type Cue,
  type GuidanceSettings,
  type GuidanceState,
  type Happening,
} from '@transit/core/guidance';
import { vibration } from '@/services/device';
import { enqueue, mannerOf, silence, speakableLanguage, type Ending } from '@/services/speaker';
import { useSettings } from '@/stores/settings';
import { useTrip } from '@/stores/trip';

/** A real or practice trip. They differ in their clock and in what follows each step. */
export interface Session {
  id: string;
  isPractice: boolean;
  state: GuidanceState;
  now(): number;
  afterStep(happening: Happening, cues: Cue[]): void;
  /** Lets go of timers and sensors. */
  close(): void;
}

export type Words = Pick<Cue, 'text' | 'shownText' | 'priority' | 'expiresAt'>;

let current: Session | undefined;

export const currentSession = (): Session | undefined => current;

function publish({ id, isPractice, state, now }: Session): void {
  const view = replaceEqualDeep(useTrip.getState().trip?.view, tripView(state));
  useTrip.setState({
    trip: { id, isPractice, itinerary: state.plan.itinerary, view, nowMs: now() },
  });
}

export function openSession(session: Session): void {
  current?.close();
  silence('guidance');
  current = session;
  useTrip.setState({ lastWords: null, hindrances: {} });
  publish(session);
}

/** Speech goes on, so that "Trip ended" is heard to its end. */
export function closeSession(): void {
  current?.close();
  current = undefined;
  useTrip.setState({ trip: null, lastWords: null, hindrances: {} });
}

/** The one way into the engine, for the screen, the background task and practice alike. */
export function send(happening: Happening): void {
  const session = current;
  if (!session) return;
  const { state, cues } = guide(session.state, { ...happening, at: session.now() });
  session.state = state;
  if (happening.type === 'pause' || happening.type === 'end') silence('guidance');
  session.afterStep(happening, cues);
  if (useSettings.getState().vibration) {
    // A second pattern would cut the first short, so the most urgent cue alone is felt.
    const felt = cues.filter((cue) => cue.vibration);
    const pattern = (felt.findLast((cue) => cue.priority === 'critical') ?? felt.at(-1))?.vibration;
    if (pattern) vibration.play(pattern);
  }
  if (state.progress.status === 'ended') closeSession();
  else publish(session);
}

/** Words still waiting when their time is up, or when their leg has ended, are dropped. */
export function speak(session: Session, sentences: Words[]): Promise<Ending>[] {
  const { legIndex, status, settings } = session.state.progress;
  const hasLegEnded = () => {
    const { progress } = session.state;
    return progress.legIndex > legIndex || (progress.status === 'arrived' && status !== 'arrived');
  };
  return enqueue(
    sentences.map(({ text, shownText, priority, expiresAt }) => ({
      text,
      priority,
      source: 'guidance',
      isOutdated: () => session.now() > expiresAt || hasLegEnded(),
      async prepare() {
        if (session === current) useTrip.setState({ lastWords: shownText });
        return { text, manner: await mannerOf(settings.speechLanguage) };
      },
    })),
  );
}

export async function guidanceSettings(): Promise<GuidanceSettings> {
  const { language, announceStops, pace, avoidSteps } = useSettings.getState();
  const speechLanguage = await speakableLanguage(language);
  return { language, speechLanguage, announceStops, pace, avoidSteps };
}
