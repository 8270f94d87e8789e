import type { CuePriority } from '@transit/core/guidance';
import { withCountsForVoice } from '@transit/core/wording';
import { audioFocus, speech, type Manner } from '@/services/device';

/** `blocked` is a phone call; `failed` is an engine that refused the words or never answered. */
export type Ending = 'said' | 'dropped' | 'blocked' | 'failed';

export interface Utterance {
  text: string;
  priority: CuePriority;
  source: 'guidance' | 'feedback';
  /** Asked when its turn comes. */
  isOutdated(): boolean;
  /** What to speak, and how. Null when the words have gone to the screen reader instead. */
  prepare(): Promise<{ text: string; manner: Manner } | null>;
}

interface Entry extends Utterance {
  rank: number;
  cutOffs: number;
  ending: Promise<Ending>;
  end(ending: Ending): void;
}

const RANKS: Record<CuePriority, number> = { low: 0, normal: 1, critical: 2 };
const MAX_CUT_OFFS = 2;
/** Slower than any voice at its normal rate. */
const MS_PER_LETTER = 110;
const READER_MS_PER_LETTER = 50;
const START_UP_MS = 4000;

let waiting: Entry[] = [];
let turn: { entry: Entry; deadlineMs: number } | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;
let readerBusyUntilMs = 0;
let holdsAudio = false;
/** Stopping is asynchronous, and would also stop a sentence that began too soon after it. */
let stopping: Promise<void> = Promise.resolve();

function wakeAt(timeMs: number): void {
  clearTimeout(timer);
  timer = setTimeout(advance, timeMs - Date.now());
}

/** Holds routine guidance back while the screen reader talks. Critical cues don't wait. */
export function giveWayToReader(forMs: number): void {
  readerBusyUntilMs = Date.now() + forMs;
}

function place(entry: Entry, isAheadOfEquals: boolean): void {
  const index = waiting.findIndex(({ rank }) =>
    isAheadOfEquals ? rank <= entry.rank : rank < entry.rank,
  );
  waiting.splice(index < 0 ? waiting.length : index, 0, entry);
}

function cutOff(entry: Entry): Entry {
  turn = undefined;
  stopping = speech.stop();
  return entry;
}

/** A call that begins in mid-sentence looks like a dead engine, until the audio is asked for. */
function giveUp(entry: Entry): void {
  holdsAudio = true;
  stopping = stopping.then(async () => entry.end((await audioFocus.take()) ? 'failed' : 'blocked'));
}

async function voice(mine: NonNullable<typeof turn>): Promise<Ending | 'cutOff'> {
  const words = await mine.entry.prepare();
  if (!words) {
    giveWayToReader(mine.entry.text.length * READER_MS_PER_LETTER);
    return 'said';
  }
  await stopping;
  if (turn !== mine) return 'dropped';
  holdsAudio = true;
  if (!(await audioFocus.take())) return 'blocked';
  if (turn !== mine) return 'dropped';
  const speakingMs = (words.text.length * MS_PER_LETTER) / Math.min(words.manner.rate, 1);
  mine.deadlineMs = Date.now() + START_UP_MS + speakingMs;
  wakeAt(mine.deadlineMs);
  const text = withCountsForVoice(words.text);
  let outcome = await speech.speak(text, words.manner);
  // The chosen voice may be one that needs a connection.
  if (outcome === 'failed' && words.manner.voiceId && turn === mine) {
    outcome = await speech.speak(text, { ...words.manner, voiceId: undefined });
  }
  return outcome === 'done' ? 'said' : outcome;
}

async function begin(entry: Entry): Promise<void> {
  const mine = { entry, deadlineMs: Date.now() + 2 * START_UP_MS };
  turn = mine;
  wakeAt(mine.deadlineMs);
  const outcome = await voice(mine).catch((): Ending => 'failed');
  if (turn !== mine) return;
  turn = undefined;
  if (outcome !== 'cutOff') entry.end(outcome);
  else if (entry.priority === 'critical' && ++entry.cutOffs <= MAX_CUT_OFFS) place(entry, true);
  else giveUp(entry);
  advance();
}

/**
 * Moves the queue on. A locked Android phone runs no timers, so the trip also calls this on
 * every fix: a sentence whose end is never reported can't hold up the ones behind it.
 */
export function advance(): void {
  if (turn && Date.now() >= turn.deadlineMs) giveUp(cutOff(turn.entry));
  if (turn) return wakeAt(turn.deadlineMs);
  clearTimeout(timer);
  while (waiting[0]?.isOutdated()) waiting.shift()?.end('dropped');
  const next = waiting[0];
  if (!next) {
    if (holdsAudio) stopping = stopping.then(audioFocus.release);
    holdsAudio = false;
    return;
  }
  const waitsForReader = next.source === 'guidance' && next.rank < RANKS.critical;
  if (waitsForReader && Date.now() < readerBusyUntilMs) return wakeAt(readerBusyUntilMs);
  waiting.shift();
  void begin(next);
}

function admit(utterance: Utterance, rank: number): Promise<Ending> {
  const twin = [turn?.entry, ...waiting].find(
    (entry) => entry?.text === utterance.text && entry.rank >= rank && !entry.isOutdated(),
  );
  if (twin) return twin.ending;
  let end: Entry['end'] = () => undefined;
  const ending = new Promise<Ending>((resolve) => (end = resolve));
  place({ ...utterance, rank, cutOffs: 0, ending, end }, false);
  return ending;
}

/**
 * Queues sentences that belong together: they keep their order, so each ranks as high as any after
 * it. A critical one cuts off lesser speech, which is said again afterwards if it still holds.
 */
export function enqueue(utterances: Utterance[]): Promise<Ending>[] {
  const ranks = utterances.map(({ priority }) => RANKS[priority]);
  const endings = utterances.map((each, index) => admit(each, Math.max(...ranks.slice(index))));
  if (turn && turn.entry.rank < RANKS.critical && ranks.includes(RANKS.critical)) {
    place(cutOff(turn.entry), true);
  }
  advance();
  return endings;
}

/** Settles when all that is now being said, or waiting, has ended one way or another. */
export const untilSaid = (): Promise<unknown> =>
  Promise.all([turn?.entry, ...waiting].map((entry) => entry?.ending));

/** Stops and forgets everything from one source. */
export function silence(source: Utterance['source']): void {
  for (const entry of waiting) if (entry.source === source) entry.end('dropped');
  waiting = waiting.filter((entry) => entry.source !== source);
  if (turn?.entry.source === source) cutOff(turn.entry).end('dropped');
  advance();
}
