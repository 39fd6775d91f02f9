import { TABLE_NAMES } from '@village-planner/domain';
import { rowSchemas } from '@village-planner/domain/validation';
import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { dispatchOps } from '../dispatch.ts';
import { fetchQueryValue } from '../queries/live-query.ts';
import { observeWorldPercent, observeWorlds } from '../queries/worlds.ts';
import { readWorldSnapshot } from '../snapshots.ts';
import { openStore } from '../store.ts';
import { createNodeSqlConnection } from '../test-support/node-sql-connection.ts';
import { schema } from './schema.ts';

const LOCAL_WORLD_ID = '00000000-0000-4000-8000-000000000001';
const ALL_VERSIONS = Array.from({ length: schema.version }, (_, index) => index + 1);

async function openFixture(version) {
  const connection = createNodeSqlConnection();
  await connection.executeScript(
    readFileSync(`${import.meta.dirname}/fixtures/version-${version}.sql`, 'utf8'),
  );
  return { connection, store: await openStore(connection) };
}

function readTableLayouts(connection) {
  return connection.selectRows(
    `select object.name, part.name as columnName from sqlite_schema as object, pragma_table_info(object.name) as part
     union select object.name, part.name from sqlite_schema as object, pragma_index_info(object.name) as part`,
    [],
  );
}

describe.each(ALL_VERSIONS)('a database of format version %i', (version) => {
  test('migrates to the tables and indexes of a new database', async () => {
    const newConnection = createNodeSqlConnection();
    await openStore(newConnection);
    const { connection } = await openFixture(version);
    expect(await readTableLayouts(connection)).toEqual(await readTableLayouts(newConnection));
  });

  test.each(TABLE_NAMES)('holds valid %s', async (table) => {
    const { store } = await openFixture(version);
    const rows = await store.tables[table].queryRows();
    expect(rowSchemas[table].array().atLeastLength(1).assert(rows)).toEqual(rows);
  });

  test('shows its local and its shared world', async () => {
    const { store } = await openFixture(version);
    const worlds = await fetchQueryValue(observeWorlds(store));
    expect(worlds.map(({ name }) => name)).toEqual(['Aldea ñandú', 'Shared village']);
  });

  test("keeps a world's content", async () => {
    const { store } = await openFixture(version);
    expect(
      await store.write((transaction) => readWorldSnapshot(transaction, LOCAL_WORLD_ID)),
    ).toMatchObject({
      lists: [{ name: 'Town hall' }],
      materialLines: [{ have: 74, target: 72, note: 'Top chest', claimedBy: 'local' }],
      taskLines: [{ title: 'Light the mine', done: true }],
      stocks: [{ have: 500 }],
      planChoices: [{ choice: 'gather' }],
      activityEvents: { length: 5 },
    });
  });

  test.each([
    ['favorites', { id: 'create:cogwheel' }],
    ['settings', { language: 'es' }],
    ['outbox', { status: 'pending', op: { kind: 'line.add', args: { amount: 3 } } }],
  ])('keeps its %s', async (table, expectedRow) => {
    const { store } = await openFixture(version);
    expect(await store.tables[table].queryRows()).toMatchObject([expectedRow]);
  });

  test('can undo a stored entry', async () => {
    const { store } = await openFixture(version);
    const entries = await store.tables.counterEntries.queryRows();
    const { opId } = entries.find(({ amount }) => amount === 64);
    await dispatchOps(store, LOCAL_WORLD_ID, [{ kind: 'undo', args: { opId } }]);
    expect(await fetchQueryValue(observeWorldPercent(store, LOCAL_WORLD_ID))).toBe(15);
  });
});
