import { SyncApiError } from './sync-api.ts';

export function hasErrorCode(error: unknown, ...codes: SyncApiError['code'][]): boolean {
  return error instanceof SyncApiError && codes.includes(error.code);
}
