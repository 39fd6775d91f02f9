import type { Op } from '@village-planner/domain';
import type { OutboxEntry, Replica } from './database/rows.ts';

export function createOutboxEntry(replica: Replica, op: Op, position: number): OutboxEntry {
  return {
    id: op.id,
    worldId: replica.id,
    accountId: replica.accountId,
    position,
    op,
    status: 'pending',
    acknowledgedAt: null,
    restoredAt: null,
  };
}
