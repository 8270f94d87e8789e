import { pendingRequests, scheduledAlerts, type Cue, type Happening } from '@transit/core/guidance';
import { diagnosticEventSchema } from '@transit/core/model';
import { i18n } from '@/i18n';
import { audioFocus, vibration } from '@/services/device';
import { countEvent } from '@/services/diagnostics';
import { advance, type Ending } from '@/services/speaker';
import { useSettings } from '@/stores/settings';
import { isUnderWay, noteHindrance, useTrip } from '@/stores/trip';
import { answerTo } from './backend-answers';
import { followCompass } from './follow-compass';
import { reviewPermissions } from './hindrances';
import { forgetTrip, saveTrip, type SavedTrip } from './saved-trip';
import { currentSession, send, speak, type Session, type Words } from './session';
import { clearShown, postCue, postFailure, scheduleAlerts, withdrawFailure } from './trip-notices';
import { stopTracking } from './trip-tracking';

/** Fixes drive the trip. Ticks only tell the engine that none are coming. */
const TICK_MS = 2000;

export const isGuiding = (): boolean => {
  const session = currentSession();
  return session?.isPractice === false && isUnderWay(session.state.progress.status);
};

/** A real trip: saved before anything is said, and backed by notifications and the backend. */
export function guidedSession(saved: SavedTrip): Session {
  const unsaid = new Set(saved.unsaid);
  const asked = new Set<string>();
  let hasSpokenSaved = false;
  let missedWords = false;
  let isOver = false;
  let hasFixesSinceTick = false;

  const session: Session = {
    id: saved.id,
    isPractice: false,
    state: saved.state,
    now: () => Date.now(),
    afterStep,
    close() {
      isOver = true;
      stops.forEach((stop) => stop());
    },
  };
  const ticker = setInterval(() => {
    if (!hasFixesSinceTick) send({ type: 'tick' });
    hasFixesSinceTick = false;
  }, TICK_MS);
  const stops = [
    () => clearInterval(ticker),
    followCompass((degrees) => send({ type: 'heading', degrees })),
    audioFocus.onReturn(() => send({ type: 'repeat' })),
  ];

  function save(): void {
    if (isOver) return;
    const { id, state } = session;
    noteHindrance('unsaved', !saveTrip({ id, state, unsaid: [...unsaid] }));
  }

  function afterWords(words: Words | Cue, ending: Ending): void {
    if (unsaid.delete(words)) save();
    if (isOver || ending === 'dropped') return;
    if (ending === 'blocked') {
      missedWords = true;
      const hasOwnPattern = 'vibration' in words && words.vibration !== null;
      if (!hasOwnPattern && words.priority !== 'low' && useSettings.getState().vibration) {
        vibration.play('problem');
      }
    } else if (noteHindrance('noSpeech', ending === 'failed')) {
      if (ending === 'said') return withdrawFailure();
      const { title, body } = i18n.t('trip.cautions.noSpeech', { returnObjects: true });
      postFailure(title, body);
    }
  }

  const tell = (sentences: Words[]) =>
    Promise.all(
      speak(session, sentences).map(async (ending, index) => {
        afterWords(sentences[index] as Words, await ending);
      }),
    );

  /** After a phone call the rider needs the current instruction, not the ones that were missed. */
  async function repeatOnceAudioIsBack(): Promise<void> {
    missedWords = false;
    if (!(await audioFocus.take())) missedWords = true;
    else if (isOver) await audioFocus.release();
    else send({ type: 'repeat' });
  }

  /** Location can be switched off and on with the app none the wiser, except by the fixes. */
  function watchSignal(hasFixes: boolean, cues: Cue[]): void {
    hasFixesSinceTick ||= hasFixes;
    const isBack = hasFixes && useTrip.getState().hindrances.noLocation;
    if (isBack || cues.some(({ kind }) => kind === 'signalLost')) void reviewPermissions();
  }

  function askBackend(): void {
    for (const wish of pendingRequests(session.state)) {
      if (asked.has(wish.id)) continue;
      asked.add(wish.id);
      void answerTo(wish, session.state.plan.itinerary.option).then((answer) => {
        if (!isOver) send(answer);
      });
    }
  }

  async function finish(cues: Cue[]): Promise<void> {
    session.close();
    forgetTrip();
    scheduleAlerts([]);
    countEvent(session.state.progress.status === 'arrived' ? 'tripArrived' : 'tripEnded');
    // Location is what keeps a locked phone awake, so it stops only after the last words.
    void stopTracking(tell(cues));
    await clearShown();
    cues.forEach(postCue);
  }

  function afterStep(happening: Happening, cues: Cue[]): void {
    if (isOver) return void tell(cues);
    if (!isUnderWay(session.state.progress.status)) return void finish(cues);
    if (happening.type === 'heading' && cues.length === 0) return;

    const sentences = hasSpokenSaved ? cues : [...saved.unsaid, ...cues];
    hasSpokenSaved = true;
    cues.forEach((cue) => unsaid.add(cue));
    save();
    scheduleAlerts(scheduledAlerts(session.state));
    for (const cue of cues) {
      postCue(cue);
      const counted = diagnosticEventSchema.safeParse(cue.kind);
      if (counted.success) countEvent(counted.data);
    }
    if (sentences.length > 0) void tell(sentences);
    else if (missedWords) void repeatOnceAudioIsBack();
    watchSignal(happening.type === 'fixes', cues);
    askBackend();
    advance();
  }

  return session;
}
