import { findOwnEffect } from '../counters/entry-results.ts';
import type { ActivityEvent } from '../rows/event-schema.ts';
import type { CounterEntry } from '../rows/history-schemas.ts';
import { requireRow } from './context.ts';
import { getFieldHistory } from './field-edits.ts';
import { isLineEndedAfter, isLineStart, listLaterEntries } from './later-entries.ts';
import { settleHistories } from './settle.ts';
import type { WorkingSet } from './working-set.ts';

function isRequest({ change }: CounterEntry): boolean {
  return ['add', 'put', 'move', 'restore'].includes(change.action);
}

/** Whether `request` alone keeps a line live to which later entries have brought items. */
function holdsLaterAmounts(rows: WorkingSet, request: CounterEntry): boolean {
  const { id, itemId, listId } = request;
  const entries = rows.getHistory(itemId).listEntries();
  const laterEntries = listLaterEntries(rows, itemId, request).filter(
    (entry) => entry.listId === listId,
  );
  return (
    entries.some((entry) => entry.id === id && isLineStart(entry)) &&
    !laterEntries.some(isRequest) &&
    laterEntries.some((entry) => (findOwnEffect(entry)?.have ?? 0) > 0)
  );
}

function hasEntryConflict(rows: WorkingSet, entry: CounterEntry): boolean {
  const { itemId, change } = entry;
  const isEnded = (listId: string | null) => isLineEndedAfter(rows, { listId, itemId }, entry);
  if (change.action === 'remove') return isEnded(entry.listId);
  if (change.action === 'move') {
    const { sourceListId } = change;
    if (isEnded(sourceListId) || requireRow(rows, 'lists', sourceListId).deleted) return true;
  }
  return isRequest(entry) && (isEnded(entry.listId) || holdsLaterAmounts(rows, entry));
}

function hasEventConflict(rows: WorkingSet, { id, type, listId, taskId }: ActivityEvent): boolean {
  if (type === 'listCreated') {
    settleHistories(rows);
    return requireRow(rows, 'lists', listId).lineCount > 0;
  }
  if (type === 'taskAdded') return requireRow(rows, 'taskLines', taskId).done;
  if (type === 'taskRemoved' && taskId !== null) {
    const { edits } = getFieldHistory(rows, taskId, 'removed');
    return edits.filter((edit) => edit.opId !== id).at(-1)?.newValues.removed === true;
  }
  // A later edit of the packs or the version has this one merged into it.
  return (
    type === 'gameChanged' &&
    getFieldHistory(rows, rows.worldId, 'enabledPacks').edits.at(-1)?.opId !== id
  );
}

/**
 * Whether other ops depend on the op that made `entries` and `event`. Undoing it would then hide
 * their amounts, double a target, or leave a removal that has no event to restore.
 */
export function hasUndoConflict(
  rows: WorkingSet,
  entries: readonly CounterEntry[],
  event: ActivityEvent | undefined,
): boolean {
  if (event && hasEventConflict(rows, event)) return true;
  return entries.some((entry) => hasEntryConflict(rows, entry));
}
