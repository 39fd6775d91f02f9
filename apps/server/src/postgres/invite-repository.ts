import type { InviteRepository } from '../service/store.ts';
import type { Database } from './schema.ts';

export function createInviteRepository(database: Database): InviteRepository {
  return {
    findInvite: (code) =>
      database.selectFrom('invites').selectAll().where('code', '=', code).executeTakeFirst(),

    async insertInvite(invite) {
      const { numInsertedOrUpdatedRows } = await database
        .insertInto('invites')
        .values(invite)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirst();
      return numInsertedOrUpdatedRows === 1n;
    },
  };
}
