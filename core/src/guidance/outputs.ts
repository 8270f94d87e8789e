import type { PlanRequest, WalkRequest } from '../model/index.ts';

export type CueKind =
  | 'walk'
  | 'crossing'
  | 'turn'
  | 'noPavement'
  /** Steps, an underpass, a gate. */
  | 'feature'
  /** At the point itself, after the warning. */
  | 'reminder'
  | 'reassure'
  | 'offRoute'
  | 'onRoute'
  | 'signalLost'
  | 'signalBack'
  | 'arrived'
  | 'wait'
  | 'due'
  | 'board'
  | 'missedVehicle'
  | 'nextStop'
  | 'getReady'
  | 'getOff'
  | 'arriving'
  /** An early exit that may as well be a jam, so the rider is asked. */
  | 'slowRide'
  | 'earlyExit'
  | 'missedStop'
  | 'wrongWay'
  | 'metro'
  /** With no fixes, the timetable puts the stop near: on the surface, or for a rider on the next train. */
  | 'estimate'
  | 'newPlan'
  | 'noConnection'
  /** Paused, resumed or ended. */
  | 'status'
  /** To Repeat, Where am I or another button. */
  | 'answer';

/** `critical` cuts off other speech and is said again if it is cut off itself. */
export type CuePriority = 'critical' | 'normal' | 'low';

export type VibrationKind = 'turn' | 'crossing' | 'getReady' | 'getOff' | 'problem' | 'arrived';

/** `alert` is for the act-now channel, `progress` for the quiet one. */
export interface CueNotification {
  /** Equal to the id of the scheduled alert that this cue replaces, if there was one. */
  id: string;
  channel: 'alert' | 'progress';
  title: string;
}

export interface Cue {
  kind: CueKind;
  at: number;
  /** To speak, in the settings' `speechLanguage`. */
  text: string;
  /** To show, in the settings' `language`. */
  shownText: string;
  legIndex: number;
  stopId?: string;
  priority: CuePriority;
  /** Speech that has not begun by then is dropped. */
  expiresAt: number;
  vibration: VibrationKind | null;
  notification: CueNotification | null;
}

/** A question for the backend. Its id stays the same for as long as one answer is enough. */
export type GuidanceRequest = { id: string } & (
  | { type: 'walk'; request: WalkRequest }
  | { type: 'plan'; request: PlanRequest }
  | { type: 'arrivals'; stopId: string }
);

/** A notification to leave with the system, for when the phone runs none of our code. */
export interface ScheduledAlert extends CueNotification {
  kind: 'getReady' | 'getOff' | 'signalLost';
  at: number;
  text: string;
}
