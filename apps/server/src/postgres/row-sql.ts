import { mapTables, TABLE_NAMES, type TableName } from '@village-planner/domain';
import { rowSchemas } from '@village-planner/domain/validation';

// SQL for the tables that devices receive. Each has one column per field of its row type, plus
// `version`. Rows travel as JSON in both directions. In every statement, $1 is the world id.

const COLUMNS = mapTables((table) => rowSchemas[table].props.map(({ key }) => `"${key}"`));

export function getWorldIdColumn(table: string): string {
  return table === 'worlds' ? '"id"' : '"worldId"';
}

/** Selects the world's rows as `RowChange` objects. The caller may append `and …`. */
export const SELECT_ROWS = mapTables(
  (table) => `
    select '${table}' as "table", version,
      (select to_json(fields) from (select ${COLUMNS[table].join(', ')}) fields) as "row"
    from "${table}" where ${getWorldIdColumn(table)} = $1`,
);

/** $2 is the limit, followed by one version for each table. `version > 0` selects the index. */
export const LIST_CHANGES = `
  select "table", version, "row" from (${TABLE_NAMES.map(
    (table, index) => `
      select ${index} as "tableIndex", *
      from (
        ${SELECT_ROWS[table]} and version > 0 and version > $${index + 3} order by version limit $2
      ) page`,
  ).join(' union all ')}
  ) changes order by "tableIndex", version limit $2`;

function cacheByTables(createSql: (tables: TableName[]) => string) {
  const statementsByKey = new Map<string, string>();
  return (tables: TableName[]): string => {
    const key = tables.join();
    const statement = statementsByKey.get(key) ?? createSql(tables);
    statementsByKey.set(key, statement);
    return statement;
  };
}

/** From $2 on, each of `tables` takes an array of ids. */
export const getFetchRowsSql = cacheByTables((tables) =>
  tables
    .map((table, index) => {
      const idType = table === 'counterEntries' ? 'text' : 'uuid';
      return `
        select found.* from unnest($${index + 2}::${idType}[]) "requestedId",
          lateral (${SELECT_ROWS[table]} and id = "requestedId" limit 1) found`;
    })
    .join(' union all '),
);

function createUpsertSql(table: TableName, parameter: string): string {
  const worldIdColumn = getWorldIdColumn(table);
  const columns = [...COLUMNS[table], 'version'];
  const values = columns.map((column) => (column === worldIdColumn ? '$1' : column));
  const assignments = columns
    .filter((column) => column !== worldIdColumn && column !== '"id"')
    .map((column) => `${column} = excluded.${column}`);
  return `
    insert into "${table}" (${columns.join(', ')})
    select ${values.join(', ')} from json_populate_recordset(null::"${table}", ${parameter})
    on conflict on constraint "${table}_pkey" do update set ${assignments.join(', ')}`;
}

/** $2 to $6 are seq, clock, version, token and op records. Then each of `tables` takes its rows. */
export const getSaveCommitSql = cacheByTables((tables) => {
  const upserts = tables.map(
    (table, index) => `"${table}Upsert" as (${createUpsertSql(table, `$${index + 7}`)}),`,
  );
  return `
    with "commitInsert" as (insert into commits values ($1, $4, $5)),
    ${upserts.join('')}
    "opsInsert" as (
      insert into ops ("worldId", "opId", "actorId", seq, at, outcome)
      select $1, "opId", "actorId", seq, at, outcome from json_populate_recordset(null::ops, $6)
    )
    update "worldHeads" set seq = $2, clock = $3, version = $4, token = $5 where "worldId" = $1`;
});
