import type { Store, Transaction, WorldRepository } from '../service/store.ts';

const MAX_GROUP_SIZE = 16;

type RunTransaction = <Result>(
  action: (transaction: Transaction) => Promise<Result>,
) => Promise<Result>;

type WorldWrite = PromiseWithResolvers<unknown> & {
  worldId: string;
  action: (repository: WorldRepository) => Promise<unknown>;
};

/**
 * Lets the writes of one event loop iteration share a transaction, with its round trips and its disk
 * flush. Groups therefore form only under load. If a group fails, each write is repeated alone.
 */
export function createTransactionGrouper(transactions: {
  runAlone: RunTransaction;
  runShared: RunTransaction;
}): Store['runSmallWorldWrite'] {
  const pendingWrites: WorldWrite[] = [];

  function runWriteAlone({ worldId, action, resolve, reject }: WorldWrite): void {
    transactions
      .runAlone((transaction) => action(transaction.getWorld(worldId)))
      .then(resolve, reject);
  }

  async function runGroup(writes: WorldWrite[]): Promise<void> {
    if (writes.length === 1) return writes.forEach(runWriteAlone);
    try {
      const results = await transactions.runShared((transaction) =>
        Promise.all(writes.map(({ worldId, action }) => action(transaction.getWorld(worldId)))),
      );
      writes.forEach(({ resolve }, index) => resolve(results[index]));
    } catch {
      writes.forEach(runWriteAlone);
    }
  }

  function runPendingWrites(): void {
    // Worlds are locked in id order, as in every other transaction.
    pendingWrites.sort((left, right) => (left.worldId < right.worldId ? -1 : 1));
    while (pendingWrites.length > 0) void runGroup(pendingWrites.splice(0, MAX_GROUP_SIZE));
  }

  return <Result>(worldId: string, action: (repository: WorldRepository) => Promise<Result>) => {
    const write = { ...Promise.withResolvers<unknown>(), worldId, action };
    // A world's lock would not separate two writes inside one transaction.
    if (pendingWrites.some((pendingWrite) => pendingWrite.worldId === worldId)) {
      runWriteAlone(write);
    } else {
      if (pendingWrites.length === 0) setImmediate(runPendingWrites);
      pendingWrites.push(write);
    }
    return write.promise as Promise<Result>;
  };
}
