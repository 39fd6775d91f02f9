import {
  applyOps,
  createRowSet,
  type BatchResult,
  type RowSource,
  type SequencedOp,
} from '@village-planner/domain';
import type { WorldRepository } from './store.ts';

const PREFIX_DIVISOR = 4;

class RowBudgetError extends Error {}

function createBoundedSource(repository: WorldRepository, maxRowCount: number): RowSource {
  let remainingCount = maxRowCount;
  function consumeBudget(rowCount: number): void {
    remainingCount -= rowCount;
    if (remainingCount < 0) throw new RowBudgetError(`The ops read over ${maxRowCount} rows.`);
  }
  return {
    fetchRows: (ids) => repository.fetchRows(ids),
    async fetchRowsByField(table, field, values) {
      const rows = await repository.fetchRowsByField(table, field, values, remainingCount + 1);
      consumeBudget(rows.length);
      return rows;
    },
    async fetchEntriesInRanges(ranges) {
      consumeBudget(await repository.countEntriesInRanges(ranges, remainingCount + 1));
      return repository.fetchEntriesInRanges(ranges);
    },
  };
}

/**
 * Runs the reducer over a prefix of `ops` that loads at most `maxRowCount` rows. The first op always
 * gets an outcome: it is refused if it exceeds that count alone.
 */
export async function applyOpPrefix(
  repository: WorldRepository,
  ops: readonly SequencedOp[],
  maxRowCount: number,
): Promise<BatchResult> {
  try {
    const source = createBoundedSource(repository, maxRowCount);
    return await applyOps(source, repository.worldId, ops, { maxReplayedEntries: maxRowCount });
  } catch (error) {
    if (!(error instanceof RowBudgetError)) throw error;
  }
  if (ops.length === 1) {
    return {
      outcomes: [{ status: 'refused', reason: 'HISTORY_LIMIT' }],
      changedRows: createRowSet(),
    };
  }
  const prefix = ops.slice(0, Math.ceil(ops.length / PREFIX_DIVISOR));
  return applyOpPrefix(repository, prefix, maxRowCount);
}
