import type { TemporaryRepository, UploadKey } from '../service/store.ts';
import type { TransactionConnection } from './connection.ts';

const EXPIRING_TABLES = ['tickets', 'attempts', 'snapshotChunks', 'sessions', 'invites'];
const UPLOAD_CONDITION = '"userId" = $1 and "worldId" = $2 and "uploadId" = $3';

function getUploadValues({ userId, worldId, uploadId }: UploadKey): string[] {
  return [userId, worldId, uploadId];
}

export function createTemporaryRepository({
  runQuery,
}: TransactionConnection): TemporaryRepository {
  return {
    async saveTicket(key, value, expiresAt) {
      const text = 'insert into tickets (key, value, "expiresAt") values ($1, $2, $3)';
      await runQuery(text, [key, value, expiresAt]);
    },

    async takeTicket(key, now) {
      const text = 'delete from tickets where key = $1 and "expiresAt" > $2 returning value';
      const [ticket] = await runQuery<{ value: string }>(text, [key, now]);
      return ticket?.value;
    },

    async incrementAttempts(key, now, expiresAt) {
      const [counter] = await runQuery<{ count: number; expiresAt: number }>(
        `insert into attempts as stored (key, count, "expiresAt") values ($1, 1, $3)
         on conflict (key) do update set
           count = case when stored."expiresAt" > $2 then stored.count + 1 else 1 end,
           "expiresAt" = case when stored."expiresAt" > $2 then stored."expiresAt" else $3 end
         returning count, "expiresAt"`,
        [key, now, expiresAt],
      );
      if (!counter) throw new Error('The upsert into attempts returned no row.');
      return counter;
    },

    async decrementAttempts(key) {
      await runQuery('update attempts set count = count - 1 where key = $1', [key]);
    },

    async saveChunk(key, index, json, expiresAt) {
      await runQuery(
        `insert into "snapshotChunks"
           ("userId", "worldId", "uploadId", "chunkIndex", content, "expiresAt")
         values ($1, $2, $3, $4, $5, $6)
         on conflict on constraint "snapshotChunks_pkey"
         do update set content = $5, "expiresAt" = $6`,
        [...getUploadValues(key), index, json, expiresAt],
      );
    },

    async listChunkIndexes(key) {
      const text = `select "chunkIndex" from "snapshotChunks" where ${UPLOAD_CONDITION}`;
      const chunks = await runQuery<{ chunkIndex: number }>(text, getUploadValues(key));
      return chunks.map((chunk) => chunk.chunkIndex);
    },

    async takeChunk(key, index) {
      const [chunk] = await runQuery<{ content: string }>(
        `delete from "snapshotChunks" where ${UPLOAD_CONDITION} and "chunkIndex" = $4
         returning content`,
        [...getUploadValues(key), index],
      );
      return chunk?.content;
    },

    async deleteExpiredRecords(now) {
      for (const table of EXPIRING_TABLES) {
        await runQuery(`delete from "${table}" where "expiresAt" <= $1`, [now]);
      }
    },

    async listWorldIdsDeletedBefore(time) {
      const worlds = await runQuery<{ id: string }>(
        'select id from worlds join "worldHeads" on "worldId" = id where deleted and clock < $1',
        [time],
      );
      return worlds.map((world) => world.id);
    },
  };
}
