import type { Ride } from '../../timetable/index.ts';
import { SPARE_CHANGE_SECONDS } from '../limits.ts';
import type { Layout } from '../network/layout.ts';
import { boardTime, firstRunFrom, mirroredCall, mirroredRun } from '../network/network.ts';
import type { RouteRide } from '../search/route.ts';

type RunRide = Pick<RouteRide, 'run' | 'boardCall' | 'alightCall'>;

/** Moves each ride to the last vehicle that still makes the next, so the wait is spent at home. */
function startedLate({ forward, mirrored }: Layout, rides: RouteRide[]): RunRide[] {
  const late = [...rides];
  for (let index = late.length - 2; index >= 0; index--) {
    const [ride, next] = [late[index], late[index + 1]];
    const thereBy =
      boardTime(forward, next.run, next.boardCall) - next.secondsBefore - SPARE_CHANGE_SECONDS;
    const call = mirroredCall(forward, ride.alightCall);
    const latestRun = mirrored.laneRunStart[mirrored.callLane[call]];
    const run = firstRunFrom(mirrored, call, -thereBy, latestRun, mirroredRun(forward, ride.run));
    late[index] = { ...ride, run: mirroredRun(mirrored, run) };
  }
  return late;
}

const unmirrored = ({ mirrored }: Layout, rides: RouteRide[]): RunRide[] =>
  rides.toReversed().map(({ run, boardCall, alightCall }) => ({
    run: mirroredRun(mirrored, run),
    boardCall: mirroredCall(mirrored, alightCall),
    alightCall: mirroredCall(mirrored, boardCall),
  }));

/** A route's rides in the timetable's terms and the rider's order. */
export function ridesOf(layout: Layout, rides: RouteRide[], isMirrored: boolean): Ride[] {
  const { laneCallStart, laneRunStart, callLane } = layout.forward;
  const inOrder = isMirrored ? unmirrored(layout, rides) : startedLate(layout, rides);
  return inOrder.map(({ run, boardCall, alightCall }) => {
    const lane = callLane[boardCall];
    const { day, trip } = layout.lanes[lane].runs[run - laneRunStart[lane]];
    const firstCall = laneCallStart[lane];
    return {
      day,
      trip,
      boardPosition: boardCall - firstCall,
      alightPosition: alightCall - firstCall,
    };
  });
}
