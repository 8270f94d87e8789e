import type { Language } from '@transit/core/model';
import { speech, type Manner, type Voice } from '@/services/device';
import { useSettings } from '@/stores/settings';

type Installed = Record<Language, Voice[]>;

let installed: Promise<Installed> | undefined;

/** Voices come and go in the system's settings, so a trip looks again when it starts or resumes. */
export function findVoices(): Promise<Installed> {
  installed = Promise.all([speech.voices('bg'), speech.voices('en')]).then(([bg, en]) => ({
    bg,
    en,
  }));
  return installed;
}

const installedVoices = () => installed ?? findVoices();

/** English stands in for a missing Bulgarian voice. A device that lists neither may have both. */
export async function speakableLanguage(language: Language): Promise<Language> {
  const voices = await installedVoices();
  return voices[language].length === 0 && voices.en.length > 0 ? 'en' : language;
}

/** The rider's voice and rate. An id that is no longer installed would be silence on iOS. */
export async function mannerOf(language: Language): Promise<Manner> {
  const available = (await installedVoices())[language];
  const { voices, rate } = useSettings.getState();
  return { language, rate, voiceId: available.find(({ id }) => id === voices[language])?.id };
}
