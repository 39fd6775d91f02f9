import type { Store } from '../service/store.ts';
import { createAccountRepository } from './account-repository.ts';
import { createInviteRepository } from './invite-repository.ts';
import type { Database } from './schema.ts';
import { createTemporaryRepository } from './temporary-repository.ts';
import { createWorldRepository } from './world-repository.ts';

export function createPostgresStore(database: Database): Store {
  const transactionBuilders = {
    read: database.transaction().setIsolationLevel('repeatable read').setAccessMode('read only'),
    write: database.transaction().setIsolationLevel('read committed'),
  };
  return {
    runTransaction: (mode, action) =>
      transactionBuilders[mode].execute((transaction) =>
        action({
          accounts: createAccountRepository(transaction, mode),
          invites: createInviteRepository(transaction),
          temporary: createTemporaryRepository(transaction),
          getWorld: (worldId) => createWorldRepository(transaction, mode, worldId),
        }),
      ),

    async hasSession(id) {
      const query = database.selectFrom('sessions').select('id').where('id', '=', id);
      return (await query.executeTakeFirst()) !== undefined;
    },
  };
}
