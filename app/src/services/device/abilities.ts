import type { Fix, VibrationKind } from '@transit/core/guidance';
import type { Language } from '@transit/core/model';

// What the app asks of a device. Each ability has a phone version and, in a `.web.ts` twin where
// the two differ, a browser version.

export type Unsubscribe = () => void;
export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface LocationAccess {
  status: PermissionState;
  isPrecise: boolean;
  isAlways: boolean;
  canAskAgain: boolean;
}

export interface LocationAbility {
  access(): Promise<LocationAccess>;
  askWhileUsing(): Promise<LocationAccess>;
  askAlways(): Promise<LocationAccess>;
  /** The phone's own switch, which on Android has no bearing on the permission. */
  isSwitchedOn(): Promise<boolean>;
  /** Null when location is refused, or no fix comes in time. */
  current(): Promise<Fix | null>;
}

/** The stream of fixes for a trip, which on a phone outlives the screen and the process. */
export interface TrackingAbility {
  /** Call once, while the entry module loads. Fixes come oldest first; a batch may be empty. */
  deliverTo(receive: (fixes: Fix[]) => Promise<void>): void;
  /** `notice` is what Android shows for as long as it runs. Rejects when location is off. */
  start(notice: { title: string; body: string }): Promise<void>;
  stop(): Promise<void>;
}

export interface Voice {
  id: string;
  name: string;
}

export interface Manner {
  language: Language;
  voiceId?: string;
  rate: number;
}

type SpeechOutcome = 'done' | 'cutOff' | 'failed';

export interface SpeechAbility {
  voices(language: Language): Promise<Voice[]>;
  /** May never settle: neither platform reports every failure. */
  speak(text: string, manner: Manner): Promise<SpeechOutcome>;
  stop(): Promise<void>;
}

export interface AudioFocusAbility {
  /** Lowers other sound. False when a phone call holds the audio. */
  take(): Promise<boolean>;
  release(): Promise<void>;
  /** Something that took the audio in mid-sentence has given it back. */
  onReturn(listener: () => void): Unsubscribe;
}

export type HearingFailure =
  'denied' | 'unavailable' | 'nothingHeard' | 'noConnection' | 'cancelled';
export type Hearing = { text: string } | { failure: HearingFailure };

export interface VoiceInputAbility {
  ask(): Promise<PermissionState>;
  listen(language: Language, signal?: AbortSignal): Promise<Hearing>;
}

export interface VibrationAbility {
  play(pattern: VibrationKind): void;
}

export type AlertChannel = 'crossing' | 'getReady' | 'getOff' | 'problem';
/** `still` is as urgent as an alert, for a rider who has turned vibration off. */
export type NoticeChannel = AlertChannel | 'still' | 'progress' | 'reminder';
export type NoticeAction = 'repeat' | 'whereAmI';

export interface Notice {
  /** Posting an id again replaces or moves it. */
  id: string;
  title: string;
  body?: string;
  channel: NoticeChannel;
  atMs?: number;
  /** The app's voice will not say this, so a screen reader must. */
  isUnspoken?: boolean;
}

export interface NotificationAbility {
  /** False where a notice for later needs the app to stay open. */
  canSchedule: boolean;
  /** Creates the channels and actions, or renames them. */
  setUp(names: Record<NoticeChannel | NoticeAction, string>): Promise<void>;
  permission(): Promise<PermissionState>;
  ask(): Promise<PermissionState>;
  post(notice: Notice): Promise<void>;
  /** Takes a notice back, whether it is waiting or shown. */
  cancel(id: string): Promise<void>;
  pendingIds(): Promise<string[]>;
  shownIds(): Promise<string[]>;
  onAction(listener: (action: NoticeAction) => void): Unsubscribe;
}

/** Along the phone's own axes: x to the right, y to the top edge, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface MotionAbility {
  /** In g with gravity, so a phone lying face up reads z = 1. */
  watch(listener: (force: Vector, timeMs: number) => void): Unsubscribe;
}

export interface CompassAbility {
  /** Degrees from magnetic north that the holder faces; null while that can't be told. */
  watch(listener: (heading: number | null) => void): Unsubscribe;
}

type PickedText = { text: string } | { failure: 'cancelled' | 'tooLarge' | 'unreadable' };

export interface FilesAbility {
  exportText(fileName: string, text: string): Promise<void>;
  pickText(maxBytes: number): Promise<PickedText>;
}

/** Holds the running trip. Synchronous, so that a change is saved before it is acted on. */
export interface TripStorageAbility {
  read(name: string): string | null;
  /** All or nothing. */
  write(name: string, text: string): void;
  /** Moves what can't be read out of the way, under a name that nothing writes to. */
  setAside(name: string): void;
  clear(): void;
}

export interface SharingAbility {
  /** Copies the link where there is no share sheet. Rejects when that fails too. */
  shareLink(link: { title: string; url: string }): Promise<'shared' | 'copied' | 'cancelled'>;
}
