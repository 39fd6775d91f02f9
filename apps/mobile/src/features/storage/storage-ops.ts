import type { OpInput, StorageItem } from '@village-planner/domain';

export const STORAGE_MODES = ['collected', 'total'] as const;
export type StorageMode = (typeof STORAGE_MODES)[number];

/** An omitted `amount` or `note` stays as it is. */
export interface StorageEntry {
  mode: StorageMode;
  amount?: number | undefined;
  note?: string | undefined;
}

/** The ops that apply `entry` to `item`. It omits those that would change nothing. */
export function createStorageOps(
  item: Pick<StorageItem, 'itemId' | 'have' | 'note'>,
  { mode, amount, note }: StorageEntry,
): OpInput[] {
  const { itemId } = item;
  const ops: OpInput[] = [];
  if (mode === 'collected' && amount !== undefined && amount > 0) {
    ops.push({ kind: 'storage.collect', args: { itemId, amount } });
  }
  if (mode === 'total' && amount !== undefined && amount !== item.have) {
    ops.push({ kind: 'storage.setHave', args: { itemId, have: amount } });
  }
  if (note !== undefined && note !== item.note) {
    ops.push({ kind: 'storage.update', args: { itemId, note } });
  }
  return ops;
}
