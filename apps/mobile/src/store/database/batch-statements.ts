import type { AppSchema } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { SqlRow, SqlValue } from './sql-connection.ts';

export type SqlStatement = [sql: string, parameters: SqlValue[]];

interface OperationGroup {
  action: 'upsert' | 'markAsDeleted' | 'destroyPermanently';
  table: string;
  columns: string[];
  /** An array of column values per upserted record, or an id per deleted record. */
  values: unknown[];
}

function encodeGroup({ action, table, columns }: OperationGroup): string {
  const idFilter = 'where id in (select value from json_each(?))';
  if (action === 'destroyPermanently') return `delete from "${table}" ${idFilter}`;
  if (action === 'markAsDeleted') return `update "${table}" set _status = 'deleted' ${idFilter}`;
  const names = columns.map((column) => `"${column}"`);
  const values = columns.map((_, index) => `value ->> ${index}`);
  const updates = names.slice(1).map((name) => `${name} = excluded.${name}`);
  // SQLite's parser needs a `where` clause between `select` and `on conflict`.
  return `insert into "${table}" (${names.join()}) select ${values.join()} from json_each(?) where true
    on conflict (id) do update set ${updates.join()}`;
}

/**
 * Encodes each run of similar operations as one statement. WatermelonDB's `encodeBatch` needs one
 * call into SQLite per record, and rebuilds every index for a batch of 1,000 records.
 */
export function encodeBatchStatements(
  schema: AppSchema,
  operations: BatchOperation[],
): SqlStatement[] {
  const groups: OperationGroup[] = [];
  for (const [type, table, rawOrId] of operations) {
    const action = type === 'create' || type === 'update' ? 'upsert' : type;
    let group = groups.at(-1);
    if (group?.action !== action || group.table !== table) {
      const columns = [
        'id',
        '_status',
        '_changed',
        ...Object.keys(schema.tables[table]?.columns ?? {}),
      ];
      group = { action, table, columns, values: [] };
      groups.push(group);
    }
    group.values.push(
      typeof rawOrId === 'string'
        ? rawOrId
        : group.columns.map((column) => (rawOrId as SqlRow)[column]),
    );
  }
  return groups.map((group) => [encodeGroup(group), [JSON.stringify(group.values)]]);
}
