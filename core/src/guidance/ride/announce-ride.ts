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
import { exitCall } from '../legs.ts';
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
import { isStillToCome } from './running-times.ts';

const STOP_NAME_M = 150;
const GET_OFF_M = 300;
export const ARRIVING_M = 50;
const ARRIVING_SPEED = 3;
const SILENCE_SECONDS = 180;
/** About as long as the get-off alert takes to say. */
const ALERT_SECONDS = 8;

/** After an early exit, nothing takes the rider to be on board. */
const ifAboard = (draft: Draft, message: Message): Message =>
  hasProblem(draft, 'earlyExit')
    ? (words) => `${words.ifOnBoard} ${withoutCapital(message(words))}`
    : message;

export function alert(
  draft: Draft,
  { leg, phase }: Riding,
  kind: NonNullable<RidePhase['alert']>,
  message: Message,
  title?: CueOptions['title'],
): void {
  phase.alert = kind;
  phase.alertAt = draft.progress.clock.now;
  say(draft, kind, ifAboard(draft, message), {
    stopId: exitCall(leg).stopId,
    title,
  });
}

export function nameStop(
  draft: Draft,
  riding: Riding,
  message: Message,
  options?: CueOptions,
): boolean {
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
  } else if (toNextM <= STOP_NAME_M && secondsSince(draft, phase.alertAt) >= ALERT_SECONDS) {
    nameStop(draft, riding, (words) => words.yourStopNear(exitName(leg, words)));
  }
}

export function reassureRide(draft: Draft, riding: Riding): void {
  const { problem, spokeAt } = draft.progress;
  if ((problem && problem.cause !== 'unsure') || secondsSince(draft, spokeAt) < SILENCE_SECONDS)
    return;
  const { leg, phase } = riding;
  const message: Message = (words) =>
    stopsLeft(riding) > 1
      ? words.stillRiding(countedStops(leg, stopsLeft(riding), words))
      : words.yoursIsNext(words.distance(rideRouteOf(leg).exitM - phase.passedM));
  say(draft, 'reassure', ifAboard(draft, message));
}
