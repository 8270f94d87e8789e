import { SECOND_MS } from '../time/index.ts';
import {
  SHOWN_WORDS,
  SPOKEN_WORDS,
  sentences,
  withoutCapital,
  type CueWords,
} from '../wording/index.ts';
import type { Cue, CueKind, CuePriority, VibrationKind } from './outputs.ts';
import type { GuidanceState, Problem } from './state.ts';

/** The working copy of the state while one event is handled, with the cues so far. */
export interface Draft extends GuidanceState {
  cues: Cue[];
  /** The event's time on the caller's clock. */
  at: number;
}

/** Only the top of `progress` and its phase are copied: everything below is replaced, not changed. */
export const draftOf = ({ plan, progress }: GuidanceState, at: number): Draft => ({
  plan,
  progress: { ...progress, phase: { ...progress.phase } },
  cues: [],
  at,
});

/** A message that can be worded in any language, for the voice or the screen. */
export type Message = (words: CueWords) => string;

interface Traits {
  priority: CuePriority;
  lifeSeconds: number;
  vibration?: VibrationKind;
  channel?: 'alert' | 'progress';
}

const PLAIN: Traits = { priority: 'normal', lifeSeconds: 30 };
const PASSING: Traits = { priority: 'low', lifeSeconds: 10 };
const TROUBLE: Traits = { ...PLAIN, vibration: 'problem', channel: 'alert' };
const ACT_NOW = { priority: 'critical', lifeSeconds: 30, channel: 'alert' } as const;

const TRAITS: Record<CueKind, Traits> = {
  walk: { ...PLAIN, channel: 'progress' },
  crossing: { ...ACT_NOW, lifeSeconds: 20, vibration: 'crossing' },
  turn: { ...PLAIN, lifeSeconds: 20, vibration: 'turn' },
  noPavement: { ...PLAIN, vibration: 'problem' },
  feature: { ...PLAIN, lifeSeconds: 20, vibration: 'turn' },
  reminder: { ...PLAIN, lifeSeconds: 5, vibration: 'turn' },
  reassure: PASSING,
  offRoute: TROUBLE,
  onRoute: PLAIN,
  signalLost: TROUBLE,
  signalBack: PLAIN,
  arrived: { ...PLAIN, lifeSeconds: 60, vibration: 'arrived', channel: 'progress' },
  wait: { ...PLAIN, channel: 'progress' },
  due: { ...PLAIN, vibration: 'getReady', channel: 'progress' },
  board: { ...PLAIN, channel: 'progress' },
  missedVehicle: TROUBLE,
  nextStop: { ...PLAIN, lifeSeconds: 15 },
  getReady: { ...ACT_NOW, vibration: 'getReady' },
  getOff: { ...ACT_NOW, vibration: 'getOff' },
  arriving: { ...ACT_NOW, lifeSeconds: 20, vibration: 'getOff' },
  slowRide: TROUBLE,
  earlyExit: TROUBLE,
  missedStop: { ...ACT_NOW, vibration: 'problem' },
  wrongWay: TROUBLE,
  metro: { ...PLAIN, lifeSeconds: 60, channel: 'progress' },
  estimate: { ...ACT_NOW, vibration: 'getReady' },
  newPlan: PLAIN,
  noConnection: PLAIN,
  status: PLAIN,
  answer: PLAIN,
};

export interface CueOptions {
  stopId?: string;
  priority?: CuePriority;
  /** It vibrates and alerts as a problem does, whatever its kind. */
  isTrouble?: boolean;
  /** Of the notification, where the message's first sentence will not do. */
  title?: Message;
}

/** Each get-off alert has an id of its own; other notifications replace the last of their kind. */
export const notificationId = (kind: CueKind, legIndex: number): string =>
  kind === 'getReady' || kind === 'getOff' || kind === 'estimate' ? `${kind}:${legIndex}` : kind;

const firstSentence = (text: string) => /^.+?(?=[.:;,](?: |$))/.exec(text)?.[0] ?? text;

export function say(draft: Draft, kind: CueKind, message: Message, options: CueOptions = {}): void {
  const { progress, at } = draft;
  if (progress.status === 'paused' && kind !== 'status' && kind !== 'answer') return;
  const { priority, lifeSeconds, vibration, channel } = options.isTrouble ? TROUBLE : TRAITS[kind];
  const shown = SHOWN_WORDS[progress.settings.language];
  const shownText = sentences(message(shown));
  progress.spokeAt = progress.clock.now;
  draft.cues.push({
    kind,
    at,
    text: sentences(message(SPOKEN_WORDS[progress.settings.speechLanguage])),
    shownText,
    legIndex: progress.legIndex,
    ...(options.stopId === undefined ? {} : { stopId: options.stopId }),
    priority: options.priority ?? priority,
    expiresAt: at + lifeSeconds * SECOND_MS,
    vibration: vibration ?? null,
    notification: channel
      ? {
          id: notificationId(kind, progress.legIndex),
          channel,
          title: sentences(options.title?.(shown) ?? firstSentence(shownText)),
        }
      : null,
  });
}

export const secondsSince = ({ progress }: GuidanceState, time: number | null): number =>
  time === null ? 0 : (progress.clock.now - time) / SECOND_MS;

export const hasProblem = ({ progress }: GuidanceState, kind: Problem['kind']): boolean =>
  progress.problem?.kind === kind;

/** An answer that is still on its way is no longer wanted either. */
export function clearProblem({ progress }: Draft): void {
  progress.problem = null;
  progress.ask = null;
  progress.askFailedAt = null;
}

/** A preface that ends in a colon runs on into the message. */
export const prefaced =
  (preface: Message | undefined, message: Message): Message =>
  (words) => {
    const opening = preface?.(words);
    const text = message(words);
    return opening?.endsWith(':') ? `${opening} ${withoutCapital(text)}` : sentences(opening, text);
  };
