import { sql } from 'kysely';
import type { TemporaryRepository } from '../service/store.ts';
import type { Database } from './schema.ts';

const EXPIRING_TABLES = ['tickets', 'attempts', 'snapshotChunks', 'sessions', 'invites'] as const;

export function createTemporaryRepository(database: Database): TemporaryRepository {
  return {
    async saveTicket(key, value, expiresAt) {
      await database.insertInto('tickets').values({ key, value, expiresAt }).execute();
    },

    async takeTicket(key, now) {
      const ticket = await database
        .deleteFrom('tickets')
        .where('key', '=', key)
        .where('expiresAt', '>', now)
        .returning('value')
        .executeTakeFirst();
      return ticket?.value;
    },

    incrementAttempts(key, now, expiresAt) {
      const isLive = sql`attempts."expiresAt" > ${now}`;
      return database
        .insertInto('attempts')
        .values({ key, count: 1, expiresAt })
        .onConflict((conflict) =>
          conflict.column('key').doUpdateSet({
            count: sql`case when ${isLive} then attempts.count + 1 else 1 end`,
            expiresAt: sql`case when ${isLive} then attempts."expiresAt" else ${expiresAt} end`,
          }),
        )
        .returning(['count', 'expiresAt'])
        .executeTakeFirstOrThrow();
    },

    async decrementAttempts(key) {
      await database
        .updateTable('attempts')
        .set({ count: sql`count - 1` })
        .where('key', '=', key)
        .execute();
    },

    async saveChunk(key, chunkIndex, content, expiresAt) {
      await database
        .insertInto('snapshotChunks')
        .values({ ...key, chunkIndex, content, expiresAt })
        .onConflict((conflict) =>
          conflict
            .constraint('snapshotChunks_pkey')
            .doUpdateSet({ content: sql`excluded.content`, expiresAt }),
        )
        .execute();
    },

    async listChunkIndexes(key) {
      const chunks = await database
        .selectFrom('snapshotChunks')
        .select('chunkIndex')
        .where((expression) => expression.and(key))
        .execute();
      return chunks.map((chunk) => chunk.chunkIndex);
    },

    listUploads: (userId, now) =>
      database
        .selectFrom('snapshotChunks')
        .select(['userId', 'worldId', 'uploadId'])
        .distinct()
        .where('userId', '=', userId)
        .where('expiresAt', '>', now)
        .execute(),

    async takeChunk(key, chunkIndex) {
      const chunk = await database
        .deleteFrom('snapshotChunks')
        .where((expression) => expression.and({ ...key, chunkIndex }))
        .returning('content')
        .executeTakeFirst();
      return chunk?.content;
    },

    async deleteUpload(key) {
      await database
        .deleteFrom('snapshotChunks')
        .where((expression) => expression.and(key))
        .execute();
    },

    async deleteExpiredRecords(now) {
      for (const table of EXPIRING_TABLES) {
        await database.deleteFrom(table).where('expiresAt', '<=', now).execute();
      }
    },

    async listWorldIdsDeletedBefore(time) {
      const worlds = await database
        .selectFrom('worlds')
        .innerJoin('worldHeads', 'worldId', 'id')
        .select('id')
        .where('deleted', '=', sql.lit(true))
        .where('clock', '<', time)
        .execute();
      return worlds.map((world) => world.id);
    },
  };
}
