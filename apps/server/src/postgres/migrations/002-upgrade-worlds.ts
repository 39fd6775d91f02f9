import { randomBytes } from 'node:crypto';
import {
  upgradeWorld,
  type ActivityEventV1,
  type CounterEntryV1,
  type WorldStateV1,
} from '@village-planner/domain/upgrade';
import { sql, type QueryExecutorProvider as Database, type RawBuilder } from 'kysely';

const PAGE_ROW_COUNT = 2_000;

interface VersionedRow<Row> {
  version: number;
  row: Row;
}

/** `query` selects one JSON column, named `value`. */
async function selectValues<Value>(database: Database, query: RawBuilder<{ value: Value }>) {
  return (await query.execute(database)).rows.map(({ value }) => value);
}

async function insertRows(database: Database, table: string, rows: object[]): Promise<void> {
  for (let index = 0; index < rows.length; index += PAGE_ROW_COUNT) {
    const json = JSON.stringify(rows.slice(index, index + PAGE_ROW_COUNT));
    await sql`insert into ${sql.table(table)}
      select * from json_populate_recordset(null::${sql.table(table)}, ${json})`.execute(database);
  }
}

/** Deletes the world's state rows and returns them. */
async function takeState(database: Database, worldId: string): Promise<WorldStateV1> {
  const takeRows = <Row>(table: string, worldIdColumn = 'worldId') =>
    selectValues<Row>(
      database,
      sql`delete from ${sql.table(table)} stored where ${sql.ref(worldIdColumn)} = ${worldId}
        returning to_jsonb(stored) - 'version' as value`,
    );
  const [world] = await takeRows<WorldStateV1['world']>('worlds', 'id');
  if (!world) throw new Error(`worldId ${worldId} has a head and no row in worlds.`);
  return {
    world,
    members: await takeRows('members'),
    lists: await takeRows('lists'),
    materialLines: await takeRows('materialLines'),
    taskLines: await takeRows('taskLines'),
    stocks: await takeRows('stocks'),
    planChoices: await takeRows('planChoices'),
    taskEvents: await selectValues<ActivityEventV1>(
      database,
      sql`select to_jsonb(stored) - 'version' as value from "activityEventsV1" stored
        where "worldId" = ${worldId} and type = 'taskDone'`,
    ),
  };
}

async function* readPages<Row>(database: Database, table: string, worldId: string) {
  let lastVersion: number | undefined = 0;
  while (lastVersion !== undefined) {
    const page: VersionedRow<Row>[] = await selectValues<VersionedRow<Row>>(
      database,
      sql`select json_build_object('version', version, 'row', to_jsonb(page) - 'version') as value
        from (
          select * from ${sql.table(table)}
          where "worldId" = ${worldId} and version > 0 and version > ${lastVersion}
          order by version limit ${PAGE_ROW_COUNT}
        ) page order by version`,
    );
    yield page;
    lastVersion = page[PAGE_ROW_COUNT - 1]?.version;
  }
}

/**
 * Each device upgrades its own copy, which may be stale. State rows and task events depend on other
 * rows, so they get new versions and replace the device's. The other history keeps its versions.
 */
async function upgradeStoredWorld(database: Database, worldId: string, headVersion: number) {
  let lastVersion = headVersion;
  const { rows, upgradeEntry, upgradeEvent } = upgradeWorld(await takeState(database, worldId));
  for (const [table, tableRows] of Object.entries(rows)) {
    const versionedRows = tableRows.map((row) => ({ ...row, version: ++lastVersion }));
    await insertRows(database, table, versionedRows);
  }
  for await (const page of readPages<CounterEntryV1>(database, 'counterEntriesV1', worldId)) {
    const entries = page.flatMap(({ row, version }) => {
      const entry = upgradeEntry(row);
      return entry ? { ...entry, version } : [];
    });
    await insertRows(database, 'counterEntries', entries);
  }
  for await (const page of readPages<ActivityEventV1>(database, 'activityEventsV1', worldId)) {
    const events = page.map(({ row, version }) => ({
      ...upgradeEvent(row),
      version: row.type === 'taskDone' ? ++lastVersion : version,
    }));
    await insertRows(database, 'activityEvents', events);
  }

  const token = randomBytes(9).toString('base64url');
  await insertRows(database, 'commits', [{ worldId, version: lastVersion, token }]);
  await sql`update "worldHeads" set version = ${lastVersion}, token = ${token}
    where "worldId" = ${worldId}`.execute(database);
}

/** Holds one world's state and one page of its history in memory at a time. */
export async function upgradeWorlds(database: Database): Promise<void> {
  const heads = await selectValues<{ worldId: string; version: number }>(
    database,
    sql`select json_build_object('worldId', "worldId", 'version', version) as value
      from "worldHeads"`,
  );
  for (const { worldId, version } of heads) await upgradeStoredWorld(database, worldId, version);
}
