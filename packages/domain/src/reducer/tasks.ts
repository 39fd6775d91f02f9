import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { getCompletionEventId } from '../rows/ids.ts';
import type { TaskLine } from '../rows/schemas.ts';
import { requireList, requireRow, type OpContext } from './context.ts';
import { recordEvent, setEventFlag } from './events.ts';
import { editFields, findLatestEdit } from './field-edits.ts';
import { allocateLineOrder } from './lists.ts';
import { requireLineLimit } from './row-counts.ts';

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

/** Credits the task to the op of `context`. */
function recordCompletion(context: OpContext, task: TaskLine): void {
  const doneEventId = getCompletionEventId(context.opId);
  recordEvent(context, { id: doneEventId, type: 'taskDone', ...describeTask(task) });
  const completion = { doneBy: context.actorId, doneAt: context.at, doneEventId };
  context.rows.putRow('taskLines', { ...task, ...completion });
}

function clearCompletion({ rows }: OpContext, task: TaskLine): void {
  setEventFlag(rows, task.doneEventId, 'undone', true);
  rows.putRow('taskLines', { ...task, doneBy: null, doneAt: null });
}

export function updateTask(context: OpContext, args: OpArgs<'task.update'>): void {
  const { listId, taskId, title, note, order, done, removed } = args;
  requireList(context, listId);
  const before = requireRow(context.rows, 'taskLines', taskId);
  if (before.listId !== listId) throw new OpRefusedError('GONE');

  const task = editFields(context, 'taskLines', taskId, { title, note, order, done, removed });
  if (task.removed !== before.removed) {
    if (!task.removed) requireLineLimit(context.rows, listId);
    const type = task.removed ? 'taskRemoved' : 'taskAdded';
    recordEvent(context, { type, ...describeTask(task) });
  }
  if (task.done && !before.done) recordCompletion(context, task);
  else if (!task.done && before.done) clearCompletion(context, task);
}

/** Corrects who is credited with the task, after an edit of the op `undoneOpId` was undone. */
export function reviseCompletion(context: OpContext, taskId: string, undoneOpId: string): void {
  const { rows } = context;
  const task = requireRow(rows, 'taskLines', taskId);
  const isCredited = task.doneBy !== null && task.doneEventId !== getCompletionEventId(undoneOpId);
  if (task.done && isCredited) return;
  clearCompletion(context, task);
  if (!task.done) return;

  const edit = findLatestEdit(rows, taskId, 'done');
  if (edit?.newValues.done) {
    const { opId, memberId: actorId, at, seq } = edit;
    recordCompletion({ ...context, opId, actorId, at, seq, change: undefined }, task);
    return;
  }
  // The task was done before its recorded history began.
  const event = setEventFlag(rows, task.doneEventId, 'undone', false);
  if (event) rows.putRow('taskLines', { ...task, doneBy: event.memberId, doneAt: event.createdAt });
}
