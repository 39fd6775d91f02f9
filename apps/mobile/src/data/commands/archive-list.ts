import { getSurplus, type OpInput } from '@village-planner/domain';
import type { Store } from '../store/store.ts';

/** The ops that move the list's surplus to Storage and archive it. Call it inside a dispatch. */
export async function loadArchiveOps(store: Store, listId: string): Promise<OpInput[]> {
  const lines = await store.tables.materialLines.fetchRows({ listId, removed: false });
  const storeOps = lines
    .filter((line) => getSurplus(line) > 0)
    .map(({ itemId }): OpInput => ({ kind: 'line.storeSurplus', args: { listId, itemId } }));
  return [{ kind: 'list.update', args: { listId, archived: true } }, ...storeOps];
}
