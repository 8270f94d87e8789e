export const wholeMinuteFrom = (time: number): number => Math.ceil(time / 60) * 60;

/**
 * When a route is over, given its last walk. That walk is rounded up to a whole minute, as the
 * rider is told it, so that a few seconds never buy another change or a longer walk.
 */
export const finishTime = (time: number, walkSeconds: number): number =>
  walkSeconds > 0 ? wholeMinuteFrom(time + walkSeconds) : time;
