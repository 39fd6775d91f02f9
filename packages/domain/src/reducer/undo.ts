import { findOwnEffect } from '../counters/entry-results.ts';
import { comparePositions } from '../counters/item-history.ts';
import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import type { ActivityEvent } from '../rows/event-schema.ts';
import type { CounterEntry, FieldEdit } from '../rows/history-schemas.ts';
import { requireRow, type OpContext } from './context.ts';
import { undoEntry } from './entries.ts';
import { setEventFlag } from './events.ts';
import { undoFieldEdit } from './field-edits.ts';
import { restoreLine } from './restore.ts';
import { requireLineLimit } from './row-counts.ts';
import { reviseCompletion } from './tasks.ts';

function isRequestedAgain({ rows }: OpContext, removal: CounterEntry): boolean {
  const isLaterRequest = (entry: CounterEntry) =>
    entry.listId === removal.listId &&
    comparePositions(entry, removal) > 0 &&
    ['add', 'put', 'move'].includes(entry.change.action) &&
    findOwnEffect(entry)?.togglesRemoved;
  return rows.getHistory(removal.itemId).listEntries().some(isLaterRequest);
}

function undoEntryOfOp(context: OpContext, entry: CounterEntry, event?: ActivityEvent): void {
  // Without the removal, a later request for the same item would add to the old target.
  if (event && entry.change.action === 'remove' && isRequestedAgain(context, entry)) {
    if (!event.restored && !event.undone) restoreLine(context, event);
  } else {
    undoEntry(context, entry);
  }
}

function undoEditOfOp(context: OpContext, edit: FieldEdit): void {
  const { rows } = context;
  undoFieldEdit(rows, edit);
  if (edit.rowTable !== 'taskLines') return;
  if ('done' in edit.newValues) reviseCompletion(context, edit.rowId, edit.opId);
  if (edit.newValues.removed) {
    requireLineLimit(rows, requireRow(rows, 'taskLines', edit.rowId).listId);
  }
}

export function undoOp(context: OpContext, { opId }: OpArgs<'undo'>): void {
  const { rows, actorId } = context;
  const entries = rows.findRows('counterEntries', 'opId', opId);
  const edits = rows.findRows('fieldEdits', 'opId', opId);
  const authorId = (entries[0] ?? edits[0])?.memberId;
  if (authorId === undefined) throw new OpRefusedError('GONE');
  if (authorId !== actorId) throw new OpRefusedError('FORBIDDEN');

  const event = rows.getRow('activityEvents', opId);
  // Another member has added lines to the new list, and these must stay.
  if (event?.type === 'listCreated' && requireRow(rows, 'lists', event.listId).lineCount > 0)
    return;

  // A removal is undone last, so that undoing a replacement fits in a full list.
  const isRemoval = ({ change }: CounterEntry) => change.action === 'remove';
  entries.sort((left, right) => Number(isRemoval(left)) - Number(isRemoval(right)));
  for (const entry of entries) if (!entry.undone) undoEntryOfOp(context, entry, event);
  for (const edit of edits) if (!edit.undone) undoEditOfOp(context, edit);
  if (!event || event.undone) return;
  setEventFlag(rows, event.id, 'undone', true);
  setEventFlag(rows, event.details.restoredEventId, 'restored', false);
}
