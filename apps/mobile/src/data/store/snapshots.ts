import { Q } from '@nozbe/watermelondb';
import {
  convertSnapshotToRowSet,
  convertToLocalSnapshot,
  type WorldSnapshot,
} from '@village-planner/domain';
import { WORLD_CHILD_TABLES } from './database/schema.ts';
import type { Transaction } from './database/transaction.ts';
import type { Store } from './store.ts';

/** Takes a transaction, so that no write lands between the reads of two tables. */
export async function readWorldSnapshot(
  transaction: Transaction,
  worldId: string,
): Promise<WorldSnapshot> {
  const world = await transaction.loadRow('worlds', worldId);
  if (!world) throw new Error(`No world has worldId ${worldId}.`);
  const { tables } = transaction;
  const inWorld = Q.where('world_id', worldId);
  return {
    world,
    members: await tables.members.queryRows(inWorld),
    lists: await tables.lists.queryRows(inWorld),
    materialLines: await tables.materialLines.queryRows(inWorld),
    taskLines: await tables.taskLines.queryRows(inWorld),
    stocks: await tables.stocks.queryRows(inWorld),
    planChoices: await tables.planChoices.queryRows(inWorld),
    activityEvents: await tables.activityEvents.queryRows(inWorld),
  };
}

/** Stages `snapshot` as a new local world under fresh ids, and returns that world's id. */
export function stageLocalCopy(
  store: Store,
  transaction: Transaction,
  snapshot: WorldSnapshot,
  selfMemberId: string,
): string {
  const copy = convertToLocalSnapshot(snapshot, {
    selfMemberId,
    createId: store.createId,
    now: store.getTime(),
  });
  transaction.putCheckedRowSet(convertSnapshotToRowSet(copy));
  return copy.world.id;
}

/** Stages the removal from this device of a world and everything that belongs to it. */
export async function stageWorldPurge(transaction: Transaction, worldId: string): Promise<void> {
  for (const table of WORLD_CHILD_TABLES) {
    const rows = await transaction.tables[table].loadRows(Q.where('world_id', worldId));
    for (const { id } of rows) transaction.deleteRow(table, id);
  }
  for (const table of ['worlds', 'opClocks', 'replicas'] as const)
    transaction.deleteRow(table, worldId);
}
