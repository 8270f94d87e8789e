import type { ErrorCode } from '@transit/core/model';

type Refusal = 'rateLimited' | 'overloaded' | 'internal';

/** A backend that is slow, unreachable, refusing or garbled is, to a rider, no connection. */
export type FailureCode = Exclude<ErrorCode, Refusal> | 'noConnection';

export class BackendFailure extends Error {
  readonly code: FailureCode;

  constructor(code: ErrorCode | 'noConnection') {
    super(code);
    const isRefusal = code === 'rateLimited' || code === 'overloaded' || code === 'internal';
    this.code = isRefusal ? 'noConnection' : code;
  }
}

export const failureCode = (error: unknown): FailureCode =>
  error instanceof BackendFailure ? error.code : 'noConnection';

/** The backend answered, and no longer knows the stop or line that was asked for. */
export const hasLeftFeed = (error: unknown): boolean =>
  ['unknownStop', 'unknownLine', 'unknownCity'].includes(failureCode(error));
