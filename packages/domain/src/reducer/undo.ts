import { OpRefusedError, type OpNotice } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import type { ActivityEvent } from '../rows/event-schema.ts';
import type { CounterEntry, FieldEdit } from '../rows/history-schemas.ts';
import { requireRow, type OpContext } from './context.ts';
import { undoEntry } from './entries.ts';
import { setEventFlag } from './events.ts';
import { undoFieldEdit } from './field-edits.ts';
import { findLineStartAfter } from './later-entries.ts';
import { restoreLine } from './restore.ts';
import { requireLineLimit } from './row-counts.ts';
import { updateCompletion } from './tasks.ts';
import { hasUndoConflict } from './undo-conflicts.ts';

function isRequestedAgain({ rows }: OpContext, removal: CounterEntry): boolean {
  const start = findLineStartAfter(rows, removal, removal);
  return start !== undefined && start.change.action !== 'restore';
}

function undoEntryOfOp(context: OpContext, entry: CounterEntry, event?: ActivityEvent): void {
  // Without the removal, a later request for the same item would add to the old target.
  if (event?.type === 'lineRemoved' && isRequestedAgain(context, entry)) {
    if (!event.restored) restoreLine(context, event);
  } else {
    undoEntry(context, entry);
  }
}

function undoEditOfOp(context: OpContext, edit: FieldEdit): void {
  const { rows } = context;
  const task = edit.rowTable === 'taskLines' && requireRow(rows, 'taskLines', edit.rowId);
  undoFieldEdit(rows, edit);
  if (!task) return;
  if ('done' in edit.newValues) updateCompletion(context, task);
  if (edit.newValues.removed) requireLineLimit(rows, task.listId);
}

export function undoOp(context: OpContext, { opId }: OpArgs<'undo'>): OpNotice | undefined {
  const { rows, actorId } = context;
  const entries = rows.findRows('counterEntries', 'opId', opId);
  const edits = rows.findRows('fieldEdits', 'opId', opId);
  const historyRow = entries[0] ?? edits[0];
  if (!historyRow) throw new OpRefusedError('GONE');
  if (historyRow.memberId !== actorId) throw new OpRefusedError('FORBIDDEN');

  const event = rows.getRow('activityEvents', opId);
  if (historyRow.undone || event?.undone) return undefined;
  if (hasUndoConflict(rows, entries, event)) return 'UNDO_CONFLICT';

  // A removal is undone last, so that undoing a replacement fits in a full list.
  const isRemoval = ({ change }: CounterEntry) => change.action === 'remove';
  entries.sort((left, right) => Number(isRemoval(left)) - Number(isRemoval(right)));
  for (const entry of entries) undoEntryOfOp(context, entry, event);
  for (const edit of edits) undoEditOfOp(context, edit);
  setEventFlag(rows, event?.id, 'undone', true);
  setEventFlag(rows, event?.details.restoredEventId, 'restored', false);
  return undefined;
}
