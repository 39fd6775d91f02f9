import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import type { ActivityEvent } from '../rows/event-schema.ts';
import type { FieldEdit } from '../rows/history-schemas.ts';
import { getCompletionEventId } from '../rows/ids.ts';
import type { TaskLine } from '../rows/schemas.ts';
import { requireList, requireRow, type OpContext } from './context.ts';
import { recordEvent, setEventFlag } from './events.ts';
import { editFields, getFieldHistory } from './field-edits.ts';
import { allocateLineOrder } from './lists.ts';
import { requireLineLimit } from './row-counts.ts';
import type { WorkingSet } from './working-set.ts';

function describeTask({ listId, id, title }: TaskLine) {
  return { listId, taskId: id, taskTitle: title };
}

export function createTask(
  context: OpContext,
  { listId, taskId, title }: OpArgs<'task.create'>,
): void {
  const { rows } = context;
  if (requireList(context, listId).kind === 'materials' || rows.getRow('taskLines', taskId)) {
    throw new OpRefusedError('INVALID');
  }
  // The row starts as removed, so that its creation is an edit that `undo` can take back.
  rows.putRow('taskLines', {
    id: taskId,
    worldId: rows.worldId,
    listId,
    title,
    done: false,
    doneBy: null,
    doneAt: null,
    doneEventId: null,
    order: allocateLineOrder(context, listId),
    note: '',
    removed: true,
    fieldTimes: {},
  });
  updateTask(context, { listId, taskId, removed: false });
}

/** The task's `doneEventId` from before its recorded history. */
export function getInitialDoneEventId(rows: WorkingSet, taskId: string): string | undefined {
  const { initialValue } = getFieldHistory(rows, taskId, 'doneEventId');
  return typeof initialValue === 'string' ? initialValue : undefined;
}

/** The tick that made a done task done. Undefined if it was done before its recorded history. */
function findCompletingEdit({ rows }: OpContext, taskId: string): FieldEdit | undefined {
  const { initialValue, edits } = getFieldHistory(rows, taskId, 'done');
  const untickIndex = edits.map((edit) => edit.newValues.done).lastIndexOf(false);
  return untickIndex === -1 && initialValue ? undefined : edits[untickIndex + 1];
}

/** Returns the `taskDone` event of a done task, which it creates or shows again. */
function showCompletionEvent(context: OpContext, task: TaskLine): ActivityEvent | undefined {
  const { rows } = context;
  const edit = findCompletingEdit(context, task.id);
  if (!edit) return setEventFlag(rows, getInitialDoneEventId(rows, task.id), 'undone', false);

  const { opId, memberId: actorId, at, seq } = edit;
  const id = getCompletionEventId(opId);
  if (id !== task.doneEventId) {
    const change = opId === context.opId ? context.change : undefined;
    const tickContext = { ...context, opId, actorId, at, seq, change };
    recordEvent(tickContext, { id, type: 'taskDone', ...describeTask(task) });
  }
  return setEventFlag(rows, id, 'undone', false);
}

/** Credits the member who did the task, after an edit of `done` was made or undone. */
export function updateCompletion(context: OpContext, { id, doneEventId }: TaskLine): void {
  const { rows } = context;
  const task = { ...requireRow(rows, 'taskLines', id), doneEventId };
  setEventFlag(rows, doneEventId, 'undone', true);
  if (!task.done) return rows.putRow('taskLines', { ...task, doneBy: null, doneAt: null });

  const event = showCompletionEvent(context, task);
  const credit = event && {
    doneBy: event.memberId,
    doneAt: event.createdAt,
    doneEventId: event.id,
  };
  rows.putRow('taskLines', { ...task, ...credit });
}

export function updateTask(context: OpContext, args: OpArgs<'task.update'>): void {
  const { listId, taskId, title, note, order, done, removed } = args;
  requireList(context, listId);
  const before = requireRow(context.rows, 'taskLines', taskId);
  if (before.listId !== listId) throw new OpRefusedError('GONE');

  // Written unchanged, so that the edit records it: see `getInitialDoneEventId`.
  const doneEventId = done === undefined ? undefined : before.doneEventId;
  const changes = { title, note, order, done, doneEventId, removed };
  const task = editFields(context, 'taskLines', taskId, changes);
  if (task.removed !== before.removed) {
    if (!task.removed) requireLineLimit(context.rows, listId);
    const type = task.removed ? 'taskRemoved' : 'taskAdded';
    recordEvent(context, { type, ...describeTask(task) });
  }
  if (done !== undefined) updateCompletion(context, before);
}
