import type { AppSchema } from '@nozbe/watermelondb';
import {
  encodeMigrationSteps,
  encodeSchema,
} from '@nozbe/watermelondb/adapters/sqlite/encodeSchema/index.js';
import type { SchemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { executeTransaction, type SqlConnection } from './sql-connection.ts';

function encodeUpgrade(
  storedVersion: number,
  schema: AppSchema,
  migrations: SchemaMigrations,
): string {
  if (storedVersion === 0) return encodeSchema(schema);
  const pendingMigrations = migrations.sortedMigrations.filter(
    ({ toVersion }) => toVersion > storedVersion,
  );
  if (pendingMigrations.length !== schema.version - storedVersion) {
    throw new Error(
      `No migration from database version ${storedVersion} to version ${schema.version}.`,
    );
  }
  return encodeMigrationSteps(pendingMigrations.flatMap(({ steps }) => steps));
}

/** Creates or upgrades the schema in one transaction. On any failure the data is left unchanged. */
export async function migrateDatabase(
  connection: SqlConnection,
  schema: AppSchema,
  migrations: SchemaMigrations,
): Promise<void> {
  const [versionRow] = await connection.selectRows('pragma user_version', []);
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion === schema.version) return;
  const sql = encodeUpgrade(storedVersion, schema, migrations);
  await executeTransaction(connection, `${sql} pragma user_version = ${schema.version}`);
}
