import type { PermissionState } from '../abilities';
import { phone, type PhoneNotification, type PhoneUtterance } from './phone';

// Stand-ins for the Expo modules, written from their sources. They refuse what a phone refuses.

const answer = (status: PermissionState): PermissionState => {
  if (status !== 'undetermined') return status;
  return phone.grantsWhenAsked ? 'granted' : 'denied';
};

function listen<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

async function locationPermission() {
  const { status, isPrecise } = phone.location;
  return {
    status,
    canAskAgain: status !== 'denied',
    ios: { accuracy: isPrecise ? 'full' : 'reduced' },
  };
}

export const location = {
  Accuracy: { Highest: 5, BestForNavigation: 6 },
  ActivityType: { OtherNavigation: 4 },
  getForegroundPermissionsAsync: locationPermission,
  requestForegroundPermissionsAsync() {
    phone.location.status = answer(phone.location.status);
    return locationPermission();
  },
  getBackgroundPermissionsAsync: async () => ({
    status: phone.location.isAlways ? 'granted' : 'denied',
  }),
  async requestBackgroundPermissionsAsync() {
    phone.location.isAlways ||= phone.grantsWhenAsked;
  },
  hasServicesEnabledAsync: async () => phone.isLocationSwitchedOn,
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync() {
    if (!phone.position) throw new Error('Current location is unavailable.');
    const { lat: latitude, lon: longitude } = phone.position;
    const coords = { latitude, longitude, accuracy: 5, speed: -1, heading: -1 };
    return { timestamp: Date.now(), coords };
  },
  async startLocationUpdatesAsync(name: string, options: Record<string, unknown>) {
    // As on Android, the location switch is not checked here.
    const isAllowed = phone.location.status === 'granted';
    if (!isAllowed || phone.appState !== 'active') throw new Error('Location cannot start.');
    phone.runningTasks.set(name, options);
  },
};

export const taskManager = {
  defineTask: (name: string, task: never) => void phone.process.tasks.set(name, task),
  isTaskRegisteredAsync: async (name: string) => phone.runningTasks.has(name),
  unregisterTaskAsync: async (name: string) => void phone.runningTasks.delete(name),
};

export const speech = {
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: async () => phone.voices,
  speak(text: string, options: Omit<PhoneUtterance, 'text'>) {
    const isKnown = !options.voice || phone.voices.some((v) => v.identifier === options.voice);
    // iOS reports neither an unknown voice nor a failure.
    if (!isKnown || phone.speechMode === 'broken') return;
    if (phone.speaking) throw new Error(`"${text}" was queued behind "${phone.speaking.text}".`);
    phone.speaking = { text, ...options };
    phone.utterances.push(phone.speaking);
    phone.spoken.push(text);
    if (phone.speechMode === 'instant') phone.finishSentence();
  },
  async stop() {
    const sentence = phone.speaking;
    phone.speaking = undefined;
    sentence?.onStopped();
  },
};

export const audio = {
  setAudioModeAsync: async (mode: Record<string, unknown>) => void (phone.audioMode = mode),
  async setIsAudioActiveAsync(isActive: boolean) {
    if (isActive && phone.isOnCall) throw new Error('Session activation failed.');
    phone.isAudioActive = isActive;
  },
  createAudioPlayer: () => ({
    addListener: (_event: string, listener: never) => listen(phone.process.clipListeners, listener),
    play: () => phone.setClipPlaying(true),
    pause: () => phone.setClipPlaying(false),
  }),
};

const recogniserListeners = new Map<string, (event?: unknown) => void>();

export const speechRecognition = {
  ExpoSpeechRecognitionModule: {
    isRecognitionAvailable: () => true,
    getSupportedLocales: async () => ({ locales: ['en-GB', 'bg-BG'] }),
    requestPermissionsAsync: async () => ({
      status: (phone.microphoneStatus = answer(phone.microphoneStatus)),
    }),
    addListener(name: string, listener: (event?: unknown) => void) {
      recogniserListeners.set(name, listener);
      return { remove: () => recogniserListeners.delete(name) };
    },
    start() {
      if (phone.heard === null) recogniserListeners.get('error')?.({ error: 'no-speech' });
      else recogniserListeners.get('result')?.({ results: [{ transcript: phone.heard }] });
      recogniserListeners.get('end')?.();
    },
    abort: () => recogniserListeners.get('end')?.(),
  },
};

const tap = async () => void phone.vibrations.push('haptic');

export const haptics = {
  ImpactFeedbackStyle: { Heavy: 'heavy' },
  NotificationFeedbackType: { Error: 'error' },
  impactAsync: tap,
  notificationAsync: tap,
};

export const notifications = {
  AndroidImportance: { LOW: 4, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler: never) => void (phone.process.inFront = handler),
  setNotificationChannelAsync: async (id: string, channel: Record<string, unknown>) =>
    void phone.channels.set(id, channel),
  setNotificationCategoryAsync: async (id: string, actions: never) =>
    void phone.categories.set(id, actions),
  getPermissionsAsync: async () => ({ status: phone.notificationStatus }),
  requestPermissionsAsync: async () => ({
    status: (phone.notificationStatus = answer(phone.notificationStatus)),
  }),
  async scheduleNotificationAsync(request: PhoneNotification) {
    const { date } = request.trigger;
    if (date !== undefined && date <= Date.now()) throw new Error('The date has passed.');
    if (date !== undefined) return void phone.pending.set(request.identifier, request);
    phone.shown.push(request);
    phone.inTray.add(request.identifier);
  },
  cancelScheduledNotificationAsync: async (id: string) => void phone.pending.delete(id),
  dismissNotificationAsync: async (id: string) => void phone.inTray.delete(id),
  getAllScheduledNotificationsAsync: async () => [...phone.pending.values()],
  getPresentedNotificationsAsync: async () =>
    [...phone.inTray].map((identifier) => ({ request: { identifier } })),
  addNotificationResponseReceivedListener: (listener: never) =>
    listen(phone.process.actionListeners, listener),
};

const sensor = (name: 'accelerometer' | 'magnetometer') => ({
  setUpdateInterval: () => undefined,
  addListener: (listener: never) => listen(phone.process[name], listener),
});

export const sensors = {
  Accelerometer: sensor('accelerometer'),
  Magnetometer: sensor('magnetometer'),
};

class Path {
  uri: string;
  constructor(...parts: (string | Path)[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
  }
}

class Directory extends Path {
  private contents = () => [...phone.files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
  get exists() {
    return this.contents().length > 0;
  }
  create() {}
  delete() {
    this.contents().forEach((uri) => phone.files.delete(uri));
  }
}

class File extends Path {
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return new TextEncoder().encode(this.textSync()).length;
  }
  textSync() {
    const text = phone.files.get(this.uri);
    if (text === undefined) throw new Error(`${this.uri} does not exist.`);
    return text;
  }
  text = async () => this.textSync();
  write(text: string) {
    phone.files.set(this.uri, phone.isDiskFull ? text.slice(0, 10) : text);
    if (phone.isDiskFull) throw new Error('No space left on device.');
  }
  moveSync(to: File, options?: { overwrite?: boolean }) {
    if (to.exists && !options?.overwrite) throw new Error(`${to.uri} already exists.`);
    phone.files.set(to.uri, this.textSync());
    this.delete();
    this.uri = to.uri;
  }
  delete() {
    if (!phone.files.delete(this.uri)) throw new Error(`${this.uri} does not exist.`);
  }
}

export const fileSystem = { Directory, File, Paths: { document: 'documents', cache: 'cache' } };

export const sharing = {
  shareAsync: async (uri: string) => void (phone.sharedFile = new File(uri).textSync()),
};

export const documentPicker = {
  async getDocumentAsync() {
    if (phone.fileToPick === null) return { canceled: true, assets: null };
    phone.files.set('cache/picked', phone.fileToPick);
    return { canceled: false, assets: [{ uri: 'cache/picked' }] };
  },
};

export const clipboard = { setStringAsync: async () => true };

// React Native's own modules.

export const appState = {
  get currentState() {
    return phone.appState;
  },
  addEventListener: (type: string, listener: never) =>
    listen(type === 'change' ? phone.process.appStateListeners : new Set(), listener),
};

export const vibration = {
  vibrate: (rhythm?: number[]) => void phone.vibrations.push(rhythm ?? 'buzz'),
};

export const share = {
  async share({ url, message }: { url?: string; message?: string }) {
    phone.sharedLinks.push(url ?? message ?? '');
    return { action: 'sharedAction' };
  },
};

const announce = (text: string) => void phone.announced.push(text);

export const accessibilityInfo = {
  isScreenReaderEnabled: async () => phone.isScreenReaderOn,
  announceForAccessibility: announce,
  announceForAccessibilityWithOptions: announce,
};
