import { TABLE_NAMES, type RowSet } from '@village-planner/domain';
import { createRandomToken, type ServiceContext, type WorldNotification } from './context.ts';
import { encodeCursor } from './cursor.ts';
import type { Commit, OpRecord, RowChange, WorldHead } from './store.ts';

const COMMIT_TOKEN_BYTES = 9;

/** Returns the commit that follows `head`. */
export function createCommit(
  context: ServiceContext,
  head: WorldHead,
  rows: Partial<RowSet>,
  opRecords: OpRecord[] = [],
): Commit {
  const changes: RowChange[] = [];
  for (const table of TABLE_NAMES) {
    for (const row of rows[table] ?? []) {
      changes.push({ table, version: head.version + changes.length + 1, row });
    }
  }
  return {
    head: {
      seq: head.seq + opRecords.length,
      clock: Math.max(head.clock, context.getTime()),
      version: head.version + Math.max(changes.length, 1),
      token: createRandomToken(context, COMMIT_TOKEN_BYTES),
      uploadId: head.uploadId,
    },
    changes,
    opRecords,
  };
}

export function createNotification(
  worldId: string,
  head: WorldHead,
  userIds: string[],
): WorldNotification {
  return { worldId, cursor: encodeCursor(head), userIds };
}
