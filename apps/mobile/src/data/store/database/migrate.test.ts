import {
  addColumns,
  schemaMigrations,
  unsafeExecuteSql,
} from '@nozbe/watermelondb/Schema/migrations/index.js';
import { expect, test } from 'vitest';
import { openStore } from '../store.ts';
import { createTestStore } from '../test-support/test-store.ts';
import { migrateDatabase } from './migrate.ts';
import { migrations, schema } from './schema.ts';

const nextSchema = { ...schema, version: schema.version + 1 };
const createMigrations = (...steps) =>
  schemaMigrations({ migrations: [{ toVersion: nextSchema.version, steps }] });

test('a migration keeps the rows', async () => {
  const { connection } = await createTestStore();
  const step = addColumns({ table: 'lists', columns: [{ name: 'color', type: 'string' }] });
  await migrateDatabase(connection, nextSchema, createMigrations(step));
  expect(await connection.selectRows('select color from lists', [])).toEqual([{ color: '' }]);
});

test('a missing migration throws and keeps the data', async () => {
  const { connection, fetchLine } = await createTestStore();
  await expect(migrateDatabase(connection, nextSchema, migrations)).rejects.toThrow('No migration');
  expect((await fetchLine(await openStore(connection))).target).toBe(72);
});

test('a failing migration is rolled back', async () => {
  const { connection, fetchLine } = await createTestStore();
  const step = unsafeExecuteSql('delete from materialLines; select * from missing_table;');
  await expect(migrateDatabase(connection, nextSchema, createMigrations(step))).rejects.toThrow(
    'missing_table',
  );
  expect((await fetchLine(await openStore(connection))).target).toBe(72);
});

test("a newer app's database is refused and kept", async () => {
  const { connection, fetchLine } = await createTestStore();
  await connection.executeScript('pragma user_version = 99');
  await expect(openStore(connection)).rejects.toThrow('version 99');
  expect((await fetchLine()).target).toBe(72);
});
