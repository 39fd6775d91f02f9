import type { AppSchema } from '@nozbe/watermelondb';
import type { BatchOperation } from '@nozbe/watermelondb/adapters/type';
import type { SqlRow } from './sql-connection.ts';

interface OperationGroup {
  action: 'upsert' | 'markAsDeleted' | 'destroyPermanently';
  table: string;
  columns: string[];
  /** An array of column values per upserted record, or an id per deleted record. */
  values: unknown[];
}

/** In an SQLite string only the quote is special, and JSON text holds no NUL. */
function encodeJsonLiteral(value: unknown): string {
  return `'${JSON.stringify(value).replace(/'/g, "''")}'`;
}

function encodeGroup({ action, table, columns, values }: OperationGroup): string {
  const source = `json_each(${encodeJsonLiteral(values)})`;
  const idFilter = `where id in (select value from ${source})`;
  if (action === 'destroyPermanently') return `delete from "${table}" ${idFilter}`;
  if (action === 'markAsDeleted') return `update "${table}" set _status = 'deleted' ${idFilter}`;
  const names = columns.map((column) => `"${column}"`);
  const selectors = columns.map((_, index) => `value ->> ${index}`);
  const updates = names.slice(1).map((name) => `${name} = excluded.${name}`);
  // SQLite's parser needs a `where` clause between `select` and `on conflict`.
  return `insert into "${table}" (${names.join()}) select ${selectors.join()} from ${source} where true
    on conflict (id) do update set ${updates.join()}`;
}

/**
 * Encodes each run of similar operations as one statement. WatermelonDB's `encodeBatch` needs one
 * call into SQLite per record, and rebuilds every index for a batch of 1,000 records.
 */
export function encodeBatchScript(schema: AppSchema, operations: BatchOperation[]): string {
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
  return groups.map(encodeGroup).join(';');
}
