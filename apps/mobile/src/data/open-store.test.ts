import { mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { expect, onTestFinished, test } from 'vitest';
import { openStore } from './open-store.ts';
import { createNodeSqlConnection } from './store/test-support/node-sql-connection.ts';
import { createTestStore } from './store/test-support/test-store.ts';

test("a newer app's database is refused and kept", async () => {
  const { connection } = await createTestStore();
  await connection.executeScript('pragma user_version = 99');
  await expect(openStore(connection)).rejects.toThrow('No migration from database version 99');
  expect(await connection.selectRows('select target from materialLines', [])).toEqual([
    { target: 72 },
  ]);
});

test('the write-ahead log shrinks after a large transaction', async () => {
  const directory = mkdtempSync(join(tmpdir(), 'open-store-'));
  const database = new DatabaseSync(join(directory, 'test.db'));
  onTestFinished(() => {
    database.close();
    rmSync(directory, { recursive: true });
  });
  const { dispatch } = await createTestStore(createNodeSqlConnection(database));
  database.exec('create table large as select zeroblob(20000000)');
  await dispatch('line.collect', { amount: 1 });
  expect(statSync(join(directory, 'test.db-wal')).size).toBeLessThan(10_000_000);
});
