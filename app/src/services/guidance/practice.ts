import { plannedGuidance, simulateTrip } from '@transit/core/guidance';
import type { Itinerary } from '@transit/core/model';
import { findVoices, makeWayForGuidance } from '@/services/speaker';
import { newId } from '@/services/storage';
import { useTrip, type PracticeSpeed } from '@/stores/trip';
import { checkVoice, wordsFor } from './hindrances';
import { guidanceSettings, openSession, send, speak, type Session, type Words } from './session';

const FRAME_MS = 100;
/** Keeps a long silent stretch at top speed from freezing the screen. */
const MAX_EVENTS_A_FRAME = 120;
/** How long words stay on the screen of a device that could not speak them. */
const READING_MS_PER_LETTER = 40;

export const setPracticeSpeed = (practiceSpeed: PracticeSpeed): void =>
  useTrip.setState({ practiceSpeed });

/**
 * Plays a simulated rider through the real guidance, with no location, notification or request.
 * Its clock stands still while anything is being said, so no speed cuts a sentence short.
 */
export async function startPractice(itinerary: Itinerary): Promise<void> {
  await findVoices();
  await makeWayForGuidance();
  const state = plannedGuidance(itinerary, await guidanceSettings());
  const { events } = simulateTrip(itinerary);
  // The first event is the start, which is sent at once.
  let next = 1;
  let nowMs = events[0]?.at ?? Date.parse(itinerary.departAt);
  let reachedMs = nowMs;
  let sentencesLeft = 0;
  let readUntilMs = 0;

  function tell(sentences: Words[]): void {
    sentencesLeft += sentences.length;
    speak(session, sentences).forEach(async (ending, index) => {
      const letters = sentences[index]?.shownText.length ?? 0;
      if ((await ending) === 'failed') readUntilMs = Date.now() + letters * READING_MS_PER_LETTER;
      sentencesLeft -= 1;
    });
  }

  function play(): void {
    const { practiceSpeed } = useTrip.getState();
    const isReading = Date.now() < readUntilMs && Number.isFinite(practiceSpeed);
    if (sentencesLeft > 0 || isReading || session.state.progress.status === 'paused') return;
    reachedMs += FRAME_MS * practiceSpeed;
    for (let played = 0; played < MAX_EVENTS_A_FRAME && sentencesLeft === 0; played++) {
      const event = events[next];
      if (!event) return session.close();
      if (event.at > reachedMs) return;
      next += 1;
      nowMs = event.at;
      send(event);
    }
    reachedMs = nowMs;
  }

  const player = setInterval(play, FRAME_MS);
  const session: Session = {
    id: newId(),
    isPractice: true,
    state,
    now: () => nowMs,
    afterStep: (_happening, cues) => tell(cues),
    close: () => clearInterval(player),
  };
  send({ type: 'end' });
  openSession(session);
  tell([
    wordsFor(session, 'practice'),
    ...checkVoice(session).map((hindrance) => wordsFor(session, hindrance)),
  ]);
  send({ type: 'start' });
}
