import { ApiError } from './api-error.ts';
import type { ServiceContext } from './context.ts';
import { MINUTE_MS } from './durations.ts';

/** Counts in memory, so that a refused request costs no query. */
export class RequestRateLimiter {
  private readonly context: ServiceContext;
  private readonly countsByUserId = new Map<string, number>();
  private minuteIndex = 0;

  constructor(context: ServiceContext) {
    this.context = context;
  }

  /** Throws `RATE_LIMITED` if the account has no request left in the current minute. */
  requireCapacity(userId: string): void {
    const now = this.context.getTime();
    const minuteIndex = Math.floor(now / MINUTE_MS);
    if (minuteIndex !== this.minuteIndex) this.countsByUserId.clear();
    this.minuteIndex = minuteIndex;

    const { requestsPerMinute } = this.context.limits;
    if ((this.countsByUserId.get(userId) ?? 0) < requestsPerMinute) return;
    throw new ApiError('RATE_LIMITED', `The limit is ${requestsPerMinute} requests a minute.`, {
      retryAfterSeconds: Math.ceil((MINUTE_MS - (now % MINUTE_MS)) / 1000),
    });
  }

  countRequest(userId: string): void {
    this.countsByUserId.set(userId, (this.countsByUserId.get(userId) ?? 0) + 1);
  }
}
