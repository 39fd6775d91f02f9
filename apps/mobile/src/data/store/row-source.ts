import { Q } from '@nozbe/watermelondb';
import { TABLE_NAMES, type RowSet, type RowSource } from '@village-planner/domain';
import type { Transaction } from './database/transaction.ts';

/** The reducer's view of one world's stored rows. */
export function createRowSource({ tables }: Transaction, worldId: string): RowSource {
  const isInWorld = (row: { id: string; worldId?: string }) => (row.worldId ?? row.id) === worldId;
  return {
    async fetchRows(ids) {
      const entries = await Promise.all(
        TABLE_NAMES.map(async (table) => [
          table,
          (await tables[table].loadRowsById(ids[table])).filter(isInWorld),
        ]),
      );
      return Object.fromEntries(entries) as RowSet;
    },
    async fetchEntriesOfOps(opIds) {
      return (await tables.counterEntries.loadRows(Q.where('op_id', Q.oneOf(opIds)))).filter(
        isInWorld,
      );
    },
    fetchEntriesInRanges: (ranges) =>
      tables.counterEntries.loadRows(
        Q.unsafeSqlQuery(
          `select entry.* from json_each(?) as bound cross join counterEntries as entry
           where entry.world_id = ? and entry.counter_id = bound.value ->> 'counterId'
             and entry.at >= bound.value ->> 'since'`,
          [JSON.stringify(ranges), worldId],
        ),
      ),
  };
}
