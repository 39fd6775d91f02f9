import type { OpEnvelope } from '@village-planner/domain';
import { opArgsSchemas } from '@village-planner/domain/validation';
import { countOpEntries, WIRE_LIMITS } from '@village-planner/domain/wire';
import { ApiError } from './api-error.ts';

export function countEntries(ops: OpEnvelope[]): number {
  return ops.reduce((count, op) => count + countOpEntries(op), 0);
}

/**
 * Returns the ops before the first of an unknown kind. That op comes from a newer app, so it gets no
 * result and stays in the device's outbox, as do the ops that may depend on it.
 */
export function selectKnownOps(ops: OpEnvelope[]): OpEnvelope[] {
  const unknownIndex = ops.findIndex(({ kind }) => !Object.hasOwn(opArgsSchemas, kind));
  if (unknownIndex === 0) throw new ApiError('SERVER_TOO_OLD', 'body.ops.0.kind is unknown.');
  return unknownIndex === -1 ? ops : ops.slice(0, unknownIndex);
}

export function requireEntryLimit(ops: OpEnvelope[]): void {
  const { entriesPerExchange } = WIRE_LIMITS;
  if (countEntries(ops) <= entriesPerExchange) return;
  throw new ApiError('TOO_LARGE', `body.ops has over ${entriesPerExchange} ops and craft changes.`);
}
