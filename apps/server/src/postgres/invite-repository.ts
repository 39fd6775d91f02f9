import type { Invite } from '@village-planner/domain/wire';
import type { InviteRepository } from '../service/store.ts';
import type { TransactionConnection } from './connection.ts';

export function createInviteRepository({ runQuery }: TransactionConnection): InviteRepository {
  return {
    async findInvite(code) {
      const [invite] = await runQuery<Invite>(
        'select code, "worldId", "createdBy", "expiresAt", revoked from invites where code = $1',
        [code],
      );
      return invite;
    },

    async insertInvite({ code, worldId, createdBy, expiresAt, revoked }) {
      const insertedRows = await runQuery(
        `insert into invites (code, "worldId", "createdBy", "expiresAt", revoked)
         values ($1, $2, $3, $4, $5) on conflict do nothing returning code`,
        [code, worldId, createdBy, expiresAt, revoked],
      );
      return insertedRows.length > 0;
    },
  };
}
