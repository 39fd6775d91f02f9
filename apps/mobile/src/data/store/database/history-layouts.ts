import type { ActivityEvent, CounterEntry, FieldEdit } from '@village-planner/domain';
import type { Columns } from './columns.ts';
import type { ConfirmedRow, OutboxEntry, UploadChunk } from './rows.ts';

const OP_COLUMNS = {
  worldId: 'string',
  opId: 'string',
  memberId: 'string',
  at: 'number',
  seq: 'number',
  undone: 'boolean',
} as const;

/** SQLite uses a partial index only for a query that repeats its condition. */
export const IS_COMPLETED_GOAL = "type in ('completed', 'taskDone')";

/** The tables that grow with every edit. They have no model: WatermelonDB never frees a record. */
export const HISTORY_LAYOUTS = {
  counterEntries: {
    table: 'counterEntries',
    indexes: ['(worldId, itemId, at)', '(worldId, opId)'],
    columns: {
      ...OP_COLUMNS,
      itemId: 'string',
      listId: 'string?',
      change: 'json',
      craftedAmount: 'number',
      effects: 'json',
      rise: 'number',
      completedTarget: 'number?',
    } satisfies Columns<CounterEntry>,
  },
  fieldEdits: {
    table: 'fieldEdits',
    indexes: ['(worldId, rowId)', '(worldId, opId)'],
    columns: {
      ...OP_COLUMNS,
      rowTable: 'string',
      rowId: 'string',
      newValues: 'json',
      previousValues: 'json',
      previousTimes: 'json',
    } satisfies Columns<FieldEdit>,
  },
  activityEvents: {
    table: 'activityEvents',
    indexes: [
      // Covers the feed and the sums of contributions.
      '(worldId, createdAt, "order", undone, type, changeId, memberId, gathered, crafted)',
      // The feed's filters, and the events of one bulk change.
      '(worldId, memberId, createdAt, "order", type, changeId) where not undone',
      '(listId, createdAt, "order", type, changeId, memberId) where not undone',
      `(worldId, createdAt, "order", memberId, listId) where not undone and ${IS_COMPLETED_GOAL}`,
      '(changeId, type, "order", listId, itemId) where not undone and changeId is not null',
      // News goes by arrival.
      '(worldId, memberId, "order") where not undone',
      `(worldId, type, "order") where not undone and type = 'jobAsked'`,
      '(worldId, "order")',
      '(worldId, itemId, createdAt)',
      '(worldId, createdAt) where delta < 0',
    ],
    columns: {
      worldId: 'string',
      listId: 'string?',
      memberId: 'string',
      type: 'string',
      mode: 'string?',
      itemId: 'string?',
      taskId: 'string?',
      taskTitle: 'string?',
      delta: 'number',
      amount: 'number',
      gathered: 'number',
      crafted: 'number',
      isStock: 'boolean',
      details: 'json',
      changeId: 'string?',
      changeKind: 'string?',
      createdAt: 'number',
      order: 'number',
      restored: 'boolean',
      undone: 'boolean',
    } satisfies Columns<ActivityEvent>,
  },
  outbox: {
    table: 'outbox',
    indexes: ['(worldId, accountId, status, position)'],
    columns: {
      worldId: 'string',
      accountId: 'string',
      position: 'number',
      op: 'json',
      status: 'string',
      acknowledgedAt: 'number?',
      restoredAt: 'number?',
    } satisfies Columns<OutboxEntry>,
  },
  confirmedRows: {
    table: 'confirmedRows',
    indexes: ['(worldId)'],
    columns: {
      worldId: 'string',
      table: 'string',
      rowId: 'string',
      row: 'json',
    } satisfies Columns<ConfirmedRow>,
  },
  uploadChunks: {
    table: 'uploadChunks',
    indexes: ['(worldId, chunkIndex)'],
    columns: {
      worldId: 'string',
      chunkIndex: 'number',
      rows: 'json',
    } satisfies Columns<UploadChunk>,
  },
};
