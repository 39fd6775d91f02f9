import { SyncApiError } from './sync-api.ts';

export function hasErrorCode(error: unknown, ...codes: SyncApiError['code'][]): boolean {
  return error instanceof SyncApiError && codes.includes(error.code);
}

/** SQLite and the browser's file system report a full disk only in the error's text. */
const STORAGE_FAILURE_PATTERN = /disk is full|disk I\/O|SQLITE_(FULL|IOERR)|QuotaExceeded/i;

/** Names a failure that any request can meet. */
export function classifyFailure(error: unknown) {
  if (!(error instanceof SyncApiError)) {
    return STORAGE_FAILURE_PATTERN.test(String(error)) ? 'storageFailed' : 'unknown';
  }
  switch (error.code) {
    case 'NETWORK':
      return 'unreachable';
    case 'INTERNAL':
    case 'UNAVAILABLE':
      return 'serverFailed';
    case 'RATE_LIMITED':
      return 'rateLimited';
    case 'CLIENT_TOO_OLD':
      return 'appOutdated';
    case 'SERVER_TOO_OLD':
      return 'serverOutdated';
    case 'SESSION_ENDED':
    case 'ACCOUNT_UNKNOWN':
      return 'sessionEnded';
    default:
      return 'requestRefused';
  }
}

export type FailureKind = ReturnType<typeof classifyFailure>;

/** The account still exists after `download`, may exist after `request`, and is gone after `copy`. */
type DeletionStep = 'download' | 'request' | 'copy';

export class AccountDeletionError extends Error {
  readonly step: DeletionStep;

  constructor(step: DeletionStep, cause: unknown) {
    super(`Account deletion failed at step "${step}".`, { cause });
    this.name = 'AccountDeletionError';
    this.step = step;
  }
}
