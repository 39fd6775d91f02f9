import type { JobSubject, LogEntry, MaterialLine, TaskLine } from '@village-planner/domain';
import { useSelfMemberId } from '../../data/store/hooks/use-rows.ts';
import { useTranslation } from '../../i18n/index.ts';
import { playHaptic } from '../../ui/index.ts';
import { isTask, type Line } from '../filter/arrange-lines.ts';
import { useLogEntry } from '../log/use-log-entry.ts';
import { useDispatch } from '../save/use-dispatch.ts';
import { useUndoableDispatch } from '../undo/use-undoable-dispatch.ts';

function getJobSubject(line: Line): JobSubject {
  return isTask(line)
    ? { listId: line.listId, itemId: null, taskId: line.id }
    : { listId: line.listId, itemId: line.itemId, taskId: null };
}

/** The edits that a player makes to one line of a list. */
export function useLineActions(worldId: string, listId: string) {
  const { t } = useTranslation('lists');
  const dispatch = useDispatch();
  const selfMemberId = useSelfMemberId(worldId);
  const logEntry = useLogEntry(worldId, listId);
  const { dispatchUndoable } = useUndoableDispatch(worldId, listId);

  return {
    logAmount: (itemId: string, itemName: string, entry: LogEntry) =>
      logEntry({ kind: 'line', itemId, itemName }, entry),

    setTarget: ({ itemId }: MaterialLine, itemName: string, target: number) =>
      dispatchUndoable(
        [{ kind: 'line.setTarget', args: { listId, itemId, target } }],
        t('line.targetChanged', { item: itemName, target }),
      ),

    removeLine: (itemId: string, name: string) =>
      dispatchUndoable(
        [{ kind: 'line.remove', args: { listId, itemId } }],
        t('line.deleted', { name }),
      ),

    removeTask: ({ id: taskId, title: name }: TaskLine) =>
      dispatchUndoable(
        [{ kind: 'task.update', args: { listId, taskId, removed: true } }],
        t('line.deleted', { name }),
      ),

    claimLine: (line: Line) =>
      dispatch(worldId, [
        { kind: 'job.release', args: getJobSubject(line) },
        {
          kind: 'job.assign',
          args: { ...getJobSubject(line), memberId: selfMemberId, amount: null },
        },
      ]),

    releaseLine: (line: Line) =>
      dispatch(worldId, [{ kind: 'job.release', args: getJobSubject(line) }]),

    setNote: (line: Line, note: string) =>
      dispatch(worldId, [
        isTask(line)
          ? { kind: 'task.update', args: { listId, taskId: line.id, note } }
          : { kind: 'line.update', args: { listId, itemId: line.itemId, note } },
      ]),

    updateTask: (task: TaskLine, changes: { done?: boolean; title?: string }) => {
      playHaptic(changes.done ? 'success' : 'tap');
      return dispatch(worldId, [
        { kind: 'task.update', args: { listId, taskId: task.id, ...changes } },
      ]);
    },
  };
}

export type LineActions = ReturnType<typeof useLineActions>;
