import { type } from 'arktype';

/** The closed list of error codes, each with its HTTP status. */
export const STATUS_BY_ERROR_CODE = {
  INVALID_REQUEST: 400,
  /** The access token is missing, expired, revoked or forged. Refresh the session. */
  UNAUTHENTICATED: 401,
  /** The refresh token is expired or revoked. Sign in again. */
  SESSION_ENDED: 401,
  /** The token is authentic, but its account was deleted or lost. None of its worlds is shared. */
  ACCOUNT_UNKNOWN: 401,
  SIGN_IN_FAILED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  /** The cursor is not from this database's history. No op of the request was applied. */
  CURSOR_MISMATCH: 409,
  /** The server needs a newer protocol version. Nothing was applied. */
  CLIENT_TOO_OLD: 409,
  /** The server lacks the protocol version, or the kind of the first op. Nothing was applied. */
  SERVER_TOO_OLD: 409,
  WORLD_FULL: 409,
  /** The account is a member of `ACCOUNT_LIMITS.worlds` worlds. */
  WORLD_LIMIT: 409,
  /** The invite code is unknown, expired or revoked. */
  INVITE_INVALID: 410,
  TOO_LARGE: 413,
  SNAPSHOT_REFUSED: 422,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

/** Only a present or former member gets a reason. To a non-member, every world is unknown. */
const forbiddenReasonSchema = type('"MEMBERSHIP_ENDED" | "OWNER_ONLY" | "WORLD_DELETED"');
export type ForbiddenReason = typeof forbiddenReasonSchema.infer;

export const errorResponseSchema = type({
  code: type.enumerated(...(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[])),
  /** For developers. It never repeats a value from the request. */
  message: 'string',
  'reason?': forbiddenReasonSchema,
  'retryAfterSeconds?': 'number',
});
export type ErrorResponse = typeof errorResponseSchema.infer;
