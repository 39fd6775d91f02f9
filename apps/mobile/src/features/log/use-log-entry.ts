import type { LogEntry, OpInput } from '@village-planner/domain';
import type { Transaction } from '../../data/store/database/transaction.ts';
import type { EntryTarget } from '../../data/store/entry-journal.ts';
import { useStore } from '../../data/store/hooks/use-query.ts';
import type { Store } from '../../data/store/store.ts';
import { useTranslation } from '../../i18n/index.ts';
import { waitForPaint } from '../../platform/after-paint.ts';
import { entryJournal } from '../../platform/entry-journal';
import { playHaptic } from '../../ui/index.ts';
import { useUndoableDispatch } from '../undo/use-undoable-dispatch.ts';
import type { ShowPendingAmount } from './use-pending-have.ts';

type CreateOps = (
  store: Store,
  transaction: Transaction,
  target: EntryTarget,
  entry: LogEntry,
) => Promise<OpInput[]>;

interface LoggedRow extends Pick<EntryTarget, 'kind' | 'itemId'> {
  itemName: string;
  /** Lets the row show a Collected amount before its write. */
  showPendingAmount?: ShowPendingAmount;
}

/** Returns a function that saves one entry, with a haptic and an Undo toast, and says if it did. */
export function useLogEntry(worldId: string, listId: string, createOps: CreateOps) {
  const { t } = useTranslation('logging');
  const store = useStore();
  const { dispatchUndoable } = useUndoableDispatch(worldId, listId);

  return (
    { kind, itemId, itemName, showPendingAmount }: LoggedRow,
    entry: LogEntry,
  ): Promise<boolean> => {
    const amount = entry.mode === 'done' ? 0 : entry.amount;
    if (entry.mode === 'collected' && amount === 0) return Promise.resolve(true);
    playHaptic('tap');
    const description = t(`logged.${entry.mode}`, { item: itemName, amount });
    const target = { worldId, listId, kind, itemId };
    const opSource = (transaction: Transaction) => createOps(store, transaction, target, entry);
    if (entry.mode !== 'collected' || !showPendingAmount)
      return dispatchUndoable(opSource, description);

    const journalEntry = { ...target, amount, opId: store.createId(), time: store.getTime() };
    if (!entryJournal.addEntry(journalEntry)) return dispatchUndoable(opSource, description);
    // The write is queued now, to keep the order of taps, and starts once the row is painted.
    const paint = waitForPaint();
    const write = dispatchUndoable(
      (transaction) => paint.then(() => opSource(transaction)),
      description,
      journalEntry,
    ).finally(() => entryJournal.removeEntry(journalEntry));
    showPendingAmount(amount, write);
    return write;
  };
}
