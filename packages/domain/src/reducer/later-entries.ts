import { findOwnEffect } from '../counters/entry-results.ts';
import { comparePositions, type Position } from '../counters/item-history.ts';
import type { CounterEntry } from '../rows/history-schemas.ts';
import type { CounterKey } from './entries.ts';
import type { WorkingSet } from './working-set.ts';

function isActiveAfter(entry: CounterEntry, position: Position): boolean {
  return !entry.undone && comparePositions(entry, position) > 0;
}

function isMoveFrom({ change }: CounterEntry, { listId }: CounterKey): boolean {
  return change.action === 'move' && change.sourceListId === listId;
}

/** The item's entries after `position` that are not undone, oldest first. */
export function listLaterEntries(
  rows: WorkingSet,
  itemId: string,
  position: Position,
): CounterEntry[] {
  const entries = rows.getHistory(itemId).listEntries();
  return entries.filter((entry) => isActiveAfter(entry, position));
}

/** Whether an entry after `position` removes, replaces or moves the line, even to no effect. */
export function isLineEndedAfter(rows: WorkingSet, key: CounterKey, position: Position): boolean {
  return listLaterEntries(rows, key.itemId, position).some(
    (entry) =>
      isMoveFrom(entry, key) || (entry.change.action === 'remove' && entry.listId === key.listId),
  );
}

/** It reads no entry's results, so it replays nothing. */
export function isLineMovedAfter(rows: WorkingSet, key: CounterKey, position: Position): boolean {
  return rows
    .findRows('counterEntries', 'itemId', key.itemId)
    .some((entry) => isActiveAfter(entry, position) && isMoveFrom(entry, key));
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
