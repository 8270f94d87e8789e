import { MOST_RIDES, NEARER_STOP_CALLS } from '../../limits.ts';

/** One vehicle's day out, spelt in full. */
export interface PlainTrip {
  calls: PlainCall[];
}

export interface PlainCall {
  /** Calls share a kind when the same changes are open from and to them. */
  kind: number;
  stop: number;
  arrival: number;
  departure: number;
  canBoard: boolean;
  canAlight: boolean;
}

export interface Cost {
  seconds: number;
  metres: number;
}

export interface PlainProblem {
  trips: PlainTrip[];
  kindCount: number;
  /** By stop. */
  firstWalks: Map<number, Cost>;
  lastWalks: Map<number, Cost>;
  changesFrom(kind: number): (Cost & { kind: number })[];
  /** No last walk starts from a stop when one of the vehicle's next few is nearer. */
  endsAtNearest?: boolean;
}

export interface Ending {
  time: number;
  lastWalkSeconds: number;
  rides: number;
  metres: number;
  lastRide?: PlainRide;
}

export interface PlainRide {
  calls: PlainCall[];
  board: PlainCall;
  alight: PlainCall;
  before?: PlainRide;
}

interface State {
  time: number;
  metres: number;
  lastRide?: PlainRide;
}

/** By kind of call. */
type States = (State[] | undefined)[];

/** Keeps a state unless one as early and with as little walking is known. */
function keep(known: States, kind: number, state: State): boolean {
  const others = known[kind] ?? [];
  for (const { time, metres } of others)
    if (time <= state.time && metres <= state.metres) return false;
  known[kind] = others.filter(({ time, metres }) => time < state.time || metres < state.metres);
  known[kind].push(state);
  return true;
}

function lastWalkFrom(problem: PlainProblem, call: PlainCall, calls: PlainCall[]) {
  const walk = problem.lastWalks.get(call.stop);
  if (!walk || !problem.endsAtNearest) return walk;
  const nextFew = calls.slice(calls.indexOf(call) + 1).slice(0, NEARER_STOP_CALLS);
  const isNearer = ({ stop, canAlight }: PlainCall) =>
    canAlight && (problem.lastWalks.get(stop)?.metres ?? Infinity) < walk.metres;
  return nextFew.some(isNearer) ? undefined : walk;
}

/**
 * Every way to the end that could be a best one. Each round tries every trip at every call: it
 * assumes no order among trips, and knows no bound but the deadline.
 */
export function allEndings(problem: PlainProblem, startAt: number, deadline: number): Ending[] {
  const { trips } = problem;
  const endings: Ending[] = [];
  const noStates = (): States => Array.from({ length: problem.kindCount });
  const everArrived = noStates();
  let waiting = noStates();
  for (const { calls } of trips) {
    for (const { kind, stop } of calls) {
      const walk = problem.firstWalks.get(stop);
      if (walk) keep(waiting, kind, { time: startAt + walk.seconds, metres: walk.metres });
    }
  }

  for (let rides = 1; rides <= MOST_RIDES; rides++) {
    const arrived = noStates();
    for (const { calls } of trips) {
      let aboard: { board: PlainCall; state: State } | undefined;
      for (const call of calls) {
        if (aboard && call.canAlight && call.arrival <= deadline) {
          const { metres, lastRide: before } = aboard.state;
          const lastRide = { calls, board: aboard.board, alight: call, before };
          const state = { time: call.arrival, metres, lastRide };
          if (keep(everArrived, call.kind, state)) keep(arrived, call.kind, state);
          const last = lastWalkFrom(problem, call, calls);
          if (last && call.arrival + last.seconds <= deadline) {
            const time = call.arrival + last.seconds;
            endings.push({
              time,
              lastWalkSeconds: last.seconds,
              rides,
              metres: metres + last.metres,
              lastRide,
            });
          }
        }
        for (const state of (call.canBoard && waiting[call.kind]) || []) {
          const isEasier = state.metres <= (aboard?.state.metres ?? Infinity);
          if (state.time <= call.departure && isEasier) aboard = { board: call, state };
        }
      }
    }

    waiting = noStates();
    for (const [kind, states] of arrived.entries()) {
      if (!states) continue;
      for (const change of problem.changesFrom(kind)) {
        for (const { time, metres, lastRide } of states) {
          keep(waiting, change.kind, {
            time: time + change.seconds,
            metres: metres + change.metres,
            lastRide,
          });
        }
      }
    }
  }
  return endings;
}
