import { OpRefusedError } from '@village-planner/domain';
import { dispatchOps, type OpSource } from '../store/dispatch.ts';
import type { EntryJournal, JournalEntry } from '../store/entry-journal.ts';
import { createRowSource } from '../store/row-source.ts';
import type { Store } from '../store/store.ts';
import { createEntryOps } from './entry-ops.ts';

async function replayEntry(store: Store, entry: JournalEntry): Promise<void> {
  const { worldId, opId, amount } = entry;
  const opSource: OpSource = async (transaction) => {
    const committedEntries = await createRowSource(transaction, worldId).fetchEntriesOfOps([opId]);
    if (committedEntries.length > 0) return [];
    return createEntryOps(store, transaction, entry, { mode: 'collected', amount });
  };
  await dispatchOps(store, worldId, opSource, entry);
}

/**
 * Dispatches the entries that the last run of the app showed and did not commit. An entry that fails
 * without being refused stays for the next start.
 */
export async function replayJournal(store: Store, journal: EntryJournal): Promise<void> {
  for (const entry of journal.listEntries()) {
    try {
      await replayEntry(store, entry);
      journal.removeEntry(entry);
    } catch (error) {
      if (error instanceof OpRefusedError) journal.removeEntry(entry);
      else console.error('Replaying a journal entry failed.', error);
    }
  }
}
