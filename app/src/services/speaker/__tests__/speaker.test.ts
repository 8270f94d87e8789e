import type { CuePriority } from '@transit/core/guidance';
import { phone } from '@/services/device/__tests__/phone';
import { storesReady } from '@/stores/hydration';
import { changeSettings } from '@/stores/settings';
import { advance, enqueue, findVoices, hush, mannerOf, previewVoice, say, silence } from '..';

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

function cue(text: string, priority: CuePriority = 'normal', lifeMs = 60_000) {
  const expiresAtMs = Date.now() + lifeMs;
  return {
    text,
    priority,
    source: 'guidance' as const,
    isOutdated: () => Date.now() > expiresAtMs,
    prepare: async () => ({ text, manner: await mannerOf('en') }),
  };
}

async function hearTheRest() {
  for (await settle(); phone.speaking; await settle()) phone.finishSentence();
}

beforeAll(() => jest.useFakeTimers());

beforeEach(async () => {
  await storesReady;
  silence('guidance');
  hush();
  phone.reset();
  phone.speechMode = 'held';
  await changeSettings({ language: 'en', voices: {}, rate: 1 });
  await findVoices();
  await settle(10_000);
});

describe('the speech queue', () => {
  it('gives the voice a feminine count as a word', async () => {
    enqueue([cue('Слезте след 2 спирки.')]);
    await hearTheRest();
    expect(phone.spoken).toEqual(['Слезте след две спирки.']);
  });

  it('cuts off lesser speech for a critical cue, and comes back to it', async () => {
    enqueue([cue('Next stop: Market.')]);
    await settle();
    enqueue([cue('Keep going.', 'low')]);
    enqueue([cue('Get off next.', 'critical')]);
    await hearTheRest();
    expect(phone.spoken).toEqual([
      'Next stop: Market.',
      'Get off next.',
      'Next stop: Market.',
      'Keep going.',
    ]);
  });

  it('lets one critical cue finish before the next', async () => {
    enqueue([cue('Crossing ahead.', 'critical')]);
    await settle();
    enqueue([cue('Get off next.', 'critical')]);
    await settle();
    expect(phone.speaking?.text).toBe('Crossing ahead.');
  });

  it('keeps the order of sentences that came together', async () => {
    enqueue([cue('You are on board.'), cue('Get off next.', 'critical')]);
    await hearTheRest();
    expect(phone.spoken).toEqual(['You are on board.', 'Get off next.']);
  });

  it('drops a cue that expired while it waited', async () => {
    const [, late] = enqueue([cue('A long sentence.'), cue('Turn left.', 'normal', 1000)]);
    await settle(2000);
    await hearTheRest();
    expect(await late).toBe('dropped');
    expect(phone.spoken).toEqual(['A long sentence.']);
  });

  it('repeats a critical cue that the system cut off, but not for ever', async () => {
    const [ending] = enqueue([cue('Get off next.', 'critical')]);
    for (await settle(); phone.speaking; await settle()) {
      const sentence = phone.speaking;
      phone.speaking = undefined;
      sentence.onStopped();
    }
    expect(phone.spoken).toEqual(['Get off next.', 'Get off next.', 'Get off next.']);
    expect(await ending).toBe('failed');
  });

  it('moves past a sentence whose end is never reported, even with no timers running', async () => {
    const [lost] = enqueue([cue('Lost.'), cue('Heard.')]);
    await settle();
    jest.setSystemTime(Date.now() + 10_000);
    advance();
    await settle();
    expect(await lost).toBe('failed');
    expect(phone.speaking?.text).toBe('Heard.');
  });

  it('falls back to the default voice when the chosen one fails', async () => {
    await changeSettings({ voices: { en: 'daniel' } });
    enqueue([cue('Turn left.')]);
    await settle();
    const sentence = phone.speaking;
    phone.speaking = undefined;
    sentence?.onError();
    await hearTheRest();
    expect(phone.utterances.map(({ voice }) => voice)).toEqual(['daniel', undefined]);
  });

  it('plays through the silent switch and lowers music only while it speaks', async () => {
    enqueue([cue('Turn left.')]);
    await settle();
    expect(phone.audioMode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'duckOthers',
    });
    expect(phone.isAudioActive).toBe(true);
    await hearTheRest();
    expect(phone.isAudioActive).toBe(false);
  });
});

describe('spoken feedback', () => {
  it('is said once when asked for twice', async () => {
    say('No connection');
    say('No connection');
    await hearTheRest();
    expect(phone.spoken).toEqual(['No connection']);
  });

  it('goes to the screen reader alone, and only after guidance has finished', async () => {
    phone.isScreenReaderOn = true;
    enqueue([cue('Turn left.')]);
    say('Saved');
    await settle();
    expect(phone.announced).toEqual([]);
    await hearTheRest();
    expect(phone.announced).toEqual(['Saved']);
    expect(phone.spoken).toEqual(['Turn left.']);
  });

  it('is left time by routine guidance when the screen reader has it', async () => {
    phone.isScreenReaderOn = true;
    say('The stop is saved');
    enqueue([cue('Keep going.')]);
    await settle();
    expect(phone.spoken).toEqual([]);
    await settle(1000);
    expect(phone.spoken).toEqual(['Keep going.']);
  });

  it('can be hushed without losing guidance', async () => {
    say('Why we ask for location');
    await settle();
    enqueue([cue('Turn left.')]);
    hush();
    await settle();
    expect(phone.speaking?.text).toBe('Turn left.');
  });

  it('uses the chosen voice and rate, and the default voice once that one is gone', async () => {
    await changeSettings({ language: 'bg', voices: { bg: 'daria' }, rate: 0.8 });
    say('Запазено');
    await hearTheRest();
    await changeSettings({ voices: { bg: 'from-another-phone' } });
    say('Изтрито');
    await hearTheRest();
    expect(phone.utterances).toMatchObject([
      { text: 'Запазено', language: 'bg-BG', voice: 'daria', rate: 0.8 },
      { text: 'Изтрито', language: 'bg-BG', voice: undefined, rate: 0.8 },
    ]);
  });

  it('is transliterated for the English voice on a phone with no Bulgarian one', async () => {
    phone.voices = phone.voices.filter(({ language }) => language !== 'bg-BG');
    await changeSettings({ language: 'bg' });
    await findVoices();
    say('Няма връзка');
    await hearTheRest();
    expect(phone.utterances).toMatchObject([{ text: 'Nyama vrazka', language: 'en-GB' }]);
  });

  it('previews a voice aloud even with a screen reader on', async () => {
    phone.isScreenReaderOn = true;
    previewVoice('Crossing ahead', { language: 'en', voiceId: 'daniel', rate: 1 });
    await hearTheRest();
    expect(phone.utterances).toMatchObject([{ text: 'Crossing ahead', voice: 'daniel' }]);
  });
});
