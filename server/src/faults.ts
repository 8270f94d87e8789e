import type { ErrorCode } from '@transit/core/model';

/** A request that cannot be met. The HTTP layer words it and gives it a status. */
export class RequestFault extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode) {
    super(code);
    this.code = code;
  }
}

/** A file, address or option that cannot be used. The message is one line: what, and why. */
export class InputFault extends Error {}

export const causeOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);
