import { getUpdates } from '../counters/changes.ts';
import { getCounter, isSameCounter, type Counter } from '../counters/counters.ts';
import { clampToLimits, NO_RESULTS } from '../counters/entry-results.ts';
import type { Position } from '../counters/item-history.ts';
import { OpRefusedError } from '../ops/outcome.ts';
import type { CounterChange, CounterEntry } from '../rows/history-schemas.ts';
import { getLineId, getStorageId } from '../rows/ids.ts';
import type { MaterialLine, StorageItem } from '../rows/schemas.ts';
import { createHistoryFields, requireRow, type OpContext } from './context.ts';
import { insertBoundedRow, requireLineLimit, saveRow } from './row-counts.ts';
import type { WorkingSet } from './working-set.ts';

export interface LineKey {
  listId: string;
  itemId: string;
}

/** A null `listId` names the item's Storage. */
export interface CounterKey {
  listId: string | null;
  itemId: string;
}

export function requireLine(rows: WorkingSet, { listId, itemId }: LineKey): MaterialLine {
  return requireRow(rows, 'materialLines', getLineId(listId, itemId));
}

/** Returns the item's row in Storage, which it creates if there is none. */
export function prepareStorageItem({ rows, at, actorId }: OpContext, itemId: string): StorageItem {
  const id = getStorageId(rows.worldId, itemId);
  return (
    rows.getRow('storageItems', id) ??
    insertBoundedRow(rows, 'storageItems', {
      id,
      worldId: rows.worldId,
      itemId,
      have: 0,
      note: '',
      updatedAt: at,
      updatedBy: actorId,
      fieldTimes: {},
    })
  );
}

export function getCounterAt(rows: WorkingSet, key: CounterKey, position: Position): Counter {
  return getCounter(rows.getHistory(key.itemId).seekTo(position), key.listId);
}

export function listDeletedListIds(rows: WorkingSet, itemId: string): string[] {
  return rows
    .findRows('materialLines', 'itemId', itemId)
    .map((line) => line.listId)
    .filter((listId) => rows.getRow('lists', listId)?.deleted)
    .sort();
}

/** Copies the line's amounts at `position` to its row. */
export function saveLineAmounts(rows: WorkingSet, key: LineKey, position: Position): void {
  const line = requireLine(rows, key);
  const counter = getCounterAt(rows, key, position);
  const { target, have, discardedHave, removed } = counter;
  if (isSameCounter(line, counter)) return;
  saveRow(rows, 'materialLines', { ...line, target, have, discardedHave, removed });
}

/** Updates the lines that `entry` adds or removes, so that later ops see their lists' sizes. */
function saveToggledLines(context: OpContext, { itemId, effects }: CounterEntry): void {
  const { rows } = context;
  for (const { listId, togglesRemoved } of effects) {
    if (!togglesRemoved || listId === null) continue;
    saveLineAmounts(rows, { listId, itemId }, context);
    if (!requireLine(rows, { listId, itemId }).removed) requireLineLimit(rows, listId);
  }
}

function stampCounter(context: OpContext, { listId, itemId }: CounterKey): void {
  const { rows, at: updatedAt, actorId: updatedBy } = context;
  const row =
    listId === null ? prepareStorageItem(context, itemId) : requireLine(rows, { listId, itemId });
  if (updatedAt < row.updatedAt) return;
  rows.putRow(listId === null ? 'storageItems' : 'materialLines', { ...row, updatedAt, updatedBy });
}

/** Adds `change` to the item's history at the op's position, and returns it with its results. */
export function insertEntry(
  context: OpContext,
  key: CounterKey,
  change: CounterChange,
  craftedAmount = 0,
): CounterEntry {
  const { listId, itemId } = key;
  stampCounter(context, key);
  const history = context.rows.getHistory(itemId);
  for (const [, counter] of getUpdates(history.seekTo(context), listId, change)) {
    if (!isSameCounter(counter, clampToLimits(counter))) throw new OpRefusedError('AMOUNT_LIMIT');
  }
  const entry = history.insertEntry({
    ...createHistoryFields(context, 'counterEntries'),
    itemId,
    listId,
    change,
    craftedAmount,
    ...NO_RESULTS,
  });
  context.rows.addRollbackStep(() => history.replaceEntry(entry.id, entry, null));
  context.rows.putRow('counterEntries', entry);
  saveToggledLines(context, entry);
  return entry;
}

/** Switches `entry` off, so that the item's history replays without it. */
export function undoEntry(context: OpContext, entry: CounterEntry): void {
  const history = context.rows.getHistory(entry.itemId);
  const undoneEntry = { ...entry, ...NO_RESULTS, undone: true };
  history.replaceEntry(entry.id, entry, undoneEntry);
  context.rows.addRollbackStep(() => history.replaceEntry(entry.id, entry, entry));
  context.rows.putRow('counterEntries', undoneEntry);
  saveToggledLines(context, entry);
}
