import type { Call, LineLabel, Point, StreetSide, Turn, WalkStep } from '../model/index.ts';
import type { RelativeDirection, RiderAction } from '../wording/index.ts';
import type { Problem, Progress } from './state.ts';

export type TripStatus = Progress['status'];

export interface OfferedAction {
  type: RiderAction;
  /** The words that the spoken messages use for this button. */
  label: string;
}

export interface WalkCard {
  phase: 'walk';
  targetName: string;
  /** Rounded, and steady between two values. */
  distanceM: number;
  /** Null when neither the course nor the compass can be trusted. */
  direction: RelativeDirection | null;
  street: string | null;
  streetSide: StreetSide;
  /** What comes next on the path. `isNear` from its 30 m warning on. */
  next: {
    kind: WalkStep['kind'];
    /** Null for two close turns, since a fix cannot say which of them is next. */
    turn: Turn | null;
    text: string;
    distanceM: number;
    isNear: boolean;
  } | null;
  isWithoutPavement: boolean;
}

interface VehicleCard {
  /** Null for an itinerary that does not label its lines. */
  line: LineLabel | null;
  /** "Trolleybus 74". */
  lineName: string;
  headsign: string | null;
}

export interface ShownDeparture {
  at: number;
  /** Null for a time from the timetable. */
  estimateMadeAt: number | null;
}

export interface WaitCard extends VehicleCard {
  phase: 'wait';
  stopId: string;
  stopName: string;
  /** Null when no further departure is known. */
  departure: ShownDeparture | null;
  /** Another line that is due before the rider's. */
  comesFirst: LineLabel | null;
  stopCount: number;
  exitName: string;
}

export interface UpcomingCall extends Call {
  callIndex: number;
  /** The timetable moved by how late this ride is running. */
  expectedAt: number;
}

export interface RideCard extends VehicleCard {
  phase: 'ride';
  /** From the next stop to the rider's, so its length is "get off in N stops". */
  upcoming: UpcomingCall[];
  exitName: string;
  alert: 'getReady' | 'getOff' | 'arriving' | null;
  /** The place comes from running times, not from fixes. Offer `stations` to correct it. */
  isEstimated: boolean;
  stations: { callIndex: number; name: string }[];
}

export interface ArrivalCard {
  phase: 'arrived';
  destinationName: string;
  elapsedMs: number;
}

export type ProblemKind = Problem['kind'] | 'signalLost';

export interface TripProblem {
  kind: ProblemKind;
  message: string;
  /** The first one recovers; any others are alternatives. */
  actions: OfferedAction[];
  /** The backend is being asked. */
  isRecovering: boolean;
  /** An early exit that may as well be a jam, so the ride goes on being shown. */
  isUnsure: boolean;
}

/** All text is in the settings' `language`. */
export interface TripView {
  status: TripStatus;
  legIndex: number;
  startedAt: number | null;
  endedAt: number | null;
  /** The one large instruction. It holds no distance, so it does not change with every fix. */
  headline: string;
  card: WalkCard | WaitCard | RideCard | ArrivalCard;
  /** The card that closes a walk between legs. It goes away by itself. */
  reached: { name: string; elapsedMs: number } | null;
  problem: TripProblem | null;
  /** The next ride's planned vehicle, unless it is cancelled, gone or out of reach. */
  departureAhead: ShownDeparture | null;
  /** What the rider can tell the engine in this phase. */
  actions: OfferedAction[];
  position: Point | null;
  heading: number | null;
}
