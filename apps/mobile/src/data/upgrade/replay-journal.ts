import { fetchAppliedOpIds, OpRefusedError } from '@village-planner/domain';
import { createEntryOps } from '../commands/entry-ops.ts';
import { dispatchOps, type OpSource } from '../store/dispatch.ts';
import { createRowSource } from '../store/row-source.ts';
import type { Store } from '../store/store.ts';
import type { EntryJournal, JournalEntry } from './entry-journal.ts';

async function replayEntry(store: Store, entry: JournalEntry): Promise<void> {
  const { worldId, opId, amount } = entry;
  const opSource: OpSource = async () => {
    const appliedOpIds = await fetchAppliedOpIds(createRowSource(store.tables, worldId), [opId]);
    return appliedOpIds.has(opId)
      ? []
      : createEntryOps(store, entry, { mode: 'collected', amount });
  };
  await dispatchOps(store, worldId, opSource, { origin: entry });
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
