export { LIMITS } from './limits.ts';
export * from './ops/distribution.ts';
export * from './ops/log-entry.ts';
export * from './ops/outcome.ts';
export type { Craft, Op, OpArgs, OpChange, OpEnvelope, OpInput, OpKind } from './ops/schemas.ts';
export { createUndoOps } from './ops/undo-ops.ts';
export { applyOps, type BatchResult, type SequencedOp } from './reducer/apply-ops.ts';
export { fetchAppliedOpIds } from './reducer/load-working-set.ts';
export { getOpListId } from './reducer/read-set.ts';
export type * from './reducer/row-source.ts';
export type { ActivityEvent } from './rows/event-schema.ts';
export { createEvent } from './rows/events.ts';
export type { CounterEntry, FieldEdit } from './rows/history-schemas.ts';
export * from './rows/ids.ts';
export type {
  Job,
  List,
  ListKind,
  MaterialLine,
  Member,
  PlanChoice,
  StorageItem,
  TaskLine,
  World,
} from './rows/schemas.ts';
export * from './rows/tables.ts';
export * from './rules/activity.ts';
export * from './rules/amounts.ts';
export * from './rules/credit.ts';
export * from './rules/permissions.ts';
export * from './rules/progress.ts';
export * from './snapshot/converter.ts';
export * from './snapshot/rows.ts';
