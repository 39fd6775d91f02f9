import {
  mapTables,
  TABLE_NAMES,
  type RowByTable,
  type RowIds,
  type TableName,
} from '@village-planner/domain';
import { rowSchemas } from '@village-planner/domain/validation';
import { sql, type RawBuilder } from 'kysely';
import type { Commit, RowChange, TableVersions } from '../service/store.ts';

// Statements that span the tables that devices receive. Their rows travel as JSON.

const TABLES_WITH_TEXT_IDS: TableName[] = ['counterEntries', 'fieldEdits'];

/** Every column but `version`. */
export const ROW_COLUMNS = mapTables((table) => rowSchemas[table].props.map(({ key }) => key)) as {
  [Table in TableName]: (keyof RowByTable[Table] & string)[];
};

function joinColumns(table: TableName, prefix = '') {
  return sql.raw(ROW_COLUMNS[table].map((column) => `${prefix}"${column}"`).join(', '));
}

export function getWorldIdColumn(table: string): 'id' | 'worldId' {
  return table === 'worlds' ? 'id' : 'worldId';
}

export function selectChanges(worldId: string, table: TableName, clauses: RawBuilder<unknown>) {
  return sql<RowChange>`(
    select ${sql.lit(table)} as "table", version,
      (select to_json(fields) from (select ${joinColumns(table)}) fields) as "row"
    from ${sql.table(table)} where ${sql.ref(getWorldIdColumn(table))} = ${worldId} and ${clauses}
  )`;
}

/** One index look-up for each value. With `= any(…)`, a cached plan may scan the whole world. */
export function selectChangesByField(
  worldId: string,
  table: TableName,
  field: string,
  values: string[],
  limit: number | null = null,
) {
  const isText = field === 'itemId' || (field === 'id' && TABLES_WITH_TEXT_IDS.includes(table));
  // `offset 0` keeps the planner from turning the look-ups into a join.
  const clauses = sql`${sql.ref(field)} = "requestedValue" offset 0`;
  return sql<RowChange>`(
    select found.* from unnest(${values}::${sql.raw(isText ? 'text' : 'uuid')}[]) "requestedValue",
      lateral ${selectChanges(worldId, table, clauses)} found
    limit ${limit}
  )`;
}

/** `ids` holds at least one id. */
export function selectChangesByIds(worldId: string, ids: RowIds) {
  const selections = TABLE_NAMES.filter((table) => ids[table].length > 0).map((table) =>
    selectChangesByField(worldId, table, 'id', ids[table]),
  );
  return sql<RowChange>`${sql.join(selections, sql` union all `)}`;
}

export function selectChangesAfter(worldId: string, after: TableVersions, limit: number) {
  const selections = TABLE_NAMES.map((table, index) => {
    // `version > 0` is the predicate of the index on versions.
    const clauses = sql`version > 0 and version > ${after[table]} order by version limit ${limit}`;
    return sql`select ${sql.lit(index)} as "tableIndex", *
      from ${selectChanges(worldId, table, clauses)} page`;
  });
  return sql<RowChange>`
    select "table", version, "row" from (${sql.join(selections, sql` union all `)}) changes
    order by "tableIndex", version limit ${limit}`;
}

function insertJsonRows(table: string, rows: object[]) {
  return sql`insert into ${sql.table(table)}
    select * from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})`;
}

function upsertChanges(worldId: string, table: TableName, changes: RowChange[]) {
  const rows = changes.map(({ row, version }) => ({
    ...row,
    [getWorldIdColumn(table)]: worldId,
    version,
  }));
  return sql`${insertJsonRows(table, rows)}
    on conflict on constraint ${sql.id(`${table}_pkey`)} do update
    set (version, ${joinColumns(table)}) = (excluded.version, ${joinColumns(table, 'excluded.')})`;
}

/** One statement, because the world stays locked for the duration of every round trip. */
export function insertCommit(worldId: string, { head, changes, opRecords }: Commit) {
  const { seq, clock, version, token } = head;
  const changesByTable = Map.groupBy(changes, (change) => change.table);
  const writes = [
    sql`insert into commits values (${worldId}, ${version}, ${token})`,
    insertJsonRows(
      'ops',
      opRecords.map((record) => ({ ...record, worldId })),
    ),
    ...Array.from(changesByTable, ([table, rows]) => upsertChanges(worldId, table, rows)),
  ];
  return sql`
    with ${sql.join(writes.map((write, index) => sql`${sql.id(`write${index}`)} as (${write})`))}
    update "worldHeads" set seq = ${seq}, clock = ${clock}, version = ${version}, token = ${token}
    where "worldId" = ${worldId}`;
}
