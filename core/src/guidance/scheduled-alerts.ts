import { WALKING_SPEED } from '../model/index.ts';
import { SECOND_MS } from '../time/index.ts';
import { SHOWN_WORDS } from '../wording/index.ts';
import { notificationId, type Message } from './draft.ts';
import { expectsFixes } from './follow.ts';
import { isMetro, isMetroChange, legAt, plannedMs, rideAt } from './legs.ts';
import type { CueKind, ScheduledAlert } from './outputs.ts';
import { stageOf } from './phases.ts';
import { exitWindow, isStillToCome, nextTrainAlert, timedAlerts } from './ride/running-times.ts';
import type { GuidanceState, RidePhase } from './state.ts';
import { departureFrom } from './wait/departures.ts';
import { assumedBoardingAt } from './wait/follow-wait.ts';
import { remainingWalkM } from './walk/walk-place.ts';

/** Times move in steps, as each move is a call to the system. */
const STEP_MS = { watchdog: 30 * SECOND_MS, alert: 10 * SECOND_MS };
const WATCHDOG_MS = 90 * SECOND_MS;
/** While fixes are still coming, an alert is kept this far off, so that the engine speaks first. */
const HEAD_START_MS = 20 * SECOND_MS;
/** This near a station, the next fix may be the last before the train. */
const GOING_DOWN_M = 100;

type Anchor = RidePhase['anchor'];

interface Train {
  legIndex: number;
  anchor: Anchor;
}

function anchorOfTrain(state: GuidanceState, legIndex: number, readyAt: number): Anchor {
  const at = departureFrom(state, legIndex, readyAt)?.at ?? readyAt;
  return { at, runMs: 0, isAssumed: true };
}

/** The train that the rider is on, or will be on with no further fix. */
function firstTrain(state: GuidanceState): Train | null {
  const { legIndex, clock, settings } = state.progress;
  const stage = stageOf(state);
  if (stage.type === 'ride') return { legIndex, anchor: stage.phase.anchor };
  if (stage.type === 'wait') {
    return { legIndex, anchor: { at: assumedBoardingAt(stage), runMs: 0, isAssumed: true } };
  }
  const isChange = isMetroChange(state, legIndex);
  const remainingM = remainingWalkM(stage);
  if (!isMetro(legAt(state, legIndex + 1)) || (!isChange && remainingM > GOING_DOWN_M)) return null;
  const readyAt = isChange
    ? stage.phase.since + plannedMs(stage.leg) / 2
    : (stage.phase.track.matched?.time ?? clock.now) +
      (remainingM / WALKING_SPEED[settings.pace]) * SECOND_MS;
  return { legIndex: legIndex + 1, anchor: anchorOfTrain(state, legIndex + 1, readyAt) };
}

function metroAlerts(state: GuidanceState): ScheduledAlert[] {
  const { progress } = state;
  const words = SHOWN_WORDS[progress.settings.language];
  const alerts: ScheduledAlert[] = [];
  let train = firstTrain(state);
  while (train) {
    const { legIndex, anchor }: Train = train;
    const ride = rideAt(state, legIndex);
    if (!ride || !isMetro(ride)) break;
    const riding =
      legIndex === progress.legIndex && progress.phase.type === 'ride' ? progress.phase : null;
    const leave = (cue: CueKind, kind: ScheduledAlert['kind'], at: number, message: Message) => {
      const earliestAt = (progress.motion.last?.time ?? 0) + HEAD_START_MS;
      alerts.push({
        id: notificationId(cue, legIndex),
        kind,
        channel: 'alert',
        at: Math.ceil(Math.max(at, earliestAt) / STEP_MS.alert) * STEP_MS.alert,
        title: words.listenTitle,
        text: message(words),
      });
    };
    for (const { kind, at, message } of timedAlerts(state, legIndex, anchor)) {
      if (!riding || isStillToCome(riding, kind)) leave(kind, kind, at, message);
    }
    const later = nextTrainAlert(state, legIndex, anchor);
    if (later && later.at > (riding?.alertAt ?? 0))
      leave('estimate', 'getReady', later.at, later.message);

    const change = isMetroChange(state, legIndex + 1) ? legAt(state, legIndex + 1) : undefined;
    const next = legIndex + (change ? 2 : 1);
    const readyAt = exitWindow(ride, anchor).earliestAt + (change ? plannedMs(change) / 2 : 0);
    train = isMetro(legAt(state, next))
      ? { legIndex: next, anchor: anchorOfTrain(state, next, readyAt) }
      : null;
  }
  return alerts;
}

/** Every notification that should be waiting with the system now, with times on the caller's clock. */
export function scheduledAlerts(state: GuidanceState): ScheduledAlert[] {
  const { status, clock, settings, isSignalLost, legIndex } = state.progress;
  if (status !== 'active') return [];
  const alerts = metroAlerts(state);
  if (alerts.length === 0 && expectsFixes(state) && !isSignalLost) {
    const words = SHOWN_WORDS[settings.language];
    alerts.push({
      id: notificationId('signalLost', legIndex),
      kind: 'signalLost',
      channel: 'alert',
      at: Math.ceil((clock.now + WATCHDOG_MS) / STEP_MS.watchdog) * STEP_MS.watchdog,
      title: words.guidanceStoppedTitle,
      text: words.guidanceStopped,
    });
  }
  const aheadMs = Math.round(clock.aheadMs / STEP_MS.alert) * STEP_MS.alert;
  return alerts
    .filter(({ at }) => at > clock.now)
    .map((alert) => ({ ...alert, at: alert.at - aheadMs }));
}
