export { hush, makeWayForGuidance, previewVoice, say } from './feedback';
export { advance, enqueue, silence, untilSaid, type Ending } from './speech-queue';
export { findVoices, mannerOf, speakableLanguage } from './voices';
