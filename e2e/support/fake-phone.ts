import type { Point } from '@transit/core/model';

interface Motion {
  accuracy?: number;
  speed?: number | null;
  course?: number | null;
}

interface PhoneStart {
  /** Tells a new install from a reload. */
  installId: string;
  nowMs: number;
  position: (Point & Motion) | null;
  storage: Record<string, string>;
}

interface FakePhone {
  spoken: string[];
  setTime(nowMs: number): void;
  /** Stops the clock until it is next set. */
  holdTime(): void;
  moveTo(position: Point & Motion): void;
}

declare global {
  interface Window {
    fakePhone: FakePhone;
  }
}

/**
 * Runs in the page, so it uses nothing from outside itself. It stands in for what a headless
 * browser lacks or cannot vary: the time of day, a moving position and voices.
 */
export function installFakePhone(start: PhoneStart): void {
  const define = (target: object, name: string, value: unknown) =>
    Object.defineProperty(target, name, { value, configurable: true, writable: true });

  if (sessionStorage.getItem('installId') !== start.installId) {
    localStorage.clear();
    sessionStorage.clear();
    sessionStorage.setItem('installId', start.installId);
    for (const [key, value] of Object.entries(start.storage)) localStorage.setItem(key, value);
    sessionStorage.setItem('clockShiftMs', String(start.nowMs - Date.now()));
  }

  const RealDate = Date;
  let shiftMs = Number(sessionStorage.getItem('clockShiftMs'));
  let heldMs: number | undefined;
  const now = () => heldMs ?? RealDate.now() + shiftMs;
  window.Date = new Proxy(RealDate, {
    construct: (target, args, made) =>
      Reflect.construct(target, args.length ? args : [now()], made),
    get: (target, name) => (name === 'now' ? now : Reflect.get(target, name)),
  });

  let position: PhoneStart['position'] =
    JSON.parse(sessionStorage.getItem('position') ?? 'null') ?? start.position;
  let lastWatchId = 0;
  const watchers = new Map<number, (reading: unknown) => void>();
  const report = (onFix: (reading: unknown) => void, onError?: (error: unknown) => void) => {
    if (!position) return onError?.({ code: 1, PERMISSION_DENIED: 1, message: 'Denied' });
    const { lat, lon, accuracy = 5, speed = null, course = null } = position;
    const coords = { latitude: lat, longitude: lon, accuracy, speed, heading: course };
    onFix({ coords: { ...coords, altitude: null, altitudeAccuracy: null }, timestamp: now() });
  };
  define(navigator, 'geolocation', {
    getCurrentPosition: (...handlers: Parameters<typeof report>) =>
      setTimeout(() => report(...handlers)),
    watchPosition(...handlers: Parameters<typeof report>) {
      watchers.set(++lastWatchId, handlers[0]);
      setTimeout(() => report(...handlers));
      return lastWatchId;
    },
    clearWatch: (id: number) => watchers.delete(id),
  });
  const queryPermission = navigator.permissions.query.bind(navigator.permissions);
  define(navigator.permissions, 'query', async (asked: PermissionDescriptor) =>
    asked.name === 'geolocation'
      ? Object.assign(new EventTarget(), { state: position ? 'granted' : 'denied' })
      : queryPermission(asked),
  );

  const spoken: string[] = [];
  const voices = ['en-GB', 'bg-BG'].map((lang) => ({
    lang,
    name: `Voice ${lang}`,
    voiceURI: `voice-${lang}`,
    localService: true,
    default: false,
  }));
  // The real utterance refuses a voice that the browser did not make.
  define(SpeechSynthesisUtterance.prototype, 'voice', null);
  define(speechSynthesis, 'getVoices', () => voices);
  define(speechSynthesis, 'speak', (utterance: SpeechSynthesisUtterance) => {
    spoken.push(utterance.text);
    for (const type of ['start', 'end']) setTimeout(() => utterance.dispatchEvent(new Event(type)));
  });

  window.fakePhone = {
    spoken,
    holdTime: () => void (heldMs = now()),
    setTime(nowMs) {
      heldMs = undefined;
      shiftMs = nowMs - RealDate.now();
      sessionStorage.setItem('clockShiftMs', String(shiftMs));
    },
    moveTo(next) {
      position = next;
      sessionStorage.setItem('position', JSON.stringify(next));
      for (const watcher of watchers.values()) report(watcher);
    },
  };
}
