import { ApiError } from './api-error.ts';
import type { ServiceContext } from './context.ts';
import { DAY_MS, MINUTE_MS } from './durations.ts';
import type { Transaction } from './store.ts';

/** The counters are in the store, so a limit holds across all instances. */
export const ATTEMPT_LIMITS = {
  invalidInvitesPerAccount: { maxCount: 10, windowMs: 15 * MINUTE_MS },
  invalidInvitesPerAddress: { maxCount: 60, windowMs: 15 * MINUTE_MS },
  createdInvitesPerWorld: { maxCount: 100, windowMs: DAY_MS },
  signInsPerAddress: { maxCount: 300, windowMs: 15 * MINUTE_MS },
} as const;

type LimitName = keyof typeof ATTEMPT_LIMITS;

/** Throws `RATE_LIMITED` if `subject` has no attempt left. */
export async function consumeAttempt(
  context: ServiceContext,
  transaction: Transaction,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  const { maxCount, windowMs } = ATTEMPT_LIMITS[limitName];
  const now = context.getTime();
  const key = `${limitName} ${subject}`;
  const counter = await transaction.temporary.incrementAttempts(key, now, now + windowMs);
  if (counter.count <= maxCount) return;
  throw new ApiError('RATE_LIMITED', `Limit ${limitName} of ${maxCount} is exceeded.`, {
    retryAfterSeconds: Math.ceil((counter.expiresAt - now) / 1000),
  });
}

export function refundAttempt(
  transaction: Transaction,
  limitName: LimitName,
  subject: string,
): Promise<void> {
  return transaction.temporary.decrementAttempts(`${limitName} ${subject}`);
}
