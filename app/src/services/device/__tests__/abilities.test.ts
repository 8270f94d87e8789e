import { Platform } from 'react-native';
import {
  audioFocus,
  files,
  location,
  notifications,
  speech,
  tripStorage,
  vibration,
  voiceInput,
} from '..';
import { toFix } from '../fix';
import { fixedVoiceInput } from '../voice-input';
import { phone, type PhoneNotification } from './phone';

const onAndroid = () => jest.replaceProperty(Platform, 'OS', 'android');

beforeEach(() => phone.reset());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe('location', () => {
  it('tells approximate and while-using from a full grant', async () => {
    phone.location = { status: 'granted', isPrecise: false, isAlways: false };
    expect(await location.access()).toMatchObject(phone.location);
  });

  it('gives no position when it is refused, or when there is no fix', async () => {
    phone.position = null;
    expect(await location.current()).toBeNull();
    phone.reset();
    phone.location.status = 'denied';
    expect(await location.current()).toBeNull();
  });

  it('reads each platform’s mark for an unknown speed and course', () => {
    const withMotion = (value: number) =>
      toFix({
        timestamp: 0,
        coords: { latitude: 42, longitude: 23, accuracy: 5, speed: value, heading: value },
      });
    expect(withMotion(-1)).toMatchObject({ speed: null, course: null });
    expect(withMotion(0)).toMatchObject({ speed: 0, course: 0 });
    onAndroid();
    expect(withMotion(0)).toMatchObject({ speed: null, course: null });
  });
});

describe('speech', () => {
  it('names Bulgarian as each platform understands it, and tempers the top rate on iOS', async () => {
    await speech.speak('Завой', { language: 'bg', rate: 2 });
    onAndroid();
    await speech.speak('Завой', { language: 'bg', rate: 2 });
    expect(phone.utterances).toMatchObject([
      { language: 'bg-BG', rate: 1.35 },
      { language: 'bg', rate: 2 },
    ]);
  });
});

describe('audio focus on Android', () => {
  it('is held for a sentence, and tells when a call that cut one off has ended', async () => {
    onAndroid();
    const onReturn = jest.fn();
    audioFocus.onReturn(onReturn);
    await audioFocus.take();
    expect(phone.isAudioActive).toBe(true);
    phone.setClipPlaying(false);
    await audioFocus.release();
    expect(onReturn).not.toHaveBeenCalled();
    phone.setClipPlaying(true);
    expect([onReturn.mock.calls.length, phone.isAudioActive]).toEqual([1, false]);
  });

  it('leaves the audio mode alone after the first sentence', async () => {
    onAndroid();
    await audioFocus.take();
    phone.audioMode = undefined;
    await audioFocus.take();
    expect(phone.audioMode).toBeUndefined();
    await audioFocus.release();
  });
});

describe('voice input', () => {
  it('gives what was heard, or why nothing was', async () => {
    expect(await voiceInput.listen('bg')).toEqual({ failure: 'nothingHeard' });
    phone.heard = 'Орлов мост';
    expect(await voiceInput.listen('bg')).toEqual({ text: 'Орлов мост' });
    phone.microphoneStatus = 'denied';
    expect(await voiceInput.listen('bg')).toEqual({ failure: 'denied' });
  });

  it('has a local version that needs no microphone', async () => {
    phone.microphoneStatus = 'denied';
    expect(await fixedVoiceInput('Market').listen('en')).toEqual({ text: 'Market' });
  });
});

describe('vibration', () => {
  const KINDS = ['turn', 'crossing', 'getReady', 'getOff'] as const;

  it('gives each cue its own rhythm on Android, long enough to feel in a pocket', () => {
    onAndroid();
    KINDS.forEach((kind) => vibration.play(kind));
    expect(new Set(phone.vibrations.map(String)).size).toBe(KINDS.length);
    for (const rhythm of phone.vibrations) expect(rhythm[1]).toBeGreaterThanOrEqual(200);
  });

  it.each([
    ['active', 'haptic'],
    ['background', 'buzz'],
  ] as const)('gives each its own count on an iPhone that is %s', (state, pulse) => {
    jest.useFakeTimers();
    phone.appState = state;
    const counts = KINDS.map((kind) => {
      phone.vibrations = [];
      vibration.play(kind);
      jest.runAllTimers();
      return phone.vibrations.filter((felt) => felt === pulse).length;
    });
    expect(counts).toEqual([1, 3, 2, 5]);
  });
});

describe('notifications', () => {
  const reminder = (id: string, atMs = Date.now() + 60_000) =>
    notifications.post({ id, title: 'Leave now', channel: 'reminder', atMs });

  it.each([
    ['ios', 'getOff', false, { shouldShowBanner: true, shouldPlaySound: true }],
    ['ios', 'getOff', true, { shouldShowBanner: false, shouldPlaySound: true }],
    ['android', 'getOff', true, { shouldShowBanner: false, shouldPlaySound: false }],
    ['android', 'reminder', true, { shouldShowBanner: true, shouldPlaySound: true }],
    ['ios', 'progress', false, { shouldShowBanner: false, shouldPlaySound: false }],
  ] as const)('in front on %s, %s with the reader %s', async (os, channel, hasReader, shown) => {
    jest.replaceProperty(Platform, 'OS', os);
    phone.isScreenReaderOn = hasReader;
    await notifications.post({ id: 'notice', title: 'Title', channel });
    const [request] = phone.shown as [PhoneNotification];
    expect(await phone.process.inFront?.handleNotification({ request })).toMatchObject(shown);
  });

  it('shows at once, and only once, one whose time has come', async () => {
    await reminder('bus');
    await reminder('bus', Date.now() - 1);
    expect([phone.shown.length, phone.pending.size]).toEqual([1, 0]);
  });
});

describe('files', () => {
  it('refuses an oversized file, and keeps no copy of what was picked', async () => {
    phone.fileToPick = 'дом';
    expect(await files.pickText(5)).toEqual({ failure: 'tooLarge' });
    expect(await files.pickText(6)).toEqual({ text: 'дом' });
    expect(phone.files.size).toBe(0);
  });
});

describe('trip storage', () => {
  it('is out of the iPhone’s backups, and out of Android’s cache', () => {
    tripStorage.write('on-ios', '');
    onAndroid();
    tripStorage.write('on-android', '');
    expect([...phone.files.keys()]).toEqual(['cache/trip/on-ios', 'documents/trip/on-android']);
  });

  it('lets a trip that began in an iPhone’s Documents end there', () => {
    phone.files.set('documents/trip/progress', 'begun');
    expect(tripStorage.read('progress')).toBe('begun');
    tripStorage.write('progress', 'going on');
    tripStorage.clear();
    expect(phone.files.size).toBe(0);
  });

  it('keeps the last whole text when a write is cut short', () => {
    tripStorage.write('progress', 'the first, whole text');
    phone.isDiskFull = true;
    expect(() => tripStorage.write('progress', 'the second, torn text')).toThrow();
    expect(tripStorage.read('progress')).toBe('the first, whole text');
  });

  it('reads the draft when the process died in the middle of the move', () => {
    phone.files.set('cache/trip/progress.draft', 'whole');
    expect(tripStorage.read('progress')).toBe('whole');
  });
});
