import { TABLE_NAMES } from '@village-planner/domain';
import { isValidOp, rowSchemas } from '@village-planner/domain/validation';
import { readFileSync } from 'node:fs';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { Device } from '../../../../../dev/simulation/device.ts';
import { Sandbox } from '../../../../../dev/simulation/sandbox.ts';
import { openStore } from '../open-store.ts';
import { dispatchOps } from '../store/dispatch.ts';
import { observeWorldPercent } from '../store/queries/lists.ts';
import { fetchQueryValue } from '../store/queries/live-query.ts';
import { fetchSettings } from '../store/queries/settings.ts';
import { observeWorlds } from '../store/queries/worlds.ts';
import { createNodeSqlConnection } from '../store/test-support/node-sql-connection.ts';

const readFixture = (name) => readFileSync(`${import.meta.dirname}/fixtures/${name}.sql`, 'utf8');

async function loadFixture(name) {
  const connection = createNodeSqlConnection();
  await connection.executeScript(readFixture(name));
  return connection;
}

async function openWorld(fixtureName, worldName) {
  const store = await openStore(await loadFixture(fixtureName));
  const [world] = await store.tables.worlds.fetchRows({ name: worldName });
  const fetchRows = (table, filter = {}) =>
    store.tables[table].fetchRows({ worldId: world.id, ...filter });
  return { store, world, fetchRows };
}

const readSchema = (connection) =>
  connection.selectRows('select name, sql from sqlite_schema order by name', []);

describe.each(['version-1', 'version-1-accounts', 'version-2'])('the fixture %s', (name) => {
  test('gets the tables and indexes of a new database', async () => {
    const connections = [createNodeSqlConnection(), await loadFixture(name)];
    for (const connection of connections) await openStore(connection);
    expect(await readSchema(connections[1])).toEqual(await readSchema(connections[0]));
  });

  test.each(TABLE_NAMES)('holds valid %s', async (table) => {
    const rows = await (await openStore(await loadFixture(name))).tables[table].fetchRows();
    expect(rowSchemas[table].array().assert(rows)).toEqual(rows);
  });

  test('holds only valid ops', async () => {
    const entries = await (await openStore(await loadFixture(name))).tables.outbox.fetchRows();
    expect(entries.filter(({ op }) => !isValidOp(op))).toEqual([]);
  });
});

describe.each(['version-1', 'version-1-accounts'])('the upgraded fixture %s', (name) => {
  test.each([
    'worlds',
    'members',
    'lists',
    'materialLines',
    'taskLines',
    'activityEvents',
    'outbox',
    'replicas',
  ])('keeps every row of %s', async (table) => {
    const connection = await loadFixture(name);
    // The event of a queued tick is predicted again, under the id that the server will give it.
    const condition =
      table === 'activityEvents'
        ? `not (type = 'taskDone' and id in (select id from outbox))`
        : 'true';
    const idsBefore = await connection.selectRows(`select id from ${table} where ${condition}`, []);
    await openStore(connection);
    expect(await connection.selectRows(`select id from ${table}`, [])).toEqual(
      expect.arrayContaining(idsBefore),
    );
  });

  test('shows the same progress for each list', async () => {
    const connection = await loadFixture(name);
    const records = await connection.selectRows('select data from listTotals order by id', []);
    const { tables } = await openStore(connection);
    expect(await tables.listTotals.selectRows('order by id', [])).toEqual(
      records.map(({ data }) => JSON.parse(data)),
    );
  });

  test('is unchanged after an upgrade that fails at its end', async () => {
    const connection = await loadFixture(name);
    const schemaBefore = await readSchema(connection);
    const { executeScript } = connection;
    vi.spyOn(connection, 'executeScript').mockImplementation((sql) =>
      executeScript(sql.replace(/commit$/, 'select * from missing_table')),
    );
    await expect(openStore(connection)).rejects.toThrow('missing_table');
    expect(await readSchema(connection)).toEqual(schemaBefore);
    expect(await connection.selectRows('pragma user_version', [])).toEqual([{ user_version: 1 }]);
  });
});

describe('a version 2 database', () => {
  test('has rows in every table', async () => {
    const { tables } = await openStore(await loadFixture('version-2'));
    for (const [name, table] of Object.entries(tables)) {
      expect(await table.fetchRows(), name).not.toEqual([]);
    }
  });

  test('can undo a synced entry from behind a queued one', async () => {
    const { store, world, fetchRows } = await openWorld('version-2', 'Survival');
    const [{ opId }] = await fetchRows('counterEntries', { rise: 16 });
    await dispatchOps(store, world.id, [{ kind: 'undo', args: { opId } }]);
    expect(await fetchRows('materialLines')).toMatchObject([{ target: 72, have: 20 }]);
  });
});

describe('a local world', () => {
  test('keeps its content, with its claim as a job', async () => {
    const { fetchRows } = await openWorld('version-1', 'Aldea ñandú');
    expect(
      await Promise.all(
        ['materialLines', 'taskLines', 'planChoices', 'jobs'].map((table) => fetchRows(table)),
      ),
    ).toMatchObject([
      [{ have: 74, target: 72, note: 'Top chest' }],
      [{ title: 'Light the mine', done: true }],
      [{ choice: 'gather' }],
      [{ itemId: 'minecraft:quartz', memberId: 'local', released: false }],
    ]);
  });

  test('has the stock of its undeleted lists in Storage', async () => {
    const { fetchRows } = await openWorld('version-1-accounts', 'Local');
    expect(await fetchRows('storageItems')).toMatchObject([
      { itemId: 'minecraft:cobblestone', have: 80 },
    ]);
  });

  test('can undo a stored entry', async () => {
    const { store, world, fetchRows } = await openWorld('version-1', 'Aldea ñandú');
    const [{ opId }] = await fetchRows('counterEntries', { rise: 64 });
    await dispatchOps(store, world.id, [{ kind: 'undo', args: { opId } }]);
    expect(await fetchQueryValue(observeWorldPercent(store, world.id))).toBe(15);
  });
});

test('the settings, favorites, notices and visible worlds stay', async () => {
  const { store } = await openWorld('version-1', 'Aldea ñandú');
  expect(await fetchSettings(store)).toMatchObject({ language: 'es' });
  expect(await store.tables.favorites.fetchRows()).toMatchObject([{ id: 'create:cogwheel' }]);
  expect(await store.tables.detachNotices.fetchRows()).toMatchObject([
    { reason: 'membershipEnded' },
  ]);
  expect(await fetchQueryValue(observeWorlds(store))).toMatchObject([
    { name: 'Aldea ñandú' },
    { name: 'Shared village' },
  ]);
});

describe('a shared world', () => {
  test('still shows the effects of its queued ops', async () => {
    const { world, fetchRows } = await openWorld('version-1-accounts', 'Synced');
    expect(world.enabledPacks).toEqual(['minecraft', 'create', 'mekanism']);
    expect(await fetchRows('storageItems')).toMatchObject([{ have: 100 }]);
    expect(await fetchRows('jobs', { released: false })).toMatchObject([
      { itemId: 'minecraft:quartz' },
    ]);
  });

  test("keeps the server's amount in Storage apart from the predicted one", async () => {
    const { fetchRows } = await openWorld('version-1-accounts', 'Synced');
    expect(await fetchRows('confirmedRows', { table: 'storageItems' })).toMatchObject([
      { row: { have: 40 } },
    ]);
  });

  test('has each "set stock" of each account as the difference that it made', async () => {
    const { fetchRows } = await openWorld('version-1-accounts', 'Synced');
    const entries = (await fetchRows('outbox')).sort(
      (left, right) => left.position - right.position,
    );
    const adjustments = entries.filter(({ op }) => op.kind === 'storage.adjust');
    expect(adjustments.map(({ status, op }) => [status, op.args.delta])).toEqual([
      ['acknowledged', 40],
      ['pending', -15],
      ['pending', 60],
    ]);
  });

  test('finishes its first share, and sends the op queued behind it once', async () => {
    const sandbox = new Sandbox(2);
    const device = new Device(sandbox);
    onTestFinished(() => device.dispose());
    const { store, world } = await openWorld('version-1-accounts', 'Uploading');
    const { account } = await sandbox.backend.signIn('Owner');
    const { accountId } = await fetchSettings(store);
    device.database.exec(readFixture('version-1-accounts').replaceAll(accountId, account.userId));

    await device.launchApp();
    await device.signIn('Owner');
    await sandbox.scheduler.advanceTime(10_000);

    expect(sandbox.backend.getRows(world.id)).toMatchObject({
      materialLines: [{ have: 15 }],
      storageItems: [{ have: 9 }],
    });
  });
});
