import type { Point } from '@transit/core/model';
import type { PermissionState, Vector } from '../abilities';
import type { Reading } from '../fix';

// The local version of every device ability: a phone made of plain fields. The fakes in
// `native-modules.ts` read and write it, and the app's real services run on top of them.

export interface PhoneNotification {
  identifier: string;
  content: { title: string; body?: string; data?: { channel?: string } } & Record<string, unknown>;
  trigger: { channelId?: string; date?: number };
}

export interface PhoneUtterance {
  text: string;
  language?: string;
  voice?: string;
  rate?: number;
  onDone(): void;
  onStopped(): void;
  onError(): void;
}

type Task = (body: { data: { locations: Reading[] } | null; error: unknown }) => Promise<void>;
type InFront = { handleNotification(notice: { request: PhoneNotification }): Promise<object> };
type SensorListener = (reading: Vector & { timestamp: number }) => void;

const outOfTheBox = () => ({
  location: { status: 'granted' as PermissionState, isPrecise: true, isAlways: true },
  /** What the rider answers when the system asks for a permission. */
  grantsWhenAsked: true,
  isLocationSwitchedOn: true,
  position: { lat: 42.5, lon: 25 } as Point | null,
  /** The options of each location task that the system is running. */
  runningTasks: new Map<string, Record<string, unknown>>(),

  voices: [
    { identifier: 'daria', name: 'Daria', language: 'bg-BG' },
    { identifier: 'daniel', name: 'Daniel', language: 'en-GB' },
  ],
  spoken: [] as string[],
  utterances: [] as PhoneUtterance[],
  /** `instant` ends each sentence at once. With `held`, it lasts until `finishSentence`. */
  speechMode: 'instant' as 'instant' | 'held' | 'broken',
  speaking: undefined as PhoneUtterance | undefined,
  audioMode: undefined as Record<string, unknown> | undefined,
  isAudioActive: false,
  isOnCall: false,
  isScreenReaderOn: false,
  announced: [] as string[],
  /** What the recogniser hears; null for silence. */
  heard: null as string | null,
  microphoneStatus: 'granted' as PermissionState,

  vibrations: [] as (number[] | 'buzz' | 'haptic')[],
  notificationStatus: 'granted' as PermissionState,
  channels: new Map<string, Record<string, unknown>>(),
  categories: new Map<string, { identifier: string; buttonTitle: string }[]>(),
  pending: new Map<string, PhoneNotification>(),
  shown: [] as PhoneNotification[],
  /** Ids that are still in the notification list. */
  inTray: new Set<string>(),

  files: new Map<string, string>(),
  isDiskFull: false,
  sharedFile: null as string | null,
  fileToPick: null as string | null,
  sharedLinks: [] as string[],
  appState: 'active' as 'active' | 'background',
});

/** What the running process has registered, which a reset of the phone's state leaves alone. */
const noProcess = () => ({
  tasks: new Map<string, Task>(),
  /** Decides how a notification is shown while the app is in front. */
  inFront: undefined as InFront | undefined,
  accelerometer: new Set<SensorListener>(),
  magnetometer: new Set<SensorListener>(),
  actionListeners: new Set<(response: { actionIdentifier: string }) => void>(),
  clipListeners: new Set<(status: { playing: boolean; isBuffering: boolean }) => void>(),
  appStateListeners: new Set<(state: string) => void>(),
});

function createPhone() {
  const self = {
    ...outOfTheBox(),
    process: noProcess(),

    reset(): void {
      self.speaking?.onStopped();
      Object.assign(self, outOfTheBox());
    },
    /** Files, notifications and running tasks outlive it, as on a phone. */
    killProcess(): void {
      self.process = noProcess();
      self.speaking = undefined;
    },
    setAppState(state: 'active' | 'background'): void {
      self.appState = state;
      self.process.appStateListeners.forEach((listener) => listener(state));
    },
    /** Android's clip that holds the audio focus. A phone call pauses it, and later restarts it. */
    setClipPlaying(playing: boolean): void {
      self.isAudioActive = playing;
      self.process.clipListeners.forEach((listener) => listener({ playing, isBuffering: false }));
    },
    finishSentence(): void {
      const sentence = self.speaking;
      self.speaking = undefined;
      sentence?.onDone();
    },
    /** Runs the background task, if the system was asked to. Null is an error with no data. */
    async deliver(locations: Reading[] | null): Promise<void> {
      for (const name of [...self.runningTasks.keys()]) {
        const body = locations ? { data: { locations }, error: null } : { data: null, error: {} };
        await self.process.tasks.get(name)?.(body);
      }
    },
    pressNotificationAction(actionIdentifier: string): void {
      self.process.actionListeners.forEach((listener) => listener({ actionIdentifier }));
    },
  };
  return self;
}

// On the global, so that it survives the module reset which stands for the process dying.
const holder = globalThis as { fakePhone?: ReturnType<typeof createPhone> };
export const phone = (holder.fakePhone ??= createPhone());
