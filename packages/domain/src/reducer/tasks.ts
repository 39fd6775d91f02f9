import { OpRefusedError } from '../ops/outcome.ts';
import type { OpArgs } from '../ops/schemas.ts';
import { requireList, type OpContext } from './context.ts';
import { recordEvent } from './events.ts';
import { adjustLineCount, allocateLineOrder } from './lists.ts';
import { getClaimant, mergeFields } from './merge-fields.ts';

export function createTask(
  context: OpContext,
  { listId, taskId, title }: OpArgs<'task.create'>,
): void {
  const { rows } = context;
  if (requireList(context, listId).kind === 'materials' || rows.getRow('taskLines', taskId)) {
    throw new OpRefusedError('INVALID');
  }
  adjustLineCount(context, listId, 1);
  rows.putRow('taskLines', {
    id: taskId,
    worldId: rows.worldId,
    listId,
    title,
    done: false,
    doneBy: null,
    doneAt: null,
    order: allocateLineOrder(context, listId),
    claimedBy: null,
    note: '',
    removed: false,
    fieldTimes: {},
  });
}

export function updateTask(context: OpContext, args: OpArgs<'task.update'>): void {
  const { rows, at, actorId } = context;
  const { listId, title, done, removed, note } = args;
  const before = rows.getRow('taskLines', args.taskId);
  if (before?.listId !== listId) throw new OpRefusedError('GONE');

  const claimedBy = getClaimant(args.claimed, actorId);
  let task = mergeFields(before, { title, done, removed, note, claimedBy }, at);
  if (task.removed !== before.removed) adjustLineCount(context, listId, task.removed ? -1 : 1);
  if (task.done && !before.done) {
    task = { ...task, doneBy: actorId, doneAt: at };
    recordEvent(context, { type: 'taskDone', listId, taskTitle: task.title });
  } else if (!task.done) {
    task = { ...task, doneBy: null, doneAt: null };
  }
  rows.putRow('taskLines', task);
}
