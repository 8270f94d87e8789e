import { nameIn } from '@transit/core/wording';
import { foreground, screenReader, type Manner } from '@/services/device';
import { useSettings } from '@/stores/settings';
import { enqueue, giveWayToReader, silence, type Utterance } from './speech-queue';
import { mannerOf, speakableLanguage } from './voices';

const FEEDBACK_LIFE_MS = 30_000;
const TITLE_READING_MS = 2500;

function queueFeedback(text: string, prepare: Utterance['prepare']): void {
  const expiresAtMs = Date.now() + FEEDBACK_LIFE_MS;
  const isOutdated = () => Date.now() > expiresAtMs;
  void enqueue([{ text, priority: 'normal', source: 'feedback', isOutdated, prepare }]);
}

/** Says it once, after any guidance: through the screen reader if one is on, else aloud. */
export function say(text: string): void {
  queueFeedback(text, async () => {
    if (foreground.isActive() && (await screenReader.isOn())) {
      screenReader.announce(text);
      return null;
    }
    const { language } = useSettings.getState();
    const spokenIn = await speakableLanguage(language);
    // An English voice skips Cyrillic, or spells it out.
    const readable = spokenIn === language ? text : nameIn(text, spokenIn);
    return { text: readable, manner: await mannerOf(spokenIn) };
  });
}

export const hush = (): void => silence('feedback');

/** Before guidance begins on a new screen, whose title a screen reader is about to read. */
export async function makeWayForGuidance(): Promise<void> {
  hush();
  if (await screenReader.isOn()) giveWayToReader(TITLE_READING_MS);
}

export function previewVoice(text: string, manner: Manner): void {
  hush();
  queueFeedback(text, async () => ({ text, manner }));
}
