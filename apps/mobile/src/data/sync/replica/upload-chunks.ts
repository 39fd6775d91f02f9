import { createRowSet } from '@village-planner/domain';
import { splitSnapshot, WIRE_LIMITS } from '@village-planner/domain/wire';
import type { Transaction } from '../../store/database/transaction.ts';
import { stageHistoryDeletion } from '../../store/purge.ts';
import type { Store } from '../../store/store.ts';
import { visitWorldPages } from '../../store/world-pages.ts';

/**
 * Stores the world's present rows as the chunks of a first share, so that later edits cannot change
 * what a resumed upload sends. It commits `transaction` as it goes.
 */
export async function writeUploadChunks(
  store: Store,
  transaction: Transaction,
  worldId: string,
): Promise<void> {
  let bufferedRows = createRowSet();
  let bufferedRowCount = 0;
  let chunkIndex = 0;

  async function flushRows(): Promise<void> {
    for (const rows of splitSnapshot(bufferedRows)) {
      transaction.putRow('uploadChunks', {
        id: `${worldId}/${chunkIndex}`,
        worldId,
        chunkIndex,
        rows,
      });
      chunkIndex += 1;
    }
    bufferedRows = createRowSet();
    bufferedRowCount = 0;
    await transaction.commit();
  }

  // An interrupted attempt may have left chunks.
  stageHistoryDeletion(transaction, 'uploadChunks', { worldId });
  await visitWorldPages(store, worldId, async ({ table, rows }) => {
    if (bufferedRowCount + rows.length > WIRE_LIMITS.rowsPerSnapshotChunk) await flushRows();
    bufferedRows = { ...bufferedRows, [table]: [...bufferedRows[table], ...rows] };
    bufferedRowCount += rows.length;
  });
  await flushRows();
}
