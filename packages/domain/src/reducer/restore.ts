import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import type { ActivityEvent } from '../rows/event-schema.ts';
import { canRestoreEvent } from '../rules/activity.ts';
import { requireList, requireRow, type OpContext } from './context.ts';
import { insertEntry } from './entries.ts';
import { recordEvent, setEventFlag } from './events.ts';
import { editFields } from './field-edits.ts';
import { findLineStartAfter } from './later-entries.ts';
import { addNote, requireLineAt } from './lines.ts';
import { editList } from './lists.ts';
import { requireLineLimit } from './row-counts.ts';

function requireLineOfEvent(context: OpContext, { listId, itemId }: ActivityEvent) {
  if (listId === null || itemId === null) throw new OpRefusedError('GONE');
  return requireLineAt(context, { listId, itemId });
}

/** Whether the line is known to have stayed removed since `removal`. */
function isLatestRemoval({ rows }: OpContext, removal: ActivityEvent): boolean {
  const [entry] = rows.findRows('counterEntries', 'opId', removal.id);
  return entry !== undefined && !findLineStartAfter(rows, entry, entry);
}

/** Gives a removed line's progress and note back. A line that is live again keeps its target. */
export function restoreLine(opContext: OpContext, removal: ActivityEvent): void {
  const seenLine = requireLineOfEvent(opContext, removal);
  // A late restore follows a later request, which would otherwise add to the restored target.
  const laterStart = seenLine.removed && findLineStartAfter(opContext.rows, seenLine, opContext);
  const context = laterStart ? { ...opContext, at: laterStart.at } : opContext;

  const line = requireLineOfEvent(context, removal);
  const { amount: target, details } = removal;
  const { note = '', seenHave: have = 0 } = details;
  const needsTarget = line.removed && line.target !== target && !isLatestRemoval(context, removal);
  insertEntry(context, line, { action: 'restore', target, have });
  if (needsTarget) insertEntry(context, line, { action: 'setTarget', target });
  addNote(context, line, note);
}

function restoreTarget(context: OpContext, event: ActivityEvent, target: number): void {
  const line = requireLineOfEvent(context, event);
  if (line.removed) throw new OpRefusedError('GONE');
  insertEntry(context, line, { action: 'setTarget', target });
}

function restoreTask(context: OpContext, taskId: string | null): void {
  const task = requireRow(context.rows, 'taskLines', taskId);
  requireList(context, task.listId);
  editFields(context, 'taskLines', task.id, { removed: false });
  requireLineLimit(context.rows, task.listId);
}

/** It needs only the event, so it also works where a first share or a backup dropped the history. */
export function restoreEvent(context: OpContext, { eventId }: OpArgs<'restore'>): void {
  const { rows } = context;
  const event = requireRow(rows, 'activityEvents', eventId);
  if (event.restored || event.undone) return;
  if (!canRestoreEvent(event)) throw new OpRefusedError('INVALID');

  const { type, listId, itemId, taskId, taskTitle } = event;
  const amount = event.details.previousTarget ?? event.amount;
  if (type === 'lineRemoved') restoreLine(context, event);
  else if (type === 'targetChanged') restoreTarget(context, event, amount);
  else if (type === 'taskRemoved') restoreTask(context, taskId);
  else editList(context, requireRow(rows, 'lists', listId).id, { deleted: false });

  setEventFlag(rows, eventId, 'restored', true);
  const details = { restoredEventId: eventId, restoredType: type };
  recordEvent(context, { type: 'restored', listId, itemId, taskId, taskTitle, amount, details });
}
