import { Kysely, PostgresDialect } from 'kysely';
import { Migrator } from 'kysely/migration';
import { Pool } from 'pg';
import { CONNECTION_TIMEOUT_MS } from './connection.ts';
import { initialMigration } from './migrations/001-initial.ts';
import { storageAndJobsMigration } from './migrations/002-storage-and-jobs.ts';

/** Never edit a released migration; add one. */
const MIGRATIONS = {
  '001-initial': initialMigration,
  '002-storage-and-jobs': storageAndJobsMigration,
};

/** Kysely holds an advisory lock while it migrates, so instances may start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  const database = new Kysely({ dialect: new PostgresDialect({ pool }) });
  try {
    const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
    const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
    if (error) throw error as Error;
  } finally {
    await database.destroy();
  }
}
