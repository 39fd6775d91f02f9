import { appSchema, tableSchema, type ColumnSchema } from '@nozbe/watermelondb';
import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations/index.js';
import type { StoredRow, StoredTable } from './rows.ts';
import type { SqlValue } from './sql-connection.ts';

interface QueryColumn<Row> extends ColumnSchema {
  getValue: (row: Row) => SqlValue;
}

/** A record holds its whole row as JSON in `data`, plus the columns that queries filter by. */
interface TableLayout<Row> {
  columns: QueryColumn<Row>[];
  indexes: string[];
}

const WORLD_ID: QueryColumn<{ worldId: string }> = {
  name: 'world_id',
  type: 'string',
  getValue: (row) => row.worldId,
};
const LIST_ID: QueryColumn<{ listId: string }> = {
  name: 'list_id',
  type: 'string',
  getValue: (row) => row.listId,
};

const UNINDEXED = { columns: [], indexes: [] };
const BY_WORLD = { columns: [WORLD_ID], indexes: ['world_id'] };
const BY_WORLD_AND_LIST = { columns: [WORLD_ID, LIST_ID], indexes: ['world_id', 'list_id'] };

const TABLE_LAYOUTS: { [Table in StoredTable]: TableLayout<StoredRow<Table>> } = {
  worlds: UNINDEXED,
  members: BY_WORLD,
  lists: BY_WORLD,
  materialLines: {
    columns: [
      WORLD_ID,
      LIST_ID,
      { name: 'item_id', type: 'string', getValue: (line) => line.itemId },
    ],
    indexes: ['world_id, item_id', 'list_id'],
  },
  taskLines: BY_WORLD_AND_LIST,
  stocks: BY_WORLD_AND_LIST,
  planChoices: BY_WORLD,
  counterEntries: {
    columns: [
      WORLD_ID,
      { name: 'counter_id', type: 'string', getValue: (entry) => entry.counterId },
      { name: 'op_id', type: 'string', getValue: (entry) => entry.opId },
      { name: 'at', type: 'number', getValue: (entry) => entry.at },
    ],
    indexes: ['world_id, counter_id, at', 'op_id'],
  },
  activityEvents: {
    columns: [
      WORLD_ID,
      { name: 'at', type: 'number', getValue: (event) => event.createdAt },
      { name: 'position', type: 'number', getValue: (event) => event.order },
      { name: 'undone', type: 'boolean', getValue: (event) => event.undone },
      { name: 'type', type: 'string', getValue: (event) => event.type },
      { name: 'member_id', type: 'string', getValue: (event) => event.memberId },
      { name: 'delta', type: 'number', getValue: (event) => event.delta },
    ],
    // Covers the feed's filters and the sums of contributions.
    indexes: ['world_id, at, position, undone, type, member_id, delta'],
  },
  listTotals: BY_WORLD,
  opClocks: UNINDEXED,
  replicas: UNINDEXED,
  outbox: {
    columns: [
      WORLD_ID,
      { name: 'account_id', type: 'string', getValue: (entry) => entry.accountId },
      { name: 'status', type: 'string', getValue: (entry) => entry.status },
      { name: 'position', type: 'number', getValue: (entry) => entry.position },
      {
        name: 'acknowledged_at',
        type: 'number',
        isOptional: true,
        getValue: (entry) => entry.acknowledgedAt,
      },
    ],
    indexes: ['world_id, account_id, status, position'],
  },
  confirmedRows: BY_WORLD,
  detachNotices: BY_WORLD,
  favorites: UNINDEXED,
  settings: UNINDEXED,
};

export const STORED_TABLES = Object.keys(TABLE_LAYOUTS) as StoredTable[];

/** The tables that have a `world_id` column. */
export const WORLD_CHILD_TABLES = STORED_TABLES.filter((table) =>
  TABLE_LAYOUTS[table].columns.some((column) => column === WORLD_ID),
);

export function encodeColumns<Table extends StoredTable>(
  table: Table,
  row: StoredRow<Table>,
): Record<string, SqlValue> {
  const values: Record<string, SqlValue> = { data: JSON.stringify(row) };
  for (const column of TABLE_LAYOUTS[table].columns) values[column.name] = column.getValue(row);
  return values;
}

function createTableSchema(table: StoredTable) {
  const { columns, indexes } = TABLE_LAYOUTS[table];
  const indexSql = indexes.map(
    (columnList, index) => `create index "${table}_${index}" on "${table}" (${columnList});`,
  );
  return tableSchema({
    name: table,
    columns: [...columns, { name: 'data', type: 'string' }],
    // Replaces the default index on `_status`, which serves only WatermelonDB's own sync.
    unsafeSql: (sql) => sql.replace(/create index[^;]*;/, indexSql.join('')),
  });
}

export const schema = appSchema({ version: 1, tables: STORED_TABLES.map(createTableSchema) });

export const migrations = schemaMigrations({ migrations: [] });
