import { setImmediate as nextTurn } from 'node:timers/promises';

/** Long work that yields wherever it could pause, so that it can be run in either way below. */
export type Steps<Result = void> = Generator<void, Result, void>;

/** How long work goes on before waiting requests get a turn. */
const SLICE_MS = 3;

export function atOnce<Result>(steps: Steps<Result>): Result {
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  let sliceEndMs = 0;
  for (;;) {
    if (performance.now() >= sliceEndMs) {
      await nextTurn();
      sliceEndMs = performance.now() + SLICE_MS;
    }
    const step = steps.next();
    if (step.done) return step.value;
  }
}
