import type { ErrorCode, ErrorResponse, ForbiddenReason } from '@village-planner/domain/wire';

type ErrorDetails = Pick<ErrorResponse, 'reason' | 'retryAfterSeconds'> & ErrorOptions;

/** An error whose code and message are safe to send to the caller. Its `cause` is only logged. */
export class ApiError extends Error {
  readonly response: ErrorResponse;

  constructor(code: ErrorCode, message: string, { cause, ...details }: ErrorDetails = {}) {
    super(message, { cause });
    this.name = 'ApiError';
    this.response = { code, message, ...details };
  }
}

export function createForbiddenError(reason?: ForbiddenReason): ApiError {
  return new ApiError('FORBIDDEN', 'The caller has no access to this resource.', { reason });
}
