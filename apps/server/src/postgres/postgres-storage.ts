import { Pool } from 'pg';
import type { Storage } from '../storage.ts';
import { createClientConfig } from './connection.ts';
import { migrateDatabase } from './migrate.ts';
import { NotificationChannel } from './notification-channel.ts';
import { createPostgresStore } from './postgres-store.ts';

export const DEFAULT_POOL_SIZE = 16;

/**
 * An `error` event with no listener would end the process. The same error also rejects the client's
 * pending query, and the pool discards the client.
 */
function ignoreConnectionError(): void {}

/** Migrates the database and connects to it. */
export async function openPostgresStorage(
  databaseUrl: string,
  poolSize = DEFAULT_POOL_SIZE,
): Promise<Storage> {
  await migrateDatabase(databaseUrl);
  const clientConfig = createClientConfig(databaseUrl);
  const notifications = new NotificationChannel(clientConfig);
  await notifications.connect();

  const pool = new Pool({ ...clientConfig, max: poolSize, idleTimeoutMillis: 300_000 });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    store: createPostgresStore(pool),
    notifications,
    isReady: () =>
      pool.query('select').then(
        () => notifications.isConnected,
        () => false,
      ),
    async close() {
      await pool.end();
      await notifications.close();
    },
  };
}
