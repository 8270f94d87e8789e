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
}

interface State {
  time: number;
  metres: number;
}

/** Keeps a state unless one as early and with as little walking is known. */
function keep(known: Map<number, State[]>, kind: number, state: State): boolean {
  const others = known.get(kind) ?? [];
  if (others.some(({ time, metres }) => time <= state.time && metres <= state.metres)) return false;
  known.set(kind, [...others.filter((o) => o.time < state.time || o.metres < state.metres), state]);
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
  const trips = problem.trips.filter(
    ({ calls }) => calls[0].departure <= deadline && calls[calls.length - 1].arrival >= startAt,
  );
  const endings: Ending[] = [];
  const everArrived = new Map<number, State[]>();
  let waiting = new Map<number, State[]>();
  for (const { kind, stop } of trips.flatMap(({ calls }) => calls)) {
    const walk = problem.firstWalks.get(stop);
    if (walk) keep(waiting, kind, { time: startAt + walk.seconds, metres: walk.metres });
  }

  for (let rides = 1; rides <= MOST_RIDES; rides++) {
    const arrived = new Map<number, State[]>();
    for (const { calls } of trips) {
      let metres = Infinity;
      for (const call of calls) {
        if (call.canAlight && metres < Infinity && call.arrival <= deadline) {
          const state = { time: call.arrival, metres };
          if (keep(everArrived, call.kind, state)) keep(arrived, call.kind, state);
          const last = lastWalkFrom(problem, call, calls);
          if (last && call.arrival + last.seconds <= deadline) {
            const time = call.arrival + last.seconds;
            endings.push({
              time,
              lastWalkSeconds: last.seconds,
              rides,
              metres: metres + last.metres,
            });
          }
        }
        if (!call.canBoard) continue;
        for (const state of waiting.get(call.kind) ?? []) {
          if (state.time <= call.departure) metres = Math.min(metres, state.metres);
        }
      }
    }

    waiting = new Map();
    for (const [kind, states] of arrived) {
      for (const change of problem.changesFrom(kind)) {
        for (const { time, metres } of states) {
          keep(waiting, change.kind, {
            time: time + change.seconds,
            metres: metres + change.metres,
          });
        }
      }
    }
  }
  return endings;
}
