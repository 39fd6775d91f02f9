import type { MonitorEvent, SyncOperation } from '../../platform/monitoring/monitor.ts';
import { redactError } from '../../platform/monitoring/redact-error.ts';
import { SyncApiError } from './sync-api.ts';

export function createSyncFailureEvent(operation: SyncOperation, error: unknown): MonitorEvent {
  const code = error instanceof SyncApiError ? error.code : 'LOCAL';
  return { type: 'syncFailure', operation, code, error: redactError(error) };
}
