import { RIDE_EFFORT_M } from '../limits.ts';

export interface RouteRide {
  run: number;
  boardCall: number;
  alightCall: number;
  /** The walk or change that comes before the ride. The seconds include its margin. */
  secondsBefore: number;
  metresBefore: number;
}

/** A way from end to end, in the terms of the course that it was found on. */
export interface Route {
  rides: RouteRide[];
  lastWalkM: number;
  finishAt: number;
}

export const transfersOf = ({ rides }: Route): number => Math.max(0, rides.length - 1);

export const walkMetresOf = ({ rides, lastWalkM }: Route): number =>
  rides.reduce((sum, { metresBefore }) => sum + metresBefore, lastWalkM);

export const effortOf = (route: Route): number =>
  walkMetresOf(route) + route.rides.length * RIDE_EFFORT_M;
