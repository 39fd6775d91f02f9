import type { Pool, PoolClient } from 'pg';
import type { Store, Transaction } from '../service/store.ts';
import { createAccountRepository } from './account-repository.ts';
import { createDatabaseUnavailableError, runStatement, type RunQuery } from './connection.ts';
import { createInviteRepository } from './invite-repository.ts';
import { createTemporaryRepository } from './temporary-repository.ts';
import { createWorldRepository } from './world-repository.ts';

const BEGIN_STATEMENTS = {
  read: 'begin isolation level repeatable read read only',
  write: 'begin isolation level read committed',
};

async function acquireClient(pool: Pool): Promise<PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    throw createDatabaseUnavailableError(error);
  }
}

function createTransaction(runQuery: RunQuery, mode: 'read' | 'write'): Transaction {
  return {
    accounts: createAccountRepository(runQuery, mode),
    invites: createInviteRepository(runQuery),
    temporary: createTemporaryRepository(runQuery),
    getWorld: (worldId) => createWorldRepository(runQuery, mode, worldId),
  };
}

export function createPostgresStore(pool: Pool): Store {
  return {
    async runTransaction(mode, action) {
      const client = await acquireClient(pool);
      let isOpen = true;
      // After a failure, `action` may still be running while another request uses `client`.
      const runQuery: RunQuery = (text, values) =>
        isOpen
          ? runStatement(client, text, values)
          : Promise.reject(new Error('The transaction has ended.'));

      let isClientBroken = false;
      try {
        const [, result] = await Promise.all([
          runQuery(BEGIN_STATEMENTS[mode]),
          action(createTransaction(runQuery, mode)),
        ]);
        isOpen = false;
        await runStatement(client, 'commit');
        return result;
      } catch (error) {
        isOpen = false;
        await runStatement(client, 'rollback').catch(() => (isClientBroken = true));
        throw error;
      } finally {
        client.release(isClientBroken);
      }
    },
  };
}
