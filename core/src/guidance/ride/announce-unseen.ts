import { say, secondsSince, type Draft } from '../draft.ts';
import { secondsBetween } from '../sensing/motion.ts';
import { surestM } from '../sensing/track.ts';
import { alert, ARRIVING_M, nameStop } from './announce-ride.ts';
import { exitName, getOffMessage, stopsLeft, type Riding } from './ride-messages.ts';
import { metresToCall, rideRouteOf } from './ride-route.ts';
import {
  callLeftBy,
  exitExpectedAt,
  exitWindow,
  isStillToCome,
  nextTrainAlert,
  timedAlerts,
} from './running-times.ts';

// What is said of a ride while no fix shows where it is.

/** How long with no fix before going by the last speed, and by the timetable. */
const UNSEEN_SECONDS = { speed: 5, timetable: 30 };

/** Last seen moving on its last hop, the vehicle may be at the stop before the next fix comes. */
function mayBeReachingExit(draft: Draft, { leg, phase }: Riding): boolean {
  const { motion, clock, problem } = draft.progress;
  const { last, speed, isRiding } = motion;
  if (!last || !isRiding || phase.track.offM === null || problem) return false;
  const exit = leg.calls.length - 1;
  const alongM = surestM(phase.track);
  const isOnLastHop =
    stopsLeft({ leg, phase }) === 1 ||
    alongM >= rideRouteOf(leg).callM[exit - 1]! + 2 * last.accuracy;
  const toExitM = metresToCall(leg, exit, alongM, last);
  const seconds = secondsBetween(last, { time: clock.now });
  return (
    isOnLastHop &&
    toExitM > 0 &&
    seconds >= UNSEEN_SECONDS.speed &&
    seconds < UNSEEN_SECONDS.timetable &&
    Math.abs(toExitM - (speed ?? 0) * seconds) <= ARRIVING_M
  );
}

export function announceUnseenRide(draft: Draft, riding: Riding): void {
  const { leg, phase } = riding;
  if (!isStillToCome(phase, 'getOff')) return;
  if (mayBeReachingExit(draft, riding))
    return alert(draft, riding, 'getOff', getOffMessage(draft, leg));

  if (phase.hasToldEstimate || secondsSince(draft, phase.anchor.at) < UNSEEN_SECONDS.timetable)
    return;
  const { clock, legIndex } = draft.progress;
  if (clock.now < timedAlerts(draft, legIndex, phase.anchor).at(-1)!.at) return;
  phase.hasToldEstimate = true;
  say(draft, 'estimate', (words) => words.stopEstimate(exitName(leg, words)), {
    title: (words) => words.getReadyTitle,
  });
}

function warnForNextTrain(draft: Draft, { phase }: Riding): void {
  const { legIndex, clock } = draft.progress;
  const later = phase.alert === 'getOff' && nextTrainAlert(draft, legIndex, phase.anchor);
  if (!later || later.at <= phase.alertAt || clock.now < later.at || clock.now > later.until)
    return;
  phase.alertAt = clock.now;
  say(draft, 'estimate', later.message, { title: (words) => words.listenTitle });
}

export function announceUnseenTrain(draft: Draft, riding: Riding): void {
  const { leg, phase } = riding;
  const { now } = draft.progress.clock;
  const latest = timedAlerts(draft, draft.progress.legIndex, phase.anchor)
    .filter(({ at }) => at <= now)
    .at(-1);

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
  warnForNextTrain(draft, riding);
}
