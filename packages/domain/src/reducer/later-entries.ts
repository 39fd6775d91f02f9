import { findOwnEffect } from '../counters/entry-results.ts';
import { comparePositions, type Position } from '../counters/item-history.ts';
import type { CounterEntry } from '../rows/history-schemas.ts';
import type { CounterKey } from './entries.ts';
import type { WorkingSet } from './working-set.ts';

/** The item's entries after `position` that are not undone, oldest first. */
export function listLaterEntries(
  rows: WorkingSet,
  itemId: string,
  position: Position,
): CounterEntry[] {
  const entries = rows.getHistory(itemId).listEntries();
  return entries.filter((entry) => !entry.undone && comparePositions(entry, position) > 0);
}

/** Whether an entry after `position` removes, replaces or moves the line, even to no effect. */
export function isLineEndedAfter(rows: WorkingSet, key: CounterKey, position: Position): boolean {
  return listLaterEntries(rows, key.itemId, position).some(({ listId, change }) =>
    change.action === 'move'
      ? change.sourceListId === key.listId
      : change.action === 'remove' && listId === key.listId,
  );
}

/** Whether the entry made its line live. */
export function isLineStart(entry: CounterEntry): boolean {
  return entry.change.action !== 'remove' && findOwnEffect(entry)?.togglesRemoved === true;
}

export function findLineStartAfter(
  rows: WorkingSet,
  key: CounterKey,
  position: Position,
): CounterEntry | undefined {
  return listLaterEntries(rows, key.itemId, position).find(
    (entry) => entry.listId === key.listId && isLineStart(entry),
  );
}
