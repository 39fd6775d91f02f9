import type { MaterialLine, Member, World } from '@village-planner/domain';
import type { Account } from '@village-planner/domain/wire';
import type { AccountRepository, AppleGrant, SessionRecord } from '../service/store.ts';
import type { TransactionConnection } from './connection.ts';

export function createAccountRepository({
  mode,
  runQuery,
}: TransactionConnection): AccountRepository {
  /** `source` names the selected table `selected`. */
  async function selectRows<Row>(source: string, values: unknown[]): Promise<Row[]> {
    const text = `select to_jsonb(selected) - 'version' as "row" from ${source}`;
    return (await runQuery<{ row: Row }>(text, values)).map(({ row }) => row);
  }

  return {
    async findAccount(userId) {
      const lockClause = mode === 'write' ? 'for update' : '';
      const text = `select "userId", "displayName" from accounts where "userId" = $1 ${lockClause}`;
      const [account] = await runQuery<Account>(text, [userId]);
      return account;
    },

    async saveAccount({ userId, displayName }) {
      await runQuery(
        `insert into accounts ("userId", "displayName") values ($1, $2)
         on conflict ("userId") do update set "displayName" = $2`,
        [userId, displayName],
      );
    },

    async deleteAccount(userId) {
      await runQuery('delete from accounts where "userId" = $1', [userId]);
    },

    async findSession(id) {
      const text = 'select id, "userId", generation, "expiresAt" from sessions where id = $1';
      const [session] = await runQuery<SessionRecord>(text, [id]);
      return session;
    },

    async saveSession({ id, userId, generation, expiresAt }) {
      await runQuery(
        `insert into sessions (id, "userId", generation, "expiresAt") values ($1, $2, $3, $4)
         on conflict (id) do update set generation = $3, "expiresAt" = $4`,
        [id, userId, generation, expiresAt],
      );
    },

    async deleteSession(id) {
      await runQuery('delete from sessions where id = $1', [id]);
    },

    listAppleGrants: (userId) =>
      runQuery<AppleGrant>(
        'select "clientId", "encryptedRefreshToken" from "appleGrants" where "userId" = $1',
        [userId],
      ),

    async saveAppleGrant(userId, { clientId, encryptedRefreshToken }) {
      await runQuery(
        `insert into "appleGrants" ("userId", "clientId", "encryptedRefreshToken")
         values ($1, $2, $3)
         on conflict ("userId", "clientId") do update set "encryptedRefreshToken" = $3`,
        [userId, clientId, encryptedRefreshToken],
      );
    },

    listMemberships: (userId) =>
      selectRows<Member>('members selected where "userId" = $1 order by "worldId"', [userId]),

    listWorlds: (userId) =>
      selectRows<World>(
        `members join worlds selected on selected.id = members."worldId"
         where "userId" = $1 and "leftAt" is null and not deleted order by "createdAt"`,
        [userId],
      ),

    findLines: (userId, lineId) =>
      selectRows<MaterialLine>(
        `members, lateral (
           select * from "materialLines" where "worldId" = members."worldId" and id = $2 limit 1
         ) selected
         where "userId" = $1 and "leftAt" is null`,
        [userId, lineId],
      ),
  };
}
