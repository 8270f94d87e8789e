import { metresBetween } from '../../geo/index.ts';
import { sentences, withoutCapital } from '../../wording/index.ts';
import {
  hasProblem,
  say,
  secondsSince,
  type CueOptions,
  type Draft,
  type Message,
} from '../draft.ts';
import { exitCall, isMetro } from '../legs.ts';
import { surestM } from '../sensing/track.ts';
import type { RidePhase, Sample } from '../state.ts';
import {
  arrivingMessage,
  countedStops,
  exitName,
  getOffMessage,
  stopsLeft,
  type Riding,
} from './ride-messages.ts';
import { metresToCall, rideRouteOf } from './ride-route.ts';
import {
  callLeftBy,
  exitExpectedAt,
  exitWindow,
  isStillToCome,
  timedAlerts,
} from './running-times.ts';

const STOP_NAME_M = 150;
const GET_OFF_M = 300;
export const ARRIVING_M = 50;
const ARRIVING_SPEED = 3;
const SILENCE_SECONDS = 180;
/** On the surface, an outage this long is no longer a bridge or a bad street. */
const BLIND_SECONDS = 75;

function alert(
  draft: Draft,
  { leg, phase }: Riding,
  kind: NonNullable<RidePhase['alert']>,
  message: Message,
  title?: CueOptions['title'],
): void {
  phase.alert = kind;
  phase.alertAt = draft.progress.clock.now;
  const ifAboard: Message = (words) => `${words.ifOnBoard} ${withoutCapital(message(words))}`;
  say(draft, kind, hasProblem(draft, 'earlyExit') ? ifAboard : message, {
    stopId: exitCall(leg).stopId,
    title,
  });
}

function nameStop(draft: Draft, riding: Riding, message: Message, options?: CueOptions): boolean {
  const { leg, phase } = riding;
  const next = phase.leftCall + 1;
  if (phase.namedCall >= next) return false;
  phase.namedCall = next;
  if (!draft.progress.settings.announceStops) return false;
  say(draft, 'nextStop', message, { ...options, stopId: leg.calls[next]!.stopId });
  return true;
}

/** The alerts go by where the vehicle is now, so after a gap only the latest one is given. */
export function announceRide(draft: Draft, riding: Riding, sample: Sample): void {
  const { leg, phase } = riding;
  const { callM, isChord, hasShape, exitM } = rideRouteOf(leg);
  const next = phase.leftCall + 1;
  const isOnUnknownRoad = !hasShape && !hasProblem(draft, 'wrongWay');
  const alongM = Math.max(surestM(phase.track), isOnUnknownRoad ? callM[phase.leftCall]! : 0);
  const isPlaced = phase.track.offM !== null && alongM >= callM[phase.leftCall]!;
  if (!isPlaced || hasProblem(draft, 'missedStop')) return;

  const nextCall = leg.calls[next]!;
  const straightM = metresBetween(sample, nextCall);
  const toNextM = metresToCall(leg, next, alongM, sample);
  const left = stopsLeft(riding);

  if (left > 1) {
    if (toNextM > STOP_NAME_M) return;
    const isGetReady = left === 2 && isStillToCome(phase, 'getReady');
    // As urgent as the alert after it, so that the queue keeps the two in order.
    const isNamed =
      alongM <= callM[next]! + 10 &&
      nameStop(draft, riding, (words) => words.nextStop(words.name(nextCall.name)), {
        priority: isGetReady ? 'critical' : undefined,
      });
    const message: Message = (words) =>
      sentences(
        isNamed
          ? words.getReady(exitName(leg, words))
          : words.getReadyAt(words.name(nextCall.name), exitName(leg, words)),
        nextCall.name === exitCall(leg).name && words.sameName,
      );
    if (isGetReady) alert(draft, riding, 'getReady', message);
    return;
  }

  // With no shape, a vehicle going the wrong way also seems to advance, but gets no nearer.
  const isClosingIn =
    !isChord[next - 1] || straightM < Math.max(ARRIVING_M, exitM - callM[next - 1]!);
  const isPast = toNextM === 0 && straightM > ARRIVING_M;
  if (isPast || !isClosingIn) return;
  if (toNextM > GET_OFF_M) {
    if (isStillToCome(phase, 'getReady') && phase.namedCall < next - 1) {
      alert(draft, riding, 'getReady', (words) => words.getReadyLate(exitName(leg, words)));
    }
    return;
  }
  if (isStillToCome(phase, 'getOff')) {
    // Heard at the stop itself, "the next stop" would keep the rider on board.
    const isHere = Math.max(straightM, toNextM) <= ARRIVING_M;
    if (isHere) phase.namedCall = next;
    const title: CueOptions['title'] = isHere ? (words) => words.arrivingTitle : undefined;
    alert(draft, riding, 'getOff', getOffMessage(draft, leg, isHere), title);
  }

  const isSlow = (draft.progress.motion.speed ?? Infinity) < ARRIVING_SPEED;
  if (straightM <= ARRIVING_M && toNextM <= 2 * ARRIVING_M && isSlow) {
    phase.namedCall = next;
    if (phase.alert !== 'arriving') {
      alert(draft, riding, 'arriving', arrivingMessage(draft, leg));
    }
  } else if (toNextM <= STOP_NAME_M) {
    nameStop(draft, riding, (words) => words.yourStopNear(exitName(leg, words)));
  }
}

/** With no fixes: the metro's alerts, and on the surface one warning that promises nothing. */
export function announceByRunningTimes(draft: Draft, riding: Riding): void {
  const { leg, phase } = riding;
  const { now } = draft.progress.clock;
  const due = timedAlerts(leg, phase.anchor).filter(({ at }) => at <= now);
  const latest = due[due.length - 1];

  if (!isMetro(leg)) {
    const isBlind = secondsSince(draft, phase.anchor.at) >= BLIND_SECONDS;
    if (
      isBlind &&
      latest?.kind === 'getOff' &&
      !phase.hasToldEstimate &&
      isStillToCome(phase, 'getOff')
    ) {
      phase.hasToldEstimate = true;
      say(draft, 'estimate', (words) => words.stopEstimate(exitName(leg, words)), {
        title: (words) => words.getReadyTitle,
      });
    }
    return;
  }

  phase.leftCall = Math.max(phase.leftCall, callLeftBy(leg, phase.anchor, now));
  if (now > exitWindow(leg, phase.anchor).latestAt && isStillToCome(phase, 'getOff')) {
    // The phone slept through the ride, and the scheduled notifications gave the alerts.
    phase.alert = 'getOff';
    phase.alertAt = now;
  } else if (latest && isStillToCome(phase, latest.kind)) {
    alert(draft, riding, latest.kind, latest.message, (words) => words.listenTitle);
  } else if (phase.alert === null && secondsSince(draft, draft.progress.spokeAt) >= 10) {
    const { name } = leg.calls[phase.leftCall + 1]!;
    nameStop(draft, riding, (words) => words.nextStationAbout(words.name(name)));
  }
  const isDue = now >= exitExpectedAt(leg, phase.anchor) && phase.alert === 'getOff';
  if (isDue && !phase.hasToldEstimate && secondsSince(draft, phase.alertAt) >= 20) {
    phase.hasToldEstimate = true;
    say(draft, 'metro', (words) => words.stationDue(exitName(leg, words)));
  }
}

export function reassureRide(draft: Draft, riding: Riding): void {
  const { progress } = draft;
  if (progress.problem || secondsSince(draft, progress.spokeAt) < SILENCE_SECONDS) return;
  const { leg, phase } = riding;
  say(draft, 'reassure', (words) =>
    sentences(
      stopsLeft(riding) > 1
        ? words.stillRiding(countedStops(leg, stopsLeft(riding), words))
        : words.yoursIsNext(words.distance(rideRouteOf(leg).exitM - phase.passedM)),
    ),
  );
}
