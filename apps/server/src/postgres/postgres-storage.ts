import { sql } from 'kysely';
import type { Storage } from '../storage.ts';
import { connectDatabase, createClientConfig } from './connection.ts';
import { migrateDatabase } from './migrate.ts';
import { NotificationChannel } from './notification-channel.ts';
import { createPostgresStore } from './postgres-store.ts';

export const DEFAULT_POOL_SIZE = 16;

/** Migrates the database and connects to it. */
export async function openPostgresStorage(
  databaseUrl: string,
  poolSize = DEFAULT_POOL_SIZE,
): Promise<Storage> {
  await migrateDatabase(databaseUrl);
  const clientConfig = createClientConfig(databaseUrl);
  const notifications = new NotificationChannel(clientConfig);
  await notifications.connect();
  const database = connectDatabase(clientConfig, poolSize);

  return {
    store: createPostgresStore(database),
    notifications,
    isReady: () =>
      sql`select`.execute(database).then(
        () => notifications.isConnected,
        () => false,
      ),
    async close() {
      await database.destroy();
      await notifications.close();
    },
  };
}
