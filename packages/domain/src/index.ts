export { LIMITS } from './limits.ts';
export { createLogOp, getHaveAfterEntry, type LogEntry, type LogMode } from './ops/log-entry.ts';
export {
  OpRefusedError,
  REFUSAL_REASONS,
  type OpOutcome,
  type RefusalReason,
} from './ops/outcome.ts';
export type { Op, OpArgs, OpEnvelope, OpInput, OpKind, StockChange } from './ops/schemas.ts';
export { applyOp } from './reducer/apply-op.ts';
export {
  loadWorkingSet,
  type HistoryRange,
  type RowIds,
  type RowSource,
} from './reducer/load-working-set.ts';
export { getOpListId, getOpRowKeys, type RowKey } from './reducer/read-set.ts';
export { WorkingSet } from './reducer/working-set.ts';
export * from './rows/ids.ts';
export type {
  ActivityEvent,
  CounterEntry,
  List,
  ListKind,
  MaterialLine,
  Member,
  PlanChoice,
  Stock,
  TaskLine,
  World,
} from './rows/schemas.ts';
export * from './rows/tables.ts';
export * from './rules/activity.ts';
export * from './rules/amounts.ts';
export * from './rules/permissions.ts';
export * from './rules/progress.ts';
export { findSnapshotProblem } from './snapshot/check.ts';
export type { WorldSnapshot } from './snapshot/schema.ts';
export * from './snapshot/transform.ts';
