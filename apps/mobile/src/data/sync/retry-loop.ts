import type { SyncOperation } from '../../platform/monitoring/monitor.ts';
import type { SyncEnvironment } from './environment.ts';
import { hasErrorCode } from './errors.ts';
import { SyncApiError } from './sync-api.ts';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
const VERSION_MISMATCH_DELAY_MS = 60_000;

type RetryEnvironment = Pick<SyncEnvironment, 'startTimer' | 'getRandomNumber' | 'reportFailure'>;

/** Resolves with true when more work remains. */
type Step = () => Promise<boolean>;

/** Runs one step at a time, and retries a failed step with exponential backoff and jitter. */
export class RetryLoop {
  private readonly environment: RetryEnvironment;
  private readonly operation: SyncOperation;
  private readonly runStep: Step;
  private activeRun: Promise<void> | undefined;
  private cancelRetry: (() => void) | undefined;
  private failureCount = 0;
  private hasReportedFailure = false;
  private isRequested = false;
  private isStopped = false;

  constructor(environment: RetryEnvironment, operation: SyncOperation, runStep: Step) {
    this.environment = environment;
    this.operation = operation;
    this.runStep = runStep;
  }

  /** Runs a step after the present step or backoff. Requests made meanwhile are merged. */
  requestRun(): void {
    if (!this.cancelRetry) this.skipBackoff();
  }

  /** Like `requestRun`, for when the cause of the last failure has probably gone. */
  skipBackoff(): void {
    // The failure has been reported, and a retry is scheduled.
    this.runUntilIdle().catch(() => undefined);
  }

  /** Resolves when no work remains, or rejects with the first failure. */
  runUntilIdle(): Promise<void> {
    this.clearRetry();
    this.isRequested = true;
    return (this.activeRun ??= Promise.resolve().then(() => this.runSteps()));
  }

  /** Resolves when the present run, if there is one, has succeeded or failed. */
  async waitForRunEnd(): Promise<void> {
    await this.activeRun?.catch(() => undefined);
  }

  stop(): void {
    this.isStopped = true;
    this.clearRetry();
  }

  private async runSteps(): Promise<void> {
    try {
      while (this.isRequested && !this.isStopped) {
        this.isRequested = false;
        if (await this.runStep()) this.isRequested = true;
        this.failureCount = 0;
        this.hasReportedFailure = false;
      }
    } catch (error) {
      if (!this.isStopped) this.scheduleRetry(error);
      throw error;
    } finally {
      this.activeRun = undefined;
    }
  }

  private scheduleRetry(error: unknown): void {
    const { startTimer, getRandomNumber, reportFailure } = this.environment;
    const delayMs = getMinimumDelay(error) + getBackoffDelay(this.failureCount, getRandomNumber());
    this.failureCount += 1;
    this.cancelRetry = startTimer(() => this.skipBackoff(), delayMs);

    if (this.hasReportedFailure || hasErrorCode(error, 'NETWORK')) return;
    this.hasReportedFailure = true;
    reportFailure(this.operation, error);
  }

  private clearRetry(): void {
    this.cancelRetry?.();
    this.cancelRetry = undefined;
  }
}

function getMinimumDelay(error: unknown): number {
  if (hasErrorCode(error, 'CLIENT_TOO_OLD', 'SERVER_TOO_OLD')) return VERSION_MISMATCH_DELAY_MS;
  return error instanceof SyncApiError ? (error.retryAfterSeconds ?? 0) * 1_000 : 0;
}

/** The jitter keeps devices that lost the server together from returning together. */
export function getBackoffDelay(failureCount: number, randomNumber: number): number {
  const maxDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return Math.round((maxDelayMs * (1 + randomNumber)) / 2);
}
