import type { Pool, PoolClient } from 'pg';
import type { Store, Transaction } from '../service/store.ts';
import { createAccountRepository } from './account-repository.ts';
import {
  createDatabaseUnavailableError,
  runStatement,
  type RunQuery,
  type TransactionConnection,
} from './connection.ts';
import { createInviteRepository } from './invite-repository.ts';
import { createTemporaryRepository } from './temporary-repository.ts';
import { createTransactionGrouper } from './transaction-grouping.ts';
import { createWorldRepository } from './world-repository.ts';

const BEGIN_STATEMENTS = {
  read: 'begin isolation level repeatable read read only',
  write: 'begin isolation level read committed',
  // One world that another instance keeps locked must not stall the others in the group.
  sharedWrite: "begin isolation level read committed; set local lock_timeout = '250ms'",
};

async function acquireClient(pool: Pool): Promise<PoolClient> {
  try {
    return await pool.connect();
  } catch (error) {
    throw createDatabaseUnavailableError(error);
  }
}

function createTransaction(connection: TransactionConnection): Transaction {
  return {
    accounts: createAccountRepository(connection),
    invites: createInviteRepository(connection),
    temporary: createTemporaryRepository(connection),
    getWorld: (worldId) => createWorldRepository(connection, worldId),
  };
}

async function runTransaction<Result>(
  pool: Pool,
  kind: keyof typeof BEGIN_STATEMENTS,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const mode = kind === 'read' ? 'read' : 'write';
  const client = await acquireClient(pool);
  const pendingWrites: Promise<unknown>[] = [];
  const writeErrors: unknown[] = [];
  let isOpen = true;
  let isClientBroken = false;

  // After a failure, `action` may still be running while another request uses `client`.
  const runQuery: RunQuery = (text, values) =>
    isOpen
      ? runStatement(client, text, values)
      : Promise.reject(new Error('The transaction has ended.'));
  const enqueueWrite = (text: string, values: unknown[]) => {
    const write = runQuery(text, values);
    write.catch((error: unknown) => writeErrors.push(error));
    pendingWrites.push(write);
  };

  try {
    const [, result] = await Promise.all([
      runQuery(BEGIN_STATEMENTS[kind]),
      action(createTransaction({ mode, runQuery, enqueueWrite })),
    ]);
    await Promise.all([...pendingWrites, runQuery('commit')]);
    return result;
  } catch (error) {
    isOpen = false;
    await runStatement(client, 'rollback').catch(() => (isClientBroken = true));
    // Every statement after a failed write fails too, with a less informative error.
    throw writeErrors[0] ?? error;
  } finally {
    isOpen = false;
    client.release(isClientBroken);
  }
}

export function createPostgresStore(pool: Pool): Store {
  return {
    runTransaction: (mode, action) => runTransaction(pool, mode, action),
    runSmallWorldWrite: createTransactionGrouper({
      runAlone: (action) => runTransaction(pool, 'write', action),
      runShared: (action) => runTransaction(pool, 'sharedWrite', action),
    }),
  };
}
