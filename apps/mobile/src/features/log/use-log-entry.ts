import type { LogEntry } from '@village-planner/domain';
import { createEntryOps, type EntryTarget } from '../../data/commands/entry-ops.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import { useTranslation } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';
import { useUndoableDispatch } from '../undo/use-undoable-dispatch.ts';

interface LoggedRow extends Pick<EntryTarget, 'kind' | 'itemId'> {
  itemName: string;
}

/** Returns a function that saves one entry, with a haptic and an Undo toast, and says if it did. */
export function useLogEntry(worldId: string, listId: string) {
  const { t } = useTranslation('logging');
  const store = useStore();
  const { dispatchUndoable } = useUndoableDispatch(worldId, listId);

  return ({ kind, itemId, itemName }: LoggedRow, entry: LogEntry): Promise<boolean> => {
    const amount = entry.mode === 'done' ? 0 : entry.amount;
    if (entry.mode === 'collected' && amount === 0) return Promise.resolve(true);
    playHaptic('tap');
    return dispatchUndoable(
      () => createEntryOps(store, { worldId, listId, kind, itemId }, entry),
      t(`logged.${entry.mode}`, { item: itemName, amount }),
    );
  };
}
