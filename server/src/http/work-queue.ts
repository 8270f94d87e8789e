import type { EventEmitter } from 'node:events';
import { RequestFault } from '../faults.ts';

/** Longer than this, a rider is better served by a refusal and another copy of the server. */
const MAX_BACKLOG_MS = 500;
const FIRST_GUESS_MS = 10;
const SMOOTHING = 0.05;
const MAX_ACCEPTING_MS = 20;

/**
 * Runs heavy work one job per turn of the event loop, so that light requests pass between jobs.
 * A job that would wait too long is refused at once.
 */
export function createWorkQueue(server: EventEmitter): <T>(work: () => T) => Promise<T> {
  const waiting: (() => void)[] = [];
  let typicalMs = FIRST_GUESS_MS;
  let turnStartedMs = 0;
  let hasNewConnection = false;
  server.on('connection', () => (hasNewConnection = true));

  function runNext() {
    // Node accepts one connection a turn. With a job in every turn, a crowd would wait seconds
    // just to be refused, so those at the door are let in first.
    const isAccepting = hasNewConnection && performance.now() - turnStartedMs < MAX_ACCEPTING_MS;
    hasNewConnection = false;
    if (isAccepting) return void setImmediate(runNext);

    waiting[0]();
    waiting.shift();
    // From turn to turn, so that time spent on other requests counts too.
    const nowMs = performance.now();
    typicalMs += SMOOTHING * (nowMs - turnStartedMs - typicalMs);
    turnStartedMs = nowMs;
    if (waiting.length > 0) setImmediate(runNext);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      if (waiting.length * typicalMs > MAX_BACKLOG_MS) throw new RequestFault('overloaded');
      waiting.push(() => {
        try {
          resolve(work());
        } catch (error) {
          reject(error);
        }
      });
      if (waiting.length > 1) return;
      turnStartedMs = performance.now();
      setImmediate(runNext);
    });
}
