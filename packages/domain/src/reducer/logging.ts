import { findOwnEffect } from '../counters/entry-results.ts';
import { END_POSITION } from '../counters/item-history.ts';
import type { OpNotice } from '../ops/outcome.ts';
import type { Craft, OpArgs } from '../ops/schemas.ts';
import type { CounterChange } from '../rows/history-schemas.ts';
import { getRemaining } from '../rules/amounts.ts';
import { requireRow, type OpContext } from './context.ts';
import {
  getCounterAt,
  insertEntry,
  listDeletedListIds,
  prepareStorageItem,
  requireLine,
  type CounterKey,
} from './entries.ts';
import { recordEvent } from './events.ts';
import { editFields } from './field-edits.ts';
import { requireLineAt } from './lines.ts';

function applyCraft(context: OpContext, craft: Craft | undefined): void {
  for (const { itemId, delta } of craft?.changes ?? []) {
    const deletedListIds = listDeletedListIds(context.rows, itemId);
    const change: CounterChange =
      delta < 0 ? { action: 'use', amount: -delta, deletedListIds } : { action: 'adjust', delta };
    insertEntry(context, { listId: null, itemId }, change);
  }
}

function collectAmount(context: OpContext, key: CounterKey, amount: number, craft?: Craft): void {
  const { listId, itemId } = key;
  if (amount > 0) {
    insertEntry(context, key, { action: 'adjust', delta: amount }, craft?.amount);
    const isStock = listId === null;
    recordEvent(context, { type: 'collected', mode: 'collected', listId, itemId, amount, isStock });
  }
  // A run with a chance may yield nothing, and still uses its inputs up.
  applyCraft(context, craft);
}

/** A deleted list keeps the amounts that reach it, for the case that it is restored. */
function getListNotice({ rows }: OpContext, listId: string): OpNotice | undefined {
  return requireRow(rows, 'lists', listId).deleted ? 'LIST_DELETED' : undefined;
}

export function collectToLine(
  context: OpContext,
  args: OpArgs<'line.collect'>,
): OpNotice | undefined {
  collectAmount(context, requireLine(context.rows, args), args.amount, args.craft);
  return getListNotice(context, args.listId);
}

export function setLineHave(
  context: OpContext,
  args: OpArgs<'line.setHave'>,
): OpNotice | undefined {
  const { rows } = context;
  const { listId, itemId, have, mode, amount = have, craft } = args;
  const change: CounterChange =
    mode === 'done'
      ? { action: 'finish', have, deletedListIds: listDeletedListIds(rows, itemId) }
      : { action: 'setHave', have };
  if (craft) {
    // Two members who set the same amount crafted it once, whichever of them was earlier.
    const getFinalHave = () => getCounterAt(rows, args, END_POSITION).have;
    const previousHave = getFinalHave();
    const { rise } = insertEntry(context, args, change, craft.amount);
    if (rise > 0 && getFinalHave() > previousHave) applyCraft(context, craft);
  } else {
    insertEntry(context, args, change);
  }
  const type = mode === 'missing' ? 'setMissing' : 'setTotal';
  recordEvent(context, { type, mode, listId, itemId, amount });
  return getListNotice(context, listId);
}

export function takeToLine(context: OpContext, args: OpArgs<'line.take'>): OpNotice | undefined {
  const { listId, itemId, amount } = args;
  const line = requireLineAt(context, args);
  const deletedListIds = listDeletedListIds(context.rows, itemId);
  const entry = insertEntry(context, line, { action: 'take', amount, deletedListIds });
  recordEvent(context, { type: 'taken', listId, itemId, amount });
  const expectedAmount = line.removed ? 0 : Math.min(amount, getRemaining(line));
  return (findOwnEffect(entry)?.have ?? 0) < expectedAmount ? 'SPARE_SHORT' : undefined;
}

export function storeSurplus(context: OpContext, args: OpArgs<'line.storeSurplus'>): void {
  const { listId, itemId } = args;
  prepareStorageItem(context, itemId);
  insertEntry(context, requireLineAt(context, args), { action: 'storeSurplus' });
  recordEvent(context, { type: 'stored', listId, itemId });
}

export function collectToStorage(context: OpContext, args: OpArgs<'storage.collect'>): void {
  collectAmount(context, { listId: null, itemId: args.itemId }, args.amount, args.craft);
}

function correctStorage(context: OpContext, itemId: string, change: CounterChange): void {
  const key = { listId: null, itemId };
  insertEntry(context, key, change);
  const amount = getCounterAt(context.rows, key, context).have;
  recordEvent(context, { type: 'setTotal', mode: 'total', itemId, amount, isStock: true });
}

export function setStorageHave(context: OpContext, args: OpArgs<'storage.setHave'>): void {
  correctStorage(context, args.itemId, { action: 'setHave', have: args.have });
}

export function adjustStorage(context: OpContext, args: OpArgs<'storage.adjust'>): void {
  correctStorage(context, args.itemId, { action: 'adjust', delta: args.delta });
  applyCraft(context, args.craft);
}

export function updateStorageItem(context: OpContext, args: OpArgs<'storage.update'>): void {
  const { id } = prepareStorageItem(context, args.itemId);
  editFields(context, 'storageItems', id, { note: args.note });
}
