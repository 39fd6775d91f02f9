import type { CatalogPart } from '../../catalog/load-timing.ts';
import type { SyncOperation } from '../../sync/environment.ts';
import { SyncApiError } from '../../sync/sync-api.ts';
import { redactError, type RedactedError } from './redact-error.ts';

/** Every field is a number or a member of a closed set, so no name, note, id or code fits. */
export type MonitorEvent =
  | { type: 'crash'; phase: 'startup' | 'render'; error: RedactedError }
  | {
      type: 'syncFailure';
      operation: SyncOperation;
      /** `LOCAL`: the failure was on this device. */
      code: SyncApiError['code'] | 'LOCAL';
      error: RedactedError;
    }
  | { type: 'slowCatalogLoad'; part: CatalogPart; durationMs: number };

export interface Monitor {
  /** Returns at once and never throws. */
  recordEvent: (event: MonitorEvent) => void;
}

export const DISABLED_MONITOR: Monitor = { recordEvent: () => undefined };

export function createSyncFailureEvent(operation: SyncOperation, error: unknown): MonitorEvent {
  const code = error instanceof SyncApiError ? error.code : 'LOCAL';
  return { type: 'syncFailure', operation, code, error: redactError(error) };
}
