import { createStepOps, getStepRunCount } from '@village-planner/catalog/planner';
import { fetchAppliedOpIds, OpRefusedError, type OpInput } from '@village-planner/domain';
import { createEntryOps } from '../commands/entry-ops.ts';
import { loadPlan } from '../commands/load-plan.ts';
import { dispatchOps, type OpSource } from '../store/dispatch.ts';
import { createRowSource } from '../store/row-source.ts';
import type { Store } from '../store/store.ts';
import type { EntryJournal, JournalEntry } from './entry-journal.ts';

async function createOps(store: Store, entry: JournalEntry): Promise<OpInput[]> {
  const { worldId, listId, kind, itemId, amount } = entry;
  if (kind === 'step') {
    const plan = await loadPlan(store, { worldId, listIds: [listId] });
    const step = plan.steps.find(({ productId }) => productId === itemId);
    if (step) return createStepOps(plan, step, getStepRunCount(step, amount));
  }
  const target = { worldId, listId, itemId, kind: kind === 'line' ? kind : 'gather' } as const;
  return createEntryOps(store, target, { mode: 'collected', amount });
}

async function replayEntry(store: Store, entry: JournalEntry): Promise<void> {
  const { worldId, opId } = entry;
  const opSource: OpSource = async () => {
    const appliedOpIds = await fetchAppliedOpIds(createRowSource(store.tables, worldId), [opId]);
    return appliedOpIds.has(opId) ? [] : createOps(store, entry);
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
