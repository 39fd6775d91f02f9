import type { AccountRepository, TransactionMode } from '../service/store.ts';
import { ROW_COLUMNS } from './row-sql.ts';
import type { Database } from './schema.ts';

export function createAccountRepository(
  database: Database,
  mode: TransactionMode,
): AccountRepository {
  function findAccountBy(column: 'userId' | 'appleKey', value: string) {
    return database
      .selectFrom('accounts')
      .select(['userId', 'displayName'])
      .where(column, '=', value)
      .$if(mode === 'write', (query) => query.forUpdate())
      .executeTakeFirst();
  }

  function selectJoinedWorldIds(userId: string) {
    return database
      .selectFrom('members')
      .select('worldId')
      .where('userId', '=', userId)
      .where('leftAt', 'is', null);
  }

  return {
    findAccount: (userId) => findAccountBy('userId', userId),
    findAppleAccount: (appleKey) => findAccountBy('appleKey', appleKey),

    async insertAccount(account, appleKey) {
      await database
        .insertInto('accounts')
        .values({ ...account, appleKey })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    },

    async renameAccount(userId, displayName) {
      await database
        .updateTable('accounts')
        .set({ displayName })
        .where('userId', '=', userId)
        .execute();
    },

    async deleteAccount(userId) {
      await database.deleteFrom('accounts').where('userId', '=', userId).execute();
    },

    findSession: (id) =>
      database.selectFrom('sessions').selectAll().where('id', '=', id).executeTakeFirst(),

    async saveSession(session) {
      await database
        .insertInto('sessions')
        .values(session)
        .onConflict((conflict) => conflict.column('id').doUpdateSet(session))
        .execute();
    },

    async deleteSession(id) {
      await database.deleteFrom('sessions').where('id', '=', id).execute();
    },

    async deleteSessionsCreatedBefore(userId, time) {
      await database
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('createdAt', '<', time)
        .execute();
    },

    listAppleGrants: (userId) =>
      database
        .selectFrom('appleGrants')
        .select(['clientId', 'encryptedRefreshToken'])
        .where('userId', '=', userId)
        .execute(),

    async saveAppleGrant(userId, grant) {
      await database
        .insertInto('appleGrants')
        .values({ ...grant, userId })
        .onConflict((conflict) => conflict.columns(['userId', 'clientId']).doUpdateSet(grant))
        .execute();
    },

    listMemberships: (userId) =>
      database
        .selectFrom('members')
        .select(ROW_COLUMNS.members)
        .where('userId', '=', userId)
        .orderBy('worldId')
        .execute(),

    listWorlds: (userId) =>
      database
        .selectFrom('worlds')
        .select(ROW_COLUMNS.worlds)
        .where('id', 'in', selectJoinedWorldIds(userId))
        .where('deleted', '=', false)
        .orderBy('createdAt')
        .execute(),

    findLines: (userId, lineId) =>
      database
        .selectFrom('materialLines')
        .select(ROW_COLUMNS.materialLines)
        .where('worldId', 'in', selectJoinedWorldIds(userId))
        .where('id', '=', lineId)
        .execute(),
  };
}
