import type { ErrorCode } from '@village-planner/domain/wire';
import type { ObservableValue } from '../observable-value.ts';
import type { RedactedError } from './redact-error.ts';

export type CatalogPart = 'items' | 'recipes';

export type SyncOperation = 'syncWorld' | 'listWorlds' | 'loadSession';

/** Every field is a number or a member of a closed set, so no name, note, id or code fits. */
export type MonitorEvent =
  | { type: 'crash'; phase: 'startup' | 'render'; error: RedactedError }
  | {
      type: 'syncFailure';
      operation: SyncOperation;
      /** `LOCAL`: the failure was on this device. */
      code: ErrorCode | 'NETWORK' | 'UNEXPECTED_RESPONSE' | 'LOCAL';
      error: RedactedError;
    }
  | { type: 'slowCatalogLoad'; part: CatalogPart; durationMs: number };

export interface MonitoringConsent {
  /** Null until the player has been asked. */
  isAllowed: ObservableValue<boolean | null>;
  saveAnswer: (isAllowed: boolean) => void;
}

export interface Monitor {
  /** Omitted by a monitor that sends nothing off the device. */
  consent?: MonitoringConsent;
  /** Returns at once and never throws. */
  recordEvent: (event: MonitorEvent) => void;
}

export const DISABLED_MONITOR: Monitor = { recordEvent: () => undefined };
